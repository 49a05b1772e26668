import type { Check } from '../schemas/checks';
import type { Draft } from '../schemas/draft';
import type { VehicleProfile } from '../schemas/vehicle';

/**
 * Gives a part a saved vehicle. Its figures were not read from the permit, so where a person has
 * to confirm the vehicle beside the permit's words, they have to do so again, for this part alone.
 */
export function withSavedVehicle(
  draft: Draft,
  partId: string,
  vehicle: VehicleProfile,
  newCheckId: string,
): Draft {
  const checks = draft.checks.flatMap((check): Check[] => {
    if (check.kind !== 'vehicle' || !check.partIds?.includes(partId)) return [check];
    const { change, differences, ...read } = check;
    const partIds = check.partIds.filter((id) => id !== partId);
    const own = { ...read, id: newCheckId, partIds: [partId], done: false };
    return partIds.length > 0 ? [{ ...check, partIds }, own] : [own];
  });
  const parts = draft.parts.map((part) => (part.id === partId ? { ...part, vehicle } : part));
  return { ...draft, parts, checks };
}
