import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ground, mapped, noise, placesOf, Trip } from './support';

const RAMP = [
  [1000, 0],
  [1060, -15],
  [1200, -70],
];
const STREET = [
  [2000, 0],
  [2000, 70],
];
const ROUTE = mapped(3000, {
  sideRoads: [RAMP, STREET].map((way) => ({ chainageM: way[0][0], points: placesOf(way) })),
});

/** Along the route, `northM(m)` to the left of its line. */
function driveBeside(northM: (m: number) => number, speedMps = 15) {
  const trip = new Trip(ROUTE);
  for (let m = 0; m < 2900; m += speedMps) {
    trip.second({ ...ground(m, northM(m)), headingDeg: 90 }, speedMps, m);
  }
  return trip;
}

describe('a wrong turn', () => {
  it.each([
    ['a ramp', RAMP, 20, 80],
    ['a street', STREET, 5, 30],
  ])('into %s is told once, well before the deviation', (_, way, speedMps, withinM) => {
    const trip = new Trip(ROUTE).drive(way[0][0], speedMps);
    const forkAt = trip.now;
    trip.roam(way, trip.m, speedMps);
    const pastM = trip.of('wrongTurn').map(({ t }) => (speedMps * (t - forkAt)) / 1000);
    expect(pastM).toHaveLength(1);
    expect(pastM[0]).toBeLessThanOrEqual(withinM);
  });

  it('is taken back if the vehicle turns out to run beside the route', () => {
    const trip = new Trip(ROUTE).drive(1000).roam([
      [1000, 0],
      [1060, -15],
      [1080, -22],
      [1300, -22],
    ]);
    expect([trip.of('wrongTurn').length, trip.view.wrongTurn]).toEqual([1, false]);
  });

  it('counts for nothing if the vehicle backs out of it', () => {
    const trip = new Trip(ROUTE).drive(2000, 5).roam(
      [
        [2000, 0],
        [2000, 30],
      ],
      2000,
      3,
    );
    expect(trip.wait(10, ground(2000, 30)).view.wrongTurn).toBe(true);
    trip
      .roam(
        [
          [2000, 30],
          [2000, 0],
        ],
        2000,
        1.5,
      )
      .drive(2100, 5);
    expect([trip.view.wrongTurn, trip.state.deviationCount]).toEqual([false, 0]);
  });
});

describe('no wrong turn is told', () => {
  it.each([-14, 14])('in roadworks that run %d m beside the line, past the forks', (northM) => {
    const trip = driveBeside((m) => northM * Math.min(1, m / 300));
    expect([trip.of('wrongTurn'), trip.states]).toEqual([[], ['onRoute']]);
  });

  it('for one wild fix on the side road', () => {
    expect(driveBeside((m) => (m === 1080 ? -23 : 0), 20).of('wrongTurn')).toEqual([]);
  });

  it('for changes of lane with a noisy receiver', () => {
    const drives = fc.tuple(
      fc.integer(),
      fc.integer({ min: 30, max: 400 }),
      fc.integer({ min: 3, max: 22 }),
    );
    fc.assert(
      fc.property(drives, ([seed, weaveM, speedMps]) => {
        const random = noise(seed);
        const trip = driveBeside((m) => 5 * Math.sin(m / weaveM) + 4 * random(), speedMps);
        expect(trip.of('wrongTurn')).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });
});
