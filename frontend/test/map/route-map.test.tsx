import '../support/like-hermes';
import { measureRoute, placeAt } from '@otn/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { api, renewAccess } from '@/api/client';
import { readTokens } from '@/api/tokens';
import { RouteMap } from '@/features/map/components/RouteMap';
import { GLYPH_RANGES } from '@/features/map/style/glyph-ranges';
import { applyLanguage } from '@/i18n/instance';
import { SchemeContext } from '@/theme';

// MapLibre's own JavaScript runs here. Only its native modules are stood in for.
const mockHeaders = new Map();
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const native = {
    onLog: () => ({ remove() {} }),
    addHeader: (id, match, name, value) => mockHeaders.set(id, { match, name, value }),
    removeHeader: (id) => mockHeaders.delete(id),
  };
  const getEnforcing = (name) => (name.startsWith('MLRN') ? native : registry.getEnforcing(name));
  return { ...registry, getEnforcing };
});
const mockDisk = new Map();
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: any[]) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create = () => mockDisk.set(this.uri, '');
    copy = (target) => mockDisk.set(target.uri, this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});
jest.mock('@/features/map/services/glyph-assets', () => ({
  GLYPH_ASSETS: Object.fromEntries(
    require('@/features/map/style/glyph-ranges').GLYPH_RANGES.map((range) => [range, range]),
  ),
}));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@/config/env', () => ({ API_URL: 'https://otn.example/api/v1' }));
jest.mock('@/api/client', () => ({ api: { get: jest.fn() }, renewAccess: jest.fn() }));
jest.mock('@/api/tokens', () => ({ readTokens: jest.fn() }));

const route = measureRoute(
  Array.from({ length: 40_000 }, (_, i) => ({ lat: 50, lon: 8 + i / 4000 })),
);
const condition = (id, order, chainageM, more = {}) => ({
  id,
  order,
  chainageM,
  ...placeAt(route, chainageM),
  ...more,
});
const conditions: any = [
  condition('general', 0, 0, { general: true }),
  condition('bridge', 1, 1000, { endChainageM: 1200 }),
];
const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
const mapWith = ({ scheme = 'light', ...props }: any) => (
  <QueryClientProvider client={queries}>
    <SchemeContext value={scheme}>
      <RouteMap route={route} conditions={conditions} {...props} />
    </SchemeContext>
  </QueryClientProvider>
);
const layOut = (view) =>
  fireEvent(view, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });

async function show(props) {
  render(mapWith(props));
  layOut(screen.getByTestId('route-map'));
  layOut(await screen.findByTestId('map-view', {}, { timeout: 50_000 }));
  return JSON.parse(screen.getByTestId('map').props.mapStyle);
}
const featuresOf = (source) => JSON.parse(screen.getByTestId(`map-${source}`).props.data).features;
const cameraStop = () => screen.getByTestId('map-camera').props.stop;

beforeAll(() => applyLanguage('en'));
beforeEach(() => {
  jest.mocked(api.get).mockReset().mockResolvedValue({});
  jest.mocked(readTokens).mockResolvedValue({ accessToken: 'first' } as any);
  jest.mocked(Asset.fromModule).mockImplementation((range): any => ({
    downloadAsync: async () => ({ localUri: `file:///app/${range}` }),
  }));
});
afterEach(() => jest.useRealTimers());

it.each(['light', 'dark'])(
  'draws a stored corridor from local files alone (%s)',
  async (scheme) => {
    const style = await show({ scheme, corridorPath: 'permits/p/1.pmtiles' });
    expect(JSON.stringify(style).match(/\w+:\/\/[^"]+/g)).toEqual([
      'file:///documents/glyphs-1/{fontstack}/{range}.pbf',
      'pmtiles://file:///documents/permits/p/1.pmtiles',
    ]);
    expect(JSON.stringify(style)).not.toMatch(/icon-image|-pattern/);
    expect(api.get).not.toHaveBeenCalled();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeTruthy();

    const glyphs = (range) => mockDisk.get(`file:///documents/glyphs-1/noto-sans/${range}.pbf`);
    for (const range of GLYPH_RANGES) expect(glyphs(range)).toBe(`file:///app/${range}`);
    expect(glyphs('65280-65535')).toBe('');
  },
);

it('gives the token to our own tiles only, renews it, and takes it back', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const [template] = (await show({})).sources.base.tiles;
  const [{ match, value }] = mockHeaders.values();
  expect(value).toBe('Bearer first');
  expect(template).toMatch(new RegExp(match));
  for (const foreign of [template.replace('otn.', 'otn-'), `https://other.example/?${template}`]) {
    expect(foreign).not.toMatch(new RegExp(match));
  }
  // Long before its 15 minutes are over, and not at every check.
  jest.mocked(renewAccess).mockClear();
  jest.mocked(renewAccess).mockImplementationOnce(async () => {
    jest.mocked(readTokens).mockResolvedValue({ accessToken: 'second' } as any);
  });
  await act(() => jest.advanceTimersByTimeAsync(6 * 60_000));
  expect(renewAccess).toHaveBeenCalledTimes(1);
  expect([...mockHeaders.values()].map((header) => header.value)).toEqual(['Bearer second']);
  screen.unmount();
  expect(mockHeaders.size).toBe(0);
});

it('fits the route, and marks placed conditions and their stretches', async () => {
  const onConditionPress = jest.fn();
  await show({ corridorPath: 'c', onConditionPress });
  expect(cameraStop().bounds).toEqual([8, 50, 18, 50].map((degrees) => expect.closeTo(degrees, 2)));
  const features = featuresOf('conditions');
  expect(features.map(({ properties }) => properties)).toEqual([
    { kind: 'condition', id: 'bridge', text: '1' },
    { kind: 'stretch' },
  ]);
  fireEvent.press(screen.getByTestId('map-conditions'), {
    nativeEvent: { features: features.reverse() },
  });
  expect(onConditionPress).toHaveBeenCalledWith('bridge');
});

it('glides heading up from fix to fix without drawing the route again', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const driving = (chainageM) => ({
    corridorPath: 'c',
    follow: true,
    vehicle: placeAt(route, chainageM),
  });
  await show(driving(0));
  expect(cameraStop()).toMatchObject({ duration: 0, bearing: 90 });
  const drawn = screen.getByTestId('map-route').props;

  jest.advanceTimersByTime(1000);
  screen.rerender(mapWith(driving(22)));
  expect(cameraStop()).toMatchObject({ easing: 'linear', center: [placeAt(route, 22).lon, 50] });
  expect(cameraStop().duration).toBeGreaterThan(1000);
  expect(screen.getByTestId('map-route').props).toBe(drawn);

  const { top, bottom } = cameraStop().padding;
  expect(screen.getByTestId('vehicle-arrow').props.style.top + 32).toBe((800 + top - bottom) / 2);

  screen.rerender(mapWith(driving(50_000)));
  expect(cameraStop().duration).toBe(0);
});

it('says so in its own place when it cannot be drawn', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockDisk.clear();
  jest.mocked(Asset.fromModule).mockImplementation(() => {
    throw new Error('The disk is full.');
  });
  render(mapWith({ corridorPath: 'c' }));
  layOut(screen.getByTestId('route-map'));
  expect(await screen.findByText(/The map cannot be shown/)).toBeTruthy();
  logged.mockRestore();
});
