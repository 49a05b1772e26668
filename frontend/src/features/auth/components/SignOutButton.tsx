import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Notice, Stack } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { useHasUnsent } from '../hooks/use-has-unsent';
import { useSignOut } from '../hooks/use-session';

/** Asks first where signing out would remove offline permits or leave something unsent. */
export function SignOutButton() {
  const { t } = useTranslation('auth');
  const errorText = useErrorText();
  const [isAsking, setAsking] = useState(false);
  const hasCopies = useAppSelector(({ offline }) => Object.keys(offline.copies).length > 0);
  const hasUnsent = useHasUnsent();
  const isOnTrip = useAppSelector((state) => !!selectRunningTrip(state));
  const { mutate, error, isPending } = useSignOut(() => setAsking(false));
  const mustAsk = !isOnTrip && (hasCopies || hasUnsent);
  return (
    <Stack>
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Button
        variant="dangerOutline"
        icon="log-out-outline"
        label={t('signOut')}
        busy={isPending}
        onPress={() => (mustAsk ? setAsking(true) : mutate())}
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('signOutTitle')}
          text={[hasCopies && t('signOutCopies'), hasUnsent && t('signOutUnsent')]
            .filter(Boolean)
            .join(' ')}
          confirmLabel={t('signOut')}
          busy={isPending}
          onConfirm={mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}
