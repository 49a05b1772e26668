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
