import { pitchOf, unwrapText, withCells, type Line } from '@otn/domain/pages';
import { columnsUnder, rowsOf, stackedCells } from '../../../importers/permit/table';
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

const CHANGE_NOTE =
  /(?:Fahrt?weg|Strecke)(?: wurde| ist)? (?:ab)?geändert|geänderte[rn]? (?:Fahrt?weg|Strecke)/i;
const ROUTE_HEADING =
  /^(?:Anlage \d+\W*)?(?:\p{L}+e[rs]? )?(?:Fahrt?weg|Strecke)(?:s?änderung)?:?$/iu;
const MARGIN_NOTE = /^(?:(?:Fahrt?weg|geändert|siehe|Anlage \d)[\s,;:–-]*)+$/i;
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

/** The note that the route was changed stands in the margin, on the lines of the route itself. */
function withoutMarginNote(line: Line): Line[] {
  const cells = line.cells.filter(
    ({ text, left }) => left < 0.6 * line.sheet.width || !MARGIN_NOTE.test(text),
  );
  if (cells.length === line.cells.length) return [line];
  return cells.length > 0 ? [withCells(line, cells)] : [];
}

function partHeading({ text }: Line) {
  const named = partsIn(text);
  if (named && named.before.length < 25) return { label: named.labels[0], rest: named.after };
  const [heading] = /^(?:\d+\.\s)?(?:Last|Leer)fahrt\b/i.exec(text) ?? [];
  return heading ? { label: undefined, rest: text.slice(heading.length) } : undefined;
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
function routeTableAt(lines: readonly Line[], at: number) {
  const headings = stackedCells([lines[at]!]);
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

/** The route parts as printed, and the lines that are left. A part that an annex states again replaces the first. */
export function printedParts(all: readonly Line[]) {
  const lines = all.filter(({ furniture }) => !furniture).flatMap(withoutMarginNote);
  const parts = new Map<string, StatedPart>();
  const taken = new Set<Line>();
  function add({
    label = `1.${parts.size + 1}`,
    loaded,
    ...found
  }: Pick<StatedPart, 'start' | 'words' | 'end' | 'lines'> & { label?: string; loaded?: boolean }) {
    const earlier = parts.get(label);
    if (earlier?.words === found.words) return;
    parts.set(label, {
      ...found,
      label,
      start: found.start || earlier?.start,
      end: found.end || earlier?.end,
      loaded: loaded ?? earlier?.loaded ?? true,
      doubts: earlier ? ['routeReplaced'] : loaded === undefined ? ['loadUnknown'] : [],
    });
  }

  let isAmongConditions = false;
  for (let at = 0; at < lines.length; at++) {
    const line = lines[at]!;
    const section = sectionOf(line.text);
    if (section) isAmongConditions = section !== 'other';
    else if (ROUTE_HEADING.test(line.text)) isAmongConditions = false;
    const table = line.cells.length > 2 ? routeTableAt(lines, at) : undefined;
    const heading = partHeading(line);
    const opening = heading?.rest.replace(/^[^:]*(?::\s*|$)/, '') ?? '';
    const isLoadBelow =
      heading && /^(?:\p{L}+:\s)?(?:Last|Leer)fahrt$/iu.test(lines[at + 1]?.text ?? '');
    const from = at + (heading ? 1 : 0) + (isLoadBelow ? 1 : 0);
    const route =
      !table && (heading || slotOf(line.text))
        ? routeFrom(
            lines,
            from,
            SEPARATOR.test(opening) && isRouteText(opening) ? opening : '',
            isAmongConditions,
          )
        : undefined;
    const next = table?.next ?? route?.next;
    if (!next) continue;
    const own = lines.slice(at, next);
    table?.parts.forEach(add);
    if (route) {
      const { start, words, end } = route;
      const loaded = loadIn(
        lines
          .slice(at, from)
          .map(({ text }) => text)
          .join(' '),
      );
      add({ label: heading?.label, loaded, start, words, end, lines: own });
    }
    for (const each of own) taken.add(each);
    at = next - 1;
  }

  const isChanged =
    all.some(({ text }) => CHANGE_NOTE.test(text)) ||
    all.some(({ cells }) => cells.some(({ text }) => /^siehe Anlage 2$/.test(text)));
  const left = all.flatMap((line) =>
    line.furniture ? line : taken.has(line) || withoutMarginNote(line)[0] !== line ? [] : line,
  );
  return { parts: [...parts.values()], isChanged, left };
}
