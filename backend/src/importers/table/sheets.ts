import { parse, type CsvError } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { isZip, unpack } from '../archive';
import { Refusal } from '../refusal';

export type Cell = string | number;
export interface Sheet {
  /** Only a workbook's sheets have one. */
  name?: string;
  /** The first rows, where the headings are looked for. */
  top: Cell[][];
  rows(): Cell[][];
}

const TOP_ROWS = 50;
/** Empty rows between the filled ones count too. */
const MAX_ROWS = 50_000;
const MAX_COLUMNS = 200;
/** The most text in one row, and in all the top rows together. */
const MAX_ROW_CHARS = 500_000;
/** The tab comes first, so that a table of one column is not cut at the commas in its text. */
const SEPARATORS = ['\t', ';', ',', '|'];

const tooManyCells = () =>
  new Refusal('tooLarge', `over ${MAX_ROWS} rows or ${MAX_COLUMNS} columns, empty ones included`);

function separatedSheet(text: string, delimiter: string): Sheet {
  const read = (part: string, to: number, skipErrors: boolean): string[][] =>
    parse(part, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      ignore_last_delimiters: MAX_COLUMNS,
      max_record_size: MAX_ROW_CHARS,
      skip_records_with_error: skipErrors,
    });
  return {
    top: read(text.slice(0, MAX_ROW_CHARS), TOP_ROWS, true),
    rows() {
      let rows;
      try {
        rows = read(text, MAX_ROWS + 1, false);
      } catch (error) {
        const { code, message } = error as CsvError;
        const reason = code === 'CSV_MAX_RECORD_SIZE' ? 'tooLarge' : 'incompleteFile';
        throw new Refusal(reason, message.slice(0, 200));
      }
      if (rows.length > MAX_ROWS) throw tooManyCells();
      return rows;
    },
  };
}

/** Formatting alone makes a spreadsheet write cells and rows, down to its very last one. */
const withoutBlanks = (xml: string) =>
  xml
    .replace(/<(?:c r|dimension ref)=[^<>]*\/>/g, '')
    .replace(/<row r=[^<>]*(?:\/>|>\s*<\/row>)/g, '');

/** The reader fills in every empty cell up to a sheet's furthest one. */
function cellsFilledIn(xml: string) {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)/g)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
    if (rows > MAX_ROWS || columns > MAX_COLUMNS) throw tooManyCells();
  }
  return rows * columns;
}

async function workbookSheets(zip: Buffer): Promise<Sheet[]> {
  const files = unpack(zip, /\.(xml|rels)$/);
  if (!files.has('xl/workbook.xml')) throw new Refusal('unknownFormat');
  let cells = 0;
  for (const [name, content] of files) {
    const xml = withoutBlanks(String(content));
    if (!/<(\w+:)?sheetData/.test(xml)) continue;
    cells += cellsFilledIn(xml);
    if (cells > MAX_ROWS * MAX_COLUMNS) throw tooManyCells();
    files.set(name, Buffer.from(xml));
  }
  const checked = Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
  const sheets = await readWorkbook(checked).catch(() => {
    throw new Refusal('incompleteFile');
  });
  return sheets.map(({ sheet: name, data }) => {
    const rows = data.map((row) =>
      row.map((cell) => (typeof cell === 'number' ? cell : String(cell ?? ''))),
    );
    return { name, top: rows.slice(0, TOP_ROWS), rows: () => rows };
  });
}

/** Each way to read a file as a grid: a workbook's sheets, or text cut at each usual separator. */
export async function sheetsOf(bytes: Buffer, encoding: string): Promise<Sheet[]> {
  if (isZip(bytes)) return workbookSheets(bytes);
  const text = decodeBuffer(bytes, { defaultEncoding: encoding });
  if (text.includes('\0') || text.startsWith('%PDF')) throw new Refusal('unknownFormat');
  if (text.includes('\uFFFD')) throw new Refusal('notUtf8');
  return SEPARATORS.map((separator) => separatedSheet(text, separator));
}
