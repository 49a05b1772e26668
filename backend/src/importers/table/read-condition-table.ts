import { LIMITS, type ConditionColumn, type ConditionRow, type ConditionTable } from '@otn/domain';
import { germany } from '../../countries/de';
import type { Country } from '../../countries/stated-permit.types';
import { Refusal } from '../refusal';
import { columnsOf, holdsKilometres, saysMetres, withUnits } from './headings';
import { readRow } from './row';
import type { Cell } from './sheet';
import { sheetsOf } from './sheets';

const isFilled = (cell: Cell) => String(cell).trim() !== '';

const FOOT = /^(total|sum|summe|gesamt|```):?$/i;

/** A sum, or the end of a pasted code block. Beside a text, "gesamt" means the whole route. */
function isFoot(cells: Cell[], text: Cell = '') {
  const says = (cell?: Cell) => FOOT.test(String(cell).trim());
  return says(cells.find(isFilled)) && (says(text) || !/\p{L}/u.test(String(text)));
}

const shortened = (text: Cell) => String(text).trim().slice(0, LIMITS.lineChars);

/** More cells than headings: an unquoted separator has cut the text or shifted the values. */
const shiftedRow = (row: number, cells: Cell[]): ConditionRow => ({
  row,
  text: '',
  category: 'other',
  general: false,
  problems: [{ column: 'text', code: 'unreadable', value: cells.join(' | ').slice(0, 80) }],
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
        return { sheet, at, headings, first: at + (united ? 2 : 1), columns: columnsOf(headings) };
      }),
    )
    .filter(({ columns }) => columns.has('text'))
    .sort((a, b) => b.columns.size - a.columns.size);
  if (!best) throw new Refusal('noTextColumn');

  const { sheet, at, first, headings, columns } = best;
  const headingLines = sheet.top.slice(at, first).map(String);
  const filled = sheet
    .rows()
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(first)
    .filter(({ cells }) => cells.some(isFilled) && !headingLines.includes(String(cells)))
    .filter(({ cells }) => !isFoot(cells, cells[columns.get('text')!]));
  if (filled.length === 0) throw new Refusal('noRows');
  if (filled.length > LIMITS.conditions) {
    throw new Refusal('tooLarge', `over ${LIMITS.conditions} conditions`);
  }

  const distance = columns.get('chainageM');
  if (
    distance !== undefined &&
    holdsKilometres(
      headings[distance]!,
      filled.map(({ cells }) => cells[distance]),
    )
  ) {
    columns.delete('chainageM');
    columns.delete('endChainageM');
    if (!columns.has('roadMarker')) columns.set('roadMarker', distance);
  }

  const isMetres = (column: ConditionColumn) =>
    column === 'triggerBeforeM' || saysMetres(headings[columns.get(column) ?? -1]);
  const marker = columns.get('roadMarker');
  const taken = new Set([...columns.values()].filter((index) => index !== marker));
  const places = country.placeColumns(
    headings.map((heading, index) => (taken.has(index) ? '' : String(heading))),
  );
  function placeOf(cells: Cell[]) {
    const { placeWords, parts } = places.read(cells.map(String));
    return {
      ...(placeWords && { placeWords: placeWords.slice(0, LIMITS.conditionChars) }),
      ...(parts?.length && { parts }),
    };
  }
  const used = new Set([...columns.values(), ...places.indexes]);
  return {
    rows: filled.map(({ cells, row }) =>
      cells.slice(headings.length).some(isFilled)
        ? shiftedRow(row, cells)
        : readRow(
            row,
            (column) => cells[columns.get(column) ?? -1] ?? '',
            isMetres,
            placeOf(cells),
          ),
    ),
    ignoredColumns: headings
      .filter((heading, index) => !used.has(index) && isFilled(heading))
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
