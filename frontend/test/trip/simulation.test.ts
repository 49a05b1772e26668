import { RATES, simulationPlayer } from '@/runtime/simulation/simulation-player';
import { VoiceQueue } from '@/runtime/speech/voice-queue';
import { wordingFor } from '@/runtime/speech/wording';
import { applyLanguage } from '@/i18n/instance';
import { fakeSpeaker } from '../voice/fake-speaker';
import { condition, planOf } from './road';

beforeAll(() => applyLanguage('en'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function play(plan, rate = 16) {
  const speaker = fakeSpeaker((text) => text.length * 70);
  const player = simulationPlayer(plan, {
    voice: new VoiceQueue(speaker),
    wording: () => wordingFor('en', 'metric'),
  });
  player.setRate(rate);
  player.play();
  const runTo = (chainageM) => {
    while (player.scene.get().view.chainageM < chainageM) jest.advanceTimersByTime(200);
  };
  const leadIns = () => speaker.texts().filter((text) => text.endsWith('bridge.'));
  return { player, speaker, runTo, leadIns };
}

test.each(RATES)('at %i× it fires at the same chainages, and waits for a long text', (rate) => {
  const text = 'Sehr langer Text. '.repeat(12).trim();
  const plan = planOf(condition('a', 1_000, { text }), condition('b', 1_100, { text }));
  const { player, runTo, leadIns } = play(plan, rate);
  runTo(1_500);
  expect(player.controls.get().announcedAtM.map(Math.round)).toEqual([700, 800, 950, 1_050]);
  expect(leadIns()).toEqual([300, 300, 50, 50].map((metres) => `In ${metres} metres, bridge.`));
});

test('scrubbing back re-arms, and scrubbing forward does not blurt', () => {
  const { player, speaker, runTo, leadIns } = play(
    planOf(condition('a', 1_000), condition('b', 2_000)),
  );
  runTo(1_200);
  player.seek(500);
  runTo(1_200);
  expect(leadIns()).toHaveLength(4);
  const said = speaker.texts().length;
  player.seek(2_500);
  runTo(3_500);
  expect(speaker.texts()).toHaveLength(said);
});

test.each([
  ['deviation', [/left the approved route/, /back on the route/]],
  ['tunnel', [/GPS is weak/, /GPS is back/]],
])('it can show a %s', (incident, patterns) => {
  const { player, speaker, runTo } = play(planOf());
  runTo(300);
  player.show(incident);
  runTo(3_000);
  expect(speaker.texts().slice(-2)).toEqual(
    patterns.map((pattern) => expect.stringMatching(pattern)),
  );
});
