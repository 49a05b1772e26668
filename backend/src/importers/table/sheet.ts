import { Refusal } from '../refusal';

export type Cell = string | number;
export interface Sheet {
  /** Only a workbook's sheets have one. */
  name?: string;
  /** The first rows, where the headings are looked for. */
  top: Cell[][];
  rows(): Cell[][];
  /** Of a workbook's sheet. Rows and columns count from 0. */
  looks?: {
    hidesRow(row: number): boolean;
    hidesColumn(column: number): boolean;
    strikesOut(row: number, column: number): boolean;
  };
}

export const isFilled = (cell: Cell) => String(cell).trim() !== '';

/** What a spreadsheet shows for a formula that failed: `#REF!`, `#NV`, `Err:502`, or `###` for want of room. */
export const isFormulaError = (text: string) =>
  /^(?:#[A-ZÜ][A-Z/\d]+[!?]?|#{3,}|(?:Err|Fehler):\d{3})$/.test(text);

/** A German spreadsheet also makes "12. Mai" or "12.05.2027" of a typed "12.5". */
export const isDateOrTime = (text: string) =>
  /^(?:\d\d?[./]\d\d?[./]\d\d(?:\d\d)?|\d{4}-\d\d-\d\d|\d\d\. \p{L}{3}|\d\d?:\d\d.*|0\d[.,]\d\d|[\d.]+ Uhr)$/u.test(
    text,
  );

/** For a cell that should name a place. In a narrow column, 6517512 is cut down to "6,52E+06". */
export const isSpoilt = (text: string) =>
  isFormulaError(text) || isDateOrTime(text) || /\dE[+-]\d/i.test(text);

export const TOP_ROWS = 50;
/** Empty rows between the filled ones count too. */
export const MAX_ROWS = 50_000;
export const MAX_COLUMNS = 200;

export const tooManyCells = () =>
  new Refusal('tooLarge', `over ${MAX_ROWS} rows or ${MAX_COLUMNS} columns, empty ones included`);
