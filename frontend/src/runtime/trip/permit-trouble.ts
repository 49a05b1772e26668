import { hasChangedSince, validityAt } from '@otn/domain';
import type { KnownPermit } from '@/store/slices/permits.slice';
import type { StoredTrip } from '@/store/slices/trip.slice';

export type PermitTrouble =
  `permit${'Revoked' | 'Withdrawn' | 'Changed' | 'Expired' | 'NotYetValid'}`;

/** Why a trip should not go on. Guidance goes on all the same. */
export function permitTrouble(
  permit: KnownPermit,
  { partId, revision }: Pick<StoredTrip, 'partId' | 'revision'>,
  nowMs: number,
): PermitTrouble | null {
  if (permit.revoked) return 'permitRevoked';
  if (permit.status === 'withdrawn') return 'permitWithdrawn';
  const validity = validityAt(permit, nowMs);
  if (validity === 'expired') return 'permitExpired';
  if (hasChangedSince(permit, partId, revision)) return 'permitChanged';
  // A revision that was taken on the way may have put the transport off.
  return validity === 'notYetValid' ? 'permitNotYetValid' : null;
}
