import { DRIVER, setUpFleet, startTrip } from './fleet';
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
