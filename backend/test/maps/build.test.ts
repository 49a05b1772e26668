import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { drawPracticeRegion } from '../../src/geo/practice';
import { toLatLon } from '../../src/geo/practice/sketch';
import { corner } from '../../src/geo/practice/town';
import { openRegion } from '../../src/geo/region';
import { planBuild } from '../../src/geo/region/budget';
import { buildRegion } from '../../src/geo/region/build-region';
import { PART_FOLDERS, PLACES_FILE, TILES_FILE } from '../../src/geo/region/parts';
import { Progress } from '../../src/geo/region/progress';
import { writeOsm } from '../../src/geo/region/write-osm';
import { search } from '../../src/services/search.service';
import { decode, extract, inBlocks, scratchFolder, tileAt, UNUSED_ROUTER } from './fixtures';

const dir = await scratchFolder();
const elements = drawPracticeRegion();
async function written(name: string, kept = elements) {
  await writeOsm(join(dir, name), inBlocks(kept));
  return join(dir, name);
}
async function open(options) {
  const steps: string[] = [];
  const region = await openRegion({ ...options, onProgress: (step) => steps.push(step) });
  await region.close();
  return { ...region, steps };
}
const source = await written('whole.osm.pbf');
const whole = await open({ source, cacheDir: join(dir, 'whole') });
const mapOf = ({ folder }) => readFile(join(folder, PART_FOLDERS.map, TILES_FILE));
const acrossTown = ({ router }) => router.leg(toLatLon(corner(-3, -3)), toLatLon(corner(3, 3)));

test('two extracts that overlap are the same region as one of both', async () => {
  const ofType = (wanted: string) => elements.filter(({ type }) => type === wanted);
  const half = (isInside: (lon: number) => boolean) => {
    const inside = new Set(ofType('node').flatMap(({ id, lon }: any) => (isInside(lon) ? id : [])));
    const ways = ofType('way').filter(({ refs }: any) => refs.some((ref) => inside.has(ref)));
    const needed = new Set([...inside, ...ways.flatMap(({ refs }: any) => refs)]);
    return [...ofType('node').filter(({ id }) => needed.has(id)), ...ways, ...ofType('relation')];
  };
  const border = toLatLon(corner(0, 0)).lon;
  const west = await written(
    'west.osm.pbf',
    half((lon) => lon < border),
  );
  const east = await written(
    'east.osm.pbf',
    half((lon) => lon >= border),
  );

  const both = await open({ source: `${west}, ${east}`, cacheDir: join(dir, 'both') });
  expect(both.name).toBe('west + east');
  expect((await mapOf(both)).equals(await mapOf(whole))).toBe(true);
  expect(await acrossTown(both)).toEqual(await acrossTown(whole));
  expect(await search(both, 'Industriestraße')).toEqual(await search(whole, 'Industriestraße'));
});

test('an extract that is not sorted is refused with the remedy', async () => {
  const unsorted = await written('unsorted.osm.pbf', elements.toReversed());
  await expect(open({ source: unsorted, cacheDir: join(dir, 'bad') })).rejects.toThrow(
    /unsorted.osm.pbf is not sorted.*osmium sort/,
  );
  expect(await readdir(join(dir, 'bad'))).toEqual(['lock']);
});

test('a road is drawn on both sides of the edge between two cells', async () => {
  const edge = (2162 / 4096 - 0.5) * 360;
  const osm = extract();
  const ends = [
    [edge - 0.01, 50],
    [edge + 0.01, 50],
  ];
  osm.way(ends, { highway: 'motorway' });
  await osm.write(join(dir, 'edge.osm.pbf'));
  const { tiles, close } = await openRegion({
    source: join(dir, 'edge.osm.pbf'),
    cacheDir: dir,
    valhallaUrl: UNUSED_ROUTER,
  });
  for (let zoom = 5; zoom <= 14; zoom++) {
    for (const tile of ends.map((at) => tileAt(at, zoom))) {
      expect(decode((await tiles.read(...tile))!, tile).streets).toHaveLength(1);
    }
  }
  await close();
});

test('a copy of the folder is served without the extract', async () => {
  await cp(whole.folder, join(dir, 'copy'), { recursive: true });
  const copy = await open({ source: join(dir, 'copy'), cacheDir: join(dir, 'unused') });
  expect([copy.id, copy.name, copy.steps]).toEqual([whole.id, 'whole', []]);
  expect(await acrossTown(copy)).toEqual(await acrossTown(whole));
  expect(await search(copy, 'Eschenfurt')).not.toEqual([]);

  await rm(join(dir, 'copy', PART_FOLDERS.graph), { recursive: true });
  await expect(open({ source: join(dir, 'copy') })).rejects.toThrow(/lacks graph-\d.*load-region/);
});

test('a prebuilt map and a routing service leave only the index to build', async () => {
  const { folder, steps } = await open({
    source,
    cacheDir: join(dir, 'least'),
    tilesFile: join(whole.folder, PART_FOLDERS.map, TILES_FILE),
    valhallaUrl: UNUSED_ROUTER,
  });
  expect(await readdir(folder)).toEqual([PART_FOLDERS.index]);
  expect(steps).toEqual(['Reading whole', 'Indexing roads and addresses']);
});

test('a killed build goes on after its last stage, and leaves nothing behind', async () => {
  const cacheDir = join(dir, 'killed');
  const script = `import { openRegion } from ${JSON.stringify(new URL('../../src/geo/region/index.ts', import.meta.url))};
    await openRegion({ ...${JSON.stringify({ source, cacheDir })},
      onProgress: (step) => step.includes('graph') && process.kill(process.pid, 'SIGKILL') });`;
  await writeFile(join(dir, 'killed.mjs'), script);
  const child = spawn(process.execPath, ['--import', 'tsx', join(dir, 'killed.mjs')]);
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
  await mkdir(join(cacheDir, 'unfinished', 'another-region'));

  const resumed = await open({ source, cacheDir });
  expect(resumed.steps).toEqual(['Resuming the build of whole', 'Building the routing graph']);
  expect(await acrossTown(resumed)).toEqual(await acrossTown(whole));
  expect(existsSync(join(cacheDir, 'unfinished'))).toBe(false);
});

describe('a machine', () => {
  const country = { name: 'country', bytes: 4e9, parts: ['index', 'map', 'graph'], isRead: false };
  const large = { cores: 16, memoryBytes: 64e9, freeDiskBytes: 1e12 };

  test('that is too small is told the figures and the way out, before anything is read', async () => {
    const steps: string[] = [];
    const building = buildRegion({
      id: 'small',
      name: 'whole',
      files: [source],
      parts: ['index'],
      cacheDir: join(dir, 'small'),
      onProgress: (step) => steps.push(step),
      machine: { cores: 1, memoryBytes: 3e8, freeDiskBytes: 0 },
    });
    await expect(building).rejects.toThrow(
      /GB of disk.*GB of memory, and this machine has 0.30 GB.*load-region/,
    );
    expect(steps).toEqual([]);
  });

  test('that cannot build the graph may still build the rest, on fewer threads', () => {
    const small = { ...large, memoryBytes: 2e9 };
    expect(planBuild(country, large).threads).toBe(16);
    expect(() => planBuild(country, small)).toThrow(/memory.*VALHALLA_URL/);
    expect(planBuild({ ...country, parts: ['index', 'map'] }, small).threads).toBeLessThan(5);
  });
});

test('several threads build the same map and index as one', async () => {
  const osm = extract();
  // Names that do not compress, so that the extract is large enough for slices and threads.
  for (let index = 0; index < 4000; index++) {
    const [lon, lat] = [10 + (index % 60) / 200, 50 + Math.floor(index / 60) / 400];
    const note = randomBytes(2400).toString('base64');
    osm.way(
      [
        [lon, lat],
        [lon + 0.001, lat],
      ],
      { highway: 'residential', name: `Weg ${index % 7}`, note },
    );
  }
  const files = [await osm.write(join(dir, 'large.osm.pbf'))];
  const built = async (cores: number) => {
    const machine = { cores, memoryBytes: 8e9, freeDiskBytes: 1e10 };
    const plan = { id: `${cores}`, name: 'large', files, cacheDir: dir, machine, onProgress() {} };
    const folder = await buildRegion({ ...plan, parts: ['index', 'map'] });
    return Buffer.concat([
      await mapOf({ folder }),
      await readFile(join(folder, PART_FOLDERS.index, PLACES_FILE)),
    ]);
  };
  expect((await built(2)).equals(await built(1))).toBe(true);
});

test('progress gives the share that is done, and the time left at that pace', async () => {
  vi.useFakeTimers();
  const lines: string[] = [];
  const progress = new Progress(['ways'], (line) => lines.push(line));
  await progress.during('ways', async (onShare) => {
    onShare(0.1);
    vi.advanceTimersByTime(60_000);
  });
  progress.end();
  vi.useRealTimers();
  expect(lines.at(-1)).toMatch(/10 % .* about 9 min left/);
});
