import { DRIVER, pdfOf, setUpFleet, startTrip, tripRecord } from './fleet';

const fleet = setUpFleet();
const ESCORT = { ...DRIVER, email: 'escort@partner.example' };
const blockerOf = (app: any) => app.selectTripBlocker(app.state(), fleet.permitId, Date.now());
const isReady = (app: any) => app.selectIsOfflineReady(app.state(), fleet.permitId);
const lastRecord = (id: string) => ({
  ...tripRecord(fleet.permitId, id, 2, [0, 1]),
  state: 'finished',
  endedAt: '2027-01-11T23:00:00.000Z',
});
const officeState = async (id: string) => (await fleet.office('GET', `/trips/${id}`)).trip.state;

async function downloadedPhone() {
  const phone = await fleet.signedInPhone();
  await phone.app.downloadForOffline(fleet.permitId);
  return phone;
}

test('the last record of a trip outlives the sign-out that waited for its end', async () => {
  const { device, app } = await fleet.signedInPhone();
  const id = require('node:crypto').randomUUID();
  const endTrip = startTrip(app, fleet.permitId);
  device.keychain.set('tokens', JSON.stringify({ accessToken: 'spoilt', refreshToken: 'spoilt' }));
  await expect(app.api.get('/me')).rejects.toThrow();
  app.queueTripRecord(lastRecord(id));
  endTrip();
  await Promise.all([app.closeSession(), app.sendOutbox()]);

  const later = await fleet.boot(device);
  await later.signIn(DRIVER);
  await later.sendOutbox();
  expect(await officeState(id)).toBe('finished');
});

test('a revoked share keeps a trip its files and its record, and leaves nothing after it', async () => {
  const { device, app } = await fleet.signedInPhone(ESCORT);
  const path = `/permits/${fleet.permitId}`;
  const { code } = await fleet.office('POST', `${path}/share`);
  await app.api.post('/permits/redeem', { code, permitId: fleet.permitId });
  await app.downloadForOffline(fleet.permitId);
  const files = [...device.files.keys()];
  const endTrip = startTrip(app, fleet.permitId);

  await fleet.office('DELETE', `${path}/sharing/holders/${app.state().account.user.id}`);
  await app.refreshPermits();
  const { permitTrouble } = require('@/runtime/trip/permit-trouble');
  const permit = app.selectPermit(app.state(), fleet.permitId);
  expect(permitTrouble(permit, app.state().trip.latest, Date.now())).toBe('permitRevoked');
  expect([isReady(app), [...device.files.keys()]]).toEqual([true, files]);

  const id = require('node:crypto').randomUUID();
  app.queueTripRecord(lastRecord(id));
  endTrip();
  expect(blockerOf(app)).toBe('withdrawn');
  await app.sendOutbox();
  expect(await officeState(id)).toBe('finished');
  app.life.cutAt = 0;
  app.startSync(require('../support/scripted-push').createScriptedPush())();
  expect(app.selectPermit(app.state(), fleet.permitId)).toBeUndefined();
  while (device.files.size > 0) await new Promise(setImmediate);
});

test('an unreadable route file loses its tick, is stood in for by the server and replaced', async () => {
  const { device, app } = await downloadedPhone();
  const [path, bytes] = [...device.files].find(([name]) => name.endsWith('route-1.json'));
  device.files.set(path, Buffer.alloc(bytes.length));
  app.life.cutAt = 0;
  await expect(app.loadApprovedRoute(fleet.permitId, 1, 'main')).rejects.toThrow();
  expect([isReady(app), blockerOf(app)]).toEqual([false, 'notOffline']);

  app.life.cutAt = Infinity;
  expect(await app.loadApprovedRoute(fleet.permitId, 1, 'main')).toHaveProperty('routePoints.10');
  await app.updateOfflineCopies();
  expect([isReady(app), device.files.get(path).equals(bytes)]).toEqual([true, true]);
});

test('no trip starts while a paper that the office added is not on the device', async () => {
  const { app } = await downloadedPhone();
  const path = `/permits/${fleet.permitId}/documents/late?kind=own&fileName=late.pdf`;
  await fleet.office('PUT', path, pdfOf(100));
  await app.refreshPermits();
  expect(blockerOf(app)).toBe('notOffline');
  await app.updateOfflineCopies();
  expect(blockerOf(app)).toBeNull();
});

async function addPaper({ app, device }: any, kind: string) {
  device.files.set('picked', pdfOf(100));
  const picked = { uri: `${device.home}/picked`, fileName: 'a.pdf', mimeType: 'application/pdf' };
  await app.addDocument(fleet.permitId, kind, picked);
  return app.state().outbox.edits.at(-1).document;
}

test("a driver's own papers never keep a trip from starting", async () => {
  const phone = await downloadedPhone();
  const { app } = phone;
  app.life.cutAt = 0;
  const papers = [await addPaper(phone, 'own'), await addPaper(phone, 'exemption70')];
  await app.sendOutbox();
  const blockers = new Set();
  app.watch(
    () => blockerOf(app),
    (blocker: unknown) => blockers.add(blocker),
  );
  app.life.cutAt = Infinity;
  await Promise.all([app.downloadForOffline(fleet.permitId), app.sendOutbox()]);
  app.life.cutAt = 0;
  await app.tidyPermit(fleet.permitId);
  expect([app.state().outbox.edits, [...blockers]]).toEqual([[], [null]]);
  for (const paper of papers) expect(await app.openDocument(paper)).toContain(paper.id);
});

test('an exemption can be discarded until it is sent', async () => {
  const phone = await downloadedPhone();
  const { app } = phone;
  app.life.cutAt = 0;
  await app.removeDocument(await addPaper(phone, 'exemption70'), 'a.pdf');
  await app.sendOutbox();
  expect(app.state().outbox.edits).toEqual([]);

  app.life.cutAt = Infinity;
  const sent = await addPaper(phone, 'exemption70');
  await app.sendOutbox();
  await expect(app.removeDocument(sent, 'a.pdf')).rejects.toThrow('protected');
});

test('a withdrawn permit keeps a trip its papers, and starts no other', async () => {
  const { app } = await downloadedPhone();
  const endTrip = startTrip(app, fleet.permitId);
  await fleet.office('POST', `/permits/${fleet.permitId}/withdraw`);
  await app.refreshPermits();
  expect(isReady(app)).toBe(true);
  endTrip();
  expect(blockerOf(app)).toBe('withdrawn');
});
