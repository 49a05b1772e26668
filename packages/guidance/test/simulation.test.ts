import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { advanceSimulation, rehearse, seekSimulation, showIncident, startSimulation } from '../src';
import { routeOf, straight } from './support';

function play(route: any, simulation = startSimulation(route), frameMs = 100, untilM = Infinity) {
  const events: any[] = [];
  while (simulation.guidance.status !== 'finished' && simulation.vehicle.m < untilM) {
    const result = advanceSimulation(route, simulation, frameMs);
    simulation = result.simulation;
    events.push(...result.events);
  }
  const of = (type: string) => events.filter((event) => event.type === type);
  return { simulation, events, of, saidAt: of('condition').map((e) => Math.round(e.chainageM)) };
}

describe('the simulation', () => {
  const route = straight(3000, [1000, 2000]);

  it('speaks a condition at 1,000 m once at 700 m and once at 950 m, at every rate', () => {
    const [slow, ...faster] = [1, 4, 16].map((rate) => play(route, undefined, 97 * rate));
    expect(slow.saidAt).toEqual([700, 950, 1700, 1950]);
    for (const { events } of faster) expect(events).toEqual(slow.events);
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
    const { simulation } = play(route, undefined, 100, 500);
    const away = play(route, showIncident(simulation, 'deviation'));
    expect(away.of('state').map((e) => e.state)).toEqual(['deviated', 'onRoute', 'finished']);
    const blind = play(route, showIncident(simulation, 'tunnel'));
    expect(blind.of('gps').map((event) => event.weak)).toEqual([true, false]);
    expect(blind.of('condition')[0]).toMatchObject({ estimated: true });
  });
});

describe('the rehearsal', () => {
  it('finds a text too long for its lead, and the lead that fixes it', () => {
    const route = straight(3000, [100, 1000, 2000]);
    expect(rehearse(route, ({ id }) => (id === 'c' ? 13_000 : 18_000))).toEqual([
      { conditionId: 'a', overrunM: expect.closeTo(300, 0), triggerBeforeM: null },
      { conditionId: 'b', overrunM: expect.closeTo(100, 0), triggerBeforeM: 410 },
    ]);
  });

  it('finds nothing once its leads are applied', () => {
    const text = fc.record({
      chainageM: fc.integer({ min: 8000, max: 9500 }),
      triggerBeforeM: fc.integer({ min: 0, max: 600 }),
      ms: fc.integer({ min: 1000, max: 25_000 }),
    });
    fc.assert(
      fc.property(fc.array(text, { maxLength: 8 }), (texts) => {
        const route = straight(10_000, texts);
        const findings = rehearse(route, (condition: any) => condition.ms);
        const fixed = route.conditions.map((condition) => ({
          ...condition,
          ...findings.find(({ conditionId }) => conditionId === condition.id),
        }));
        expect(rehearse(straight(10_000, fixed), (condition: any) => condition.ms)).toEqual([]);
      }),
    );
  });
});
