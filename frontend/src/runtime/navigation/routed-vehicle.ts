import type { RouteOptions, TripMode, VehicleProfile } from '@otn/domain';
import { selectPermitDetails } from '@/data/permits';
import type { RootState } from '@/store';

export type Avoidances = Pick<RouteOptions, 'avoidMotorways' | 'avoidTolls'>;

export const heaviestT = (axles: { loadT: number }[]) =>
  Math.max(...axles.map(({ loadT }) => loadT));

/** Where the approved figures and the driver's own differ, the larger keeps the load safe. */
export function transportOptions(
  profiles: VehicleProfile[],
  { avoidMotorways, avoidTolls }: Avoidances,
): RouteOptions {
  const largest = (measure: Exclude<keyof VehicleProfile, 'axles'>) =>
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

export interface TripAhead {
  permitId: string;
  partId: string;
  mode: TripMode;
}

/** What a way has to fit, as the device knows it now. Nothing for a permit that is gone. */
export function selectRoutedVehicle(state: RootState, trip?: TripAhead): RouteOptions | undefined {
  const { truck, escortVehicle } = state.settings;
  if (!trip) return truck;
  if (trip.mode === 'escort') return escortVehicle;
  const details = selectPermitDetails(state, trip.permitId, trip.partId);
  if (!details?.vehicleProfile) return undefined;
  const { vehicleProfile, vehicleEdit } = details;
  return transportOptions([vehicleProfile, vehicleEdit ?? vehicleProfile], truck);
}
