import BlobUtil from 'react-native-blob-util';
import { fakeFileSystem } from '../device/fake-disk';

const device = { home: 'file:///app', files: new Map(), freeBytes: 1e9 };
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.doMock('expo-file-system', () => fakeFileSystem(device, () => {}));
const { importFile, keepOutOfBackups } = require('@/lib/files');

it('leaves no copy of a picked file in the cache, and none in an iCloud backup', async () => {
  device.files.set('file:///cache/picked.pdf', Buffer.from('%PDF'));
  await importFile('file:///cache/picked.pdf', 'users/1/a.pdf');
  expect([...device.files.keys()]).toEqual(['users/1/a.pdf']);
  await keepOutOfBackups();
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/app');
});
