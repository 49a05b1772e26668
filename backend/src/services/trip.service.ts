import { normalisePermitId, type Condition, type TripOverview, type TripRecord } from '@otn/domain';
import { and, desc, eq, inArray, isNotNull, not, or } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { holders, permits, revisions } from '../db/schema/permits';
import { tripEvents, trips } from '../db/schema/trips';
import { ApiError, notFound } from '../errors';
import { pageOf, pastPosition, type PageRequest } from './paging';
import { lockPermit, updatePermit } from './permit.service';
import { approvedRoute, displayName } from './revision.service';
import type { Caller } from './session.service';
import { inTransaction } from './transaction';

const hasEnded = (state: string) => state === 'finished' || state === 'aborted';
const isEnded = inArray(trips.state, ['finished', 'aborted']);

export async function statusFromTrips({ db }: Context, permitId: string) {
  const states = await db
    .selectDistinct({ state: trips.state })
    .from(trips)
    .where(and(eq(trips.permitId, permitId), eq(trips.mode, 'transport')));
  if (states.some(({ state }) => !hasEnded(state))) return 'inTrip';
  return states.some(({ state }) => state === 'finished') ? 'completed' : 'ready';
}

async function updatePermitStatus(tx: Context, permitId: string) {
  const { status } = (await lockPermit(tx, permitId))!;
  const fromTrips = await statusFromTrips(tx, permitId);
  if (status === 'withdrawn' || status === fromTrips) return;
  await updatePermit(tx, permitId, { status: fromTrips });
}

/** A holder who has been revoked still hands in the trip that they were on. */
async function drivenPermit({ db }: Context, caller: Caller, record: TripRecord) {
  const [permit] = await db
    .select({ id: permits.id, companyId: permits.companyId, revision: permits.revision })
    .from(permits)
    .leftJoin(holders, and(eq(holders.permitId, permits.id), eq(holders.userId, caller.id)))
    .where(
      and(
        eq(permits.id, normalisePermitId(record.permitId)),
        or(eq(permits.companyId, caller.companyId!), isNotNull(holders.userId)),
      ),
    );
  if (!permit) throw notFound('permit');
  if (record.revision > permit.revision) throw notFound('revision');
  return permit;
}

/** Records may arrive twice, late or out of order. The trip ends up the same either way. */
export async function recordTrip(context: Context, caller: Caller, record: TripRecord) {
  const { id: permitId, companyId } = await drivenPermit(context, caller, record);
  const { id, events, ...fields } = record;
  const sent = {
    ...fields,
    permitId,
    startedAt: new Date(record.startedAt),
    endedAt: record.endedAt === null ? null : new Date(record.endedAt),
  };
  const lastContactAt = context.clock.now();

  await inTransaction(context, async (tx) => {
    const find = () => tx.db.select().from(trips).where(eq(trips.id, id)).for('no key update');
    const insert = () =>
      tx.db
        .insert(trips)
        .values({
          ...sent,
          id,
          companyId,
          userId: caller.id,
          firstRevision: sent.revision,
          lastContactAt,
        })
        .onConflictDoNothing()
        .returning({ id: trips.id });
    let [stored] = await find();
    if (!stored && (await insert()).length === 0) [stored] = await find();

    if (stored) {
      if (stored.userId !== caller.id || stored.permitId !== permitId) {
        throw new ApiError(409, 'idTaken', 'Another trip has this ID.');
      }
      const isNewer =
        hasEnded(sent.state) === hasEnded(stored.state)
          ? sent.version >= stored.version
          : hasEnded(sent.state);
      await tx.db
        .update(trips)
        .set({
          ...(isNewer && sent),
          announcedConditionIds: [
            ...new Set([...stored.announcedConditionIds, ...sent.announcedConditionIds]),
          ],
          deviationCount: Math.max(stored.deviationCount, sent.deviationCount),
          firstRevision: Math.min(stored.firstRevision, sent.revision),
          lastContactAt,
        })
        .where(eq(trips.id, id));
    }
    if (events.length > 0) {
      await tx.db
        .insert(tripEvents)
        .values(events.map((event) => ({ tripId: id, seq: event.seq, event })))
        .onConflictDoNothing();
    }
    if (sent.mode === 'transport' && (!stored || hasEnded(sent.state))) {
      await updatePermitStatus(tx, permitId);
    }
  });
}

/** Every trip on the company's permits, and the caller's own on a permit that they hold. */
const visibleTo = (caller: Caller) =>
  or(eq(trips.companyId, caller.companyId!), eq(trips.userId, caller.id));

const selectTrips = ({ db }: Context) =>
  db
    .select({
      trip: trips,
      driverName: displayName,
      cover: revisions.cover,
      latestRevision: permits.revision,
      lengthM: revisions.lengthM,
    })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.userId))
    .innerJoin(permits, eq(permits.id, trips.permitId))
    .innerJoin(
      revisions,
      and(eq(revisions.permitId, trips.permitId), eq(revisions.revision, trips.revision)),
    );

function toOverview({
  trip,
  cover,
  ...named
}: Awaited<ReturnType<typeof selectTrips>>[0]): TripOverview {
  const { companyId, firstRevision, announcedConditionIds, ...shown } = trip;
  return {
    ...shown,
    ...named,
    permitTitle: cover.title,
    permitNumber: cover.number,
    startedAt: trip.startedAt.toISOString(),
    endedAt: trip.endedAt?.toISOString() ?? null,
    lastContactAt: trip.lastContactAt.toISOString(),
  };
}

export async function listTrips(
  context: Context,
  caller: Caller,
  { permitId, running, limit, after }: { permitId?: string; running?: boolean } & PageRequest,
) {
  const rows = await selectTrips(context)
    .where(
      and(
        permitId
          ? and(eq(trips.permitId, normalisePermitId(permitId)), visibleTo(caller))
          : eq(trips.companyId, caller.companyId!),
        running === undefined ? undefined : running ? not(isEnded) : isEnded,
        pastPosition(trips.startedAt, trips.id, after),
      ),
    )
    .orderBy(desc(trips.startedAt), desc(trips.id))
    .limit(limit + 1);
  return pageOf(rows.map(toOverview), limit, (trip) => trip.startedAt);
}

export async function tripReport(context: Context, caller: Caller, id: string) {
  const [row] = await selectTrips(context).where(and(eq(trips.id, id), visibleTo(caller)));
  if (!row) throw notFound('trip');
  const rows = await context.db
    .select()
    .from(tripEvents)
    .where(eq(tripEvents.tripId, id))
    .orderBy(tripEvents.seq);
  const events = rows.map(({ event }) => event);

  const { permitId, firstRevision, revision: lastRevision } = row.trip;
  const taken = events.flatMap(({ type, revision = 0 }) =>
    type === 'revisionTaken' && revision > 0 && revision < lastRevision ? revision : [],
  );
  // Of a condition that several revisions hold, the newest wording counts.
  const conditions = new Map<string, Condition>();
  for (const revision of new Set([lastRevision, ...taken.reverse(), firstRevision])) {
    for (const condition of (await approvedRoute(context, { id: permitId, revision })).conditions) {
      if (!conditions.has(condition.id)) conditions.set(condition.id, condition);
    }
  }
  return {
    trip: toOverview(row),
    events,
    conditions: [...conditions.values()],
    timeZone: row.cover.timeZone,
  };
}
