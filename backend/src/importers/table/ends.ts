/** Columns headed only "Von" and "Bis", which hold places in words, kilometres or metres. */
import { isBareMarker } from '@otn/domain';
import { fold } from './headings';
import { isDateOrTime, type Cell } from './sheet';

/** Not the seven digits of a network node. */
const FIGURE = /^(?!\d{7}$)\d[\d\s.,']*m?$/;
/** No road has a thousandth kilometre, and no marker a second separator. */
const SURELY_METRES = /m$|^\d{4}|\d[\s']\d|[.,]\d+[.,]/;

export const isFigure = (cell: Cell) => FIGURE.test(String(cell).trim());

/** `times` are dates or hours, and no place. */
type Unit = 'metres' | 'km' | 'times' | 'unknown';

function unitOf(cells: Cell[], isGerman: boolean): Unit | undefined {
  const texts = cells.map((cell) => String(cell).trim());
  if (texts.some(isDateOrTime)) return 'times';
  const figures = cells.filter(isFigure);
  if (figures.length === 0) return undefined;
  if (figures.some((cell) => SURELY_METRES.test(String(cell).trim()))) return 'metres';
  const fraction = isGerman ? /,\d{3}$/ : /\.\d{3}$/;
  const isMarker = (cell: Cell) =>
    typeof cell === 'number' ? !Number.isInteger(cell) : isBareMarker(cell) || fraction.test(cell);
  return figures.some(isMarker) || texts.some((text) => /^km\b/i.test(text)) ? 'km' : 'unknown';
}

/** The two columns, each -1 if there is none, and what their figures are. */
export function bareEnds(headings: Cell[], rows: Cell[][]) {
  const folded = headings.map((heading) => fold(String(heading)));
  const [from, to] = [/^(von|ab|from)$/, /^(bis|nach|to)$/].map((words) =>
    folded.findIndex((heading) => words.test(heading)),
  ) as [number, number];
  const cells = rows.flatMap((row) => [row[from] ?? '', row[to] ?? '']);
  return { from, to, unit: unitOf(cells, folded[from] !== 'from' && folded[to] !== 'to') };
}
