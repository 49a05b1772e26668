import { getPreciseDistance, getRhumbLineBearing } from 'geolib';
import type { LatLon } from '../schemas/common';
import type { RoutePoint } from '../schemas/route';

/** geolib rounds to a multiple of this, and to whole metres unless told. */
const UNROUNDED_M = 1e-9;

/** The distance on the WGS84 ellipsoid. */
export const distanceM = (from: LatLon, to: LatLon): number =>
  getPreciseDistance(from, to, UNROUNDED_M);

export const bearingDeg = (from: LatLon, to: LatLon): number => getRhumbLineBearing(from, to);

/** Gives a line its chainage. Server, editor and app all measure with this one function. */
export function measureRoute(line: readonly LatLon[]): RoutePoint[] {
  let chainageM = 0;
  return line.map((point, seq) => {
    const previous = line[seq - 1];
    if (previous) chainageM += distanceM(previous, point);
    return { seq, lat: point.lat, lon: point.lon, chainageM };
  });
}

export const routeLengthM = (route: readonly RoutePoint[]): number => route.at(-1)?.chainageM ?? 0;

/** The index of the point that starts the segment holding a chainage. */
export function segmentAt(route: readonly RoutePoint[], chainageM: number): number {
  let low = 0;
  let high = route.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (route[middle]!.chainageM <= chainageM) low = middle;
    else high = middle;
  }
  return low;
}

/** The place at a chainage, held to the ends of a route of at least two points. */
export function placeAt(
  route: readonly RoutePoint[],
  chainageM: number,
): LatLon & { headingDeg: number } {
  const index = segmentAt(route, chainageM);
  const from = route[index]!;
  const to = route[index + 1]!;
  const along = (chainageM - from.chainageM) / (to.chainageM - from.chainageM || 1);
  const share = Math.min(1, Math.max(0, along));
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
    headingDeg: bearingDeg(from, to),
  };
}

/** The line between two chainages, with exact ends. */
export function lineBetween(route: readonly RoutePoint[], fromM: number, toM: number): LatLon[] {
  const inner = route.slice(segmentAt(route, fromM) + 1, segmentAt(route, toM) + 1);
  return [placeAt(route, fromM), ...inner, placeAt(route, toM)].map(({ lat, lon }) => ({
    lat,
    lon,
  }));
}
