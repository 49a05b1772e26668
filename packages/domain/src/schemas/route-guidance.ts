import * as z from 'zod';
import { LIMITS } from '../limits';
import { latLonSchema } from './common';
import { maneuverSchema, routePointSchema, routeSectionSchema } from './route';

/** A road by which a vehicle could leave the route. Its line begins at the fork. */
export const sideRoadSchema = z.object({
  chainageM: z.number(),
  points: z.array(latLonSchema).min(2),
});
export type SideRoad = z.infer<typeof sideRoadSchema>;

/** A mapped place to rest, from where its lane leaves the route to where it joins again. */
export const restAreaSchema = routeSectionSchema.extend({
  /** The lines of its lanes, slip roads included. */
  lanes: z.array(z.array(latLonSchema).min(2)),
});
export type RestArea = z.infer<typeof restAreaSchema>;

/** A stretch of one kind of road, for driving times and the forecast of arrival. */
export const roadClassSchema = z.object({
  fromM: z.number(),
  toM: z.number(),
  /** Slip roads of motorways count as motorway. */
  motorway: z.boolean(),
  /** What a lorry can expect to drive there. */
  speedKmh: z.number().positive(),
});
export type RoadClass = z.infer<typeof roadClassSchema>;

/**
 * All that guidance knows of a line, each list by chainage. Where the line lies outside the map,
 * only turns are known, from its shape.
 */
export const routeGuidanceSchema = z.object({
  routePoints: z.array(routePointSchema),
  maneuvers: z.array(maneuverSchema),
  roads: z.array(routeSectionSchema),
  sideRoads: z.array(sideRoadSchema).default([]),
  tunnels: z.array(routeSectionSchema).default([]),
  restAreas: z.array(restAreaSchema).default([]),
  roadClasses: z.array(roadClassSchema).default([]),
});
export type RouteGuidance = z.infer<typeof routeGuidanceSchema>;

export const guidanceRequestSchema = z.object({
  points: z.array(latLonSchema).min(2).max(LIMITS.routePoints),
});
