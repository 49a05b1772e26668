import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sightingAt } from '../../../packages/domain/test/convoy-support';
import { freshClusterSettings, hasCluster } from '../support/cluster';
import { cleanUp, scratchFolder, startProcess } from '../support/process';
import { newCompany, ok, outcome, pdfOfSize, revise, tally, tripRecord } from '../support/samples';

/** A relay in front of one of the test's own servers, which can be taken away and brought back. */
async function relayTo(address: string) {
  const url = new URL(address);
  const target = Number(url.port);
  const sockets = new Set<Socket>();
  const relay = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target, '127.0.0.1'), socket, () => sockets.delete(socket));
  }).unref();
  const open = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await open(0);
  url.port = String((relay.address() as AddressInfo).port);
  return {
    url: url.href,
    takeAway() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    bringBack: () => open(Number(url.port)),
  };
}

describe.runIf(hasCluster)('two API processes on PostgreSQL and S3', () => {
  let servers, offices, operator, database, store, permitId: string;
  const guestOnBoth = async () => {
    const { token } = await servers[0].signIn(...(await newCompany(operator)));
    return servers.map((server) => server.as(token));
  };

  beforeAll(async () => {
    const cluster = await freshClusterSettings();
    [database, store] = [await relayTo(cluster.DATABASE_URL), await relayTo(cluster.S3_ENDPOINT)];
    const settings = { ...cluster, DATABASE_URL: database.url, S3_ENDPOINT: store.url };
    servers = await Promise.all(
      [0, 1].map(() => startProcess({ ...settings, DATA_DIR: scratchFolder() })),
    );
    const first = servers.find(({ passwords }) => Object.keys(passwords).length > 0);
    operator = await first.signIn('operator@demo.example');
    const { token } = await first.signIn('dispatcher@demo.example');
    offices = servers.map((server) => server.as(token));
    permitId = ok(await offices[0].get('/permits'))[0].id;
  });
  afterAll(cleanUp);

  test('started together, they set up once and accept the same tokens', async () => {
    expect(servers.flatMap(({ passwords }) => Object.keys(passwords))).toHaveLength(3);
    for (const office of offices) expect(ok(await office.get('/permits'))).toHaveLength(1);
  });

  test('they share the uses of a code', async () => {
    const guests = await Promise.all(Array.from({ length: 20 }, guestOnBoth));
    const { code } = ok(await offices[0].post(`/permits/${permitId}/share`));
    const answers = guests.map((guest, at) =>
      guest[at % 2].post('/permits/redeem', { permitId, code }),
    );
    expect(tally(await Promise.all(answers))).toEqual({ 200: 10, '410 expiredCode': 10 });
  });

  test('the vehicles of a run meet through either', async () => {
    const trips = [tripRecord(permitId), tripRecord(permitId, { mode: 'escort' })];
    const seen = [];
    for (const [at, trip] of trips.entries()) {
      ok(await offices[at].post('/trips', trip));
      const sighting = sightingAt(100 * at, Date.now());
      seen.push(ok(await offices[at].post(`/trips/${trip.id}/convoy`, { sighting })).vehicles);
    }
    expect(seen).toMatchObject([[], [{ tripId: trips[0].id }]]);
  });

  test('they share lockouts', async () => {
    const guest = await guestOnBoth();
    const wrong = { permitId: 'ZZZZZZZZZ', code: '000000' };
    const answers = Array.from({ length: 12 }, (_, at) =>
      guest[at % 2].post('/permits/redeem', wrong),
    );
    expect(tally(await Promise.all(answers))).toEqual({ '404 unknownPermit': 5, '429 locked': 7 });
  });

  test('they share files, revisions and push messages', async () => {
    const [path, bytes] = [`/permits/${permitId}/documents/large`, pdfOfSize(12e6)];
    ok(await offices[0].put(`${path}?kind=own&fileName=a.pdf`, bytes));
    expect((await offices[1].get(path)).rawPayload.equals(bytes)).toBe(true);

    expect(ok(await offices[1].get(`/permits/${permitId}/bundle`)).conditions).not.toEqual([]);
    const waiting = offices[1].get(`/push?cursor=${ok(await offices[0].get('/push')).cursor}`);
    ok(await revise(offices[0], permitId, (draft) => ({ ...draft, conditions: [] })));
    expect(ok(await waiting).messages).toEqual([{ type: 'permitChanged', permitId }]);
    expect(ok(await offices[1].get(`/permits/${permitId}/bundle`)).conditions).toEqual([]);
  });

  test('with the database away they answer 503, and recover when it is back', async () => {
    const sync = () =>
      Array.from({ length: 30 }, (_, at) => offices[at % 2].post('/trips', tripRecord(permitId)));
    for (let outage = 0; outage < 5; outage++) {
      const underWay = sync();
      await Promise.race(underWay);
      database.takeAway();
      for (const answer of await Promise.all(underWay))
        expect(outcome(answer)).toMatch(/^(204|503 unavailable)$/);
      expect(tally(await Promise.all(sync()))).toEqual({ '503 unavailable': 30 });
      expect(outcome(await offices[0].get('/health'))).toBe('503 unavailable');
      await database.bringBack();
      expect(tally(await Promise.all(sync()))).toEqual({ 204: 30 });
    }
  });

  test('with the file store away they answer 503, and recover when it is back', async () => {
    const path = `/permits/${permitId}/documents`;
    const useFiles = () =>
      Promise.all([
        offices[0].put(`${path}/late?kind=own&fileName=a.pdf`, pdfOfSize(999)),
        offices[1].get(`${path}/demo-permit-pdf`),
      ]);
    store.takeAway();
    expect(tally(await useFiles())).toEqual({ '503 unavailable': 2 });
    await store.bringBack();
    expect(tally(await useFiles())).toEqual({ 200: 2 });
  });
});
