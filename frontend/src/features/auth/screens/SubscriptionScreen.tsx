import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import { SignOutButton } from '../components/SignOutButton';

/** It goes away by itself once a check finds the subscription active. */
export function SubscriptionScreen({ reason }: { reason: 'lapsed' | 'unconfirmed' }) {
  const { t } = useTranslation('auth');
  return (
    <Screen narrow>
      <EmptyState
        icon="lock-closed"
        tone="warning"
        title={t('subscription.title')}
        text={t(`subscription.${reason}`)}
      >
        <SignOutButton />
      </EmptyState>
    </Screen>
  );
}
