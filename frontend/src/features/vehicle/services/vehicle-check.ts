import { approvedVehicleSchema, vehicleProfileSchema, type DraftVehicle } from '@otn/domain';

/** Keys of the `validation` namespace by field, such as `widthM` or `axles.2.loadT`. */
export type VehicleFaults = Partial<Record<string, string>>;

export function faultsOf(vehicle: DraftVehicle, asApproved = false): VehicleFaults {
  const schema = asApproved ? approvedVehicleSchema : vehicleProfileSchema;
  const issues = schema.safeParse(vehicle).error?.issues ?? [];
  return Object.fromEntries(
    // A draft holds only numbers, so whatever is not one has been left empty.
    issues.map(({ path, code, message }) => [
      path.join('.'),
      code === 'invalid_type' ? 'required' : message,
    ]),
  );
}

const fingerprint = ({ lengthM, widthM, heightM, totalWeightT, axles }: DraftVehicle) =>
  JSON.stringify([
    [lengthM, widthM, heightM, totalWeightT],
    axles.map(({ loadT, spacingToNextM }) => [loadT, spacingToNextM]),
  ]);

export const isSameVehicle = (a: DraftVehicle, b: DraftVehicle) =>
  fingerprint(a) === fingerprint(b);
