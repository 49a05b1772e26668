import { distanceM } from '../geometry/chainage';
import type { LatLon } from '../schemas/common';
import type { Sighting } from '../schemas/convoy';

/** An older sighting is shown with its age. */
export const FRESH_FOR_MS = 5_000;

export interface Gap {
  /** `away` is in a straight line, where either vehicle is off the route. */
  side: 'ahead' | 'behind' | 'away';
  distanceM: number;
}

/**
 * How far along the route a vehicle is by now. Two seconds are 44 m at 80 km/h, so a fresh sighting
 * is carried on at its speed. An old one stays where it was made.
 */
export function chainageNowM(sighting: Sighting, ageMs: number): number | null {
  const { chainageM, course, speedKmh } = sighting;
  if (chainageM === null || course !== 'onRoute' || ageMs > FRESH_FOR_MS) return chainageM;
  return chainageM + (speedKmh / 3.6) * (ageMs / 1000);
}

type Place = LatLon & { chainageM: number | null };

/** Both chainages are on the same route. */
export function gapBetween(own: Place, other: Place): Gap {
  if (own.chainageM === null || other.chainageM === null) {
    return { side: 'away', distanceM: distanceM(own, other) };
  }
  const aheadM = other.chainageM - own.chainageM;
  return { side: aheadM < 0 ? 'behind' : 'ahead', distanceM: Math.abs(aheadM) };
}
