import { draftLine, measureRoute, routeLengthM } from '@otn/domain';
import { expect, test } from 'vitest';
import { arc, range, scatter } from '../../src/geo/practice/plane';
import { describeRoute } from '../../src/geo/routing/describe';
import { drawChoice, ROAD, routerOver } from './fixtures';

const STEP_M = 6000;
/** A staircase of 600 km, with a side road at each corner so that the corner is a turn. */
const stair = (index: number) =>
  [20_000 + Math.ceil(index / 2) * STEP_M, 20_000 + Math.floor(index / 2) * STEP_M] as const;
const BARRED_Y = 2000;
const RING_Y = 4000;
/** Points of a small roundabout, by degrees anticlockwise from east. */
const ring = (anglesDeg: number[], radiusM = 8) => arc([0, RING_Y], radiusM, anglesDeg);

const { router, valhalla, at } = await routerOver((sketch) => {
  sketch.way(
    [
      [0, 0],
      [500, 0],
      [900, 0],
    ],
    { ...ROAD, name: 'High Street', ref: 'E 40;B 3' },
  );
  sketch.way(
    [
      [500, 0],
      [500, 900],
    ],
    { ...ROAD, name: 'Mill Lane' },
    {
      at: [
        [0, 300],
        [900, 300],
      ],
      lengthM: 60,
      tags: { bridge: 'yes', maxweight: '30', maxaxleload: '10' },
    },
    {
      at: [
        [0, 600],
        [900, 600],
      ],
      lengthM: 20,
      tags: { maxheight: '4.2', maxwidth: '5' },
    },
  );
  sketch.way(
    [
      [0, 4],
      [496, 4],
      [496, 900],
    ],
    { highway: 'cycleway', name: 'Cycle Path' },
  );
  drawChoice(sketch, BARRED_Y, {
    name: 'Barred Street',
    access: 'no',
    oneway: '-1',
    maxheight: '2',
  });
  sketch.way(ring(range(0, 360, 15)), { ...ROAD, junction: 'roundabout' });
  for (const angle of [0, 90, 180, 270])
    sketch.way([...ring([angle]), ...ring([angle], 400)], ROAD);
  for (const index of range(0, 99)) {
    const [from, to] = [stair(index), stair(index + 1)];
    const beyond = [to[0] + (to[0] - from[0]) / 50, to[1] + (to[1] - from[1]) / 50] as const;
    sketch.way([from, to, beyond], { ...ROAD, ref: `L ${index}` });
  }
});

const line = (...spots: number[][]) => spots.map(([x, y]) => at(x, y));
const near = (metres: number) => expect.closeTo(metres, -1);
const CORNER = line([50, 0], [500, 0], [500, 850]);

test('names the roads and turns of a line, and leaves the line as it is', async () => {
  const route = Object.freeze(measureRoute(CORNER).map((point) => Object.freeze(point)));
  expect(await router.describe(route)).toMatchObject({
    maneuvers: [{ kind: 'left', road: 'Mill Lane', chainageM: near(450) }],
    roads: [
      { name: 'B 3', fromM: 0, toM: near(450) },
      { name: 'Mill Lane', fromM: near(450), toM: routeLengthM(route) },
    ],
  });
});

test("a recorded track's turn is at the track's own, longer chainage", async () => {
  const wobble = (along: number) => 8 * scatter(along, 1) - 3;
  const first = range(50, 490, 5).map((x) => [x, wobble(x)]);
  const route = measureRoute(
    line(...first, [500, 0], ...range(10, 800, 5).map((y) => [500 - wobble(y), y])),
  );
  const { maneuvers, roads } = await router.describe(route);
  expect(route[first.length].chainageM).toBeGreaterThan(500);
  expect(maneuvers).toMatchObject([
    { kind: 'left', chainageM: near(route[first.length].chainageM) },
  ]);
  expect(roads.map(({ name }) => name)).toEqual(['B 3', 'Mill Lane']);
});

test('a match that darts into a side street and back is one turn, as the line has it', async () => {
  const darting = async (action, query) => {
    const answer: any = await valhalla(action, query);
    const turns = answer.trip?.legs[0].maneuvers;
    turns?.splice(1, 1, ...[9, 13, 10].map((type) => ({ ...turns[1], type })));
    return answer;
  };
  const { maneuvers } = await describeRoute(darting, measureRoute(CORNER));
  expect(maneuvers).toEqual([{ kind: 'left', chainageM: near(450) }]);
});

test('matches a line through a closed, low, one-way street', async () => {
  const { roads, maneuvers } = await router.describe(
    measureRoute(line([50, BARRED_Y], [950, BARRED_Y])),
  );
  expect(roads).toContainEqual({ name: 'Barred Street', fromM: near(350), toM: near(550) });
  expect(maneuvers).toEqual([]);
});

test.each([
  ['to the third exit', range(270, 540, 15), { kind: 'roundabout', roundaboutExit: 3 }],
  ['to the second exit', range(270, 450, 15), { kind: 'roundabout', roundaboutExit: 2 }],
  ['the wrong way to the left', range(270, 180, -15), { kind: 'left' }],
  ['the wrong way straight on', range(270, 90, -15), { kind: 'keepLeft' }],
])(
  'tells the way round a small roundabout %s, wherever the samples fall',
  async (_, angles, turn) => {
    for (const startM of range(200, 224, 4)) {
      const spots = [...ring([270], startM), ...ring(angles), ...ring(angles.slice(-1), 300)];
      const { maneuvers } = await router.describe(measureRoute(line(...spots)));
      expect(maneuvers).toEqual([{ ...turn, chainageM: near(startM - 8) }]);
    }
  },
);

test('outside the region, turns come from the shape', async () => {
  const route = measureRoute(
    line([-9000, 0], [-8000, 0], [-8000, -1000], [-8100, -2000], [-7000, -1000]),
  );
  expect(await router.describe(route)).toMatchObject({
    maneuvers: [
      { kind: 'right', chainageM: route[1].chainageM },
      { kind: 'sharpLeft', chainageM: route[3].chainageM },
    ],
    roads: [{ name: '', fromM: 0, toM: routeLengthM(route) }],
  });
});

test('a line that leaves the roads and comes back has each turn once', async () => {
  const route = measureRoute(line([50, 0], [250, 0], [250, 450], [500, 450], [500, 850]));
  const { maneuvers, roads } = await router.describe(route);
  expect(maneuvers).toMatchObject([
    { kind: 'left', chainageM: near(200) },
    { kind: 'right', chainageM: near(650) },
    { kind: 'left', chainageM: near(900) },
  ]);
  expect(roads.map(({ name }) => name)).toEqual(['B 3', '', 'Mill Lane']);
});

test('a way out and back keeps its two passes apart', async () => {
  const points = line([50, 0], [500, 0], [500, 900], [500, 0], [850, 0]);
  const { bridges } = await router.inspect({ points, vehicle: {} });
  expect(bridges.map(({ fromM }) => fromM)).toEqual([near(720), near(1920)]);
});

test('lists bridges, and the limits that the load exceeds', async () => {
  const vehicle = { heightM: 4.5, widthM: 5, totalWeightT: 120, axleLoadT: 12 };
  const { bridges, exceeded } = await router.inspect({ points: CORNER, vehicle });
  const bridge = { name: 'Mill Lane', fromM: near(720), toM: near(780) };
  expect(bridges).toEqual([bridge]);
  expect(exceeded).toEqual([
    { ...bridge, kind: 'axleLoad', limit: 10 },
    { ...bridge, kind: 'weight', limit: 30 },
    { name: 'Mill Lane', fromM: near(1040), toM: near(1060), kind: 'height', limit: 4.2 },
  ]);
});

test('600 km with 100 via points is planned and described', async () => {
  const vias = range(0, 100).map((index) => at(...stair(index)));
  const legs = [];
  for (const [index, to] of vias.slice(1).entries())
    legs.push({ points: await router.leg(vias[index], to) });
  const route = measureRoute(draftLine({ legs }));
  const { maneuvers, roads } = await router.describe(route);
  expect(routeLengthM(route)).toBeGreaterThan(590_000);
  expect(roads.map(({ name }) => name)).toEqual(range(0, 99).map((index) => `L ${index}`));
  expect(maneuvers.map(({ kind }) => kind)).toEqual(
    range(0, 98).map((index) => (index % 2 ? 'right' : 'left')),
  );
  maneuvers.forEach(({ chainageM }, index) => expect(chainageM).toEqual(near(roads[index].toM)));
});

test('a line longer than any tour is refused', async () => {
  const points = [
    { lat: 0, lon: 0 },
    { lat: 60, lon: 90 },
  ];
  await expect(router.inspect({ points, vehicle: {} })).rejects.toMatchObject({ code: 'tooLong' });
});

test('a line of no length has no turns', async () => {
  expect((await router.describe(measureRoute(line([50, 0], [50, 0])))).maneuvers).toEqual([]);
});
