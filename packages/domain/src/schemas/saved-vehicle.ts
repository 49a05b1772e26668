import * as z from 'zod';
import { approvedVehicleSchema } from './vehicle';

/** A vehicle that a company keeps under a name, to fill in on later permits. */
export const newSavedVehicleSchema = z.object({
  name: z.string().trim().min(1, 'required').max(80, 'tooLong'),
  vehicle: approvedVehicleSchema,
});
export type NewSavedVehicle = z.infer<typeof newSavedVehicleSchema>;

export const savedVehicleSchema = newSavedVehicleSchema.extend({ id: z.string() });
export type SavedVehicle = z.infer<typeof savedVehicleSchema>;
