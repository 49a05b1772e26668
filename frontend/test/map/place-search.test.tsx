import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { api } from '@/api/client';
import { PlaceSearch } from '@/features/search/components/PlaceSearch';
import { applyLanguage } from '@/i18n/instance';

jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@/api/client', () => ({ api: { get: jest.fn() } }));
jest.useFakeTimers();

const get = jest.mocked(api.get);
const onSelect = jest.fn();
const placesFor = (q) =>
  ['East', 'West'].map((area) => ({ label: `${q}, ${area}`, lat: 1, lon: 2 }));
const field = () => screen.getByLabelText('Destination');
const pause = async () => {
  for (const ms of [300, 10]) await act(() => jest.advanceTimersByTimeAsync(ms));
};

beforeAll(() => applyLanguage('en'));
beforeEach(() => {
  jest.resetAllMocks();
  get.mockImplementation(async (_path, { params }: any) => ({ data: placesFor(params.q) }));
  render(
    <QueryClientProvider client={new QueryClient()}>
      <PlaceSearch label="Destination" onSelect={onSelect} />
    </QueryClientProvider>,
  );
});

it('asks once the typing pauses, and takes the match that the arrow keys mark', async () => {
  for (const text of ['L', 'La', 'Lauf']) fireEvent.changeText(field(), text);
  await pause();
  expect(get).toHaveBeenCalledTimes(1);
  fireEvent(field(), 'keyPress', { nativeEvent: { key: 'ArrowDown' }, preventDefault() {} });
  await act(async () => fireEvent(field(), 'submitEditing'));
  expect(onSelect).toHaveBeenCalledWith(placesFor('Lauf')[1]);
  expect(screen.queryByRole('button')).toBeNull();
});

it('never takes a match of an earlier text on Enter', async () => {
  fireEvent.changeText(field(), 'Lauf');
  await pause();
  fireEvent.changeText(field(), 'Laufen');
  await act(async () => fireEvent(field(), 'submitEditing'));
  expect(onSelect.mock.calls).toEqual([[placesFor('Laufen')[0]]]);
});

it('says that a house is not on the map, in the list and after Enter', async () => {
  get.mockResolvedValue({ data: [{ ...placesFor('Kranweg')[0], missingHouseNumber: '99' }] });
  fireEvent.changeText(field(), 'Kranweg 99');
  await pause();
  expect(screen.getByLabelText(/Kranweg, East. House number 99 was not/)).toBeTruthy();
  await act(async () => fireEvent(field(), 'submitEditing'));
  expect(screen.queryByRole('button')).toBeNull();
  expect(screen.getByText(/House number 99 was not/)).toBeTruthy();
});

it.each([
  [/Nothing found/, async () => ({ data: [] })],
  [/needs a connection/, async () => ({ data: { hotspot: 'Sign in first' } })],
  [/needs a connection/, () => Promise.reject(new AxiosError('Network Error'))],
])('says %s and keeps the text', async (words, answer) => {
  get.mockImplementation(answer);
  fireEvent.changeText(field(), 'Lauf');
  await pause();
  expect(screen.getByText(words)).toBeTruthy();
  expect(field().props.value).toBe('Lauf');
});
