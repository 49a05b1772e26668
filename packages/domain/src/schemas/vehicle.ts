import * as z from 'zod';
import { LIMITS } from '../limits';

export const AXLE_SUM_TOLERANCE_T = 0.5;

const measure = (max: number) => z.number('number').positive('positive').max(max, 'tooLarge');

export const axleSchema = z.object({
  index: z.int().min(0),
  loadT: measure(100),
  spacingToNextM: measure(100).nullable(),
});
export type Axle = z.infer<typeof axleSchema>;

export const dimensionsSchema = z.object({
  lengthM: measure(200),
  widthM: measure(20),
  heightM: measure(20),
  totalWeightT: measure(5_000),
});

export const axleLoadSum = (axles: readonly Pick<Axle, 'loadT'>[]) =>
  axles.reduce((sum, axle) => sum + axle.loadT, 0);

export const vehicleProfileSchema = dimensionsSchema
  .extend({ axles: z.array(axleSchema).min(1, 'required').max(LIMITS.axles, 'tooMany') })
  .superRefine(({ axles, totalWeightT }, context) => {
    axles.forEach(({ spacingToNextM }, index) => {
      const isLast = index === axles.length - 1;
      if (isLast === (spacingToNextM === null)) return;
      const message = isLast ? 'lastSpacing' : 'required';
      context.addIssue({ code: 'custom', message, path: ['axles', index, 'spacingToNextM'] });
    });
    // In whole kilograms, so that a difference of exactly 0.5 t is not lost to binary fractions.
    const differenceKg = Math.round(Math.abs(axleLoadSum(axles) - totalWeightT) * 1000);
    if (differenceKg > AXLE_SUM_TOLERANCE_T * 1000) {
      context.addIssue({ code: 'custom', message: 'axleSum', path: ['axles'] });
    }
  });
export type VehicleProfile = z.infer<typeof vehicleProfileSchema>;
