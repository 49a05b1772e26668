import { hasChangedSince, normalisePermitId, partHeadSchema, type TripOverview } from '@otn/domain';
import { and, desc, eq, not, or } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { permits, revisions } from '../db/schema/permits';
import { trips } from '../db/schema/trips';
import { notFound } from '../errors';
import { pageOf, pastPosition, type PageRequest } from './paging';
import { displayName } from './revision.service';
import type { Caller } from './session.service';
import { isEnded } from './trip-record.service';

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
      changedIn: permits.changedIn,
      parts: revisions.parts,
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
  parts,
  changedIn,
  ...named
}: Awaited<ReturnType<typeof selectTrips>>[0]): TripOverview {
  const { companyId, firstRevision, announcedConditionIds, lastLeftForRest, ...shown } = trip;
  const part = parts.find(({ id }) => id === trip.partId);
  return {
    ...shown,
    ...named,
    resting: trip.state === 'deviated' && lastLeftForRest,
    part: part && parts.length > 1 ? partHeadSchema.parse(part) : null,
    outdated: hasChangedSince(
      { revision: named.latestRevision, changedIn },
      trip.partId,
      trip.revision,
    ),
    lengthM: part?.lengthM ?? 0,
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

export async function findTrip(context: Context, caller: Caller, id: string) {
  const [row] = await selectTrips(context).where(and(eq(trips.id, id), visibleTo(caller)));
  if (!row) throw notFound('trip');
  return {
    trip: toOverview(row),
    firstRevision: row.trip.firstRevision,
    timeZone: row.cover.timeZone,
  };
}
