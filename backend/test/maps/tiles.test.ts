import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Compression, tileIdToZxy } from 'pmtiles';
import { afterAll, describe, expect, it } from 'vitest';
import { openRegion } from '../../src/geo/region';
import { openTiles } from '../../src/geo/tiles';
import { writePmtiles } from '../../src/geo/tiles/pmtiles-writer';
import { decode, extract, scratchFolder, tileAt } from './fixtures';

const folder = await scratchFolder();
const MISSING = 9_000_000;
const at = (east: number, north: number) => [10.001 + east / 1000, 50.01 + north / 1000];

const osm = extract();
const joint = osm.node(at(2, 0));
osm.way([at(0, 0), joint], { highway: 'primary', name: 'Talstraße', ref: 'B 7' });
osm.way([at(4, 0), joint], { highway: 'primary', name: 'Talstraße', ref: 'B 7' });
osm.way([at(0, 1), at(1, 1)], { highway: 'motorway_link', bridge: 'viaduct' });
osm.way([at(0, 2), at(1, 2)], { highway: 'tertiary', tunnel: 'yes', bridge: 'no' });
osm.way([at(0, 3), at(1, 3), MISSING, at(3, 3), at(4, 3)], { highway: 'residential' });
osm.way([MISSING, MISSING + 1], { highway: 'service' });
osm.area(at(5, 1), 0.0002, { building: 'yes', 'addr:housenumber': '7' });
osm.node(at(2, 2), { place: 'town', name: 'Åby' });
const [first, second] = [osm.node(at(6, 0)), osm.node(at(9, 3))];
osm.relation(
  [
    ['outer', osm.way([first, at(9, 0), second])],
    ['outer', osm.way([first, at(6, 3), second])],
    ['inner', osm.area(at(7, 1), 0.001)],
  ],
  { type: 'multipolygon', natural: 'water' },
);
osm.relation([['outer', MISSING]], { type: 'multipolygon', landuse: 'forest' });
const { tilesFile } = await osm.build(folder);
const map = await openTiles(tilesFile);
afterAll(() => map.close());

async function layersAt(zoom: number) {
  const tile = tileAt(at(2, 2), zoom);
  return decode((await map.read(...tile))!, tile);
}

describe('a map built from an extract', async () => {
  const layers = await layersAt(14);
  const streets = (kind) => layers.streets.filter(({ properties }) => properties.kind === kind);

  it('marks bridges, tunnels and slip roads as Shortbread does', () => {
    expect(streets('motorway')[0].properties).toEqual({
      kind: 'motorway',
      link: true,
      bridge: true,
    });
    expect(streets('tertiary')[0].properties).toEqual({ kind: 'tertiary', tunnel: true });
  });

  it('joins the ways of one street, and labels it once', () => {
    expect(streets('primary')).toHaveLength(1);
    expect(layers.street_labels.map(({ properties }) => properties)).toEqual([
      { kind: 'primary', name: 'Talstraße', ref: 'B 7' },
    ]);
  });

  it('leaves a gap where nodes are missing', () => {
    expect(streets('residential')).toHaveLength(2);
    expect(streets('service')).toHaveLength(0);
    expect(layers.land).toBeUndefined();
  });

  it('assembles a lake with its island', () => {
    expect(layers.water_polygons.map(({ geometry }) => geometry.coordinates.length)).toEqual([2]);
  });

  it('puts things where they are, and keeps detail to the deep zooms', async () => {
    const [lon, lat] = layers.place_labels[0].geometry.coordinates;
    expect([lon, lat]).toEqual(at(2, 2).map((degrees) => expect.closeTo(degrees, 4)));
    expect(layers.buildings).toHaveLength(1);
    const far = await layersAt(9);
    expect(far.buildings).toBeUndefined();
    expect(far.streets.map(({ properties }) => properties.kind)).toEqual(['primary']);
  });

  it('covers what its roads cover', () => {
    expect(map.info.bounds).toEqual([10.001, 50.01, 10.005, 50.013]);
  });
});

describe('files that cannot be used', () => {
  it('refuses a damaged extract by name', async () => {
    const whole = await readFile(join(folder, 'extract.osm.pbf'));
    await writeFile(join(folder, 'cut.pbf'), whole.subarray(0, whole.length - 20));
    await expect(openRegion({ source: join(folder, 'cut.pbf'), cacheDir: folder })).rejects.toThrow(
      'cut.pbf is not a readable .osm.pbf file',
    );
  });

  it('refuses a map that is cut short, or no map at all', async () => {
    await writeFile(join(folder, 'cut.pmtiles'), (await readFile(tilesFile)).subarray(0, -20));
    await expect(openTiles(join(folder, 'cut.pmtiles'))).rejects.toThrow('cut short');
    await expect(openTiles(join(folder, 'extract.osm.pbf'))).rejects.toThrow('cannot be used');
  });

  it('refuses a map of another schema', async () => {
    const file = join(folder, 'other.pmtiles');
    await writePmtiles(file, [{ tileId: 0, bytes: Buffer.from('x') }], {
      ...map.info,
      tileCompression: Compression.None,
      metadata: { vector_layers: [{ id: 'transportation' }] },
    });
    await expect(openTiles(file)).rejects.toThrow('Shortbread');
  });
});

it('writes more tiles than a root directory holds, so that the reference reader finds them', async () => {
  let seed = 1;
  let tileId = 0;
  const tiles = Array.from({ length: 14_000 }, () => {
    seed = (seed * 48_271) % 2_147_483_647;
    tileId += 1 + (seed % 20_000);
    return { tileId, bytes: Buffer.from(String(tileId)) };
  });
  const file = join(folder, 'many.pmtiles');
  await writePmtiles(file, tiles, { ...map, ...map.info, tileCompression: Compression.None });
  const leafBytes = (await readFile(file)).readBigUInt64LE(48);
  expect(leafBytes).toBeGreaterThan(0);

  const archive = await openTiles(file);
  for (const tile of tiles.filter((_, index) => index % 91 === 0 || index % 4096 > 4094)) {
    expect(await archive.read(...tileIdToZxy(tile.tileId))).toEqual(tile.bytes);
  }
  expect(await archive.read(0, 0, 0)).toBeUndefined();
  await archive.close();
});
