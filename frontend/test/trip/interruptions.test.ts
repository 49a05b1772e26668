import { androidPhone } from './phone';
import { condition, planOf } from './road';

let phone;
beforeEach(async () => {
  phone = androidPhone();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await phone.depart(planOf(condition('a', 1_000)));
  await phone.drive(0, 200);
  phone.lock();
});
afterEach(() => jest.useRealTimers());

const timesHeard = () =>
  phone.heard.filter(({ text, ended }) => ended && text === 'Auflage a.').length;
const delivered = () => phone.stored().events.filter(({ type }) => type === 'delivered');
const notices = () => phone.notices.map(({ title }) => title);

test.each([400, 700, 720, 740])(
  'a call from %i m on gets a tone, and the condition is read when it ends',
  async (fromM) => {
    await phone.drive(200, fromM);
    phone.ring();
    await phone.drive(fromM, 820);
    expect([timesHeard(), delivered(), phone.tones > 0, phone.vibrations.length > 0]).toEqual([
      0,
      [],
      true,
      true,
    ]);
    phone.hangUp();
    await phone.drive(820, 940);
    expect(timesHeard()).toBe(1);
    expect(delivered()).toMatchObject([{ conditionId: 'a', delivery: 'spoken', held: true }]);
    expect(phone.audio.at(-1).interruptionMode).toBe('mixWithOthers');
  },
);

test('a kill that nothing recovers from sounds a notice within half a minute', async () => {
  await phone.drive(200, 600);
  phone.kill();
  await phone.wait(30_000);
  expect(notices()).toEqual(['Guidance has stopped']);

  phone.open();
  await phone.app.openStore();
  await phone.drive(600, 900);
  expect([timesHeard(), phone.shownNotices.size]).toEqual([1, 0]);
});

test('a process that the task brought back stays alive through a gap in the fixes', async () => {
  phone.kill();
  await phone.drive(200, 500);
  await phone.wait(20_000);
  expect([timesHeard(), notices()]).toEqual([1, ['Guidance may stop']]);
});

test('a trip that has ended leaves no notice behind', async () => {
  phone.app.activeTrip.get().guidance.command('end');
  await phone.wait(60_000);
  expect([notices(), phone.task]).toEqual([[], null]);
});

test.each([
  [true, 1_000],
  [false, 10_000],
])(
  'with location always: %s, a dead watcher is stood in for every %i ms',
  async (allowsAlways, intervalMs) => {
    Object.assign(phone, { allowsAlways, isWatcherDead: true });
    await phone.drive(200, 940);
    expect([phone.task.timeInterval, !!phone.process.service, timesHeard()]).toEqual([
      intervalMs,
      true,
      1,
    ]);
    phone.isWatcherDead = false;
    await phone.drive(940, 1_000);
    expect(phone.task.timeInterval).toBe(10_000);
  },
);

test('a clock that is set back holds up no alarm', async () => {
  const ring = jest.fn();
  require('@/lib/scheduler').setAlarm(2_000, ring);
  jest.setSystemTime(Date.now() - 3_600_000);
  await phone.wait(2_000);
  expect(ring).toHaveBeenCalledTimes(1);
});
