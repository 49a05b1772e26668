import { Compression } from 'pmtiles';
import { Spool, withSpool, type Bounds, type Chunk } from '../osm';
import { MAP_FEATURES } from './cells';
import { cutTiles } from './cut-tiles';
import { writePmtiles } from './pmtiles-writer';
import { LAYERS } from './shortbread';
import { MAX_ZOOM, OSM_ATTRIBUTION } from './tile-archive';

/** Keyed by tile ID, which is their order in the file. */
const TILES = 'tiles';

export function drawCell({ spool, key }: { spool: string; key: number }): Chunk[] {
  const features = withSpool(spool, (from) => [...from.read(MAP_FEATURES, key)]);
  return [...cutTiles(key, features)].map(({ tileId, bytes }) => ({
    topic: TILES,
    key: tileId,
    data: bytes,
  }));
}

export async function writeMap(job: { spool: string; file: string; bounds: Bounds }) {
  const spool = new Spool(job.spool);
  function* tiles() {
    for (const { key, data } of spool.chunks(TILES)) {
      yield { tileId: key, bytes: data as Uint8Array };
    }
  }
  await writePmtiles(job.file, tiles(), {
    bounds: job.bounds,
    maxZoom: MAX_ZOOM,
    tileCompression: Compression.Gzip,
    metadata: {
      attribution: OSM_ATTRIBUTION,
      vector_layers: LAYERS.map((id) => ({ id, fields: {} })),
    },
  }).finally(() => spool.close());
}
