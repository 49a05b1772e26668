import { distanceM, placeAt, routeLengthM } from '../geometry/chainage';
import type { DraftCondition } from '../schemas/draft';
import type { RoutePoint } from '../schemas/route';
import { passesNear, type Place } from './passes';

/** How far two drawings of one road may lie apart, such as a recorded track and the map's line. */
export const ON_ROUTE_M = 15;
/** A stated chainage is only a hint. It is kept if it agrees with the ground this closely… */
const AGREES_M = 0.05;
/** …and tells two passes apart if it is this near to one of them. */
const NAMES_PASS_M = 30;

interface Extent {
  chainageM: number;
  endChainageM?: number;
}

function chainageOf(
  route: readonly RoutePoint[],
  place: Place,
  statedM: number,
): number | undefined {
  const isInRange = statedM <= routeLengthM(route);
  if (isInRange && distanceM(placeAt(route, statedM), place) <= AGREES_M) return statedM;
  const passes = passesNear(route, place, ON_ROUTE_M);
  if (passes.length === 1) return passes[0]!.chainageM;
  return passes.find((pass) => Math.abs(pass.chainageM - statedM) <= NAMES_PASS_M)?.chainageM;
}

/** Where a placed condition lies on a route, going by its place on the ground. Null if it does not. */
export function locateCondition(
  route: readonly RoutePoint[],
  condition: DraftCondition,
): Extent | null {
  if (route.length < 2) return null;
  const chainageM = chainageOf(route, condition, condition.chainageM);
  if (chainageM === undefined) return null;
  if (condition.endChainageM === undefined) return { chainageM };
  const endChainageM = condition.endAnchor
    ? chainageOf(route, condition.endAnchor, condition.endChainageM)
    : condition.endChainageM + (chainageM - condition.chainageM);
  if (endChainageM === undefined) return null;
  return endChainageM > chainageM && endChainageM <= routeLengthM(route)
    ? { chainageM, endChainageM }
    : null;
}
