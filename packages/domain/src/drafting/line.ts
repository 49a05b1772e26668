import { measureRoute } from '../geometry/chainage';
import type { LatLon } from '../schemas/common';
import type { DraftRoute } from '../schemas/draft';
import type { RoutePoint } from '../schemas/route';

export const isSamePoint = (a: LatLon, b: LatLon): boolean => a.lat === b.lat && a.lon === b.lon;

/** The legs as one line, with no point twice in a row. */
export function draftLine(route: Pick<DraftRoute, 'legs'>): LatLon[] {
  const line: LatLon[] = [];
  for (const leg of route.legs) {
    for (const point of leg.points) {
      const previous = line.at(-1);
      if (!previous || !isSamePoint(previous, point)) line.push(point);
    }
  }
  return line;
}

const measured = new WeakMap<DraftRoute, RoutePoint[]>();

/** A draft's line with its chainage. Routes are never changed in place, so each is measured once. */
export function measureDraft(route: DraftRoute): RoutePoint[] {
  const points = measured.get(route) ?? measureRoute(draftLine(route));
  measured.set(route, points);
  return points;
}

/** The chainage of each via point: leg `n` runs from entry `n` to entry `n + 1`. */
export function viaChainages(route: DraftRoute): number[] {
  const points = measureDraft(route);
  let index = 0;
  const legEnds = route.legs.map((leg) => {
    for (const point of leg.points) if (!isSamePoint(points[index]!, point)) index++;
    return points[index]!.chainageM;
  });
  return [0, ...legEnds];
}
