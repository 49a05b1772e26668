import { metresPerDegree, projectOntoSegment, type LatLon } from '@otn/domain';
import { OFF_ROUTE_M } from '../rules';
import { runsNear } from './grid';
import { angleBetween } from './plane';
import type { GuidedRoute } from './prepare';

/** A place where the route passes closest to a position. */
export interface Place {
  m: number;
  lateralM: number;
  segment: number;
}

/** How a heading lies to the route around a place. At a corner the vehicle may be on either arm. */
export interface Angles {
  alongDeg: number;
  againstDeg: number;
}

const CORNER_REACH_M = 25;

/** One for each leg of the route that is near enough to be on, in driving order. */
export function placesNear({ points, grid, lengthM }: GuidedRoute, position: LatLon): Place[] {
  const runs = runsNear(grid, position.lat, position.lon);
  const scale = metresPerDegree(position.lat);
  const places: Place[] = [];
  for (let run = 0; run < runs.length; run += 2) {
    let wasApproaching = true;
    for (let segment = runs[run]!; segment <= runs[run + 1]!; segment++) {
      const from = points[segment]!;
      const to = points[segment + 1]!;
      if (to.chainageM === from.chainageM) continue;
      const { share, offsetM } = projectOntoSegment(position, from, to, scale);
      const isClosest = share === 1 ? to.chainageM === lengthM : share > 0 || wasApproaching;
      wasApproaching = share === 1;
      if (!isClosest || offsetM > OFF_ROUTE_M) continue;
      const m = from.chainageM + share * (to.chainageM - from.chainageM);
      places.push({ m, lateralM: offsetM, segment });
    }
  }
  return places;
}

export function anglesAt(route: GuidedRoute, { m, segment }: Place, headingDeg: number): Angles {
  const { points, headingsDeg } = route;
  let first = segment;
  while (first > 0 && points[first]!.chainageM > m - CORNER_REACH_M) first--;
  const angles = { alongDeg: 180, againstDeg: 180 };
  for (let i = first; i < headingsDeg.length && points[i]!.chainageM < m + CORNER_REACH_M; i++) {
    const angleDeg = angleBetween(headingDeg, headingsDeg[i]!);
    angles.alongDeg = Math.min(angles.alongDeg, angleDeg);
    angles.againstDeg = Math.min(angles.againstDeg, 180 - angleDeg);
  }
  return angles;
}

/** How far the route turns close to a place. */
export const bendDeg = (route: GuidedRoute, place: Place) =>
  180 - anglesAt(route, place, route.headingsDeg[place.segment]!).againstDeg;

/** The segment of a line that is nearest to a position, and how near. */
export function nearestOn(line: readonly LatLon[], position: LatLon) {
  const scale = metresPerDegree(position.lat);
  const nearest = { segment: 0, offsetM: Infinity };
  for (let segment = 0; segment < line.length - 1; segment++) {
    const { offsetM } = projectOntoSegment(position, line[segment]!, line[segment + 1]!, scale);
    if (offsetM < nearest.offsetM) Object.assign(nearest, { segment, offsetM });
  }
  return nearest;
}
