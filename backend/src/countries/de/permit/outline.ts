import { pitchOf, type Line } from '@otn/domain/pages';
import type { Column } from '../../../importers/permit/table';
import { fieldsIn } from './labels';
import { piecesOfText, withoutMarker } from './paragraphs';
import type { Piece } from './pieces';
import {
  bareTableAt,
  couldHead,
  fitsTable,
  headedTableAt,
  isOnlyAtLeft,
  piecesOfTable,
} from './tables';
import {
  couldBePlace,
  dangles,
  endsSentence,
  hasPlace,
  isAuthority,
  loadIn,
  partsIn,
  sectionOf,
  type Section,
} from './vocabulary';

/** What a heading says of all that follows it. An authority's name says nothing. */
export interface Heading {
  section?: Section;
  parts?: string[];
  loaded?: boolean;
}

export type Entry = { heading: Heading } | { piece: Piece };

const ONLY_LOAD = /^(?:(?:Für|Bei) (?:die|der) )?(?:Last|Leer)fahrt(?:en)?(?: gilt)?:?$/i;
/** In type sizes: a line further than this from its neighbours stands by itself. */
const APART = 1.58;

function headingOf(line: Line): Heading | undefined {
  const text = withoutMarker(line.text).replaceAll('\t', ' ');
  const named = partsIn(text);
  const rest = named ? named.before + named.after : text;
  const section = sectionOf(rest.replace(/\s*(?:für|zum?|im)?(?: den)?\s*(:?)$/, '$1'));
  const isOnlyPart =
    named &&
    fieldsIn(text).length < 2 &&
    !hasPlace(rest) &&
    couldBePlace(rest.replace(/für|gilt|gelten|folgende/g, ''));
  if (!section && !isOnlyPart && !ONLY_LOAD.test(text)) return isAuthority(text) ? {} : undefined;
  return { section, parts: named?.labels, loaded: loadIn(text) };
}

/** A permit's lines as headings and the pieces between them, whatever mix of tables and text it is. */
export function outlineOf(all: readonly Line[]): Entry[] {
  // A table's headings repeat at the top of each page as a running head does.
  const lines = all.filter((line, at) => !line.furniture || headedTableAt(all, at));
  const entries: Entry[] = [];
  let columns: Column[] | undefined;
  let run: { lines: Line[]; columns?: Column[] } = { lines: [] };
  let unknownHeadings: string | undefined;
  function close() {
    const pieces = run.columns ? piecesOfTable(run.lines, run.columns) : piecesOfText(run.lines);
    for (const piece of pieces) entries.push({ piece });
    run = { lines: [] };
  }
  const isApart = (at: number) =>
    !lines[at - 1] || !lines[at] || (pitchOf(lines[at - 1]!, lines[at]) ?? Infinity) > APART;

  for (let at = 0; at < lines.length; at++) {
    const line = lines[at]!;
    if (line.text === unknownHeadings) continue;
    const table = headedTableAt(lines, at);
    if (table) {
      // Under repeated headings, a row goes on from the page before.
      const isRepeated = table.columns.every(
        ({ heading }, index) => heading === run.columns?.[index]?.heading,
      );
      if (!isRepeated) close();
      columns = isRepeated ? run.columns : table.columns;
      at += table.lineCount - 1;
      continue;
    }
    const above = run.lines.at(-1);
    const isInSentence =
      above &&
      !isApart(at) &&
      (dangles(above.text) ||
        (!run.columns &&
          !partsIn(line.text) &&
          !endsSentence(above.text) &&
          above.text.length > line.text.length * 2));
    const isInCell = columns && fitsTable(line, columns) && !isOnlyAtLeft(line, columns);
    const heading = isInSentence || isInCell ? undefined : headingOf(line);
    if (heading) {
      close();
      entries.push({ heading });
      if (heading.section === 'other' || heading.section === 'general') columns = undefined;
      continue;
    }
    const standsAlone =
      isApart(at) &&
      isApart(at + 1) &&
      pitchOf(above ?? line, line) !== undefined &&
      !/^\p{Ll}/u.test(line.text);
    const isRow =
      columns &&
      fitsTable(line, columns) &&
      (run.columns
        ? isInCell || !standsAlone
        : (isInCell && (line.cells.length > 1 || isApart(at))) || (!above && !standsAlone));
    const within = isRow ? columns : bareTableAt(lines, at);
    // Of a first row whose cells are centred, the tallest began above this line.
    const begun: Line[] = [];
    while (within && !run.columns && run.lines.length > 0 && !isApart(at - begun.length)) {
      const last = run.lines.at(-1)!;
      if (!fitsTable(last, within) || isOnlyAtLeft(last, within) || couldHead(last, within)) break;
      begun.unshift(run.lines.pop()!);
    }
    const before = run.lines.at(-1);
    if (within && !run.columns && before && couldHead(before, within))
      unknownHeadings = run.lines.pop()!.text;
    if (within !== run.columns) close();
    columns = within ?? columns;
    run.columns = within;
    run.lines.push(...begun, line);
  }
  close();
  return entries;
}
