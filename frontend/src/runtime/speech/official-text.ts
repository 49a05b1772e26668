import type { Condition } from '@otn/domain';
import type { Phrase } from './voice-queue';

type Expansion = [RegExp, string];

/** The abbreviation on its own, in its own case, and not as part of a word. */
const word = (pattern: string, spoken: string): Expansion => [
  new RegExp(`(?<![\\p{L}\\d])(?:${pattern})(?!\\p{L})`, 'gu'),
  ` ${spoken} `,
];
/** A unit is only one after a number: "5 t" is tonnes, a lone "t" is a letter. */
const unit = (symbol: string, spoken: string): Expansion => [
  new RegExp(`(?<=\\d)\\s?${symbol}(?![\\p{L}\\d/²³])`, 'gu'),
  ` ${spoken}`,
];
const kmh = (spoken: string): Expansion => [/(?<!\p{L})km ?\/ ?[hu](?!\p{L})/giu, ` ${spoken}`];

/** Languages that inflect a unit by its number are left to the voice, which knows their grammar. */
const EXPANSIONS: Record<string, Expansion[]> = {
  de: [
    kmh('Kilometer pro Stunde'),
    unit('t', 'Tonnen'),
    unit('m', 'Meter'),
    unit('km', 'Kilometer'),
    word('km', 'Kilometer'),
    word('BW', 'Bauwerk'),
    word('AS', 'Anschlussstelle'),
    word('AK', 'Autobahnkreuz'),
    word('AD', 'Autobahndreieck'),
    word('OD', 'Ortsdurchfahrt'),
    word('BAB', 'Bundesautobahn'),
    word('FR', 'Fahrtrichtung'),
    word('Ri\\.|Rtg\\.', 'Richtung'),
    word('Nr\\.', 'Nummer'),
    word('Str\\.', 'Straße'),
    word('z\\. ?B\\.', 'zum Beispiel'),
    word('bzw\\.', 'beziehungsweise'),
    word('[Gg]gf\\.', 'gegebenenfalls'),
    word('[Cc]a\\.', 'circa'),
    word('[Mm]ax\\.', 'maximal'),
    word('[Mm]ind\\.', 'mindestens'),
  ],
  en: [
    kmh('kilometres per hour'),
    unit('t', 'tonnes'),
    unit('m', 'metres'),
    unit('km', 'kilometres'),
  ],
  nl: [kmh('kilometer per uur')],
  fr: [kmh('kilomètres par heure')],
  it: [kmh('chilometri orari')],
  es: [kmh('kilómetros por hora')],
};

/** `de` for `de-AT`. Android finds a voice only by this. */
export const baseLanguage = (tag: string) => tag.split(/[-_]/)[0]!.toLowerCase();

export function expandAbbreviations(text: string, language: string): string {
  return (EXPANSIONS[baseLanguage(language)] ?? [])
    .reduce((expanded, [pattern, spoken]) => expanded.replace(pattern, spoken), text)
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,;:!?](?: |$))/g, '')
    .trim();
}

/**
 * Android refuses a long utterance without a word, and a text that is cut off goes on at the
 * start of a piece. A piece ends with a sentence where it can, or else with a word.
 */
const PIECE = /.{1,240}$|.{1,239}[.!?;](?= )|.{1,240}(?= )|.{240}/gu;

/** The authority's words, for the voice alone: the screen shows them untouched. */
export function officialPhrases({
  text,
  language,
}: Pick<Condition, 'text' | 'language'>): Phrase[] {
  const pieces = expandAbbreviations(text, language).match(PIECE) ?? [];
  return pieces.map((piece) => ({ text: piece.trim(), language }));
}
