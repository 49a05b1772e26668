import { distanceM } from '../geometry/chainage';
import type { LatLon } from '../schemas/common';

/** A chord of this length lies 40 m, the deviation limit, off a motorway bend of 800 m radius. */
export const LONG_STRAIGHT_M = 500;
/** Ends closer than this differ only by the rounding of their coordinates. */
const GAP_M = 2;

export const isGap = (end: LatLon, nextStart: LatLon) => distanceM(end, nextStart) > GAP_M;

/** The legs of a line, each from point `index` to the next, that may cut across the road's bends. */
export function longStraightLegs(line: readonly LatLon[]): { index: number; lengthM: number }[] {
  const legs = [];
  for (let index = 0; index + 1 < line.length; index++) {
    const lengthM = distanceM(line[index]!, line[index + 1]!);
    if (lengthM > LONG_STRAIGHT_M) legs.push({ index, lengthM });
  }
  return legs;
}
