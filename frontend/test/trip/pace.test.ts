import { androidPhone } from './phone';
import { condition, planOf } from './road';

afterEach(() => jest.useRealTimers());

const ratio = () => require('@/runtime/speech/voice').voice.pace.ratio('de');

test('the pace of a slow voice outlasts a restart, and a change of user', async () => {
  const phone = Object.assign(androidPhone(), { utteranceMs: 6_000 });
  await phone.depart(planOf(condition('a', 500, { text: 'Das Bauwerk ist mittig zu befahren.' })));
  await phone.drive(0, 600);
  const learned = ratio();
  expect(learned).toBeGreaterThan(1.2);

  phone.kill();
  phone.open();
  await phone.app.openStore();
  expect(ratio()).toBe(learned);

  await require('@/store/persistence').switchAccount(undefined);
  expect(ratio()).toBe(learned);
});
