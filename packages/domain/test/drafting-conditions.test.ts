import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  conditionFromRow,
  conditionSchema,
  type Draft,
  draftConditionSchema,
  emptyDraft,
  findPassages,
  isSameDraft,
  lettersOf,
  measureDraft,
  mergeDrafts,
  placeCondition,
  problemsOnRoute,
  readTypedPlace,
  statedStarts,
  withRoute,
} from '../src';
import { layOut, unwrapText, withoutFurniture } from '../src/pages';
import { releaseBlockers, releasedConditions } from '../src/drafting/release';
import { confirmRules, reword } from '../src/proposing';
import { at, draftOf, draftOn, partOn, routeVia, words } from './drafting-support';

const straight = routeVia([
  [0, 0],
  [5000, 0],
]);
const bothWays = routeVia([
  [0, 0],
  [2000, 0],
  [0, 0],
]);
const change = (draft: Draft, index: number, values): Draft => ({
  ...draft,
  conditions: draft.conditions.map((each, at) => (at === index ? { ...each, ...values } : each)),
});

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

it('a stretch whose start the route has left keeps its end on the ground when it is placed again', () => {
  const detour = routeVia([
    [0, 0],
    [800, 0],
    [1000, 300],
    [1200, 0],
    [5000, 0],
  ]);
  const [left] = withRoute(partOn(straight, [1000, 2000]), detour).conditions;
  expect(left.placement).toBe('offRoute');
  const { endAnchor } = placeCondition(left, measureDraft(detour), 1100);
  expect(endAnchor!.lon).toBeCloseTo(left.endAnchor!.lon, 6);
});

describe('a typed place', () => {
  const route = measureDraft(bothWays);
  it.each([
    ['1250', { chainagesM: [1250] }],
    ['1 250 m', { chainagesM: [1250] }],
    ['43,2 m', { chainagesM: [43.2] }],
    ['km 1,2', { problem: 'roadMarker' }],
    ['43,2', { problem: 'roadMarker' }],
    ['1.250', { problem: 'ambiguousNumber' }],
    ['9000', { problem: 'beyondEnd' }],
    ['48.1, 11.5', { problem: 'notOnRoute' }],
    ['49,5001 11,0100', { chainagesM: [expect.closeTo(724, -1), expect.closeTo(3276, -1)] }],
  ])('reads %s', (typed, place) => expect(readTypedPlace(typed, route)).toEqual(place));
});

describe('a row of a table', () => {
  const fromRow = (values, route = straight) =>
    conditionFromRow(
      { row: 2, text: 'Langsam', category: 'speed', general: false, problems: [], ...values },
      measureDraft(route),
      { id: 'a', language: 'de' },
    );

  it('is placed by metres or by coordinates', () => {
    expect(fromRow({ chainageM: 900, endChainageM: 950 })).toMatchObject({
      placement: 'placed',
      chainageM: 900,
      endChainageM: 950,
    });
    expect(fromRow({ position: at(700, 20) }).chainageM).toBeCloseTo(700, -1);
    expect(fromRow({ position: at(700, 0), chainageM: 3300 }, bothWays).chainageM).toBeCloseTo(
      3300,
      -1,
    );
  });

  it('is told where it runs past the end of the route', () => {
    const row: any = { chainageM: 900, endChainageM: 7000, problems: [] };
    expect(problemsOnRoute(row, measureDraft(straight))).toEqual([
      { column: 'endChainageM', code: 'beyondEnd', value: '7000' },
    ]);
  });

  it.each([
    ['passedTwice', bothWays, { position: at(700, 0) }],
    ['notOnRoute', straight, { position: at(700, 0), chainageM: 2000 }],
    ['endBeforeStart', straight, { position: at(700, 0), endChainageM: 300 }],
  ])('says why it has no place: %s', (code, route, values) => {
    const row: any = { ...values, problems: [] };
    expect(problemsOnRoute(row, measureDraft(route))).toMatchObject([{ code }]);
  });

  it('waits for a person where the place is in doubt', () => {
    expect(fromRow({ roadMarker: 'km 1,2' })).toMatchObject({
      placement: 'unplaced',
      roadMarker: 'km 1,2',
    });
    expect(fromRow({ chainageM: 7000 }).placement).toBe('unplaced');
    expect(fromRow({ position: at(700, 0) }, bothWays).placement).toBe('unplaced');
    expect(fromRow({ position: at(700, 0), chainageM: 2000 }).placement).toBe('unplaced');
    expect(fromRow({ position: at(700, 900) }).placement).toBe('offRoute');
  });

  const unread = (column, value) => [{ column, code: 'unreadable', value }];
  const blockersOf = (condition) =>
    releaseBlockers({ ...draftOn(straight), conditions: [condition] }).map(({ code }) => code);

  it('keeps its end when it is placed by hand', () => {
    const noStart = fromRow({ endChainageM: 1600, problems: unread('chainageM', '1.250') });
    const placed = placeCondition(noStart, measureDraft(straight), 1250);
    expect([placed.endChainageM, blockersOf(placed)]).toEqual([1600, []]);
    expect(blockersOf(placeCondition(noStart, measureDraft(straight), 1700))).toEqual(['owed']);

    const twice = fromRow({ position: at(700, 0), endChainageM: 3500 }, bothWays);
    const [, back] = statedStarts(twice.stated!, measureDraft(bothWays));
    expect(placeCondition(twice, measureDraft(bothWays), back)).toMatchObject({
      chainageM: expect.closeTo(3300, -1),
      endChainageM: 3500,
    });
  });

  it.each([
    ['endChainageM', 1900],
    ['speedLimitKmh', 30],
  ])('is not released without the %s that could not be read', (field, value) => {
    const condition = fromRow({ chainageM: 1700, problems: unread(field, '#REF!') });
    expect(blockersOf(draftConditionSchema.parse(condition))).toEqual(['owed']);
    expect(blockersOf({ ...condition, [field]: value })).toEqual([]);
  });

  it('keeps its metres until there is a route', () => {
    const early = fromRow({ chainageM: 900, endChainageM: 950 }, emptyDraft().parts[0].route);
    const route = measureDraft(straight);
    const [startM] = statedStarts(draftConditionSchema.parse(early).stated!, route);
    expect(placeCondition(early, route, startM)).toMatchObject({
      chainageM: 900,
      endChainageM: 950,
    });
  });

  it('finds its coordinates on a route that is drawn later', () => {
    const { route } = emptyDraft().parts[0];
    const early = {
      route,
      conditions: [fromRow({ position: at(700, 5) }, route)],
    };
    expect(withRoute(early, straight).conditions[0]).toMatchObject({
      placement: 'placed',
      chainageM: expect.closeTo(700, -1),
    });
  });
});

describe("a condition's words", () => {
  it("lose only the page's line breaks", () => {
    expect(
      unwrapText('Die Zu-\nund Abfahrt ist im Fahr-\nstreifen der Rhein-\nBrücke\n zu  nehmen. '),
    ).toBe('Die Zu- und Abfahrt ist im Fahrstreifen der Rhein-Brücke zu nehmen.');
    fc.assert(fc.property(fc.string(), (text) => lettersOf(unwrapText(text)) === lettersOf(text)));
  });

  it.each([
    ['BF3-\nFahrzeug', 'BF3-Fahrzeug'],
    ['22:00-\n06:00', '22:00-06:00'],
    ['3-\nachsig', '3-achsig'],
    ['BF3- \n oder BF4', 'BF3- oder BF4'],
    ['A5 -\nA6', 'A5 - A6'],
  ])('keep a hyphen beside a figure: %j', (lines, text) => expect(unwrapText(lines)).toBe(text));

  it('are selected over a page break without its footer and head', () => {
    const item = (str, y) => ({ str, transform: [10, 0, 0, 10, 50, y], width: 5 * str.length });
    const lines = layOut(
      ['Die Brücke ist im Allein-', 'gang zu befahren.'].map((body, index) => ({
        items: [item('Landratsamt Au', 810), item(body, 400), item(`Seite ${index + 1} von 2`, 30)],
        viewport: { width: 595, height: 842, transform: [1, 0, 0, -1, 0, 842] },
      })),
    );
    const selected = 'ist im Allein-\nSeite 1 von 2\nLandratsamt Au\ngang zu befahren.';
    expect(unwrapText(withoutFurniture(selected, lines))).toBe('ist im Alleingang zu befahren.');
  });

  it('account for one occurrence each in the permit', () => {
    const pages = ['Deckblatt', 'A: Im Allein-\ngang. B: Im Alleingang. C: Im', 'Alleingang.'].map(
      lettersOf,
    );
    const text = 'Im Alleingang.';
    const found = (conditions) =>
      findPassages(pages, conditions).map(({ conditionId, page, offset }) => [
        conditionId,
        page,
        offset,
      ]);
    expect(found([{ id: 'b', text, sourcePage: 2, sourceOffset: 14 }])).toEqual([['b', 2, 14]]);
    expect(
      found([
        { id: 'x', text },
        { id: 'a', text, sourcePage: 2, sourceOffset: 1 },
        { id: 'y', text },
        { id: 'z', text },
        { id: 'n', text: 'Neu' },
      ]),
    ).toEqual([
      ['a', 2, 1],
      ['x', 2, 14],
      ['y', 2, 27],
    ]);
  });
});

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
