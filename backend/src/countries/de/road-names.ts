import type { Named } from '../../geo/roads';
import { JUNCTION_PREFIX, junctionName } from './junction-names';

const CLASSES: [RegExp, string][] = [
  [/^(bab\W*a?|(bundes)?autobahn\W*a?)/i, 'A'],
  [/^bundesstr(\.|aße|asse)\W*b?/i, 'B'],
  [/^land(es)?str(\.|aße|asse)\W*l?/i, 'L'],
  [/^kreisstr(\.|aße|asse)\W*(k(?!\p{L}))?/iu, 'K'],
  [/^staatsstr(\.|aße|asse)\W*(st)?/i, 'St'],
];
const CLASS_WORD = String.raw`BAB(?:[ -]?A)?|(?:Bundesa|A)utobahn(?: A)?|(?:Bundes|Landes|Kreis|Staats)str(?:\.|aße|asse)(?: (?:[BLK]|St))?`;
/** Bavaria's district roads carry the district's number plate: "LAU 14". */
const DISTRICT = String.raw`(?!A[SKD]|BW|NK|KM|KV|NR|TOR|WP|WEA|BF|VZ|ASB|VNK|NNK)[A-ZÄÖÜ]{2,3}s?`;

/** A road's number. It may have run into the word before or after it. */
export const ROAD_NUMBER = String.raw`(?:(?<![\p{Lu}\d])(?:${CLASS_WORD}|S[tT]\.?|[ABLKS]|${DISTRICT})|(?<![\p{L}\d])(?:st|[ablk]))[ -]?\d{1,4}(?!\d|[.,]\d)(?: ?[a-z](?![\p{L}.]| ?\d)|[A-Z](?!\p{L}| ?\d))?`;

const STREET_ENDING =
  /(str(\.|aße|asse)?|weg|allee|ring|damm|platz|gasse|ufer|chaussee|tangente|brücke|tunnel|pfad|steige?|anlage|spange)$/i;
const STREET_BEGINNING = /^(am|an|auf|im|in|zum|zur|hinter|unter) /i;
/** Words that lead to a name, though a few names begin with them: "Auf dem Berg". */
const LEAD_IN =
  /^((auf|über|ueber|via|weiter|geradeaus|dann|danach|bis|zu[rm]?|in|ab|abbiegen|einbiegen|folgen|entlang|und|die|den|das|der|dem|halten)(\s+|$))+/i;
const LEAD_OUT =
  /(\s+(abbiegen|einbiegen|folgen|weiter|geradeaus|bis|zu[rm]|auf|über|und|dann|die|der|in))+$/;
const PUNCTUATION = /^[\s,.:/()>-]+|[\s,:/(>-]+$/g;
/** Names of more words than this are not taken apart, since the ways to do so multiply. */
const MOST_WORDS = 200;
const LONGEST_NAME_WORDS = 7;

const isNumber = new RegExp(`^(?:${ROAD_NUMBER})$`, 'u');
const hasJunctionPrefix = new RegExp(`^(?:${JUNCTION_PREFIX})`, 'u');

/** "Bundesstraße 3" as the map has it. Saxony's state roads are "S", and Bavaria's "St". */
function numberLabels(number: string): string[] {
  const [pattern, letter] = CLASSES.find(([each]) => each.test(number)) ?? [];
  const label = pattern ? number.replace(pattern, `${letter} `) : number;
  return letter === 'St' ? [label, label.replace('St', 'S')] : [label];
}

function cutsOf(text: string, turn: Named['turn']): ReturnType<NonNullable<Named['cuts']>> {
  const gaps = [...text.matchAll(/\s*[,/]\s*|\s+-?\s*|-\s*|(?<=\p{Ll}\.?)(?=\p{Lu})/gu)];
  if (gaps.length > MOST_WORDS) return [];
  return gaps
    .slice(0, LONGEST_NAME_WORDS)
    .flatMap(({ 0: gap, index }) => {
      const head = namedOf(text.slice(0, index), turn);
      const tail = namedOf(text.slice(index + gap.length));
      return head && tail ? { head, tail, atPunctuation: /,|\s-|-\s/.test(gap) } : [];
    })
    .reverse();
}

/** A road or junction by the words for it, or nothing if they only lead to the next one. */
export function namedOf(typed: string, turn?: Named['turn']): Named | undefined {
  const whole = typed.replace(PUNCTUATION, '').replace(LEAD_OUT, '');
  const bare = whole.replace(LEAD_IN, '');
  if (!/[\p{L}\d]/u.test(bare)) return undefined;
  const words = /^\p{Lu}/u.test(whole) && !isNumber.test(bare) ? whole : bare;
  const named = { kind: 'named' as const, words, turn };
  if (isNumber.test(bare)) return { ...named, labels: numberLabels(bare), isRoad: true };
  const cuts = () => cutsOf(words, turn);
  if (hasJunctionPrefix.test(bare)) {
    return { ...named, labels: [], junction: junctionName(bare), cuts };
  }
  // Each of "auf Auf dem Berg", "Auf dem Berg 12" and "Dr.-Keller-Straße" may be the map's name.
  const starts = [...whole.matchAll(/(?<=^|\s)\S/g)].filter(
    ({ index }) => index <= whole.length - bare.length,
  );
  const labels = starts
    .map(({ index }) => whole.slice(index))
    .flatMap((label) => [label, label.replace(/\s*\d+\s?[a-z]?(\s?[-/]\s?\d+[a-z]?)?$/i, '')]);
  return {
    ...named,
    labels: [...new Set(labels)].filter(Boolean),
    isRoad: STREET_ENDING.test(labels.at(-1)!) || STREET_BEGINNING.test(words),
    ...(/^(dr|kr)\.|\b(kreuz|dreieck|kr\.|dr\.)$/i.test(bare) && { junction: junctionName(bare) }),
    cuts,
  };
}

/** One road under two names: "B36 (Casterfeldstraße)" or "B37/B38". */
export const alsoNamed = (road: Named, other: Named): Named => ({
  ...road,
  words: `${road.words} / ${other.words}`,
  labels: [...road.labels, ...other.labels],
  cuts: undefined,
});
