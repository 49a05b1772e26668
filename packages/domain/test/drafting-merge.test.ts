import { describe, expect, it } from 'vitest';
import { type Draft, draftConditionSchema, isSameDraft, mergeDrafts, withRoute } from '../src';
import { releaseBlockers } from '../src/drafting/release';
import { confirmRules } from '../src/proposing';
import { draftOf, draftOn, partOn, routeVia, straight, change } from './drafting-support';

describe("two dispatchers' edits", () => {
  const base = draftOn(straight, 1000, 2000);

  it('combine where one changed the route and the other its conditions', () => {
    const theirs = draftOf(
      withRoute(
        partOn(straight, 1000, 2000),
        routeVia([
          [-500, 0],
          [0, 0],
          [5000, 0],
        ]),
      ),
    );
    const mine = change(draftOn(straight, 1000, 2000, 3000), 0, { text: 'Neu' });
    const { draft, ...parts } = mergeDrafts({ base, mine, theirs }, 'mine');
    expect(parts).toEqual({ theirs: [{ piece: 'route', id: 'main', label: '1' }], clashes: [] });
    expect(draft.conditions[0].text).toBe('Neu');
    expect(draft.conditions.map((each) => Math.round(each.chainageM / 10))).toEqual([
      150, 250, 350,
    ]);
  });

  it('clash where both changed one thing, and keep the rest of both', () => {
    const mine = {
      ...change(base, 0, { text: 'Meins' }),
      cover: { ...base.cover, haulier: 'Wir' },
    };
    const theirs = {
      ...base,
      conditions: base.conditions.slice(1),
      cover: { ...base.cover, number: '2' },
    };
    for (const [winner, count] of [
      ['mine', 2],
      ['theirs', 1],
    ] as const) {
      const { draft, clashes } = mergeDrafts({ base, mine, theirs }, winner);
      expect(clashes).toEqual([{ piece: 'condition', id: 'c0', text: 'Meins' }]);
      expect(draft.cover).toMatchObject({ haulier: 'Wir', number: '2' });
      expect(draft.conditions).toHaveLength(count);
    }
  });

  const sized = (draft: Draft, values): Draft => ({
    ...draft,
    parts: draft.parts.map((part) => ({ ...part, vehicle: { ...part.vehicle, ...values } })),
  });

  it('combine different fields of one vehicle and of one condition', () => {
    const mine = sized(change(base, 0, { speedLimitKmh: 5 }), { widthM: 5 });
    const theirs = sized(draftOn(straight, [1200, 1300], 2000), { heightM: 4.4 });
    const { draft, clashes } = mergeDrafts({ base, mine, theirs }, 'theirs');
    expect(clashes).toEqual([]);
    expect(draft.parts[0].vehicle).toMatchObject({ widthM: 5, heightM: 4.4 });
    expect(draft.conditions[0]).toEqual({ ...theirs.conditions[0], speedLimitKmh: 5 });
  });

  it('give up only the field that clashes', () => {
    const mine = sized(change(base, 0, { speedLimitKmh: 5, category: 'bridge' }), { widthM: 5 });
    const theirs = sized(change(base, 0, { speedLimitKmh: 30 }), { widthM: 6 });
    const { draft, clashes } = mergeDrafts({ base, mine, theirs }, 'theirs');
    expect(clashes).toMatchObject([{ field: 'widthM' }, { field: 'speedLimitKmh' }]);
    expect(draft.conditions[0]).toMatchObject({ speedLimitKmh: 30, category: 'bridge' });
  });

  it("ask for the rules again where one's words meet the other's limit", () => {
    const confirmed = (values) =>
      change(base, 0, confirmRules({ ...base.conditions[0], ...values }));
    const [mine, theirs] = [confirmed({ text: 'Neu' }), confirmed({ speedLimitKmh: 30 })];
    const { draft } = mergeDrafts({ base, mine, theirs }, 'mine');
    expect(releaseBlockers(draft)).toMatchObject([{ code: 'rules', conditionId: 'c0' }]);
  });

  it('leave out no field that a condition can have', () => {
    const keys = draftConditionSchema.keyof().options;
    const full = change(base, 0, {
      ...draftOn(straight, [1000, 1100]).conditions[0],
      ...{ general: false, speedLimitKmh: 5, rules: [], rulesConfirmed: 'a', owed: {}, stated: {} },
      ...{ sourcePage: 1, sourceOffset: 0, placeWords: 'A6', roadMarker: 'km 1' },
    });
    const { draft } = mergeDrafts({ base, mine: base, theirs: full }, 'mine');
    expect(Object.keys(draft.conditions[0]).sort()).toEqual([...keys].sort());
  });

  it('are the same where the server only trimmed a value', () => {
    expect(isSameDraft(base, { ...base, cover: { ...base.cover, title: 'Trafo ' } })).toBe(true);
    expect(isSameDraft(base, change(base, 0, { text: 'x' }))).toBe(false);
  });
});
