import { describe, expect, test } from 'vitest';
import { sightingAt } from '../../../packages/domain/test/convoy-support';
import { sightings } from '../../src/db/schema/trips';
import { keepHouse } from '../../src/services/housekeeping.service';
import { startTestServer } from '../support';
import { ok, outcome, releasedCopy, revise, share, tripRecord } from '../support/samples';

const { context, permitId: demoId, signIn } = await startTestServer();
const [dispatcher, driver, partner] = await Promise.all(
  ['dispatcher', 'driver', 'escort'].map((who) => signIn(who)),
);
const nowMs = () => context.clock.now().getTime();

async function sharedPermit() {
  const id = await releasedCopy(dispatcher, demoId);
  await share(dispatcher, partner, id);
  return id;
}

async function startTrip(who, permitId: string, fields = {}) {
  const record = tripRecord(permitId, fields);
  ok(await who.post('/trips', record));
  const report = (m: number, atMs = nowMs()) =>
    who.post(`/trips/${record.id}/convoy`, { sighting: sightingAt(m, atMs) });
  return {
    id: record.id,
    report,
    /** Reports from a place, and gives where the others are. */
    sees: async (m: number) => ok(await report(m)).vehicles.map((each) => each.sighting.chainageM),
    end: async () => ok(await who.post('/trips', { ...record, state: 'finished', version: 1 })),
  };
}

async function convoyOn(permitId: string) {
  const transport = await startTrip(driver, permitId);
  const escort = await startTrip(partner, permitId, { mode: 'escort' });
  await transport.sees(0);
  expect(await escort.sees(300)).toEqual([0]);
  return { transport, escort };
}

test("another company's escort starts first, and the two find each other", async () => {
  const permitId = await sharedPermit();
  ok(await dispatcher.patch(`/company/users/${ok(await driver.get('/me')).id}`, { name: '' }));
  const escort = await startTrip(partner, permitId, { mode: 'escort' });
  const alone = ok(await escort.report(300));
  expect(alone.vehicles).toEqual([]);
  expect(alone.nextInMs).toBeGreaterThanOrEqual(20_000);

  const transport = await startTrip(driver, permitId);
  const atMs = nowMs();
  expect(ok(await transport.report(0, atMs)).vehicles).toMatchObject([{ mode: 'escort' }]);
  const together = ok(await escort.report(310));
  expect(together.nextInMs).toBeLessThan(20_000);
  expect(together.vehicles).toEqual([
    { tripId: transport.id, mode: 'transport', name: '', sighting: sightingAt(0, atMs) },
  ]);
});

test('a transport alone seldom asks, and is woken once when an escort starts', async () => {
  const permitId = await sharedPermit();
  const transport = await startTrip(driver, permitId);
  expect(ok(await transport.report(0)).nextInMs).toBe(600_000);
  const escort = await startTrip(partner, permitId, { mode: 'escort' });
  const { cursor } = ok(await driver.get('/push'));
  await escort.sees(50_000);
  await escort.sees(50_000);
  expect(ok(await driver.get(`/push?cursor=${cursor}`))).toEqual({
    cursor: String(Number(cursor) + 1),
    messages: [{ type: 'permitChanged', permitId }],
  });
  expect(ok(await transport.report(0)).nextInMs).toBeLessThanOrEqual(40_000);
});

test('two transports on a permit keep their own escorts, and other parts stay apart', async () => {
  const permitId = await sharedPermit();
  const { transport, escort } = await convoyOn(permitId);
  const second = await startTrip(dispatcher, permitId);
  const { parts, partId } = ok(await driver.get(`/permits/${permitId}`));
  const elsewhere = await startTrip(partner, permitId, {
    mode: 'escort',
    partId: parts.find(({ id }) => id !== partId).id,
  });
  expect([await second.sees(310), await elsewhere.sees(0)]).toEqual([[], []]);
  expect([await escort.sees(320), await transport.sees(20)]).toEqual([[0], [320]]);
});

test('a run holds across revisions, and ends with its transport', async () => {
  const permitId = await sharedPermit();
  const { transport, escort } = await convoyOn(permitId);
  ok(await revise(dispatcher, permitId));
  const later = await startTrip(dispatcher, permitId, { mode: 'escort', revision: 2 });
  expect(await later.sees(100)).toEqual([0, 300]);
  await transport.end();
  expect(outcome(await transport.report(0))).toBe('404 notFound');
  expect(await escort.sees(300)).toEqual([]);
});

test('a revoked holder neither sees nor is seen', async () => {
  const permitId = await sharedPermit();
  const { transport, escort } = await convoyOn(permitId);
  const { id } = ok(await partner.get('/me'));
  ok(await dispatcher.delete(`/permits/${permitId}/sharing/holders/${id}`));
  expect(outcome(await escort.report(300))).toBe('404 notFound');
  expect(await transport.sees(0)).toEqual([]);
});

describe('only the latest sighting is kept', () => {
  test('whether a report comes late or from the future', async () => {
    const { transport, escort } = await convoyOn(await sharedPermit());
    ok(await transport.report(50, nowMs() + 86_400_000));
    ok(await transport.report(10, nowMs() - 60_000));
    const answer = ok(await escort.report(300));
    expect(answer.vehicles[0].sighting.chainageM).toBe(50);
    expect(answer.vehicles[0].sighting.atMs).toBeLessThanOrEqual(answer.nowMs);
    await transport.sees(70);
    expect(await escort.sees(300)).toEqual([70]);
  });

  test('and not for long', async () => {
    context.clock.advance(31 * 60_000);
    await keepHouse(context);
    expect(await context.db.$count(sightings)).toBe(0);
  });
});
