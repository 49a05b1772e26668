import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  chainageNowM,
  distanceM,
  gapBetween,
  LOST_AFTER_MS,
  RUN_REACH_M,
  runOf,
  standstillAfter,
} from '../src';
import { sightingAt, vehicleAt } from './convoy-support';

const NOW = 1_800_000_000_000;
const at = (id: string, m: number, { ageS = 0, follows = null, stopped = false }: any = {}) =>
  vehicleAt(id, sightingAt(m, NOW - 1000 * ageS, { stopped }), follows);
const idsOf = (id: string, vehicles: any[]) => runOf(id, vehicles, NOW).map(({ tripId }) => tripId);

describe('an escort', () => {
  const ofA = { follows: 'A' };
  test.each([
    ['has no run before its transport starts', [at('escort', 0), at('escort 2', 0)], undefined],
    ['takes up the nearer of two', [at('escort', 900), at('A', 0), at('B', 1_000)], 'B'],
    ['takes up none on the far side of the country', [at('escort', 0), at('A', 21_000)], undefined],
    ['takes up no abandoned trip', [at('escort', 0), at('A', 0, { ageS: 300 })], undefined],
    ['that was abandoned joins nobody', [at('escort', 0, { ageS: 300 }), at('A', 0)], undefined],
    ['keeps its own far ahead', [at('escort', 25_000, ofA), at('A', 0), at('B', 20_000)], 'A'],
    ['lets go on its way home', [at('escort', 31_000, ofA), at('A', 0)], undefined],
    ['keeps its own in a column', [at('escort', 800, ofA), at('A', 0), at('B', 850)], 'A'],
    [
      'keeps its own in a dead spot',
      [at('escort', 9_000, ofA), at('A', 0, { ageS: 600 }), at('B', 14_000)],
      'A',
    ],
    [
      'keeps its own while it waits and another passes',
      [at('escort', 3_000, { ...ofA, stopped: true }), at('A', 0), at('B', 3_000)],
      'A',
    ],
    [
      'keeps its own when it passes another that is parked',
      [at('escort', 3_000, ofA), at('A', 0), at('B', 3_000, { stopped: true })],
      'A',
    ],
    [
      'goes over to the one that it left the depot with',
      [at('escort', 1_700, ofA), at('A', 0, { stopped: true }), at('B', 1_500)],
      'B',
    ],
    [
      "goes over to a relief driver's device",
      [at('escort', 50, { ...ofA, stopped: true }), at('A', 0, { ageS: 90 }), at('B', 0)],
      'B',
    ],
    ['lets go of one that is lost', [at('escort', 0, ofA), at('A', 0, { ageS: 1_801 })], undefined],
  ])('%s', (_, vehicles, transport) => expect(idsOf('escort', vehicles)[0]).toBe(transport));
});

test('all vehicles of a run agree on it, and it is one transport with escorts in reach', () => {
  const vehicle = fc.record({
    isEscort: fc.boolean(),
    m: fc.oneof(fc.nat(4_000), fc.nat(80_000)),
    ageS: fc.oneof(fc.nat(5), fc.nat(2_400)),
    follows: fc.option(fc.nat(7).map((index) => `transport ${index}`)),
    stopped: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(vehicle, { maxLength: 8 }), (drawn) => {
      const vehicles = drawn.map(({ isEscort, m, ...more }, index) =>
        at(`${isEscort ? 'escort' : 'transport'} ${index}`, m, more),
      );
      for (const { tripId } of vehicles) {
        const run = runOf(tripId, vehicles, NOW);
        if (run.length === 0) continue;
        const [transport, ...escorts] = run;
        expect(idsOf(tripId, vehicles)).toContain(tripId);
        expect(run.filter(({ mode }) => mode === 'transport')).toEqual([transport]);
        for (const { tripId: other, sighting } of escorts) {
          expect(runOf(other, vehicles, NOW)).toEqual(run);
          expect(NOW - sighting.atMs).toBeLessThanOrEqual(LOST_AFTER_MS);
          expect(distanceM(sighting, transport.sighting)).toBeLessThanOrEqual(RUN_REACH_M.leaves);
        }
      }
    }),
  );
});

describe('the gap', () => {
  test('holds still between two vehicles at one speed, however old a fresh sighting is', () => {
    fc.assert(
      fc.property(fc.nat(5_000), fc.nat(100), (ageMs, speedKmh) => {
        const seen = sightingAt(1_000, 0, { speedKmh });
        const own = sightingAt(1_300 + (speedKmh * ageMs) / 3_600, ageMs);
        const gap = gapBetween(own, { ...seen, chainageM: chainageNowM(seen, ageMs) });
        expect(gap).toEqual({ side: 'behind', distanceM: expect.closeTo(300) });
      }),
    );
  });

  test('is to the last known place of an old sighting, and straight off the route', () => {
    expect(chainageNowM(sightingAt(1_000, 0), 5_001)).toBe(1_000);
    expect(gapBetween(sightingAt(0, 0), sightingAt(400, 0, { chainageM: null }))).toEqual({
      side: 'away',
      distanceM: expect.closeTo(400, 0),
    });
  });
});

test('a stop takes 5 s, moving on 3 s, and a crawl is no stop', () => {
  const stoppedBy = (speeds: number[]) => {
    let state;
    return speeds
      .map((kmh, s) => ((state = standstillAfter(state, kmh, 1000 * s)).stopped ? 'S' : '-'))
      .join('');
  };
  expect(stoppedBy([30, 0, 0, 0, 0, 2, 2, 2, 2, 2, 2, 2])).toBe('------------');
  expect(stoppedBy([30, 0, 0, 0, 0, 0, 0, 4, 0, 5, 5, 5, 5])).toBe('------SSSSSS-');
});
