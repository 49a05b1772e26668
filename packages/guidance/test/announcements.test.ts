import { describe, expect, it } from 'vitest';
import { announcedIds } from '../src';
import { routeOf, straight, Trip } from './support';

const BRIDGE = { chainageM: 1000, endChainageM: 1120, speedLimitKmh: 5 };

describe('conditions', () => {
  it('fall due on the metre, between two fixes, on a 5 km segment', () => {
    const trip = new Trip(straight(5000, [1000, { chainageM: 4003, triggerBeforeM: 800 }]));
    trip.drive(5000, 22.2);
    expect(trip.said).toEqual([
      'a advance 700',
      'a reminder 950',
      'b advance 3203',
      'b reminder 3953',
    ]);
    expect(trip.of('passed').map((e) => Math.round(e.speedKmh))).toEqual([80, 80]);
    expect(announcedIds(trip.route, trip.state)).toEqual(['a', 'b']);
    expect(trip.states).toEqual(['onRoute', 'finished']);
  });

  it('come on the last fix before their moment while timers are frozen', () => {
    const trip = new Trip(straight(2000, [1000]));
    trip.timersFrozen = true;
    expect(trip.drive(1500, 22).said).toEqual(['a advance 682', 'a reminder 946']);
  });

  it('in the first 300 m are spoken at the start, once where both stages are due', () => {
    const trip = new Trip(straight(2000, [0, 40, 200]));
    trip.m = 10;
    trip.drive(500);
    expect(trip.said).toEqual(['a advance 10', 'b advance 10', 'c advance 10', 'c reminder 150']);
    expect(trip.ids('missed')).toEqual([]);
  });

  it('in the last 50 m are spoken before the trip finishes', () => {
    const trip = new Trip(straight(1000, [980, 999.9])).drive(1000, 7);
    expect(trip.said.slice(2)).toEqual(['a reminder 930', 'b reminder 950']);
    expect(trip.events.at(-1)).toMatchObject({ state: 'finished', byHand: false });
  });

  it('with a lead under 50 m are spoken once, at 50 m', () => {
    const trip = new Trip(straight(1000, [{ chainageM: 500, triggerBeforeM: 0 }])).drive(900);
    expect(trip.said).toEqual(['a advance 450']);
  });

  it('without a place are never triggered', () => {
    expect(new Trip(straight(500, [{ chainageM: 0, general: true }])).drive(500).said).toEqual([]);
  });

  it('are unmoved by duplicate route points', () => {
    const corners = [
      [0, 0],
      [0, 0],
      [700, 0],
      [700, 0],
      [700, 0],
      [1500, 0],
      [1500, 0],
    ];
    const trip = new Trip(routeOf(corners, [1000])).drive(1500);
    expect(trip.said).toEqual(['a advance 700', 'a reminder 950']);
    expect(trip.states).toEqual(['onRoute', 'finished']);
  });
});

describe('a stretch with a limit', () => {
  it('ends when the rear has left it, and never for an escort', () => {
    const trip = new Trip(straight(2000, [BRIDGE]), { vehicleLengthM: 30 }).drive(1140, 1.25);
    expect(trip.view).toMatchObject({ limitKmh: 5, inForce: [{ condition: { id: 'a' } }] });
    trip.drive(1200, 1.25);
    expect(trip.of('stretchEnd')).toHaveLength(1);
    expect(trip.of('stretchEnd')[0].trueM).toBeGreaterThanOrEqual(1150);
    expect([...trip.of('slowDown'), ...trip.of('overspeed'), ...trip.view.inForce]).toEqual([]);

    const escort = new Trip(straight(2000, [BRIDGE]), { mode: 'escort' }).drive(1500, 5);
    expect(escort.of('stretchEnd')).toEqual([]);
  });

  it('gets "slow down" with room to brake, and a warning when exceeded', () => {
    const trip = new Trip(straight(2000, [BRIDGE])).drive(1060, 22.2);
    expect(trip.of('slowDown')).toHaveLength(1);
    expect(trip.of('slowDown')[0].distanceM).toBeGreaterThan(300);
    expect(trip.of('overspeed')).toMatchObject([{ conditionId: 'a', limitKmh: 5 }]);
    expect(trip.view.overspeed).toBe(true);
  });
});

describe('turns', () => {
  it('are announced early and when imminent, with one that follows closely', () => {
    const turns = [
      { chainageM: 1500, kind: 'left' },
      { chainageM: 1600, kind: 'right' },
    ];
    const trip = new Trip(straight(3000, [], turns)).drive(1000);
    expect(trip.view.turn).toMatchObject({ maneuver: { kind: 'left' } });
    const said = trip.drive(2000).of('turn');
    expect(said.map((e) => [e.maneuver.kind, e.stage, e.following?.kind])).toEqual([
      ['left', 'early', 'right'],
      ['left', 'imminent', 'right'],
      ['right', 'imminent', undefined],
    ]);
    expect(said[0].distanceM).toBeGreaterThan(550);
  });
});
