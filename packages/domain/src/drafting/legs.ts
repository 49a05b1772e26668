import { distanceM, measureRoute, placeAt, segmentAt } from '../geometry/chainage';
import type { LatLon } from '../schemas/common';
import type { DraftRoute, Leg } from '../schemas/draft';
import { legDoubt } from './doubts';
import { isSamePoint, viaChainages } from './line';
import { ON_ROUTE_M } from './locate';

export const plainPoint = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

export const legOf = (kind: Leg['kind'], points: LatLon[]): Leg => ({
  kind,
  points,
  confirmed: false,
});

/** A route of legs in order. Ends that nearly meet are welded, and any others get a gap between. */
export function joinLegs(pieces: readonly Leg[]): DraftRoute {
  const legs: Leg[] = [];
  for (const piece of pieces) {
    const start = piece.points[0]!;
    const previous = legs.at(-1);
    const end = previous?.points.at(-1);
    if (!previous || !end || isSamePoint(end, start)) legs.push(piece);
    else if (previous.kind === 'gap') {
      legs.splice(-1, 1, legOf('gap', [previous.points[0]!, start]), piece);
    } else if (piece.kind === 'gap') legs.push(legOf('gap', [end, piece.points.at(-1)!]));
    else if (distanceM(end, start) > ON_ROUTE_M) legs.push(legOf('gap', [end, start]), piece);
    else if (piece.kind === 'routed')
      legs.push({ ...piece, points: [end, ...piece.points.slice(1)] });
    else legs.splice(-1, 1, { ...previous, points: [...previous.points, start] }, piece);
  }
  const vias = [...legs.map((leg) => leg.points[0]!), ...(legs.at(-1)?.points.slice(-1) ?? [])];
  return { vias, legs };
}

export const spliceLegs = (
  { legs }: DraftRoute,
  from: number,
  count: number,
  added: readonly Leg[],
): DraftRoute => joinLegs([...legs.slice(0, from), ...added, ...legs.slice(from + count)]);

/** A cut this near to a point of the line is made at that point. */
const AT_POINT_M = 0.5;

/** The parts of a leg before and after a distance along it. One is missing at either end. */
export function cutLeg(leg: Leg, alongM: number): [before?: Leg, after?: Leg] {
  const points = measureRoute(leg.points);
  const index = segmentAt(points, alongM);
  const before = leg.points.slice(0, index + 1);
  const after = leg.points.slice(index + 1);
  if (alongM - points[index]!.chainageM <= AT_POINT_M) after.unshift(before.at(-1)!);
  else if (points[index + 1]!.chainageM - alongM <= AT_POINT_M) before.push(after[0]!);
  else {
    const cut = plainPoint(placeAt(points, alongM));
    before.push(cut);
    after.unshift(cut);
  }
  if (before.length < 2 || after.length < 2)
    return before.length < 2 ? [undefined, leg] : [leg, undefined];
  // Shortening a doubtful straight piece must not make it look like a road.
  const part = (line: LatLon[]) =>
    legDoubt(leg) && line.length === 2 ? legOf('gap', line) : { ...leg, points: line };
  return [part(before), part(after)];
}

export const legAt = (route: DraftRoute, chainageM: number): number =>
  Math.max(
    0,
    viaChainages(route)
      .slice(0, -1)
      .findLastIndex((viaM) => viaM <= chainageM),
  );

/** Adds a via point on the line, which stays as it is. */
export function splitRoute(
  route: DraftRoute,
  chainageM: number,
): { route: DraftRoute; via: number } {
  const index = legAt(route, chainageM);
  const [before, after] = cutLeg(route.legs[index]!, chainageM - viaChainages(route)[index]!);
  if (!before || !after) return { route, via: before ? index + 1 : index };
  return { route: spliceLegs(route, index, 1, [before, after]), via: index + 1 };
}

export const confirmLegs = (route: DraftRoute, indexes: readonly number[]): DraftRoute =>
  joinLegs(
    route.legs.map((leg, index) => (indexes.includes(index) ? { ...leg, confirmed: true } : leg)),
  );
