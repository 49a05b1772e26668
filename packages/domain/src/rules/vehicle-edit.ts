import { vehicleProfileSchema, type VehicleProfile } from '../schemas/vehicle';

type Vehicle = VehicleProfile | null | undefined;

const loadOf = ({ totalWeightT, axles }: VehicleProfile) =>
  JSON.stringify([totalWeightT, axles.map(({ loadT, spacingToNextM }) => [loadT, spacingToNextM])]);

const SIZES = ['lengthM', 'widthM', 'heightM'] as const;

/**
 * A driver's edit after a revision has changed the approved vehicle. What the revision changed
 * replaces their figure, unless they entered a larger size themselves. Weight and axles go together,
 * since they have to add up. Null if nothing of their own is left.
 */
export function carriedEdit(edit: VehicleProfile | null, before: Vehicle, after: Vehicle) {
  if (!edit || !before || !after) return edit;
  const carried = { ...edit };
  for (const size of SIZES.filter((name) => before[name] !== after[name])) {
    carried[size] = edit[size] === before[size] ? after[size] : Math.max(edit[size], after[size]);
  }
  if (loadOf(before) !== loadOf(after)) {
    Object.assign(carried, { totalWeightT: after.totalWeightT, axles: after.axles });
  }
  const isApproved =
    SIZES.every((size) => carried[size] === after[size]) && loadOf(carried) === loadOf(after);
  // A permit may state too little of its axles for an edit to hold.
  return isApproved || !vehicleProfileSchema.safeParse(carried).success ? null : carried;
}
