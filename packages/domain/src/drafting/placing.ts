import { placeAt, routeLengthM } from '../geometry/chainage';
import { type DraftCondition, OWED_FIELDS } from '../schemas/draft';
import { DEFAULT_TRIGGER_BEFORE_M, type RoutePoint } from '../schemas/route';
import { ON_ROUTE_M } from './locate';
import { passesNear } from './passes';

/** How far beside the route a permit's coordinates may lie, such as those of a bridge's pier. */
export const STATED_PLACE_REACH_M = 60;

type Words = Pick<DraftCondition, 'id' | 'text' | 'language'> & Partial<DraftCondition>;

export const unplacedCondition = (words: Words): DraftCondition => ({
  category: 'other',
  triggerBeforeM: DEFAULT_TRIGGER_BEFORE_M,
  chainageM: 0,
  lat: 0,
  lon: 0,
  placement: 'unplaced',
  ...words,
});

export const hasPlace = (condition: DraftCondition): boolean =>
  !condition.general && condition.placement === 'placed';

export const stretchLengthM = ({ chainageM, endChainageM }: DraftCondition): number | undefined =>
  endChainageM === undefined ? undefined : endChainageM - chainageM;

/** The values that a condition's table row gave, and that it still lacks. */
export const owedFields = (condition: DraftCondition) =>
  OWED_FIELDS.filter((field) => condition.owed?.[field] && condition[field] === undefined);

/** Ends a placed condition's stretch at a chainage, at most the route's end. No end, or one before the start, makes it a point. */
export function endStretch(
  condition: DraftCondition,
  route: readonly RoutePoint[],
  atM: number | undefined,
): DraftCondition {
  const { endChainageM: _end, endAnchor: _anchor, ...point } = condition;
  const endChainageM = Math.min(atM ?? 0, routeLengthM(route));
  if (endChainageM <= condition.chainageM) return point;
  return { ...point, endChainageM, endAnchor: placeAt(route, endChainageM) };
}

function keptEndM(condition: DraftCondition, route: readonly RoutePoint[], startM: number) {
  const { endChainageM, endAnchor, placement, stated } = condition;
  if (endChainageM === undefined) return stated?.endChainageM;
  if (hasPlace(condition) && endChainageM > startM) return endChainageM;
  const byLengthM = startM + stretchLengthM(condition)!;
  if (placement !== 'offRoute' || !endAnchor) return byLengthM;
  const [onGroundM] = passesNear(route, endAnchor, ON_ROUTE_M)
    .map((pass) => pass.chainageM)
    .filter((atM) => atM > startM)
    .sort((a, b) => Math.abs(a - byLengthM) - Math.abs(b - byLengthM));
  return onGroundM ?? byLengthM;
}

/**
 * Puts a condition at a chainage. Unless `endM` says otherwise, a stretch keeps the end that it has
 * on the route, or its length if it has none or would begin after it.
 */
export function placeCondition(
  condition: DraftCondition,
  route: readonly RoutePoint[],
  chainageM: number,
  endM?: number,
): DraftCondition {
  const { general: _general, stated: _stated, ...rest } = condition;
  const placed = { ...rest, ...placeAt(route, chainageM), chainageM, placement: 'placed' as const };
  return endStretch(placed, route, endM ?? keptEndM(condition, route, chainageM));
}

/** As a dispatcher works through them: what needs a place, then general ones, then by chainage. */
export function inWorkingOrder(conditions: readonly DraftCondition[]): DraftCondition[] {
  const rank = (condition: DraftCondition) => {
    if (hasPlace(condition)) return condition.chainageM;
    return condition.general ? -1 : -2;
  };
  return [...conditions].sort((a, b) => rank(a) - rank(b));
}
