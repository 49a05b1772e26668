import { androidPhone } from './phone';
import { condition, planOf } from './road';

let phone;
beforeEach(() => (phone = androidPhone()));
afterEach(() => jest.useRealTimers());

/** The phone's clock starts on a Wednesday at 21:00 in Berlin. The route takes 7 minutes. */
const barredFrom = (from: string) => {
  const days = [1, 2, 3, 4, 5, 6, 7];
  const rules = [{ kind: 'drivingTime', mode: 'barred', roads: 'all', days, from, to: '06:00' }];
  return planOf(condition('times', 0, { general: true, rules }));
};
const warnings = () => phone.texts().filter((text) => /forbids driving/.test(text));
const recorded = () =>
  phone.records
    .flatMap(({ events }) => events)
    .filter(({ type }) => type === 'windowClosing' || type === 'barredTime');

test('a closing window and the barred span are spoken on a locked phone, and recorded', async () => {
  await phone.depart(barredFrom('21:02'));
  phone.locked = true;
  await phone.drive(0, 2_800);
  expect(warnings()).toEqual([
    expect.stringMatching(/^In 2 minutes/),
    expect.stringMatching(/Stop at a safe place/),
  ]);
  expect(recorded()).toMatchObject([
    { type: 'windowClosing', conditionId: 'times', minutesLeft: 2 },
    { type: 'barredTime', conditionId: 'times', speedKmh: expect.closeTo(72, 0) },
  ]);
  expect(phone.stored().guidance.status).toBe('onRoute');
});

test('a trip that fits its window hears nothing of it', async () => {
  await phone.depart(barredFrom('21:20'));
  await phone.drive(0, 600);
  expect([warnings(), recorded()]).toEqual([[], []]);
});

test('a restart repeats no warning', async () => {
  await phone.depart(barredFrom('21:05'));
  await phone.drive(0, 600);
  phone.launch();
  await phone.drive(600, 1_200);
  expect(warnings()).toHaveLength(1);
});
