import { axleSchema, dimensionsSchema, type RouteOptions } from '@otn/domain';
import { heaviestT, type Avoidances } from '@/runtime/navigation/routed-vehicle';

const { lengthM, widthM, heightM, totalWeightT } = dimensionsSchema.shape;

/** The figures that routing heeds. Less than a small car's is a slip, which would pass any limit. */
export const measuresSchema = dimensionsSchema.extend({
  lengthM: lengthM.min(2.5, 'tooSmall'),
  widthM: widthM.min(1.4, 'tooSmall'),
  heightM: heightM.min(1.3, 'tooSmall'),
  totalWeightT: totalWeightT.min(0.7, 'tooSmall'),
  axleLoadT: axleSchema.shape.loadT.min(0.35, 'tooSmall'),
});

type Measure = keyof typeof measuresSchema.shape;
/** Route options while they are typed. A missing or faulty figure is undefined. */
export type OptionsDraft = Partial<Record<Measure, number>> & Avoidances;

export const draftOf = ({ axles, ...options }: RouteOptions): OptionsDraft => ({
  ...options,
  axleLoadT: axles.length > 0 ? heaviestT(axles) : undefined,
});

export function optionsOf({
  avoidMotorways,
  avoidTolls,
  ...typed
}: OptionsDraft): RouteOptions | undefined {
  const { data } = measuresSchema.safeParse(typed);
  if (!data) return undefined;
  const { axleLoadT, ...dimensions } = data;
  return { ...dimensions, axles: [{ loadT: axleLoadT }], avoidMotorways, avoidTolls };
}
