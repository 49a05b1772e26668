import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { documents, drafts, revisions } from '../db/schema/permits';
import { blocked } from '../errors';
import { tasksOf } from '../workers/tasks';
import { audit } from './audit.service';
import { staleDraft, storedDraft } from './draft.service';
import { matcherOf } from './matcher';
import { coverColumns, succeedParts, toPermit, type HeldPermit } from './permit-mapper';
import { findOwnPermit, requireOwner, updatePermit, withPermit } from './permit.service';
import type * as tasks from './release.task';
import { findRevision, notReleased, storedRevision } from './revision.service';
import type { Caller } from './session.service';
import { rememberStructures } from './structure.service';
import { storeTransferRecord } from './transfer-record.service';
import { progressFromTrips } from './trip-record.service';

const run = tasksOf<typeof tasks>('services/release.task', 'matching');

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

async function approve(context: Context, permit: HeldPermit, body: string) {
  // After a restore, devices may run on revisions that the server no longer knows.
  const isComparable = permit.revision > permit.revisionFloor;
  const current = isComparable
    ? { ...(await storedRevision(context, permit)), cover: permit.cover }
    : undefined;
  return run('approve', { body, current, roadsFile: context.region.roadsFile }, matcherOf(context));
}

export async function releaseDraft(context: Context, caller: Caller, id: string, version: number) {
  const before = await findOwnPermit(context, caller, id);
  const draft = await storedDraft(context, before);
  if (draft.version !== version) throw staleDraft();
  if (await isReleased(context, before, version)) return toPermit(before, context.clock.now());

  const approval = await approve(context, before, draft.body);
  const { cover, permitDocumentId, parts, untouched } = approval;
  const isPdf = isPermitPdf(before.id, permitDocumentId);
  const pdf = requirePdf(await context.db.select().from(documents).where(isPdf));
  // The file is whole before a row names it.
  const fileKey = `revisions/${randomUUID()}.json`;
  await context.files.put(fileKey, approval.file);
  const [revision, releasedAt] = [nextRevision(before), context.clock.now()];
  const record = await storeTransferRecord(context, caller, {
    ...approval,
    revision,
    pdf,
    releasedAt,
  });

  const released = await withPermit(context, caller, id, async (tx, permit) => {
    const isDraftUnchanged = and(eq(drafts.permitId, permit.id), eq(drafts.version, version));
    if ((await tx.db.$count(drafts, isDraftUnchanged)) === 0) throw staleDraft();
    if (await isReleased(tx, permit, version)) return permit;
    if (nextRevision(permit) !== revision) throw staleDraft();

    requirePdf(await tx.db.update(documents).set({ pending: false }).where(isPdf).returning());
    await tx.db.insert(documents).values(record);
    const approved = { revision, cover, permitDocumentId, parts };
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
    await rememberStructures(tx, caller, approval.structures);
    await audit(tx, caller, 'permitReleased', { permitId: permit.id, revision });
    return updatePermit(tx, permit.id, {
      ...approved,
      ...coverColumns(permit.id, cover),
      ...(await progressFromTrips(tx, permit.id, succeedParts(permit.parts, parts))),
      changedIn,
      archived: false,
      conditionCount: approval.conditionCount,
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
