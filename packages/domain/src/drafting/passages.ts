import type { DraftCondition } from '../schemas/draft';

/** Only the letters and digits of a text, so that line breaks and hyphens don't hinder a match. */
export const lettersOf = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();

/** Where a condition stands in the PDF, in letters from the top of its page. It may run on to the next. */
export interface Passage {
  conditionId: string;
  page: number;
  offset: number;
  length: number;
}

type Source = Pick<DraftCondition, 'id' | 'text' | 'sourcePage' | 'sourceOffset'>;

/**
 * Finds each condition's words in a permit. One condition accounts for one occurrence, so that a
 * sentence repeated for five bridges shows as taken only as often as it was.
 * @param pages the `lettersOf` each page
 */
export function findPassages(pages: readonly string[], conditions: readonly Source[]): Passage[] {
  const letters = pages.join('');
  let total = 0;
  const pageStarts = pages.map((page) => (total += page.length) - page.length);
  const taken = new Set<string>();
  const passages: Passage[] = [];

  const take = (conditionId: string, at: number, length: number) => {
    if (at < 0 || taken.has(`${at}+${length}`)) return false;
    taken.add(`${at}+${length}`);
    const index = pageStarts.findLastIndex((start) => start <= at);
    passages.push({ conditionId, page: index + 1, offset: at - pageStarts[index]!, length });
    return true;
  };
  const search = (conditionId: string, words: string, from: number) => {
    for (let at = letters.indexOf(words, from); at >= 0; at = letters.indexOf(words, at + 1)) {
      if (take(conditionId, at, words.length)) return true;
    }
    return false;
  };

  const wanted = conditions
    .map(({ id, text, sourcePage = 1, sourceOffset }) => {
      const pageStart = pageStarts[sourcePage - 1] ?? 0;
      const at = sourceOffset === undefined ? undefined : pageStart + sourceOffset;
      return { id, words: lettersOf(text), pageStart, at };
    })
    .filter(({ words }) => words);
  const moved = wanted.filter(
    ({ id, words, at }) =>
      at === undefined || !letters.startsWith(words, at) || !take(id, at, words.length),
  );
  for (const { id, words, pageStart } of moved) {
    if (!search(id, words, pageStart)) search(id, words, 0);
  }
  return passages;
}
