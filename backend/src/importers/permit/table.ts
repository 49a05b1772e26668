import { pitchOf, unwrapText, type Cell, type Line } from '@otn/domain/pages';

export interface Column {
  /** Empty in a table that has none. */
  heading: string;
  /** Where the column begins, in points. */
  left: number;
}

export interface Row {
  /** One for each column, with its lines joined. */
  texts: string[];
  lines: Line[];
}

const NARROW = /[ iljtfrI.,:;|!()/-]/;
const WIDE = /[\p{Lu}mw]/u;
const widthOf = (sign: string) => (NARROW.test(sign) ? 0.55 : WIDE.test(sign) ? 1.3 : 1);

/** Neighbouring cells that nearly touch arrive as one. It is cut at the space nearest to `x`. */
function cut(cell: Cell, x: number): Cell[] {
  let total = 0;
  const ends = cell.text.split('').map((sign) => (total += widthOf(sign)));
  const missBy = (at: number) =>
    Math.abs(cell.left + (ends[at]! / total) * (cell.right - cell.left) - x);
  const [at] = [...cell.text.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => missBy(a) - missBy(b));
  if (at === undefined) return [cell];
  return [
    { text: cell.text.slice(0, at), left: cell.left, right: x },
    { text: cell.text.slice(at + 1), left: x, right: cell.right },
  ];
}

const crosses = (cell: Cell, x: number, size: number) =>
  cell.left < x - size && cell.right > x + size;

/** How many of the borders between columns a line's text runs over. */
export const bordersCrossed = ({ cells, size }: Line, columns: Column[]) =>
  columns.slice(1).filter(({ left }) => cells.some((cell) => crosses(cell, left, size))).length;

/** What a line has in each column. */
export function cellsByColumn({ cells, size }: Line, columns: Column[]): (Cell | undefined)[] {
  const found: (Cell | undefined)[] = columns.map(() => undefined);
  const pieces = columns
    .slice(1)
    .reduce(
      (all, { left }) =>
        all.flatMap((cell) => (crosses(cell, left, size) ? cut(cell, left) : cell)),
      cells,
    );
  for (const cell of pieces) {
    const middle = (cell.left + cell.right) / 2;
    const index = columns.findLastIndex(({ left }, at) => at === 0 || left <= middle);
    const before = found[index];
    found[index] = before
      ? { ...before, text: `${before.text} ${cell.text}`, right: cell.right }
      : cell;
  }
  return found;
}

/** The cells of several lines of headings, joined where they stand under each other. */
export function stackedCells(lines: readonly Line[]): Cell[] {
  const all = lines.flatMap(({ cells }, row) => cells.map((cell) => ({ ...cell, row })));
  const stacks: (typeof all)[] = [];
  for (const cell of all.sort((a, b) => a.left - b.left)) {
    const stack = stacks.at(-1);
    if (stack?.some(({ right }) => right > cell.left)) stack.push(cell);
    else stacks.push([cell]);
  }
  return stacks.map((stack) => ({
    left: stack[0]!.left,
    right: Math.max(...stack.map(({ right }) => right)),
    text: unwrapText(
      stack
        .sort((a, b) => a.row - b.row)
        .map(({ text }) => text)
        .join('\n'),
    ),
  }));
}

/**
 * Headings may be centred, so a border lies anywhere between two of them: where the least text
 * runs over it, and the most begins at it.
 */
export function columnsUnder(headings: Cell[], body: readonly Line[]): Column[] {
  // A line of one cell may be a heading or a paragraph after the table.
  const cells = body.flatMap((line) => (line.cells.length > 1 ? line.cells : []));
  const cost = (x: number) =>
    cells.filter(({ left, right }) => left < x - 2 && right > x).length -
    cells.filter(({ left }) => Math.abs(left - x) <= 2).length / (cells.length + 1);
  return headings.map(({ text, left }, index) => {
    const from = headings[index - 1]?.right ?? Infinity;
    const starts = cells.map((cell) => cell.left).filter((x) => x > from && x < left);
    const candidates = [...new Set([left, ...starts])].map((x) => ({ x, cost: cost(x) }));
    return { heading: text, left: candidates.sort((a, b) => a.cost - b.cost)[0]!.x };
  });
}

/** Lines of one cell are never further apart than this, in type sizes. */
const WIDEST_LEADING = 1.55;

/**
 * A table's lines as rows. Rows are told by the space between them, and where there is none or a
 * page ends, by what they hold.
 * @param beginsRow given the row so far and a further line, each by column. `isBlind` says that
 * the space above that line tells nothing.
 */
export function rowsOf(
  lines: readonly Line[],
  columns: Column[],
  beginsRow: (row: string[], line: string[], isBlind: boolean) => boolean,
): Row[] {
  const texts = lines.map((line) => cellsByColumn(line, columns).map((cell) => cell?.text ?? ''));
  const pitches = lines.map((line, at) => (at ? pitchOf(lines[at - 1]!, line) : undefined));
  let leading = WIDEST_LEADING;
  for (const column of columns.keys()) {
    const filled = lines.filter((_, at) => texts[at]![column]);
    for (let at = 1; at < filled.length; at++) {
      leading = Math.min(leading, Math.max(1, pitchOf(filled[at - 1]!, filled[at]!) ?? Infinity));
    }
  }
  const spaced = (lines[0]?.sheet.scanned ? 1.25 : 1.1) * leading;
  const hasSpace = pitches.some((pitch) => pitch! > spaced);

  const join = (above: string[], below: string[]) =>
    above.map((text, column) => unwrapText(`${text}\n${below[column]}`));
  /** At the top of a page, a row's first line may hold only its tallest cell. */
  function upToSpace(at: number) {
    let end = at + 1;
    while (hasSpace && pitches[at] === undefined && pitches[end]! <= spaced) end++;
    return texts.slice(at, end).reduce(join);
  }

  const rows: Row[] = [];
  lines.forEach((line, at) => {
    const row = rows.at(-1);
    const pitch = pitches[at];
    const isBlind = !hasSpace || pitch === undefined;
    // A cell has no empty line in it.
    const resumes = row?.texts.some(
      (text, column) => text && texts[at]![column] && !texts[at - 1]![column],
    );
    if (
      !row ||
      pitch! > spaced ||
      (isBlind && resumes) ||
      beginsRow(row.texts, upToSpace(at), isBlind)
    ) {
      rows.push({ texts: texts[at]!, lines: [line] });
      return;
    }
    row.lines.push(line);
    row.texts = join(row.texts, texts[at]!);
  });
  return rows;
}
