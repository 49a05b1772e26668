import './support/like-hermes';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { DayPicker } from '@/components/ui/DayPicker';
import { applyLanguage } from '@/i18n/instance';
import { observable } from '@/lib/observable';
import { useObservable } from '@/lib/use-observable';
import { AppProviders } from '@/providers/AppProviders';
import { RootBoundary } from '@/providers/ErrorBoundary';
import { store, useAppSelector } from '@/store';
import { tripStored } from '@/store/slices/trip.slice';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

const stateListeners = (AppState.addEventListener as jest.Mock).mock.calls.map(
  ([, listener]) => listener,
);
function setAppState(state) {
  AppState.currentState = state;
  act(() => stateListeners.forEach((listener) => listener(state)));
}
const storeTrip = (id: string) => store.dispatch(tripStored({ id, endedAt: null } as any));

beforeAll(() => applyLanguage('en'));

test('nothing is drawn in the background, and the newest state once on return', () => {
  const fixes = observable(0);
  const drawn = jest.fn();
  function Drive() {
    const shown = `${useObservable(fixes)} ${useAppSelector(({ trip }) => trip.latest?.id)}`;
    drawn(shown);
    return <Text>{shown}</Text>;
  }
  render(<Drive />, { wrapper: AppProviders });
  setAppState('background');
  drawn.mockClear();
  for (let fix = 1; fix <= 100; fix++) act(() => void (fixes.set(fix), storeTrip(`v${fix}`)));
  expect(drawn).not.toHaveBeenCalled();
  setAppState('active');
  expect(drawn.mock.calls).toEqual([['100 v100']]);
});

test('a broken screen says that the trip goes on, and can be tried again', async () => {
  const noted = jest.spyOn(console, 'error').mockImplementation(() => {});
  const retry = jest.fn();
  storeTrip('running');
  render(<RootBoundary error={new Error('No such layer')} retry={retry} />);
  expect(await screen.findByText(/^Your trip goes on/)).toBeTruthy();
  expect(noted).toHaveBeenCalledWith(
    'Could not show a screen:',
    expect.stringContaining('No such layer'),
  );
  fireEvent.press(screen.getByText('Try again'));
  expect(retry).toHaveBeenCalled();
});

test('a day is picked as the calendar shows it, late in the evening too', () => {
  const onChange = jest.fn();
  render(<DayPicker value="2027-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Choose in a calendar'));
  const calendar = screen.UNSAFE_getByType(
    require('@react-native-community/datetimepicker').default,
  );
  expect(calendar.props.value).toEqual(new Date(2027, 2, 1));
  act(() => calendar.props.onChange({ type: 'set' }, new Date(2027, 2, 31, 23, 30)));
  expect(onChange).toHaveBeenCalledWith('2027-03-31');
});
