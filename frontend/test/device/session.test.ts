import { DRIVER, setUpFleet, startTrip, tripRecord } from './fleet';
import { officeCaller } from './network';
import { newDevice } from './phone';

const fleet = setUpFleet();
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const gateOf = (app: any) => app.selectGate(app.state());
const refreshes = (app: any) =>
  app.life.requests.filter(({ url }: any) => url.endsWith('/auth/refresh'));

function spoil(device: any, ...names: string[]) {
  const tokens = JSON.parse(device.keychain.get('tokens'));
  for (const name of names) tokens[name] = 'spoilt';
  device.keychain.set('tokens', JSON.stringify(tokens));
}

async function checkAt(app: any, nowMs: number) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  await app.checkSubscription().catch(() => {});
  clock.mockRestore();
  return gateOf(app);
}

test('tokens are in the keychain and nowhere else', async () => {
  const { device } = await fleet.signedInPhone();
  const { accessToken, refreshToken } = JSON.parse(device.keychain.get('tokens'));
  const stored = [...device.storage.values()].join();
  expect([stored.includes(accessToken), stored.includes(refreshToken)]).toEqual([false, false]);
});

test('many requests with a stale token share one refresh', async () => {
  const { device, app } = await fleet.signedInPhone();
  spoil(device, 'accessToken');
  const answers = await Promise.all(Array.from({ length: 8 }, () => app.api.get('/me')));
  expect(answers.map(({ data }) => data.email)).toEqual(Array(8).fill(DRIVER.email));
  expect(refreshes(app)).toHaveLength(1);
});

test.each(['killAt', 'cutAt'])(
  'a refresh broken at any step (%s) does not sign out',
  async (fault) => {
    const { device } = await fleet.signedInPhone();
    for (let step = 1; step <= 7; step++) {
      spoil(device, 'accessToken');
      const troubled = await fleet.boot(device);
      troubled.life[fault] = step;
      await troubled.api.get('/me').catch(() => {});
      const app = await fleet.boot(device);
      expect((await app.api.get('/me')).data.email).toBe(DRIVER.email);
      expect(gateOf(app)).toBe('open');
    }
  },
);

test('a refused refresh token signs out, but only once the trip has ended', async () => {
  const { device, app } = await fleet.signedInPhone();
  const endTrip = startTrip(app, fleet.permitId);
  spoil(device, 'accessToken', 'refreshToken');
  await expect(app.api.get('/me')).rejects.toThrow();
  expect(gateOf(app)).toBe('open');
  endTrip();
  expect(gateOf(app)).toBe('signedOut');
});

test('an answer for one user does not reach the next', async () => {
  const { app } = await fleet.signedInPhone();
  const refreshing = app.refreshPermits().catch((error: unknown) => app.failureOf(error).code);
  await app.closeSession();
  expect(await refreshing).toBe('cancelled');
  expect(app.state().permits.byId).toBeNull();
});

test('the subscription is checked every 24 hours', async () => {
  const { app } = await fleet.signedInPhone();
  const startMs = Date.now();
  app.life.requests.length = 0;
  await checkAt(app, startMs + 23 * HOUR_MS);
  expect(app.life.requests).toEqual([]);
  await checkAt(app, startMs + 25 * HOUR_MS);
  expect(app.life.requests[0].url).toContain('/company/subscription');
});

test('offline it is honoured for seven days, which turning the clock back does not extend', async () => {
  const { app } = await fleet.signedInPhone();
  const startMs = Date.now();
  app.life.cutAt = 0;
  expect(await checkAt(app, startMs + 6.9 * DAY_MS)).toBe('open');
  expect(await checkAt(app, startMs + DAY_MS)).toBe('open');
  expect(await checkAt(app, startMs + 1.2 * DAY_MS)).toBe('unconfirmed');
  expect(await checkAt(app, startMs)).toBe('unconfirmed');
  const endTrip = startTrip(app, fleet.permitId);
  expect(gateOf(app)).toBe('open');
  endTrip();
  app.life.cutAt = Infinity;
  expect(await checkAt(app, startMs)).toBe('open');
});

test('a store of a later format is left untouched', async () => {
  const device = newDevice((await fleet.signedInPhone()).device);
  device.storage.set('format', '3');
  const before = [...device.storage];
  await expect(fleet.boot(device)).rejects.toThrow('newerStore');
  expect([...device.storage]).toEqual(before);
});

test('a 403 for the subscription blocks the app until it is renewed', async () => {
  const { app } = await fleet.signedInPhone();
  const operator = await officeCaller(fleet.url, 'operator@demo.example');
  const path = `/operator/companies/${app.state().account.user.companyId}`;
  await operator('PUT', path, { name: 'Demo', subscriptionEnd: '2020-01-01' });
  await expect(app.refreshPermits()).rejects.toThrow();
  expect(gateOf(app)).toBe('lapsed');
  await operator('PUT', path, { name: 'Demo', subscriptionEnd: '2099-01-01' });
  expect(await checkAt(app, Date.now())).toBe('open');
});

test.each([
  [200, 'text/html', '<h1>Welcome to the truck stop</h1>'],
  [200, 'application/json', '{"login":"required"}'],
  [401, 'text/html', '<h1>Log in</h1>'],
  [403, 'text/html; charset=utf-8', '<h1>Log in</h1>'],
  [511, 'text/html', '<h1>Log in</h1>'],
])("a Wi-Fi's login page (%i %s) is no connection", async (status, type, page) => {
  const { app } = await fleet.signedInPhone();
  const { account, permits } = app.state();
  app.life.portal = { status, headers: { 'content-type': type }, bytes: Buffer.from(page) };
  const calls = [
    () => app.checkSubscription({ always: true }),
    () => app.refreshPermit(fleet.permitId),
    () => app.signIn(DRIVER),
    app.refreshPermits,
    app.refreshUser,
  ];
  for (const call of calls) {
    expect(await call().catch((error) => app.failureOf(error).code)).toBe('offline');
  }
  app.queueTripRecord(tripRecord(fleet.permitId, `portal-${status}-${type.length}`, 1, [0]));
  await app.saveNotes(fleet.permitId, `behind ${status} ${type}`);
  await app.sendOutbox();
  const unsent = () => Object.values<any>(app.state().outbox).flat();
  expect(unsent().map(({ refusal }) => refusal)).toEqual([undefined, undefined]);
  expect([gateOf(app), app.state().account.user]).toEqual(['open', account.user]);
  expect(app.state().permits).toBe(permits);

  app.life.portal = undefined;
  await app.sendOutbox();
  expect(unsent()).toEqual([]);
});

test('sign-in keeps the language, also over a restart', async () => {
  const { device, app } = await fleet.signedInPhone();
  app.store.dispatch({ type: 'settings/settingsChanged', payload: { language: 'pl' } });
  await app.signOut();
  const restarted = await fleet.boot(device);
  expect(require('@/data/account/language').selectLanguage(restarted.state())).toBe('pl');
});

async function newColleague(email: string, role: string) {
  const { user, password } = await fleet.office('POST', '/company/users', {
    email,
    name: '',
    role,
  });
  const { app } = await fleet.signedInPhone({ email, password });
  return { app, password, path: `/company/users/${user.id}` };
}

test('a changed role reaches an open session with the first refusal', async () => {
  const { app, path } = await newColleague('demoted@demo.example', 'dispatcher');
  await fleet.office('PATCH', path, { role: 'driver' });
  const changed = new Promise((resolve) => app.store.subscribe(resolve));
  await expect(app.api.get('/trips')).rejects.toThrow();
  await changed;
  expect(app.state().account.user.role).toBe('driver');
});

test('a driver changes the password and stays signed in', async () => {
  const { app, password } = await newColleague('changer@demo.example', 'driver');
  await app.changePassword({ currentPassword: password, newPassword: 'a longer password' });
  await app.refreshPermits();
  expect(gateOf(app)).toBe('open');
  await app.signIn({ email: 'changer@demo.example', password: 'a longer password' });
});

test('after a reset in mid-trip, the new password brings the trip back in contact', async () => {
  const { app, path } = await newColleague('reset@demo.example', 'driver');
  startTrip(app, fleet.permitId);
  const { password } = await fleet.office('POST', `${path}/reset-password`);
  app.queueTripRecord(tripRecord(fleet.permitId, 'cut-off', 1, [0]));
  await app.sendOutbox();
  expect(app.state().account.isRefused).toBe(true);
  await app.signInAgain(password);
  await app.sendOutbox();
  expect([app.state().account.isRefused, app.state().trip.latest.id]).toEqual([false, 'running']);
  expect((await fleet.office('GET', '/trips/cut-off')).events).toHaveLength(1);
});
