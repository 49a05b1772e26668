import type { LatLon } from '@otn/domain';
import { runsNear } from '../route/grid';
import { angleBetween, metresPerDegree, RAD } from '../route/plane';
import type { GuidedRoute } from '../route/prepare';

/** A place on the route that a fix may belong to. */
export interface Match {
  m: number;
  lateralM: number;
  segment: number;
  /** Between the vehicle's direction and the route's, if the vehicle's is known. */
  angleDeg: number | null;
}

interface Search {
  headingDeg: number | null;
  sigmaM: number;
  withinM: number;
  /** The chainages that the vehicle can have reached. */
  fromM: number;
  toM: number;
  /** Those that it is expected at, give or take `spreadM`. */
  likelyFromM: number;
  likelyToM: number;
  spreadM: number;
}

/** A vehicle keeps to its lane, not to the line down the middle of the road. */
const LANE_OFFSET_M = 5;
/** Within this angle, the vehicle is going the route's way and not crossing it. */
const ALIGNED_DEG = 40;
const BEND_REACH_M = 25;

export const isAligned = ({ angleDeg }: Match) => angleDeg !== null && angleDeg <= ALIGNED_DEG;

/** Searches all of the route. Of legs that fit equally well, the one nearest to `nearM` wins. */
export const anywhere = (
  { headingDeg, sigmaM }: Pick<Search, 'headingDeg' | 'sigmaM'>,
  withinM: number,
  nearM: number,
): Search => ({
  headingDeg,
  sigmaM,
  withinM,
  fromM: -Infinity,
  toM: Infinity,
  likelyFromM: nearM,
  likelyToM: nearM,
  spreadM: 1_000,
});

/** Each term is a negative log-likelihood. Surprise along the route grows slowly: jumps happen. */
function costOf({ m, lateralM, angleDeg }: Match, search: Search): number {
  const across = lateralM / (search.sigmaM + LANE_OFFSET_M);
  const along = Math.max(0, search.likelyFromM - m, m - search.likelyToM) / search.spreadM;
  const turned = angleDeg === null ? 0 : 1 - Math.cos(angleDeg * RAD);
  return (
    (across * across) / 2 + Math.min(2 * Math.log1p(along * along), 4 + along / 1e3) + 4 * turned
  );
}

/** The likeliest of the places where the route passes closest to a position. */
export function matchRoute(route: GuidedRoute, place: LatLon, search: Search): Match | null {
  const runs = runsNear(route.grid, place.lat, place.lon);
  if (runs.length === 0) return null;
  const { points, headingsDeg, lengthM } = route;
  const { headingDeg, fromM, toM, withinM } = search;
  const { lat, lon } = place;
  const { east, north } = metresPerDegree(lat);
  let best: Match | null = null;
  let wasApproaching = true;

  for (let run = 0; run < runs.length; run += 2) {
    const last = runs[run + 1]!;
    let segment = runs[run]!;
    let to = points[segment]!;
    if (to.chainageM > toM || points[last + 1]!.chainageM < fromM) continue;
    let toX = (to.lon - lon) * east;
    let toY = (to.lat - lat) * north;
    for (; segment <= last; segment++) {
      const from = to;
      const x = toX;
      const y = toY;
      to = points[segment + 1]!;
      toX = (to.lon - lon) * east;
      toY = (to.lat - lat) * north;
      const dx = toX - x;
      const dy = toY - y;
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy);
      const isClosest = along >= 1 ? to.chainageM === lengthM : along > 0 || wasApproaching;
      wasApproaching = along >= 1;
      if (!isClosest) continue;

      const share = Math.max(0, Math.min(1, along));
      const lateralM = Math.sqrt((x + share * dx) ** 2 + (y + share * dy) ** 2);
      const m = from.chainageM + share * (to.chainageM - from.chainageM);
      if (!(lateralM <= withinM) || m < fromM || m > toM) continue;

      let angleDeg = headingDeg === null ? null : angleBetween(headingDeg, headingsDeg[segment]!);
      // At a corner the vehicle may be on either arm.
      if (angleDeg !== null && share === 0 && segment > 0) {
        angleDeg = Math.min(angleDeg, angleBetween(headingDeg!, headingsDeg[segment - 1]!));
      }
      const match = { m, lateralM, segment, angleDeg };
      if (!best || costOf(match, search) < costOf(best, search)) best = match;
    }
  }
  return best;
}

/** How far the route turns close to a match. */
export function bendDeg({ points, headingsDeg }: GuidedRoute, { m, segment }: Match): number {
  const here = headingsDeg[segment]!;
  let bend = 0;
  for (let i = segment; i > 0 && points[i]!.chainageM > m - BEND_REACH_M; i--) {
    bend = Math.max(bend, angleBetween(here, headingsDeg[i - 1]!));
  }
  for (let i = segment + 1; i < headingsDeg.length; i++) {
    if (points[i]!.chainageM > m + BEND_REACH_M) break;
    bend = Math.max(bend, angleBetween(here, headingsDeg[i]!));
  }
  return bend;
}
