import { setUpFleet, startTrip } from './fleet';

const fleet = setUpFleet();
const detailsOf = (app, partId?: string) =>
  app.selectPermitDetails(app.state(), fleet.permitId, partId);

function endTrip(app, ending = {}) {
  startTrip(app, fleet.permitId);
  const ended = { endedAt: 'now', guidance: { status: 'finished' }, ...ending };
  app.store.dispatch({
    type: 'trip/tripStored',
    payload: { ...app.state().trip.latest, ...ended },
  });
}

test('the next part follows an arrival, also offline and after a restart, but no early end', async () => {
  const { device, app } = await fleet.signedInPhone();
  app.life.cutAt = 0;
  endTrip(app, { endedEarly: true });
  expect(detailsOf(app)).toMatchObject({ partId: 'main', vehicleProfile: { totalWeightT: 68 } });
  endTrip(app);
  await app.saved();
  expect(detailsOf(await fleet.boot(device))).toMatchObject({
    partId: 'return',
    vehicleProfile: { totalWeightT: 29 },
  });
});

test("a driver's vehicle values belong to one part, before and after they are sent", async () => {
  const { app } = await fleet.signedInPhone();
  const value = { ...detailsOf(app, 'return').vehicleProfile, heightM: 3.9 };
  const edits = ({ parts }) => parts.map(({ vehicleEdit }) => vehicleEdit);
  app.life.cutAt = 0;
  await app.saveVehicleEdit(fleet.permitId, 'return', { value, base: null });
  expect(edits(detailsOf(app))).toEqual([null, null, value]);
  await app.sendOutbox();
  app.life.cutAt = Infinity;
  await app.sendOutbox();
  expect(edits(await fleet.office('GET', `/permits/${fleet.permitId}`))).toEqual([
    null,
    null,
    value,
  ]);
});

test('a revision of a newer format is refused with the advice to update, and starts no trip', async () => {
  const { app } = await fleet.signedInPhone();
  app.api.interceptors.response.use((response) => {
    if (response.config.url.endsWith('/bundle')) response.data.format++;
    return response;
  });
  await app.downloadForOffline(fleet.permitId);
  expect(app.state().transfers[fleet.permitId]).toEqual({ phase: 'failed', code: 'newerFormat' });
  expect(app.selectTripBlocker(app.state(), fleet.permitId, Date.now())).toBe('notOffline');
});

test('a copy that lacks a part has no tick, and is completed', async () => {
  const { app } = await fleet.signedInPhone();
  const { permitId } = fleet;
  await app.downloadForOffline(permitId);
  const copy = app.selectOfflineCopy(app.state(), permitId);
  const payload = { permitId, copy: { ...copy, parts: copy.parts.slice(1, 2) } };
  app.store.dispatch({ type: 'offline/copyCompleted', payload });
  expect(app.selectIsOfflineReady(app.state(), permitId)).toBe(false);
  await app.updateOfflineCopies();
  expect(app.selectOfflineCopy(app.state(), permitId)).toEqual(copy);
});

test('a damaged slice is set aside, and the rest of the store opens', async () => {
  const { device, app } = await fleet.signedInPhone();
  const { readEntry, writeEntries } = require('@/store/entries');
  const key = `users/${app.state().account.user.id}/trip`;
  await writeEntries([[key, { latest: { id: 7 } }]]);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const reopened = await fleet.boot(device);
  expect(reopened.state().trip.latest).toBeNull();
  expect(detailsOf(reopened).parts).toHaveLength(3);
  expect(await readEntry(`${key}.damaged`)).toEqual({ latest: { id: 7 } });
});

test('vehicle values that format 1 had not sent yet go to the only part', () => {
  const { STORED_SLICES } = require('@/store/stored-slices');
  const edit = { id: 'e', kind: 'vehicleEdit', permitId: 'P', value: { heightM: 4 }, base: null };
  expect(STORED_SLICES.outbox.parse({ records: [], edits: [edit] }).edits).toEqual([
    { ...edit, partId: 'main' },
  ]);
});
