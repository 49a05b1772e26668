/** What pdf.js gives for a piece of text. `transform` is its matrix in the page's own space. */
export interface TextItem {
  str: string;
  transform: number[];
  width: number;
}

/** One page's text, with pdf.js's viewport at scale 1. */
export interface PageText {
  items: readonly TextItem[];
  viewport: { width: number; height: number; transform: number[] };
  /** The text was recognised in a picture. */
  scanned?: boolean;
}

/** A page turned so that its text is upright. Lengths are in points, and y grows downwards. */
export interface Sheet {
  /** From 1. */
  page: number;
  width: number;
  height: number;
  /** Quarter turns clockwise from here to the page as a viewer shows it. */
  turns: number;
  scanned: boolean;
}

/** Words that stand together on a line. */
export interface Cell {
  text: string;
  left: number;
  right: number;
}

export interface Run extends Cell {
  /** Of the baseline. */
  y: number;
  size: number;
}

export interface Line {
  sheet: Sheet;
  /** How far a second column was moved to the left, to stand under the first. */
  shift: number;
  y: number;
  size: number;
  cells: Cell[];
  /** The cells, with a tab between them. */
  text: string;
  /** Part of a running head or footer. */
  furniture: boolean;
}
