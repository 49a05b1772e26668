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
  isInBrackets,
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
  /** What it says besides a part, which may be a street. */
  name?: string;
}

export type Entry = { heading: Heading } | { piece: Piece };

const ONLY_LOAD =
  /^(?:(?:Auflage|Nr\.) 1[01]:? )?(?:(?:Für|Bei) (?:die|der) )?(?:Last|Leer)fahrt(?:en)?(?: gilt)?:?$/i;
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
  return {
    section,
    parts: named?.labels,
    loaded: loadIn(text),
    name: rest.replace(/^[\s,:–-]+|[\s,:()–-]+$/g, ''),
  };
}

/** Walks through the lines, and gathers them into runs of one table or of text. */
class Outline {
  readonly entries: Entry[] = [];
  private run: Line[] = [];
  private isTable = false;
  /** Of the last table, which may go on under a heading or a remark. */
  private columns?: Column[];
  private unknownHeadings?: string;
  /** Blocks of fields name their route part last, where it would pass for the next one's heading. */
  private endsWithPart = false;

  constructor(private readonly lines: readonly Line[]) {
    for (let at = 0; at < lines.length;) at += this.take(at);
    this.close();
  }

  /** @returns how many lines were taken */
  private take(at: number): number {
    const line = this.lines[at]!;
    if (line.text === this.unknownHeadings) return 1;
    const table = headedTableAt(this.lines, at);
    if (table) {
      // Under repeated headings, a row goes on from the page before.
      const isRepeated =
        this.isTable &&
        table.columns.every(({ heading }, index) => heading === this.columns![index]?.heading);
      if (!isRepeated) {
        this.close();
        this.columns = table.columns;
      }
      return table.lineCount;
    }
    const heading =
      this.isInSentence(at) || this.isInCell(line) || this.isLastField(at)
        ? undefined
        : headingOf(line);
    if (heading) {
      this.close();
      this.entries.push({ heading });
      if (heading.section === 'other' || heading.section === 'general') this.columns = undefined;
      return 1;
    }
    const columns = this.isRow(at) ? this.columns : bareTableAt(this.lines, at);
    if (columns && (!this.isTable || columns !== this.columns)) this.beginTable(columns, at);
    else if (!columns && this.isTable) this.close();
    this.run.push(line);
    return 1;
  }

  private close() {
    const pieces = this.isTable ? piecesOfTable(this.run, this.columns!) : piecesOfText(this.run);
    for (const piece of pieces) this.entries.push({ piece });
    [this.run, this.isTable] = [[], false];
  }

  /** Its headings, and the tallest of its first row's centred cells, have been taken for text. */
  private beginTable(columns: Column[], at: number) {
    const text = this.isTable ? [] : this.run;
    const begun: Line[] = [];
    while (text.length > 0 && !this.isApart(at - begun.length)) {
      const last = text.at(-1)!;
      if (!fitsTable(last, columns) || isOnlyAtLeft(last, columns) || couldHead(last, columns))
        break;
      begun.unshift(text.pop()!);
    }
    if (text.length > 0 && couldHead(text.at(-1)!, columns))
      this.unknownHeadings = text.pop()!.text;
    this.close();
    [this.run, this.isTable, this.columns] = [begun, true, columns];
  }

  /** From the line before. */
  private isApart(at: number) {
    const [above, line] = [this.lines[at - 1], this.lines[at]];
    return !above || !line || (pitchOf(above, line) ?? Infinity) > APART;
  }

  /** A sentence's last words may read like a heading. */
  private isInSentence(at: number) {
    const [above, { text }] = [this.run.at(-1)?.text, this.lines[at]!];
    if (above === undefined || this.isApart(at)) return false;
    const isTail = !this.isTable && !partsIn(text) && above.length > 2 * text.length;
    const closes =
      isInBrackets(
        this.run
          .slice(-2)
          .map((line) => line.text)
          .join(' '),
      ) && /^[^(]*\)/.test(text);
    return closes || dangles(above) || (isTail && !endsSentence(above));
  }

  private isLastField(at: number) {
    const [above, line, below] = [this.run.at(-1), this.lines[at]!, this.lines[at + 1]];
    if (!above || !partsIn(line.text) || fieldsIn(line.text).length !== 1) return false;
    const hasFields = this.run.slice(-3).some(({ text }) => fieldsIn(text).length > 0);
    const toNext = (below && pitchOf(line, below)) ?? APART;
    return hasFields && (this.endsWithPart ||= pitchOf(above, line)! < 0.95 * toNext);
  }

  private isInCell(line: Line) {
    return !!this.columns && fitsTable(line, this.columns) && !isOnlyAtLeft(line, this.columns);
  }

  private isRow(at: number) {
    const [above, line] = [this.run.at(-1), this.lines[at]!];
    if (!this.columns || !fitsTable(line, this.columns)) return false;
    if (this.isInCell(line) && (this.isTable || line.cells.length > 1 || this.isApart(at)))
      return true;
    const mayGoOn = pitchOf(above ?? line, line) === undefined || /^\p{Ll}/u.test(line.text);
    const standsAlone = this.isApart(at) && this.isApart(at + 1) && !mayGoOn;
    return (this.isTable || !above) && !standsAlone;
  }
}

/** A permit's lines as headings and the pieces between them, whatever mix of tables and text it is. */
export const outlineOf = (lines: readonly Line[]): Entry[] =>
  // A table's headings repeat at the top of each page as a running head does.
  new Outline(lines.filter((line, at) => !line.furniture || headedTableAt(lines, at))).entries;
