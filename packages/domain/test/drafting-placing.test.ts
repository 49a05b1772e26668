import { describe, expect, it } from 'vitest';
import {
  conditionFromRow,
  draftConditionSchema,
  emptyDraft,
  measureDraft,
  placeCondition,
  problemsOnRoute,
  readTypedPlace,
  statedStarts,
  withRoute,
} from '../src';
import { releaseBlockers } from '../src/drafting/release';
import { at, draftOn, partOn, routeVia, straight, bothWays } from './drafting-support';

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
