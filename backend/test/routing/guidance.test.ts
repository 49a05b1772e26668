import { distanceM, measureRoute } from '@otn/domain';
import { expect, test } from 'vitest';
import { describeRoute } from '../../src/geo/routing/describe';
import { ROAD, routerOver } from './fixtures';

const MOTORWAY = { highway: 'motorway', ref: 'A 99', oneway: 'yes', lanes: '3' };
const RAMP = { highway: 'motorway_link', oneway: 'yes' };
const [TOWN_Y, REST_Y] = [3000, 6000];
/** "0 0, 100 0" as spots, `north` metres up. */
const spots = (text: string, north = 0) =>
  text.split(',').map((pair) => {
    const [x, y] = pair.trim().split(' ').map(Number);
    return [x, y + north] as const;
  });

const { router, valhalla, at } = await routerOver((sketch) => {
  sketch.way(spots('0 0, 1000 0'), { ...MOTORWAY, 'turn:lanes': 'through|through|slight_right' });
  sketch.way(spots('1000 0, 3000 0'), MOTORWAY);
  sketch.way(spots('3000 0, 3500 0'), MOTORWAY);
  sketch.way(spots('3500 0, 4000 0'), { ...MOTORWAY, tunnel: 'yes' });
  sketch.way(spots('4000 0, 5000 0'), MOTORWAY);
  // An exit that runs beside the motorway and then splits, and a wide one to another motorway.
  sketch.way(spots('1000 0, 1100 -15, 1300 -15'), RAMP);
  sketch.way(spots('1300 -15, 1500 -60, 1600 -300'), RAMP);
  sketch.way(spots('1300 -15, 1700 -20, 1800 -300'), RAMP);
  sketch.way(spots('1000 -300, 1600 -300, 1800 -300, 2500 -300'), { ...ROAD, ref: 'B 1' });
  sketch.way(spots('3000 0, 3300 -40, 3600 -400'), { ...RAMP, lanes: '2' });

  sketch.way(spots('0 0, 300 0, 600 0, 900 0', TOWN_Y), { ...ROAD, name: 'High Street' });
  sketch.way(spots('300 0, 300 400', TOWN_Y), { ...ROAD, bridge: 'yes', maxweight: '9' });
  sketch.way(spots('600 400, 600 0', TOWN_Y), { ...ROAD, oneway: 'yes' });

  // A rest area with a parking lane, and a back way out that never returns.
  sketch.way(spots('0 0, 1000 0, 1600 0, 3000 0', REST_Y), MOTORWAY);
  sketch.way(spots('1000 0, 1200 -40, 1400 -40, 1600 0', REST_Y), RAMP);
  sketch.way(spots('1200 -40, 1300 -70, 1400 -40', REST_Y), { highway: 'service', oneway: 'yes' });
  sketch.way(spots('1300 -70, 1300 -400', REST_Y), { highway: 'service', oneway: 'yes' });
});

const line = (text: string, north = 0) => spots(text, north).map(([x, y]) => at(x, y));
const guidance = (text: string, north = 0) => router.describe(measureRoute(line(text, north)));
const near = (metres: number) => expect.closeTo(metres, -1.5);

test('a side road is followed from its fork, through its split, until it is clear', async () => {
  const { sideRoads } = await guidance('0 0, 2500 0');
  expect(sideRoads.map(({ chainageM }) => chainageM)).toEqual([near(1000), near(1000)]);
  for (const { points } of sideRoads) {
    expect(distanceM(points[0], at(1000, 0))).toBeLessThan(1);
    const end = points.at(-1)!;
    const clearM = distanceM(end, { lat: at(0, 0).lat, lon: end.lon });
    expect(clearM).toBeGreaterThanOrEqual(60);
    expect(clearM).toBeLessThan(81);
  }
});

test('the way back and an oncoming one-way street are no side roads', async () => {
  const { sideRoads } = await guidance('0 0, 900 0', TOWN_Y);
  expect(sideRoads.map(({ chainageM }) => chainageM)).toEqual([near(300)]);
});

test('"stay on" is said at a wide fork, and not at every exit', async () => {
  const { maneuvers } = await guidance('0 0, 5000 0');
  expect(maneuvers).toMatchObject([
    { chainageM: near(3000), kind: 'keepLeft', road: 'A 99', stay: true },
  ]);
});

test('an exit names its lanes', async () => {
  const { maneuvers } = await guidance('0 0, 1000 0, 1100 -15, 1280 -15');
  expect(maneuvers[0].lanes).toEqual([
    { arrows: ['straight'], follows: false },
    { arrows: ['straight'], follows: false },
    { arrows: ['slightRight'], follows: true },
  ]);
});

test('tunnels and kinds of road come at their chainage', async () => {
  expect(await guidance('0 0, 5000 0')).toMatchObject({
    tunnels: [{ fromM: near(3500), toM: near(4000) }],
    roadClasses: [{ fromM: near(0), toM: near(5000), motorway: true, speedKmh: 80 }],
  });
  expect((await guidance('0 0, 900 0', TOWN_Y)).roadClasses).toMatchObject([
    { motorway: false, speedKmh: 50 },
  ]);
});

test('a rest area has the lanes that lead back to the route, and lies on its side', async () => {
  const route = measureRoute(line('0 0, 3000 0', REST_Y));
  const found = async (north: number) => {
    const places = () => [{ name: 'Lindenrast', ...at(1300, REST_Y + north) }];
    return (await describeRoute(valhalla, route, places)).restAreas;
  };
  const [area, ...others] = await found(-55);
  expect([area, others]).toMatchObject([
    { name: 'Lindenrast', fromM: near(1000), toM: near(1600) },
    [],
  ]);
  const southmost = Math.min(...area.lanes.flat().map(({ lat }) => lat));
  expect(southmost).toBeCloseTo(at(0, REST_Y - 70).lat, 5);
  expect(await found(35)).toEqual([]);
});

test.each([1, 3, 5, 8, 15])('a line that ends or starts %i m onto a bridge lists it', async (m) => {
  const points = line(`0 0, 300 0, 300 ${m}`, TOWN_Y);
  for (const driven of [points, points.toReversed()]) {
    const found = await router.inspect({ points: driven, vehicle: { totalWeightT: 60 } });
    expect(found).toMatchObject({ bridges: [{}], exceeded: [{ kind: 'weight', limit: 9 }] });
  }
});
