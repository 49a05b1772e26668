import { distanceM, placeAt } from '../geometry/chainage';
import type { LatLon } from '../schemas/common';
import type { RoutePoint, RouteSection } from '../schemas/route';
import { passesMeant } from './passes';

/** A place that a dragged condition snaps to. */
export interface SnapPoint extends LatLon {
  chainageM: number;
  bridge: RouteSection;
}

/** Where each bridge begins, or where it ends. */
export const bridgeEnds = (
  route: readonly RoutePoint[],
  bridges: readonly RouteSection[],
  end: 'fromM' | 'toM',
): SnapPoint[] =>
  bridges.map((bridge) => ({ ...placeAt(route, bridge[end]), chainageM: bridge[end], bridge }));

/** The chainages that a pointer may mean, one for each pass, each drawn to a snap point within `snapM`. */
export function chainagesAt(
  route: readonly RoutePoint[],
  pointer: LatLon,
  { reachM, snapM, snaps }: { reachM: number; snapM: number; snaps: readonly SnapPoint[] },
): number[] {
  const chainagesM = passesMeant(route, pointer, reachM).map((pass) => {
    const near = snaps.filter((snap) => Math.abs(snap.chainageM - pass.chainageM) <= snapM);
    const [nearest] = near.sort((a, b) => distanceM(a, pass) - distanceM(b, pass));
    return (nearest ?? pass).chainageM;
  });
  // Both sides of a tight turn can be drawn to one snap point.
  return [...new Set(chainagesM)].sort((a, b) => a - b);
}

/** A drag stays on the pass that it came from, if one is this near along the route. */
const SAME_PASS_M = 500;

export function staysOnPass(chainagesM: readonly number[], fromM: number): number[] {
  const offsetOf = (chainageM: number) => Math.abs(chainageM - fromM);
  const [nearest] = [...chainagesM].sort((a, b) => offsetOf(a) - offsetOf(b));
  return nearest !== undefined && offsetOf(nearest) <= SAME_PASS_M ? [nearest] : [...chainagesM];
}
