import { LRUCache } from 'lru-cache';
import type { JunctionName } from '../../geo/roads';
import { foldWords, wordCost } from '../../geo/search/spelling';

/** What stands before a junction's name. */
export const JUNCTION_PREFIX = String.raw`(?:A[SKD]|ASt|ABK|ABD)(?![a-zäöüß])\.?|[Aa][skd](?= )|(?:Autobahn)?(?:[Aa]nschlu(?:ss|ß)(?:stellen?)?|[Aa]u[sf]fahrt|[Aa]bfahrt)(?!\p{L})|Anschl\.(?:-?[Ss]t(?:elle|\.))?|Autobahn(?:kreuz|dreieck)|(?:Kreuz|Dreieck)(?= +\p{Lu})|Kr\.(?= ?\p{Lu}\p{Ll})`;

/** Folded words that say what kind of junction it is. "Dr." folds as it does in a street's name. */
const KINDS: [RegExp, string][] = [
  [/^(as|ast|anschl|stelle|(autobahn)?(anschluss(stellen?)?|au[sf]fahrt|abfahrt))$/, 'exit'],
  [/^(ak|abk|kr|(autobahn)?kreuz)$/, 'cross'],
  [/^(ad|abd|dr|doktor|(autobahn)?dreieck)$/, 'fork'],
];
const FILLERS = new Set(['an', 'am', 'der', 'im', 'in', 'a', 'd', 'bei', 'nr']);
/** Number plates that are not made of their town's letters. */
const PLATES: Record<string, string> = {
  hh: 'hamburg',
  hb: 'bremen',
  hl: 'lubeck',
  hro: 'rostock',
  hgw: 'greifswald',
  hst: 'stralsund',
  hwi: 'wismar',
};
const MISFIT = { short: 0.1, slip: 0.3, unnamed: 0.6, unknown: 0.8, kind: 0.7, most: 1.45 };

interface Name {
  kind?: string;
  words: string[];
  number?: string;
}

const names = new LRUCache<string, Name>({ max: 100_000, memoMethod: (text) => parse(text) });

function parse(text: string): Name {
  const name: Name = { words: [] };
  for (const word of foldWords(text)) {
    const kind = KINDS.find(([pattern]) => pattern.test(word))?.[1];
    if (kind) name.kind = name.kind === undefined || name.kind === 'exit' ? kind : name.kind;
    else if (/^\d+[a-z]?$/.test(word)) name.number = word;
    else if (!FILLERS.has(word)) name.words.push(word);
  }
  return name;
}

/** "MA" for Mannheim, "HD" for Heidelberg, or "Mannh." */
const isShortFor = (short: string, long: string) =>
  PLATES[short] === long ||
  (short.length < long.length &&
    (short.length <= 3
      ? new RegExp(`^${[...short].join('.*')}`).test(long)
      : long.startsWith(short)));

/** Folding has taken the "e" out of "Oberauer". */
const withoutEnding = (adjective: string) => adjective.replace(/e?r$/, '');

/** "Viernheimer" for Viernheim, and "Bremer" for Bremen. */
const isAdjectiveOf = (adjective: string, town: string) =>
  [town, town.replace(/en?$/, ''), town.replace(/en$/, 'n')].includes(withoutEnding(adjective));

function wordMisfit(typed: string, mapped: string): number {
  if (typed === mapped || isAdjectiveOf(typed, mapped) || isAdjectiveOf(mapped, typed)) return 0;
  if (isShortFor(typed, mapped) || isShortFor(mapped, typed)) return MISFIT.short;
  const isSlip = [mapped, withoutEnding(mapped)].some((each) => wordCost(typed, each) === 1);
  return isSlip && typed.length > 4 ? MISFIT.slip : Infinity;
}

function namesMisfit(typed: string[], mapped: string[]): number {
  if (typed.join('') === mapped.join('')) return 0;
  const left = [...mapped];
  let [misfit, unknown, isTelling] = [0, 0, false];
  for (const word of typed) {
    const costs = left.map((each) => wordMisfit(word, each));
    const best = Math.min(...costs);
    if (best === Infinity) unknown++;
    else {
      const [match] = left.splice(costs.indexOf(best), 1);
      misfit += best;
      isTelling ||= best === 0 || Math.min(word.length, match!.length) > 3;
    }
  }
  // With a word unmatched on each side, it is another junction of the same town.
  if (!isTelling || (unknown > 0 && left.length > 0)) return Infinity;
  return misfit + unknown * MISFIT.unknown + left.length * MISFIT.unnamed;
}

/** A junction as permits write it: "AS MA-Seckenheim", "Weinheimer Kreuz" or "Ausfahrt 50". */
export function junctionName(words: string): JunctionName {
  const typed = parse(words);
  return {
    words,
    misfit({ name, number }) {
      if (typed.words.length === 0) return typed.number === number.toLowerCase() ? 0 : Infinity;
      const mapped = names.memo(name);
      const kind = mapped.kind ?? 'exit';
      // Crosses and forks are often called by each other's name.
      const kindMisfit = [typed.kind, kind].includes('exit') ? MISFIT.kind : MISFIT.slip;
      const misfit =
        namesMisfit(typed.words, mapped.words) + ((typed.kind ?? kind) === kind ? 0 : kindMisfit);
      return misfit <= MISFIT.most ? misfit : Infinity;
    },
  };
}
