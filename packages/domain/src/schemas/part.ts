import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, lineSchema } from './common';
import { approvedVehicleSchema, vehicleProfileSchema } from './vehicle';

/** The part that a permit begins with, and the only one of whatever 0.1 stored. */
export const FIRST_PART = { id: 'main', label: '1', name: '', loaded: true } as const;

/** What tells one route part of a permit from the others. */
export const partHeadSchema = z.object({
  /** Stays through renaming, reordering and revisions. */
  id: idSchema,
  /** As the permit numbers it, such as "1.2". */
  label: z.string().trim().max(LIMITS.partLabelChars),
  name: lineSchema.default(''),
  loaded: z.boolean(),
});
export type PartHead = z.infer<typeof partHeadSchema>;

/** A part as of a revision or, until the first release, as of the draft. */
export const partSummarySchema = partHeadSchema.extend({
  lengthM: z.number(),
  /** As approved. Null only in a draft. */
  vehicleProfile: approvedVehicleSchema.nullable(),
});
export type PartSummary = z.infer<typeof partSummarySchema>;

export const permitPartSchema = partSummarySchema.extend({
  /** What a driver entered, shown beside the approved values. */
  vehicleEdit: vehicleProfileSchema.nullable(),
  /** A trip in transport mode has reached its end. */
  driven: z.boolean(),
});
export type PermitPart = z.infer<typeof permitPartSchema>;
