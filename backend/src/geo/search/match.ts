import type { Place } from '@otn/domain';
import type { PlaceEntry } from './gazetteer';
import { foldWords, isNumber, wordCost } from './spelling';

const UNKNOWN_NUMBER_COST = 0.8;
const UNTYPED_WORD_COST = 0.1;

/** Each word, and each two neighbours written as one: "Markt Platz" is also "Marktplatz". */
const withCompounds = (words: string[]) => [
  ...words,
  ...words.slice(1).map((word, index) => words[index] + word),
];

const costIn = (known: string[], typed: string) =>
  Math.min(...known.map((word) => wordCost(typed, word)));

/**
 * How well an entry answers the typed words, the lower the better. Every word must fit, and one
 * of them the name. A number that is no part of the name is a house; an unknown one gives the street.
 */
export function match(entry: PlaceEntry, typed: string[]): (Place & { cost: number }) | undefined {
  const [names = [], hints = []] = entry.terms.split('|').map((words) => words.trim().split(' '));
  const knownNames = withCompounds(names);
  let cost = 0;
  let fitsName = false;
  let house: string | undefined;
  for (const word of typed) {
    const asName = costIn(knownNames, word);
    if (asName > 0 && !house && Object.hasOwn(entry.houses, word)) {
      house = word;
      continue;
    }
    const best = Math.min(asName, costIn(hints, word) + 0.05);
    if (best === Infinity && !isNumber(word)) return undefined;
    cost += best === Infinity ? UNKNOWN_NUMBER_COST : best;
    fitsName ||= asName < Infinity && (word !== 'strasse' || typed.length === 1);
  }
  if (!fitsName) return undefined;

  const spoken = withCompounds(typed);
  const untyped = foldWords(entry.name).filter((word) =>
    spoken.every((one) => wordCost(one, word) === Infinity && !one.includes(word)),
  );
  const [lon, lat] = house ? entry.houses[house]! : [entry.lon, entry.lat];
  const name = house ? `${entry.name} ${house}` : entry.name;
  return {
    label: entry.area ? `${name}, ${entry.area}` : name,
    lat,
    lon,
    cost: cost + UNTYPED_WORD_COST * Math.min(2, untyped.length) - entry.importance / 2,
  };
}
