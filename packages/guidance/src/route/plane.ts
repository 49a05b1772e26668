import type { LatLon } from '@otn/domain';

export const RAD = Math.PI / 180;

const ECCENTRICITY_SQUARED = 0.00669437999014;
const EQUATOR_M_PER_DEGREE = 6378137 * RAD;

/** A vector in the plane that touches the earth at the vehicle. */
interface Vector {
  east: number;
  north: number;
}

/** On the WGS84 ellipsoid. Near a fix this plane is exact to millimetres, at a fraction of the cost. */
export function metresPerDegree(lat: number): Vector {
  const cos = Math.cos(lat * RAD);
  const w = 1 - ECCENTRICITY_SQUARED * (1 - cos * cos);
  const radius = EQUATOR_M_PER_DEGREE / Math.sqrt(w);
  return { east: radius * cos, north: (radius * (1 - ECCENTRICITY_SQUARED)) / w };
}

/** Metres from one place to another nearby. */
export const offsetOf = (from: LatLon, to: LatLon, scale = metresPerDegree(to.lat)): Vector => ({
  east: (to.lon - from.lon) * scale.east,
  north: (to.lat - from.lat) * scale.north,
});

export const lengthOf = ({ east, north }: Vector) => Math.sqrt(east * east + north * north);

export const gapM = (from: LatLon, to: LatLon, scale?: Vector) =>
  lengthOf(offsetOf(from, to, scale));

export const headingOf = ({ east, north }: Vector) => (Math.atan2(east, north) / RAD + 360) % 360;

/** The angle between two headings, from 0 to 180. */
export const angleBetween = (aDeg: number, bDeg: number) =>
  Math.abs(((aDeg - bDeg + 540) % 360) - 180);

export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

/** How near the straight way between two places comes to a third. */
export function closestApproachM(from: LatLon, to: LatLon, place: LatLon): number {
  const scale = metresPerDegree(place.lat);
  const way = offsetOf(from, to, scale);
  const { east, north } = offsetOf(from, place, scale);
  const share = clamp((east * way.east + north * way.north) / (lengthOf(way) ** 2 || 1), 0, 1);
  return lengthOf({ east: east - share * way.east, north: north - share * way.north });
}
