import { guidanceRequestSchema, LIMITS, routeTextSchema } from '@otn/domain';
import * as z from 'zod';

export const surveyRequestSchema = guidanceRequestSchema.extend({
  text: routeTextSchema.optional(),
});

export const placesRequestSchema = guidanceRequestSchema.extend({
  words: z.array(z.string().max(LIMITS.conditionChars)).max(LIMITS.conditions),
});
