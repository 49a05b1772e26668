import type { LatLon } from '../schemas/common';

const RAD = Math.PI / 180;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const EQUATOR_M_PER_DEGREE = 6378137 * RAD;

/** Of the plane that touches the WGS84 ellipsoid at a latitude. Nearby it is exact to millimetres. */
export function metresPerDegree(lat: number) {
  const cos = Math.cos(lat * RAD);
  const w = 1 - ECCENTRICITY_SQUARED * (1 - cos * cos);
  const radius = EQUATOR_M_PER_DEGREE / Math.sqrt(w);
  return { east: radius * cos, north: (radius * (1 - ECCENTRICITY_SQUARED)) / w };
}

/** From one heading to another: from -180 to 180, and to the right if positive. */
export const turnDeg = (fromDeg: number, toDeg: number): number =>
  ((toDeg - fromDeg + 900) % 360) - 180;

/** The angle between two headings, from 0 to 180. */
export const angleBetween = (aDeg: number, bDeg: number): number => Math.abs(turnDeg(aDeg, bDeg));

/**
 * The point of a segment that is nearest to a place: its share of the way, from 0 to 1, and its
 * distance from the place. A loop over many segments works out `scale` once.
 */
export function projectOntoSegment(
  place: LatLon,
  from: LatLon,
  to: LatLon,
  scale = metresPerDegree(place.lat),
): { share: number; offsetM: number } {
  const x = (place.lon - from.lon) * scale.east;
  const y = (place.lat - from.lat) * scale.north;
  const dx = (to.lon - from.lon) * scale.east;
  const dy = (to.lat - from.lat) * scale.north;
  const share = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy || 1)));
  const east = x - share * dx;
  const north = y - share * dy;
  return { share, offsetM: Math.sqrt(east * east + north * north) };
}
