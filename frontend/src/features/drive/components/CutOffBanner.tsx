import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Notice, TextField } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useObservable } from '@/lib/use-observable';
import type { PermitTrip } from '@/runtime/trip/permit-trip';
import { useAppSelector } from '@/store';
import { useSignInAgain } from '../hooks/use-sign-in-again';
import { isStanding } from '../standstill';
import { Banner } from './Banner';

function SignInDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('auth');
  const errorText = useErrorText();
  const [password, setPassword] = useState('');
  const { mutate, isPending, error } = useSignInAgain();
  return (
    <ConfirmDialog
      title={t('signIn')}
      text={t('forgot')}
      confirmLabel={t('signIn')}
      disabled={!password}
      busy={isPending}
      onConfirm={() => mutate(password)}
      onClose={onClose}
    >
      <TextField
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        label={t('password')}
        value={password}
        onChangeText={setPassword}
      />
      {error && <Notice tone="danger" text={errorText(error)} />}
    </ConfirmDialog>
  );
}

function CutOff({ trip }: { trip: PermitTrip }) {
  const { t } = useTranslation(['warnings', 'auth']);
  const mayType = isStanding(useObservable(trip.guidance.scene).view);
  const [isOpen, setOpen] = useState(false);
  if (isOpen && !mayType) setOpen(false);
  return (
    <Banner tone="warning" icon="cloud-offline" title={t('cutOff.title')} text={t('cutOff.text')}>
      {mayType && (
        <Button variant="secondary" label={t('auth:signIn')} onPress={() => setOpen(true)} />
      )}
      {isOpen && <SignInDialog onClose={() => setOpen(false)} />}
    </Banner>
  );
}

/** The server has ended the session in mid-trip, as a password reset does. */
export function CutOffBanner({ trip }: { trip: PermitTrip }) {
  return useAppSelector((state) => state.account.isRefused) ? <CutOff trip={trip} /> : null;
}
