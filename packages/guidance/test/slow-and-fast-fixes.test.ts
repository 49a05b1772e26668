import { placeAt } from '@otn/domain';
import { describe, expect, it } from 'vitest';
import { ground, noise, routeOf, START, straight, Trip } from './support';

const everyFourSeconds = (fix) => ((fix.t - START) % 4_000 === 0 ? fix : null);
const deviatedAt = (trip: Trip) => trip.of('state').find(({ state }) => state === 'deviated')?.t;

function beside(trip: Trip, seconds: number, northM = 60) {
  for (let i = 0; i < seconds; i++) trip.second(ground(trip.m + 10, northM), 10, trip.m + 10);
}

describe('with fixes 4 s apart', () => {
  const onRoute = () => {
    const trip = new Trip(straight(3_000));
    trip.receiver = everyFourSeconds;
    beside(trip.wait(4), 19, 0);
    return trip;
  };

  it('a deviation comes 5 s after the first fix off the route', () => {
    const trip = onRoute();
    const leftAt = trip.now + 1_000;
    beside(trip, 7);
    beside(trip, 8, 0);
    expect(deviatedAt(trip)).toBe(leftAt + 5_000);
    expect(trip.states).toEqual(['onRoute', 'deviated', 'onRoute']);
  });

  it('one fix off the route is none', () => {
    const trip = onRoute();
    beside(trip, 4);
    beside(trip, 12, 0);
    expect(trip.states).toEqual(['onRoute']);
  });
});

it('follows bare positions 15 s apart through stops, and calls them weak only at first', () => {
  const trip = new Trip(straight(6_000, [1_000, 2_000, 3_000]));
  trip.receiver = ({ t, lat, lon }) => ((t - START) % 15_000 === 1_000 ? { t, lat, lon } : null);
  trip.drive(1_500, 15).wait(50).drive(2_500, 25).wait(20).drive(3_500, 10);
  const inTime = trip.of('condition').filter(({ stage }) => stage === 'advance');
  expect(inTime.map(({ trueM }, i) => trueM < 1_000 * (i + 1))).toEqual([true, true, true]);
  expect([trip.states, trip.of('gps').map(({ weak }) => weak)]).toEqual([
    ['onRoute'],
    [true, false],
  ]);
});

it('does not follow fixes that race ahead at an even pace while the speed says otherwise', () => {
  const trip = new Trip(straight(6_000, [1_500])).drive(500);
  for (let i = 1; i <= 4; i++) trip.second(ground(500 + 150 * i, 0), 20, trip.m + 20);
  expect(trip.state.progressM).toBeLessThan(600);
  expect(trip.drive(1_600).said).toEqual(['a advance 1200', 'a reminder 1450']);
});

it('takes two wild fixes at the mouth of a tunnel for no deviation, and speaks inside it', () => {
  const trip = new Trip(straight(3_000, [1_000])).drive(500, 10);
  beside(trip, 2);
  trip.blind(() => trip.drive(1_100, 10));
  expect(trip.states).toEqual(['onRoute']);
  expect(trip.said).toEqual(['a advance 700', 'a reminder 950']);
});

it('calls a receiver weak whose fixes scatter, however accurate they claim to be', () => {
  const trip = new Trip(straight(3_000, [1_000])).drive(400);
  const random = noise(1);
  trip.receiver = (fix) => ({ ...fix, ...ground(2e4 * random(), 2e4 * random()) });
  trip.drive(1_100);
  expect(trip.of('gps').map(({ weak }) => weak)).toEqual([true]);
  expect(trip.said).toEqual(['a advance 700', 'a reminder 950']);
});

it.each([
  [25, 1],
  [50, 1],
  [100, 1],
  [200, 1],
  [50, 2],
  [50, 3],
  [100, 2],
  [100, 3],
])('follows bare positions played back in steps of %i m, each given %i times', (stepM, times) => {
  const trip = new Trip(straight(6_000, [1_000, 2_000]));
  trip.receiver = ({ t, lat, lon }) => ({ t, lat, lon, accuracyM: 0 });
  trip.wait(3);
  for (let m = stepM; m <= 2_400; m += stepM) {
    for (let i = 0; i < times; i++) trip.second(ground(m, 0), 0, m);
  }
  const firstHearings = trip.of('condition').filter(({ stage }) => stage === 'advance');
  expect(firstHearings.map(({ conditionId }) => conditionId)).toEqual(['a', 'b']);
  expect([trip.states, trip.ids('missed'), trip.of('gps')]).toEqual([['onRoute'], [], []]);

  for (let i = 0; i < 6; i++) trip.second(ground(2_400, 60), 0);
  expect(trip.state).toMatchObject({ status: 'deviated', deviationCount: 1 });
  trip.second(ground(2_400, 20), 0);
  expect(trip.state.status).toBe('onRoute');
});

it('does not take a hard stop before a corner, and pulling away from it, for reversing', () => {
  const corner = [
    [0, 0],
    [1_000, 0],
    [1_000, 1_000],
  ];
  const trip = new Trip(routeOf(corner, [1_305])).drive(945, 15);
  for (const v of [13, 11, 9, 6, 3.2, 1.6, 0.5, 0.25, 0.4, 1.2, 2.6, 4, 5, 6.5, 7.5, 8, 8]) {
    trip.second(placeAt(trip.route.points, trip.m + v), v, trip.m + v);
    expect(Math.abs(trip.view.chainageM - trip.m)).toBeLessThan(6);
  }
  expect(Math.abs(trip.of('condition')[0].trueM - 1_005)).toBeLessThan(6);
});
