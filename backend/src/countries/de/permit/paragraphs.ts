import { pitchOf, unwrapText, type Line } from '@otn/domain/pages';
import { fieldsIn, meaningOf, type Field } from './labels';
import { OPENS_SENTENCE, statementOf, statementOfFields, statementsOf, type Piece } from './pieces';
import {
  couldBePlace,
  dangles,
  endsSentence,
  hasLocator,
  hasMeasure,
  hasPlace,
  isInBrackets,
  opensWithRoad,
  partsIn,
} from './vocabulary';

const MARKER =
  /^(?:(?<bullet>[•·▪■●○◦*»–-]|\p{Co}|\(?[a-z]\))|(?:(?:lfd\. )?Nr\. ?)?(?<number>\d{1,3}(?:\.\d{1,3})+\.?|\(?\d{1,3}[.)]|\[\d{1,3}\]|\d{1,3}(?=\t)|(?<=Nr\. ?)\d{1,3}(?=:? (?:Fahrt?weg|Teil|[ABLK] ?\d)):?))(?:\s+|(?<=\d\.)(?=\p{Lu}))(?=\S)(?!Uhr|k?m\b|t\b)/u;
/** A numbered condition of the RGST. Its number stays in the text, since it has a meaning. */
export const CITATION = /^(?:(?:RGST-)?Auflage|Nr\.|Ziffer)(?: Nr\.)? ?\d+/;

export const withoutMarker = (text: string) => text.replace(MARKER, '');

/** Pitches in type sizes: up to which lines are single-spaced, and up to which they can be one paragraph. */
const TIGHT = 1.38;
const LOOSE = 2.05;
/** A letter's width in type sizes, on the wide side. */
const LETTER = 0.62;
const NEIGHBOURS = 12;
/** A line that can only go on with the sentence above it. */
const GOES_ON = /^\p{Ll}[^:]*$|^(?:und|bis|nach) |^(?:\p{Ll}|\d+(?:,\d+)? k?m\b)[^:.]*\. /u;

interface Paragraph extends Pick<Piece, 'lines' | 'opening' | 'number'> {
  text: string;
}

/** A label may stand in a cell of its own, and then needs no colon. */
function wordsOf(text: string) {
  const cells = text.split('\t');
  const isLabel = (cell = '') => /^\p{Lu}|^km/u.test(cell) && meaningOf(cell);
  for (let at = 0; at < cells.length - 1 && isLabel(cells[at]); at += 2) {
    cells[at] = cells[at]!.replace(/:?$/, ':');
  }
  return cells.join(' ');
}

const leftOf = (line: Line) => line.cells[0]!.left;
const rightOf = (line: Line) => line.cells.at(-1)!.right;

/** The first word of `lines[at]` would not have fitted on the line before. */
function wasWrapped(lines: readonly Line[], at: number) {
  const [above, line] = [lines[at - 1]!, lines[at]!];
  const around = lines.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS);
  // Among short lines, the edge of the page or column shows only by the margin at the left.
  const { width } = line.sheet;
  const widest = Math.max(...around.map(rightOf));
  const margin = 1.5 * Math.min(...around.map(leftOf));
  const edge = Math.max(widest, widest > width / 2 ? width - margin : (width - margin) / 2);
  return rightOf(above) + (line.text.search(/\s|$/) + 1) * LETTER * line.size > edge;
}

/** A name that wraps is followed by another name or a mark, not by a small word or a figure. */
const opensOrder = (words: string) =>
  hasMeasure(/^\S+ [\p{Ll}\d]/u.test(words) ? words : words.split(' ')[0]!);

function continues(
  paragraph: Paragraph,
  lines: readonly Line[],
  at: number,
  tight: number,
): boolean {
  const [above, line] = [lines[at - 1]!, lines[at]!];
  const pitch = pitchOf(above, line);
  if (pitch !== undefined && (pitch > LOOSE || Math.abs(above.size - line.size) > 0.3 * line.size))
    return false;
  const words = wordsOf(line.text);
  if (isInBrackets(paragraph.text) && /^[^(]*\)/.test(words) && !MARKER.test(words)) return true;
  const isOpen = !endsSentence(above.text) && !above.text.endsWith(':');
  const isWrapped = wasWrapped(lines, at);
  // A place's last word, as in "Essener Straße:", may look like a label.
  if (fieldsIn(words).length > 0)
    return (
      isOpen &&
      isWrapped &&
      fieldsIn(paragraph.text).length === 0 &&
      hasPlace(paragraph.text) &&
      !couldBePlace(words)
    );
  if (
    above.text.endsWith(':') &&
    fieldsIn(paragraph.text).at(-1)?.value === '' &&
    !MARKER.test(line.text)
  )
    return true;
  const isHanging = leftOf(line) > leftOf(paragraph.lines[0]!) + line.size / 2;
  const isListed = paragraph.opening === 'bullet' || paragraph.opening === 'number';
  if (MARKER.test(line.text) || CITATION.test(line.text)) {
    // "1. Juli" and "- 560,6" also begin lines.
    const isInSentence =
      (dangles(above.text) && !above.text.endsWith(',')) || /^[–-] \d+,\d/.test(line.text);
    return (
      isOpen &&
      isWrapped &&
      (isInSentence || (isListed ? isHanging : /^(?!1\.)\d+\. /.test(line.text)))
    );
  }
  if (dangles(above.text) || (isOpen && isWrapped && GOES_ON.test(words))) return true;
  const { place, text } = statementOf(words);
  if (!isOpen && !text && hasPlace(place) && !OPENS_SENTENCE.test(words)) return false;
  const opensEntry =
    opensWithRoad(words) ||
    partsIn(words)?.before === '' ||
    (hasPlace(place) && text !== words && !!text);
  if (opensEntry && !isHanging && hasMeasure(paragraph.text) && hasPlace(paragraph.text)) {
    return isOpen && isWrapped && !words.includes(':');
  }
  const isUnderPlace =
    hasLocator(paragraph.text) &&
    couldBePlace(paragraph.text) &&
    !OPENS_SENTENCE.test(paragraph.text);
  const isNoPlace = !couldBePlace(words) || (words.split(' ').length > 3 && !hasPlace(words));
  const isSetOff = !isWrapped || (isHanging && !isListed) || opensOrder(words);
  if (isUnderPlace && isSetOff && /^\p{Lu}[^:|–]*$/u.test(words) && isNoPlace) return false;
  if (isOpen && (isWrapped || /^\p{Ll}/u.test(words))) return true;
  return (pitch ?? 0) <= tight && isWrapped;
}

/** The pitch up to which lines are single-spaced here. It shows where a sentence wraps. */
function tightPitch(lines: readonly Line[]) {
  const wrapped = lines.flatMap(
    (line, at) => (at && /^\p{Ll}{3}/u.test(line.text) && pitchOf(lines[at - 1]!, line)) || [],
  );
  return Math.max(TIGHT, wrapped.length > 0 ? 1.05 * wrapped.reduce((a, b) => Math.min(a, b)) : 0);
}

function paragraphsOf(lines: readonly Line[]): Paragraph[] {
  const tight = tightPitch(lines);
  const paragraphs: Paragraph[] = [];
  lines.forEach((line, at) => {
    const last = paragraphs.at(-1);
    if (last && continues(last, lines, at, tight)) {
      last.lines.push(line);
      last.text = unwrapText(`${last.text}\n${line.text}`);
      return;
    }
    const { bullet, number } = MARKER.exec(line.text)?.groups ?? {};
    const isTight = last && (pitchOf(lines[at - 1]!, line) ?? 0) <= tight;
    const isCited = CITATION.test(line.text) && !MARKER.test(line.text);
    paragraphs.push({
      lines: [line],
      text: unwrapText(wordsOf(isCited ? line.text : withoutMarker(line.text))),
      opening: bullet ? 'bullet' : number || isCited ? 'number' : isTight ? 'tight' : 'spaced',
      number: number?.replace(/\.$/, ''),
    });
  });
  return paragraphs;
}

const UNKNOWN_FIELD = /^(\p{Lu}[\p{L}.-]*(?: \p{L}+)?): (.+)$/u;
const isText = ({ label }: Field) => meaningOf(label)?.role === 'text';

/** Lists, prose and blocks of labelled fields. */
export function piecesOfText(lines: readonly Line[]): Piece[] {
  const pieces: Piece[] = [];
  let block: (Paragraph & { fields: Field[]; widestPitch: number }) | undefined;
  const closeBlock = () => {
    if (block) pieces.push({ ...block, ...statementOfFields(block.fields) });
    block = undefined;
  };
  for (const paragraph of paragraphsOf(lines)) {
    const pitch = (block && pitchOf(block.lines.at(-1)!, paragraph.lines[0]!)) ?? 0;
    const isApart = pitch > Math.max(TIGHT, 1.15 * (block?.widestPitch ?? 0));
    const [, label, value] = (block && !isApart && UNKNOWN_FIELD.exec(paragraph.text)) || [];
    const known = fieldsIn(paragraph.text);
    const fields = !known.length && label && !hasPlace(label) ? [{ label, value: value! }] : known;
    const isRepeated = block?.fields.some((field) => field.label === fields[0]?.label);
    const isListed = paragraph.opening === 'number' || (isApart && block?.fields.some(isText));
    if (!fields.length || isRepeated || isListed) closeBlock();
    if (!fields.length) {
      const [first, ...later] = statementsOf(paragraph.text);
      pieces.push({ ...paragraph, ...first! });
      pieces.push(
        ...later.map((each) => ({ ...each, lines: paragraph.lines, opening: 'spaced' as const })),
      );
    } else if (block) {
      block.fields.push(...fields);
      block.lines.push(...paragraph.lines);
      block.widestPitch = Math.max(block.widestPitch, pitch);
    } else block = { ...paragraph, fields, widestPitch: 0 };
  }
  closeBlock();
  return pieces;
}
