import { placeAt } from '@otn/domain';
import { replaySteps, vehicleOf } from '@otn/guidance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sightingAt, vehicleAt } from '../../domain/test/convoy-support';
import { START, straight } from '../../guidance/test/support';
import english from '../locales/en.json';
import { ConvoyNews, Narrator, VoiceQueue, wordingFor } from '../src';
import { ModelledDevice } from '../src/model/modelled-device';

const wording = wordingFor('en', english, 'metric');
const SAYS = english.transport;
const DOES = {
  moves: {},
  stands: { stopped: true },
  rests: { course: 'resting', stopped: true },
  strays: { course: 'deviated' },
  standsAstray: { course: 'deviated', stopped: true },
  turnsBack: { course: 'wrongWay' },
  standsUnheard: { stopped: true, atMs: 0 },
} as const;
type Script = [does: keyof typeof DOES, seconds: number][];

/** An escort drives at 15 m/s while its transport acts out the script, and then moves on. */
function escort(script: Script, route = straight(3_000, [])) {
  const doings = script.flatMap(([does, seconds]) => Array(seconds).fill(DOES[does]));
  const fixes = Array.from({ length: 190 }, (_, s) => ({
    ...placeAt(route.points, 15 * s),
    ...{ t: START + 1000 * s, speedMps: 15, accuracyM: 3 },
  }));
  const speech = [];
  const device = new ModelledDevice((said) => speech.push(said));
  let state;
  const narrator = new Narrator({
    route,
    mode: 'escort',
    view: () => vehicleOf(route, state, device.now()),
    wording: () => wording,
    voice: new VoiceQueue(device, device),
  });
  const news = new ConvoyNews();
  for (const step of replaySteps(route, fixes)) {
    const nowMs = step.state.clock.now;
    device.runUntil(nowMs);
    state = step.state;
    narrator.narrate(step.events);
    const sighting = sightingAt(0, nowMs, doings[Math.floor((nowMs - START) / 1000)]);
    news.observe(narrator, vehicleAt('transport', sighting), nowMs);
  }
  const isNews = ({ text }) => Object.values(SAYS).includes(text);
  const told = speech.filter(isNews).map(({ text }) => text);
  return { told, guidance: speech.filter((said) => !isNews(said)) };
}

// prettier-ignore
test.each<[string, Script, string[]]>([
  ['a stop and its end, once each', [['moves', 10], ['stands', 60]], [SAYS.stopped, SAYS.moving]],
  ['only the departure of one that stood', [['stands', 20]], [SAYS.moving]],
  ['a deviation that was under way', [['strays', 20]], [SAYS.deviated, SAYS.returned]],
  [
    'each step of a deviation',
    [['moves', 10], ['strays', 10], ['standsAstray', 20], ['strays', 10]],
    [SAYS.deviated, SAYS.stoppedAstray, SAYS.deviated, SAYS.returned],
  ],
  ['a rest as one thing', [['moves', 10], ['rests', 20], ['stands', 20]], [SAYS.resting, SAYS.moving]],
  ['the wrong way', [['moves', 10], ['turnsBack', 20]], [SAYS.wrongWay, SAYS.moving]],
  [
    'little of stop-and-go',
    [['moves', 10], ['stands', 8], ['moves', 6], ['stands', 8], ['moves', 6], ['stands', 8]],
    [SAYS.stopped, SAYS.moving],
  ],
  ['nothing that is out of date', [['moves', 10], ['standsUnheard', 60]], []],
])('an escort is told %s', (_, script, told) => expect(escort(script).told).toEqual(told));

test('news neither cuts, drops nor delays a condition, and its last word is true', () => {
  const text = 'Das Bauwerk ist einzeln und in der Mitte der Fahrbahn zu befahren.';
  const doing = fc.constantFrom(...(Object.keys(DOES) as Script[0][0][]));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(doing, fc.integer({ min: 1, max: 15 })), { maxLength: 10 }),
      fc.uniqueArray(fc.integer({ min: 8, max: 44 }), { maxLength: 5 }),
      (script, places) => {
        const conditions = places
          .sort((a, b) => a - b)
          .map((place) => ({ chainageM: 50 * place, text, language: 'de' }));
        const route = straight(3_000, conditions);
        const { told, guidance } = escort(script, route);
        const alone = escort([], route).guidance;
        expect(guidance.map((said) => said.text)).toEqual(alone.map((said) => said.text));
        guidance.forEach(({ endT }, at) => expect(endT - alone[at].endT).toBeLessThan(250));
        expect([undefined, SAYS.moving, SAYS.returned]).toContain(told.at(-1));
      },
    ),
    { numRuns: 40 },
  );
});
