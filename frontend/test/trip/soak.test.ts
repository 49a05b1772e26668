import { measureRoute, placeAt } from '@otn/domain';
import { androidPhone, PERMIT_ID, START_MS } from './phone';
import { condition } from './road';

const HOUR_S = 3_600;
const SPEED_MPS = 15;
/** One every five minutes, the first of each hour 150 s into it. */
const CONDITION_EVERY_M = 4_500;

const routePoints = measureRoute(
  Array.from({ length: 2_500 }, (_, i) => ({ lat: 47 + i * 0.002, lon: 11 })),
);
const conditions = Array.from({ length: 120 }, (_, i) => {
  const chainageM = (i + 0.5) * CONDITION_EVERY_M;
  const { lat, lon } = placeAt(routePoints, chainageM);
  return condition(`c${i}`, 0, { chainageM, lat, lon, order: i });
});

/** Enough of a server for the outbox, sync and push. A question to push waits for news. */
function office(state: () => any) {
  const [held, account] = [() => state().permits, () => state().account];
  const server = { isReachable: true, records: [], waiting: [], change: {} };
  const permit = () => ({ ...held().byId[PERMIT_ID], ...server.change });
  const alone = () => ({ nowMs: Date.now(), nextInMs: 20_000, vehicles: [] });
  const answers = {
    '/trips': ({ data }) => server.records.push({ ...JSON.parse(data), atMs: Date.now() }),
    '/push': ({ params }) =>
      params.cursor
        ? new Promise((resolve, reject) => (server.waiting = [resolve, reject]))
        : { cursor: 1, messages: [] },
    '/permits?limit=100': () => [permit()],
    [`/permits/${PERMIT_ID}`]: () => ({
      ...held().details[PERMIT_ID],
      ...{ permit: permit(), partId: 'main', vehicleProfile: null, vehicleEdit: null },
    }),
    '/me': () => account().user,
  };
  const offline = (config) =>
    new (require('axios').AxiosError)('Network Error', 'ERR_NETWORK', config);
  async function adapter(config) {
    if (!server.isReachable) throw offline(config);
    const answer = config.url.endsWith('/convoy') ? alone : answers[config.url];
    const data = await Promise.resolve(answer(config)).catch(() => Promise.reject(offline(config)));
    return { status: config.url === '/trips' ? 204 : 200, headers: {}, config, data };
  }
  return Object.assign(server, { adapter });
}

/** How many values can be reached from an object. */
function weigh(value, seen = new Set()) {
  if (typeof value !== 'object' || value === null || seen.has(value)) return 1;
  seen.add(value);
  const isCollection = value instanceof Map || value instanceof Set;
  const parts = isCollection ? [...value.values()] : Object.values(value);
  return parts.reduce((sum, part) => sum + weigh(part, seen), 1);
}

afterEach(() => jest.useRealTimers());

test('ten hours on a locked Android phone', async () => {
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  const noted = jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = office(() => phone.app.store.getState());
  const phone = androidPhone(server.adapter);
  await phone.depart({ routePoints, conditions, maneuvers: [], roads: [] });
  phone.lock();

  const receiver = { inTunnel: false, batch: 1, waiting: [] };
  const at = (hours: number, seconds = 0) => hours * HOUR_S + seconds;
  const night = {
    [at(1, 100)]: () => (receiver.inTunnel = true),
    [at(1, 190)]: () => (receiver.inTunnel = false),
    [at(2)]: () => (receiver.batch = 5),
    [at(2, 900)]: () => (receiver.batch = 1),
    // The first announcement is due at 130 s.
    [at(3, 132)]: phone.ring,
    [at(3, 140)]: phone.hangUp,
    [at(4)]: phone.recreateActivity,
    [at(5)]: () => (phone.isWatcherDead = true),
    [at(5, 600)]: () => (phone.isWatcherDead = false),
    [at(6)]: () => ((server.isReachable = false), server.waiting[1]()),
    [at(6, 1_200)]: () => (server.isReachable = true),
    [at(6, 1_400)]: () => {
      server.change = { status: 'withdrawn' };
      server.waiting[0]({ cursor: 2, messages: [{ type: 'permitChanged', permitId: PERMIT_ID }] });
    },
    [at(7)]: phone.swipeAway,
    [at(8, 100)]: phone.kill,
    [at(8, 600)]: phone.open,
    [at(8, 610)]: phone.lock,
  };

  const sizes = [];
  for (let second = 0; second < at(10); second++) {
    night[second]?.();
    const { lat, lon } = placeAt(routePoints, second * SPEED_MPS);
    const fix = { t: Date.now(), lat, lon, accuracyM: 4, speedMps: SPEED_MPS, headingDeg: 0 };
    if (!receiver.inTunnel) receiver.waiting.push(fix);
    if (receiver.waiting.length >= receiver.batch) phone.receive(receiver.waiting.splice(0));
    await phone.wait(1_000, 500);
    if (second % HOUR_S !== HOUR_S - 1) continue;
    const { watchers, stateListeners, sounds, openEvents, keptCallbacks } = phone.process;
    expect([watchers.size, stateListeners.size, openEvents, keptCallbacks]).toEqual([1, 3, 0, 0]);
    expect(sounds.length).toBeLessThanOrEqual(2);
    expect(jest.getTimerCount()).toBeLessThanOrEqual(6);
    sizes.push(weigh([phone.app.activeTrip.get(), phone.app.store.getState()]));
  }

  // Each condition's words were heard to their end, and before its place.
  const secondOf = ({ atMs }) => (atMs - START_MS) / 1000;
  const heardAtS = (text: string) =>
    phone.heard.filter((each) => each.ended && each.text === text).map(secondOf);
  const late = conditions.filter(
    ({ text, chainageM }) => !(heardAtS(text)[0] + 1.5 <= chainageM / SPEED_MPS),
  );
  expect(late.map(({ id }) => id)).toEqual([]);
  expect(heardAtS('Auflage c36.')[0]).toBeGreaterThan(at(3, 140));
  // The tunnel was the only gap in the fixes.
  expect(
    heardAtS('GPS is weak. Places are now estimated.').map((s) => Math.floor(s / HOUR_S)),
  ).toEqual([1]);

  // The driver learnt of the kill at once, and of nothing else.
  const { atRisk } = require('@/locales/en/drive.json');
  expect(phone.notices.map(({ title }) => title)).toEqual([atRisk.title]);
  expect(heardAtS(atRisk.spoken)).toEqual([expect.closeTo(at(8, 106), -1.2)]);
  expect([phone.shownNotices.size, !!phone.process.service]).toEqual([0, true]);

  // The office has every event, and was without news only while the network was gone.
  const events = server.records.flatMap((record) => record.events);
  expect([...new Set(events.map(({ seq }) => seq))]).toEqual(
    phone.stored().events.map((_, seq) => seq),
  );
  expect(events.filter((event) => event.held)).toMatchObject([
    { conditionId: 'c36', delivery: 'spoken' },
  ]);
  const gapsS = server.records
    .slice(1)
    .map((record, i) => secondOf(record) - secondOf(server.records[i]));
  expect(gapsS.filter((gapS) => gapS > 45)).toEqual([expect.closeTo(1_275, -2.2)]);
  expect(heardAtS('The permit has been withdrawn. Stop safely.')).toEqual([
    expect.closeTo(at(6, 1_402), -0.7),
  ]);

  // What grows is the record of each condition. An hour has 12 of them, and 3,600 fixes.
  const growths = sizes.slice(1).map((size, hour) => size - sizes[hour]);
  expect(Math.max(...growths)).toBeLessThan(12 * 100);
  expect(phone.jobs).toBeLessThan(at(10) / 7);
  expect(noted.mock.calls.map(([what]) => what)).toEqual(['Could not switch the receiver:']);
}, 180_000);
