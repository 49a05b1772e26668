import type { Labels } from './labels';
import type { Paper } from './paper';

/** Twice the words of a permit of 150 pages. All that the limits allow would fill 10,000. */
const QUOTED_CHARS = 1_000_000;

/** The length to which the longest texts are cut, so that all together fit. */
export function longestQuote(lengths: number[], totalChars = QUOTED_CHARS) {
  let leftChars = totalChars;
  for (const [index, length] of [...lengths].sort((a, b) => a - b).entries()) {
    const share = Math.floor(leftChars / (lengths.length - index));
    if (length > share) return share;
    leftChars -= length;
  }
  return Infinity;
}

/** How a paper quotes its conditions. If it has to shorten any, it says so at this place. */
export function quoter(paper: Paper, conditions: { text: string }[], labels: Labels) {
  const mostChars = longestQuote(conditions.map(({ text }) => text.length));
  if (mostChars < Infinity) paper.paragraph(labels.transfer.shortened);
  // At a space, since half a figure would read as another.
  return (text: string) =>
    text.length > mostChars
      ? `${text
          .slice(0, mostChars + 1)
          .replace(/(?<!\S)\S+$/, '')
          .trimEnd()} […]`
      : text;
}
