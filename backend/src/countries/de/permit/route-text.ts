import { pitchOf, unwrapText, type Line } from '@otn/domain/pages';
import { columnsUnder, rowsOf } from '../../../importers/permit/table';
import type { StatedPart } from '../../stated-permit.types';
import {
  endsSentence,
  hasLocator,
  hasMeasure,
  hasRoad,
  loadIn,
  partsIn,
  sectionOf,
} from './vocabulary';

export type PrintedPart = Omit<StatedPart, 'label' | 'loaded' | 'doubts'> & Partial<StatedPart>;

/** Parts, and the index of the line after them. */
interface Found {
  parts: PrintedPart[];
  next: number;
}

const LABELS = {
  start: 'Start(?:ort|punkt|adresse)?|Abgangsort|Abfahrt(?:sort)?|Beginn|Von',
  end: 'Ziel(?:ort|punkt|adresse)?|Empfangsort|Ankunft(?:sort)?|Ende|Nach|Destination',
  words:
    'Fahrt?weg(?:beschreibung)?|(?:Fahrt?)?strecke|(?:Strecken)?verlauf|Streckenführung|Route|Über',
};
type Slot = keyof typeof LABELS;
const SLOTS = Object.entries(LABELS).map(([slot, labels]) => ({
  slot: slot as Slot,
  label: new RegExp(`^(?:${labels})(?: ?:\\s*|\\t|$)`, 'i'),
}));
const slotOf = (text: string) => SLOTS.find(({ label }) => label.test(text));
const SEPARATOR = /\s[–>→-]|[–>→-]\s|[;|]/;
/** In type sizes: the most that a route's lines are apart. */
const WIDEST_PITCH = 2.6;
const MOST_LINES = 60;

const isRouteText = (text: string) =>
  !hasMeasure(text.replace(/gegenverkehr|polizei/gi, '')) && !/\bkm \d/.test(text);
/** Without a start and an end, only a plain chain of roads is a route. */
const isChain = (words: string) =>
  words.split(SEPARATOR).length > 2 &&
  hasRoad(words) &&
  !/:|\d{7}|zwischen|Abschnitt/.test(words) &&
  !endsSentence(words);
const isOpen = (text: string) =>
  text.lastIndexOf('{') > text.lastIndexOf('}') || text.endsWith(',');

function partHeading({ text }: Line) {
  const named = partsIn(text);
  if (named && named.before.length < 25) return { label: named.labels[0], rest: named.after };
  const [heading, label] = /^(?:\d+\.\s|(\d+\.\d+)\W+)?(?:Last|Leer)fahrt\b/i.exec(text) ?? [];
  return heading ? { label, rest: text.slice(heading.length) } : undefined;
}

/** The start, roads and end that stand from this line on, and the lines they take. */
function routeFrom(
  lines: readonly Line[],
  from: number,
  opening: string,
  isAmongConditions: boolean,
) {
  const texts: Record<Slot, string[]> = { start: [], words: opening ? [opening] : [], end: [] };
  let slot: Slot | undefined;
  let at = from;
  for (; at < lines.length; at++) {
    const line = lines[at]!;
    const { text } = line;
    const pitch = (at && pitchOf(lines[at - 1]!, line)) || 0;
    const labelled = slotOf(text);
    if (partHeading(line) || /^\d+\.\s\p{Lu}\p{Ll}{3}[^–-]*$/u.test(text) || sectionOf(text)) break;
    if (labelled) {
      if (texts[labelled.slot].length > 0) break;
      slot = labelled.slot;
      texts[slot].push(text.replace(labelled.label, ''));
      continue;
    }
    const address = slot && slot !== 'words' ? texts[slot].join(' ') : undefined;
    const isBetween =
      texts.start.length > 0 &&
      texts.end.length === 0 &&
      lines.slice(at, at + MOST_LINES).some((each) => slotOf(each.text)?.slot === 'end');
    const isBraced = /^[^–-]*\{[^{]*\}$|^\{/.test(text) && !address?.includes('{');
    if (slot && address !== undefined && (!address || isOpen(address) || isBraced))
      texts[slot].push(text);
    else if (!isBetween && (pitch > WIDEST_PITCH || !isRouteText(text) || /^[^{]*: /.test(text)))
      break;
    else if (slot === 'end' && texts.words.length > 0) break;
    else texts[(slot = 'words')].push(text);
  }
  // A route may also be listed one road to a line.
  const isListed =
    texts.start.length > 0 &&
    texts.words.length > 2 &&
    !texts.words.some((text) => SEPARATOR.test(text));
  const joined = (each: Slot) =>
    unwrapText(texts[each].join(each === 'words' && isListed ? ' - ' : '\n'));
  const [start, words, end] = [joined('start'), joined('words'), joined('end')];
  // Among conditions, "Von", "Nach" and a few roads are more likely a condition's place.
  const hasEnds = start && end && (words || hasRoad(start + end));
  const isRoute = isAmongConditions ? hasEnds && isChain(words) : hasEnds || isChain(words);
  return isRoute ? { start, words, end, next: at } : undefined;
}

/** Parts in a table, one to a row. */
export function routeTableAt(lines: readonly Line[], at: number): Found | undefined {
  const headings = lines[at]!.cells;
  const slots = headings.map(({ text }) => slotOf(text)?.slot);
  if (!slots.includes('start') || !slots.includes('end') || !slots.includes('words'))
    return undefined;
  let next = at + 1;
  const isHeading = ({ text, cells }: Line) =>
    cells.length === 1 && cells[0]!.left < headings[0]!.right && !hasLocator(text);
  while (lines[next] && !isHeading(lines[next]!)) next++;
  const body = lines.slice(at + 1, next).filter(({ text }) => text !== lines[at]!.text);
  const rows = rowsOf(
    body,
    columnsUnder(headings, body),
    (_, [first]) => /^\d+(?:\.\d+)?\b(?!\d)/.test(first!) && !slots[0],
  );
  const parts = rows.map(({ texts, lines: own }) => {
    const [start, words, end] = (['start', 'words', 'end'] as const).map(
      (slot) => texts[slots.lastIndexOf(slot)]!,
    );
    const rest = texts.filter((_, column) => !slots[column]).join(' ');
    return {
      label: /\d+(?:\.\d+)?/.exec(rest)?.[0],
      loaded: loadIn(rest),
      start,
      words: words!,
      end,
      lines: own,
    };
  });
  return { parts, next };
}

/** A part under its heading, or one that begins with its first label. */
export function routeBlockAt(
  lines: readonly Line[],
  at: number,
  isAmongConditions: boolean,
): Found | undefined {
  const heading = partHeading(lines[at]!);
  if (!heading && !slotOf(lines[at]!.text)) return undefined;
  const afterColon = heading?.rest.replace(/^[^:]*(?::\s*|$)/, '') ?? '';
  const opening = SEPARATOR.test(afterColon) && isRouteText(afterColon) ? afterColon : '';
  const isLoadBelow = /^(?:\p{L}+:\s)?(?:Last|Leer)fahrt$/iu.test(lines[at + 1]?.text ?? '');
  const headingLines = heading ? lines.slice(at, at + (isLoadBelow ? 2 : 1)) : [];
  const route = routeFrom(lines, at + headingLines.length, opening, isAmongConditions);
  if (!route) return undefined;
  const { next, ...text } = route;
  const loaded = loadIn(headingLines.map((line) => line.text).join(' '));
  return {
    parts: [{ ...text, label: heading?.label, loaded, lines: lines.slice(at, next) }],
    next,
  };
}
