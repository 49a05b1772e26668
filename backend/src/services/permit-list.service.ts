import { searchWords, type Permit, type PermitStatus } from '@otn/domain';
import { and, arrayContains, desc, eq, gt, inArray, like, lte, sql } from 'drizzle-orm';
import { DAY_MS, fromNow, type Clock } from '../clock';
import type { Context } from '../context';
import { holders, permits } from '../db/schema/permits';
import { pageOf, pastPosition, type Page, type PageRequest } from './paging';
import { toPermit } from './permit-mapper';
import { heldBy } from './permit.service';
import type { Caller } from './session.service';

interface PermitFilter {
  q?: string;
  archived?: boolean;
  /** Only those that are assigned to the caller. */
  assigned?: boolean;
  status?: PermitStatus;
  expiresWithinDays?: number;
}

const isInUse = inArray(permits.status, ['ready', 'inTrip', 'completed']);

function hasStatus(status: PermitStatus, now: Date) {
  if (status === 'expired') return and(isInUse, lte(permits.expiresAt, now));
  if (status === 'draft' || status === 'withdrawn') return eq(permits.status, status);
  return and(eq(permits.status, status), gt(permits.expiresAt, now));
}

/** Valid until the end of that many days from today at the latest. */
const expiresWithin = (days: number, clock: Clock) =>
  and(
    isInUse,
    gt(permits.expiresAt, clock.now()),
    lte(permits.expiresAt, fromNow(clock, (days + 1) * DAY_MS)),
  );

export async function listPermits(
  { db, clock }: Context,
  caller: Caller,
  filter: PermitFilter & PageRequest,
): Promise<Page<Permit>> {
  const { q = '', archived = false, assigned, status, expiresWithinDays, limit, after } = filter;
  const now = clock.now();
  const matches = and(
    ...searchWords(q).map((word) => like(permits.searchText, `%${word}%`)),
    assigned ? arrayContains(permits.assignedTo, [caller.id]) : undefined,
    status && hasStatus(status, now),
    expiresWithinDays === undefined ? undefined : expiresWithin(expiresWithinDays, clock),
    pastPosition(permits.updatedAt, permits.id, after),
  );
  const newestFirst = [desc(permits.updatedAt), desc(permits.id)];

  // Two queries, because one with an "or" could not walk the company's index.
  const own = await db
    .select()
    .from(permits)
    .where(and(eq(permits.companyId, caller.companyId!), eq(permits.archived, archived), matches))
    .orderBy(...newestFirst)
    .limit(limit + 1);
  const held = await db
    .select({ permit: permits, notes: holders.notes })
    .from(holders)
    .innerJoin(permits, heldBy(caller.id))
    .where(archived ? sql`false` : matches)
    .orderBy(...newestFirst)
    .limit(limit + 1);

  const items = [
    ...own.map((permit) => ({ ...permit, shared: false })),
    ...held.map(({ permit, notes }) => ({ ...permit, notes, shared: true })),
  ]
    .sort((a, b) => b.updatedAt.getTime() - a.updatedAt.getTime() || (a.id < b.id ? 1 : -1))
    .map((row) => toPermit(row, now));
  return pageOf(items, limit, (permit) => permit.updatedAt);
}
