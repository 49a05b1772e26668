import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  measureDraft,
  releaseBlockers,
  releasedConditions,
  routeLengthM,
  vehicleProfileSchema,
  type ApprovedRoute,
  type Draft,
  type ReleaseBlocker,
} from '@otn/domain';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { documents, drafts, revisions } from '../db/schema/permits';
import { ApiError } from '../errors';
import { audit } from './audit.service';
import { staleDraft, storedDraft } from './draft.service';
import { coverColumns, toPermit, type HeldPermit } from './permit-mapper';
import { findOwnPermit, requireOwner, updatePermit, withPermit } from './permit.service';
import { findRevision, notReleased } from './revision.service';
import type { Caller } from './session.service';
import { statusFromTrips } from './trip-record.service';

const blocked = (blockers: ReleaseBlocker[]) =>
  new ApiError(422, 'blocked', 'This draft cannot be released yet.', { blockers });

/** A release sent twice must not tell drivers on the road that their permit has changed. */
const isReleased = async (context: Context, permit: HeldPermit, version: number) =>
  permit.revision > 0 &&
  permit.status !== 'withdrawn' &&
  (await findRevision(context, permit)).draftVersion === version;

async function publishPermitPdf({ db }: Context, permitId: string, documentId: string) {
  const [pdf] = await db
    .update(documents)
    .set({ pending: false })
    .where(
      and(
        eq(documents.permitId, permitId),
        eq(documents.id, documentId),
        eq(documents.kind, 'permit'),
      ),
    )
    .returning();
  if (!pdf) throw blocked([{ code: 'noPermitDocument' }]);
}

export async function releaseDraft(context: Context, caller: Caller, id: string, version: number) {
  const stored = await storedDraft(context, (await findOwnPermit(context, caller, id)).id);
  if (stored.version !== version) throw staleDraft();
  const draft = JSON.parse(stored.body) as Draft;
  const blockers = releaseBlockers(draft);
  if (blockers.length > 0) throw blocked(blockers);

  const routePoints = measureDraft(draft.route);
  const conditions = releasedConditions(draft);
  const { maneuvers, roads } = await context.region.router.describe(routePoints);
  const route: ApprovedRoute = { routePoints, conditions, maneuvers, roads };
  // The file is whole before a row names it.
  const fileKey = `revisions/${randomUUID()}.json`;
  await context.files.put(fileKey, Buffer.from(JSON.stringify(route)));

  const released = await withPermit(context, caller, id, async (tx, permit) => {
    const isDraftUnchanged = and(eq(drafts.permitId, permit.id), eq(drafts.version, version));
    if ((await tx.db.$count(drafts, isDraftUnchanged)) === 0) throw staleDraft();
    if (await isReleased(tx, permit, version)) return permit;

    await publishPermitPdf(tx, permit.id, draft.permitDocumentId!);
    const approved = {
      revision: Math.max(permit.revision, permit.revisionFloor) + 1,
      cover: draft.cover,
      vehicleProfile: vehicleProfileSchema.parse(draft.vehicle),
      permitDocumentId: draft.permitDocumentId,
      lengthM: routeLengthM(routePoints),
    };
    await tx.db.insert(revisions).values({
      ...approved,
      permitId: permit.id,
      draftVersion: version,
      fileKey,
      releasedAt: tx.clock.now(),
      releasedBy: caller.id,
    });
    await audit(tx, caller, 'permitReleased', { permitId: permit.id, revision: approved.revision });
    return updatePermit(tx, permit.id, {
      ...approved,
      ...coverColumns(permit.id, draft.cover),
      status: await statusFromTrips(tx, permit.id),
      conditionCount: conditions.length,
      // A driver's values that have now been approved are no longer a difference to show.
      ...(isDeepStrictEqual(permit.vehicleEdit, approved.vehicleProfile) && { vehicleEdit: null }),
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
