import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawChoice, ROAD, routerOver, truck } from './fixtures';

const axles = (...loadsT: number[]) => ({ axles: loadsT.map((loadT) => ({ loadT })) });
const height = [{ heightM: 3.6 }, { heightM: 3.61 }];
const weight = [{ totalWeightT: 7.5 }, { totalWeightT: 7.6 }];
const toll = [{}, { avoidTolls: true }];

/** The middle's tags, then options that may pass and options that must go round. */
const CHOICES: Record<string, any[]> = {
  maxheight: [{ maxheight: '3.6' }, ...height],
  'a height with a comma and a unit': [{ maxheight: '3,6 m' }, ...height],
  'a height in feet': [{ maxheight: `11'10"` }, { heightM: 3.6 }, { heightM: 3.62 }],
  'a physical height under the signed one': [
    { maxheight: '4', 'maxheight:physical': '3.6' },
    ...height,
  ],
  'the lowest lane': [{ 'maxheight:lanes': '4.2|3.6' }, ...height],
  'a lane in this direction': [{ 'maxheight:lanes:forward': 'none|3.6' }, ...height],
  'a height barrier with no figure': [
    {},
    { heightM: 2.2 },
    { heightM: 3 },
    { barrier: 'height_restrictor' },
  ],
  'a height that claims an exemption': [
    { maxheight: '3.6', 'maxheight:conditional': 'none @ destination' },
    ...height,
  ],
  'maxheight=below_default': [{ maxheight: 'below_default' }, { heightM: 2.2 }, { heightM: 3 }],
  'maxheight on a node': [{}, ...height, { barrier: 'height_restrictor', maxheight: '3.6' }],
  'a height in this direction': [
    { 'maxheight:forward': '3.6', 'maxheight:backward': '5' },
    ...height,
  ],
  maxwidth: [{ maxwidth: '2.3' }, { widthM: 2.3 }, { widthM: 2.4 }],
  maxlength: [{ maxlength: '12' }, { lengthM: 12 }, { lengthM: 12.5 }],
  maxweight: [{ maxweight: '7.5' }, ...weight],
  'a weight with a comma': [{ maxweight: '7,5 t' }, ...weight],
  'a weight in kilograms': [{ maxweight: '7500 kg' }, ...weight],
  'kilograms with no unit': [{ maxweight: '7500' }, ...weight],
  'a weight for buses only': [{ 'maxweight:bus': '3', maxweight: '7.5' }, ...weight],
  maxweightrating: [{ maxweightrating: '7.5' }, ...weight],
  'maxweightrating:hgv': [{ 'maxweightrating:hgv': '7.5' }, ...weight],
  'maxweight:hgv': [{ maxweight: '30', 'maxweight:hgv': '7.5' }, ...weight],
  'the heaviest axle': [{ maxaxleload: '8' }, axles(8, 8, 8), axles(6, 8.5, 6)],
  'an axle load that is not given': [{ maxaxleload: '8' }, { totalWeightT: 7.5 }, {}],
  'a ban above a weight': [{ 'hgv:conditional': 'no @ (weight>7.5)' }, ...weight],
  'a ban from a weight on': [
    { 'motor_vehicle:conditional': 'no @ weightrating >= 7,6 t' },
    ...weight,
  ],
  'a ban by weight and hour, after another clause': [
    { 'vehicle:forward:conditional': 'yes @ (Sa; Su); no @ (weight>7.5 AND 22:00-06:00)' },
    ...weight,
  ],
  'a ban by length': [{ 'access:conditional': 'no @ (length>12)' }, { lengthM: 12 }, {}],
  'a weight limit at night': [{ 'maxweight:conditional': '7.5 @ (22:00-06:00)' }, ...weight],
  'a ban on articulated trucks': [{ hgv_articulated: 'no' }, { lengthM: 12 }, {}],
  'a ban on trailers': [{ 'trailer:forward': 'no' }, { lengthM: 12 }, {}],
  'a narrow road': [{ width: '2,3 m' }, { widthM: 2.3 }, { widthM: 2.4 }],
  'a narrow gate': [{}, { widthM: 2.3 }, { widthM: 2.4 }, { barrier: 'entrance', opening: '2.3' }],
  toll: [{ toll: 'yes' }, ...toll],
  'toll:hgv': [{ 'toll:hgv': 'yes' }, ...toll],
  'toll:N3': [{ 'toll:N3': 'yes' }, ...toll],
  'an untagged German motorway': [{ highway: 'motorway', ref: 'A 1' }, ...toll],
  'an untagged federal road': [{ highway: 'primary', ref: 'B 1' }, ...toll],
  motorways: [{ highway: 'motorway' }, {}, { avoidMotorways: true }],
  'a height near the most that Valhalla takes': [
    { maxheight: '9' },
    { heightM: 9 },
    { heightM: 10 },
  ],
};

/** The middle's tags, its node's, and whether a truck must go round. */
const BANS: Record<string, any[]> = {
  'a ban on cars': [{ motorcar: 'no' }, undefined, true],
  'a ban on cars that exempts trucks': [{ motorcar: 'no', hgv: 'yes' }, undefined, false],
  'a ban at night': [{ 'hgv:conditional': 'no @ (22:00-06:00)' }, undefined, true],
  'a ban in winter': [{ 'access:conditional': 'no @ Nov-Apr' }, undefined, true],
  'works that have ended': [{ 'access:conditional': 'no @ (2016 Jan-2017 Mar)' }, undefined, false],
  'works that go on': [{ 'access:conditional': 'no @ (2016 Jan-2099 Mar)' }, undefined, true],
  'a ban on dangerous goods': [{ 'hgv:conditional': 'no @ hazmat' }, undefined, false],
  'a ban on a node': [{}, { barrier: 'entrance', motorcar: 'no' }, true],
  'a concrete barrier': [{}, { barrier: 'jersey_barrier' }, true],
  'a kind of barrier that is not known': [{}, { barrier: 'tank_trap' }, true],
  'a toll booth': [{}, { barrier: 'toll_booth' }, false],
  'the width of a traffic island': [{}, { traffic_calming: 'island', width: '1' }, false],
};
const rowOf = (name: string) => 2000 * Object.keys({ ...CHOICES, ...BANS }).indexOf(name);
const [BRIDGE_Y, ONLY_WAY_Y, FORK_Y, ZONE_Y, SIGN_Y] = [-2000, -4000, -6000, -8000, -10_000];

const { router, valhalla, at } = await routerOver((sketch) => {
  for (const [name, [tags, , , nodeTags]] of Object.entries(CHOICES)) {
    drawChoice(sketch, rowOf(name), tags, nodeTags);
  }
  for (const [name, [tags, nodeTags]] of Object.entries(BANS)) {
    drawChoice(sketch, rowOf(name), tags, nodeTags);
  }
  drawChoice(sketch, SIGN_Y, {});
  sketch.node([400, SIGN_Y], { maxheight: '3.6' });
  drawChoice(sketch, BRIDGE_Y, { bridge: 'yes', maxweight: '15' });
  drawChoice(sketch, ZONE_Y, {
    maxweightrating: '7.5',
    'maxweightrating:conditional': 'none @ destination',
  });

  sketch.way(
    [
      [0, ONLY_WAY_Y],
      [400, ONLY_WAY_Y],
    ],
    ROAD,
  );
  sketch.way(
    [
      [400, ONLY_WAY_Y],
      [600, ONLY_WAY_Y],
    ],
    { ...ROAD, toll: 'yes', maxheight: '3.6' },
  );
  sketch.way(
    [
      [600, ONLY_WAY_Y],
      [1000, ONLY_WAY_Y],
    ],
    ROAD,
  );

  sketch.way(
    [
      [0, FORK_Y],
      [500, FORK_Y],
      [1000, FORK_Y],
    ],
    { ...ROAD, name: 'Main Street' },
  );
  sketch.way(
    [
      [500, FORK_Y],
      [500, FORK_Y + 300],
    ],
    { ...ROAD, name: 'Mill Lane', ref: 'K 7' },
  );
});

const route = (from, to, options = {}) => router.truckRoute({ from, to, options: truck(options) });
const lengthM = async (y: number, fromX: number, toX: number, options = {}) =>
  (await route(at(fromX, y), at(toX, y), options)).lengthM;
const refusal = (answer: Promise<unknown>) =>
  answer.then(
    () => 'routed',
    ({ code }) => code,
  );

test.each(Object.keys(CHOICES))('heeds %s', async (name) => {
  const [, passes, goesRound] = CHOICES[name];
  expect(await lengthM(rowOf(name), 50, 950, passes)).toBeCloseTo(900, -2);
  expect(await lengthM(rowOf(name), 50, 950, goesRound)).toBeCloseTo(1900, -2);
});

test.each(Object.keys(BANS))('knows %s', async (name) => {
  expect(await lengthM(rowOf(name), 50, 950)).toBeCloseTo(BANS[name][2] ? 1900 : 900, -2);
});

test('a limit on a node bars the way through it, and not the street that ends there', async () => {
  expect(await lengthM(SIGN_Y, 50, 950)).toBeCloseTo(1900, -2);
  expect(await lengthM(SIGN_Y, 550, 950)).toBeCloseTo(400, -2);
});

test('a limit in one direction leaves the other open', async () => {
  expect(await lengthM(rowOf('a height in this direction'), 950, 50)).toBeCloseTo(900, -2);
});

test('a limit with "except for access" bars passing through, but not arriving', async () => {
  expect(await lengthM(ZONE_Y, 50, 950)).toBeCloseTo(1900, -2);
  expect(await lengthM(ZONE_Y, 50, 500)).toBeCloseTo(450, -2);
});

describe('the first and the last road', () => {
  test('Valhalla by itself drives a 4 m truck along a 3.6 m road', async () => {
    const { trip } = await valhalla('route', {
      costing: 'truck',
      costing_options: { truck: { height: 4 } },
      locations: [at(450, 0), at(950, 0)],
    });
    expect((trip as any).summary.length).toBeCloseTo(0.5, 1);
  });

  test('no route starts or ends under a low bridge, or on a weak one', async () => {
    for (const y of [0, BRIDGE_Y]) {
      expect(await refusal(route(at(450, y), at(950, y)))).toBe('noRoute');
      expect(await refusal(route(at(50, y), at(500, y)))).toBe('noRoute');
      expect(await refusal(route(at(470, y), at(530, y)))).toBe('noRoute');
    }
  });

  test('from the very mouth of a low bridge, and to it, the route goes round', async () => {
    expect(await lengthM(0, 400, 950)).toBeGreaterThan(1900);
    expect(await lengthM(0, 50, 600)).toBeGreaterThan(1900);
  });

  test('a truck may drive off a weight-limited street, but not onto one', async () => {
    const y = rowOf('maxweight');
    expect(await lengthM(y, 550, 950)).toBeCloseTo(400, -2);
    expect(await lengthM(y, 400, 950)).toBeGreaterThan(1900);
    expect(await refusal(route(at(950, y), at(500, y)))).toBe('noRoute');
  });

  test('wherever it starts and ends, a 4 m truck is never sent along the 3.6 m road', async () => {
    const x = fc.oneof(
      fc.integer({ min: 0, max: 1000 }),
      fc.integer({ min: 385, max: 415 }),
      fc.integer({ min: 585, max: 615 }),
    );
    const place = fc
      .tuple(x, fc.integer({ min: -30, max: 30 }))
      .map(([east, north]) => at(east, north));
    const heading = fc.option(fc.integer({ min: 0, max: 360 }), { nil: undefined });
    const [west, east] = [at(400.5, 0), at(599.5, 100)];
    let routed = 0;
    await fc.assert(
      fc.asyncProperty(place, place, heading, async (from, to, headingDeg) => {
        const points = await route({ ...from, headingDeg }, to).then(
          ({ routePoints }) => routePoints,
          (error) => (expect(error.code).toBe('noRoute'), []),
        );
        if (points.length > 0) routed++;
        const isUnder = ({ lat, lon }) => lat < east.lat && lon > west.lon && lon < east.lon;
        expect(points.filter(isUnder)).toEqual([]);
      }),
      { numRuns: 300 },
    );
    expect(routed).toBeGreaterThan(150);
  });
});

test('avoiding is a rule and no wish: with no other way there is no route', async () => {
  const low = { heightM: 3 };
  const ends = [at(50, ONLY_WAY_Y), at(950, ONLY_WAY_Y)] as const;
  expect(await refusal(route(...ends, low))).toBe('routed');
  expect(await refusal(route(...ends, { ...low, avoidTolls: true }))).toBe('noRoute');
  expect(await refusal(route(ends[0], at(500, ONLY_WAY_Y), { ...low, avoidTolls: true }))).toBe(
    'noRoute',
  );
  expect(await refusal(route(...ends))).toBe('noRoute');
});

test('a truck that is on a toll road is led off it', async () => {
  expect(await lengthM(rowOf('toll'), 550, 950, { avoidTolls: true })).toBeCloseTo(400, -2);
});

test('a place outside the map is refused, not moved onto it', async () => {
  expect(await refusal(route(at(50, 0), at(1600, 0)))).toBe('outsideMap');
  expect(await refusal(route(at(-20_000, 0), at(50, 0)))).toBe('outsideMap');
  expect(await refusal(route({ lat: -89, lon: 179 }, at(50, 0)))).toBe('outsideMap');
  expect(await refusal(router.leg(at(50, 0), at(1600, 0)))).toBe('outsideMap');
});

test.each([
  [{ totalWeightT: 40.1 }, 'overWeight'],
  [{ heightM: 10.5 }, 'overSize'],
  [{ widthM: 11 }, 'overSize'],
  [{ lengthM: 51 }, 'overSize'],
  [axles(41), 'overSize'],
])('%o is refused, not replaced by a default', async (options, code) => {
  expect(await refusal(route(at(50, 0), at(950, 0), options))).toBe(code);
});

test('a turn comes as data, at its chainage', async () => {
  const { maneuvers, routePoints, lengthM } = await route(at(100, FORK_Y), at(500, FORK_Y + 200));
  expect(maneuvers).toEqual([{ kind: 'left', road: 'K 7', chainageM: expect.closeTo(400, -1) }]);
  expect(routePoints.at(-1)!.chainageM).toBe(lengthM);
});

test('a new route starts in the direction of travel', async () => {
  const { routePoints } = await route({ ...at(700, 0), headingDeg: 90 }, at(650, 0), {
    heightM: 3,
  });
  expect(routePoints[1].lon).toBeGreaterThan(routePoints[0].lon);
});

test('a route can arrive facing a given way', async () => {
  const { routePoints } = await route(
    at(50, 0),
    { ...at(300, 0), headingDeg: 270 },
    { heightM: 3 },
  );
  expect(routePoints.at(-1).lon).toBeLessThan(routePoints.at(-2).lon);
});

test('a route to where the truck stands is a line of no length', async () => {
  const { routePoints, lengthM } = await route(at(100, 0), at(100, 0));
  expect([routePoints.length, lengthM]).toEqual([2, 0]);
});

test("a permit's leg goes straight through every limit", async () => {
  for (const name of Object.keys(CHOICES)) {
    const points = await router.leg(at(50, rowOf(name)), at(950, rowOf(name)));
    expect(new Set(points.map(({ lat }) => lat.toFixed(4))).size, name).toBe(1);
  }
});
