import type { LatLon } from '@otn/domain';
import { cellsAround } from './nearby';
import { INDEXED_PREFIX, nearCellOf, type PlaceEntry, type Places } from './places-file';
import { isNumber, isTelling, typosOf } from './spelling';

// The full-text index finds entries that may be meant, and `match` then judges them. Every query
// stops at its first hits, so none grows with the region.

const HITS = 60;
const HITS_OF_A_TOWN = 5;
const MOST_ENDINGS = 50;
const MOST_PROBES = 150;
const MOST_SETS = 6;
/** In a longer text, a word that the region knows is taken to be spelt right. */
const FEW_WORDS = 5;

/** A typed word, as a query for all that it may stand for. */
interface Term {
  query: string;
  isTelling: boolean;
  /** Longer words are rarer, and say more. */
  letters: number;
}

const anyOf = (queries: string[]) => `(${queries.join(' OR ')})`;
const allOf = (terms: Term[]) => terms.map(({ query }) => query).join(' AND ');
/** Folded words are letters and digits, so they need no escaping. */
const quoted = (word: string) => `"${word}"`;

const knownAmong = (db: Places, words: string[], condition = 'true') =>
  db
    .prepare<[string], string>(
      `select word from words where word in (select value from json_each(?)) and ${condition}`,
    )
    .pluck()
    .all(JSON.stringify(words));

export const townsAmong = (db: Places, words: string[]) =>
  knownAmong(db, words.filter(isTelling), 'isTown');

function endingsOf(db: Places, word: string): string[] {
  const endings = db
    .prepare<[string, string, number], string>(
      'select word from words where word between ? and ? order by firstId limit ?',
    )
    .pluck();
  if (word.length > INDEXED_PREFIX)
    return endings.all(word, `${word}\uffff`, MOST_ENDINGS).map(quoted);
  const isBeginning = db.prepare('select 1 from words where word between ? and ?');
  return word.length > 1 && isBeginning.get(word, `${word}\uffff`) ? [`${quoted(word)}*`] : [];
}

/** House numbers are left out. A word that the region does not know has no query. */
function termsOf(db: Places, words: string[], { withTypos }: { withTypos: boolean }): Term[] {
  return words.flatMap((word, index) => {
    if (isNumber(word) && word.length < 4) return [];
    const hasDigit = /\d/.test(word);
    const compounds = [(words[index - 1] ?? '') + word, word + (words[index + 1] ?? '')];
    const known = knownAmong(db, [word, ...compounds]);
    const isKnown = known.includes(word);
    const mayBeTypo = !hasDigit && word.length > 3 && (!isKnown || words.length <= FEW_WORDS);
    if (withTypos && mayBeTypo) known.push(...knownAmong(db, typosOf(word)));
    const mayGoOn = !hasDigit && (!isKnown || index === words.length - 1);
    const queries = [...known.map(quoted), ...(mayGoOn ? endingsOf(db, word) : [])];
    return {
      query: queries.length > 0 ? anyOf(queries) : '',
      isTelling: isTelling(word),
      letters: word.length,
    };
  });
}

/** The largest sets of terms that some entry has all of. Each has a telling one. */
function largestSets(db: Places, terms: Term[]): Term[][] {
  const probe = db.prepare('select 1 from terms where terms match ? limit 1');
  const ordered = terms.toSorted((a, b) => +b.isTelling - +a.isTelling || b.letters - a.letters);
  const sets: Term[][] = [];
  let probes = 0;
  function extend(chosen: Term[], [next, ...rest]: Term[]) {
    const atMost = next ? [...chosen, next, ...rest] : chosen;
    if (!atMost[0]?.isTelling) return;
    if (sets.some((set) => atMost.every((term) => set.includes(term)))) return;
    if (!next) return void sets.push(chosen);
    if (probes++ >= MOST_PROBES) return;
    if (probe.get(allOf([...chosen, next]))) extend([...chosen, next], rest);
    extend(chosen, rest);
  }
  extend([], ordered);
  const lettersOf = (set: Term[]) => set.reduce((sum, { letters }) => sum + letters, 0);
  return sets.sort((a, b) => lettersOf(b) - lettersOf(a)).slice(0, MOST_SETS);
}

export function candidates(db: Places, words: string[], near: LatLon | undefined): PlaceEntry[] {
  const found = new Map<number, PlaceEntry>();
  const select = db.prepare<[string, number], PlaceEntry & { id: number }>(
    'select * from places where id in (select rowid from terms where terms match ? limit ?)',
  );
  const add = (query: string, limit: number) => {
    for (const entry of select.all(query, limit)) found.set(entry.id, entry);
  };
  function addWithAll(terms: Term[]) {
    const telling = terms.filter((term) => term.isTelling);
    const inName = (telling.length > 0 ? telling : terms).map(({ query }) => query);
    const query = `${allOf(terms)} AND names : ${anyOf(inName)}`;
    add(query, HITS);
    if (near) add(`${query} AND cell : ${anyOf(cellsAround(nearCellOf(near)).map(String))}`, HITS);
  }

  const asTyped = termsOf(db, words, { withTypos: false });
  if (asTyped.length > 0 && asTyped.every(({ query }) => query)) addWithAll(asTyped);
  if (found.size > 0) return [...found.values()];

  const known = termsOf(db, words, { withTypos: true }).filter(({ query }) => query);
  largestSets(db, known).forEach(addWithAll);
  for (const town of townsAmong(db, words)) add(`names : ${quoted(town)}`, HITS_OF_A_TOWN);
  return [...found.values()];
}
