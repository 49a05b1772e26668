import { bearingDeg, placeAt, routeLengthM, segmentAt, turnDeg } from '@otn/domain';
import type { Maneuver, ManeuverKind, RoutePoint } from '@otn/domain';
import type { Span } from './match';

/** The direction is taken over this length before and after a point, which evens out jitter. */
const ARM_M = 25;
/** Less than this within two arms is a bend of the road. */
const TURN_DEG = 45;
const SHARP_DEG = 120;
const U_TURN_DEG = 160;

function kindOf(rightDeg: number): ManeuverKind {
  if (Math.abs(rightDeg) >= U_TURN_DEG) return 'uTurn';
  if (Math.abs(rightDeg) >= SHARP_DEG) return rightDeg > 0 ? 'sharpRight' : 'sharpLeft';
  return rightDeg > 0 ? 'right' : 'left';
}

/** How far to the right the line leaves `toM`, compared with how it came to `fromM`. */
function rightDegAcross(route: readonly RoutePoint[], fromM: number, toM: number, armM = ARM_M) {
  const before = bearingDeg(placeAt(route, fromM - ARM_M), placeAt(route, fromM));
  const after = bearingDeg(placeAt(route, toM), placeAt(route, toM + armM));
  return turnDeg(before, after);
}

/** The one turn that leads through a junction. Straight on, it names the side of the island. */
export function turnThrough(route: readonly RoutePoint[], { fromM, toM }: Span): ManeuverKind {
  const rightDeg = rightDegAcross(route, fromM, toM);
  if (Math.abs(rightDeg) >= TURN_DEG) return kindOf(rightDeg);
  return rightDegAcross(route, fromM, fromM, (toM - fromM) / 2) > 0 ? 'keepRight' : 'keepLeft';
}

/** The turns that a line's shape alone shows, for a part of it that follows no known road. */
export function shapeTurns(route: readonly RoutePoint[], { fromM, toM }: Span): Maneuver[] {
  const lastM = Math.min(toM, routeLengthM(route) - ARM_M);
  const corners: { chainageM: number; rightDeg: number }[] = [];
  for (const point of route.slice(segmentAt(route, fromM), segmentAt(route, toM) + 2)) {
    const { chainageM } = point;
    if (chainageM < Math.max(fromM, ARM_M) || chainageM > lastM) continue;
    const rightDeg = rightDegAcross(route, chainageM, chainageM);
    if (Math.abs(rightDeg) < TURN_DEG) continue;

    const last = corners.at(-1);
    const isSameCorner = last && chainageM - last.chainageM < ARM_M && last.rightDeg * rightDeg > 0;
    if (!isSameCorner) corners.push({ chainageM, rightDeg });
    else if (Math.abs(rightDeg) > Math.abs(last.rightDeg))
      Object.assign(last, { chainageM, rightDeg });
  }
  return corners.map(({ chainageM, rightDeg }) => ({ chainageM, kind: kindOf(rightDeg) }));
}
