import { RULE_KINDS } from '@otn/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import german from '../locales/de.json';
import english from '../locales/en.json';
import { wordingFor } from '../src';
import { expandAbbreviations } from '../src/wording/abbreviations';
import { officialPhrases, splitToFit } from '../src/wording/official-text';

const en = wordingFor('en', english, 'metric');
const de = wordingFor('de', german, 'metric');
const miles = wordingFor('en', english, 'imperial');
const at = (fields: object): any => ({ chainageM: 3_000, category: 'other', ...fields });

describe('an instruction', () => {
  const bridge = at({
    category: 'bridge',
    endChainageM: 3_120,
    speedLimitKmh: 5,
    rules: [{ kind: 'lane', lane: 'centre' }, { kind: 'alone' }],
  });
  const rules = 'Cross alone, drive in the middle, at most 5 kilometres per hour';

  test.each([
    [2_700, `In 300 metres, bridge. ${rules}, for 120 metres.`],
    [2_000, `In 1 kilometre, bridge. ${rules}, for 120 metres.`],
    [2_995, `Now, bridge. ${rules}, for 120 metres.`],
    [3_060, `In force here, bridge. ${rules}, for 60 metres.`],
    [3_200, `200 metres back, bridge. ${rules}.`],
    [undefined, `Bridge. ${rules}, for 120 metres.`],
  ])('at %s m', (vehicleM, text) => {
    expect(en.instruction(bridge, vehicleM)).toEqual({ text, language: 'en' });
  });

  test("is in the driver's language and units, and never rounds a limit up", () => {
    const lower = at({ rules: [{ kind: 'lowerLoad', metres: 4.2 }] });
    expect(de.instruction(lower, 1_500).text).toBe(
      'In 1,5 Kilometern, Ladung auf 4,2 Meter absenken.',
    );
    expect(miles.instruction(at({ speedLimitKmh: 30 }), 2_700).text).toBe(
      'In 330 yards, at most 18 miles per hour.',
    );
  });

  test('says once that a condition has no rule', () => {
    const lane = at({ category: 'lane' });
    expect(en.instruction(lane, 2_700).text).toBe(
      "In 300 metres, lane rule. Read the permit's words.",
    );
    expect(en.briefInstruction(lane, 2_950).text).toBe('In 50 metres, lane rule.');
  });

  test.each(RULE_KINDS.filter((kind) => kind !== 'speedLimit'))('has words for %s', (kind) => {
    const condition = at({ rules: [{ kind, metres: 4, lane: 'two', sign: 'danger' }] });
    for (const wording of [en, de]) {
      expect(wording.instruction(condition).text).toMatch(/^\p{Lu}?[\p{L}\d ]+\.$/u);
    }
  });
});

describe('a turn', () => {
  const lanes = (pattern: string) => [...pattern].map((c) => ({ arrows: [], follows: c === 'x' }));
  const exit: any = { kind: 'exitRight', exitNumber: '49b', road: 'B 14', sign: 'Lauf' };

  test('names its road, sign and lanes early, and is short when imminent', () => {
    expect(en.turn({ ...exit, lanes: lanes('..x') }, 800, { names: true, lanes: true }).text).toBe(
      'In 800 metres, take the exit on the right, exit 49b, onto B 14, towards Lauf. Use the right lane.',
    );
    const following: any = { kind: 'roundabout', roundaboutExit: 2 };
    expect(en.turn(exit, 100, { following }).text).toBe(
      'In 100 metres, take the exit on the right, then at the roundabout take the second exit.',
    );
  });

  test('says which road to stay on at a fork', () => {
    const fork: any = { kind: 'keepLeft', stay: true, road: 'A 6' };
    expect(en.turn(fork, 600, { names: true }).text).toBe(
      'In 600 metres, keep left, stay on the A 6.',
    );
    expect(de.turn({ ...fork, kind: 'straight' }, 0, {}).text).toBe('Jetzt, auf der A 6 bleiben.');
  });

  test.each([
    ['xx.', 'Use the 2 left lanes.'],
    ['.x.', 'Use the middle lane.'],
    ['.x..', 'Use lane 2 from the left.'],
    ['.xx..', 'Use lanes 2 to 3 from the left.'],
    ['xxx', ''],
    ['x.x', ''],
    ['...', ''],
  ])('lanes %s', (pattern, text) => {
    expect(en.laneAdvice({ ...exit, lanes: lanes(pattern) })).toBe(text);
  });
});

describe('the official words', () => {
  const read = (text: string, general = false) =>
    officialPhrases({ text, language: 'de', general }).map((phrase) => phrase.text);

  test.each([
    ['BW 12 mit max. 5km/h befahren.', 'Bauwerk 12 mit maximal 5 Kilometer pro Stunde befahren.'],
    ['Mit 5 km/Std. befahren', 'Mit 5 Kilometer pro Stunde befahren'],
    ['Nur 5 km/Std. Nicht halten.', 'Nur 5 Kilometer pro Stunde. Nicht halten.'],
    ['Nur 30 KM/H', 'Nur 30 Kilometer pro Stunde'],
    ['Mo.-Fr. 22.00-06.00 Uhr', 'Montag bis Freitag 22 Uhr bis 6 Uhr'],
    ['Sa. u. So. ab 8:30 Uhr', 'Samstag und Sonntag ab 8 Uhr 30'],
    ['Mo - Do von 06.00 Uhr bis 08.30 Uhr', 'Montag bis Donnerstag von 6 Uhr bis 8 Uhr 30'],
    ['Bahnhofstr. bis Ulmer Str. 4', 'Bahnhofstraße bis Ulmer Straße 4'],
    [
      'Lkw-Überholverbot, 25-50 m zu LKW',
      'Lastkraftwagen-Überholverbot, 25 bis 50 Meter zu Lastkraftwagen',
    ],
    [
      'A6 ab AS Lauf, 40 t, 48 Std. vorher',
      'A 6 ab Anschlussstelle Lauf, 40 Tonnen, 48 Stunden vorher',
    ],
    [
      'Unter 110 min. 1 Std. und 30 Min. vorher',
      'Unter 110 mindestens eine Stunde und 30 Minuten vorher',
    ],
    ['So fahren: ASPHALT, GAS, 2 m², Africa.', 'So fahren: ASPHALT, GAS, 2 m², Africa.'],
  ])('%s', (text, spoken) => {
    expect(expandAbbreviations(text, 'de-DE')).toBe(spoken);
  });

  test('of another language keep what would be a German abbreviation', () => {
    expect(expandAbbreviations('AS shown, 5 km/h', 'en')).toBe('AS shown, 5 kilometres per hour');
  });

  test.each([
    ['A 6, BW 6417208, km 560,3 - 560,6: allein fahren.', 'A 6, Bauwerk: allein fahren.'],
    ['Bei km 3,5 rechts fahren.', 'rechts fahren.'],
    ['Engstelle (von NK 6417001 nach NK 6417045A), mittig.', 'Engstelle, mittig.'],
    ['Auf 2 km 30 km/h.', 'Auf 2 Kilometer 30 Kilometer pro Stunde.'],
    ['Ab km 3 rechts, ab km 4 links.', 'Ab Kilometer 3 rechts, ab Kilometer 4 links.'],
    ['km 3,5', 'Kilometer 3,5'],
  ])('leave out what only locates: %s', (text, spoken) => {
    expect(read(text).join(' ')).toBe(spoken);
  });

  test('of a general condition keep their kilometres', () => {
    expect(read('Rast bei km 12.', true)).toEqual(['Rast bei Kilometer 12.']);
  });

  test('are read a sentence at a time', () => {
    expect(read('Ab 1. Juli z. B. Nr. 4 nutzen. Abstand 25 m. Nie halten!')).toEqual([
      'Ab 1. Juli zum Beispiel Nummer 4 nutzen.',
      'Abstand 25 Meter.',
      'Nie halten!',
    ]);
  });

  test('lose no letter, however long they are and wherever they are split', () => {
    const parts = fc.constantFrom('Ein', 'Satz.', 'ohne', 'Ende,', '\n', '17', 'x'.repeat(300));
    const letters = (text: string) => text.replace(/\s/g, '');
    fc.assert(
      fc.property(fc.array(parts, { maxLength: 400, size: 'max' }), fc.nat(100), (words, most) => {
        const pieces = read(words.join(' ')).flatMap(
          (piece) => splitToFit(piece, (part) => part.length <= most) ?? piece,
        );
        expect(pieces.every(({ length }) => length > 0 && length <= 240)).toBe(true);
        expect(letters(pieces.join(''))).toBe(letters(words.join('')));
      }),
    );
  });

  test('is not split between a limit and its figure', () => {
    const text = 'Überfahrt mit maximal 10 Kilometer pro Stunde auf der linken Spur.';
    expect(splitToFit(text, ({ length }) => length <= 24)).toEqual([
      'Überfahrt',
      'mit maximal 10 Kilometer pro Stunde auf der linken Spur.',
    ]);
  });
});
