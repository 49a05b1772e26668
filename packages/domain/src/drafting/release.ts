import { distanceM, placeAt, routeLengthM } from '../geometry/chainage';
import { LIMITS } from '../limits';
import type { Draft, DraftCondition, DraftRoute } from '../schemas/draft';
import { type Condition, conditionSchema } from '../schemas/route';
import { vehicleProfileSchema } from '../schemas/vehicle';
import { legDoubt, type LegDoubt } from './doubts';
import { measureDraft } from './line';
import { locateCondition, ON_ROUTE_M } from './locate';

const REQUIRED_COVER_FIELDS = ['title', 'number', 'validFrom', 'validTo'] as const;

/** One reason why a draft cannot be released, with what finds its place in the editor. */
export type ReleaseBlocker =
  | { code: 'coverMissing'; field: (typeof REQUIRED_COVER_FIELDS)[number] }
  | { code: 'unchecked'; field: string }
  | { code: 'validityOrder' | 'vehicle' | 'noPermitDocument' | 'noRoute' | 'tooManyPoints' }
  | { code: 'brokenRoute'; leg: number }
  | (LegDoubt & { leg: number })
  | { code: 'noText' | 'unplaced' | 'offRoute' | 'duplicateCondition'; conditionId: string };

function sheetBlockers({ cover, vehicle, unchecked, permitDocumentId }: Draft): ReleaseBlocker[] {
  const blockers: ReleaseBlocker[] = [];
  if (permitDocumentId === null) blockers.push({ code: 'noPermitDocument' });
  for (const field of REQUIRED_COVER_FIELDS) {
    if (!cover[field]?.trim()) blockers.push({ code: 'coverMissing', field });
  }
  if (cover.validFrom && cover.validTo && cover.validFrom > cover.validTo) {
    blockers.push({ code: 'validityOrder' });
  }
  if (!vehicleProfileSchema.safeParse(vehicle).success) blockers.push({ code: 'vehicle' });
  for (const field of unchecked) blockers.push({ code: 'unchecked', field });
  return blockers;
}

function routeBlockers(route: DraftRoute): ReleaseBlocker[] {
  const points = measureDraft(route);
  if (routeLengthM(points) === 0) return [{ code: 'noRoute' }];
  if (points.length > LIMITS.routePoints) return [{ code: 'tooManyPoints' }];
  return route.legs.flatMap((leg, index): ReleaseBlocker[] => {
    const previousEnd = route.legs[index - 1]?.points.at(-1);
    if (previousEnd && distanceM(previousEnd, leg.points[0]!) > ON_ROUTE_M) {
      return [{ code: 'brokenRoute', leg: index }];
    }
    const doubt = legDoubt(leg);
    return doubt ? [{ ...doubt, leg: index }] : [];
  });
}

function conditionBlockers({ route, conditions }: Draft): ReleaseBlocker[] {
  const points = measureDraft(route);
  const blockers: ReleaseBlocker[] = [];
  const seen = new Set<string>();
  for (const condition of conditions) {
    const conditionId = condition.id;
    if (seen.has(conditionId)) blockers.push({ code: 'duplicateCondition', conditionId });
    seen.add(conditionId);
    if (!condition.text.trim()) blockers.push({ code: 'noText', conditionId });
    if (condition.general) continue;
    if (condition.placement !== 'placed') blockers.push({ code: condition.placement, conditionId });
    else if (!locateCondition(points, condition)) blockers.push({ code: 'offRoute', conditionId });
  }
  return blockers;
}

export const releaseBlockers = (draft: Draft): ReleaseBlocker[] => [
  ...sheetBlockers(draft),
  ...routeBlockers(draft.route),
  ...conditionBlockers(draft),
];

const wordsSchema = conditionSchema.omit({ order: true, general: true, endChainageM: true });
const wordsOf = (condition: DraftCondition) => wordsSchema.parse(condition);

/**
 * The conditions as drivers get them: general ones first, then by chainage, which is measured
 * here. Those without a place on the route are left out, and `releaseBlockers` names them.
 */
export function releasedConditions(draft: Pick<Draft, 'route' | 'conditions'>): Condition[] {
  const route = measureDraft(draft.route);
  if (route.length < 2) return [];
  const pointAt = (chainageM: number) => {
    const { lat, lon } = placeAt(route, chainageM);
    return { lat, lon, chainageM };
  };
  const general = draft.conditions
    .filter((condition) => condition.general)
    .map((condition) => ({ ...wordsOf(condition), ...pointAt(0), general: true }));
  const placed = draft.conditions
    .filter((condition) => !condition.general && condition.placement === 'placed')
    .flatMap((condition) => {
      const extent = locateCondition(route, condition);
      return extent ? [{ ...wordsOf(condition), ...extent, ...pointAt(extent.chainageM) }] : [];
    })
    .sort((a, b) => a.chainageM - b.chainageM);
  return [...general, ...placed].map((condition, order) => ({ ...condition, order }));
}
