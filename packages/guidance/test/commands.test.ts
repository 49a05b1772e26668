import { describe, expect, it } from 'vitest';
import { upgradeGuidance } from '../src';
import { ground, routeOf, straight, Trip } from './support';

const LANE = { chainageM: 900, endChainageM: 1800 };

/** Stored by 0.1.1 after a condition's first announcement, less its times and places. */
const VERSION_1: any = JSON.parse(`{"version":1,"mode":"transport","kind":"permit",
  "vehicleLengthM":24.5,"status":"onRoute","progressM":800,"deviationCount":0,"gps":"good",
  "signalAt":0,"stray":null,"sighting":null,"offSince":null,"offRouteM":0,"backM":0,"againstM":0,
  "unsure":null,"offer":null,"rest":null,"marks":[9],"nextCue":1,"nextCondition":0,"inForce":[],
  "guesses":[],"overspeed":null,"nextTurn":0,"turnSaid":null}`);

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

  it('in mid-route needs no touch once the vehicle has driven some way along it', () => {
    const trip = startingAt(1000, straight(3000, [500, LANE, 1500])).drive(1080);
    expect(trip.states).toEqual([]);
    trip.drive(1600);
    expect(trip.of('inForce')).toMatchObject([{ cause: 'joined', conditionIds: ['b'] }]);
    expect([trip.said, trip.ids('missed')]).toEqual([['c advance 1200', 'c reminder 1450'], []]);
  });

  it('in mid-route does not wait for 100 m where a condition comes first', () => {
    const trip = startingAt(1000, straight(3000, [1080]))
      .wait(5)
      .drive(1100, 3);
    expect(trip.of('condition')).toMatchObject([
      { distanceM: expect.closeTo(65, -1) },
      { stage: 'reminder' },
    ]);
  });

  it('at its start, for a driver who comes there along the last leg of a round trip', () => {
    const corners = [
      [0, 0],
      [1000, 0],
      [1000, 1000],
      [0, 1000],
      [0, 0],
    ];
    const trip = startingAt(3200, routeOf(corners)).drive(4000, 10).wait(5);
    expect([trip.states, trip.view.chainageM]).toEqual([['onRoute'], expect.closeTo(0, -2)]);
  });

  it('in mid-route is only offered on the way to the start, and not taking it is pointed out', () => {
    const route = straight(3000, [500, LANE, 2000]);
    const trip = startingAt(1000, route, { joining: 'offered' }).drive(1400);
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

  it('comes after a turn in the last metres', () => {
    const turn = { chainageM: 980, kind: 'left' };
    const route = routeOf(
      [
        [0, 0],
        [980, 0],
        [980, 20],
      ],
      [],
      [turn],
    );
    const { events } = new Trip(route).drive(1000, 4);
    expect(events.slice(-2)).toMatchObject([{ stage: 'imminent' }, { state: 'finished' }]);
    expect(events.at(-1).trueM).toBeGreaterThanOrEqual(980);

    const halted = new Trip(route).drive(956, 2).wait(2);
    expect(halted.events.slice(-2)).toMatchObject([{ stage: 'imminent' }, { state: 'finished' }]);
  });

  it('needs no asking in free navigation', () => {
    const trip = startingAt(1000, straight(3000), { kind: 'free' }).drive(1200);
    expect(trip.events).toMatchObject([{ state: 'onRoute' }]);
  });
});

describe('reopening the app', () => {
  function reopened(trip: Trip, afterS: number) {
    trip.now += 1000 * afterS;
    return trip.send({ type: 'reopen' });
  }

  it('estimates nothing across the time in which it was closed', () => {
    const trip = reopened(new Trip(straight(3000, [1000])).drive(430, 14), 35);
    trip.m = 520;
    trip.blind((t) => t.wait(10));
    expect([trip.said, trip.view.speedKmh]).toEqual([[], 0]);
    expect(trip.view.estimatingStopped).toBe(true);
    expect(trip.wait(5).drive(1100, 10).said).toEqual(['a advance 700', 'a reminder 950']);
  });

  it('says nothing for a long-dead estimate, hours later', () => {
    const trip = reopened(new Trip(straight(9000, [6600])).drive(400), 3 * 3_600).wait(10);
    expect([trip.said, trip.states]).toEqual([[], ['onRoute']]);
    expect(trip.view.chainageM).toBeCloseTo(400, -1);
  });

  it('off the route warns, whether or not it did before', () => {
    const away = ground(500, 300);
    const unwarned = reopened(new Trip(straight(3000)).drive(500), 60).wait(6, away);
    expect(unwarned.states).toEqual(['onRoute', 'deviated']);

    reopened(unwarned, 60).wait(60, away);
    expect([unwarned.of('stillDeviated').length, unwarned.state.deviationCount]).toEqual([1, 1]);
  });

  it('after an update goes on from a stored state of version 1', () => {
    const trip = new Trip(straight(3000, [1000]));
    const at = { ...ground(800, 0), t: trip.now };
    trip.m = 800;
    trip.state = upgradeGuidance({
      ...VERSION_1,
      clock: { now: trip.now, skewMs: 0 },
      reading: at,
      motion: { ...trip.state.motion, m: 800, v: 16, horizonS: 300 },
    });
    expect(Object.keys(trip.state).sort()).toEqual(Object.keys(new Trip(trip.route).state).sort());
    expect(reopened(trip, 20).drive(1100, 10).said).toEqual(['a reminder 950']);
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
