import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  checksOf,
  draftSchema,
  emptyDraft,
  emptyPart,
  measureDraft,
  mergeDrafts,
  placeCondition,
  routeAlong,
  storedDraftSchema,
  unplacedCondition,
  type Check,
  type Draft,
} from '../src';
import {
  confirmationsAfter,
  confirmCheck,
  dismissCheck,
  inCheckingOrder,
  leftoverAsCondition,
  placedCount,
  withNewVersion,
} from '../src/checking';
import { proposeFromWords } from '../src/proposing';

const line = (...corners: number[][]) =>
  routeAlong(corners.map(([lat, lon]) => ({ lat: lat!, lon: lon! })));
const STRAIGHT = line([50, 9], [50.03, 9], [50.06, 9], [50.09, 9]);
const DETOUR = line([50, 9], [50.03, 9], [50.045, 9.02], [50.06, 9], [50.09, 9]);

type Stated = [km: number, text: string];
let ids = 0;

/** What the reader gives for a permit with these conditions, each at its road kilometre. */
function reading(
  stated: Stated[],
  { route = STRAIGHT, words = 'A 9', number = '7_B_01', heightM = 4 } = {},
): Draft {
  const check = (rest: Partial<Check>) =>
    ({ id: `k${++ids}`, source: [], doubts: [], done: false, ...rest }) as Check;
  const blank = emptyDraft();
  const part = {
    ...emptyPart({ id: `p${++ids}`, label: '1.1', name: '', loaded: true }),
    route,
    routeText: { words },
  };
  const conditions = stated.map(([km, text]) =>
    placeCondition(
      unplacedCondition({
        id: `c${++ids}`,
        text,
        language: 'de',
        placeWords: `A 9, km ${km}`,
        partIds: [part.id],
        ...proposeFromWords(text),
      }),
      measureDraft(route),
      km * 1000,
    ),
  );
  return {
    ...blank,
    cover: { ...blank.cover, number },
    permitDocumentId: `pdf${++ids}`,
    parts: [{ ...part, vehicle: { heightM, totalWeightT: 60, axles: [] } }],
    conditions,
    checks: [
      check({ kind: 'cover' }),
      check({ kind: 'vehicle', partIds: [part.id] }),
      check({ kind: 'route', partIds: [part.id] }),
      ...conditions.map(({ id }) => check({ kind: 'condition', conditionId: id })),
    ],
  };
}

const openIn = (draft: Draft) => checksOf(draft).filter(({ done }) => !done);
const confirmed = (draft: Draft) => openIn(draft).reduce(confirmCheck, draft);
const changesIn = (draft: Draft) =>
  openIn(draft).map(({ kind, change }) => `${kind} ${change ?? ''}`.trim());
const moved = (draft: Draft, index: number, toM: number): Draft => ({
  ...draft,
  conditions: draft.conditions.map((each, at) =>
    at === index ? placeCondition(each, measureDraft(draft.parts[0]!.route), toM) : each,
  ),
});

describe('checking', () => {
  it('puts doubts first, and does not wait for a deleted condition', () => {
    const draft = reading([
      [1, 'Tempo 30'],
      [2, 'Tempo 40'],
    ]);
    draft.checks[4]!.doubts = ['fragment'];
    draft.conditions.shift();
    expect(inCheckingOrder(draft).map(({ kind }) => kind)).toEqual([
      'condition',
      'cover',
      'vehicle',
      'route',
    ]);
  });

  it('makes a leftover a condition that still needs its place and its check', () => {
    const draft = confirmed(reading([[1, 'Tempo 30']]));
    const leftover: Check = {
      id: 'l',
      kind: 'leftover',
      words: 'Am Wehr Tempo 10',
      source: [],
      doubts: [],
      done: false,
    };
    const next = leftoverAsCondition({ ...draft, checks: [leftover] }, leftover, 'new', 'de');
    expect(next.conditions[1]).toMatchObject({ text: leftover.words, speedLimitKmh: 10 });
    expect([placedCount(next), changesIn(next)]).toEqual([{ placed: 1, of: 2 }, ['condition']]);
  });

  it('keeps what each of two dispatchers confirmed', () => {
    const base = reading([[1, 'Tempo 30']]);
    const [mine, theirs] = [0, 3].map((index) => confirmCheck(base, base.checks[index]!)) as [
      Draft,
      Draft,
    ];
    const { draft, clashes } = mergeDrafts({ base, mine, theirs }, 'mine');
    expect([changesIn(draft), clashes]).toEqual([['vehicle', 'route'], []]);
  });

  it('still waits for the values that a draft of 0.1 left unchecked', () => {
    const { cover, parts } = emptyDraft();
    const stored = {
      ...parts[0],
      cover,
      permitDocumentId: null,
      conditions: [],
      unchecked: ['vehicle.axles'],
    };
    expect(changesIn(storedDraftSchema.parse(stored))).toEqual(['vehicle']);
  });
});

it('records who confirmed a condition, until somebody changes it', () => {
  const [anna, bert] = ['anna', 'bert'].map((name) => ({
    userId: name,
    name,
    at: '2027-01-06T08:00:00Z',
  }));
  const save = (stored: Draft, draft: Draft, who) => ({
    ...draft,
    confirmations: confirmationsAfter(stored, draft, who),
  });
  const names = ({ conditions, confirmations }: Draft) =>
    conditions.map(({ id }) => confirmations[id]?.name);
  const read = reading([
    [1, 'Tempo 30'],
    [2, 'Tempo 40'],
    [3, 'Tempo 50'],
  ]);
  const forged = { ...read, confirmations: { [read.conditions[2]!.id]: bert! } };
  const first = save(read, read.checks.slice(3, 5).reduce(confirmCheck, forged), anna);
  expect(names(first)).toEqual(['anna', 'anna', undefined]);
  expect(names(save(first, moved(first, 1, 2500), bert))).toEqual(['anna', 'bert', undefined]);
});

describe('a new version', () => {
  const FIRST: Stated[] = [
    [1, 'Tempo 30'],
    [2, 'Tempo 30'],
    [3, 'Nicht bremsen'],
    [9, 'Höhe auf 4,20 m absenken'],
  ];
  const draft = moved(confirmed(reading(FIRST)), 1, 2040);

  it('asks only for the cover if nothing changed', () => {
    const next = withNewVersion(draft, reading(FIRST));
    expect(changesIn(next)).toEqual(['cover']);
    expect(next.conditions).toEqual(draft.conditions);
  });

  it('shows what was added, changed and removed, and keeps the place that a person set', () => {
    const read = reading(
      [
        [1, 'Tempo 30'],
        [2, 'Tempo 5'],
        [5, 'Alleinfahrt'],
        [9, 'Höhe auf 42,0 m absenken'],
      ],
      { number: '7_B_02', heightM: 4.3 },
    );
    const next = withNewVersion(draft, read);
    expect(changesIn(next)).toEqual([
      'cover changed',
      'vehicle changed',
      'condition changed',
      'condition added',
      'condition changed',
      'condition removed',
    ]);
    expect(next).toMatchObject({
      cover: { number: '7_B_02' },
      permitDocumentId: read.permitDocumentId,
    });
    expect(next.conditions[1]).toMatchObject({
      id: draft.conditions[1]!.id,
      chainageM: 2040,
      speedLimitKmh: 5,
    });
    const removal = openIn(next).at(-1)!;
    expect([confirmCheck, dismissCheck].map((end) => end(next, removal).conditions.length)).toEqual(
      [4, 5],
    );
  });

  it('moves a condition whose place has changed', () => {
    const next = withNewVersion(draft, reading(FIRST.with(2, [4, 'Nicht bremsen'])));
    expect(openIn(next)[1]!.differences).toEqual([
      { field: 'place', before: 'A 9, km 3', after: 'A 9, km 4' },
    ]);
    expect(next.conditions[2]!.chainageM).toBe(4000);
  });

  it('takes a changed route, and keeps places on the ground', () => {
    const next = withNewVersion(draft, reading(FIRST, { route: DETOUR, words: 'A 9 - B 2 - A 9' }));
    expect(changesIn(next)).toEqual(['route changed', 'cover']);
    expect(next.parts[0]!.route).toBe(DETOUR);
    expect(next.conditions[3]).toMatchObject({
      lat: draft.conditions[3]!.lat,
      placement: 'placed',
    });
  });

  it('keeps a line and places that were entered by hand, and asks to compare them', () => {
    const byHand: Draft = {
      ...draft,
      parts: [{ ...draft.parts[0]!, label: '1', route: DETOUR, routeText: undefined }],
      conditions: [{ ...draft.conditions[2]!, placeWords: undefined }],
      checks: [],
    };
    const next = withNewVersion(byHand, reading([[1, 'Nicht bremsen']]));
    expect(next.parts).toMatchObject([{ id: draft.parts[0]!.id, label: '1.1', route: DETOUR }]);
    expect(next.conditions).toMatchObject([{ chainageM: 3000 }]);
    expect(openIn(next).flatMap(({ doubts }) => doubts)).toEqual(['lineKept', 'placeKept']);
  });

  it("keeps a stretch up to the route's end, which the server measured a hair longer", () => {
    const read = reading([...FIRST, [10, 'Tempo 20']]);
    read.conditions[4]!.endChainageM = measureDraft(STRAIGHT).at(-1)!.chainageM + 1e-9;
    expect(withNewVersion(draft, read).conditions[4]!.placement).toBe('placed');
  });

  it('warns of another permit', () => {
    const { checks } = withNewVersion(draft, reading(FIRST, { number: '8_B_01' }));
    expect(checks.flatMap(({ doubts }) => doubts)).toEqual(['otherPermit']);
  });

  it('ends with exactly its own conditions, whatever came before', () => {
    const stated = fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 5 }),
        fc.constantFrom('Tempo 30', 'Tempo 5', 'Alleinfahrt'),
      ),
      { maxLength: 8 },
    );
    fc.assert(
      fc.property(stated, stated, (before, after) => {
        const next = withNewVersion(confirmed(reading(before)), reading(after));
        const ended = draftSchema.parse(confirmed(next)).conditions;
        expect(ended.map(({ chainageM, text }) => [chainageM / 1000, text])).toEqual(after);
        // Whatever is not asked for again was confirmed in just these words at just this place.
        const asked = new Set(openIn(next).map(({ conditionId }) => conditionId));
        for (const { id, chainageM, text } of ended)
          if (!asked.has(id)) expect(before).toContainEqual([chainageM / 1000, text]);
      }),
    );
  });
});
