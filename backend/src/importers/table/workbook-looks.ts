/** What a workbook shows besides its values, which the library that reads those passes over. */
import { MAX_COLUMNS, type Cell, type Sheet } from './sheet';
import { attributesOf, columnOf, elements, tags } from './workbook-xml';

const STRUCK = /<(?:\w+:)?strike(?: val="(?:1|true)")? ?\/>/;
const HIDDEN = /\shidden="(?:1|true)"/;

/** Each element of a list, up to where the next begins. */
function listed(xml: Buffer | undefined, list: string, name: string) {
  const [, inner = ''] = String(xml).split(new RegExp(`</?(?:\\w+:)?${list}\\b`), 2);
  return inner.split(new RegExp(`(?=<(?:\\w+:)?${name}[\\s/>])`)).slice(1);
}

/** The words of a format such as `"km "0.0` belong to the number. A plain "m" adds nothing to it. */
function formatOf(code: string): ((value: number) => Cell) | undefined {
  if (/0(?:\\?\+|"\+")000/.test(code)) return (metres) => `km ${metres / 1000}`;
  const words = ['', ''];
  let side = 0;
  for (const [token, quoted, escaped] of code.matchAll(/"([^"]*)"|\\(.)|\[[^\]]*\]|General|./g)) {
    if (token === ';') break;
    if (/^(?:[0#?]|General)$/.test(token)) side = 1;
    words[side] += quoted ?? escaped ?? '';
  }
  const said = words.join('').trim();
  return /\p{L}/u.test(said) && said !== 'm' ? (value) => words.join(String(value)) : undefined;
}

/** Gives a function that puts a sheet's number formats into its rows, and says what it hides or strikes out. */
export function looksOf(styles: Buffer | undefined, sharedStrings: Buffer | undefined) {
  const fonts = listed(styles, 'fonts', 'font').map((font) => STRUCK.test(font));
  const codes = new Map(
    listed(styles, 'numFmts', 'numFmt')
      .map(attributesOf)
      .map(({ numFmtId, formatCode = '' }) => [numFmtId, formatOf(formatCode)]),
  );
  const cellStyles = listed(styles, 'cellXfs', 'xf')
    .map(attributesOf)
    .map(({ fontId, numFmtId }) => ({
      isStruck: fonts[Number(fontId)],
      format: codes.get(numFmtId),
    }));
  const struckStrings = listed(sharedStrings, 'sst', 'si').map((text) => STRUCK.test(text));

  return (rows: Cell[][], sheet: Buffer | undefined): NonNullable<Sheet['looks']> => {
    const xml = String(sheet);
    const struck = new Set<string>();
    for (const cell of listed(sheet, 'sheetData', 'c')) {
      const [, letters = '', number = 0] = /\sr="([A-Z]+)(\d+)"/.exec(cell) ?? [];
      const [row, column] = [+number - 1, columnOf(letters) - 1];
      const { isStruck, format } = cellStyles[Number(/\ss="(\d+)"/.exec(cell)?.[1] ?? 0)] ?? {};
      const value = rows[row]?.[column];
      if (format && typeof value === 'number') rows[row]![column] = format(value);
      const shared = /\st="s".*?v>(\d+)</s.exec(cell)?.[1];
      if (value && (isStruck || struckStrings[Number(shared)] || STRUCK.test(cell)))
        struck.add(`${row} ${column}`);
    }
    const hidden = (name: string) =>
      elements((xml.match(tags(name)) ?? []).filter((tag) => HIDDEN.test(tag)).join(''), name);
    const hiddenRows = new Set(hidden('row').map(({ r }) => Number(r) - 1));
    const hiddenColumns = hidden('col').slice(0, MAX_COLUMNS);
    return {
      hidesRow: (row) => hiddenRows.has(row),
      hidesColumn: (column) =>
        hiddenColumns.some(({ min, max }) => column >= Number(min) - 1 && column < Number(max)),
      strikesOut: (row, column) => struck.has(`${row} ${column}`),
    };
  };
}
