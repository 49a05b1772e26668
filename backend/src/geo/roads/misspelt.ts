import { labelKey } from './way';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const SHORTEST = 5;
const LONGEST = 60;

/**
 * The keys of everything that is one slip away from a name: a letter wrong, missing or added, or
 * two swapped. A slip in a number makes another road, so numbers have none.
 */
export function misspeltKeys(label: string): string[] {
  const text = label.toLowerCase();
  if (text.length < SHORTEST || text.length > LONGEST || /\d/.test(text)) return [];
  const keys = new Set<string>();
  // A slip can hide an abbreviation or an umlaut from `labelKey`, and folding can hide a slip.
  for (const word of new Set([text, labelKey(text)])) {
    for (let at = 0; at <= word.length; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at)];
      const slips = [tail.slice(1), tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2)].concat(
        LETTERS.flatMap((letter) => [letter + tail, letter + tail.slice(1)]),
      );
      for (const slip of slips) keys.add(labelKey(head + slip));
    }
  }
  return [...keys];
}
