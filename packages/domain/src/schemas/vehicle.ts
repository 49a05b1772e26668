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

type Axled = Pick<z.infer<typeof dimensionsSchema>, 'totalWeightT'> & { axles: Axle[] };

function checkSpacings({ axles }: Axled, context: z.RefinementCtx) {
  axles.forEach(({ spacingToNextM }, index) => {
    const isLast = index === axles.length - 1;
    if (isLast === (spacingToNextM === null)) return;
    const message = isLast ? 'lastSpacing' : 'required';
    context.addIssue({ code: 'custom', message, path: ['axles', index, 'spacingToNextM'] });
  });
}

function checkSum({ axles, totalWeightT }: Axled, context: z.RefinementCtx) {
  // In whole kilograms, so that a difference of exactly 0.5 t is not lost to binary fractions.
  const differenceKg = Math.round(Math.abs(axleLoadSum(axles) - totalWeightT) * 1000);
  if (differenceKg > AXLE_SUM_TOLERANCE_T * 1000) {
    context.addIssue({ code: 'custom', message: 'axleSum', path: ['axles'] });
  }
}

const axlesSchema = z.array(axleSchema).max(LIMITS.axles, 'tooMany');

/** A vehicle with all its axles, as a driver enters it. */
export const vehicleProfileSchema = dimensionsSchema
  .extend({ axles: axlesSchema.min(1, 'required') })
  .superRefine((vehicle, context) => {
    checkSpacings(vehicle, context);
    checkSum(vehicle, context);
  });
export type VehicleProfile = z.infer<typeof vehicleProfileSchema>;

/** A permit may state no axles, as for an empty run, or no spacings. What it states has to agree. */
export const approvedVehicleSchema = dimensionsSchema
  .extend({ axles: axlesSchema })
  .superRefine((vehicle, context) => {
    if (vehicle.axles.some(({ spacingToNextM }) => spacingToNextM)) checkSpacings(vehicle, context);
    if (vehicle.axles.length > 0) checkSum(vehicle, context);
  });
