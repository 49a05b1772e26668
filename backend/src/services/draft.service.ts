import {
  emptyDraft,
  PERMIT_ID_ALPHABET,
  PERMIT_ID_LENGTH,
  type Contact,
  type PermitPart,
} from '@otn/domain';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Context } from '../context';
import { documents, drafts, permits } from '../db/schema/permits';
import { ApiError, notFound } from '../errors';
import { tasksOf } from '../workers/tasks';
import { audit } from './audit.service';
import { announceChange } from './change.service';
import { getCompany } from './company.service';
import { withDispatcher } from './dispatch-phone.service';
import { removeFileIfUnused } from './document.service';
import type * as tasks from './draft.task';
import { coverColumns, succeedParts, toPermit } from './permit-mapper';
import { findOwnPermit, requireOwner, updatePermit, withPermit } from './permit.service';
import { randomText } from './random-text';
import type { Caller } from './session.service';
import { inTransaction } from './transaction';

type Attachment = Omit<typeof documents.$inferInsert, 'permitId'>;

export const staleDraft = () =>
  new ApiError(409, 'conflict', 'Somebody else has saved this draft in the meantime.');

const run = tasksOf<typeof tasks>('services/draft.task', 'json');

const draftColumns = (id: string, summary: tasks.DraftSummary, before: PermitPart[] = []) => ({
  ...summary,
  ...coverColumns(id, summary.cover),
  parts: succeedParts(before, summary.parts),
});

interface Belongings {
  files?: Attachment[];
  contacts?: Contact[];
}

const insertDraft = (
  context: Context,
  caller: Caller,
  { body, summary }: { body: string; summary: tasks.DraftSummary },
  { files = [], contacts: stated = [] }: Belongings,
) =>
  inTransaction(context, async (tx) => {
    const id = randomText(PERMIT_ID_ALPHABET, PERMIT_ID_LENGTH);
    const companyId = caller.companyId!;
    const contacts = withDispatcher(stated, await getCompany(tx, companyId));
    const updatedAt = tx.clock.now();
    const [row] = await tx.db
      .insert(permits)
      .values({
        id,
        companyId,
        status: 'draft',
        contacts,
        updatedAt,
        ...draftColumns(id, summary),
      })
      .returning();
    await tx.db.insert(drafts).values({ permitId: id, version: 1, body });
    for (const file of files) {
      await tx.db
        .insert(documents)
        .values({ ...file, permitId: id, pending: file.kind === 'permit' });
    }
    await announceChange(tx, id, [companyId]);
    return toPermit({ ...row!, shared: false }, updatedAt);
  });

export async function createDraft(
  context: Context,
  caller: Caller,
  draft = emptyDraft(),
  belongings: Belongings = {},
) {
  const body = JSON.stringify(draft);
  return insertDraft(context, caller, { body, summary: await run('summarise', body) }, belongings);
}

export async function storedDraft({ db }: Context, permit: { id: string }) {
  const [row] = await db.select().from(drafts).where(eq(drafts.permitId, permit.id));
  if (!row) throw notFound('permit');
  return row;
}

/** A `VersionedDraft` as JSON. */
export const draftJson = async (context: Context, caller: Caller, id: string) =>
  run('open', await storedDraft(context, await findOwnPermit(context, caller, id)));

/** @param sent a `VersionedDraft` as JSON, unchecked */
export async function saveDraft(context: Context, caller: Caller, id: string, sent: Uint8Array) {
  const stored = await storedDraft(context, await findOwnPermit(context, caller, id));
  const at = context.clock.now().toISOString();
  const saver = { userId: caller.id, name: caller.name || caller.email, at };
  const { version, body, summary } = await run('prepareSave', { sent, stored: stored.body, saver });
  if (version !== stored.version) throw staleDraft();

  return withPermit(context, caller, id, async (tx, permit) => {
    const [saved] = await tx.db
      .update(drafts)
      .set({ version: version + 1, body })
      .where(and(eq(drafts.permitId, permit.id), eq(drafts.version, version)))
      .returning({ version: drafts.version });
    if (!saved) throw staleDraft();
    if (permit.revision === 0) {
      await updatePermit(tx, permit.id, draftColumns(permit.id, summary, permit.parts));
    }
    return saved;
  });
}

/** Copies the draft, contacts and documents, but nothing superseded or of one revision, and no note, holder or trip. */
export async function duplicatePermit(context: Context, caller: Caller, id: string) {
  const { body } = await storedDraft(context, await findOwnPermit(context, caller, id));
  const summary = await run('summarise', body);
  return withPermit(context, caller, id, async (tx, permit) => {
    const isWanted = and(
      or(ne(documents.kind, 'permit'), eq(documents.id, summary.permitDocumentId ?? '')),
      isNull(documents.revision),
      eq(documents.superseded, false),
    );
    const files = await tx.db
      .select()
      .from(documents)
      .where(and(eq(documents.permitId, permit.id), isNull(documents.personalTo), isWanted));
    return insertDraft(tx, caller, { body, summary }, { files, contacts: permit.contacts });
  });
}

export async function deleteDraft(context: Context, caller: Caller, id: string) {
  const files = await withPermit(context, caller, id, async (tx, permit) => {
    if (requireOwner(permit).revision > 0) {
      throw new ApiError(409, 'released', 'A released permit is withdrawn, not deleted.');
    }
    const rows = await tx.db.delete(documents).where(eq(documents.permitId, permit.id)).returning();
    await tx.db.delete(permits).where(eq(permits.id, permit.id));
    await audit(tx, caller, 'draftDeleted', { permitId: permit.id, title: permit.cover.title });
    await announceChange(tx, permit.id, [permit.companyId]);
    return rows;
  });
  for (const { fileKey } of files) await removeFileIfUnused(context, fileKey);
}
