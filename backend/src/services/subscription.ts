import { dayIn, type Subscription } from '@otn/domain';
import type { Clock } from '../clock';

export function subscriptionOf(subscriptionEnd: string | null, clock: Clock): Subscription {
  if (subscriptionEnd === null) return { status: 'none', subscriptionEnd };
  // UTC is Europe's westernmost zone, so nobody's last day is cut short.
  const today = dayIn('UTC', clock.now().getTime());
  return { status: today <= subscriptionEnd ? 'active' : 'expired', subscriptionEnd };
}
