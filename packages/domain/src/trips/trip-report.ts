import * as z from 'zod';
import { tripEventSchema, tripOverviewSchema } from '../schemas/trip';
import { revisedConditionSchema } from './revised-conditions';

export const tripReportSchema = z.object({
  trip: tripOverviewSchema,
  events: tripEventSchema.array(),
  conditions: revisedConditionSchema.array(),
  timeZone: z.string(),
});
export type TripReport = z.infer<typeof tripReportSchema>;
