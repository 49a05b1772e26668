import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { draftRouteSchema, measureDraft, routeLengthM } from '@otn/domain';
import { Actor } from '@valhallajs/valhallajs';
import { afterAll, describe, expect, test } from 'vitest';
import { listBlocks, readBlock } from '../../src/geo/osm';
import { Sketch, toLatLon } from '../../src/geo/practice/sketch';
import { corner } from '../../src/geo/practice/town';
import { openRegion } from '../../src/geo/region';
import { writeOsm } from '../../src/geo/region/write-osm';
import { valhallaConfig } from '../../src/geo/routing/valhalla/config';
import { planDemoRoute } from '../../src/seed/demo-route';
import { drawChoice, routerOver, scratchDir, truck } from './fixtures';

const dir = await scratchDir();
const practice = await openRegion();
afterAll(() => practice.close());
const low = await routerOver((sketch) => drawChoice(sketch, 0, { maxheight: '3.6' }));
const source = join(low.dir, 'fixture.osm.pbf');

async function serve(handler) {
  const server = createServer(handler);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  afterAll(() => void server.close());
  return `http://127.0.0.1:${(server.address() as any).port}`;
}

async function open(options) {
  const steps: string[] = [];
  const region = await openRegion({ ...options, onProgress: (step) => steps.push(step) });
  await region.close();
  return { ...region, steps };
}

test('a region is dated by its extract, also as a copied folder', async () => {
  const [dated, dataAt] = [join(dir, 'dated.osm.pbf'), '2026-11-30T20:21:02.000Z'];
  await writeOsm(dated, listBlocks(source).map(readBlock), new Date(dataAt));
  const options = {
    cacheDir: join(dir, 'dated'),
    valhallaUrl: 'unused',
    tilesFile: practice.tilesFile,
  };
  const built = await open({ ...options, source: dated });
  const copied = await open({ ...options, source: built.folder });
  expect([built.dataAt, copied.dataAt, practice.dataAt]).toEqual([dataAt, dataAt, undefined]);
});

test('what is written as .osm.pbf reads back the same', async () => {
  const elements: any[] = [
    { type: 'node', id: 1, lat: -33.5, lon: -70.25 },
    { type: 'node', id: 12_000_000_000, lat: 51.5, lon: 10.25, tags: { name: 'Größe', note: '' } },
    { type: 'way', id: 7, refs: [12_000_000_000, 1], tags: { highway: 'primary' } },
    {
      type: 'relation',
      id: 3,
      members: [
        { type: 'way', ref: 7, role: 'from' },
        { type: 'node', ref: 1, role: '' },
      ],
    },
  ];
  await writeOsm(join(dir, 'round.osm.pbf'), [elements]);
  expect(listBlocks(join(dir, 'round.osm.pbf')).flatMap(readBlock)).toEqual(elements);
});

test('a region is built once, also when two open it at the same time', async () => {
  const cacheDir = join(dir, 'once');
  const [first, rival] = await Promise.all([
    open({ source, cacheDir }),
    open({ source, cacheDir }),
  ]);
  const again = await open({ source, cacheDir });
  expect([...first.steps, ...rival.steps]).toContain('Building the routing graph');
  expect([again.id, again.name, again.steps]).toEqual([first.id, 'fixture', []]);
  expect(await readdir(join(cacheDir, first.id))).toHaveLength(3);
});

test('a missing, damaged or roadless extract is refused by name', async () => {
  const cacheDir = join(dir, 'bad');
  await expect(open({ source: join(dir, 'gone.osm.pbf'), cacheDir })).rejects.toThrow(
    /gone.osm.pbf does not exist/,
  );
  await writeFile(join(dir, 'cut.osm.pbf'), (await readFile(source)).subarray(0, 150));
  await expect(open({ source: join(dir, 'cut.osm.pbf'), cacheDir })).rejects.toThrow(
    /cut.osm.pbf is not a readable/,
  );
  const sea = new Sketch();
  sea.node([0, 0], { place: 'sea' });
  await writeOsm(join(dir, 'sea.osm.pbf'), [sea.elements()]);
  await expect(open({ source: join(dir, 'sea.osm.pbf'), cacheDir })).rejects.toThrow(
    /sea.osm.pbf.*roads/,
  );
});

describe('from an address', async () => {
  let downloads = 0;
  const url = await serve(async (request, response) => {
    if (request.url === '/portal.osm.pbf') return response.end('<html>Please sign in</html>');
    if (request.url !== '/town.osm.pbf') return response.writeHead(404).end();
    downloads++;
    response.end(await readFile(source));
  });
  const cacheDir = join(dir, 'downloads');

  test('the extract is downloaded once', async () => {
    await open({ source: `${url}/town.osm.pbf`, cacheDir });
    const again = await open({ source: `${url}/town.osm.pbf`, cacheDir });
    expect([downloads, again.name]).toEqual([1, 'town']);
  });

  test('an error page is not kept as the map', async () => {
    const before = await readdir(cacheDir);
    await expect(open({ source: `${url}/other.osm.pbf`, cacheDir })).rejects.toThrow(
      /answered 404/,
    );
    await expect(open({ source: `${url}/portal.osm.pbf`, cacheDir })).rejects.toThrow(
      /portal.osm.pbf is not/,
    );
    expect(await readdir(cacheDir)).toEqual(before);
  });
});

describe("through Valhalla's HTTP service", async () => {
  // The package has no server of its own, so its library is put behind the service's protocol.
  const lax = valhallaConfig(low.graphDir);
  lax.service_limits.allow_hard_exclusions = false;
  const actors = { strict: new Actor(valhallaConfig(low.graphDir)), lax: new Actor(lax) };
  const url = await serve(async (request, response) => {
    const [, name, action] = request.url.split('/');
    if (!actors[name]) return response.writeHead(502).end('Bad gateway');
    const method = action.replace(/_(\w)/, (_, letter) => letter.toUpperCase());
    await actors[name][method](await text(request)).then(
      (answer) => response.end(JSON.stringify(answer)),
      ({ code }) => response.writeHead(400).end(JSON.stringify({ error_code: code })),
    );
  });
  const through = (name: string) =>
    open({ source, cacheDir: join(dir, 'remote'), valhallaUrl: `${url}/${name}/` });
  const request = { from: low.at(50, 0), to: low.at(950, 0), options: truck() };

  test('answers and refusals are the same, and no graph is built', async () => {
    const { router, steps } = await through('strict');
    const route = await router.truckRoute(request);
    expect(route).toEqual(await low.router.truckRoute(request));
    expect(await router.describe(route.routePoints)).toEqual(
      await low.router.describe(route.routePoints),
    );
    await expect(router.leg(request.from, low.at(9000, 0))).rejects.toMatchObject({
      code: 'outsideMap',
    });
    expect(steps).not.toContain('Building the routing graph');
  });

  test('a service that is away is not taken for a line outside the map', async () => {
    const { router } = await through('away');
    const { routePoints } = await low.router.truckRoute(request);
    await expect(router.describe(routePoints)).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('a service that would ignore "avoid tolls" gives no route', async () => {
    const answer = (await through('lax')).router.truckRoute({
      ...request,
      options: truck({ avoidTolls: true }),
    });
    await expect(answer).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('the practice region', () => {
  const lengthM = async (from, to, options) =>
    (
      await practice.router.truckRoute({
        from: toLatLon(from),
        to: toLatLon(to),
        options: truck(options),
      })
    ).lengthM;

  test.each([
    ['low underpass', [-475, -950], corner(-3, -3), { heightM: 3.4 }, {}],
    ['weak bridge', corner(-3, -1), corner(-3, 1), { totalWeightT: 12 }, {}],
    ['toll tunnel', corner(-5, 3), [-2950, 700], {}, { avoidTolls: true }],
  ])('has a %s and a way round it', async (_, from, to, through, round) => {
    expect(await lengthM(from, to, round)).toBeGreaterThan(
      (await lengthM(from, to, through)) + 500,
    );
  });

  test('its demo tour counts roundabout exits for right-hand traffic and reads the signs', async () => {
    const { maneuvers, roads } = await practice.router.describe(
      measureDraft((await planDemoRoute(practice)).route),
    );
    expect(roads.map(({ name }) => name)).toEqual([
      'Industriestraße',
      'B 700',
      'A 78',
      'A 77',
      'L 310',
    ]);
    expect(maneuvers[0]).toMatchObject({ kind: 'roundabout', roundaboutExit: 3, road: 'B 700' });
    expect(maneuvers[2]).toMatchObject({
      kind: 'exitRight',
      exitNumber: '11',
      road: 'A 77',
      sign: 'Südheide',
    });
  });

  test.each(['its own tour', 'one found as in any extract'])(
    'the demo permit on %s',
    async (kind) => {
      const region = { ...practice, isPractice: kind === 'its own tour' };
      const { route, conditions, startAddress } = await planDemoRoute(region);
      const line = measureDraft(draftRouteSchema.parse(route));
      const { maneuvers } = await region.router.describe(line);
      const placed = conditions.filter(({ general }) => !general);
      expect(routeLengthM(line)).toBeGreaterThan(6000);
      expect(routeLengthM(line)).toBeLessThan(10_000);
      expect(startAddress).not.toBe('');
      expect(placed.filter(({ chainageM }) => chainageM < 1900)).toMatchObject([
        { chainageM: 1000, triggerBeforeM: 300 },
      ]);
      expect(maneuvers.filter(({ chainageM }) => chainageM > 400 && chainageM < 2000)).toEqual([]);
      expect(placed.some(({ speedLimitKmh, endChainageM }) => speedLimitKmh && endChainageM)).toBe(
        true,
      );
    },
  );
});
