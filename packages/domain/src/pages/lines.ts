import type { PageBox } from '../schemas/checks';
import { markFurniture } from './furniture';
import type { Cell, Line, PageText, Run, Sheet } from './page.types';
import { columnsOf, turnPoint, uprightRuns } from './runs';

/** Gaps in type sizes: the least that is a space, and the most. */
const SPACE = { least: 0.12, most: 0.65, scanned: 1 };

/** What `run` adds to a cell that it overlaps. Bold type is often made by printing twice. */
function notYetPrinted(cell: Cell, run: Run): string {
  const overlap = cell.right - run.left;
  if (run.right < cell.right + 0.2 * run.size && cell.text.includes(run.text)) return '';
  const expected = (run.text.length * overlap) / (run.right - run.left);
  let twice = 0;
  for (let length = 1; length <= run.text.length; length++) {
    const isCloser = !twice || Math.abs(length - expected) < Math.abs(twice - expected);
    if (isCloser && cell.text.endsWith(run.text.slice(0, length))) twice = length;
  }
  return twice ? run.text.slice(twice) : ` ${run.text}`;
}

/**
 * Where each letter is printed twice, pdf.js begins a new run at the second printing, except at
 * narrow letters: "Ziel" comes as "Z", "Ziie", "ell".
 */
function withoutNarrowTwins(runs: Run[]): Run[] {
  const sharesLetter = (a?: Run, b?: Run) =>
    a &&
    b &&
    a.text.at(-1) === b.text[0] &&
    a.text !== b.text &&
    b.left < a.right - SPACE.least * a.size &&
    b.left > a.right - a.size;
  return runs.map((run, at) =>
    sharesLetter(runs[at - 1], run) || sharesLetter(run, runs[at + 1])
      ? { ...run, text: run.text.replace(/([ijlI'|])\1/g, '$1') }
      : run,
  );
}

/** Justified text spreads its words evenly, and further than a space. */
function isJustified(cells: Cell[], size: number) {
  const isWords =
    cells.every(({ text }) => !text.includes(' ')) &&
    cells.filter(({ text }) => /\p{L}/u.test(text)).length > 1;
  const isSentence = cells.length > 3 && cells.some(({ text }) => /^\p{Ll}{2}/u.test(text));
  if (cells.length < 3 || !(isWords || isSentence)) return false;
  const gaps = cells.slice(1).map((cell, index) => cell.left - cells[index]!.right);
  return Math.max(...gaps) < Math.min(3 * size, Math.min(...gaps) + 0.1 * size);
}

function lineOf(runs: Run[], sheet: Sheet, shift: number): Line {
  const { y, size } = runs.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  const cells: Cell[] = [];
  for (const run of withoutNarrowTwins(runs.sort((a, b) => a.left - b.left))) {
    const cell = cells.at(-1);
    const gap = cell ? (run.left - cell.right) / size : Infinity;
    if (!cell || gap > (sheet.scanned ? SPACE.scanned : SPACE.most)) {
      cells.push({ text: run.text, left: run.left, right: run.right });
      continue;
    }
    if (sheet.scanned || gap > SPACE.least) cell.text += ` ${run.text}`;
    else cell.text += gap < -SPACE.least ? notYetPrinted(cell, run) : run.text;
    cell.right = Math.max(cell.right, run.right);
  }
  // A number or label may hang before the text.
  const from = [0, 1].find((first) => isJustified(cells.slice(first), size));
  if (from !== undefined) {
    const words = cells.splice(from);
    const text = words.map((word) => word.text).join(' ');
    cells.push({ text, left: words[0]!.left, right: words.at(-1)!.right });
  }
  for (const cell of cells) {
    cell.text = cell.text
      .normalize()
      .replace(/\s+/g, ' ')
      .replace(/[\u2010\u2011]/g, '-');
    cell.left -= shift;
    cell.right -= shift;
  }
  return withCells({ sheet, shift, y, size, furniture: false }, cells);
}

export const withCells = (line: Omit<Line, 'cells' | 'text'>, cells: Cell[]): Line => ({
  ...line,
  cells,
  text: cells.map(({ text }) => text).join('\t'),
});

function linesOf(runs: Run[], sheet: Sheet, shift: number): Line[] {
  const rows: Run[][] = [];
  for (const run of runs.toSorted((a, b) => a.y - b.y)) {
    const first = rows.at(-1)?.[0];
    if (first && run.y - first.y < 0.4 * Math.max(first.size, run.size)) rows.at(-1)!.push(run);
    else rows.push([run]);
  }
  return rows.map((row) => lineOf(row, sheet, shift));
}

/**
 * A document's lines in reading order, from the positions of its text: upright, each word once,
 * column after column, and with running heads and footers marked.
 */
export function layOut(pages: readonly PageText[]): Line[] {
  const sheets = pages
    .flatMap((page, index) => uprightRuns(page, index + 1))
    .map(({ sheet, runs }) =>
      columnsOf(runs, sheet).flatMap((column) => linesOf(column.runs, sheet, column.shift)),
    );
  markFurniture(sheets);
  return sheets.flat();
}

/** From one baseline to the next, in type sizes. Undefined over a break of page or column. */
export const pitchOf = (above: Line, below: Line): number | undefined =>
  above.sheet === below.sheet && above.shift === below.shift
    ? (below.y - above.y) / Math.min(above.size, below.size)
    : undefined;

/** The rectangles that hold these lines, one for each page or column. */
export function boxesOf(lines: readonly Line[]): PageBox[] {
  const groups: Line[][] = [];
  lines.forEach((line, index) => {
    if (index && pitchOf(lines[index - 1]!, line) !== undefined) groups.at(-1)!.push(line);
    else groups.push([line]);
  });
  return groups.map((group) => {
    const { sheet, shift } = group[0]!;
    const xs = group.flatMap(({ cells }) => [cells[0]!.left, cells.at(-1)!.right]);
    const ys = group.flatMap(({ y, size }) => [y - size, y + 0.3 * size]);
    const [[x1, y1], [x2, y2]] = [Math.min, Math.max].map((edge) =>
      turnPoint(
        [(edge(...xs) + shift) / sheet.width, edge(...ys) / sheet.height],
        1,
        1,
        sheet.turns,
      ),
    ) as [[number, number], [number, number]];
    const round = (share: number) => Math.round(share * 1e4) / 1e4;
    return {
      page: sheet.page,
      x: round(Math.min(x1, x2)),
      y: round(Math.min(y1, y2)),
      width: round(Math.abs(x2 - x1)),
      height: round(Math.abs(y2 - y1)),
    };
  });
}
