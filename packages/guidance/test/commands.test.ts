import { describe, expect, it } from 'vitest';
import { ground, routeOf, straight, Trip } from './support';

const LANE = { chainageM: 900, endChainageM: 1800 };

function startingAt(m: number, route: any, options?: any) {
  const trip = new Trip(route, options);
  trip.m = m;
  return trip;
}

function change(trip: Trip, route: any) {
  const previous = trip.route;
  trip.route = route;
  return trip.send({ type: 'changeRoute', previous });
}

describe('starting and ending', () => {
  it('begins within 30 m of the start', () => {
    const trip = new Trip(straight(2000)).wait(3, ground(-31, 0));
    expect(trip.view).toMatchObject({
      status: 'toStart',
      start: { distanceM: expect.closeTo(31, 0) },
    });
    expect(trip.wait(1, ground(-29, 0)).states).toEqual(['onRoute']);
  });

  it('by hand is aborted before the start and finished after it', () => {
    expect(new Trip(straight(2000)).send({ type: 'end' }).states).toEqual(['aborted']);
    const trip = new Trip(straight(2000, [1000])).drive(100).send({ type: 'end' }).drive(1500);
    expect(trip.events.at(-1)).toMatchObject({ state: 'finished', byHand: true });
  });

  it('in mid-route is offered, and driving on without it is pointed out', () => {
    const trip = startingAt(1000, straight(3000, [500, LANE, 2000])).drive(1400);
    expect(trip.events.map((event) => event.type)).toEqual(['joinOffered', 'notBegun']);
    trip.send({ type: 'joinHere' }).drive(2100);
    expect(trip.of('inForce')).toMatchObject([{ cause: 'joined', conditionIds: ['b'] }]);
    expect([trip.said, trip.ids('missed')]).toEqual([['c advance 1700', 'c reminder 1950'], []]);
  });

  it('from standstill on a road that both legs share finds the right leg', () => {
    const trip = startingAt(
      3000,
      routeOf(
        [
          [0, 0],
          [2000, 0],
          [0, 0],
        ],
        [1600, 3600],
      ),
    );
    trip.wait(5).send({ type: 'joinHere' }).drive(3700, 5);
    expect(trip.said).toEqual(['b advance 3300', 'b reminder 3550']);
    expect([...trip.of('missed'), ...trip.of('wrongWay')]).toEqual([]);
  });

  it('is not offered to a driver who comes along the route towards its start', () => {
    expect(startingAt(1000, straight(3000)).drive(100).events).toEqual([]);
  });

  it('becomes a deviation in free navigation if the driver sets off another way', () => {
    const trip = new Trip(straight(3000), { kind: 'free' });
    expect(
      trip.roam([
        [0, 100],
        [0, 500],
      ]).states,
    ).toEqual(['deviated']);
  });

  it('needs no asking in free navigation', () => {
    const trip = startingAt(1000, straight(3000), { kind: 'free' }).drive(1200);
    expect(trip.events).toMatchObject([{ state: 'onRoute' }]);
  });
});

it('says nothing for a long-dead estimate when the app reopens hours later', () => {
  const trip = new Trip(straight(9000, [6600])).drive(400);
  trip.now += 3 * 3_600_000;
  trip.dueAt = null;
  trip.send({ type: 'tick' }).wait(10);
  expect([trip.said, trip.states]).toEqual([[], ['onRoute']]);
  expect(trip.view.chainageM).toBeCloseTo(400, -1);
});

describe('a pause', () => {
  it('silences deviations, outlasts a walk and ends by driving on', () => {
    const trip = new Trip(straight(3000, [LANE])).drive(1000, 4).wait(2).send({ type: 'pause' });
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

  it('declared on the way into a rest area holds', () => {
    const trip = new Trip(straight(3000)).drive(1000, 10).send({ type: 'pause' });
    trip
      .roam([
        [1000, 0],
        [1200, 80],
      ])
      .wait(60, ground(1200, 80));
    expect([trip.states, trip.view.paused]).toEqual([['onRoute'], true]);
  });
});

describe('a new revision', () => {
  it('keeps the place on the ground and what was said, and says what changed', () => {
    const trip = new Trip(straight(3000, [1200, 1250])).drive(1000, 10).wait(3);
    const reworded = { chainageM: 1750, text: 'New words' };
    change(
      trip,
      routeOf(
        [
          [-500, 0],
          [3000, 0],
        ],
        [1700, reworded, 200],
      ),
    );
    expect(trip.view.chainageM).toBeCloseTo(1500, -1);
    trip.m = 1500;
    trip.drive(1800, 2);
    expect(trip.of('condition').map((event) => `${event.conditionId} ${event.stage}`)).toEqual([
      'a advance',
      'b advance',
      'b advance',
      'a reminder',
      'b reminder',
    ]);
    expect([trip.states, trip.ids('missed')]).toEqual([['onRoute'], []]);
  });

  it('that goes another way shows where the two parted', () => {
    const trip = new Trip(straight(3000)).drive(1000, 10).wait(3);
    change(
      trip,
      routeOf([
        [0, 0],
        [600, 0],
        [600, 2000],
      ]),
    );
    expect(trip.states).toEqual(['onRoute', 'deviated']);
    expect(trip.view.leftAt!.chainageM).toBeCloseTo(600, -2);
  });

  it('that takes in the detour ends the deviation', () => {
    const trip = new Trip(straight(3000)).drive(600, 10).roam([
      [600, 0],
      [600, 300],
    ]);
    change(
      trip,
      routeOf([
        [0, 0],
        [600, 0],
        [600, 2000],
      ]),
    );
    expect(trip.states).toEqual(['onRoute', 'deviated', 'onRoute']);
    expect(trip.view.chainageM).toBeCloseTo(900, 0);
  });
});
