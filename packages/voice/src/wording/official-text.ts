import type { Condition } from '@otn/domain';
import type { Phrase } from '../queue/message';
import { expandAbbreviations, tidy } from './abbreviations';

type Words = Pick<Condition, 'text' | 'language' | 'general'>;

const KM = String.raw`\d+(?:[.,+]\d+)?`;
const NODE = String.raw`\d{4} ?\d{3}[A-Z]?(?!\d)`;
const RANGE = String.raw` ?(?:[-–]|bis|nach|und|to) ?`;
/** A road's own kilometre, which follows its unit. A length comes before it: "2 km". */
const ROAD_KM = new RegExp(
  String.raw`(?:(?<!\p{L})(?:[Bb]ei|[Aa]b|[Vv]on|[Zz]wischen|[Aa]t|[Ff]rom) )?(?<![\p{L}\d]|\d )(?:\p{L}+-)?[Kk]m ?${KM}(?:${RANGE}(?:[Kk]m ?)?${KM})?`,
  'gu',
);
const NETWORK_NODES = new RegExp(
  String.raw`(?:(?<!\p{L})(?:[Vv]on|[Zz]wischen) )?(?<!\p{L})(?:V?NK|Netzknoten):? ?${NODE}(?:(?:${RANGE}|,? )(?:N?NK|Netzknoten)?:? ?${NODE})?`,
  'gu',
);
const STRUCTURE_NUMBER =
  /(?<=(?<!\p{L})(?:B[Ww]|Bauwerk|Brücke))(?:[- ]Nr\.?)?:? ?\d{4}[ -]?\d{3}(?: ?[A-Z](?!\p{L})|[ /-]\d(?= ?[,;:)|]|$))?(?!\d)/gu;

/**
 * What merely locates a condition is shown, not read: the voice says how far ahead it is. Where a
 * text names several kilometres, or has no place, they say what holds where, and stay.
 */
function withoutLocators({ text, general }: Words): string {
  if (general) return text;
  const located = tidy(text).replace(STRUCTURE_NUMBER, '').replace(NETWORK_NODES, '');
  const bare = located.match(ROAD_KM)?.length === 1 ? located.replace(ROAD_KM, '') : located;
  if (bare === tidy(text) || !/\p{L}/u.test(bare)) return text;
  return bare
    .replace(/\([\s,;]*\)/g, '')
    .replace(/(?:[,;|] *)+(?=[,;:.|)](?: |$)|$)/g, '')
    .replace(/^[\s,;:.|–-]+/, '');
}

/** After a word, not after an ordinal or an initial, and before a capital. */
const SENTENCE_END = /(?<=(?:\p{L}{3}|[)\d]\))[.!?]) (?=\p{Lu})/u;
/** Android refuses a long utterance without a word. A piece ends with a clause, or else a word. */
const PIECE = /.{1,240}$|.{1,239}[.,;:](?= )|.{1,240}(?= )|.{240}/gu;

const known = new WeakMap<Words, Phrase[]>();

/** The authority's words, a sentence a phrase, for the voice alone: the screen shows them untouched. */
export function officialPhrases(words: Words): readonly Phrase[] {
  const phrases =
    known.get(words) ??
    expandAbbreviations(withoutLocators(words), words.language)
      .split(SENTENCE_END)
      .flatMap((sentence) => sentence.match(PIECE) ?? [])
      .map((piece) => ({ text: piece.trim(), language: words.language }));
  known.set(words, phrases);
  return phrases;
}

/** Fewer letters than this make no sense on their own. */
const SHORTEST_REST = 18;

/**
 * Splits a sentence so that its first part `fits`: at a comma where that wastes little, else
 * before a word in lower case, which in German keeps a noun with its article. Null if none fits.
 */
export function splitToFit(text: string, fits: (part: string) => boolean): [string, string] | null {
  // A figure stays with its unit, and with the word before it, which may be "at most".
  const gaps = [...text.matchAll(/(?<!\d|\b(?:pro|per)) (?!\d|(?:pro|per) )/g)]
    .map(({ index }) => index)
    .filter((index) => text.length - index > SHORTEST_REST && fits(text.slice(0, index)));
  const longest = gaps.at(-1);
  if (longest === undefined) return null;
  const late = gaps.filter((index) => index > longest / 2).reverse();
  const at =
    late.find((index) => /[,;:]/.test(text[index - 1]!)) ??
    late.find((index) => /\p{Lu}\S* \p{Ll}$/u.test(text.slice(0, index + 2))) ??
    longest;
  return [text.slice(0, at), text.slice(at + 1)];
}
