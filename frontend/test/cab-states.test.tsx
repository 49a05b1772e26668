import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { getSubscription } from '@/api/auth.api';
import { markDocument } from '@/data/permits';
import { AccountGate } from '@/features/auth/components/AccountGate';
import { DocumentMark } from '@/features/documents/components/DocumentMark';
import { DocumentRow } from '@/features/documents/components/DocumentRow';
import { ConditionPanels } from '@/features/drive/components/ConditionPanels';
import { DENSITIES, DensityContext } from '@/features/drive/hooks/use-density';
import { ResumeButton } from '@/features/navigation/components/ResumeButton';
import { NavigationScreen } from '@/features/navigation/screens/NavigationScreen';
import { applyLanguage } from '@/i18n/instance';
import { AppError } from '@/lib/failure';
import { observable } from '@/lib/observable';
import { activeNavigation } from '@/runtime/navigation/navigation';
import { store } from '@/store';
import { restored } from '@/store/actions';
import { editQueued, itemRefused } from '@/store/slices/outbox.slice';
import { condition } from './trip/road';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('react-native-blob-util', () => ({}));
jest.mock('@/api/auth.api');
jest.mock('@/api/client');
jest.mock('@/data/permits/documents.service');
jest.mock('@/features/drive/components/DriveLayout', () => ({ DriveLayout: () => null }));
jest.mock('@/runtime/speech/voice', () => ({}));
jest.mock('@/runtime/speech/audio-session', () => ({}));

const queries = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const wrapper = ({ children }) => (
  <Provider store={store}>
    <QueryClientProvider client={queries}>{children}</QueryClientProvider>
  </Provider>
);
const show = (ui) => render(ui, { wrapper });

beforeAll(() => applyLanguage('en'));

test('after seven days a retry says why it failed, and opens the app once it works', async () => {
  const subscription = { status: 'active', subscriptionEnd: null };
  const user = { id: 'driver', role: 'driver', companyId: 'haulier' };
  const account: any = { user, subscription, uncheckedMs: 8 * 86_400_000, clockMs: Date.now() };
  store.dispatch(restored({ slices: { account }, replacesAll: true }));
  show(
    <AccountGate>
      <Text>Permits</Text>
    </AccountGate>,
  );
  expect(screen.getByText('Connection needed')).toBeTruthy();

  jest.mocked(getSubscription).mockRejectedValueOnce(new AppError('offline'));
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText(/offline/)).toBeTruthy();
  expect(screen.queryByText('Permits')).toBeNull();

  jest.mocked(getSubscription).mockResolvedValueOnce(subscription as any);
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('Permits')).toBeTruthy();
});

test.each([
  ['where the vehicle is edited', <ResumeButton key="" />],
  ["in the map's place", <NavigationScreen key="" />],
])('that no way fits the changed vehicle is said %s', (_, ui) => {
  const vehicle = store.getState().settings.truck;
  const status = observable<object>({ vehicle });
  const guidance = { scene: observable({ view: { status: 'onRoute' } }) };
  activeNavigation.set({ status, guidance, goal: { label: 'Depot' } } as any);
  show(ui);
  expect(screen.queryByText(/No way was found/)).toBeNull();
  act(() => {
    status.set({ vehicle: { ...vehicle, heightM: 4.4 }, isUnfit: true });
    activeNavigation.set(null);
  });
  expect(screen.getByText(/No way was found/)).toBeTruthy();
  expect(screen.getByText(/× 4\.4\sm/)).toBeTruthy();
});

describe('an own file', () => {
  const document: any = {
    ...{ id: 'file', permitId: 'permit', kind: 'own', remoteRef: '/file' },
    ...{ fileName: 'Load.pdf', mimeType: 'application/pdf', sizeBytes: 1_000 },
  };
  const permit: any = { revision: 1, shared: false };

  test('is "Not accepted", and no longer waiting, once the server refuses it', () => {
    store.dispatch(editQueued({ id: 'up', kind: 'addDocument', permitId: 'permit', document }));
    show(
      <DocumentRow document={document} isLocked={false} isReceived={false} onDelete={() => {}} />,
    );
    expect(screen.getByText('Waiting to be sent')).toBeTruthy();
    act(() => void store.dispatch(itemRefused({ id: 'up', refusal: { code: 'tooLarge' } })));
    expect(screen.getByText('Not accepted')).toBeTruthy();
    expect(screen.queryByText('Waiting to be sent')).toBeNull();
  });

  test('has a switch that moves at once, and back with the reason if sharing fails', async () => {
    let fail;
    jest.mocked(markDocument).mockReturnValue(new Promise((_, reject) => (fail = reject)));
    show(<DocumentMark document={document} permit={permit} />);
    fireEvent.press(screen.getByRole('switch'));
    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
    expect(markDocument).toHaveBeenCalledWith(document, { shared: true });
    fail(new AppError('offline'));
    expect(await screen.findByText(/offline/)).toBeTruthy();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test("has no such switch on another company's permit", () => {
    show(<DocumentMark document={document} permit={{ ...permit, shared: true }} />);
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('a condition', () => {
  const bridge = condition('a', 1_000, { rules: [{ kind: 'alone' }, { kind: 'noStopping' }] });
  const stretch = condition('b', 500, {
    rules: [{ kind: 'noBraking' }, { kind: 'noOvertaking' }],
    endChainageM: 1_200,
  });
  const view: any = {
    next: { condition: bridge, distanceM: 200 },
    inForce: [{ condition: stretch, remainingM: 400 }],
  };
  const isShown = (text) => screen.queryByText(text) !== null;

  test.each(DENSITIES)("keeps its rules' wording longer than its official words: %j", (density) => {
    show(
      <DensityContext value={density}>
        <ConditionPanels view={view} guiding />
      </DensityContext>,
    );
    expect([/Cross alone/, /^Now: /, /No braking/, /^for 400\sm$/].map(isShown)).not.toContain(
      false,
    );
    expect(!isShown(bridge.text) || ['No stopping', 'No overtaking'].every(isShown)).toBe(true);
  });
});
