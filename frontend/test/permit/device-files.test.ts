import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { openInOtherApp, saveCopy } from '@/features/documents/services/hand-over';
import { DOCUMENT_TYPES, PDF, pickFile, pickPhoto } from '@/features/documents/services/pick';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: any[]) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  class Directory extends Entry {
    static pickDirectoryAsync = jest.fn();
    create() {}
  }
  class File extends Entry {
    extension = '.pdf';
    parentDirectory = 'file:///permit';
    bytes = async () => Uint8Array.of(1, 2, 3);
    copy() {}
  }
  return { Directory, File };
});

const file = { uri: 'file:///cache/a.pdf', fileName: 'Bescheid 1/2.pdf', mimeType: PDF };
const picks = (asset: object) =>
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { uri: file.uri, name: file.fileName, mimeType: PDF, size: 9, lastModified: 0, ...asset },
    ],
  });

describe('picking on a phone', () => {
  it('gives the file, or null after cancelling', async () => {
    picks({});
    expect(await pickFile([PDF])).toEqual(file);
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile([PDF])).toBeNull();
  });

  it.each([
    ['emptyFile', { size: 0 }, DOCUMENT_TYPES],
    ['tooLarge', { size: 101 * 2 ** 20 }, DOCUMENT_TYPES],
    ['fileType', { mimeType: 'text/html' }, DOCUMENT_TYPES],
    ['notPdf', { mimeType: 'image/png' }, [PDF]],
  ])('refuses with %s', async (code, asset, types) => {
    picks(asset);
    await expect(pickFile(types)).rejects.toMatchObject({ code });
  });

  it('names a photo that the library gives no name', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/IMG_7.jpg', fileName: null, width: 4, height: 3 }],
    });
    expect(await pickPhoto()).toMatchObject({ fileName: 'IMG_7.jpg', mimeType: 'image/jpeg' });
  });
});

describe('handing a document over on a phone', () => {
  it.each([
    ['Bescheid § 70 Müller.PDF', 'Bescheid § 70 Müller.pdf'],
    ['Scan [1] 50%', 'Scan -1- 50-.pdf'],
    ['../Дозвіл.pdf', '-.-Дозвіл.pdf'],
    ['ü'.repeat(200), `${'ü'.repeat(60)}.pdf`],
  ])('offers %s to other apps under its own name, with its type', async (fileName, name) => {
    await openInOtherApp({ ...file, fileName });
    expect(shareAsync).toHaveBeenLastCalledWith(
      `file:///permit/shared/${name}`,
      expect.objectContaining({ mimeType: PDF }),
    );
  });

  it('saves a copy beside an earlier one, and never over it', async () => {
    const write = jest.fn();
    const folder = {
      list: () => [{ name: 'Bescheid 1-2.pdf' }],
      createFile: jest.fn(() => ({ write })),
    };
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(folder as any);
    expect(await saveCopy(file)).toBe(true);
    expect(folder.createFile).toHaveBeenCalledWith('Bescheid 1-2 (2).pdf', PDF);
    expect(write).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3));
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'takes %s for no error',
    async (code) => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code });
      expect(await saveCopy(file)).toBe(false);
    },
  );
});
