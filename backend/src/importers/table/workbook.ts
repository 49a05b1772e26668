import { posix } from 'node:path';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { unpack } from '../archive';
import { Refusal } from '../refusal';
import { MAX_COLUMNS, MAX_ROWS, tooManyCells, TOP_ROWS, type Cell, type Sheet } from './sheet';
import { looksOf } from './workbook-looks';
import { attributesOf, columnOf, elements, tags } from './workbook-xml';

const BOOK = 'xl/workbook.xml';
const LINKS = 'xl/_rels/workbook.xml.rels';

/** Takes hidden sheets and charts out of the book, and gives the files of the other sheets. */
function keepShownSheets(files: Map<string, Buffer>): string[] {
  const links = elements(files.get(LINKS), 'Relationship');
  const paths: string[] = [];
  const book = String(files.get(BOOK)).replace(tags('sheet'), (tag) => {
    const { state = 'visible', id } = attributesOf(tag);
    const { Type = '', Target = '' } = links.find(({ Id }) => Id === id) ?? {};
    if (state !== 'visible' || !Type.endsWith('/worksheet')) return '';
    paths.push(posix.resolve('/xl', Target).slice(1));
    return tag;
  });
  files.set(BOOK, Buffer.from(book));
  return paths;
}

/** Formatting alone makes a spreadsheet write cells and rows, down to its very last one. */
const withoutBlanks = (xml: string) =>
  xml
    .replace(/<(?:c r|dimension ref)=[^<>]*\/>/g, '')
    .replace(/<row r=[^<>]*(?:\/>|>\s*<\/row>)/g, '');

/** The reader would drop an error such as `#REF!`, and its row would pass for one with no value. */
const withErrorsAsText = (xml: string) =>
  xml.replace(/(<(?:\w+:)?c\s[^<>]*\bt=["'])e(?=["'])/g, '$1str');

/** The reader fills in every empty cell up to a sheet's furthest one. */
function cellsFilledIn(xml: string) {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnOf(letters));
    if (rows > MAX_ROWS || columns > MAX_COLUMNS) throw tooManyCells();
  }
  return rows * columns;
}

/** A cell that is merged downwards holds for each of those rows that has anything else in it. */
function fillMerged(rows: Cell[][], xml: Buffer | undefined) {
  const isUsed = rows.map((row) => row.some((cell) => cell !== ''));
  let filled = 0;
  for (const { ref = '' } of elements(xml, 'mergeCell')) {
    const [, letters = '', top = 0, bottom = 0] = /([A-Z]+)(\d+):[A-Z]+(\d+)/.exec(ref) ?? [];
    const column = columnOf(letters) - 1;
    const value = rows[+top - 1]?.[column];
    for (let row = +top; value !== undefined && row < Math.min(+bottom, rows.length); row++) {
      if (++filled > MAX_ROWS * MAX_COLUMNS) throw tooManyCells();
      if (isUsed[row]) rows[row]![column] = value;
    }
  }
}

/** A spreadsheet shows 15 digits, and counts a time without a date from 1899. */
function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (!(value instanceof Date)) return String(value ?? '');
  const [year, month, day, hour, minute] = String(new Date(+value + 500).toJSON()).split(/\D/);
  return year === '1899' ? `${hour}:${minute}` : `${day}.${month}.${year}`;
}

export async function workbookSheets(zip: Buffer): Promise<Sheet[]> {
  const files = unpack(zip, /\.(xml|rels)$/);
  if (!files.has(BOOK))
    throw new Refusal(files.has('content.xml') ? 'saveAsXlsx' : 'unknownFormat');
  const shown = keepShownSheets(files);
  let cells = 0;
  for (const path of shown) {
    const xml = withErrorsAsText(withoutBlanks(String(files.get(path) ?? '')));
    cells += cellsFilledIn(xml);
    if (cells > MAX_ROWS * MAX_COLUMNS) throw tooManyCells();
    files.set(path, Buffer.from(xml));
  }
  const checked = Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
  const sheets = await readWorkbook(checked).catch(() => {
    throw new Refusal('incompleteFile');
  });
  const applyLooks = looksOf(files.get('xl/styles.xml'), files.get('xl/sharedStrings.xml'));
  return sheets.map(({ sheet: name, data }, index) => {
    const rows = data.map((row) => row.map(cellOf));
    const looks = applyLooks(rows, files.get(shown[index]!));
    fillMerged(rows, files.get(shown[index]!));
    return { name, top: rows.slice(0, TOP_ROWS), rows: () => rows, looks };
  });
}
