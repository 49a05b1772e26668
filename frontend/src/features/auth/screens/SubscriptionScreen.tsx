import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Screen } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { SignOutButton } from '../components/SignOutButton';
import { useCheckSubscription } from '../hooks/use-session';

const LOOKS = {
  lapsed: { icon: 'lock-closed', title: 'subscription.title' },
  unconfirmed: { icon: 'cloud-offline', title: 'subscription.connect' },
} as const;

/** It goes away by itself once a check finds the subscription active. */
export function SubscriptionScreen({ reason }: { reason: 'lapsed' | 'unconfirmed' }) {
  const { t } = useTranslation(['auth', 'common']);
  const errorText = useErrorText();
  const check = useCheckSubscription();
  return (
    <Screen narrow>
      <EmptyState
        icon={LOOKS[reason].icon}
        tone="warning"
        title={t(LOOKS[reason].title)}
        text={t(`subscription.${reason}`)}
      >
        {check.error && <Notice tone="danger" text={errorText(check.error)} />}
        {reason === 'unconfirmed' && (
          <Button label={t('common:retry')} busy={check.isPending} onPress={() => check.mutate()} />
        )}
        <SignOutButton />
      </EmptyState>
    </Screen>
  );
}
