import * as Location from 'expo-location';
import { startReceiver, stopReceiver } from '@/runtime/positions/receiver';

jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  hasStartedLocationUpdatesAsync: async () => false,
}));

afterEach(stopReceiver);

test('on an iPhone the task alone supplies the fixes, and never pauses', async () => {
  await startReceiver(() => {});
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'guidance-positions',
    expect.objectContaining({ timeInterval: 1_000, pausesUpdatesAutomatically: false }),
  );
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test('a device that refuses the task is followed by the watcher', async () => {
  jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('Unavailable'));
  await expect(startReceiver(() => {})).rejects.toThrow('Unavailable');
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
});
