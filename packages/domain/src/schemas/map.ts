import * as z from 'zod';
import { idSchema, latLonSchema } from './common';

export const placeSchema = latLonSchema.extend({
  label: z.string(),
  /** A house that was asked for and is not on the map, so that this is only its street or town. */
  missingHouseNumber: z.string().optional(),
  /** Of a junction: the circle round the place that holds all its ramps. */
  radiusM: z.number().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const mapInfoSchema = z.object({
  /** West, south, east, north. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  maxZoom: z.int(),
  attribution: z.string(),
});
export type MapInfo = z.infer<typeof mapInfoSchema>;

/** What a device needs to know to download a revision's map and check it. */
export const corridorInfoSchema = z.object({
  sizeBytes: z.int(),
  md5: z.string(),
  /** The stretches that will have no background. */
  uncovered: z.array(z.object({ partId: idSchema, fromM: z.number(), toM: z.number() })),
});
export type CorridorInfo = z.infer<typeof corridorInfoSchema>;
