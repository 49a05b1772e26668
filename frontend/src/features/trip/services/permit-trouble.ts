import { validityAt, type Permit } from '@otn/domain';

export type PermitTrouble = 'permitWithdrawn' | 'permitChanged' | 'permitExpired';

/** Why a trip on this revision should not go on. Guidance goes on all the same. */
export function permitTrouble(
  permit: Permit,
  revision: number,
  nowMs: number,
): PermitTrouble | null {
  if (permit.status === 'withdrawn') return 'permitWithdrawn';
  if (validityAt(permit, nowMs) === 'expired') return 'permitExpired';
  return permit.revision > revision ? 'permitChanged' : null;
}
