import { describe, expect, it } from 'vitest';
import { ground, routeOf, straight, Trip } from './support';

const HORSESHOE = [
  [0, 0],
  [2000, 0],
  [2000, 400],
  [0, 400],
];
const CLOVERLEAF = [
  [0, 0],
  [1100, 0],
  [1100, -100],
  [1000, -100],
  [1000, 1500],
];
const OUT_AND_BACK = [
  [0, 0],
  [2000, 0],
  [0, 0],
];

describe('leaving the route', () => {
  it('is a deviation after 5 s over 40 m, until the vehicle is within 25 m', () => {
    const trip = new Trip(straight(3000)).drive(500).wait(5, ground(500, 60));
    expect(trip.state.status).toBe('onRoute');
    trip.wait(1, ground(500, 60));
    expect(trip.state).toMatchObject({ status: 'deviated', deviationCount: 1 });
    expect(trip.view.leftAt!.distanceM).toBeCloseTo(60, 0);
    expect(trip.wait(3, ground(500, 30)).state.status).toBe('deviated');
    expect(trip.wait(1, ground(500, 20)).state.status).toBe('onRoute');
  });

  it('is said again every 30 s, but only while the vehicle moves', () => {
    const trip = new Trip(straight(3000)).drive(500, 10).roam([
      [500, 0],
      [500, 1050],
    ]);
    const warnedAt = [trip.of('state')[1], ...trip.of('stillDeviated')].map(({ t }) => t);
    expect(warnedAt.map((t) => (t - warnedAt[0]) / 1000)).toEqual([0, 30, 60, 90]);
    expect(trip.wait(300, ground(500, 1050)).of('stillDeviated')).toHaveLength(3);
  });

  it('and coming back to it at a sharp angle goes on forwards', () => {
    const trip = new Trip(straight(3000, [2000])).drive(500, 10);
    trip
      .roam(
        [
          [500, 0],
          [500, 200],
          [1100, 200],
          [600, 0],
        ],
        600,
        12,
      )
      .drive(2100, 12);
    expect([trip.said, trip.of('wrongWay')]).toEqual([['a advance 1700', 'a reminder 1950'], []]);
  });

  it('by a shortcut onto a later leg misses what lies between, and says what holds', () => {
    const stretch = { chainageM: 3000, endChainageM: 3700 };
    const trip = new Trip(routeOf(HORSESHOE, [1600, 2300, stretch, 4100])).drive(1000);
    trip
      .roam(
        [
          [1000, 0],
          [1000, 400],
        ],
        3400,
      )
      .drive(4400, 10);
    expect(trip.states).toEqual(['onRoute', 'deviated', 'onRoute', 'finished']);
    expect(trip.ids('missed')).toEqual(['a', 'b']);
    expect(trip.of('inForce')).toMatchObject([{ cause: 'rejoined', conditionIds: ['c'] }]);
    expect(trip.ids('condition')).toEqual(['d', 'd']);
  });

  it('and crossing a later leg is not rejoining it', () => {
    const trip = new Trip(routeOf(HORSESHOE, [2300])).drive(1000);
    trip.roam(
      [
        [1000, 0],
        [1000, 700],
      ],
      1000,
      3,
    );
    expect(trip.states).toEqual(['onRoute', 'deviated']);
    expect(trip.ids('missed')).toEqual([]);
  });

  it('and going back for a missed condition still announces it', () => {
    const trip = new Trip(routeOf(HORSESHOE, [1600])).drive(1000);
    trip
      .roam(
        [
          [1000, 0],
          [1000, 400],
          [800, 400],
          [800, 0],
        ],
        800,
      )
      .drive(1700, 10);
    expect(trip.ids('missed')).toEqual(['a']);
    expect(trip.said).toEqual(['a advance 1300', 'a reminder 1550']);
  });

  it.each([
    [[], 'finished'],
    [[2800], 'deviated'],
  ])('near its end with conditions %j outstanding ends as %s', (conditions, status) => {
    const trip = new Trip(straight(3000, conditions)).drive(2400);
    trip.roam([
      [2400, 0],
      [2400, 200],
      [3000, 200],
      [3000, 40],
    ]);
    expect(trip.state.status).toBe(status);
  });
});

describe('a route that meets itself', () => {
  it('is followed through a cloverleaf', () => {
    const trip = new Trip(routeOf(CLOVERLEAF, [1250, 1800])).drive(2900, 10);
    expect(trip.said).toEqual([
      'a advance 950',
      'a reminder 1200',
      'b advance 1500',
      'b reminder 1750',
    ]);
    expect(trip.states).toEqual(['onRoute', 'finished']);
  });

  it('is resumed on the return leg after a night without fixes', () => {
    const trip = new Trip(routeOf(OUT_AND_BACK, [1500, 3500])).drive(3000, 10).wait(3);
    trip.now += 9 * 3_600_000;
    trip.wait(10).drive(4000, 10);
    expect(trip.said.slice(2)).toEqual(['b advance 3200', 'b reminder 3450']);
    expect(trip.states).toEqual(['onRoute', 'finished']);
    expect(trip.of('resumed')[0].restMs).toBeGreaterThan(9 * 3_600_000);
    expect([...trip.of('wrongWay'), ...trip.of('missed')]).toEqual([]);
  });

  it('takes a turn short of the turning point for the return leg', () => {
    const trip = new Trip(routeOf(OUT_AND_BACK, [3000])).drive(1900, 5);
    trip.m = 2100;
    trip.drive(3100, 5);
    expect(trip.said).toEqual(['a advance 2700', 'a reminder 2950']);
    expect(trip.of('wrongWay')).toEqual([]);
  });

  it('does not finish at its start when it ends 10 m from there', () => {
    const trip = new Trip(
      routeOf([
        [0, 0],
        [800, 0],
        [800, 800],
        [0, 800],
        [0, 10],
      ]),
    );
    expect(trip.wait(30, ground(0, 9)).drive(3000, 10).states).toEqual(['onRoute']);
    expect(trip.drive(3190, 10).states).toEqual(['onRoute', 'finished']);
  });
});

describe('going backwards', () => {
  it('at shunting speed is no deviation and repeats nothing', () => {
    const trip = new Trip(straight(2000, [1000])).drive(980, 5).wait(3).drive(650, 1.5);
    expect(trip.view.chainageM).toBeCloseTo(650, -1);
    trip.wait(3).drive(1200, 2);
    expect(trip.said).toEqual(['a advance 700', 'a reminder 950']);
    expect([trip.states, trip.of('wrongWay')]).toEqual([['onRoute'], []]);
  });

  it('at driving speed is the wrong way after 200 m', () => {
    const trip = new Trip(straight(2000)).drive(1000, 6).wait(3).drive(820, 6);
    expect(trip.of('wrongWay')).toEqual([]);
    expect(trip.drive(400, 6).of('wrongWay')).toHaveLength(1);
    expect(trip.view.wrongWay).toBe(true);
    expect(trip.wait(3).drive(450, 6).view.wrongWay).toBe(false);
  });
});
