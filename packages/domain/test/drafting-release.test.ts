import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { conditionSchema, emptyDraft } from '../src';
import { releaseBlockers, releasedConditions } from '../src/drafting/release';
import { confirmRules, reword } from '../src/proposing';
import {
  at,
  draftOn,
  partOn,
  routeVia,
  words,
  straight,
  bothWays,
  change,
} from './drafting-support';

describe('release', () => {
  it('waits for rules to be confirmed, and again after the words change', () => {
    const draft = draftOn(straight, 500);
    const codes = (condition) =>
      releaseBlockers({ ...draft, conditions: [condition] }).map(({ code }) => code);
    const proposed = reword(draft.conditions[0], 'höchstens 30 km/h');
    expect(codes(proposed)).toEqual(['rules']);
    expect(codes(confirmRules(proposed))).toEqual([]);
    expect(codes({ ...confirmRules(proposed), text: 'höchstens 5 km/h' })).toEqual(['rules']);
  });

  it('names all that an empty draft lacks', () => {
    expect(new Set(releaseBlockers(emptyDraft()).map(({ code }) => code))).toEqual(
      new Set(['noPermitDocument', 'coverMissing', 'vehicle', 'noRoute']),
    );
  });

  it('waits for unchecked fields, swapped dates and conditions without words or place', () => {
    const draft = change(draftOn(straight, 100), 0, { text: ' ' });
    draft.conditions.push(words('loose'));
    expect(
      releaseBlockers({
        ...draft,
        checks: [{ id: 'c', kind: 'cover', source: [], doubts: [], done: false }],
        cover: { ...draft.cover, validTo: '2026-01-01' },
      }),
    ).toEqual([
      { code: 'validityOrder' },
      { code: 'unchecked', count: 1 },
      { code: 'noText', conditionId: 'c0', partId: 'main' },
      { code: 'unplaced', conditionId: 'loose' },
    ]);
  });

  it('refuses legs that do not meet', () => {
    const legs = [
      ...straight.legs,
      ...routeVia([
        [5000, 900],
        [6000, 900],
      ]).legs,
    ];
    expect(releaseBlockers(draftOn({ ...straight, legs }))).toEqual([
      { code: 'brokenRoute', leg: 1, partId: 'main' },
    ]);
  });

  it('lists general conditions first, then by chainage, with nothing of the editor left', () => {
    const draft = partOn(straight, [3000, 3200], 1000);
    draft.conditions.push({ ...words('night'), general: true });
    const released = releasedConditions(draft);
    expect(released.map(({ id, order, chainageM }) => [id, order, chainageM])).toEqual([
      ['night', 0, 0],
      ['c1', 1, 1000],
      ['c0', 2, 3000],
    ]);
    expect(released[2].endChainageM).toBe(3200);
    released.forEach((condition) => conditionSchema.strict().parse(condition));
  });

  it('measures chainages itself, whatever the client states', () => {
    const anyM = fc.integer({ min: 0, max: 9000 });
    fc.assert(
      fc.property(anyM, anyM, (chainageM, endChainageM) => {
        const [condition] = releasedConditions(
          change(partOn(straight, [1000, 1200]), 0, { chainageM, endChainageM }),
        );
        expect(condition.chainageM).toBeCloseTo(1000, 1);
        expect(condition.endChainageM).toBeCloseTo(1200, 1);
      }),
    );
  });

  it.each([
    ['lies beside the route', straight, at(500, 100)],
    ['names neither of two passes', bothWays, { chainageM: 1900, headingDeg: undefined }],
  ])('blocks a condition said to be placed that %s', (_, route, values) => {
    expect(releaseBlockers(change(draftOn(route, 500), 0, values))).toEqual([
      { code: 'offRoute', conditionId: 'c0', partId: 'main' },
    ]);
  });
});
