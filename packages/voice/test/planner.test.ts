import { placeAt } from '@otn/domain';
import { replaySteps } from '@otn/guidance';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { START, straight } from '../../guidance/test/support';
import english from '../locales/en.json';
import { wordingFor } from '../src';
import { listen, rehearse } from '../src/model';
import { Reading } from '../src/narrator/reading';
import { Pace } from '../src/queue/pace';

const wording = wordingFor('en', english, 'metric');
const SENTENCES = [
  'Die Überfahrt ist nur einzeln und ohne jeden weiteren Verkehr auf dem gesamten Tragwerk zulässig.',
  'Rechts fahren.',
  'Der Gegenverkehr ist rechtzeitig anzuhalten, bis das Heck die Engstelle verlassen hat.',
  'Schäden sind sofort der Straßenmeisterei zu melden.',
];
const LONG = SENTENCES.join(' ');
const at = (chainageM: number, text = LONG, more = {}) => ({
  chainageM,
  text,
  language: 'de',
  ...more,
});

/** Drives a route at a speed that depends on the place. Phrases gain their true chainages. */
function drive(route: any, kmhAt: (m: number) => number, options = {}) {
  const truth = [0];
  while (truth.at(-1)! < route.lengthM) truth.push(truth.at(-1)! + kmhAt(truth.at(-1)!) / 3.6);
  const fixes = truth.slice(0, -1).map((m, s) => ({
    t: START + 1000 * s,
    ...placeAt(route.points, m),
    speedMps: (truth[s + 1] - (truth[s - 1] ?? -truth[1])) / 2,
    accuracyM: 3,
  }));
  const placeOf = (t: number) => {
    const s = Math.min((t - START) / 1000, truth.length - 1.001);
    return truth[Math.floor(s)] + (s % 1) * (truth[Math.ceil(s)] - truth[Math.floor(s)]);
  };
  const speech = [...listen(route, replaySteps(route, fixes), { wording, ...options })]
    .filter(({ type }) => type === 'speech')
    .map((said: any) => ({ ...said, fromM: placeOf(said.t), toM: placeOf(said.endT) }));
  const about = (id: string, language: string) =>
    speech.filter((said) => said.conditionId === id && said.language === language && !said.cut);
  return { speech, about };
}

function expectHeardInTime(route: any, { about }: ReturnType<typeof drive>) {
  for (const { id, chainageM, text } of route.conditions) {
    const words = about(id, 'de').filter(({ toM }) => toM <= chainageM);
    expect(words.map((said) => said.text).join(' ')).toContain(text);
    expect(about(id, 'en')[0].toM).toBeLessThanOrEqual(words[0].fromM);
  }
}

describe('a text that fits', () => {
  it.each([
    [80, SENTENCES[3]],
    [30, LONG],
    [5, LONG],
  ])('is heard at its two marks at %i km/h', (kmh, text) => {
    const { about } = drive(straight(1_200, [at(1_000, text)]), () => kmh);
    expect(about('a', 'en').map(({ fromM }) => Math.round(fromM))).toEqual([700, 950]);
  });
});

describe('a text that would be late', () => {
  it.each([60, 80])('begins as late as will do at %i km/h, and only once', (kmh) => {
    const route = straight(3_000, [at(2_500)]);
    const trip = drive(route, () => kmh);
    expectHeardInTime(route, trip);
    expect(trip.about('a', 'de').map(({ text }) => text)).toEqual(SENTENCES);
    expect(trip.about('a', 'de').at(-1).toM).toBeGreaterThan(2_300);
    expect(trip.about('a', 'en').at(-1).text).toBe('In 50 metres, condition.');
  });

  it('is in time with a voice half as fast, once that has spoken', () => {
    const route = straight(5_000, [at(1_000, SENTENCES[1]), at(4_500)]);
    expectHeardInTime(
      route,
      drive(route, () => 80, { slowness: 2 }),
    );
  });

  it('is not read minutes ahead at walking pace', () => {
    const route = straight(2_500, [at(2_400, LONG.repeat(2)), at(2_450)]);
    const { about } = drive(route, (m) => (m < 300 ? 60 - m / 5.5 : 5));
    expect(about('a', 'en')[0].fromM).toBeCloseTo(2_100, 0);
  });

  it('is in time for a driver who speeds up after walking pace', () => {
    const route = straight(2_200, [at(1_900, LONG.repeat(2)), at(2_000)]);
    const kmhAt = (m: number) => Math.min(80, 3.6 * Math.sqrt(2 + Math.max(0, m - 100)));
    const { about } = drive(route, kmhAt);
    expect(about('a', 'de').at(-1).toM).toBeLessThan(1_900);
    expect(about('b', 'de').at(-1).toM).toBeLessThan(2_000);
  });

  it('is said all the same where there is no room, and the rehearsal names it', () => {
    const route = straight(3_000, [at(60), at(2_000), at(2_100)]);
    expect(rehearse(route, wording)).toEqual([{ conditionId: 'a', overrunM: expect.any(Number) }]);
    expect(drive(route, () => 80).about('a', 'de')).toHaveLength(SENTENCES.length);
  });
});

it('hears every text out before its place among any turns, and cuts hardly anything', () => {
  const condition = fc.record({
    gapM: fc.integer({ min: 100, max: 900 }),
    sentences: fc.subarray(SENTENCES, { minLength: 1 }),
  });
  const turnsM = fc.array(fc.integer({ min: 80, max: 1_500 }), { maxLength: 25, size: 'max' });
  const sums = (gaps: number[], fromM: number) => gaps.map((gapM) => (fromM += gapM));
  fc.assert(
    fc.property(
      fc.array(condition, { minLength: 1, maxLength: 2 }),
      turnsM,
      fc.integer({ min: 30, max: 85 }),
      (texts, gaps, topKmh) => {
        const places = sums(
          texts.map(({ gapM }) => gapM),
          2_000,
        );
        const corners = sums(gaps, 0).filter((m) => m < 3_900);
        const route = straight(
          4_000,
          texts.map(({ sentences }, i) => at(places[i], sentences.join(' '))),
          corners.map((chainageM) => ({ chainageM, kind: 'left', road: 'Ringstraße' })),
        );
        const kmhAt = (m: number) =>
          Math.min(topKmh, ...corners.map((corner) => 3.6 * Math.sqrt(25 + Math.abs(corner - m))));
        const trip = drive(route, kmhAt);
        expectHeardInTime(route, trip);
        expect(trip.speech.filter(({ cut }) => cut).length).toBeLessThanOrEqual(2);
      },
    ),
    { numRuns: 60 },
  );
});

it('makes headway in a text that is cut off again and again', () => {
  const context: any = { wording: () => wording, view: () => ({ chainageM: 0 }), pace: new Pace() };
  const reading = new Reading(straight(900, [at(300, SENTENCES[0])]).conditions[0], context);
  const heard = [];
  for (let more = true, tries = 0; more && tries < 30; tries++) {
    const phrase: any = reading.next({ ms: Infinity, mustUse: () => false });
    const isHeard = context.pace.durationMs(phrase) < 3_500;
    if (isHeard) heard.push(phrase.text);
    more = reading.ended(isHeard ? 'over' : 'cut');
  }
  expect(heard.join(' ')).toBe(`In 300 metres, condition. ${SENTENCES[0]}`);
});

it('reads a bridge once before the braking point, and adds only a few words there', () => {
  const bridge = { category: 'bridge', speedLimitKmh: 5, rules: [{ kind: 'alone' }] };
  const route = straight(3_050, [at(3_000, LONG, bridge)]);
  const { speech } = drive(route, (m) => (m < 2_800 ? 60 : Math.max(5, 60 - (m - 2_800) / 3.4)));
  expect(speech.slice(1, -1).map(({ text }) => text.replace(/^In \d+ metres/, 'Ahead'))).toEqual([
    'Ahead, bridge. Cross alone, at most 5 kilometres per hour.',
    ...SENTENCES,
    'Slow down to 5 kilometres per hour.',
    'Ahead, bridge. Cross alone, at most 5 kilometres per hour.',
  ]);
});

it('shortens a last call that a turn would cut off', () => {
  const kinds = ['alone', 'noStopping', 'noBraking', 'noGearChange', 'noOvertaking'];
  const bridge = at(1_000, 'Auflage.', { rules: kinds.map((kind) => ({ kind })) });
  const route = straight(1_300, [bridge], [{ chainageM: 1_110, kind: 'keepLeft' }]);
  const { speech, about } = drive(route, () => 80);
  expect(speech.filter(({ cut }) => cut)).toEqual([]);
  expect(about('a', 'en').at(-1).text).toMatch(/^In \d+ metres, cross alone(, do not stop)?\.$/);
});

describe('what needs preparing', () => {
  const readyAtM = (kind: string, kmh: number, mode = 'transport') =>
    drive(straight(9_000, [at(8_000, 'Auflage.', { rules: [{ kind }] })]), () => kmh, { mode })
      .speech.filter(({ text }) => text.startsWith('Get ready.'))
      .map(({ fromM }) => 100 * Math.round(fromM / 100));

  it('is named a time ahead, not a distance', () => {
    expect(readyAtM('lowerLoad', 60)).toEqual([6_000]);
    expect(readyAtM('lowerLoad', 30)).toEqual([7_000]);
    expect(readyAtM('police', 60)).toEqual([3_000]);
  });

  it('includes crossing alone for the escort, who has to close the bridge', () => {
    expect(readyAtM('alone', 60)).toEqual([]);
    expect(readyAtM('alone', 60, 'escort')).toEqual([5_500]);
  });
});
