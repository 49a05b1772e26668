import { normalisePermitId, type PermitDetails } from '@otn/domain';
import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { documents, holders, permits } from '../db/schema/permits';
import { forbidden, notFound } from '../errors';
import { announceChange } from './change.service';
import { requirePart, toDocument, toPermit, type HeldPermit } from './permit-mapper';
import type { Caller } from './session.service';
import { inTransaction } from './transaction';

export const heldBy = (userId: string) =>
  and(eq(holders.permitId, permits.id), eq(holders.userId, userId), isNull(holders.revokedAt));

/** A permit of the caller's company, or one that they hold through a share code. Else a 404. */
export async function findPermit({ db }: Context, caller: Caller, id: string): Promise<HeldPermit> {
  const [row] = await db
    .select({ permit: permits, holderNotes: holders.notes })
    .from(permits)
    .leftJoin(holders, heldBy(caller.id))
    .where(eq(permits.id, normalisePermitId(id)));
  if (row?.permit.companyId === caller.companyId) return { ...row.permit, shared: false };
  if (!row || row.holderNotes === null) throw notFound('permit');
  return { ...row.permit, notes: row.holderNotes, shared: true };
}

export function requireOwner(permit: HeldPermit) {
  if (permit.shared) throw forbidden('Only the company that owns this permit may do this.');
  return permit;
}

export const isOwnersDispatcher = (caller: Caller, permit: HeldPermit) =>
  caller.role === 'dispatcher' && !permit.shared;

export const findOwnPermit = async (context: Context, caller: Caller, id: string) =>
  requireOwner(await findPermit(context, caller, id));

export async function lockPermit({ db }: Context, id: string) {
  const [row] = await db
    .select({ status: permits.status, parts: permits.parts })
    .from(permits)
    .where(eq(permits.id, normalisePermitId(id)))
    .for('no key update');
  return row;
}

/** Runs `work` in a transaction during which nobody else changes the permit. */
export const withPermit = <Result>(
  context: Context,
  caller: Caller,
  id: string,
  work: (tx: Context, permit: HeldPermit) => Promise<Result>,
) =>
  inTransaction(context, async (tx) => {
    await lockPermit(tx, id);
    return work(tx, await findPermit(tx, caller, id));
  });

/** Changes the permit, moves `updatedAt` on and tells everyone who has it. */
export async function updatePermit(
  tx: Context,
  id: string,
  change: Partial<typeof permits.$inferInsert> = {},
) {
  const now = tx.clock.now().toISOString();
  // Devices tell by this value whether their copy is current, so no two changes may share one.
  const updatedAt = sql`greatest(${now}, ${permits.updatedAt} + interval '1 millisecond')`;
  const [row] = await tx.db
    .update(permits)
    .set({ ...change, updatedAt })
    .where(eq(permits.id, id))
    .returning();
  const holding = await tx.db
    .select({ userId: holders.userId })
    .from(holders)
    .where(and(eq(holders.permitId, id), isNull(holders.revokedAt)));
  await announceChange(tx, id, [row!.companyId, ...holding.map(({ userId }) => userId)]);
  return { ...row!, shared: false };
}

/** What a cab needs. A PDF that was uploaded by mistake and replaced may be another customer's. */
const leavesOffice = (permit: HeldPermit) =>
  and(
    or(eq(documents.pending, false), eq(documents.id, permit.permitDocumentId ?? '')),
    or(ne(documents.kind, 'transferRecord'), eq(documents.revision, permit.revision)),
  );

const leavesCompany = or(ne(documents.kind, 'own'), eq(documents.shared, true));

export const documentsVisibleTo = (caller: Caller, permit: HeldPermit) =>
  and(
    eq(documents.permitId, permit.id),
    or(
      eq(documents.personalTo, caller.id),
      and(isNull(documents.personalTo), permit.shared ? leavesCompany : undefined),
    ),
    isOwnersDispatcher(caller, permit) ? undefined : leavesOffice(permit),
  );

export async function detailsOf(
  { db, clock }: Context,
  caller: Caller,
  permit: HeldPermit,
  wantedPart?: string,
): Promise<PermitDetails> {
  const part = requirePart(permit.parts, wantedPart);
  const rows = await db
    .select()
    .from(documents)
    .where(documentsVisibleTo(caller, permit))
    .orderBy(documents.addedAt, documents.id);
  return {
    permit: toPermit(permit, clock.now()),
    parts: permit.parts,
    partId: part.id,
    vehicleProfile: part.vehicleProfile,
    vehicleEdit: part.vehicleEdit,
    contacts: permit.contacts,
    documents: rows.map((row) => toDocument(row, permit, clock.now())),
  };
}

export const permitDetails = async (context: Context, caller: Caller, id: string, part?: string) =>
  detailsOf(context, caller, await findPermit(context, caller, id), part);
