import { pdfOf, setUpFleet, startTrip } from './fleet';
import { md5, newDevice } from './phone';

const fleet = setUpFleet();
const LARGE = pdfOf(5_000_000);

beforeAll(() =>
  fleet.office(
    'PUT',
    `/permits/${fleet.permitId}/documents/large?kind=own&fileName=plan.pdf`,
    LARGE,
  ),
);

/** The device's newest copy, after checking each byte that it vouches for. */
async function checkedCopy(app: any, device: any) {
  const copy = app.selectOfflineCopy(app.state(), fleet.permitId);
  if (!copy) return undefined;
  const { documents, parts } = app.selectPermitDetails(app.state(), fleet.permitId);
  const sums = Object.keys(copy.files).map((path) => md5(device.files.get(path)));
  // A later revision's transfer record comes with that revision.
  const due = documents.filter(({ revision = 0 }: any) => revision <= copy.revision);
  expect(sums).toEqual(expect.arrayContaining(due.map((document: any) => document.md5)));
  expect(copy.corridorPath).toContain(md5(device.files.get(copy.corridorPath)));
  app.life.requests.length = 0;
  for (const { id } of parts) {
    const route = await app.loadApprovedRoute(fleet.permitId, copy.revision, id);
    expect(route.routePoints.length).toBeGreaterThan(2);
  }
  expect(app.life.requests).toEqual([]);
  return copy;
}

async function atEveryStep(fault: string, start: any, check: (app: any, copy: any) => void) {
  for (let step = 1; ; step++) {
    const device = newDevice(start);
    const first = await fleet.boot(device);
    first.life[fault] = step;
    await first.downloadForOffline(fleet.permitId);
    if (first.life.steps < step) return step;
    first.life.killAt = 0;

    const app = await fleet.boot(device);
    check(app, await checkedCopy(app, device));
    await app.downloadForOffline(fleet.permitId);
    expect(app.selectIsOfflineReady(app.state(), fleet.permitId)).toBe(true);
    expect(await checkedCopy(app, device)).toBeDefined();
  }
}

describe.each([
  ['killed', 'killAt'],
  ['disconnected', 'cutAt'],
])('%s at every step', (_name, fault) => {
  test('a first download is never falsely ready, and completes later', async () => {
    const { device } = await fleet.signedInPhone();
    const steps = await atEveryStep(fault, device, (app, copy) =>
      expect(app.selectIsOfflineReady(app.state(), fleet.permitId)).toBe(!!copy),
    );
    expect(steps).toBeGreaterThan(20);
  }, 240_000);

  test('an update leaves the last good copy whole', async () => {
    const { device, app } = await fleet.signedInPhone();
    await app.downloadForOffline(fleet.permitId);
    const { revision } = await fleet.releaseRevision();
    const steps = await atEveryStep(fault, device, (restarted, copy) => {
      expect([revision - 1, revision]).toContain(copy.revision);
      const isBehind =
        restarted.selectPermit(restarted.state(), fleet.permitId).revision > copy.revision;
      expect(restarted.selectTripBlocker(restarted.state(), fleet.permitId, Date.now())).toBe(
        isBehind ? 'outdated' : null,
      );
    });
    expect(steps).toBeGreaterThan(6);
  }, 240_000);
});

const pathOfLarge = (device: any) =>
  [...device.files.keys()].find((path) => path.includes('large'));

test('a broken download goes on where it stopped', async () => {
  const { device, app } = await fleet.signedInPhone();
  await app.downloadForOffline(fleet.permitId);
  device.files.set(pathOfLarge(device), LARGE.subarray(0, 4_500_000));
  await app.verifyCopies();
  expect(app.selectIsOfflineReady(app.state(), fleet.permitId)).toBe(false);
  app.life.requests.length = 0;
  await app.updateOfflineCopies();
  expect(app.life.requests.map(({ range }: any) => range).filter(Boolean)).toEqual([
    'bytes=4500000-5000008',
  ]);
  expect(await checkedCopy(app, device)).toBeDefined();
});

test('a damaged file of the right size is fetched again', async () => {
  const { device, app } = await fleet.signedInPhone();
  await app.downloadForOffline(fleet.permitId);
  device.files.set(pathOfLarge(device), pdfOf(5_000_000, 'y'));
  await app.downloadForOffline(fleet.permitId);
  expect(md5(device.files.get(pathOfLarge(device)))).toBe(md5(LARGE));
});

test('a full disk is named, and leaves the last good copy whole', async () => {
  const { device, app } = await fleet.signedInPhone();
  await app.downloadForOffline(fleet.permitId);
  const { revision } = await fleet.releaseRevision();
  device.freeBytes = 1_000;
  await app.downloadForOffline(fleet.permitId);
  expect(app.state().transfers[fleet.permitId]).toEqual({ phase: 'failed', code: 'storageFull' });
  expect((await checkedCopy(app, device)).revision).toBe(revision - 1);
});

test('a copy still opens after iOS has moved the folder', async () => {
  const { device, app } = await fleet.signedInPhone();
  await app.downloadForOffline(fleet.permitId);
  device.home = 'file:///moved/documents';
  const moved = await fleet.boot(device);
  moved.life.cutAt = 0;
  const [document] = moved.selectPermitDetails(moved.state(), fleet.permitId).documents;
  expect(await moved.openDocument(document)).toMatch(
    /^file:\/\/\/moved\/documents\/users\/.*\.pdf$/,
  );
  expect(await checkedCopy(moved, device)).toBeDefined();
});

test('freeing storage spares a running trip, and afterwards leaves nothing', async () => {
  const { device, app } = await fleet.signedInPhone();
  await app.downloadForOffline(fleet.permitId);
  const endTrip = startTrip(app, fleet.permitId);
  await app.removeAllOffline();
  await expect(app.removeOffline(fleet.permitId)).rejects.toThrow('tripRunning');
  await expect(app.signOut()).rejects.toThrow('tripRunning');
  expect(await checkedCopy(app, device)).toBeDefined();
  endTrip();
  await app.removeAllOffline();
  expect([...device.files.keys()]).toEqual([]);
});

test('a pushed revision is fetched beside the one that a trip runs on', async () => {
  const { device, app } = await fleet.signedInPhone();
  await app.downloadForOffline(fleet.permitId);
  const old = app.selectOfflineCopy(app.state(), fleet.permitId).revision;
  startTrip(app, fleet.permitId, old);
  const push = require('../support/scripted-push').createScriptedPush();
  const stop = app.startSync(push);
  await fleet.releaseRevision();
  push.emit({ type: 'permitChanged', permitId: fleet.permitId });
  await new Promise<void>((resolve) =>
    app.watch(
      (state: any) => app.selectOfflineCopy(state, fleet.permitId, old + 1),
      (copy: any) => copy && resolve(),
    ),
  );
  stop();
  expect(push.isRegistered).toBe(false);
  const kept = app.selectOfflineCopy(app.state(), fleet.permitId, old);
  expect(Object.keys(kept.files).every((path) => device.files.has(path))).toBe(true);
});
