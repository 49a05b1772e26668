import type { Place } from '@otn/domain';
import type { LonLat } from '../osm';
import type { PlaceEntry } from './places-file';
import { foldWords, isNumber, isTelling, withCompounds, wordCost } from './spelling';

const HINT_COST = 0.05;
const UNTYPED_WORD_COST = 0.1;
const UNKNOWN_NUMBER_COST = 0.8;
/** More than any typo. */
const UNKNOWN_WORD_COST = 1.6;
/** More than a street with its number: the right town comes before that street elsewhere. */
const OTHER_TOWN_COST = 4.5;

interface Reading {
  word: string;
  role: 'name' | 'hint' | 'unknown';
  cost: number;
}

const costIn = (known: string[], typed: string) =>
  Math.min(...known.map((word) => wordCost(typed, word)));

/** The number after the street's name, or else one that belongs to no other word, as in "Tor 2". */
function houseAmong(readings: Reading[], houses: Record<string, LonLat>, isTown: boolean) {
  const numbers = readings.flatMap((reading, index) => {
    const { word, role } = reading;
    const isHouse =
      role === 'unknown' && (/^\d{1,3}\D?$/.test(word) || (isNumber(word) && word in houses));
    return isHouse ? [{ reading, after: readings[index - 1]?.role }] : [];
  });
  const chosen =
    numbers.find(({ after }) => after === 'name') ??
    numbers.find(({ after }) => isTown || after !== 'unknown');
  return chosen?.reading;
}

/**
 * How well an entry answers the typed words, the lower the better. Words that fit nothing, such
 * as a firm's name, are passed over, but only where the entry's name was typed in full.
 * @param towns those of the words that name a town somewhere
 */
export function match(
  entry: PlaceEntry,
  typed: string[],
  towns: string[],
): (Place & { cost: number }) | undefined {
  const names = withCompounds(entry.names.split(' '));
  const hints = entry.hints.split(' ');
  const readings = typed.map((word): Reading => {
    const [asName, asHint] = [costIn(names, word), costIn(hints, word) + HINT_COST];
    if (asName < asHint) return { word, role: 'name', cost: asName };
    if (asHint < Infinity) return { word, role: 'hint', cost: asHint };
    const isSlight = isNumber(word) || !isTelling(word);
    const cost = towns.includes(word)
      ? OTHER_TOWN_COST
      : isSlight
        ? UNKNOWN_NUMBER_COST
        : UNKNOWN_WORD_COST;
    return { word, role: 'unknown', cost };
  });
  const naming = typed.some(isTelling) ? typed.filter(isTelling) : typed;
  if (naming.every((word) => costIn(names, word) === Infinity)) return undefined;

  const spoken = withCompounds(typed);
  const nameWords = foldWords(entry.name);
  const untyped = nameWords.filter((word) =>
    spoken.every(
      (one) => wordCost(one, word) === Infinity && !one.startsWith(word) && !one.endsWith(word),
    ),
  );
  // Towns go by their first word: "Lauf" for "Lauf an der Pegnitz".
  const isTown = entry.kind === 'settlement';
  const needed = isTown ? nameWords.slice(0, 1) : nameWords.filter(isTelling);
  const isNamed = needed.every((word) => spoken.some((one) => isSameWord(one, word)));
  if (!isNamed && readings.some(({ word, role }) => role === 'unknown' && isTelling(word))) {
    return undefined;
  }

  const houses: Record<string, LonLat> = typed.some(isNumber) ? JSON.parse(entry.houses) : {};
  const house = entry.kind === 'junction' ? undefined : houseAmong(readings, houses, isTown);
  const houseAt = house && houses[house.word];
  if (houseAt) house.cost = 0;
  const [lon, lat] = houseAt ?? [entry.lon, entry.lat];
  const name = houseAt ? `${entry.name} ${house.word}` : entry.name;
  return {
    label: entry.area ? `${name}, ${entry.area}` : name,
    lat,
    lon,
    ...(house && !houseAt && { missingHouseNumber: house.word }),
    cost:
      readings.reduce((sum, { cost }) => sum + cost, 0) +
      UNTYPED_WORD_COST * Math.min(2, untyped.length) -
      entry.importance / 2,
  };
}

/** Equal but for a typo, and not merely begun. */
const isSameWord = (typed: string, known: string) =>
  Math.abs(typed.length - known.length) <= 1 && wordCost(typed, known) <= 1;
