import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import {
  newCompany,
  ok,
  outcome,
  releasedCopy,
  revise,
  share,
  tripRecord,
} from '../support/samples';

const { permitId, signIn } = await startTestServer();
const [dispatcher, driver, partner, operator] = await Promise.all(
  ['dispatcher', 'driver', 'escort', 'operator'].map((who) => signIn(who)),
);
const stranger = await signIn(...(await newCompany(operator)));
const [dispatcherId, driverId, partnerId] = await Promise.all(
  [dispatcher, driver, partner].map(async (who) => ok(await who.get('/me')).id),
);

test('a permit is assigned to drivers of its company, and to nobody else', async () => {
  const assign = (userId: string, assigned = true) =>
    dispatcher.put(`/permits/${permitId}/drivers/${userId}`, { assigned });
  const assignedTo = async (who) => ok(await who.get('/permits?assigned=true')).map(({ id }) => id);
  await share(dispatcher, partner, permitId);
  await Promise.all([driverId, driverId, dispatcherId].map((id) => assign(id)));
  ok(await revise(dispatcher, permitId));
  await releasedCopy(dispatcher, permitId);

  expect(outcome(await assign(partnerId))).toBe('404 notFound');
  expect(await Promise.all([driver, dispatcher, partner].map(assignedTo))).toEqual([
    [permitId],
    [permitId],
    [],
  ]);
  expect(ok(await partner.get(`/permits/${permitId}`)).permit.assignedTo).toEqual([]);
  expect(ok(await assign(dispatcherId, false)).assignedTo).toEqual([driverId]);
});

test('saved vehicles have names of their own, and stay within their company', async () => {
  const { vehicleProfile: vehicle } = ok(await driver.get(`/permits/${permitId}`));
  const saved = ok(await dispatcher.post('/vehicles', { name: ' Low loader ', vehicle }));
  expect(saved).toEqual({ id: expect.any(String), name: 'Low loader', vehicle });
  const again = { name: 'LOW LOADER', vehicle };
  expect(outcome(await dispatcher.post('/vehicles', again))).toBe('409 nameTaken');
  const unsound = { name: 'Light', vehicle: { ...vehicle, totalWeightT: 1 } };
  expect(outcome(await dispatcher.post('/vehicles', unsound))).toBe('400 invalid');

  expect(ok(await stranger.get('/vehicles'))).toEqual([]);
  expect(outcome(await stranger.post('/vehicles', again))).toBe('200');
  expect(outcome(await stranger.delete(`/vehicles/${saved.id}`))).toBe('404 notFound');
  expect(ok(await dispatcher.get('/vehicles'))).toEqual([saved]);
  ok(await dispatcher.delete(`/vehicles/${saved.id}`));
  expect(ok(await dispatcher.get('/vehicles'))).toEqual([]);
});

test('the office tells the way to a rest from a deviation, in whatever order it hears', async () => {
  const trip = tripRecord(permitId, { state: 'deviated' });
  const send = async (version: number, deviationCount: number, seq: number, type: string) => {
    const events = [{ seq, type, at: trip.startedAt }];
    ok(await driver.post('/trips', { ...trip, version, deviationCount, events }));
    return ok(await dispatcher.get(`/trips/${trip.id}`)).trip;
  };
  await send(2, 1, 1, 'restStop');
  expect(await send(1, 1, 0, 'deviated')).toMatchObject({ restStopCount: 1, resting: true });
  await send(2, 1, 1, 'restStop');
  expect(await send(3, 2, 2, 'deviated')).toMatchObject({
    deviationCount: 2,
    restStopCount: 1,
    resting: false,
  });
});
