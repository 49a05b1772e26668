import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useScreenAwake } from '@/features/drive/hooks/use-screen-awake';
import { logFailure } from '@/lib/log';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { AppProviders } from './AppProviders';

/** Guidance lives outside React, so it goes on behind this. A browser needs the screen on for it. */
function Broken({ error, retry, children }: PropsWithChildren<ErrorBoundaryProps>) {
  const { t } = useTranslation('common');
  const isOnTrip = useAppSelector((state) => !!selectRunningTrip(state));
  useScreenAwake();
  useEffect(() => logFailure('show a screen', error), [error]);
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('broken.title')}
        text={t(isOnTrip ? 'broken.onTrip' : 'broken.text')}
      >
        <Button label={t('retry')} onPress={retry} />
        {children}
      </EmptyState>
    </Screen>
  );
}

/** For a screen that guides. The way to the permit's documents stays open. */
export function ScreenBoundary(props: ErrorBoundaryProps) {
  const { t } = useTranslation('common');
  return (
    <Broken {...props}>
      <Button variant="secondary" label={t('tabs.home')} onPress={() => router.dismissTo('/')} />
    </Broken>
  );
}

/** Takes the place of the root layout, and so of its providers. */
export const RootBoundary = (props: ErrorBoundaryProps) => (
  <AppProviders>
    <Broken {...props} />
  </AppProviders>
);
