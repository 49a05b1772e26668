import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { routeOptionsSchema } from '@otn/domain';
import { afterAll } from 'vitest';
import { Sketch, toLatLon } from '../../src/geo/practice/sketch';
import { buildRegion } from '../../src/geo/region/build-region';
import { PART_FOLDERS } from '../../src/geo/region/parts';
import { writeOsm } from '../../src/geo/region/write-osm';
import { createRouter } from '../../src/geo/routing/router';
import { localValhalla } from '../../src/geo/routing/valhalla/local';

export const ROAD = { highway: 'secondary', maxspeed: '50' };

export const truck = (changes = {}) =>
  routeOptionsSchema.parse({
    lengthM: 16.5,
    widthM: 2.55,
    heightM: 4,
    totalWeightT: 40,
    ...changes,
  });

export async function scratchDir() {
  const dir = await mkdtemp(join(tmpdir(), 'otn-routing-'));
  afterAll(() => rm(dir, { recursive: true, force: true }));
  return dir;
}

/** A router over a map that is drawn in metres. Call it at the top of a test file. */
export async function routerOver(draw: (sketch: Sketch) => void, origin?) {
  const sketch = new Sketch(origin);
  draw(sketch);
  const dir = await scratchDir();
  const extract = join(dir, 'fixture.osm.pbf');
  await writeOsm(extract, [sketch.elements()]);
  const plan = { id: 'fixture', name: 'fixture', files: [extract], cacheDir: dir, onProgress() {} };
  const graphDir = join(await buildRegion({ ...plan, parts: ['graph'] }), PART_FOLDERS.graph);
  const valhalla = localValhalla(graphDir);
  const at = (x: number, y: number) => toLatLon([x, y], origin);
  return { router: createRouter(valhalla), valhalla, at, dir, graphDir };
}

/** A straight kilometre whose middle, from 400 to 600 m, has `tags`, and a detour 1 km longer. */
export function drawChoice(sketch: Sketch, y: number, tags, nodeTags?) {
  sketch.way(
    [
      [0, y],
      [200, y],
      [400, y],
    ],
    ROAD,
  );
  sketch.way(
    [
      [400, y],
      [500, y],
      [600, y],
    ],
    { ...ROAD, ...tags },
  );
  sketch.way(
    [
      [600, y],
      [800, y],
      [1000, y],
    ],
    ROAD,
  );
  sketch.way(
    [
      [200, y],
      [200, y + 500],
      [800, y + 500],
      [800, y],
    ],
    ROAD,
  );
  if (nodeTags) sketch.node([500, y], nodeTags);
}
