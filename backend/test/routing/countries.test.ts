import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { localValhalla } from '../../src/geo/routing/valhalla/client';
import { drawChoice, ROAD, routerOver, truck } from './fixtures';

const draw = (sketch) => {
  drawChoice(sketch, 0, { highway: 'motorway', ref: 'A 1' });
  sketch.way(
    [
      [0, 2000],
      [500, 2000],
    ],
    ROAD,
  );
};
const germany = await routerOver(draw);
const france = await routerOver(draw, { lat: 47, lon: 2 });
const england = await routerOver(draw, { lat: 52.5, lon: -1.5 });

test.each([
  ['Germany', germany, true],
  ['France', france, true],
  ['England', england, false],
])(
  '%s drives on its own side, though the extract has no outline',
  async (_, { valhalla, at }, right) => {
    const shape = [at(50, 2000), at(200, 2000), at(400, 2000)];
    const { edges } = await valhalla('trace_attributes', { costing: 'truck', shape });
    expect((edges[0] as any).drive_on_right).toBe(right);
  },
);

test("Germany's toll is not assumed elsewhere", async () => {
  const { router, at } = france;
  const options = truck({ avoidTolls: true });
  const { lengthM } = await router.truckRoute({ from: at(50, 0), to: at(950, 0), options });
  expect(lengthM).toBeCloseTo(900, -2);
});

test('a graph that is opened after another was dropped is its own', async () => {
  setFlagsFromString('--expose-gc');
  const collect = runInNewContext('gc');
  for (let round = 0; round < 20; round++) {
    const { dir, at } = [germany, france][round % 2];
    const [found] = await localValhalla(dir)('locate', {
      costing: 'truck',
      locations: [at(50, 0)],
    });
    expect(found.edges?.length).toBeGreaterThan(0);
    collect();
    await new Promise(setImmediate);
  }
});
