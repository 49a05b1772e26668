import { describe, expect, it } from 'vitest';
import { ground, mapped, placesOf, straight, Trip } from './support';

const STRETCH = { chainageM: 900, endChainageM: 1800 };
/** A slip road, a place to park 60 m from the route, a lane of 100 m and a slip road of 150 m. */
const WAY_IN = [
  [1000, 0],
  [1150, -60],
  [1200, -60],
];
const WAY_OUT = [
  [1200, -60],
  [1300, -60],
  [1440, 0],
];
const PARKED = ground(1200, -60);
const REST_AREA = {
  name: 'Lindenhain',
  fromM: 1000,
  toM: 1440,
  lanes: [WAY_IN, WAY_OUT].map(placesOf),
};

const pause = (trip: Trip) => trip.send({ type: 'pause' });

describe('a pause', () => {
  it('outlasts a walk and a night without GPS, and ends by driving on', () => {
    const trip = pause(new Trip(straight(3000, [STRETCH])).drive(1000, 4).wait(2));
    trip
      .roam(
        [
          [1000, 0],
          [1000, 150],
          [1000, 0],
        ],
        1000,
        1.5,
      )
      .blind((t) => t.wait(2400));
    expect(trip.wait(5).view.paused).toBe(true);
    trip.drive(1100, 4);
    expect([trip.states, trip.of('gps')]).toEqual([['onRoute'], []]);
    expect(trip.of('resumed')).toMatchObject([{ restMs: expect.closeTo(2_620_000, -5) }]);
    expect(trip.of('inForce')).toMatchObject([{ cause: 'resumed', conditionIds: ['a'] }]);
  });

  it('declared on the way into a rest area holds until the vehicle is back on the route', () => {
    const trip = pause(new Trip(straight(3000, [2000])).drive(1000, 10));
    expect(trip.roam(WAY_IN).wait(600, PARKED).view.paused).toBe(true);
    trip.roam(WAY_OUT, 1440).drive(2100, 10);
    expect([trip.states, trip.state.deviationCount]).toEqual([['onRoute'], 0]);
    expect([trip.of('resumed').length, trip.said]).toEqual([
      1,
      ['a advance 1700', 'a reminder 1950'],
    ]);
  });

  it.each([
    ['at standstill', 3.3, (trip: Trip) => trip.wait(5)],
    ['at 50 km/h', 14, (trip: Trip) => trip],
  ])('declared %s warns of a deviation 200 m from the route', (_, speedMps, before) => {
    const trip = pause(before(new Trip(straight(3000)).drive(980, 14)));
    expect(
      trip.roam(
        [
          [980, 0],
          [980, 195],
        ],
        980,
        speedMps,
      ).states,
    ).toEqual(['onRoute']);
    trip.roam(
      [
        [980, 195],
        [980, 225],
      ],
      980,
      speedMps,
    );
    expect([trip.states, trip.view.paused]).toEqual([['onRoute', 'deviated'], false]);
  });

  it('is ended by hand on the route, but not while the way back lies ahead', () => {
    const trip = pause(new Trip(straight(3000)).drive(900, 10).wait(3));
    expect(trip.send({ type: 'resume' }).view.paused).toBe(false);
    pause(trip.drive(1000, 10)).roam(WAY_IN).wait(60, PARKED);
    expect(trip.send({ type: 'resume' }).view).toMatchObject({ paused: true, canResume: false });
    expect(trip.roam(WAY_OUT, 1440).drive(1600, 10).states).toEqual(['onRoute']);
  });

  it('warns after 1 km on a road beside the route', () => {
    const trip = pause(new Trip(straight(3000)).drive(1000, 10));
    expect(
      trip.roam([
        [1000, 0],
        [1100, 100],
        [1900, 100],
      ]).states,
    ).toEqual(['onRoute']);
    expect(
      trip.roam([
        [1900, 100],
        [2000, 100],
      ]).states,
    ).toEqual(['onRoute', 'deviated']);
  });

  it('declared at speed silences neither conditions nor lost GPS, and ends after 1 km', () => {
    const trip = pause(new Trip(straight(3000, [1000])).drive(500));
    trip.blind((t) => t.drive(1100)).drive(1600);
    expect(trip.said).toEqual(['a advance 700', 'a reminder 950']);
    expect([trip.of('gps').length, trip.view.paused]).toEqual([2, false]);
  });

  it('at standstill marks the deviation that led there as a rest', () => {
    const trip = new Trip(straight(3000)).drive(1000, 10).roam(WAY_IN).wait(5, PARKED);
    pause(trip).wait(600, PARKED).roam(WAY_OUT, 1440).drive(1600, 10);
    expect([trip.of('restStop').length, trip.of('stillDeviated')]).toEqual([1, []]);
    expect([trip.states, trip.view.paused]).toEqual([['onRoute', 'deviated', 'onRoute'], false]);
  });

  it('near the route does not excuse driving further off', () => {
    const trip = new Trip(straight(3000)).drive(1000, 10).roam(WAY_IN).wait(5, PARKED);
    pause(trip).roam([
      [1200, -60],
      [1200, -1060],
    ]);
    expect(trip.states).toEqual(['onRoute', 'deviated', 'deviated']);
    expect([trip.state.deviationCount, trip.of('stillDeviated').length]).toEqual([2, 2]);
  });

  it('far from the route excuses nothing, and warns as soon as the vehicle moves', () => {
    const trip = new Trip(straight(3000)).drive(1000, 10).roam([
      [1000, 0],
      [1000, 300],
    ]);
    pause(trip.wait(5, ground(1000, 300))).wait(60, ground(1000, 300));
    trip.roam([
      [1000, 300],
      [1000, 330],
    ]);
    expect([trip.of('restStop'), trip.of('stillDeviated').length]).toEqual([[], 1]);
  });
});

describe('a mapped rest area', () => {
  const route = mapped(
    3000,
    { restAreas: [REST_AREA], sideRoads: [{ chainageM: 1000, points: placesOf(WAY_IN) }] },
    [STRETCH],
  );

  it('is shown ahead, and needs no touch', () => {
    const trip = new Trip(route).drive(400, 10);
    expect(trip.view.restArea).toEqual({ name: 'Lindenhain', distanceM: expect.closeTo(600, 0) });
    expect(trip.drive(1000, 10).roam(WAY_IN).wait(600, PARKED).view.paused).toBe(true);
    trip.roam(WAY_OUT, 1440).drive(1600, 10);
    expect([trip.states, trip.of('wrongTurn'), trip.view.paused]).toEqual([['onRoute'], [], false]);
    expect(trip.of('inForce').at(-1).conditionIds).toEqual(['a']);
  });

  it('does not cover leaving it by its back road', () => {
    const trip = new Trip(route).drive(1000, 10).roam([...WAY_IN, [1200, -170]]);
    expect(trip.states).toEqual(['onRoute', 'deviated']);
  });

  it('is not entered by a vehicle that queues beside its slip road', () => {
    expect(new Trip(route).drive(1020, 10).wait(60).view.paused).toBe(false);
  });
});
