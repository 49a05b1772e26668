import * as z from 'zod';
import { LIMITS } from '../limits';
import { latLonSchema } from './common';
import { maneuverSchema, routePointSchema, routeSectionSchema } from './route';
import { axleSchema, dimensionsSchema } from './vehicle';

/** Above this nothing is routed: a heavier transport drives only what an authority approved. */
export const MAX_ROUTED_WEIGHT_T = 40;

export const routeOptionsSchema = dimensionsSchema.extend({
  /** Routing heeds the heaviest axle. */
  axles: z
    .array(axleSchema.partial({ index: true, spacingToNextM: true }))
    .max(LIMITS.axles)
    .default([]),
  avoidMotorways: z.boolean().default(false),
  avoidTolls: z.boolean().default(false),
});
export type RouteOptions = z.infer<typeof routeOptionsSchema>;

const headedPlaceSchema = latLonSchema.extend({
  headingDeg: z.number().min(0).max(360).optional(),
});

export const routeRequestSchema = z.object({
  /** The heading keeps a new route from starting with a U-turn. */
  from: headedPlaceSchema,
  /** The heading brings a transport to its start facing the right way. */
  to: headedPlaceSchema,
  options: routeOptionsSchema,
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const truckRouteSchema = z.object({
  lengthM: z.number(),
  routePoints: z.array(routePointSchema),
  maneuvers: z.array(maneuverSchema),
});
export type TruckRoute = z.infer<typeof truckRouteSchema>;

/** One leg of a permit's route: along the roads, whatever the load. */
export const legRequestSchema = routeRequestSchema.pick({ from: true, to: true });
export const plannedLegSchema = z.object({ points: z.array(latLonSchema) });

export const inspectionRequestSchema = z.object({
  points: z.array(latLonSchema).min(2).max(LIMITS.routePoints),
  vehicle: dimensionsSchema.partial().extend({ axleLoadT: z.number().positive().optional() }),
});
export type InspectionRequest = z.infer<typeof inspectionRequestSchema>;

export const inspectionSchema = z.object({
  roads: z.array(routeSectionSchema),
  bridges: z.array(routeSectionSchema),
  /** The map's limits that the load exceeds, in metres or tonnes. */
  exceeded: z.array(
    routeSectionSchema.extend({
      kind: z.enum(['height', 'width', 'length', 'weight', 'axleLoad']),
      limit: z.number(),
    }),
  ),
});
export type Inspection = z.infer<typeof inspectionSchema>;
