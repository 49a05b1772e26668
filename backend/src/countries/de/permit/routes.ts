import { withCells, type Line } from '@otn/domain/pages';
import type { StatedPart } from '../../stated-permit.types';
import { routeBlockAt, routeTableAt, type PrintedPart } from './route-text';
import { sectionOf } from './vocabulary';

const CHANGE_NOTE =
  /(?:Fahrt?weg|Strecke)(?: wurde| ist)? (?:ab)?geändert|geänderte[rn]? (?:Fahrt?weg|Strecke)|(?:^|\t)siehe Anlage 2$/i;
const ROUTE_HEADING =
  /^(?:Anlage \d+\W*)?(?:\p{L}+e[rs]? )?(?:Fahrt?weg|Strecke)(?:s?änderung)?:?$/iu;
const MARGIN_NOTE = /^(?:(?:Fahrt?weg|geändert|siehe|Anlage \d)[\s,;:–-]*)+$/i;

/** The note that the route was changed stands in the margin, on the lines of the route itself. */
function withoutMarginNote(line: Line): Line[] {
  const cells = line.cells.filter(
    ({ text, left }) => left < 0.6 * line.sheet.width || !MARGIN_NOTE.test(text),
  );
  if (cells.length === line.cells.length) return [line];
  return cells.length > 0 ? [withCells(line, cells)] : [];
}

/** The route parts as printed, and the lines that are left. A part that an annex states again replaces the first. */
export function printedParts(all: readonly Line[]) {
  const originals = new Map(
    all.flatMap((line) =>
      line.furniture ? [] : withoutMarginNote(line).map((bare) => [bare, line] as const),
    ),
  );
  const lines = [...originals.keys()];
  const parts = new Map<string, StatedPart>();
  const taken = new Set<Line | undefined>();
  /** Parts may be counted from 1 under each "Fahrtweg: 2". */
  let route: string | undefined;
  function add({ label: printed = `1.${parts.size + 1}`, loaded, ...found }: PrintedPart) {
    const label = route && !printed.includes('.') ? `${route}.${printed}` : printed;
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
    const { text } = lines[at]!;
    const section = sectionOf(text);
    if (section) isAmongConditions = section !== 'other';
    else if (ROUTE_HEADING.test(text)) isAmongConditions = false;
    const found = routeTableAt(lines, at) ?? routeBlockAt(lines, at, isAmongConditions);
    const number = /^Fahrt?weg:? (\d+)$/.exec(text)?.[1];
    if (number) route = found ? undefined : number;
    if (!found) continue;
    found.parts.forEach(add);
    for (const line of lines.slice(at, found.next)) taken.add(originals.get(line));
    at = found.next - 1;
  }
  return {
    parts: [...parts.values()],
    isChanged: all.some(({ text }) => CHANGE_NOTE.test(text)),
    left: all.filter((line) => !taken.has(line)),
  };
}
