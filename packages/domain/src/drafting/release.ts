import { distanceM, placeAt, routeLengthM } from '../geometry/chainage';
import { LIMITS } from '../limits';
import { needsConfirming } from '../proposing/confirming';
import type { Draft, DraftCondition, DraftRoute } from '../schemas/draft';
import { type Condition, conditionSchema } from '../schemas/route';
import { approvedVehicleSchema } from '../schemas/vehicle';
import { checksOf } from './checks';
import { legDoubt, type LegDoubt } from './doubts';
import { measureDraft } from './line';
import { locateCondition, ON_ROUTE_M } from './locate';
import { partDrafts, type PartDraft } from './parts';
import { owedFields } from './placing';

const REQUIRED_COVER_FIELDS = ['title', 'number', 'validFrom', 'validTo'] as const;

type PartBlocker =
  | { code: 'partLabel' | 'vehicle' | 'noRoute' | 'tooManyPoints' }
  | { code: 'brokenRoute'; leg: number }
  | (LegDoubt & { leg: number })
  | { code: 'offRoute'; conditionId: string };

/** One reason why a draft cannot be released, with what finds its place in the editor. */
export type ReleaseBlocker = { partId?: string } & (
  | { code: 'coverMissing'; field: (typeof REQUIRED_COVER_FIELDS)[number] }
  | { code: 'unchecked'; count: number }
  | { code: 'validityOrder' | 'noPermitDocument' }
  | {
      code: 'noText' | 'owed' | 'rules' | 'unplaced' | 'noPart' | 'duplicateCondition';
      conditionId: string;
    }
  | PartBlocker
);

function sheetBlockers(draft: Draft): ReleaseBlocker[] {
  const { cover, permitDocumentId } = draft;
  const blockers: ReleaseBlocker[] = [];
  if (permitDocumentId === null) blockers.push({ code: 'noPermitDocument' });
  for (const field of REQUIRED_COVER_FIELDS) {
    if (!cover[field]?.trim()) blockers.push({ code: 'coverMissing', field });
  }
  if (cover.validFrom && cover.validTo && cover.validFrom > cover.validTo) {
    blockers.push({ code: 'validityOrder' });
  }
  const count = checksOf(draft).filter(({ done }) => !done).length;
  if (count > 0) blockers.push({ code: 'unchecked', count });
  return blockers;
}

function routeBlockers(route: DraftRoute): PartBlocker[] {
  const points = measureDraft(route);
  if (routeLengthM(points) === 0) return [{ code: 'noRoute' }];
  if (points.length > LIMITS.routePoints) return [{ code: 'tooManyPoints' }];
  return route.legs.flatMap((leg, index): PartBlocker[] => {
    const previousEnd = route.legs[index - 1]?.points.at(-1);
    if (previousEnd && distanceM(previousEnd, leg.points[0]!) > ON_ROUTE_M) {
      return [{ code: 'brokenRoute', leg: index }];
    }
    const doubt = legDoubt(leg);
    return doubt ? [{ ...doubt, leg: index }] : [];
  });
}

function partBlockers(part: PartDraft, { parts }: Draft): ReleaseBlocker[] {
  const blockers: PartBlocker[] = [];
  const label = part.label.trim();
  const isTaken = parts.some((other) => other.id !== part.id && other.label.trim() === label);
  if (!label || isTaken) blockers.push({ code: 'partLabel' });
  if (!approvedVehicleSchema.safeParse(part.vehicle).success) blockers.push({ code: 'vehicle' });
  blockers.push(...routeBlockers(part.route));
  const points = measureDraft(part.route);
  for (const condition of part.conditions) {
    if (condition.general || condition.placement === 'unplaced') continue;
    if (condition.placement === 'offRoute' || !locateCondition(points, condition)) {
      blockers.push({ code: 'offRoute', conditionId: condition.id });
    }
  }
  return blockers.map((blocker) => ({ ...blocker, partId: part.id }));
}

function conditionBlockers({ parts, conditions }: Draft): ReleaseBlocker[] {
  const allIds = parts.map(({ id }) => id);
  const blockers: ReleaseBlocker[] = [];
  const seen = new Set<string>();
  for (const condition of conditions) {
    const { id: conditionId, partIds = allIds } = condition;
    const where = { conditionId, partId: condition.partIds?.[0] };
    if (seen.has(conditionId)) blockers.push({ code: 'duplicateCondition', ...where });
    seen.add(conditionId);
    if (!condition.text.trim()) blockers.push({ code: 'noText', ...where });
    else if (needsConfirming(condition)) blockers.push({ code: 'rules', ...where });
    if (owedFields(condition).length > 0) blockers.push({ code: 'owed', ...where });
    if (!condition.general && condition.placement === 'unplaced') {
      blockers.push({ code: 'unplaced', ...where });
    } else if (
      partIds.some((id) => !allIds.includes(id)) ||
      (!condition.general && partIds.length > 1)
    ) {
      blockers.push({ code: 'noPart', conditionId });
    }
  }
  return blockers;
}

export const releaseBlockers = (draft: Draft): ReleaseBlocker[] => [
  ...sheetBlockers(draft),
  ...partDrafts(draft).flatMap((part) => partBlockers(part, draft)),
  ...conditionBlockers(draft),
];

const wordsSchema = conditionSchema.omit({ order: true, general: true, endChainageM: true });
const wordsOf = (condition: DraftCondition) => wordsSchema.parse(condition);

/**
 * A part's conditions as drivers get them: general ones first, then by chainage, which is measured
 * here. Those without a place on the route are left out, and `releaseBlockers` names them.
 */
export function releasedConditions(draft: Pick<PartDraft, 'route' | 'conditions'>): Condition[] {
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
