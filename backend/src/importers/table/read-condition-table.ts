import { LIMITS, type CellProblem, type ConditionRow, type ConditionTable } from '@otn/domain';
import { germany } from '../../countries/de';
import type { Country } from '../../countries/stated-permit.types';
import { Refusal } from '../refusal';
import { columnsOf, withUnits } from './headings';
import { layoutOf } from './layout';
import { readRow } from './row';
import { isFilled, type Cell } from './sheet';
import { sheetsOf } from './sheets';

/** A formula that was filled down past the data shows 0, and people rule a row off with dashes. */
const saysSomething = (cell: Cell) => !/^(?:0|\p{Pd}*)$/u.test(String(cell).trim());

const FOOT = /^(total|sum|summe|gesamt|```):?$/i;

/** A sum, or the end of a pasted code block. Beside a text, "gesamt" means the whole route. */
function isFoot(cells: Cell[], text: Cell = '') {
  const says = (cell?: Cell) => FOOT.test(String(cell).trim());
  return says(cells.find(isFilled)) && (says(text) || !/\p{L}/u.test(String(text)));
}

const shortened = (text: Cell) => String(text).trim().slice(0, LIMITS.lineChars);

const leftOut = (row: number, code: CellProblem['code'], value: Cell): ConditionRow => ({
  row,
  text: '',
  category: 'other',
  general: false,
  problems: [{ column: 'text', code, value: String(value).slice(0, 80) }],
});

/** Reads xlsx, CSV or cells pasted from a spreadsheet, from the row with the most known headings. */
export async function readConditionTable(
  bytes: Buffer,
  codePage: string,
  country: Country = germany,
): Promise<ConditionTable> {
  const sheets = await sheetsOf(bytes, codePage);
  const [best] = sheets
    .flatMap((sheet) =>
      sheet.top.map((cells, at) => {
        const united = withUnits(cells, sheet.top[at + 1]);
        const headings = united ?? cells;
        const shown = headings.map((cell, column) =>
          sheet.looks?.hidesColumn(column) ? '' : cell,
        );
        return {
          sheet,
          at,
          headings,
          shown,
          first: at + (united ? 2 : 1),
          columns: columnsOf(shown),
        };
      }),
    )
    .filter(({ columns }) => columns.has('text'))
    .sort((a, b) => b.columns.size - a.columns.size);
  if (!best) throw new Refusal('noTextColumn');

  const { sheet, at, first, headings, shown, columns } = best;
  const textColumn = columns.get('text')!;
  const headingLines = sheet.top.slice(at, first).map(String);
  const filled = sheet
    .rows()
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(first)
    .filter(({ cells }) => cells.some(saysSomething) && !headingLines.includes(String(cells)))
    .filter(({ cells }) => !isFoot(cells, cells[textColumn]));
  if (filled.length === 0) throw new Refusal('noRows');
  if (filled.length > LIMITS.conditions) {
    throw new Refusal('tooLarge', `over ${LIMITS.conditions} conditions`);
  }

  const { used, read } = layoutOf(
    shown,
    filled.map(({ cells }) => cells),
    country,
  );
  function rowOf({ cells, row }: (typeof filled)[number]) {
    const { looks } = sheet;
    if (looks?.hidesRow(row - 1)) return leftOut(row, 'hidden', cells[textColumn]!);
    const struck = used.find((column) => looks?.strikesOut(row - 1, column));
    if (struck !== undefined) return leftOut(row, 'struckOut', cells[struck]!);
    // More cells than headings: an unquoted separator has cut the text or shifted the values.
    const isShifted = cells.slice(headings.length).some(isFilled);
    return isShifted ? leftOut(row, 'unreadable', cells.join(' | ')) : readRow(row, read(cells));
  }
  return {
    rows: filled.map(rowOf),
    ignoredColumns: headings
      .filter((heading, index) => !used.includes(index) && isFilled(heading))
      .map(shortened),
    ignoredRows: sheet.top
      .slice(0, at)
      .map((cells) => shortened(cells.filter(isFilled).join(' | ')))
      .filter(Boolean),
    ignoredSheets: sheets.flatMap((other) =>
      other !== sheet && other.name && other.top.flat().some(isFilled) ? shortened(other.name) : [],
    ),
  };
}
