import { androidPhone } from './phone';
import { condition, fixAt, planOf } from './road';

let phone;
beforeEach(() => (phone = androidPhone()));
afterEach(() => jest.useRealTimers());

const WARNING = 'Warning. You have left the approved route. Stop safely.';
const warnings = () => phone.texts().filter((text) => text === WARNING).length;
const recorded = () => phone.stored().events.map(({ type }) => type);

async function parkBeside(atM: number, offsetM: number, seconds: number) {
  for (let second = 0; second < seconds; second++) {
    await phone.deliver([fixAt(atM, 0, offsetM)]);
    await phone.wait(1_000);
  }
}

test('a deviation is said every 30 s, and what it bypassed is named', async () => {
  await phone.depart(planOf(condition('a', 1_000)));
  await phone.drive(0, 200);
  await phone.drive(200, 1_600, { offsetM: 60 });
  expect(warnings()).toBe(3);
  expect(phone.vibrations).toHaveLength(3);
  await phone.drive(1_600, 1_800);
  expect(phone.texts()).toContainEqual(
    expect.stringMatching(/^You missed 1 condition\. 6\d0 metres back, bridge\.$/),
  );
});

test('a wrong turn is said before it is a deviation', async () => {
  const points = [fixAt(300, 0), fixAt(500, 0, 60)];
  await phone.depart({ ...planOf(), sideRoads: [{ chainageM: 300, points }] });
  await phone.drive(0, 300);
  for (let atM = 300; atM <= 400; atM += 20) {
    await phone.deliver([{ ...fixAt(atM, 20, 0.3 * (atM - 300)), headingDeg: 17 }]);
    await phone.wait(1_000);
  }
  expect(phone.texts().at(-1)).toBe('Wrong turn. Stop safely.');
  expect(phone.stored().guidance.deviationCount).toBe(0);
});

test('reopened off the route, the warning is given again', async () => {
  await phone.depart(planOf());
  await phone.drive(0, 200);
  await parkBeside(200, 60, 12);
  phone.launch();
  await parkBeside(200, 60, 12);
  expect(warnings()).toBe(2);
});

test('Rest at standstill marks the deviation as a rest in the record', async () => {
  await phone.depart(planOf());
  await phone.drive(0, 200);
  await parkBeside(200, 60, 12);
  phone.app.activeTrip.get().guidance.command('pause');
  expect(recorded().slice(-3)).toEqual(['deviated', 'paused', 'restStop']);
});
