import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, latLonSchema } from './common';
import { partHeadSchema } from './part';

/** Any time that a device's clock can show, also one that is set wrong. */
const clockReadingSchema = instantSchema.refine(
  (instant) => Date.parse(instant) >= 0 && Date.parse(instant) < Date.UTC(9000),
  'The year must be from 1970 to 8999.',
);

export const TRIP_STATES = ['toStart', 'onRoute', 'deviated', 'finished', 'aborted'] as const;
export type TripState = (typeof TRIP_STATES)[number];
export const tripModeSchema = z.enum(['transport', 'escort']);
export type TripMode = z.infer<typeof tripModeSchema>;

export const tripEventSchema = z.object({
  /** Counts up from 0 within a trip, so that an event sent twice is stored once. */
  seq: z.int32().min(0).lt(LIMITS.tripEvents),
  at: instantSchema,
  type: z.enum([
    'joined',
    'announced',
    /** What became of an announcement in the voice queue: see `delivery`. */
    'delivered',
    'passed',
    'missed',
    'deviated',
    'returned',
    /** The deviation that is going on was the way to a rest. */
    'restStop',
    'wrongWay',
    'overspeed',
    'windowClosing',
    'barredTime',
    'gpsLost',
    'gpsFound',
    'paused',
    'resumed',
    'permitChanged',
    'revisionTaken',
    'finished',
    'aborted',
  ]),
  chainageM: z.number().optional(),
  conditionId: idSchema.optional(),
  stage: z.enum(['advance', 'reminder', 'repeat', 'inForce', 'briefing']).optional(),
  delivery: z.enum(['spoken', 'voiceOff', 'failed']).optional(),
  /** Where and when the official words began. The `delivered` event itself marks their end. */
  fromM: z.number().optional(),
  since: instantSchema.optional(),
  /** A phone call held the words up. */
  held: z.boolean().optional(),
  minutesLeft: z.int32().optional(),
  speedKmh: z.number().optional(),
  /** The place was estimated, not measured. */
  estimated: z.boolean().optional(),
  position: latLonSchema.optional(),
  revision: z.int32().optional(),
});
export type TripEvent = z.infer<typeof tripEventSchema>;

export const tripSchema = z.object({
  id: idSchema,
  permitId: z.string().max(80),
  revision: z.int32().min(1).default(1),
  /** By default the first loaded part of the revision. */
  partId: idSchema.optional(),
  mode: tripModeSchema,
  state: z.enum(TRIP_STATES),
  /** Finished by hand, short of the end. By default `progressM` tells. */
  endedEarly: z.boolean().optional(),
  startedAt: clockReadingSchema,
  endedAt: clockReadingSchema.nullable().default(null),
  announcedConditionIds: z.array(idSchema).max(2 * LIMITS.conditions),
  deviationCount: z.int32().min(0),
  progressM: z.number().min(0).default(0),
  /** The latest position only: no movement trace is kept. */
  position: latLonSchema.nullable().default(null),
  /** Counts up with every record of a trip, so that a late one cannot undo a newer one. */
  version: z.int32().min(0).default(0),
});

/** The body of `POST /trips`: the trip as it stands, with the events not yet acknowledged. */
export const tripRecordSchema = tripSchema.extend({
  events: z.array(tripEventSchema).max(LIMITS.tripEventsPerRecord).default([]),
});
export type TripRecord = z.infer<typeof tripRecordSchema>;

export const tripOverviewSchema = tripSchema.omit({ announcedConditionIds: true }).extend({
  endedEarly: z.boolean(),
  closedByOffice: z.boolean(),
  /** Of the deviations counted, those that turned out to be the way to a rest. */
  restStopCount: z.int(),
  /** It is `deviated` only because it is parked near the route for a rest. */
  resting: z.boolean(),
  partId: idSchema,
  /** Null where the permit has no other part. */
  part: partHeadSchema.nullable(),
  userId: z.string(),
  driverName: z.string(),
  permitTitle: z.string(),
  permitNumber: z.string(),
  latestRevision: z.int(),
  /** A later revision has changed its part or the cover. */
  outdated: z.boolean(),
  lengthM: z.number(),
  lastContactAt: instantSchema,
});
export type TripOverview = z.infer<typeof tripOverviewSchema>;
