import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { places } from '../../db/schema/places';
import { wordCost } from './spelling';

const MOST_SPELLINGS = 20;

/** Every word of a database's places, and every two neighbours. Trigrams are slow to find typos. */
const vocabularies = new WeakMap<Db, [word: string, written: string][]>();

export async function learnWords(db: Db): Promise<void> {
  const rows = await db
    .selectDistinct({ phrase: sql<string>`unnest(string_to_array(${places.terms}, ' | '))` })
    .from(places);
  const spellings = new Set<string>();
  for (const { phrase } of rows) {
    phrase.split(' ').forEach((word, index, words) => {
      spellings.add(word);
      if (index > 0) spellings.add(`${words[index - 1]} ${word}`);
    });
  }
  vocabularies.set(
    db,
    [...spellings].map((written) => [written.replace(' ', ''), written]),
  );
}

/** A typed word, and the known ones that it may be a typo for, the nearest first. */
export function spellingsOf(db: Db, typed: string): string[] {
  const [first, second] = typed;
  const found: { written: string; cost: number }[] = [];
  for (const [word, written] of vocabularies.get(db) ?? []) {
    // One typo leaves one of the first two letters among the first two.
    if (word[0] !== first && word[1] !== second && word[0] !== second && word[1] !== first)
      continue;
    const cost = wordCost(typed, word);
    if (cost < Infinity && !written.includes(typed)) {
      found.push({ written: written.slice(0, typed.length + 2), cost });
    }
  }
  const nearest = found.sort((a, b) => a.cost - b.cost).map(({ written }) => written);
  return [...new Set([typed, ...nearest])].slice(0, MOST_SPELLINGS);
}
