import type { CoverSheet, Permit, PermitDocument, PermitStatus } from '../schemas/permit';

type Validity = Pick<CoverSheet, 'validFrom' | 'validTo' | 'timeZone'>;

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar day at `nowMs` in a time zone, as `YYYY-MM-DD`. */
export function dayIn(timeZone: string, nowMs: number): string {
  let dayFormat = dayFormats.get(timeZone);
  if (!dayFormat) {
    dayFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dayFormats.set(timeZone, dayFormat);
  }
  const [month, day, year] = dayFormat.format(nowMs).split('/');
  return `${year}-${month}-${day}`;
}

export function validityAt(permit: Validity, nowMs: number): 'notYetValid' | 'valid' | 'expired' {
  const today = dayIn(permit.timeZone, nowMs);
  if (permit.validTo !== null && today > permit.validTo) return 'expired';
  return permit.validFrom !== null && today >= permit.validFrom ? 'valid' : 'notYetValid';
}

/** A stored status brought up to date, since a permit expires without anybody touching it. */
export function statusAt(permit: Validity & Pick<Permit, 'status'>, nowMs: number): PermitStatus {
  if (permit.status === 'draft' || permit.status === 'withdrawn') return permit.status;
  return validityAt(permit, nowMs) === 'expired' ? 'expired' : permit.status;
}

export function isProtected(
  document: Pick<PermitDocument, 'kind'>,
  permit: Validity,
  nowMs: number,
): boolean {
  return document.kind !== 'own' && validityAt(permit, nowMs) !== 'expired';
}

export type TripBlocker =
  'draft' | 'withdrawn' | 'notYetValid' | 'expired' | 'notOffline' | 'outdated';

/**
 * Why a new trip cannot start, or null.
 * @param offlineRevision the revision that the device holds whole, if any
 */
export function tripBlocker(
  permit: Validity & Pick<Permit, 'status' | 'revision'>,
  offlineRevision: number | undefined,
  nowMs: number,
): TripBlocker | null {
  if (permit.status === 'draft' || permit.status === 'withdrawn') return permit.status;
  const validity = validityAt(permit, nowMs);
  if (validity !== 'valid') return validity;
  if (offlineRevision === undefined) return 'notOffline';
  return offlineRevision < permit.revision ? 'outdated' : null;
}
