import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  bridgeEnds,
  chainagesAt,
  distanceM,
  measureDraft,
  placeAt,
  placeCondition,
  routeLengthM,
  staysOnPass,
} from '../src';
import { anyCorners, anyShare, at, partOn, routeVia } from './drafting-support';

const FREE = { reachM: 40, snapM: 0, snaps: [] };
const outAndBack = measureDraft(
  routeVia([
    [0, 0],
    [2_000, 0],
    [2_000, 20],
    [0, 20],
  ]),
);
const bridgesAt = (route, ...startsM: number[]) =>
  bridgeEnds(
    route,
    startsM.map((fromM) => ({ name: '', fromM, toM: fromM + 30 })),
    'fromM',
  );

it('a pointer on the route means that place, and no place far from the pointer', () => {
  fc.assert(
    fc.property(anyCorners, anyShare, (corners, share) => {
      const route = measureDraft(routeVia(corners));
      const chainageM = routeLengthM(route) * share;
      const pointer = placeAt(route, chainageM);
      const meant = chainagesAt(route, pointer, FREE);
      expect(meant).toContainEqual(expect.closeTo(chainageM, 0));
      for (const atM of meant) expect(distanceM(placeAt(route, atM), pointer)).toBeLessThan(36);
    }),
  );
});

it('a snap moves a place only to a bridge, along its own pass, and by no more than its reach', () => {
  fc.assert(
    fc.property(
      anyCorners,
      anyShare,
      fc.array(fc.integer({ min: -90, max: 90 })),
      (corners, share, offsetsM) => {
        const route = measureDraft(routeVia(corners));
        const chainageM = routeLengthM(route) * share;
        const pointer = placeAt(route, chainageM);
        const startsM = offsetsM
          .map((m) => chainageM + m)
          .filter((m) => m >= 0 && m <= routeLengthM(route));
        const free = chainagesAt(route, pointer, FREE);
        const snapped = chainagesAt(route, pointer, {
          ...FREE,
          snapM: 60,
          snaps: bridgesAt(route, ...startsM),
        });
        expect(snapped).toEqual([...new Set(snapped)].sort((a, b) => a - b));
        for (const atM of snapped) expect([...free, ...startsM]).toContain(atM);
        for (const atM of free) expect(snapped.some((toM) => Math.abs(toM - atM) <= 60)).toBe(true);
      },
    ),
  );
});

it('a bridge on the way out does not draw the way back to it', () => {
  const snaps = bridgesAt(outAndBack, 520);
  expect(chainagesAt(outAndBack, at(500, 5), { reachM: 40, snapM: 60, snaps })).toEqual([
    520,
    expect.closeTo(3_520, -1),
  ]);
  expect(chainagesAt(outAndBack, at(500, 100), FREE)).toEqual([]);
});

it('a drag keeps its carriageway, or leaves the choice to a person', () => {
  const eastM = fc.integer({ min: 0, max: 1_900 });
  fc.assert(
    fc.property(
      eastM,
      eastM,
      fc.boolean(),
      fc.integer({ min: -10, max: 30 }),
      (from, to, isBack, northM) => {
        const side = isBack ? 1 : 0;
        const fromM = chainagesAt(outAndBack, at(from, 0), FREE)[side];
        const both = chainagesAt(outAndBack, at(to, northM), FREE);
        const isShort = Math.abs(both[side] - fromM) <= 500;
        expect(both).toHaveLength(2);
        expect(staysOnPass(both, fromM)).toEqual(isShort ? [both[side]] : both);
      },
    ),
  );
});

it('moving the start of a stretch leaves its end on the ground, unless it goes past it', () => {
  const { route, conditions } = partOn(
    routeVia([
      [0, 0],
      [3_000, 0],
    ]),
    [1_000, 1_400],
  );
  const endFor = (startM) =>
    placeCondition(conditions[0], measureDraft(route), startM).endChainageM;
  expect([950, 1_100, 2_000].map(endFor)).toEqual([1_400, 1_400, 2_400]);
});
