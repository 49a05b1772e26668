import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { conditionSchema, rulesOf, unplacedCondition, withRules } from '../src';
import {
  confirmRules,
  parseClockTime,
  parseDates,
  typedDates,
  proposeFromWords,
  reword,
  rulesDoubt,
  withProposal,
} from '../src/proposing';
import { readWords } from '../src/proposing/propose';
import { ENGLISH, GERMAN } from './rule-corpus';
import { noted } from './rule-notation';

const notes = (condition: Parameters<typeof rulesOf>[0]) => rulesOf(condition).map(noted);
const WORDINGS = [...GERMAN, ...ENGLISH].map(([words]) => words);
const wording = fc.constantFrom(...WORDINGS);
const typed = (text: string) =>
  reword(unplacedCondition({ id: 'c', text: '', language: 'de' }), text);

describe('rules proposed from words', () => {
  it.each([...GERMAN, ...ENGLISH])('%s', (words, meant) => {
    const unclear = readWords(words).unclear.map((kind) => `?${kind}`);
    expect([...notes(proposeFromWords(words)), ...unclear].join(', ')).toBe(meant);
  });

  it.each([
    ['BW 6433-512 bei km 43,2 mit höchstens 5 km/h befahren', 'bridge'],
    ['In der Brückenstraße gilt Tempo 30', 'speed'],
    ['Ab km 43,2 den rechten Fahrstreifen benutzen', 'lane'],
    ['Vor dem Bahnübergang anhalten', 'stop'],
    ['Anhalten verboten', 'other'],
    ['Police escort, 7.5 km/h', 'escort'],
  ])('the category of %s', (words, category) =>
    expect(proposeFromWords(words).category).toBe(category),
  );

  it('do not depend on case, spacing, line breaks or how umlauts are encoded', () => {
    const gap = fc.constantFrom(' ', '  ', '\n', '\r\n', '\t', '\u00a0');
    fc.assert(
      fc.property(wording, gap, fc.boolean(), (words, space, shout) => {
        const pasted = words.replace(/(?<!-) /g, space).normalize('NFD');
        expect(proposeFromWords(shout ? pasted.toUpperCase() : pasted)).toEqual(
          proposeFromWords(words),
        );
      }),
    );
  });

  it('are the same when typed letter by letter, pasted or imported', () => {
    fc.assert(
      fc.property(wording, (text) => {
        const byLetter = [...text].reduce(
          (each, letter) => reword(each, each.text + letter),
          typed(''),
        );
        const imported = withProposal(unplacedCondition({ id: 'c', text, language: 'de' }));
        for (const condition of [byLetter, typed(text), imported]) {
          expect(notes(condition).sort()).toEqual(notes(proposeFromWords(text)).sort());
          expect(condition.category).toBe(proposeFromWords(text).category);
        }
      }),
      { numRuns: 40 },
    );
  });

  it('can always be stored, whatever the words', () => {
    const word = fc.oneof(
      fc.constantFrom(...WORDINGS.flatMap((words) => words.split(' '))),
      fc.nat(3000).map(String),
    );
    const stored = conditionSchema.pick({ category: true, rules: true, speedLimitKmh: true });
    fc.assert(
      fc.property(fc.array(word, { maxLength: 60, size: 'max' }), (words) => {
        const proposal = proposeFromWords(words.join(' '));
        expect(stored.parse(proposal)).toEqual(proposal);
      }),
      { numRuns: 500 },
    );
  });

  it('never tell a driver to stop where stopping is forbidden', () => {
    const place = fc.constantFrom('', 'auf dem Bauwerk ', 'im Tunnel und auf der Rampe ');
    const acts = fc.constantFrom('Anhalten', 'Bremsen und Anhalten', 'Anhalten oder Schalten');
    const ban = fc.constantFrom('verboten', 'ist untersagt', 'nicht erlaubt', 'ist zu unterlassen');
    const before = fc.constantFrom('', 'Alleinfahrt, ', 'Max. 5 km/h. ', 'Mittig fahren; ');
    fc.assert(
      fc.property(before, acts, place, ban, (lead, act, where, banned) => {
        const rules = notes(proposeFromWords(`${lead}${act} ${where}${banned}.`));
        expect(rules).toContain('noStopping');
        expect(rules).not.toContain('stopAndWait');
      }),
    );
  });
});

describe('confirming rules', () => {
  it('follows a corrected speed, and asks again', () => {
    const confirmed = confirmRules(typed('höchstens 30 km/h'));
    expect(rulesDoubt(confirmed)).toBeNull();
    const corrected = reword(confirmed, 'höchstens 5 km/h');
    expect(corrected.speedLimitKmh).toBe(5);
    expect(rulesDoubt(corrected)).toBe('rulesUnconfirmed');
  });

  it('doubts a rule against the words until a person confirms it', () => {
    const contradicting = { ...confirmRules(typed('höchstens 30 km/h')), text: 'höchstens 5 km/h' };
    expect(rulesDoubt(contradicting)).toBe('rulesDiffer');
    expect(rulesDoubt(confirmRules(contradicting))).toBeNull();
    expect(rulesDoubt(typed('Innerorts 30 km/h, sonst 50 km/h'))).toBe('rulesDiffer');
  });

  it('keeps what a person added or removed while other words change', () => {
    const edited = withRules(typed('Alleinfahrt, 30 km/h'), [
      { kind: 'speedLimit', kmh: 30 },
      { kind: 'gap', metres: 50 },
    ]);
    expect(notes(reword(edited, 'Alleinfahrt, 10 km/h'))).toEqual(['speedLimit:10', 'gap:50']);
  });

  it("keeps a table's own limit, and doubts it where the words differ", () => {
    const row = unplacedCondition({
      id: 'c',
      text: 'Mittig, 5 km/h',
      language: 'de',
      speedLimitKmh: 8,
    });
    expect(notes(withProposal(row))).toEqual(['lane:centre', 'speedLimit:8']);
    expect(rulesDoubt(withProposal(row))).toBe('rulesDiffer');
  });

  it('lets a condition from before there were rules stand, unless its limit contradicts it', () => {
    const old = (text: string) =>
      unplacedCondition({ id: 'c', text, language: 'de', speedLimitKmh: 30 });
    expect(rulesDoubt(old('Langsam und mittig fahren'))).toBeNull();
    expect(rulesDoubt(old('höchstens 5 km/h'))).toBe('rulesDiffer');
    expect(notes(reword(old('Mittig'), 'Mittig fahren'))).toEqual(['lane:centre', 'speedLimit:30']);
  });

  it('survives storing', () => {
    fc.assert(
      fc.property(wording, (text) => {
        const confirmed = confirmRules(typed(text));
        const { rules } = conditionSchema.parse({ ...confirmed, order: 0 });
        expect(rulesDoubt({ ...confirmed, rules })).toBeNull();
      }),
    );
  });
});

describe('typed times and dates', () => {
  it.each(['6', '06', '0600', '6.00', '6,00', '06:00 Uhr', '6h'])('%s is six', (text) =>
    expect(parseClockTime(text)).toBe('06:00'),
  );

  it.each(['1.7.-31.8.', '01.07 – 31.08', '1/7 to 31/8', '1. Juli bis 31. August'])('%s', (text) =>
    expect(parseDates(text)).toEqual([{ from: '07-01', to: '08-31' }]),
  );

  it('are read as they are written, and nothing else is', () => {
    const dates = [
      { from: '12-23', to: '01-02' },
      { from: '2027-02-14', to: '2027-02-14' },
    ];
    expect(parseDates(typedDates(dates))).toEqual(dates);
    expect(parseDates('2027-02-14')).toEqual([dates[1]]);
    expect([parseDates('im Sommer'), parseClockTime('abends')]).toEqual([null, undefined]);
  });
});
