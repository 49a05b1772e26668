import { posix } from 'node:path';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import sax from 'sax';
import { unpack } from '../archive';
import { Refusal } from '../refusal';
import { MAX_COLUMNS, MAX_ROWS, tooManyCells, TOP_ROWS, type Cell, type Sheet } from './sheet';

const BOOK = 'xl/workbook.xml';
const LINKS = 'xl/_rels/workbook.xml.rels';

/** The start tags of a name, whatever its namespace. */
const tags = (name: string) => new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g');

function attributesOf(tag: string): Record<string, string | undefined> {
  const found: Record<string, string> = {};
  const parser = sax.parser(true);
  parser.onerror = () => void parser.resume();
  parser.onattribute = ({ name, value }) => (found[name.replace(/^\w+:/, '')] = value);
  parser.write(tag);
  return found;
}

const elements = (xml: Buffer | undefined, name: string) =>
  (String(xml).match(tags(name)) ?? []).map(attributesOf);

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

const columnOf = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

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
  return sheets.map(({ sheet: name, data }, index) => {
    const rows = data.map((row) =>
      row.map((cell) => (typeof cell === 'number' ? cell : String(cell ?? ''))),
    );
    fillMerged(rows, files.get(shown[index]!));
    return { name, top: rows.slice(0, TOP_ROWS), rows: () => rows };
  });
}
