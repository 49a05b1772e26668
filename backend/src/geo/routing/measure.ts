import { setImmediate } from 'node:timers/promises';
import { measureRoute, type LatLon, type RoutePoint } from '@otn/domain';

const SLICE_POINTS = 2_000;

/** Measuring the longest line at once would hold other requests for half a second. */
export async function measureInSlices(line: LatLon[]): Promise<RoutePoint[]> {
  const route = measureRoute(line.slice(0, 1));
  while (route.length < line.length) {
    const { seq, chainageM } = route.at(-1)!;
    for (const point of measureRoute(line.slice(seq, seq + SLICE_POINTS)).slice(1)) {
      route.push({ ...point, seq: seq + point.seq, chainageM: chainageM + point.chainageM });
    }
    await setImmediate();
  }
  return route;
}
