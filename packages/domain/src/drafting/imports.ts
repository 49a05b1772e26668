import { routeLengthM } from '../geometry/chainage';
import type { CellProblem, ConditionRow } from '../importing/condition-table';
import type { ImportedLine } from '../importing/route-file';
import { isGap } from '../importing/straight-legs';
import { LIMITS } from '../limits';
import type { LatLon } from '../schemas/common';
import { type DraftCondition, type DraftRoute, type Leg, OWED_FIELDS } from '../schemas/draft';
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

type Stated = NonNullable<DraftCondition['stated']>;

/** The chainages that a row's metres and coordinates may mean. Given both, they have to agree. */
export function statedStarts({ chainageM, position }: Stated, route: readonly RoutePoint[]) {
  if (route.length < 2) return [];
  if (position) {
    return passesMeant(route, position, STATED_PLACE_REACH_M)
      .map((pass) => pass.chainageM)
      .filter((atM) => Math.abs(atM - (chainageM ?? atM)) <= STATED_PLACE_REACH_M);
  }
  const lengthM = routeLengthM(route);
  const isOnRoute = chainageM !== undefined && chainageM <= Math.round(lengthM);
  return isOnRoute ? [Math.min(chainageM, lengthM)] : [];
}

/** Some tables repeat a point's metres as its end. */
const endOf = ({ chainageM, endChainageM }: ConditionRow) =>
  endChainageM === chainageM ? undefined : endChainageM;

/** A table's row as a condition. It is placed only where the row leaves no doubt about the place. */
export function conditionFromRow(
  row: ConditionRow,
  route: readonly RoutePoint[],
  defaults: Pick<DraftCondition, 'id' | 'language'>,
): DraftCondition {
  const {
    row: _row,
    parts: _parts,
    endChainageM: _end,
    problems,
    chainageM,
    position,
    general,
    ...words
  } = row;
  const endChainageM = endOf(row);
  const owed: DraftCondition['owed'] = {};
  for (const field of OWED_FIELDS) {
    const cell = problems.find(({ column }) => column === field);
    if (cell) owed[field] = cell.value;
  }
  const owing = () =>
    unplacedCondition({ ...defaults, ...words, ...(Object.keys(owed).length > 0 && { owed }) });
  if (general) return { ...owing(), general };

  const starts = statedStarts(row, route);
  if (starts.length === 1 && (endChainageM ?? Infinity) > starts[0]!) {
    return placeCondition(owing(), route, starts[0]!, endChainageM);
  }
  // A stretch keeps its length until it has a place. An end alone is lost on a start behind it.
  const isStretch = chainageM !== undefined && endChainageM !== undefined;
  if (!isStretch && endChainageM !== undefined) owed.endChainageM = String(endChainageM);
  const isAway = position && passesMeant(route, position, STATED_PLACE_REACH_M).length === 0;
  return {
    ...owing(),
    ...((chainageM ?? endChainageM ?? position) !== undefined && {
      stated: { chainageM, endChainageM, position },
    }),
    ...(isStretch && { endChainageM: endChainageM - chainageM }),
    ...(isAway && { ...position, placement: 'offRoute' }),
  };
}

export type RowProblem = Omit<CellProblem, 'code'> & {
  code: CellProblem['code'] | 'beyondEnd' | 'notOnRoute' | 'passedTwice';
};

/** A row's own problems, and those that only the route shows. */
export function problemsOnRoute(row: ConditionRow, route: readonly RoutePoint[]): RowProblem[] {
  const problems: RowProblem[] = [...row.problems];
  if (route.length === 0) return problems;
  for (const column of ['chainageM', 'endChainageM'] as const) {
    if ((row[column] ?? 0) <= Math.round(routeLengthM(route))) continue;
    problems.push({ column, code: 'beyondEnd', value: String(row[column]) });
  }
  const starts = statedStarts(row, route);
  const { position, chainageM } = row;
  if (position && starts.length !== 1) {
    const metres = chainageM === undefined ? '' : ` (${chainageM} m)`;
    const code = starts.length > 1 ? 'passedTwice' : 'notOnRoute';
    problems.push({
      column: 'coordinates',
      code,
      value: `${position.lat}, ${position.lon}${metres}`,
    });
  } else if (starts.length === 1 && (endOf(row) ?? Infinity) <= starts[0]!) {
    problems.push({ column: 'endChainageM', code: 'endBeforeStart', value: String(endOf(row)) });
  }
  return problems;
}
