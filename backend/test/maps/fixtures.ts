import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll } from 'vitest';
import { openRegion } from '../../src/geo/region';
import { PART_FOLDERS, TILES_FILE } from '../../src/geo/region/parts';
import { writeOsm } from '../../src/geo/region/write-osm';
import { tileIndex, toWorld } from '../../src/geo/tiles/tile-grid';

/** Never called: naming a router only keeps a graph from being built. */
export const UNUSED_ROUTER = 'http://router.invalid/';

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'maps-test-'));
  afterAll(() => rm(folder, { recursive: true }));
  return folder;
}

export const inBlocks = (elements: any[]) =>
  Array.from({ length: Math.ceil(elements.length / 500) }, (_, index) =>
    elements.slice(500 * index, 500 * (index + 1)),
  );

/** An extract under construction. Places are longitude and latitude. */
export function extract() {
  const [nodes, ways, relations] = [[], [], []] as any[][];
  let id = 0;
  const node = ([lon, lat], tags?) => (nodes.push({ type: 'node', id: ++id, lon, lat, tags }), id);
  /** A point is a place, or the ID of a node that may well be missing. */
  const way = (points, tags?) => {
    const refs = points.map((point) => (typeof point === 'number' ? point : node(point)));
    ways.push({ type: 'way', id: ++id, refs, tags });
    return id;
  };
  const area = ([lon, lat], side, tags?) => {
    const first = node([lon, lat]);
    return way(
      [first, [lon + side, lat], [lon + side, lat + side], [lon, lat + side], first],
      tags,
    );
  };
  const relation = (roles: [string, number][], tags) => {
    const members = roles.map(([role, ref]) => ({ type: 'way', role, ref }));
    relations.push({ type: 'relation', id: ++id, members, tags });
  };
  async function write(file: string) {
    await writeOsm(file, [nodes, ways, relations].flatMap(inBlocks));
    return file;
  }
  /** The map and the index, without a routing graph. */
  async function build(folder: string) {
    const source = await write(join(folder, 'extract.osm.pbf'));
    const region = await openRegion({ source, cacheDir: folder, valhallaUrl: UNUSED_ROUTER });
    await region.close();
    return { ...region, tilesFile: join(region.folder, PART_FOLDERS.map, TILES_FILE) };
  }
  return { node, way, area, relation, write, build };
}

export function tileAt(at, zoom = 14): [number, number, number] {
  const [x, y] = toWorld(at);
  return [zoom, tileIndex(x, zoom), tileIndex(y, zoom)];
}

/** A gzipped tile's features as GeoJSON, by layer. */
export function decode(bytes: Uint8Array, [z, x, y]: number[]): Record<string, any[]> {
  const { layers } = new VectorTile(new PbfReader(gunzipSync(bytes)));
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, z)),
    ]),
  );
}
