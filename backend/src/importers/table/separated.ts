import { parse, type CsvError } from 'csv-parse/sync';
import { Refusal } from '../refusal';
import { MAX_COLUMNS, MAX_ROWS, tooManyCells, TOP_ROWS, type Sheet } from './sheet';

/** The most text in one row, and in all the top rows together. */
const MAX_ROW_CHARS = 500_000;
/** The tab comes first, so that a table of one column is not cut at the commas in its text. */
const SEPARATORS = ['\t', ';', ',', '|'];

/**
 * Spreadsheets paste a cell that begins with a quotation mark as it is. Where that mark closes no
 * cell and more rows follow, it is part of the text, and must not swallow them.
 */
function withStrayQuotesEscaped(text: string, delimiter: string) {
  const end = `[${delimiter}\\r\\n]`;
  const cell = `[^${delimiter}\\r\\n]*`;
  const quoted = `"[^"]*(?:""[^"]*)*" *(?=${end}|$)`;
  const opened = new RegExp(`(?<=^|${end}) *(?:${quoted}|("${cell})(?=${end}\\s*\\S))`, 'g');
  return text.replace(opened, (whole, stray?: string) =>
    stray ? `"${stray.replaceAll('"', '""')}"` : whole,
  );
}

function separatedSheet(text: string, delimiter: string): Sheet {
  const read = (part: string, to: number, skipErrors: boolean): string[][] =>
    parse(withStrayQuotesEscaped(part, delimiter), {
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

/** Text as a grid, once for each usual separator. */
export const separatedSheets = (text: string) =>
  SEPARATORS.map((separator) => separatedSheet(text, separator));
