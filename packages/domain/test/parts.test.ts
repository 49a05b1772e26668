import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addPart,
  draftSchema,
  FIRST_PART,
  hasChangedSince,
  hasEndedEarly,
  isCompleted,
  isNewerFormat,
  mergeDrafts,
  moveConditions,
  movePart,
  nextPart,
  partDraft,
  removePart,
  revisionFileSchema,
  storedDraftSchema,
  withPartDraft,
  withRoute,
} from '../src';
import { releaseBlockers, releasedConditions } from '../src/drafting/release';
import { draftOf, partOn, routeVia, words } from './drafting-support';

const line = (...metresEast: number[]) => routeVia(metresEast.map((east) => [east, 0]));
const general = (id: string, partIds?: string[]) => ({
  ...words(id),
  general: true,
  ...(partIds && { partIds }),
});

/** There with conditions c0 and c1, back, and there again from further west. */
function threeParts() {
  const draft = draftOf(
    { ...partOn(line(0, 5000), 1000, [2000, 2200]), id: 'a', label: '1.1' },
    { ...partOn(line(5000, 0)), id: 'b', label: '1.2' },
    { ...partOn(line(-500, 5000)), id: 'c', label: '1.3' },
  );
  draft.conditions.push(general('all'), general('some', ['a', 'c']));
  return draft;
}
const idsIn = (draft, partId: string) =>
  releasedConditions(partDraft(draft, partId)).map(({ id }) => id);
const editPart = (draft, partId: string, edit) =>
  withPartDraft(draft, edit(partDraft(draft, partId)));

describe('the parts of a draft', () => {
  it('are released with their own conditions and the general ones that hold for them', () => {
    const draft = threeParts();
    expect(releaseBlockers(draft)).toEqual([]);
    expect(['a', 'b', 'c'].map((id) => idsIn(draft, id))).toEqual([
      ['all', 'some', 'c0', 'c1'],
      ['all'],
      ['all', 'some'],
    ]);
  });

  it('each need a number of their own, a vehicle and a line', () => {
    const draft = addPart(threeParts(), 'd');
    expect(draft.parts[3].label).toBe('1.4');
    draft.parts[3].label = '1.1 ';
    expect(releaseBlockers(draft).map(({ partId, code }) => `${partId} ${code}`)).toEqual([
      'a partLabel',
      'd partLabel',
      'd vehicle',
      'd noRoute',
    ]);
  });

  it.each([[undefined], [['a', 'c']], [['gone']]])(
    'block a placed condition on parts %j',
    (partIds) => {
      const draft = threeParts();
      draft.conditions[0].partIds = partIds;
      expect(releaseBlockers(draft)).toContainEqual({ code: 'noPart', conditionId: 'c0' });
    },
  );

  it('take what is added to them, while what becomes general holds for all', () => {
    const draft = editPart(threeParts(), 'a', (part) => ({
      ...part,
      conditions: [
        { ...part.conditions[0], general: true },
        ...part.conditions.slice(1),
        words('new'),
      ],
    }));
    expect(idsIn(draft, 'b')).toEqual(['c0', 'all']);
    expect(draft.conditions.at(-1)).toMatchObject({ id: 'new', partIds: ['a'] });
  });

  it("keep a moved condition's place on the ground, but not on the opposite carriageway", () => {
    const move = (partId: string) => moveConditions(threeParts(), new Set(['c1', 'all']), partId);
    expect(idsIn(move('c'), 'a')).toEqual(['some', 'c0']);
    expect(releasedConditions(partDraft(move('c'), 'c')).at(-1)).toMatchObject({
      chainageM: expect.closeTo(2500, -1),
      endChainageM: expect.closeTo(2700, -1),
    });
    expect(releaseBlockers(move('b'))).toEqual([
      { code: 'offRoute', conditionId: 'c1', partId: 'b' },
    ]);
  });

  it('never lose a condition unseen, whatever is moved, reordered, redrawn or removed', () => {
    const anyPart = fc.constantFrom('a', 'b', 'c');
    const anyEdit = fc.oneof(
      fc.tuple(fc.subarray(['c0', 'c1', 'all', 'some']), anyPart).map(
        ([ids, to]) =>
          (draft) =>
            moveConditions(draft, new Set(ids), to),
      ),
      fc.tuple(anyPart, fc.nat(2)).map(
        ([id, to]) =>
          (draft) =>
            movePart(draft, id, to),
      ),
      fc.tuple(anyPart, fc.nat(9)).map(
        ([id, east]) =>
          (draft) =>
            editPart(draft, id, (part) => withRoute(part, line(east * 300, 4000))),
      ),
      anyPart.map((id) => (draft) => removePart(draft, id)),
    );
    fc.assert(
      fc.property(fc.array(anyEdit, { maxLength: 6 }), (edits) => {
        const draft = draftSchema.parse(edits.reduce((last, edit) => edit(last), threeParts()));
        const blocked = releaseBlockers(draft).map((each: any) => each.conditionId);
        const released = draft.parts.flatMap(({ id }) => idsIn(draft, id));
        expect(new Set([...blocked, ...released])).toEqual(
          new Set(draft.conditions.map(({ id }) => id)),
        );
        if (draft.parts.length === 3) expect(draft.conditions).toHaveLength(4);
      }),
    );
  });
});

describe("two dispatchers' edits of parts", () => {
  const base = threeParts();

  it('combine where they drew different lines, added a part and changed the order', () => {
    const redraw = (id, route) => editPart(base, id, (part) => withRoute(part, route));
    const mine = addPart(redraw('a', line(-1000, 0, 5000)), 'd');
    const theirs = movePart(redraw('b', line(4000, 0)), 'c', 0);
    const { draft, clashes } = mergeDrafts({ base, mine, theirs }, 'mine');
    expect(clashes).toEqual([]);
    expect(draft.parts).toEqual([base.parts[2], mine.parts[0], theirs.parts[2], mine.parts[3]]);
    expect(draft.conditions[0].chainageM).toBeCloseTo(2000, -1);
  });

  it('keep a new condition whose part the other removed, for a person to place', () => {
    const theirs = moveConditions(base, new Set(['c0']), 'c');
    const { draft } = mergeDrafts({ base, mine: removePart(base, 'c'), theirs }, 'mine');
    expect(releaseBlockers(draft)).toEqual([{ code: 'unplaced', conditionId: 'c0' }]);
  });
});

describe('driving the parts', () => {
  /** One letter a part: l is loaded and e empty, in upper case once driven. */
  const partsOf = (letters: string): any[] =>
    [...letters].map((letter, at) => ({
      id: `${at}`,
      loaded: /l/i.test(letter),
      driven: /[LE]/.test(letter),
    }));

  it.each([
    ['ele', undefined, '0', false],
    ['Ele', '0', '1', false],
    ['eLe', '1', '2', true],
    ['lEL', '2', '0', false],
    ['ELE', '0', '1', true],
    ['ELE', '2', '0', true],
    ['Ee', '0', '1', false],
  ])('%s after part %s: next is %s, completed is %s', (letters, latest, next, completed) => {
    expect([nextPart(partsOf(letters), latest).id, isCompleted(partsOf(letters))]).toEqual([
      next,
      completed,
    ]);
  });

  it('is stopped by a change to the part, or by its removal', () => {
    const permit = { revision: 3, changedIn: { a: 1, b: 3 } };
    expect(['a', 'b', 'gone'].map((id) => hasChangedSince(permit, id, 2))).toEqual([
      false,
      true,
      true,
    ]);
  });

  it.each([
    [{ progressM: 300 }, true],
    [{ progressM: 9_250 }, false],
    [{ progressM: 8_000, endedEarly: false }, false],
    [{ progressM: 0, endedEarly: true }, true],
    [{ progressM: 300, state: 'aborted' }, false],
  ])('ends early with %j: %s', (record: any, isEarly) => {
    expect(hasEndedEarly({ state: 'finished', ...record }, 9_300)).toBe(isEarly);
  });
});

describe('formats', () => {
  it('read an unnumbered draft as one part with all that it held', () => {
    const { cover } = threeParts();
    const { vehicle, route, conditions } = partOn(line(0, 5000), 1000);
    const stored = { cover, vehicle, route, conditions, permitDocumentId: 'pdf', unchecked: [] };
    expect(storedDraftSchema.parse(stored)).toEqual(
      draftOf({ ...FIRST_PART, vehicle, route, conditions }),
    );
  });

  it('refuse a draft that mixes both shapes, since one of its routes would be dropped', () => {
    expect(storedDraftSchema.safeParse({ ...threeParts(), route: line(0, 9) }).success).toBe(false);
  });

  it('read an unnumbered revision, and refuse a newer or damaged one', () => {
    const route = { routePoints: [], conditions: [], maneuvers: [], roads: [] };
    const { routes } = revisionFileSchema.parse(route);
    expect(routes).toMatchObject([{ partId: FIRST_PART.id, route: { ...route, tunnels: [] } }]);
    for (const file of [{ format: 3, routes }, { ...route, conditions: [{}] }, null]) {
      expect(revisionFileSchema.safeParse(file).success).toBe(false);
    }
    expect(
      [{ format: 3 }, { format: 2 }, route, '<html>'].map((each) => isNewerFormat(each, 2)),
    ).toEqual([true, false, false, false]);
  });
});
