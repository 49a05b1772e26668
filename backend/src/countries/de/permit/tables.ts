import { pitchOf, type Line } from '@otn/domain/pages';
import {
  bordersCrossed,
  cellsByColumn,
  columnsUnder,
  rowsOf,
  stackedCells,
  type Column,
} from '../../../importers/permit/table';
import { fieldsIn, meaningOf } from './labels';
import { withoutMarker } from './paragraphs';
import { statementOfFields, type Piece } from './pieces';
import {
  couldBePlace,
  dangles,
  endsSentence,
  hasLocator,
  hasMeasure,
  hasPlace,
  hasRoadNumber,
  opensWithRoad,
} from './vocabulary';

/** How many lines are looked at to find a table's columns. */
const SAMPLE_LINES = 40;
const MOST_HEADING_LINES = 4;
/** In type sizes, between the lines of one heading. */
const HEADING_PITCH = 1.55;

function sampleFrom(lines: readonly Line[], at: number) {
  const sample = lines.slice(at, at + SAMPLE_LINES);
  return sample.filter(({ sheet }) => sheet.width === sample[0]!.sheet.width);
}

const couldBeHeadings = ({ text }: Line) =>
  !/\d/.test(text) && !hasLocator(text) && !/: |[.,]$/.test(text.replace(/(?:Nr|Str)\.$/, ''));

function headingsAt(lines: readonly Line[], at: number) {
  if (lines.slice(at, at + MOST_HEADING_LINES).every(({ cells }) => cells.length < 2))
    return undefined;
  let best: { columns: () => Column[]; lineCount: number; known: number } | undefined;
  for (let count = 1; count <= MOST_HEADING_LINES; count++) {
    const last = lines[at + count - 1];
    if (!last || !couldBeHeadings(last)) break;
    if (count > 1 && !(pitchOf(lines[at + count - 2]!, last)! < HEADING_PITCH)) break;
    const cells = stackedCells(lines.slice(at, at + count));
    // A title over the headings would join several of them.
    if (lines.slice(at, at + count).some((line) => line.cells.length > cells.length)) break;
    const roles = cells.flatMap(({ text }) => meaningOf(text)?.role ?? []);
    const isOfConditions = roles.some((role) => role === 'text' || role === 'road');
    if (!isOfConditions || roles.length < Math.max(2, cells.length / 2, best?.known ?? 0)) continue;
    const columns = () => columnsUnder(cells, sampleFrom(lines, at + count));
    best = { columns, lineCount: count, known: roles.length };
  }
  return best;
}

/** The columns of a table whose headings begin at this line, and how many lines those take. */
export function headedTableAt(lines: readonly Line[], at: number) {
  const found = headingsAt(lines, at);
  if (!found) return undefined;
  const isTitle = found.lineCount > 1 && (headingsAt(lines, at + 1)?.known ?? 0) > found.known;
  return isTitle ? undefined : { columns: found.columns(), lineCount: found.lineCount };
}

function looksLikeRow({ text, cells }: Line) {
  if (cells.length < 2) return false;
  const texts = withoutMarker(text).split('\t');
  const isField = texts.some((each) => fieldsIn(each).length > 0) || meaningOf(texts[0]!);
  return texts.length > 1 && !isField && texts.some((each) => hasPlace(each) && couldBePlace(each));
}

/** The columns of a table that begins here with no headings, or with none that are known. */
export function bareTableAt(lines: readonly Line[], at: number): Column[] | undefined {
  if (!looksLikeRow(lines[at]!)) return undefined;
  const sample = sampleFrom(lines, at);
  const fullest = sample
    .filter(looksLikeRow)
    .reduce((a, b) => (b.cells.length > a.cells.length ? b : a));
  const columns = columnsUnder(fullest.cells, sample).map((column) => ({ ...column, heading: '' }));
  return fitsTable(lines[at]!, columns) ? columns : undefined;
}

/** Headings in words that are not known show by standing over a table, one to a column. */
export const couldHead = (line: Line, columns: Column[]) =>
  couldBeHeadings(line) && !hasPlace(line.text) && cellsByColumn(line, columns).every(Boolean);

/** Whether a line keeps to a table's columns. Of a row's cells, a few may touch. */
export const fitsTable = (line: Line, columns: Column[]) =>
  bordersCrossed(line, columns) <= (line.cells.length > 1 ? Math.ceil(columns.length / 3) : 0);

/** A line that has text only in the first column, which a heading under the table would also have. */
export const isOnlyAtLeft = (line: Line, columns: Column[]) =>
  cellsByColumn(line, columns).every((cell, index) => !index || !cell);

const KEY = /^\d{1,4}(?:\.\d{1,2})?[.)]?$/;

/** Stands for what the row above has in this column. */
const DITTO =
  /^(?:-? ?["„“”〃] ?-?|dto\.?|dito|desgl\.|ebenso|wie (?:vor|oben|zuvor)\.?|s\. ?o\.|siehe oben\.?)$/i;

export function piecesOfTable(lines: readonly Line[], columns: Column[]): Piece[] {
  const roles = columns.map(({ heading }) => meaningOf(heading)?.role);
  const statementOf = (texts: string[]) =>
    statementOfFields(texts.map((value, index) => ({ label: columns[index]!.heading, value })));
  const keyColumns = roles.flatMap((role, index) =>
    role === 'number' || role === 'part' || (!role && index < 2) ? [index] : [],
  );
  const hasKey = (texts: string[], index: number) => KEY.test(texts[index]!.split(/[ ,]/)[0]!);

  function beginsRow(row: string[], line: string[], isBlind: boolean) {
    if (keyColumns.some((at) => hasKey(row, at) && hasKey(line, at) && !dangles(row[at]!)))
      return true;
    const hasDitto = line.some(
      (text, at) => text && row[at] && (DITTO.test(text) || DITTO.test(row[at])),
    );
    if (hasDitto && line.filter(Boolean).length > 1) return true;
    if (!isBlind) return false;
    const hasRoadAgain = (text: string, at: number) =>
      roles[at] !== 'text' && opensWithRoad(text) && hasRoadNumber(row[at]!) && !dangles(row[at]!);
    const [above, below] = [statementOf(row), statementOf(line)];
    const isFull = line.filter(Boolean).length >= Math.min(3, line.length);
    const couldGoOn = /^\p{Ll}/u.test(below.text) && line.filter(Boolean).length < 4;
    if (line.some(hasRoadAgain) && (isFull || below.text) && !couldGoOn) return true;
    const isPlaceOpen = row.some((text, at) => roles[at] !== 'text' && dangles(text) && line[at]);
    const isComplete =
      endsSentence(above.text) ||
      (hasMeasure(above.text) && hasLocator(below.place) && !dangles(above.text));
    return isComplete && !isPlaceOpen && hasPlace(below.place) && /^[^\p{Ll}]/u.test(below.text);
  }

  const pieces: Piece[] = [];
  let texts: string[] = [];
  for (const row of rowsOf(lines, columns, beginsRow)) {
    texts = row.texts.map((text, at) => (DITTO.test(text) && texts[at]) || text);
    const statement = statementOf(texts);
    const isOwn = statement.place || keyColumns.some((at) => hasKey(row.texts, at));
    // A part or road that is the same as in the row above is often left out.
    const above = pieces.at(-1);
    pieces.push({
      ...statement,
      parts: statement.parts ?? above?.parts,
      lines: row.lines,
      opening: isOwn ? 'number' : 'tight',
    });
  }
  return pieces;
}
