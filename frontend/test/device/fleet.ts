import { join } from 'node:path';
import { spawnStandIn } from '../../../e2e/support/stand-in-process';
import { officeCaller } from './network';
import { boot, newDevice } from './phone';

export const DRIVER = { email: 'driver@demo.example', password: 'demo-password' };

export const pdfOf = (bytes: number, fill = 'x') =>
  Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.alloc(bytes, fill)]);

/** A stand-in for the file's tests, with its office and phones that are signed in to it. */
export function setUpFleet() {
  const fleet: any = {
    boot: (device: any) => boot(device, fleet.url),
    async signedInPhone(credentials = DRIVER) {
      const device = newDevice();
      const app = await fleet.boot(device);
      await app.signIn(credentials);
      await app.refreshPermits();
      if (credentials === DRIVER) await app.refreshPermit(fleet.permitId);
      await app.saved();
      return { device, app };
    },
    async releaseRevision() {
      const path = `/permits/${fleet.permitId}`;
      const { draft, version } = await fleet.office('GET', `${path}/draft`);
      draft.conditions.at(-1).triggerBeforeM += 10;
      const saved = await fleet.office('PUT', `${path}/draft`, { draft, version });
      return fleet.office('POST', `${path}/release`, { ...saved, allConditionsTransferred: true });
    },
  };
  beforeAll(async () => {
    Object.assign(fleet, await spawnStandIn(join(__dirname, '../../..')));
    fleet.office = await officeCaller(fleet.url);
    fleet.permitId = (await fleet.office('GET', '/permits'))[0].id;
  }, 120_000);
  afterAll(() => fleet.stop());
  // Retries and polls happen only where a test moves the timers.
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] }),
  );
  afterEach(() => jest.clearAllTimers());
  return fleet;
}

export const tripRecord = (permitId: string, id: string, version: number, seqs: number[]) => ({
  id,
  permitId,
  revision: 1,
  mode: 'escort',
  state: 'onRoute',
  startedAt: '2027-01-11T22:00:00.000Z',
  endedAt: null,
  announcedConditionIds: [],
  deviationCount: 0,
  progressM: version * 100,
  position: null,
  version,
  events: seqs.map((seq) => ({
    seq,
    at: '2027-01-11T22:01:00.000Z',
    type: 'gpsLost',
    chainageM: seq,
  })),
});

export function startTrip(app: any, permitId: string, revision = 1) {
  const trip = {
    ...{ id: 'running', permitId, revision, partId: 'main', mode: 'transport', endedAt: null },
    ...{ guidance: { status: 'onRoute' }, events: [], announcedIds: [], conditions: [] },
  };
  app.store.dispatch({ type: 'trip/tripStored', payload: trip });
  return () =>
    app.store.dispatch({ type: 'trip/tripStored', payload: { ...trip, endedAt: 'now' } });
}
