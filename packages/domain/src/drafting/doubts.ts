import { distanceM } from '../geometry/chainage';
import { LONG_STRAIGHT_M } from '../importing/straight-legs';
import type { Leg } from '../schemas/draft';

/** No road runs dead straight for this long, so no confirmation makes such a piece drivable. */
export const LONGEST_CONFIRMABLE_M = 10_000;

/** Why a leg may not be the road. */
export interface LegDoubt {
  code: 'gap' | 'straightLeg';
  /** Of the leg's longest straight piece. */
  lengthM: number;
  confirmable: boolean;
}

const longest = new WeakMap<Leg['points'], number>();

function longestStraightM(points: Leg['points']): number {
  const lengthM =
    longest.get(points) ??
    points
      .slice(1)
      .reduce((most, point, index) => Math.max(most, distanceM(points[index]!, point)), 0);
  longest.set(points, lengthM);
  return lengthM;
}

/** What still has to be routed, drawn or confirmed on a leg. */
export function legDoubt(leg: Leg): LegDoubt | null {
  // The map's own straight pieces, such as tunnels and ferries, are real.
  if (leg.kind === 'routed') return null;
  const lengthM = longestStraightM(leg.points);
  const confirmable = lengthM <= LONGEST_CONFIRMABLE_M;
  if (leg.confirmed && confirmable) return null;
  if (leg.kind === 'gap') return { code: 'gap', lengthM, confirmable };
  return lengthM > LONG_STRAIGHT_M ? { code: 'straightLeg', lengthM, confirmable } : null;
}
