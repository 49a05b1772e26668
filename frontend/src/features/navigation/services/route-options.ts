import { axleSchema, dimensionsSchema, type RouteOptions, type VehicleProfile } from '@otn/domain';

/** The figures that routing heeds, each with its rule. */
export const measuresSchema = dimensionsSchema.extend({ axleLoadT: axleSchema.shape.loadT });

type Measure = keyof typeof measuresSchema.shape;
export type Avoidances = Pick<RouteOptions, 'avoidMotorways' | 'avoidTolls'>;
/** Route options while they are typed. A missing or faulty figure is undefined. */
export type OptionsDraft = Partial<Record<Measure, number>> & Avoidances;

const heaviestT = (axles: { loadT: number }[]) => Math.max(...axles.map(({ loadT }) => loadT));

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

/** Where the approved figures and the driver's own differ, the larger keeps the load safe. */
export function transportOptions(
  profiles: VehicleProfile[],
  { avoidMotorways, avoidTolls }: Avoidances,
): RouteOptions {
  const largest = (measure: Exclude<Measure, 'axleLoadT'>) =>
    Math.max(...profiles.map((profile) => profile[measure]));
  return {
    lengthM: largest('lengthM'),
    widthM: largest('widthM'),
    heightM: largest('heightM'),
    totalWeightT: largest('totalWeightT'),
    axles: profiles.map(({ axles }) => axles).sort((a, b) => heaviestT(b) - heaviestT(a))[0] ?? [],
    avoidMotorways,
    avoidTolls,
  };
}
