import * as z from 'zod';
import { latLonSchema } from '../schemas/common';

/**
 * A part of an imported line that may not be the road.
 * - `gap`: two pieces of the file do not meet.
 * - `longStraight`: see `longStraightLegs`.
 * - `jump`: a long straight leg that nobody can have driven, such as a recorder's fault.
 * - `turnPointsOnly`: the whole line joins a planner's turn points, not the bends between them.
 */
export const routeWarningSchema = z.object({
  kind: z.enum(['gap', 'longStraight', 'jump', 'turnPointsOnly']),
  /** Indexes into the line's `points`. They differ by one, except for `turnPointsOnly`. */
  fromIndex: z.int(),
  toIndex: z.int(),
  /** Chainage of the point at `fromIndex`. */
  fromM: z.number(),
  lengthM: z.number(),
});
export type RouteWarning = z.infer<typeof routeWarningSchema>;

export const importedLineSchema = z.object({
  /** As the file names it, or empty. */
  name: z.string(),
  lengthM: z.number(),
  points: z.array(latLonSchema),
  warnings: z.array(routeWarningSchema),
});
export type ImportedLine = z.infer<typeof importedLineSchema>;

/** The answer of `POST /route-files`, best line first. */
export const routeFileSchema = z.object({ lines: z.array(importedLineSchema) });
export type RouteFile = z.infer<typeof routeFileSchema>;
