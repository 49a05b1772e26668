import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { measureRoute, placeAt, routeLengthM } from '@otn/domain';
import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';
import { Compression, PMTiles } from 'pmtiles';
import { expect, it } from 'vitest';
import { openTiles, writeCorridor } from '../../src/geo/tiles';
import { writePmtiles } from '../../src/geo/tiles/pmtiles-writer';
import { scratchFolder, tileAt } from './fixtures';

const file = join(await scratchFolder(), 'corridor.pmtiles');

/** A map whose every tile holds its own address. */
const mapOf = (bounds, has = (_tile) => true): any => ({
  info: { bounds },
  tileCompression: Compression.None,
  metadata: { vector_layers: [{ id: 'streets' }] },
  read: async (...tile) => (has(tile) ? Buffer.from(tile.join('/')) : undefined),
});
const WORLD = mapOf([-180, -85, 180, 85]);
const eastwards = (fromLon, toLon) =>
  measureRoute([fromLon, toLon].map((lon) => ({ lon, lat: 50 })));

const only = (line) => new Map([['main', line]]);

it('holds every place within 2 km at every zoom, however long the segments', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        lat: fc.integer({ min: -600, max: 700 }),
        headingDeg: fc.nat(359),
        lengthM: fc.integer({ min: 10, max: 20_000 }),
        probes: fc.array(fc.tuple(fc.nat(100), fc.nat(359), fc.nat(14)), {
          minLength: 20,
          maxLength: 20,
        }),
      }),
      async ({ lat, headingDeg, lengthM, probes }) => {
        const start = { lat: lat / 10, lon: 9.3 };
        const end = computeDestinationPoint(start, lengthM, headingDeg);
        const route = measureRoute([start, { lat: end.latitude, lon: end.longitude }]);
        expect(await writeCorridor(WORLD, only(route), file)).toEqual({ uncovered: [] });
        const corridor = await openTiles(file);
        for (const [percent, sideDeg, zoom] of probes) {
          const edge = computeDestinationPoint(
            placeAt(route, (lengthM * percent) / 100),
            2000,
            sideDeg,
          );
          for (const tile of [14, zoom].map((z) => tileAt([edge.longitude, edge.latitude], z))) {
            expect(String(await corridor.read(...tile))).toBe(tile.join('/'));
          }
        }
        await corridor.close();
      },
    ),
    { numRuns: 15 },
  ));

it('leaves out what is far from the route', async () => {
  await writeCorridor(WORLD, only(eastwards(9, 9.2)), file);
  const corridor = await openTiles(file);
  expect(await corridor.read(...tileAt([9.1, 50.04]))).toBeUndefined();
  await corridor.close();
});

it('names the parts beyond the map, and those over a hole in it', async () => {
  const hole = tileAt([9.2, 50]).join();
  const route = eastwards(9, 9.4);
  const metresAt = (lon) => expect.closeTo(((lon - 9) / 0.4) * routeLengthM(route), -3.6);
  const map = mapOf([9.1, 49, 9.3, 51], (tile) => tile.join() !== hole);
  expect((await writeCorridor(map, only(route), file)).uncovered).toEqual([
    { partId: 'main', fromM: 0, toM: metresAt(9.1) },
    { partId: 'main', fromM: metresAt(9.19), toM: metresAt(9.21) },
    { partId: 'main', fromM: metresAt(9.3), toM: routeLengthM(route) },
  ]);
});

it("takes no tile address from a prebuilt map, which a phone would ask in the file's place", async () => {
  const own = { attribution: 'OSM', vector_layers: [{ id: 'streets' }] };
  await writePmtiles(`${file}.map`, [{ tileId: 0, bytes: Uint8Array.of(1) }], {
    bounds: [8, 49, 10, 51],
    maxZoom: 15,
    tileCompression: Compression.None,
    metadata: { ...own, tiles: ['https://tiles.example/{z}/{x}/{y}'], maxzoom: '15' },
  });
  const map = await openTiles(`${file}.map`);
  await writeCorridor(map, only(eastwards(9, 9.1)), file);
  await map.close();
  const bytes = new Uint8Array(await readFile(file)).buffer;
  const corridor = new PMTiles({
    getKey: () => file,
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length) }),
  });
  expect(await corridor.getMetadata()).toEqual(own);
});

it('gives a readable file for a route wholly outside the map', async () => {
  const route = eastwards(9, 9.1);
  const { uncovered } = await writeCorridor(
    mapOf([1, 42, 2, 43], () => false),
    only(route),
    file,
  );
  expect(uncovered).toEqual([{ partId: 'main', fromM: 0, toM: routeLengthM(route) }]);
  const corridor = await openTiles(file);
  expect(await corridor.read(...tileAt([9, 50]))).toBeUndefined();
  await corridor.close();
});
