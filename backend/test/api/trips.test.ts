import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import {
  ok,
  outcome,
  passedEvent,
  releasedCopy,
  revise,
  tally,
  tripRecord,
} from '../support/samples';

const { permitId, signIn } = await startTestServer();
const [dispatcher, driver] = [await signIn('dispatcher'), await signIn('driver')];
const report = async (id: string) => ok(await dispatcher.get(`/trips/${id}`));

function recordsOfOneTrip() {
  const base = tripRecord(permitId);
  return [0, 1, 2, 3].map((version) => ({
    ...base,
    version,
    progressM: version * 100,
    deviationCount: version,
    events: [passedEvent(version), passedEvent(version + 1)],
    ...(version === 3 && {
      state: 'finished',
      endedEarly: false,
      endedAt: '2027-01-01T21:00:00.000Z',
    }),
  }));
}

async function expectWhole(id: string) {
  const { trip, events } = await report(id);
  expect(trip).toMatchObject({ state: 'finished', progressM: 300, deviationCount: 3, version: 3 });
  expect(events).toEqual([0, 1, 2, 3, 4].map(passedEvent));
}

test('records sent twice, late or out of order lose and double nothing', async () => {
  const orders = fc.shuffledSubarray([0, 0, 1, 1, 2, 2, 3, 3], { minLength: 7 });
  const property = fc.asyncProperty(orders, async (order) => {
    const records = recordsOfOneTrip();
    for (const index of order) ok(await driver.post('/trips', records[index]));
    await expectWhole(records[0].id);
  });
  await fc.assert(property, { numRuns: 15 });
});

test('records sent all at once lose and double nothing', async () => {
  const trips = Array.from({ length: 5 }, recordsOfOneTrip);
  const all = [...trips, ...trips].flat();
  expect(tally(await Promise.all(all.map((record) => driver.post('/trips', record))))).toEqual({
    204: 40,
  });
  for (const [{ id }] of trips) await expectWhole(id);
  expect(ok(await driver.get(`/permits/${permitId}`)).permit.status).toBe('completed');
});

test("a permit's status follows its transport trips, not its escorts", async () => {
  const id = await releasedCopy(dispatcher, permitId);
  async function statusAfter(record) {
    ok(await driver.post('/trips', record));
    return ok(await driver.get(`/permits/${id}`)).permit.status;
  }
  const [first, second, third] = [tripRecord(id), tripRecord(id), tripRecord(id)];
  expect(await statusAfter(tripRecord(id, { mode: 'escort' }))).toBe('ready');
  expect(await statusAfter(first)).toBe('inTrip');
  expect(await statusAfter({ ...first, state: 'aborted' })).toBe('ready');
  expect(await statusAfter({ ...second, state: 'finished' })).toBe('completed');
  expect(await statusAfter(third)).toBe('inTrip');
  expect(ok(await dispatcher.get(`/trips?permitId=${id}&running=true`))).toHaveLength(2);
  ok(await dispatcher.post(`/permits/${id}/withdraw`));
  expect(await statusAfter({ ...third, state: 'finished' })).toBe('withdrawn');
});

test("nobody overwrites another's trip", async () => {
  const record = tripRecord(permitId);
  ok(await driver.post('/trips', record));
  expect(outcome(await dispatcher.post('/trips', { ...record, version: 9 }))).toBe('409 idTaken');
});

test('a report has the conditions of every revision that the trip ran on', async () => {
  const id = await releasedCopy(dispatcher, permitId);
  const record = tripRecord(id);
  ok(await driver.post('/trips', record));
  const { conditions } = await report(record.id);
  ok(
    await revise(dispatcher, id, (draft) => ({
      ...draft,
      conditions: [{ ...draft.conditions[0], id: 'new' }],
    })),
  );
  expect(await report(record.id)).toMatchObject({
    trip: { revision: 1, latestRevision: 2 },
    conditions,
  });
  ok(await driver.post('/trips', { ...record, revision: 2, version: 1 }));
  expect((await report(record.id)).conditions).toMatchObject([{ id: 'new' }, ...conditions]);
  expect(conditions).toMatchObject(
    ok(await dispatcher.get(`/permits/${id}/revisions/1`)).conditions,
  );
});
