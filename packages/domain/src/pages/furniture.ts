import { lettersOf, type LetterSpan } from '../drafting/passages';
import type { Line } from './page.types';

/** The share of a page's height, at its top and bottom, in which heads and footers stand. */
const MARGIN = 0.14;
/** In points. A scan's pages shift against each other. */
const SAME_HEIGHT = { printed: 2, scanned: 8 };
/** Of the lines at one height on all pages, the share that repeats if it is no height for text. */
const REPEATING_SHARE = 0.75;
const PAGE_NUMBER =
  /(?:^|\t|[·|,–-] )(?:seite|blatt|page):? ?\d+(?: ?(?:von|of|\/) ?\d+)?(?:$|\t| [·|–-])|^[-–] ?\d+ ?[-–]$|^\d+ ?\/ ?\d+$/i;

/** Without page numbers, but with "1.2" or "560,3", in which a table's rows may alone differ. */
const wordsOf = ({ text }: Line) =>
  text.replace(/(?<![\w.,])\d{1,3}(?![\w.,])/g, '#').replace(/\s/g, '');

function markEdge(sheets: Line[][], depthOf: (line: Line) => number) {
  const margins = sheets.map((lines) =>
    lines
      .filter((line) => depthOf(line) < MARGIN * line.sheet.height)
      .sort((a, b) => depthOf(a) - depthOf(b)),
  );
  const byDepth = new Map<number, Line[]>();
  const words = new Map<Line, string>();
  for (const line of margins.flat()) {
    const depth = Math.round(depthOf(line));
    if (!byDepth.has(depth)) byDepth.set(depth, []);
    byDepth.get(depth)!.push(line);
    words.set(line, wordsOf(line));
  }

  const repeating = new Set<Line>();
  for (const [depth, lines] of byDepth) {
    const reach = lines[0]!.sheet.scanned ? SAME_HEIGHT.scanned : SAME_HEIGHT.printed;
    const level = Array.from(
      { length: 2 * reach + 1 },
      (_, step) => byDepth.get(depth - reach + step) ?? [],
    ).flat();
    const counts = new Map<string | undefined, number>();
    for (const line of level) counts.set(words.get(line), (counts.get(words.get(line)) ?? 0) + 1);
    const repeats = (line: Line) => counts.get(words.get(line))! > 1;
    // A first page has a letterhead of its own. But the end of a sentence may repeat by chance.
    const isProse = lines.some(({ text }) => /^\p{Ll}|\p{Ll}\.$/u.test(text));
    const compared = level.filter(({ sheet }) => isProse || sheet.page > 1);
    if (compared.filter(repeats).length < REPEATING_SHARE * compared.length) continue;
    for (const line of lines.filter(repeats)) repeating.add(line);
  }

  for (const lines of margins) {
    const numbered = lines.findIndex(({ text }) => PAGE_NUMBER.test(text));
    for (const [index, line] of lines.entries()) {
      if (index > numbered && !repeating.has(line)) break;
      line.furniture = index === numbered || repeating.has(line);
    }
  }
}

/** Marks the lines that stand at a page's edge and repeat there, or that count the pages. */
export function markFurniture(sheets: Line[][]) {
  markEdge(sheets, ({ y }) => y);
  markEdge(sheets, ({ y, sheet }) => sheet.height - y);
}

const squeezed = (text: string) => text.normalize().replace(/\s/g, '');

function isFurnitureOf(lines: readonly Line[]) {
  const furniture = new Set(
    lines
      .filter((line) => line.furniture)
      .flatMap((line) => [line, ...line.cells].map(({ text }) => squeezed(text))),
  );
  return (text: string) => furniture.has(squeezed(text));
}

/** Text that was selected over a page break, without the footer and head that stand in between. */
export function withoutFurniture(selected: string, lines: readonly Line[]): string {
  const isFurniture = isFurnitureOf(lines);
  return selected
    .split('\n')
    .filter((line) => !isFurniture(line))
    .join('\n');
}

/** Where `withoutFurniture` would leave something out of these pages' texts. */
export function furnitureSpans(texts: readonly string[], lines: readonly Line[]): LetterSpan[] {
  let to = 0;
  return texts.flatMap((text, index) => {
    const isFurniture = isFurnitureOf(lines.filter(({ sheet }) => sheet.page === index + 1));
    return text.split('\n').flatMap((line) => {
      const from = to;
      to += lettersOf(line).length;
      return isFurniture(line) ? { from, to } : [];
    });
  });
}
