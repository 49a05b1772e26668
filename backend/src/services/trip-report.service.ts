import type { TripOverview } from '@otn/domain';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { tripEvents } from '../db/schema/trips';
import { tasksOf } from '../workers/tasks';
import { extractOf, findRevision } from './revision.service';
import type * as tasks from './trip-report.task';

const run = tasksOf<typeof tasks>('services/trip-report.task', 'json');

/** Other requests get the database between two pages. */
const EVENTS_PER_PAGE = 1_000;

async function* eventsOf({ db }: Context, tripId: string) {
  for (let afterSeq = -1; ;) {
    const rows = await db
      .select({ event: tripEvents.event })
      .from(tripEvents)
      .where(and(eq(tripEvents.tripId, tripId), gt(tripEvents.seq, afterSeq)))
      .orderBy(tripEvents.seq)
      .limit(EVENTS_PER_PAGE);
    yield rows.map(({ event }) => event);
    if (rows.length < EVENTS_PER_PAGE) return;
    afterSeq = rows.at(-1)!.event.seq;
  }
}

interface FoundTrip {
  trip: TripOverview;
  firstRevision: number;
  timeZone: string;
}

/** A trip's report as JSON: its events and the conditions of each revision that it ran on. */
export async function reportJson(context: Context, { trip, firstRevision, timeZone }: FoundTrip) {
  const eventPages: string[] = [];
  const taken: number[] = [];
  for await (const events of eventsOf(context, trip.id)) {
    eventPages.push(JSON.stringify(events));
    for (const { type, revision = 0 } of events) {
      if (type === 'revisionTaken' && revision > 0 && revision < trip.revision)
        taken.unshift(revision);
    }
  }

  const driven = [];
  for (const revision of new Set([trip.revision, ...taken, firstRevision])) {
    const row = await findRevision(context, { id: trip.permitId, revision });
    if (!row.parts.some((part) => part.id === trip.partId)) continue;
    driven.push({ revision, conditions: await extractOf(context, row, 'conditions', trip.partId) });
  }
  return run('report', { trip, timeZone, eventPages, driven });
}
