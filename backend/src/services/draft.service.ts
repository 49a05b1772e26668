import {
  emptyDraft,
  PERMIT_ID_ALPHABET,
  PERMIT_ID_LENGTH,
  type Contact,
  type PermitPart,
  type VersionedDraft,
} from '@otn/domain';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Context } from '../context';
import { documents, drafts, permits } from '../db/schema/permits';
import { ApiError } from '../errors';
import { runTask } from '../workers/pool';
import { audit } from './audit.service';
import { announceChange } from './change.service';
import { getCompany } from './company.service';
import { withDispatcher } from './dispatch-phone.service';
import { removeFileIfUnused } from './document.service';
import prepareSave, { parseStored, summaryOf } from './draft-text.task';
import { coverColumns, succeedParts, toPermit } from './permit-mapper';
import { findOwnPermit, requireOwner, updatePermit, withPermit } from './permit.service';
import { randomText } from './random-text';
import type { Caller } from './session.service';
import { inTransaction } from './transaction';

type Attachment = Omit<typeof documents.$inferInsert, 'permitId'>;

export const staleDraft = () =>
  new ApiError(409, 'conflict', 'Somebody else has saved this draft in the meantime.');

/** Checking this much text takes a few milliseconds, which is not worth a thread. */
const SMALL_CHARS = 200_000;

const draftColumns = (
  id: string,
  summary: ReturnType<typeof summaryOf>,
  before: PermitPart[] = [],
) => ({
  ...summary,
  ...coverColumns(id, summary.cover),
  parts: succeedParts(before, summary.parts),
});

export const createDraft = (
  context: Context,
  caller: Caller,
  draft = emptyDraft(),
  { files = [], contacts: stated = [] }: { files?: Attachment[]; contacts?: Contact[] } = {},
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
        ...draftColumns(id, summaryOf(draft)),
      })
      .returning();
    await tx.db.insert(drafts).values({ permitId: id, version: 1, body: JSON.stringify(draft) });
    for (const file of files) {
      await tx.db
        .insert(documents)
        .values({ ...file, permitId: id, pending: file.kind === 'permit' });
    }
    await announceChange(tx, id, [companyId]);
    return toPermit({ ...row!, shared: false }, updatedAt);
  });

const draftRow = async ({ db }: Context, permitId: string) =>
  (await db.select().from(drafts).where(eq(drafts.permitId, permitId)))[0]!;

export async function storedDraft(context: Context, permitId: string): Promise<VersionedDraft> {
  const { version, body } = await draftRow(context, permitId);
  return { version, draft: parseStored(body) };
}

export const readDraft = async (context: Context, caller: Caller, id: string) =>
  storedDraft(context, (await findOwnPermit(context, caller, id)).id);

/** @param sent a `VersionedDraft` as JSON, unchecked */
export async function saveDraft(context: Context, caller: Caller, id: string, sent: string) {
  const stored = await draftRow(context, (await findOwnPermit(context, caller, id)).id);
  const at = context.clock.now().toISOString();
  const saver = { userId: caller.id, name: caller.name || caller.email, at };
  const saving = { sent, stored: stored.body, saver };
  const prepared =
    sent.length + stored.body.length < SMALL_CHARS
      ? prepareSave(saving)
      : await runTask<typeof prepareSave>('services/draft-text.task', saving);
  if ('refusal' in prepared) {
    const { status, code, message, details } = prepared.refusal;
    throw new ApiError(status, code, message, details);
  }
  const { version, body, summary } = prepared;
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
export const duplicatePermit = (context: Context, caller: Caller, id: string) =>
  withPermit(context, caller, id, async (tx, permit) => {
    const { contacts } = requireOwner(permit);
    const { draft } = await storedDraft(tx, permit.id);
    const isWanted = and(
      or(ne(documents.kind, 'permit'), eq(documents.id, draft.permitDocumentId ?? '')),
      isNull(documents.revision),
      eq(documents.superseded, false),
    );
    const files = await tx.db
      .select()
      .from(documents)
      .where(and(eq(documents.permitId, permit.id), isNull(documents.personalTo), isWanted));
    return createDraft(tx, caller, draft, { files, contacts });
  });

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
