import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import { ok, revise, tripRecord } from '../support/samples';

const { permitId, signIn } = await startTestServer();
const [dispatcher, driver] = [await signIn('dispatcher'), await signIn('driver')];
const details = async () => ok(await driver.get(`/permits/${permitId}`));

test('the office closes a silent trip, and only later word from its device reopens it', async () => {
  const record = tripRecord(permitId, { state: 'onRoute', progressM: 300, version: 4 });
  const trip = async () => ok(await dispatcher.get(`/trips/${record.id}`)).trip;
  ok(await driver.post('/trips', record));
  ok(await dispatcher.post(`/trips/${record.id}/close`));
  ok(await driver.post('/trips', record));
  expect(await trip()).toMatchObject({ state: 'finished', endedEarly: true, closedByOffice: true });
  expect((await details()).permit.status).toBe('ready');

  ok(await driver.post('/trips', { ...record, state: 'deviated', version: 5 }));
  expect(await trip()).toMatchObject({ state: 'deviated', endedAt: null, closedByOffice: false });
  expect((await details()).permit.status).toBe('inTrip');

  ok(await driver.post('/trips', { ...record, state: 'aborted', version: 6 }));
  ok(await dispatcher.post(`/trips/${record.id}/close`));
  expect(await trip()).toMatchObject({ state: 'aborted', closedByOffice: false });
});

test("a revision's height replaces the old one in a driver's edit of an axle", async () => {
  const value = (await details()).vehicleProfile;
  value.axles[0].loadT += 0.3;
  ok(await driver.put(`/permits/${permitId}/vehicle-edit`, { value, base: null }));
  await revise(dispatcher, permitId, (draft) => {
    draft.parts.find(({ id }) => id === 'main').vehicle.heightM = 4.95;
    return draft;
  });
  expect((await details()).vehicleEdit).toEqual({ ...value, heightM: 4.95 });
});
