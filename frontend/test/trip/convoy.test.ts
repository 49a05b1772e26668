import { AxiosError } from 'axios';
import { androidPhone, PERMIT_ID, START_MS } from './phone';
import { condition, fixAt, planOf } from './road';

afterEach(() => jest.useRealTimers());

/** The phone's clock is nearly a day behind the server's. */
const SERVER_MS = START_MS + 80_000_000;

/** A server on which a transport drives 300 m behind the escort, until it is told otherwise. */
async function escortOnTheRoad() {
  const road = {
    status: 200,
    nextInMs: 2_000,
    reports: [],
    change: {},
    passedMs: () => performance.now() - zero,
  };
  const serverMs = () => Math.round(SERVER_MS + road.passedMs());
  async function adapter(config) {
    if (!config.url.endsWith('/convoy')) throw new AxiosError('Offline', 'ERR_NETWORK', config);
    const { sighting } = JSON.parse(config.data);
    road.reports.push(sighting && { ...sighting, ageMs: serverMs() - sighting.atMs });
    if (road.status !== 200) {
      const response = road.status ? { status: road.status, headers: {}, data: {} } : undefined;
      throw new AxiosError('Failed', undefined, config, {}, response as any);
    }
    const chainageM = Math.max(0, (20 * road.passedMs()) / 1000 - 300);
    const { lat, lon } = fixAt(chainageM, 20);
    const transport = {
      ...{ lat, lon, chainageM, atMs: serverMs(), headingDeg: 0, speedKmh: 72 },
      ...{ revision: 1, course: 'onRoute', stopped: false, ...road.change },
    };
    const vehicles = [{ tripId: 't', mode: 'transport', name: '', sighting: transport }];
    const data = { nowMs: serverMs(), nextInMs: road.nextInMs, vehicles };
    return { status: 200, headers: {}, config, data };
  }
  const phone = androidPhone(adapter);
  const zero = performance.now();
  await phone.depart(planOf(condition('a', 2_000)), { mode: 'escort' });
  await phone.drive(0, 600);
  const transport = () => phone.app.activeTrip.get().convoy.companions.get()?.[0];
  return { phone, road, transport };
}

test('with no screen, an escort reports every 2 s and hears that the transport stopped', async () => {
  const { phone, road, transport } = await escortOnTheRoad();
  expect(road.reports.length).toBeGreaterThanOrEqual(14);
  expect(road.reports.length).toBeLessThanOrEqual(16);
  expect(road.reports.at(-1)).toMatchObject({ course: 'onRoute', stopped: false, ageMs: 0 });
  expect(transport().gap).toEqual({ side: 'behind', distanceM: expect.closeTo(300, -1) });

  road.change = { stopped: true, speedKmh: 0 };
  await phone.drive(600, 700);
  expect(phone.texts().at(-1)).toBe('The transport has stopped.');
});

test('a vehicle that was told to wait reports as soon as there is news of its permit', async () => {
  const { phone, road } = await escortOnTheRoad();
  road.nextInMs = 600_000;
  await phone.drive(600, 660);
  road.reports = [];
  await phone.drive(660, 1_400);
  expect(road.reports).toHaveLength(0);

  const { byId, details } = phone.app.store.getState().permits;
  const { detailsReceived } = require('@/store/slices/permits.slice');
  phone.app.store.dispatch(detailsReceived({ permit: byId[PERMIT_ID], ...details[PERMIT_ID] }));
  await phone.drive(1_400, 1_500);
  expect(road.reports).toHaveLength(1);
});

test('another revision is measured on the route in hand', async () => {
  const { phone, road, transport } = await escortOnTheRoad();
  road.change = { revision: 2, chainageM: 4_000 };
  await phone.drive(600, 700);
  expect(transport().gap).toEqual({ side: 'behind', distanceM: expect.closeTo(300, -1) });
});

test('without a network the place ages, also if the clock is set back, and guidance goes on', async () => {
  const { phone, road, transport } = await escortOnTheRoad();
  road.status = 0;
  await phone.drive(600, 1_000);
  jest.setSystemTime(Date.now() - 3_600_000);
  await phone.drive(1_000, 1_900);
  expect(transport().ageMs).toBeGreaterThan(62_000);
  expect(transport().ageMs).toBeLessThan(68_000);
  expect(phone.texts()).toContain('Auflage a.');
  expect(phone.texts().join()).not.toContain('transport');

  road.status = 200;
  await phone.drive(1_900, 2_020);
  expect(transport().ageMs).toBeLessThan(3_000);
  expect(road.reports.at(-1).ageMs).toBe(0);
});

test('a place that is only estimated is not reported as new', async () => {
  const { phone, road } = await escortOnTheRoad();
  await phone.wait(30_000);
  await phone.deliver([{ ...fixAt(1_200, 20), accuracyM: 300 }]);
  expect(road.reports.at(-1).ageMs).toBeGreaterThan(24_000);
  expect(road.reports.at(-1).chainageM).toBeLessThan(650);
});

test('a revoked escort loses sight of the others, and an ended trip reports nothing', async () => {
  const { phone, road, transport } = await escortOnTheRoad();
  road.status = 404;
  await phone.drive(600, 660);
  expect(transport()).toBeUndefined();

  phone.app.activeTrip.get().guidance.command('end');
  road.reports = [];
  await phone.drive(660, 1_400);
  expect(road.reports).toEqual([]);
});
