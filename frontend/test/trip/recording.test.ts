import { prepareRoute, replayTrack } from '@otn/guidance';
import { strFromU8, unzipSync } from 'fflate';
import { androidPhone, PERMIT_ID } from './phone';
import { condition, fixAt, planOf } from './road';

let phone;
beforeEach(() => (phone = androidPhone()));
afterEach(() => jest.useRealTimers());

const command = (type: string) => phone.app.activeTrip.get().guidance.command(type);

async function exported() {
  const path = await require('@/runtime/trip/recording').packRecording(phone.stored().id);
  const files = unzipSync(new Uint8Array(phone.disk.get(path)));
  const lines = (name: string) =>
    strFromU8(files[name])
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  return {
    bundle: lines('bundle.json')[0],
    track: lines('track.jsonl'),
    events: lines('events.jsonl'),
  };
}

test('an exported drive replays to the events that the driver had', async () => {
  await phone.depart(planOf(condition('a', 600)));
  await phone.drive(0, 700);
  command('pause');
  await phone.drive(700, 900, { offsetM: 60 });
  await phone.drive(900, 1_100, { offsetM: 230 });
  command('end');

  const { bundle, track, events } = await exported();
  const told = (list) => list.map(({ type, stage, state }) => stage ?? state ?? type);
  expect(told(events)).toEqual([
    ...['onRoute', 'advance', 'reminder', 'passed', 'paused', 'resumed', 'deviated', 'finished'],
  ]);
  expect(told([...replayTrack(prepareRoute(bundle), track)])).toEqual(told(events));
  expect(JSON.stringify(phone.records)).not.toContain('accuracyM');
});

test('a long trip keeps its newest fixes within 10 MB, until the next trip replaces them', async () => {
  await phone.depart(planOf());
  const { Recording } = require('@/runtime/trip/recording');
  const recording = new Recording(phone.stored().id, planOf(), 30);
  const fix = fixAt(0, 20);
  for (let hour = 0; hour < 30; hour++) {
    const fixes = Array.from({ length: 3_600 }, (_, s) => ({
      ...fix,
      t: 1_000 * (3_600 * hour + s),
    }));
    recording.add({ type: 'fixes', fixes, now: 3_600_000 * hour }, []);
  }
  await phone.wait(100);
  const stored = (): string => Buffer.concat([...phone.disk.values()]).toString();
  expect(stored().length).toBeLessThan(10e6);
  expect([stored().includes('"t":107999000'), stored().includes('"t":1000,')]).toEqual([
    true,
    false,
  ]);

  command('end');
  await phone.wait(1_000);
  await phone.app.startTrip(PERMIT_ID, 'transport');
  await phone.wait(100);
  expect(stored()).not.toContain('"t":107999000');
});
