import { expandAbbreviations, officialPhrases } from '@/runtime/speech/official-text';
import { wordingFor } from '@/runtime/speech/wording';
import { applyLanguage } from '@/i18n/instance';
import { condition } from '../trip/road';

beforeAll(async () => {
  await applyLanguage('de');
  await applyLanguage('en');
});

const bridge = condition('a', 3_000, { endChainageM: 3_120, speedLimitKmh: 5 });

test.each([
  ['en', 'metric', 2_700, 'In 300 metres, bridge, 5 kilometres per hour for 120 metres.'],
  ['en', 'metric', 2_000, 'In 1 kilometre, bridge, 5 kilometres per hour for 120 metres.'],
  ['en', 'metric', 2_995, 'Now, bridge, 5 kilometres per hour for 120 metres.'],
  ['en', 'metric', 3_060, 'In force here, bridge, 5 kilometres per hour for 60 metres.'],
  ['en', 'metric', 3_200, '200 metres back, bridge, 5 kilometres per hour.'],
  ['en', 'imperial', 2_700, 'In 330 yards, bridge, 3 miles per hour for 130 yards.'],
  ['de', 'metric', 1_500, 'In 1,5 Kilometern, Brücke, 5 Kilometer pro Stunde auf 120 Metern.'],
])('a lead-in in %s, %s, at %i m', (language, units, vehicleM, text) => {
  expect(wordingFor(language, units).leadIn(bridge, vehicleM)).toEqual({ text, language });
});

test('a limit in miles per hour is never rounded up', () => {
  expect(wordingFor('en', 'imperial').speed(30)).toBe('18 miles per hour');
});

test('an early turn names its road and sign, and an imminent one is short', () => {
  const { turn } = wordingFor('en', 'metric');
  const exit = { chainageM: 0, kind: 'exitRight', exitNumber: '49b', road: 'B 14', sign: 'Lauf' };
  expect(turn(exit, 800, false).text).toBe(
    'In 800 metres, take the exit on the right, exit 49b, onto B 14, towards Lauf.',
  );
  expect(turn(exit, 100, true, { kind: 'roundabout', roundaboutExit: 2 }).text).toBe(
    'In 100 metres, take the exit on the right, then at the roundabout take the second exit.',
  );
});

test.each([
  ['BW 12 mit max. 5km/h befahren.', 'Bauwerk 12 mit maximal 5 Kilometer pro Stunde befahren.'],
  [
    'Ab AS Lauf, bei km 3,5: 50 m Abstand, 40 t.',
    'Ab Anschlussstelle Lauf, bei Kilometer 3,5: 50 Meter Abstand, 40 Tonnen.',
  ],
  ['ASPHALT, GAS, 3 Tage, 5 min, 2 m², Africa.', 'ASPHALT, GAS, 3 Tage, 5 min, 2 m², Africa.'],
])('the voice expands %s', (text, spoken) => {
  expect(expandAbbreviations(text, 'de-DE')).toBe(spoken);
});

test("another language's text keeps what would be a German abbreviation", () => {
  expect(expandAbbreviations('AS shown, 5 km/h', 'en')).toBe('AS shown, 5 kilometres per hour');
});

test.each(['Ein Satz mit Punkt.\n', 'ohne Punkt ', 'x'])(
  'a long text of %j loses no letter',
  (part) => {
    const text = part.repeat(4_000 / part.length);
    const pieces = officialPhrases({ text, language: 'de' }).map((phrase) => phrase.text);
    expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThanOrEqual(240);
    expect(pieces.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  },
);
