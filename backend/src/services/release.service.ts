import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  conditionSchema,
  measureDraft,
  partDrafts,
  partSummary,
  REVISION_FORMAT,
  approvedVehicleSchema,
  type CoverSheet,
  type PartDraft,
  type RevisionFile,
} from '@otn/domain';
import { releaseBlockers, releasedConditions, type ReleaseBlocker } from '@otn/domain/release';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { documents, drafts, revisions } from '../db/schema/permits';
import { ApiError } from '../errors';
import { audit } from './audit.service';
import { readDraft, staleDraft } from './draft.service';
import { coverColumns, succeedParts, toPermit, type HeldPermit } from './permit-mapper';
import { findPermit, requireOwner, updatePermit, withPermit } from './permit.service';
import { approvedParts, findRevision, notReleased, type ApprovedPart } from './revision.service';
import type { Caller } from './session.service';
import { rememberStructures } from './structure.service';
import { storeTransferRecord } from './transfer-record.service';
import { progressFromTrips } from './trip-record.service';

const blocked = (blockers: ReleaseBlocker[]) =>
  new ApiError(422, 'blocked', 'This draft cannot be released yet.', { blockers });

/** A release sent twice must not tell drivers on the road that their permit has changed. */
const isReleased = async (context: Context, permit: HeldPermit, version: number) =>
  permit.revision > 0 &&
  permit.status !== 'withdrawn' &&
  (await findRevision(context, permit)).draftVersion === version;

const isPermitPdf = (permitId: string, documentId: string) =>
  and(eq(documents.permitId, permitId), eq(documents.id, documentId), eq(documents.kind, 'permit'));

function requirePdf<Row>([pdf]: Row[]): Row {
  if (!pdf) throw blocked([{ code: 'noPermitDocument' }]);
  return pdf;
}

const nextRevision = (permit: HeldPermit) => Math.max(permit.revision, permit.revisionFloor) + 1;

async function approve({ region }: Context, part: PartDraft): Promise<ApprovedPart> {
  const routePoints = measureDraft(part.route);
  const guidance = await region.router.describe(routePoints);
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
async function untouchedParts(
  context: Context,
  permit: HeldPermit,
  cover: CoverSheet,
  parts: ApprovedPart[],
) {
  // After a restore, devices may run on revisions that the server no longer knows.
  const isComparable = permit.revision > permit.revisionFloor;
  if (!isComparable || !isDeepStrictEqual(permit.cover, cover)) return [];
  const before = new Map(
    (await approvedParts(context, permit)).map((old) => [old.id, termsOf(old)]),
  );
  return parts.filter((part) => before.get(part.id) === termsOf(part)).map(({ id }) => id);
}

export async function releaseDraft(context: Context, caller: Caller, id: string, version: number) {
  const { draft, ...stored } = await readDraft(context, caller, id);
  if (stored.version !== version) throw staleDraft();
  const blockers = releaseBlockers(draft);
  if (blockers.length > 0) throw blocked(blockers);

  const before = await findPermit(context, caller, id);
  if (await isReleased(context, before, version)) return toPermit(before, context.clock.now());
  const isPdf = isPermitPdf(before.id, draft.permitDocumentId!);
  const pdf = requirePdf(await context.db.select().from(documents).where(isPdf));

  const parts: ApprovedPart[] = [];
  for (const part of partDrafts(draft)) parts.push(await approve(context, part));
  const routes = parts.map(({ id: partId, route }) => ({ partId, route }));
  const file: RevisionFile = { format: REVISION_FORMAT, routes };
  // The file is whole before a row names it.
  const fileKey = `revisions/${randomUUID()}.json`;
  await context.files.put(fileKey, Buffer.from(JSON.stringify(file)));
  const [revision, releasedAt] = [nextRevision(before), context.clock.now()];
  const release = { revision, draft, parts, pdf, releasedAt };
  const record = await storeTransferRecord(context, caller, release);

  const released = await withPermit(context, caller, id, async (tx, permit) => {
    const isDraftUnchanged = and(eq(drafts.permitId, permit.id), eq(drafts.version, version));
    if ((await tx.db.$count(drafts, isDraftUnchanged)) === 0) throw staleDraft();
    if (await isReleased(tx, permit, version)) return permit;
    if (nextRevision(permit) !== revision) throw staleDraft();

    requirePdf(await tx.db.update(documents).set({ pending: false }).where(isPdf).returning());
    await tx.db.insert(documents).values(record);
    const approved = {
      revision,
      cover: draft.cover,
      permitDocumentId: draft.permitDocumentId,
      parts: parts.map(({ route: _route, ...summary }) => summary),
    };
    const untouched = await untouchedParts(tx, permit, draft.cover, parts);
    const changedIn = Object.fromEntries(
      parts.map(({ id }) => [id, untouched.includes(id) ? permit.changedIn[id]! : revision]),
    );
    await tx.db.insert(revisions).values({
      ...approved,
      permitId: permit.id,
      draftVersion: version,
      fileKey,
      releasedAt,
      releasedBy: caller.id,
    });
    await rememberStructures(tx, caller, draft.conditions);
    await audit(tx, caller, 'permitReleased', { permitId: permit.id, revision });
    return updatePermit(tx, permit.id, {
      ...approved,
      ...coverColumns(permit.id, draft.cover),
      ...(await progressFromTrips(tx, permit.id, succeedParts(permit.parts, approved.parts))),
      changedIn,
      archived: false,
      conditionCount: draft.conditions.length,
    });
  });
  return toPermit(released, context.clock.now());
}

/** Releasing the draft again lifts a withdrawal. */
export const withdrawPermit = (context: Context, caller: Caller, id: string) =>
  withPermit(context, caller, id, async (tx, permit) => {
    if (requireOwner(permit).revision === 0) throw notReleased();
    await audit(tx, caller, 'permitWithdrawn', { permitId: permit.id });
    return toPermit(await updatePermit(tx, permit.id, { status: 'withdrawn' }), tx.clock.now());
  });
