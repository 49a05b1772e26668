import { describe, expect, it } from 'vitest';
import { seekSimulation, showIncident, startSimulation, stepSimulation } from '../src';
import { routeOf, straight } from './support';

function play(route: any, simulation = startSimulation(route), untilM = Infinity) {
  const events: any[] = [];
  while (simulation.guidance.status !== 'finished' && simulation.vehicle.m < untilM) {
    const result = stepSimulation(route, simulation);
    simulation = result.simulation;
    events.push(...result.events);
  }
  const of = (type: string) => events.filter((event) => event.type === type);
  return { simulation, events, of, saidAt: of('condition').map((e) => Math.round(e.chainageM)) };
}

describe('the simulation', () => {
  const route = straight(3000, [1000, 2000]);

  it('speaks a condition at 1,000 m once at 700 m and once at 950 m', () => {
    expect(play(route).saidAt).toEqual([700, 950, 1700, 1950]);
  });

  it('keeps to limits and slows for bends', () => {
    const bridge = { chainageM: 800, endChainageM: 900, speedLimitKmh: 5 };
    const { of } = play(
      routeOf(
        [
          [0, 0],
          [2000, 0],
          [2000, 1000],
        ],
        [bridge, 2000],
      ),
    );
    expect(of('overspeed')).toEqual([]);
    expect(of('passed')[0].speedKmh).toBeLessThan(6);
    expect(of('passed')[1].speedKmh).toBeLessThan(25);
  });

  it('re-arms when scrubbed back, and does not blurt when scrubbed forward', () => {
    const { simulation } = play(route);
    expect(play(route, seekSimulation(route, simulation, 800)).saidAt).toEqual([950, 1700, 1950]);
    const ahead = play(route, seekSimulation(route, startSimulation(route), 1960));
    expect(ahead.events.map((event) => event.type)).toEqual(['state']);
    expect(play(route, seekSimulation(route, simulation, 3000)).of('state')).toHaveLength(1);
  });

  it('shows a deviation and a tunnel', () => {
    const { simulation } = play(route, undefined, 500);
    const away = play(route, showIncident(simulation, 'deviation'));
    expect(away.of('state').map((e) => e.state)).toEqual(['deviated', 'onRoute', 'finished']);
    const blind = play(route, showIncident(simulation, 'tunnel'));
    expect(blind.of('gps').map((event) => event.weak)).toEqual([true, false]);
    expect(blind.of('condition')[0]).toMatchObject({ estimated: true });
  });
});
