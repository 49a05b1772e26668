import * as z from 'zod';
import { idSchema } from './common';
import { FIRST_PART } from './part';
import { permitDetailsSchema } from './permit';
import { conditionSchema } from './route';
import { routeGuidanceSchema } from './route-guidance';

/**
 * Raise it when a revision gains something that an app must not drive without, since a reader
 * drops the fields that it does not know.
 */
export const REVISION_FORMAT = 2;

/** Format 1 had no number. */
const formatSchema = z.int().min(1).max(REVISION_FORMAT).default(1);

/** Tells what a later release wrote from what is damaged. */
export const isNewerFormat = (value: unknown, known: number): boolean =>
  z.object({ format: z.int().gt(known) }).safeParse(value).success;

/** One part's line and conditions, as released. All lists are empty before the first release. */
export const approvedRouteSchema = routeGuidanceSchema.extend({
  /** General conditions first, then by chainage. */
  conditions: z.array(conditionSchema),
});
export type ApprovedRoute = z.infer<typeof approvedRouteSchema>;

/** A route as it is sent, and as a device stores it. */
export const numberedRouteSchema = approvedRouteSchema.extend({ format: formatSchema });

/** A permit with the route of one of its parts. */
export const bundleSchema = permitDetailsSchema.extend(numberedRouteSchema.shape);
export type Bundle = z.infer<typeof bundleSchema>;

const revisionSchema = z.object({
  format: formatSchema,
  routes: z.array(z.object({ partId: idSchema, route: approvedRouteSchema })).min(1),
});
/** The immutable file of a release. */
export type RevisionFile = z.infer<typeof revisionSchema>;

/** Reads a revision's file of any released format. Format 1 was the route of its only part. */
export const revisionFileSchema = z.preprocess(
  (file) =>
    file instanceof Object && 'format' in file
      ? file
      : { routes: [{ partId: FIRST_PART.id, route: file }] },
  revisionSchema,
);
