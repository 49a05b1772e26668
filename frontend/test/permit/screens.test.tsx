import { emptyDraft, shareLink } from '@otn/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { ContactList } from '@/features/contacts/components/ContactList';
import { CoverSheetForm } from '@/features/cover-sheet/components/CoverSheetForm';
import { PdfView } from '@/features/documents/components/PdfView';
import { AddSharedScreen } from '@/features/sharing/screens/AddSharedScreen';
import { ScanScreen } from '@/features/sharing/screens/ScanScreen';
import { VehicleForm } from '@/features/vehicle/components/VehicleForm';
import { applyLanguage } from '@/i18n/instance';
import { store } from '@/store';

jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useLocalSearchParams: () => ({}),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock(
  'react-native-pdf',
  () =>
    function Pdf(props: object) {
      const { View } = require('react-native');
      return <View testID="pdf" {...props} />;
    },
);
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: (props: object) => {
    const { View } = require('react-native');
    return <View testID="camera" {...props} />;
  },
}));

const queries = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const wrapper = ({ children }: any) => (
  <Provider store={store}>
    <QueryClientProvider client={queries}>{children}</QueryClientProvider>
  </Provider>
);

/** Renders a controlled part, and gives a way to read and to set its value from outside. */
function controlled(Part: any, initial: any, props = {}) {
  const owner: any = {};
  function Owner() {
    const [value, set] = useState(initial);
    Object.assign(owner, { value, set });
    return <Part {...props} value={value} onChange={(changed: any) => set(changed)} />;
  }
  render(<Owner />, { wrapper });
  return owner;
}
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeAll(() => applyLanguage('en'));
beforeEach(() => jest.clearAllMocks());

describe('the vehicle form', () => {
  it.each(['7,5', '7.5', ' 7,50 ', '7,5 m', '7.5M'])('reads %p and leaves it as typed', (typed) => {
    const form = controlled(VehicleForm, { axles: [] });
    type('Width (m)', typed);
    expect(form.value.widthM).toBe(7.5);
    expect(screen.getByLabelText('Width (m)')).toHaveDisplayValue(typed, { normalizer: (s) => s });
  });

  it.each(['0', '-3', '3 t', '1,2,3', '300'])('does not keep the old value behind %p', (typed) => {
    const form = controlled(VehicleForm, { widthM: 3, axles: [] });
    type('Width (m)', typed);
    expect(form.value.widthM).toBeUndefined();
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('names the unit where another was typed', () => {
    const form = controlled(VehicleForm, { axles: [] });
    type('Width (m)', '420 cm');
    type('Total weight (t)', '40.000 kg');
    expect(form.value).toEqual({ axles: [] });
    expect(screen.getByText(/in metres/)).toBeOnTheScreen();
    expect(screen.getByText(/in tonnes/)).toBeOnTheScreen();
  });

  it('shows a value that was changed from outside, as by undo', () => {
    const form = controlled(VehicleForm, { widthM: 3, axles: [] });
    type('Width (m)', '4,');
    act(() => form.set({ widthM: 3, axles: [] }));
    expect(screen.getByLabelText('Width (m)')).toHaveDisplayValue('3');
  });
});

describe('the cover sheet form', () => {
  it('reads typed days, and refuses one that could be two', () => {
    const form = controlled(CoverSheetForm, emptyDraft().cover);
    type('Valid from', '6.1.27');
    type('Valid until', '06/01/2027');
    expect(form.value).toMatchObject({ validFrom: '2027-01-06', validTo: null });
    expect(screen.getByRole('alert')).toHaveTextContent(/Type a date such as/);
  });
});

describe('pasting into Add shared item', () => {
  const field = (label: string) => screen.getByLabelText(label);
  beforeEach(() => render(<AddSharedScreen />, { wrapper }));

  it('takes a code with a space in it, and refuses one that is too long', () => {
    type('6-digit code', '123 456');
    type('6-digit code', '987 654 32');
    expect(field('6-digit code')).toHaveDisplayValue('123456');
    expect(screen.getByRole('alert')).toHaveTextContent('The code has 6 digits.');
  });

  it.each(['Permit ID', '6-digit code'])('fills both from a whole message in %s', (label) => {
    type(label, 'Permit ID 123-456-7AB, code 004711, valid until 7 Jan 2027, 10:56');
    expect(field('Permit ID')).toHaveDisplayValue('123-456-7AB');
    expect(field('6-digit code')).toHaveDisplayValue('004711');
  });
});

describe('contacts on a phone', () => {
  const details: any = {
    permit: { id: 'P', shared: false },
    contacts: [{ id: 'c', label: 'Night desk', role: 'Dispatcher', phone: '+4930123456' }],
  };

  it('opens the dialer, and says so where there is none', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));
    render(<ContactList details={details} />, { wrapper });
    fireEvent.press(screen.getByText('+4930123456'));
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+4930123456');
    expect(await screen.findByText(/This device cannot make calls/)).toBeOnTheScreen();
  });
});

describe('scanning on a phone', () => {
  const allowCamera = (granted: boolean) =>
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as any);

  it('passes over a foreign code, and hands a permit’s on once', async () => {
    allowCamera(true);
    render(<ScanScreen />, { wrapper });
    const camera = await screen.findByTestId('camera');
    fireEvent(camera, 'barcodeScanned', { data: 'https://example.org' });
    expect(screen.getByText('This QR code does not hold a shared permit.')).toBeOnTheScreen();
    fireEvent(camera, 'barcodeScanned', { data: shareLink('ABC123XYZ', '012345') });
    fireEvent(camera, 'barcodeScanned', { data: shareLink('ABC123XYZ', '012345') });
    expect(jest.mocked(router.replace).mock.calls).toEqual([
      [
        {
          pathname: '/add-shared',
          params: { permitId: 'ABC123XYZ', code: '012345', scan: 'read' },
        },
      ],
    ]);
  });

  it('falls back to typing where the camera is denied', async () => {
    allowCamera(false);
    render(<ScanScreen />, { wrapper });
    await waitFor(() =>
      expect(router.replace).toHaveBeenCalledWith({
        pathname: '/add-shared',
        params: { scan: 'noCamera' },
      }),
    );
  });
});

it('shows a stored PDF on a phone with its page, and explains one that is damaged', () => {
  render(<PdfView uri="file:///documents/a.pdf" />, { wrapper });
  const pdf = screen.getByTestId('pdf');
  expect(pdf).toHaveProp('source', { uri: 'file:///documents/a.pdf' });
  fireEvent(pdf, 'pageChanged', 3, 150);
  expect(screen.getByText('Page 3 of 150')).toBeOnTheScreen();
  fireEvent(pdf, 'error', new Error('Load pdf failed'));
  expect(screen.getByText('This document cannot be shown')).toBeOnTheScreen();
});
