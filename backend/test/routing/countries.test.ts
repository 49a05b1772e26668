import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, test, vi } from 'vitest';
import { localValhalla } from '../../src/geo/routing/valhalla/local';
import { drawChoice, ROAD, routerOver, scratchDir, truck } from './fixtures';

const actors = vi.hoisted((): WeakRef<object>[] => []);
vi.mock('@valhallajs/valhallajs', async (original) => {
  const { Actor } = await original<any>();
  return {
    Actor: class extends Actor {
      constructor(config) {
        super(config);
        actors.push(new WeakRef(this));
      }
    },
  };
});

const unusedDir = await scratchDir();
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

test('no actor is ever collected, since a later one could inherit its graph', async () => {
  localValhalla(unusedDir);
  await new Promise(setImmediate);
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  expect(actors.map((actor) => actor.deref() !== undefined)).toEqual([true, true, true, true]);
});
