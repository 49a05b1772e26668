import { VoiceQueue, wordingFor } from '@otn/voice';
import english from '@otn/voice/locales/en.json';
import { setAlarm } from '@/lib/scheduler';
import { RATES, simulationPlayer } from '@/runtime/simulation/simulation-player';
import { condition, planOf } from './road';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function play(plan, rate = 16) {
  const said = [];
  let ending;
  const speaker = {
    texts: () => said,
    isOn: () => true,
    speak({ text }, report) {
      said.push(text);
      ending = setTimeout(() => report('spoken'), text.length * 70);
    },
    stop: () => clearTimeout(ending),
    tone() {},
    setBusy() {},
  };
  const wording = wordingFor('en', english, 'metric');
  const voice = new VoiceQueue(speaker, { now: () => Date.now(), after: setAlarm });
  const player = simulationPlayer(plan, { voice, wording: () => wording });
  player.setRate(rate);
  player.play();
  const runTo = (chainageM) => {
    while (player.scene.get().view.chainageM < chainageM) jest.advanceTimersByTime(200);
  };
  const leadIns = () => said.flatMap((text) => /^In \d+ metres(?=, bridge)/.exec(text) ?? []);
  return { player, speaker, runTo, leadIns };
}

test.each(RATES)('at %i× a condition at 1,000 m is spoken at 700 m and at 950 m', (rate) => {
  const { player, runTo, leadIns } = play(planOf(condition('a', 1_000)), rate);
  runTo(1_500);
  expect(player.controls.get().announcedAtM.map(Math.round)).toEqual([700, 950]);
  expect(leadIns()).toEqual(['In 300 metres', 'In 50 metres']);
});

test('at 1× the vehicle keeps real time, however much there is to say', () => {
  const text = 'Dies ist ein sehr langer Text. '.repeat(12).trim();
  const secondsTo = (plan) => {
    const since = Date.now();
    const { player, runTo } = play(plan, 1);
    runTo(1_500);
    player.close();
    return (Date.now() - since) / 1000;
  };
  const talkative = planOf(condition('a', 1_000, { text }), condition('b', 1_100, { text }));
  expect(secondsTo(talkative)).toBe(secondsTo(planOf()));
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
