import { angleBetween, metresPerDegree, projectOntoSegment, type LatLon } from '@otn/domain';

export { angleBetween, metresPerDegree };

export const RAD = Math.PI / 180;

/** A vector in the plane that touches the earth at the vehicle. */
interface Vector {
  east: number;
  north: number;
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

export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

/** How near the straight way between two places comes to a third. */
export const closestApproachM = (from: LatLon, to: LatLon, place: LatLon) =>
  projectOntoSegment(place, from, to).offsetM;
