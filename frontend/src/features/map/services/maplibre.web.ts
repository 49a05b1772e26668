import type * as MapLibre from 'maplibre-gl';
import { failureOf } from '@/lib/failure';
import { readBlob } from '@/lib/files.web';
import type { Scheme } from '@/theme';
import { fetchTile } from '../api/map.api';

const loadStyleSheet = (href: string) =>
  new Promise((onload, onerror) => {
    const link = document.createElement('link');
    document.head.append(Object.assign(link, { rel: 'stylesheet', href, onload, onerror }));
  });

const serverTile: MapLibre.AddProtocolAction = async ({ url }, { signal }) => {
  try {
    return { data: await fetchTile(url.replace('server://', ''), signal) };
  } catch (error) {
    // MapLibre copies the error to its worker, and itself throws on one of axios's.
    const plain = new Error(`The tile ${url} is missing: ${failureOf(error).code}`);
    throw signal.aborted ? Object.assign(plain, { name: 'AbortError' }) : plain;
  }
};

async function load() {
  const [kit] = await Promise.all([
    import('./map-kit.web'),
    loadStyleSheet('/vendor/maplibre-gl.css'),
  ]);
  kit.maplibre.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  // Through the app's client, tiles get the token and its renewal, and no other address does.
  kit.maplibre.addProtocol('server', serverTile);
  const archives = new kit.Protocol();
  kit.maplibre.addProtocol('pmtiles', archives.tile);
  return { ...kit, archives };
}

let loading: ReturnType<typeof load> | undefined;

const loadKit = () =>
  (loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));

export const loadMapLibre = async (): Promise<typeof MapLibre> => (await loadKit()).maplibre;

/** The style over a stored corridor, or over the server's tiles where there is none. */
export async function loadStyle(scheme: Scheme, corridorPath: string | null | undefined) {
  const { baseStyle, archives, PMTiles } = await loadKit();
  const glyphs = `${location.origin}/glyphs/{fontstack}/{range}.pbf`;
  const corridor = corridorPath && (await readBlob(corridorPath));
  if (!corridor) return baseStyle(scheme, { glyphs, tiles: { tiles: ['server://{z}/{x}/{y}'] } });

  const key = encodeURIComponent(corridorPath);
  archives.add(
    new PMTiles({
      getKey: () => key,
      getBytes: async (offset, length) => ({
        data: await corridor.slice(offset, offset + length).arrayBuffer(),
      }),
    }),
  );
  return baseStyle(scheme, { glyphs, tiles: { url: `pmtiles://${key}` } });
}
