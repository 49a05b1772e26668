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

/** In letters from the start of the document, without `to`. */
export interface LetterSpan {
  from: number;
  to: number;
}

/** A document's letters without some spans, and the ways between these and all of them. */
function readingOf(all: string, skipped: readonly LetterSpan[]) {
  let length = 0;
  const kept = [...skipped, { from: all.length }].map(({ from: to }, index) => {
    const from = skipped[index - 1]?.to ?? 0;
    return { from, to, at: (length += to - from) - (to - from) };
  });
  return {
    letters: kept.map(({ from, to }) => all.slice(from, to)).join(''),
    indexOf(place: number) {
      const { from, to, at } = kept.findLast(({ from }) => from <= place)!;
      return at + Math.min(place, to) - from;
    },
    spansOf: (start: number, end: number): LetterSpan[] =>
      kept
        .map(({ from, to, at }) => ({
          from: Math.max(from, from + start - at),
          to: Math.min(to, from + end - at),
        }))
        .filter(({ from, to }) => from < to),
  };
}

/**
 * Finds each condition's words in a permit. One condition accounts for one occurrence, so that a
 * sentence repeated for five bridges shows as taken only as often as it was.
 * @param pages the `lettersOf` each page
 * @param furniture footers and heads, in order. Words that run round them give several passages.
 */
export function findPassages(
  pages: readonly string[],
  conditions: readonly Source[],
  furniture: readonly LetterSpan[] = [],
): Passage[] {
  const readings = [furniture, []].map((skipped) => readingOf(pages.join(''), skipped));
  let total = 0;
  const pageStarts = pages.map((page) => (total += page.length) - page.length);
  const taken = new Set<string>();
  const passages: Passage[] = [];

  function take(conditionId: string, spans: LetterSpan[]) {
    const key = JSON.stringify(spans);
    if (taken.has(key)) return false;
    taken.add(key);
    for (const { from, to } of spans) {
      const index = pageStarts.findLastIndex((start) => start <= from);
      const offset = from - pageStarts[index]!;
      passages.push({ conditionId, page: index + 1, offset, length: to - from });
    }
    return true;
  }
  const takeAt = (conditionId: string, words: string, place: number) =>
    readings.some(({ letters, indexOf, spansOf }) => {
      const at = indexOf(place);
      return letters.startsWith(words, at) && take(conditionId, spansOf(at, at + words.length));
    });
  const search = (conditionId: string, words: string, from: number) =>
    readings.some(({ letters, indexOf, spansOf }) => {
      let at = letters.indexOf(words, indexOf(from));
      while (at >= 0 && !take(conditionId, spansOf(at, at + words.length)))
        at = letters.indexOf(words, at + 1);
      return at >= 0;
    });

  const wanted = conditions
    .map(({ id, text, sourcePage = 1, sourceOffset }) => {
      const pageStart = pageStarts[sourcePage - 1] ?? 0;
      const at = sourceOffset === undefined ? undefined : pageStart + sourceOffset;
      return { id, words: lettersOf(text), pageStart, at };
    })
    .filter(({ words }) => words);
  const moved = wanted.filter(({ id, words, at }) => at === undefined || !takeAt(id, words, at));
  for (const { id, words, pageStart } of moved) {
    if (!search(id, words, pageStart)) search(id, words, 0);
  }
  return passages;
}
