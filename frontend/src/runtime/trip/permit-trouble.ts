import { validityAt, type Permit } from '@otn/domain';

export type PermitTrouble = `permit${'Withdrawn' | 'Changed' | 'Expired' | 'NotYetValid'}`;

/** Why a trip on this revision should not go on. Guidance goes on all the same. */
export function permitTrouble(
  permit: Permit,
  revision: number,
  nowMs: number,
): PermitTrouble | null {
  if (permit.status === 'withdrawn') return 'permitWithdrawn';
  const validity = validityAt(permit, nowMs);
  if (validity === 'expired') return 'permitExpired';
  if (permit.revision > revision) return 'permitChanged';
  // A revision that was taken on the way may have put the transport off.
  return validity === 'notYetValid' ? 'permitNotYetValid' : null;
}
