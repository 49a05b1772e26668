import type { LatLon, Sighting, TripEvent, TripMode, TripState } from '@otn/domain';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { companies, users } from './accounts';
import { instant } from './columns';
import { permits } from './permits';

export const trips = pgTable(
  'trips',
  {
    id: text().primaryKey(),
    permitId: text()
      .notNull()
      .references(() => permits.id),
    /** The company that owns the permit, which need not be the driver's. */
    companyId: text()
      .notNull()
      .references(() => companies.id),
    userId: text()
      .notNull()
      .references(() => users.id),
    /** The one it runs on now, or ended on. */
    revision: integer().notNull(),
    /** The oldest one that any of its records named. */
    firstRevision: integer().notNull(),
    partId: text().notNull(),
    mode: text().$type<TripMode>().notNull(),
    state: text().$type<TripState>().notNull(),
    endedEarly: boolean().notNull().default(false),
    /** Ended by a dispatcher, for want of word from its device. */
    closedByOffice: boolean().notNull().default(false),
    startedAt: instant().notNull(),
    endedAt: instant(),
    announcedConditionIds: json().$type<string[]>().notNull(),
    deviationCount: integer().notNull(),
    /** These two follow from its events. */
    restStopCount: integer().notNull().default(0),
    lastLeftForRest: boolean().notNull().default(false),
    progressM: doublePrecision().notNull(),
    position: json().$type<LatLon>(),
    version: integer().notNull(),
    lastContactAt: instant().notNull(),
  },
  (table) => [
    index('trips_list').on(table.companyId, table.startedAt, table.id),
    index('trips_permit').on(table.permitId),
  ],
);

export const tripEvents = pgTable(
  'trip_events',
  {
    tripId: text()
      .notNull()
      .references(() => trips.id),
    seq: integer().notNull(),
    event: json().$type<TripEvent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.seq] })],
);

/** The latest place of each running trip, for the other vehicles of its run. */
export const sightings = pgTable('sightings', {
  tripId: text()
    .primaryKey()
    .references(() => trips.id),
  at: instant().notNull(),
  sighting: json().$type<Sighting>().notNull(),
  /** Of an escort: the trip of the transport that it is with. */
  follows: text(),
});
