import { expect, test, vi } from 'vitest';
import { inTurn, VoiceQueue } from '../src';
import { ModelledDevice } from '../src/model/modelled-device';
import { fakeSpeaker } from './fake-speaker';

function setUp() {
  const speaker = fakeSpeaker();
  const clock = new ModelledDevice(() => {});
  const queue = new VoiceQueue(speaker, clock);
  const deliveries = [];
  const message = (rank, texts, more = {}) => ({
    rank,
    ...inTurn(() => texts.map((text) => ({ text, language: 'en' }))),
    onDelivered: (delivery, held) =>
      deliveries.push(`${texts[0]}: ${delivery}${held ? ', held' : ''}`),
    ...more,
  });
  return { speaker, clock, queue, deliveries, message };
}

test('between two phrases the most pressing goes next, each rank in its own order', () => {
  const { speaker, queue, message } = setUp();
  queue.say(message('notice', ['talking']));
  queue.say(message('notice', ['notice']), message('lastCall', ['call']));
  queue.say(message('first', ['one']), message('first', ['two']));
  speaker.finishAll();
  expect(speaker.texts()).toEqual(['talking', 'call', 'one', 'two', 'notice']);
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
    ...['part 2', 'part 3', 'next'],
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

test('an utterance that never ends is given up', () => {
  const { speaker, clock, queue, deliveries, message } = setUp();
  queue.say(message('first', ['stuck']), message('first', ['next']));
  clock.runUntil(6_000);
  expect(speaker.stop).toHaveBeenCalledTimes(1);
  speaker.finishAll();
  clock.runUntil(Infinity);
  expect(deliveries).toEqual(['stuck: failed', 'next: spoken']);
});

test('a failing engine leaves a tone and a record, and holds nothing up', () => {
  const { speaker, queue, deliveries, message } = setUp();
  vi.spyOn(speaker, 'speak').mockImplementation(() => {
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

test('a warning lets a phrase end that is nearly over', () => {
  const { speaker, clock, queue, message } = setUp();
  queue.say(message('first', ['a phrase of about three seconds', 'more']));
  clock.runUntil(2_000);
  queue.say(message('urgent', ['turn'], { patienceMs: 1_000 }));
  speaker.finishAll();
  expect(speaker.stop).not.toHaveBeenCalled();
  expect(speaker.texts().slice(1)).toEqual(['turn', 'more']);
});

test('nothing is said during a phone call, and what waited is marked', () => {
  const { speaker, queue, deliveries, message } = setUp();
  queue.say(message('first', ['one']));
  queue.hold();
  queue.say(message('alarm', ['two']));
  expect([speaker.texts(), deliveries, queue.isBusy]).toEqual([['one'], [], false]);
  expect(speaker.tone).toHaveBeenCalledTimes(2);
  queue.release();
  speaker.finishAll();
  expect(deliveries).toEqual(['two: spoken, held', 'one: spoken, held']);
});

test('the audio opens ahead of what is expected, and closes if nothing comes', () => {
  const { speaker, clock, queue } = setUp();
  queue.expect(2_000);
  queue.say();
  expect(speaker.setBusy.mock.calls).toEqual([[true]]);
  clock.runUntil(2_000);
  expect(queue.isBusy).toBe(false);
});

test("it learns each voice's pace, and nothing from an utterance that was broken off", () => {
  const { speaker, clock, queue, message } = setUp();
  const text = 'x'.repeat(64);
  const usualMs = queue.pace.durationMs({ text, language: 'en' });
  for (const ratio of [1.5, 1.5, 0.01, 1.5, 1.5]) {
    queue.say(message('first', [text]));
    clock.runUntil(clock.now() + ratio * usualMs);
    speaker.finish();
  }
  expect(queue.pace.ratio('en')).toBeCloseTo(1.5, 1);
  expect(queue.pace.ratio('de')).toBeCloseTo(1.5, 1);
});
