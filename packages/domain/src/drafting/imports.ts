import { routeLengthM } from '../geometry/chainage';
import type { CellProblem, ConditionRow } from '../importing/condition-table';
import type { ImportedLine } from '../importing/route-file';
import { isGap } from '../importing/straight-legs';
import { LIMITS } from '../limits';
import type { LatLon } from '../schemas/common';
import type { DraftCondition, DraftRoute, Leg } from '../schemas/draft';
import type { RoutePoint } from '../schemas/route';
import { joinLegs, legOf } from './legs';
import { passesMeant } from './passes';
import { placeCondition, STATED_PLACE_REACH_M, unplacedCondition } from './placing';

type Line = Pick<ImportedLine, 'points' | 'warnings'>;

/** Each doubtful piece becomes a leg, so that it is routed or confirmed by itself. */
function legsOf({ points, warnings }: Line): Leg[] {
  const doubtful = new Map<number, Leg['kind']>();
  for (const { kind, fromIndex, toIndex } of warnings) {
    for (let index = fromIndex; index < toIndex; index++) {
      if (doubtful.get(index) === 'gap') continue;
      doubtful.set(index, kind === 'longStraight' ? 'imported' : 'gap');
    }
  }
  const legs: Leg[] = [];
  let start = 0;
  for (let end = 1; end < points.length; end++) {
    const kind = doubtful.get(end - 1);
    if (!kind && !doubtful.has(end) && end < points.length - 1) continue;
    legs.push(legOf(kind ?? 'imported', points.slice(start, end + 1)));
    start = end;
  }
  return legs;
}

/** A file's lines as one route, in the order given. Null if that takes more via points than allowed. */
export function importedRoute(lines: readonly Line[]): DraftRoute | null {
  const route = joinLegs(
    lines.flatMap((line, index) => {
      const end = lines[index - 1]?.points.at(-1);
      const start = line.points[0]!;
      return end && isGap(end, start)
        ? [legOf('gap', [end, start]), ...legsOf(line)]
        : legsOf(line);
    }),
  );
  return route.vias.length > LIMITS.viaPoints ? null : route;
}

/** A line that was found from a route's words. As with a file's, moving a point redraws only the piece beside it. */
export const routeAlong = (points: LatLon[]): DraftRoute =>
  joinLegs(points.length > 1 ? [{ ...legOf('imported', points), confirmed: true }] : []);

/** A table's row as a condition. It is placed only where the row leaves no doubt about the place. */
export function conditionFromRow(
  row: ConditionRow,
  route: readonly RoutePoint[],
  defaults: Pick<DraftCondition, 'id' | 'language'>,
): DraftCondition {
  const {
    row: _row,
    parts: _parts,
    problems,
    chainageM,
    endChainageM,
    position,
    general,
    ...words
  } = row;
  const condition = unplacedCondition({ ...defaults, ...words });
  if (general) return { ...condition, general };

  const passes = position ? passesMeant(route, position, STATED_PLACE_REACH_M) : [];
  const stated = passes.filter(
    (pass) =>
      chainageM === undefined || Math.abs(pass.chainageM - chainageM) <= STATED_PLACE_REACH_M,
  );
  const startM = position ? (stated.length === 1 ? stated[0]!.chainageM : undefined) : chainageM;
  const lengthM = routeLengthM(route);
  const fits = (atM: number) => atM <= lengthM && (endChainageM ?? Infinity) > atM;
  // Without the end that its row states, a stretch would pass for a point.
  const lostItsEnd = problems.some(({ column }) => column === 'endChainageM');
  if (lostItsEnd) return condition;
  if (startM !== undefined && lengthM > 0 && fits(startM)) {
    return placeCondition(condition, route, startM, endChainageM);
  }
  // A stretch keeps its length until it has a place.
  const stretch = chainageM !== undefined && endChainageM !== undefined;
  return {
    ...condition,
    ...(stretch && { endChainageM: endChainageM - chainageM }),
    ...(position && { ...position, placement: 'offRoute' }),
  };
}

/** A row's own problems, and those that only the route shows. */
export function problemsOnRoute(
  row: ConditionRow,
  route: readonly RoutePoint[],
): (Omit<CellProblem, 'code'> & { code: CellProblem['code'] | 'beyondEnd' })[] {
  const lengthM = route.length > 0 ? Math.round(routeLengthM(route)) : Infinity;
  const beyond = (['chainageM', 'endChainageM'] as const)
    .filter((column) => (row[column] ?? 0) > lengthM)
    .map((column) => ({ column, code: 'beyondEnd' as const, value: String(row[column]) }));
  return [...row.problems, ...beyond];
}
