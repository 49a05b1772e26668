import { expect, it } from 'vitest';
import { revisedConditions, summariseTrip } from '../src';

const condition = (id, chainageM) => ({ id, chainageM, text: id });
const conditions = ['bridge', 'lane', 'stop', 'gate'].map((id, i) => condition(id, 1000 * (i + 1)));
const at = (seq) => new Date(seq * 1000).toISOString();
const events = [
  { type: 'announced', conditionId: 'bridge', stage: 'advance', chainageM: 700 },
  { type: 'delivered', conditionId: 'bridge', delivery: 'spoken' },
  { type: 'announced', conditionId: 'bridge', stage: 'reminder', chainageM: 950 },
  { type: 'delivered', conditionId: 'bridge', delivery: 'failed' },
  { type: 'passed', conditionId: 'bridge', speedKmh: 12 },
  { type: 'overspeed', conditionId: 'bridge' },
  { type: 'deviated', chainageM: 1500 },
  { type: 'returned', chainageM: 2500 },
  { type: 'missed', conditionId: 'lane' },
  { type: 'announced', conditionId: 'stop', chainageM: 2700, estimated: true },
  { type: 'delivered', conditionId: 'stop', delivery: 'voiceOff' },
  { type: 'deviated', chainageM: 2800 },
].map((event, seq) => ({ ...event, seq, at: at(seq) }));

it('says what became of each condition', () => {
  const summary = summariseTrip(events, conditions);
  expect(summary.conditions).toMatchObject([
    {
      outcome: 'passed',
      announcedAt: at(0),
      announcedBeforeM: 300,
      delivery: 'spoken',
      passedSpeedKmh: 12,
      overspeed: true,
    },
    { outcome: 'missed', announcedAt: null, delivery: null },
    { outcome: 'announced', delivery: 'voiceOff', estimated: true },
    { outcome: 'notReached' },
  ]);
  expect(summary.counts).toEqual({
    announced: 2,
    spoken: 1,
    late: 0,
    missed: 1,
    overspeed: 1,
    offRoute: 2,
  });
});

it('says where the words were heard, and flags those that ended after their place', () => {
  const spoken = { type: 'delivered', delivery: 'spoken' };
  const driven = [
    { ...spoken, conditionId: 'bridge', fromM: 300, chainageM: 800, since: at(-20) },
    { ...spoken, conditionId: 'bridge', fromM: 990, chainageM: 1100 },
    { ...spoken, conditionId: 'lane', delivery: 'failed', fromM: 1700, chainageM: 1710 },
    { ...spoken, conditionId: 'lane', fromM: 1960, chainageM: 2040, held: true },
    // As 0.1 recorded it.
    { ...spoken, conditionId: 'stop', chainageM: 2900 },
  ].map((event, seq) => ({ ...event, seq, at: at(seq) }));
  const summary = summariseTrip(driven, conditions);
  expect(summary.conditions.map(({ heard }) => heard)).toEqual([
    { at: at(-20), fromBeforeM: 700, toBeforeM: 200, late: false, held: false },
    { at: at(3), fromBeforeM: 40, toBeforeM: -40, late: true, held: true },
    { at: at(4), fromBeforeM: null, toBeforeM: 100, late: false, held: false },
    null,
  ]);
  expect(summary.counts.late).toBe(1);
});

it('pairs each deviation with its return', () => {
  expect(summariseTrip(events, conditions).deviations).toMatchObject([
    { chainageM: 1500, returnedAt: at(7), returnedChainageM: 2500 },
    { chainageM: 2800, returnedAt: null },
  ]);
});

it('does not depend on the order in which events arrived', () => {
  expect(summariseTrip([...events].reverse(), conditions)).toEqual(
    summariseTrip(events, conditions),
  );
});

it('quotes each condition as it read when it was announced', () => {
  const first = conditions.map((each) => ({ ...each, lat: 49, lon: 11 }));
  // A detour moves all of them by 500 m, and two get another text.
  const second = first.map((each, index) => ({
    ...each,
    chainageM: each.chainageM + 500,
    text: index < 2 ? `new ${each.id}` : each.text,
  }));
  const driven = [
    { type: 'passed', conditionId: 'bridge' },
    { type: 'announced', conditionId: 'lane', chainageM: 1700 },
    { type: 'announced', conditionId: 'stop', chainageM: 1800 },
    { type: 'revisionTaken', revision: 3 },
    { type: 'announced', conditionId: 'lane', chainageM: 2400 },
    { type: 'passed', conditionId: 'stop' },
  ].map((event, seq) => ({ ...event, seq, at: at(seq) }));
  const versions = revisedConditions([
    { revision: 3, conditions: second },
    { revision: 1, conditions: first },
  ]);
  expect(
    summariseTrip(driven, versions).conditions.map((each) => [
      each.condition.text,
      each.revision,
      each.outcome,
      each.announcedBeforeM,
    ]),
  ).toEqual([
    ['bridge', 1, 'passed', null],
    ['lane', 1, 'announced', 300],
    ['new lane', 3, 'announced', 100],
    ['stop', undefined, 'passed', 1200],
    ['gate', undefined, 'notReached', null],
  ]);
});

it('a deviation that ended in a rest is listed as that, and not counted', () => {
  const driven = ['deviated', 'paused', 'restStop', 'returned', 'deviated'].map((type, seq) => ({
    type,
    seq,
    at: at(seq),
  }));
  const { deviations, counts } = summariseTrip(driven, []);
  expect(deviations).toMatchObject([{ kind: 'restStop', returnedAt: at(3) }, { kind: 'offRoute' }]);
  expect(counts.offRoute).toBe(1);
});
