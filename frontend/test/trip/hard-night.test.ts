import { androidPhone } from './phone';
import { condition, fixAt, planOf } from './road';

let phone;
beforeEach(() => (phone = androidPhone()));
afterEach(() => jest.useRealTimers());

const timesHeard = (words: RegExp) => phone.texts().filter((text) => words.test(text)).length;
const spoken = (key: string) => require('@otn/voice/locales/en.json')[key];

test('driving back along the route is warned of once, and is no deviation', async () => {
  await phone.depart(planOf());
  await phone.drive(0, 600);
  await phone.stand(600, 5);
  for (let atM = 590; atM > 200; atM -= 10) {
    await phone.deliver([{ ...fixAt(atM, 10), headingDeg: 180 }]);
    await phone.wait(1_000);
  }
  expect(phone.texts().slice(1)).toEqual([spoken('wrongWay')]);
  expect(phone.stored().guidance.deviationCount).toBe(0);
});

test('after five minutes without GPS the driver hears that estimating has stopped', async () => {
  await phone.depart(planOf(condition('near', 3_000), condition('far', 4_000)));
  await phone.drive(0, 200, { speedMps: 10 });
  await phone.wait(295_000);
  expect(phone.texts()).not.toContain(spoken('gpsGone'));
  await phone.wait(120_000);
  expect(phone.texts().at(-1)).toBe(spoken('gpsGone'));
  expect([timesHeard(/Auflage near/), timesHeard(/Auflage far/)]).toEqual([2, 0]);
});

test('a condition that is being read when a revision is taken is read again', async () => {
  const plan = planOf(condition('a', 1_000));
  await phone.depart(plan);
  await phone.drive(0, 720);
  expect(timesHeard(/Auflage a/)).toBe(0);
  phone.app.activeTrip.get().takeRevision(2, plan);
  await phone.drive(720, 900);
  expect(timesHeard(/Auflage a/)).toBe(1);
});

/** How many values can be reached from an object. */
function weigh(value, seen = new Set()) {
  if (typeof value !== 'object' || value === null || seen.has(value)) return 1;
  seen.add(value);
  const isCollection = value instanceof Map || value instanceof Set;
  const parts = isCollection ? [...value.values()] : Object.values(value);
  return parts.reduce((sum, part) => sum + weigh(part, seen), 1);
}

test('a trip holds no more after ten hours of fixes than after one', async () => {
  await phone.depart(planOf());
  const weights = [];
  for (let second = 1; second <= 36_000; second++) {
    jest.advanceTimersByTime(1_000);
    await phone.deliver([fixAt(second * 0.15, 0.15)]);
    if (second % 3_600 > 0) continue;
    weights.push(weigh([phone.app.activeTrip.get(), phone.app.store.getState()]));
    expect(jest.getTimerCount()).toBeLessThanOrEqual(2);
  }
  expect(phone.stored().guidance.progressM).toBeGreaterThan(5_300);
  expect(Math.max(...weights) - weights[0]).toBeLessThan(30);
}, 120_000);
