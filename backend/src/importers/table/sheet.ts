import { Refusal } from '../refusal';

export type Cell = string | number;
export interface Sheet {
  /** Only a workbook's sheets have one. */
  name?: string;
  /** The first rows, where the headings are looked for. */
  top: Cell[][];
  rows(): Cell[][];
}

export const TOP_ROWS = 50;
/** Empty rows between the filled ones count too. */
export const MAX_ROWS = 50_000;
export const MAX_COLUMNS = 200;

export const tooManyCells = () =>
  new Refusal('tooLarge', `over ${MAX_ROWS} rows or ${MAX_COLUMNS} columns, empty ones included`);
