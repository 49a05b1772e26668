import { isDeepStrictEqual } from 'node:util';
import {
  approvedVehicleSchema,
  conditionSchema,
  hasPlace,
  measureDraft,
  partDrafts,
  partSummary,
  REVISION_FORMAT,
  stretchLengthM,
  type CoverSheet,
  type DraftCondition,
  type PartDraft,
  type RevisionFile,
} from '@otn/domain';
import { releaseBlockers, releasedConditions } from '@otn/domain/release';
import { germany } from '../countries/de';
import { blocked } from '../errors';
import type { KnownStructure } from '../geo/roads';
import type { Router } from '../geo/routing/router.types';
import { toJson } from '../json-bytes';
import type { Transferred } from '../papers/transfer-record';
import { parseStored } from './draft.task';
import { approvedParts, type ApprovedPart, type StoredRevision } from './revision-file';
import { taskRouter, type Matcher } from './task-router';

/** A longer stretch is a section that was confirmed as it came, and no structure's place. */
const LONGEST_STRUCTURE_M = 1_500;

interface Releasing {
  body: string;
  /** The revision that drivers have now, if the new one can be compared with it. */
  current?: StoredRevision & { cover: CoverSheet };
  roadsFile: string;
}

async function approvePart(router: Router, part: PartDraft): Promise<ApprovedPart> {
  const routePoints = measureDraft(part.route);
  const guidance = await router.describe(routePoints);
  return {
    ...partSummary(part),
    vehicleProfile: approvedVehicleSchema.parse(part.vehicle),
    route: { routePoints, conditions: releasedConditions(part), ...guidance },
  };
}

/** What a driver has to keep to. Turns and side roads come from the map, not from the permit. */
const termsOf = ({ loaded, vehicleProfile, route }: ApprovedPart) =>
  JSON.stringify([
    loaded,
    vehicleProfile,
    route.routePoints.map(({ lat, lon }) => [lat, lon]),
    // With their keys in one order, whether read from a file or just made.
    conditionSchema.array().parse(route.conditions),
  ]);

/** The IDs of the parts on which a release changes nothing for the driver. */
function untouchedParts(current: Releasing['current'], cover: CoverSheet, parts: ApprovedPart[]) {
  if (!current || !isDeepStrictEqual(current.cover, cover)) return [];
  const before = new Map(approvedParts(current).map((old) => [old.id, termsOf(old)]));
  return parts.filter((part) => before.get(part.id) === termsOf(part)).map(({ id }) => id);
}

function structureOf(condition: DraftCondition): KnownStructure[] {
  const { lat, lon, endAnchor, placeWords = '', text } = condition;
  const number = germany.structureNumberIn(placeWords) ?? germany.structureNumberIn(text);
  const isShort = (stretchLengthM(condition) ?? 0) <= LONGEST_STRUCTURE_M;
  if (!number || !hasPlace(condition) || !isShort) return [];
  const to = endAnchor && { lat: endAnchor.lat, lon: endAnchor.lon };
  return [{ number, from: { lat, lon }, to }];
}

/** All that a release stores of a draft. */
export async function approve({ body, current, roadsFile }: Releasing, matcher: Matcher) {
  const draft = parseStored(body);
  const blockers = releaseBlockers(draft);
  if (blockers.length > 0) throw blocked(blockers);

  const router = taskRouter(matcher, roadsFile);
  const parts: ApprovedPart[] = [];
  for (const part of partDrafts(draft)) parts.push(await approvePart(router, part));
  const routes = parts.map(({ id: partId, route }) => ({ partId, route }));
  const { cover, conditions, confirmations } = draft;
  return {
    cover,
    permitDocumentId: draft.permitDocumentId!,
    parts: parts.map(({ route: _route, ...summary }) => summary),
    untouched: untouchedParts(current, cover, parts),
    conditionCount: conditions.length,
    language: conditions[0]?.language,
    structures: conditions.flatMap(structureOf),
    file: toJson({ format: REVISION_FORMAT, routes } satisfies RevisionFile),
    transferred: toJson({
      parts: parts.map(({ route, ...summary }) => ({ ...summary, conditions: route.conditions })),
      confirmations,
    } satisfies Transferred),
  };
}
