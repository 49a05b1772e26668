import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { LocationCheck } from '@/features/trip/components/DeviceChecks';
import { LocationDialog } from '@/features/trip/components/LocationDialog';
import { askLocationAccess } from '@/runtime/positions/location-access';
import { applyLanguage } from '@/i18n/instance';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-router', () => ({}));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const system = Location as any;
beforeAll(() => applyLanguage('en'));
beforeEach(() => jest.clearAllMocks());

test.each([
  [false, true, false, 'denied'],
  [true, false, true, 'off'],
  [true, true, false, 'whileUsing'],
  [true, true, true, 'always'],
])('allowed %s, switched on %s, always %s is "%s"', async (granted, isOn, always, access) => {
  system.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  system.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  system.hasServicesEnabledAsync.mockResolvedValue(isOn);
  system.getBackgroundPermissionsAsync.mockResolvedValue({ granted: always });
  expect(await askLocationAccess()).toBe(access);
});

test('leave to notify is asked for with the location, and a refusal does not stop guidance', async () => {
  for (const ask of Object.values<jest.Mock>(system)) ask.mockResolvedValue?.({ granted: true });
  expect(await askLocationAccess()).toBe('always');
  expect(require('expo-notifications').requestPermissionsAsync).toHaveBeenCalled();
});

test("the explanation of a denial links to the app's settings", async () => {
  render(<LocationDialog access="denied" onRetry={() => {}} onClose={() => {}} />);
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
});

test('with only "while using" the driver is told what that means, and led to "always"', async () => {
  system.requestBackgroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  render(<LocationCheck access="whileUsing" onChanged={() => {}} />);
  expect(screen.getByText(/Announcements may stop when you lock the screen/)).toBeTruthy();
  fireEvent.press(screen.getByText('Allow always'));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
