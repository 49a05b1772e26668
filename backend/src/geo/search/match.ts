import type { Place } from '@otn/domain';
import type { LonLat } from '../osm';
import { least } from './nearby';
import type { PlaceEntry } from './places-file';
import { foldWords, isNumber, isTelling, withCompounds, wordCost } from './spelling';

const HINT_COST = 0.05;
const UNTYPED_WORD_COST = 0.1;
const MISSING_HOUSE_COST = 0.4;
/** For a number, "Straße" or "am" that fits nothing. */
const SLIGHT_WORD_COST = 0.8;
/** More than any typo. */
const UNKNOWN_WORD_COST = 1.6;
/** More than a street with its number: the right town comes before that street elsewhere. */
const OTHER_TOWN_COST = 4.5;

/** What a typed word is to an entry. */
interface Reading {
  word: string;
  role: 'name' | 'hint' | 'unknown';
  cost: number;
}

const costIn = (known: string[], typed: string) =>
  known.reduce((best, word) => Math.min(best, wordCost(typed, word)), Infinity);

const totalOf = (readings: Reading[]) => readings.reduce((sum, { cost }) => sum + cost, 0);

/** Equal but for a typo, and not merely begun. */
const isSameWord = (typed: string, known: string) =>
  Math.abs(typed.length - known.length) <= 1 && wordCost(typed, known) <= 1;

/** A name is typed in one piece: "Berg GmbH, Waldstraße" does not say "Bergstraße". */
function read(entry: PlaceEntry, typed: string[], towns: string[]): Reading[] | undefined {
  const names = withCompounds(entry.names.split(' '));
  const hints = entry.hints.split(' ');
  const besideName = typed.map((word): Reading => {
    const cost = costIn(hints, word) + HINT_COST;
    if (cost < Infinity) return { word, role: 'hint', cost };
    if (towns.includes(word)) return { word, role: 'unknown', cost: OTHER_TOWN_COST };
    return { word, role: 'unknown', cost: isTelling(word) ? UNKNOWN_WORD_COST : SLIGHT_WORD_COST };
  });
  const nameCosts = typed.map((word) => costIn(names, word));
  const endsName = (index: number) =>
    nameCosts[index] === Infinity && besideName[index]!.role === 'unknown';
  const isNaming = typed.some(isTelling) ? isTelling : () => true;

  const choices: Reading[][] = [];
  for (let first = 0, end = 0; first < typed.length; first = ++end) {
    while (end < typed.length && !endsName(end)) end++;
    const fitsName = (index: number) =>
      index >= first && index < end && nameCosts[index]! < Infinity;
    if (!typed.some((word, index) => fitsName(index) && isNaming(word))) continue;
    choices.push(
      besideName.map((other, index) => {
        const cost = nameCosts[index]!;
        const isName = fitsName(index) && (other.role === 'unknown' || cost < other.cost);
        return isName ? { word: other.word, role: 'name', cost } : other;
      }),
    );
  }
  return least(choices, totalOf);
}

/** The number after the street's name, or else one that belongs to no other word, as in "Tor 2". */
function houseAmong(readings: Reading[], houses: Record<string, LonLat>, isTown: boolean) {
  const numbers = readings.flatMap((reading, index) => {
    const { word, role } = reading;
    const mayBeHouse = /^\d{1,3}\D?$/.test(word) || (isNumber(word) && word in houses);
    return role === 'unknown' && mayBeHouse ? [{ reading, after: readings[index - 1]?.role }] : [];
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
  const readings = read(entry, typed, towns);
  if (!readings) return undefined;

  const spoken = withCompounds(typed);
  const nameWords = foldWords(entry.name);
  const isTown = entry.kind === 'settlement';
  // Towns go by their first word: "Lauf" for "Lauf an der Pegnitz".
  const needed = isTown ? nameWords.slice(0, 1) : nameWords.filter(isTelling);
  const passesOver = readings.some(({ word, role }) => role === 'unknown' && isTelling(word));
  if (passesOver && !needed.every((word) => spoken.some((one) => isSameWord(one, word)))) {
    return undefined;
  }
  const untyped = nameWords.filter((word) =>
    spoken.every(
      (one) => wordCost(one, word) === Infinity && !one.startsWith(word) && !one.endsWith(word),
    ),
  );

  // Someone who is still typing leaves words out. A pasted line does not.
  const untypedCost = passesOver && !isTown ? SLIGHT_WORD_COST : UNTYPED_WORD_COST;

  const houses: Record<string, LonLat> = typed.some(isNumber) ? JSON.parse(entry.houses) : {};
  const house = entry.kind === 'junction' ? undefined : houseAmong(readings, houses, isTown);
  const houseAt = house && houses[house.word];
  if (house) house.cost = houseAt ? 0 : MISSING_HOUSE_COST;
  const [lon, lat] = houseAt ?? [entry.lon, entry.lat];
  const name = houseAt ? `${entry.name} ${house.word}` : entry.name;
  return {
    label: entry.area ? `${name}, ${entry.area}` : name,
    lat,
    lon,
    ...(house && !houseAt && { missingHouseNumber: house.word }),
    cost: totalOf(readings) + untypedCost * Math.min(2, untyped.length) - entry.importance / 2,
  };
}
