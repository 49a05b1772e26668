import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { RootState } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';

export const CHECK_EVERY_MS = hoursToMilliseconds(24);
const OFFLINE_GRACE_MS = hoursToMilliseconds(7 * 24);

/** `unconfirmed`: the subscription was active, but could not be checked for too long. */
export type Gate = 'signedOut' | 'lapsed' | 'unconfirmed' | 'open';

export function selectGate(state: RootState): Gate {
  const { user, subscription, uncheckedMs, isRefused } = state.account;
  if (!user) return 'signedOut';
  // Nothing cuts guidance or locks the documents during a trip.
  if (selectRunningTrip(state)) return 'open';
  if (isRefused) return 'signedOut';
  if (user.role === 'operator') return 'open';
  if (subscription.status !== 'active') return 'lapsed';
  return uncheckedMs > OFFLINE_GRACE_MS ? 'unconfirmed' : 'open';
}
