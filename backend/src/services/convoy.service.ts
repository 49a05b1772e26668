import { isLost, LOST_AFTER_MS, runOf, type ConvoyVehicle, type Sighting } from '@otn/domain';
import { and, desc, eq, gte, isNotNull, isNull, lte, not, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { fromNow } from '../clock';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { holders } from '../db/schema/permits';
import { sightings, trips } from '../db/schema/trips';
import { notFound } from '../errors';
import { announceChange } from './change.service';
import type { Caller } from './session.service';
import { isEnded } from './trip-record.service';
import { inTransaction } from './transaction';

/** Of the vehicles under way on one route part, those sighted last. */
const MOST_VEHICLES = 100;

const ownTrip = alias(trips, 'own_trip');

/** The running trips on the same route part, of drivers who still have the permit. */
function tripsBeside({ db, clock }: Context, caller: Caller, tripId: string) {
  const isOwn = eq(trips.id, ownTrip.id);
  return db
    .select({
      tripId: trips.id,
      permitId: trips.permitId,
      userId: trips.userId,
      mode: trips.mode,
      // Never the e-mail address that stands in for a name elsewhere: other companies see this.
      name: users.name,
      sighting: sightings.sighting,
      follows: sightings.follows,
    })
    .from(ownTrip)
    .innerJoin(trips, and(eq(trips.permitId, ownTrip.permitId), eq(trips.partId, ownTrip.partId)))
    .innerJoin(users, and(eq(users.id, trips.userId), isNull(users.removedAt)))
    .leftJoin(
      holders,
      and(
        eq(holders.permitId, trips.permitId),
        eq(holders.userId, trips.userId),
        isNull(holders.revokedAt),
      ),
    )
    .leftJoin(sightings, eq(sightings.tripId, trips.id))
    .where(
      and(
        eq(ownTrip.id, tripId),
        eq(ownTrip.userId, caller.id),
        not(isEnded),
        or(eq(users.companyId, trips.companyId), isNotNull(holders.userId)),
        or(isOwn, gte(sightings.at, fromNow(clock, -LOST_AFTER_MS))),
      ),
    )
    .orderBy(desc(isOwn), desc(sightings.at))
    .limit(MOST_VEHICLES);
}

interface Meeting {
  vehicles: ConvoyVehicle[];
  /** Whether there are others to keep up with, to look out for, or none until one is announced. */
  company: 'present' | 'possible' | 'none';
}

/**
 * Keeps a running trip's newest sighting, and gives the other vehicles of its run. A transport
 * with no escort on its route part seldom asks, so a new escort is announced to it by push.
 */
export async function meetConvoy(
  context: Context,
  caller: Caller,
  tripId: string,
  reported: Sighting | null,
): Promise<Meeting> {
  const [own, ...others] = await tripsBeside(context, caller, tripId);
  if (own?.tripId !== tripId) throw notFound('running trip');
  if (!reported) return { vehicles: [], company: 'present' };

  const nowMs = context.clock.now().getTime();
  const atMs = Math.min(reported.atMs, nowMs);
  const sighting = own.sighting && own.sighting.atMs > atMs ? own.sighting : { ...reported, atMs };
  const vehicles = others.map((other) => ({ ...other, sighting: other.sighting! }));
  const run = runOf(tripId, [{ ...own, sighting }, ...vehicles], nowMs);
  const follows = own.mode === 'escort' ? (run[0]?.tripId ?? null) : null;
  const row = { sighting, follows, at: new Date(sighting.atMs) };
  await context.db
    .insert(sightings)
    .values({ tripId, ...row })
    // A newer report may have reached another process meanwhile.
    .onConflictDoUpdate({
      target: sightings.tripId,
      set: row,
      setWhere: lte(sightings.at, row.at),
    });

  const isNew = (!own.sighting || isLost(own.sighting, nowMs)) && !isLost(sighting, nowMs);
  // Two that start in the same instant miss each other, and meet at the escort's next report.
  const hasJoined = follows !== null && follows !== own.follows;
  const transports = others.filter(({ mode }) => mode === 'transport');
  const wakes = own.mode === 'escort' && (isNew || hasJoined) && transports.length > 0;
  if (wakes) {
    const userIds = transports.map(({ userId }) => userId);
    await inTransaction(context, (tx) => announceChange(tx, own.permitId, userIds));
  }
  const hasEscort = [own, ...others].some(({ mode }) => mode === 'escort');
  return {
    vehicles: run
      .filter((vehicle) => vehicle.tripId !== tripId)
      .map(({ tripId, mode, name, sighting }) => ({ tripId, mode, name, sighting })),
    company: run.length > 1 || wakes ? 'present' : hasEscort ? 'possible' : 'none',
  };
}
