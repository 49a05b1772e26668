import type { PropsWithChildren } from 'react';
import { selectGate } from '@/data/account/gate';
import { useAppSelector } from '@/store';
import { SignInScreen } from '../screens/SignInScreen';
import { SubscriptionScreen } from '../screens/SubscriptionScreen';

/**
 * Stands in the place of every route, so that no screen with permit data is even mounted, and an
 * address opened while signed out is still there after signing in.
 */
export function AccountGate({ children }: PropsWithChildren) {
  const gate = useAppSelector(selectGate);
  if (gate === 'signedOut') return <SignInScreen />;
  return gate === 'open' ? children : <SubscriptionScreen reason={gate} />;
}
