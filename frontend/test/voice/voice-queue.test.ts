import { ringDueAlarms } from '@/lib/scheduler';
import { VoiceQueue } from '@/runtime/speech/voice-queue';
import { fakeSpeaker } from './fake-speaker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp() {
  const speaker = fakeSpeaker();
  const queue = new VoiceQueue(speaker);
  const deliveries = [];
  const message = (rank, texts, more = {}) => ({
    rank,
    compose: () => texts.map((text) => ({ text, language: 'en' })),
    onDelivered: (delivery) => deliveries.push(`${texts[0]}: ${delivery}`),
    ...more,
  });
  return { speaker, queue, deliveries, message };
}

test('first hearings come before reminders and notices, each in its own order', () => {
  const { speaker, queue, message } = setUp();
  queue.say(message('notice', ['talking']));
  queue.say(message('notice', ['notice']), message('reminder', ['reminder']));
  queue.say(message('first', ['one']), message('first', ['two']));
  speaker.finishAll();
  expect(speaker.texts()).toEqual(['talking', 'one', 'two', 'reminder', 'notice']);
  expect(speaker.stop).not.toHaveBeenCalled();
  expect(speaker.setBusy.mock.calls).toEqual([[true], [false]]);
});

test('a deviation cuts in mid-sentence, and what was cut off is said again', () => {
  const { speaker, queue, deliveries, message } = setUp();
  queue.say(
    message('first', ['lead-in', 'part 1', 'part 2', 'part 3']),
    message('first', ['next']),
  );
  speaker.finish();
  speaker.finish();
  const cutOff = speaker.utterances.at(-1);
  queue.say(message('alarm', ['deviation']));
  expect(speaker.stop).toHaveBeenCalledTimes(1);
  cutOff.report('failed');
  speaker.finishAll();
  expect(speaker.texts().slice(2)).toEqual([
    ...['part 2', 'deviation'],
    ...['lead-in', 'part 2', 'part 3', 'next'],
  ]);
  expect(deliveries).toEqual(['deviation: spoken', 'lead-in: spoken', 'next: spoken']);
});

test('"back on the route" is not said again after the deviation that cut it off', () => {
  const { speaker, queue, message } = setUp();
  queue.say(message('first', ['returned'], { topic: 'route' }));
  queue.say(message('alarm', ['deviated'], { topic: 'route' }));
  speaker.finishAll();
  expect(speaker.texts()).toEqual(['returned', 'deviated']);
});

test('one urgent message does not cut off another, but an alarm does', () => {
  const { speaker, queue, message } = setUp();
  queue.say(message('urgent', ['turn']));
  queue.say(message('urgent', ['slow down']));
  expect(speaker.texts()).toEqual(['turn']);
  queue.say(message('alarm', ['wrong way']));
  speaker.finishAll();
  expect(speaker.texts()).toEqual(['turn', 'wrong way', 'turn', 'slow down']);
});

test('an utterance that never ends is given up, also with timers frozen', () => {
  const { speaker, queue, deliveries, message } = setUp();
  queue.say(message('first', ['stuck']), message('first', ['next']));
  jest.setSystemTime(Date.now() + 10_000);
  ringDueAlarms();
  expect(speaker.stop).toHaveBeenCalledTimes(1);
  speaker.finishAll();
  jest.runAllTimers();
  expect(deliveries).toEqual(['stuck: failed', 'next: spoken']);
});

test('a failing engine leaves a tone and a record, and holds nothing up', () => {
  const { speaker, queue, deliveries, message } = setUp();
  jest.spyOn(speaker, 'speak').mockImplementation(() => {
    throw new Error('no engine');
  });
  queue.say(message('first', ['one', 'text']), message('first', ['two']));
  expect(deliveries).toEqual(['one: failed', 'two: failed']);
  expect(speaker.tone).toHaveBeenCalledTimes(2);
  expect(queue.isBusy).toBe(false);
});

test('with the voice off a tone remains, and the record says so', () => {
  const { speaker, queue, deliveries, message } = setUp();
  speaker.isOn = () => false;
  queue.say(message('first', ['one']));
  expect(speaker.texts()).toEqual([]);
  expect(speaker.tone).toHaveBeenCalledTimes(1);
  expect(deliveries).toEqual(['one: voiceOff']);
});

test('a newer message on a topic replaces a waiting one, and an owner withdraws only its own', () => {
  const { speaker, queue, message } = setUp();
  const owner = {};
  queue.say(message('first', ['preview'], { owner }), message('first', ['more'], { owner }));
  queue.say(message('notice', ['lost'], { topic: 'gps' }));
  queue.say(message('notice', ['found'], { topic: 'gps' }));
  queue.withdraw(owner);
  speaker.finishAll();
  expect(speaker.texts()).toEqual(['preview', 'found']);
});
