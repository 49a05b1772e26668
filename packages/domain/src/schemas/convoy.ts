import * as z from 'zod';
import { latLonSchema } from './common';
import { tripModeSchema } from './trip';

/** Where a vehicle last was by a good fix, and what it was doing. */
export const sightingSchema = latLonSchema.extend({
  /** Epoch milliseconds on the server's clock, since a phone's may be wrong. */
  atMs: z.int().min(0),
  headingDeg: z.number(),
  speedKmh: z.number().min(0),
  revision: z.int32().min(1),
  /** On that revision's route. Null away from it. */
  chainageM: z.number().nullable(),
  course: z.enum(['toStart', 'onRoute', 'deviated', 'wrongWay', 'resting']),
  /** It has stood for some seconds. */
  stopped: z.boolean(),
});
export type Sighting = z.infer<typeof sightingSchema>;

/** Null until the device knows the server's time. */
export const convoyReportSchema = z.object({ sighting: sightingSchema.nullable() });

const convoyVehicleSchema = z.object({
  tripId: z.string(),
  mode: tripModeSchema,
  /** The driver's. Empty if the account has none. */
  name: z.string(),
  sighting: sightingSchema,
});
export type ConvoyVehicle = z.infer<typeof convoyVehicleSchema>;

export const convoySchema = z.object({
  /** The server's clock. */
  nowMs: z.int(),
  /** When to report again. */
  nextInMs: z.int().min(0),
  /** The others of the run, the transport first. */
  vehicles: z.array(convoyVehicleSchema),
});
