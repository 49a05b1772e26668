import {
  emptyDraft,
  LIMITS,
  partDrafts,
  partSummary,
  PERMIT_ID_ALPHABET,
  PERMIT_ID_LENGTH,
  storedDraftSchema,
  type Contact,
  type Draft,
  type PermitPart,
  type VersionedDraft,
} from '@otn/domain';
import { confirmationsAfter } from '@otn/domain/checking';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Context } from '../context';
import { documents, drafts, permits } from '../db/schema/permits';
import { ApiError, tooMany } from '../errors';
import { audit } from './audit.service';
import { announceChange } from './change.service';
import { getCompany } from './company.service';
import { withDispatcher } from './dispatch-phone.service';
import { removeFileIfUnused } from './document.service';
import { coverColumns, succeedParts, toPermit } from './permit-mapper';
import { findOwnPermit, requireOwner, updatePermit, withPermit } from './permit.service';
import { randomText } from './random-text';
import type { Caller } from './session.service';
import { inTransaction } from './transaction';

type Attachment = Omit<typeof documents.$inferInsert, 'permitId'>;

export const staleDraft = () =>
  new ApiError(409, 'conflict', 'Somebody else has saved this draft in the meantime.');

/** What the list shows of a permit that has never been released. */
const draftColumns = (id: string, draft: Draft, before: PermitPart[] = []) => ({
  ...coverColumns(id, draft.cover),
  parts: succeedParts(
    before,
    partDrafts(draft).map((part) => ({ ...partSummary(part), vehicleProfile: null })),
  ),
  conditionCount: draft.conditions.length,
  permitDocumentId: draft.permitDocumentId,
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
      .values({ id, companyId, status: 'draft', contacts, updatedAt, ...draftColumns(id, draft) })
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

export async function storedDraft({ db }: Context, permitId: string): Promise<VersionedDraft> {
  const [row] = await db.select().from(drafts).where(eq(drafts.permitId, permitId));
  return { version: row!.version, draft: storedDraftSchema.parse(JSON.parse(row!.body)) };
}

export const readDraft = async (context: Context, caller: Caller, id: string) =>
  storedDraft(context, (await findOwnPermit(context, caller, id)).id);

export function saveDraft(
  context: Context,
  caller: Caller,
  id: string,
  { version, draft }: VersionedDraft,
) {
  // Neighbouring legs both hold the point at which they meet.
  const legs = draft.parts.flatMap(({ route }) => route.legs);
  const pointCount = legs.reduce((sum, leg) => sum + leg.points.length - 1, draft.parts.length);
  if (pointCount > LIMITS.routePoints) throw tooMany(LIMITS.routePoints, 'route points');

  return withPermit(context, caller, id, async (tx, permit) => {
    requireOwner(permit);
    const saver = {
      userId: caller.id,
      name: caller.name || caller.email,
      at: tx.clock.now().toISOString(),
    };
    const confirmations = confirmationsAfter(
      (await storedDraft(tx, permit.id)).draft,
      draft,
      saver,
    );
    const [saved] = await tx.db
      .update(drafts)
      .set({ version: version + 1, body: JSON.stringify({ ...draft, confirmations }) })
      .where(and(eq(drafts.permitId, permit.id), eq(drafts.version, version)))
      .returning({ version: drafts.version });
    if (!saved) throw staleDraft();
    if (permit.revision === 0) {
      await updatePermit(tx, permit.id, draftColumns(permit.id, draft, permit.parts));
    }
    return saved;
  });
}

/** Copies the draft, contacts and documents, but no superseded PDF, note, holder or trip. */
export const duplicatePermit = (context: Context, caller: Caller, id: string) =>
  withPermit(context, caller, id, async (tx, permit) => {
    const { contacts } = requireOwner(permit);
    const { draft } = await storedDraft(tx, permit.id);
    const isWanted = or(
      ne(documents.kind, 'permit'),
      eq(documents.id, draft.permitDocumentId ?? ''),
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
