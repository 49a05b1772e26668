import { isDeepStrictEqual } from 'node:util';
import {
  hasEndedEarly,
  isCompleted,
  normalisePermitId,
  type PermitPart,
  type TripEvent,
  type TripRecord,
  type TripState,
} from '@otn/domain';
import { and, eq, inArray, isNotNull, not, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { holders, permits, revisions } from '../db/schema/permits';
import { tripEvents, trips } from '../db/schema/trips';
import { ApiError, notFound } from '../errors';
import { requirePart } from './permit-mapper';
import { lockPermit, updatePermit } from './permit.service';
import type { Caller } from './session.service';
import { inTransaction } from './transaction';

/** Other requests get the database between two inserts. */
const EVENTS_PER_INSERT = 250;
const END_STATES: TripState[] = ['finished', 'aborted'];
const LEAVING_TYPES: TripEvent['type'][] = ['deviated', 'restStop'];
const hasEnded = (state: TripState) => END_STATES.includes(state);
export const isEnded = inArray(trips.state, END_STATES);

/** A permit's status and which parts are driven, as its trips in transport mode tell. */
export async function progressFromTrips({ db }: Context, permitId: string, known: PermitPart[]) {
  const runs = await db
    .selectDistinct({ partId: trips.partId, state: trips.state, endedEarly: trips.endedEarly })
    .from(trips)
    .where(and(eq(trips.permitId, permitId), eq(trips.mode, 'transport')));
  const arrivals = runs.filter(({ state, endedEarly }) => state === 'finished' && !endedEarly);
  const parts = known.map((part) => ({
    ...part,
    driven: part.driven || arrivals.some(({ partId }) => partId === part.id),
  }));
  const atRest = isCompleted(parts) ? 'completed' : 'ready';
  return { parts, status: runs.every(({ state }) => hasEnded(state)) ? atRest : 'inTrip' } as const;
}

async function updateProgress(tx: Context, permitId: string) {
  const stored = (await lockPermit(tx, permitId))!;
  const { parts, status } = await progressFromTrips(tx, permitId, stored.parts);
  const progress = { parts, status: stored.status === 'withdrawn' ? stored.status : status };
  if (!isDeepStrictEqual(stored, progress)) await updatePermit(tx, permitId, progress);
}

/** A holder who has been revoked still hands in the trip that they were on. */
async function drivenPermit({ db }: Context, caller: Caller, record: TripRecord) {
  const [permit] = await db
    .select({
      id: permits.id,
      companyId: permits.companyId,
      parts: revisions.parts,
      status: permits.status,
    })
    .from(permits)
    .leftJoin(holders, and(eq(holders.permitId, permits.id), eq(holders.userId, caller.id)))
    .leftJoin(
      revisions,
      and(eq(revisions.permitId, permits.id), eq(revisions.revision, record.revision)),
    )
    .where(
      and(
        eq(permits.id, normalisePermitId(record.permitId)),
        or(eq(permits.companyId, caller.companyId!), isNotNull(holders.userId)),
      ),
    );
  if (!permit) throw notFound('permit');
  if (permit.parts === null) throw notFound('revision');
  return { ...permit, part: requirePart(permit.parts, record.partId) };
}

/** How a record changes a stored trip. `excluded` is the record. */
function mergeOf({ state, version }: TripRecord) {
  // An ended trip outranks a running one, and then the version decides.
  const outranks = sql`(${hasEnded(state)}::boolean, ${version}::integer) >= (${isEnded}, ${trips.version})`;
  // The office only guessed that a silent trip was over. The device knows.
  const isNewer = sql`(${outranks} or (${trips.closedByOffice} and ${version}::integer > ${trips.version}))`;
  const newest = (name: string) =>
    sql`case when ${isNewer} then excluded.${sql.raw(name)} else trips.${sql.raw(name)} end`;
  return {
    revision: newest('revision'),
    state: newest('state'),
    endedEarly: newest('ended_early'),
    closedByOffice: newest('closed_by_office'),
    endedAt: newest('ended_at'),
    progressM: newest('progress_m'),
    position: newest('position'),
    version: newest('version'),
    announcedConditionIds: sql`(select coalesce(json_agg(distinct id), '[]')
      from jsonb_array_elements_text(
        trips.announced_condition_ids::jsonb || excluded.announced_condition_ids::jsonb) as ids (id))`,
    deviationCount: sql`greatest(trips.deviation_count, excluded.deviation_count)`,
    firstRevision: sql`least(trips.first_revision, excluded.first_revision)`,
    lastContactAt: sql`excluded.last_contact_at`,
  };
}

/** Worked out from all stored events, so that the order in which they came does not matter. */
async function countRestStops({ db }: Context, tripId: string) {
  const type = sql`${tripEvents.event} ->> 'type'`;
  const leavings = await db
    .select({ type })
    .from(tripEvents)
    .where(and(eq(tripEvents.tripId, tripId), inArray(type, LEAVING_TYPES)))
    .orderBy(tripEvents.seq);
  const areRests = leavings.map((event) => event.type === 'restStop');
  await db
    .update(trips)
    .set({ restStopCount: areRests.filter(Boolean).length, lastLeftForRest: areRests.at(-1) })
    .where(eq(trips.id, tripId));
}

/**
 * Records may arrive twice, late or out of order, and the trip ends up the same. Since a device
 * sends a record until it is acknowledged, this busiest of writes needs no transaction either.
 */
export async function recordTrip(context: Context, caller: Caller, record: TripRecord) {
  const { db, clock } = context;
  const { id: permitId, companyId, status, part } = await drivenPermit(context, caller, record);
  const { events, ...trip } = record;
  const [stored] = await db
    .insert(trips)
    .values({
      ...trip,
      permitId,
      partId: part.id,
      endedEarly: hasEndedEarly(trip, part.lengthM),
      companyId,
      userId: caller.id,
      firstRevision: trip.revision,
      startedAt: new Date(trip.startedAt),
      endedAt: trip.endedAt === null ? null : new Date(trip.endedAt),
      lastContactAt: clock.now(),
    })
    .onConflictDoUpdate({
      target: trips.id,
      set: mergeOf(record),
      setWhere: and(eq(trips.userId, caller.id), eq(trips.permitId, permitId)),
    })
    .returning({ state: trips.state });
  if (!stored) throw new ApiError(409, 'idTaken', 'Another trip has this ID.');

  for (let first = 0; first < events.length; first += EVENTS_PER_INSERT) {
    const slice = events.slice(first, first + EVENTS_PER_INSERT);
    await db
      .insert(tripEvents)
      .values(slice.map((event) => ({ tripId: trip.id, seq: event.seq, event })))
      .onConflictDoNothing();
  }
  if (events.some(({ type }) => LEAVING_TYPES.includes(type)))
    await countRestStops(context, trip.id);
  if (trip.mode === 'transport' && (status !== 'inTrip' || hasEnded(stored.state))) {
    await inTransaction(context, (tx) => updateProgress(tx, permitId));
  }
}

/** Ends a trip whose device no longer reports, as of its last contact. An ended one stays as it is. */
export const closeTrip = (context: Context, caller: Caller, id: string) =>
  inTransaction(context, async (tx) => {
    const isThisTrip = and(eq(trips.id, id), eq(trips.companyId, caller.companyId!));
    const [trip] = await tx.db.select().from(trips).where(isThisTrip);
    if (!trip) throw notFound('trip');
    const hasBegun = trip.state !== 'toStart';
    await tx.db
      .update(trips)
      .set({
        state: hasBegun ? 'finished' : 'aborted',
        endedEarly: hasBegun,
        endedAt: trip.lastContactAt,
        closedByOffice: true,
      })
      .where(and(isThisTrip, not(isEnded)));
    await updateProgress(tx, trip.permitId);
  });
