import { Redirect, Stack, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Button, EmptyState, ErrorState, Loading, Row, Screen } from '@/components/ui';
import { useObservable } from '@/lib/use-observable';
import { abandonTrip, activeTrip } from '@/runtime/trip/trips';
import { useAppSelector } from '@/store';
import { selectLatestTrip, type StoredTrip } from '@/store/slices/trip.slice';
import { GuidedTrip } from '../components/GuidedTrip';
import { HoldButton } from '../components/HoldButton';
import { useResumedTrip } from '../hooks/use-resumed-trip';

function RunningTrip({ stored }: { stored: StoredTrip }) {
  const { t } = useTranslation('drive');
  const { id } = stored;
  const trip = useObservable(activeTrip);
  const resumed = useResumedTrip(id);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => back.remove();
    }, []),
  );

  if (trip?.id !== id) {
    if (resumed.isFetching) return <Loading />;
    if (!resumed.error) {
      return (
        <Screen narrow>
          <EmptyState icon="browsers" title={t('elsewhere.title')}>
            <Button label={t('elsewhere.here')} onPress={() => resumed.refetch()} />
          </EmptyState>
        </Screen>
      );
    }
    const footer = (
      <Row>
        <HoldButton label={t('endTrip')} onHeld={abandonTrip} />
      </Row>
    );
    return (
      <Screen narrow footer={footer}>
        <ErrorState error={resumed.error} onRetry={resumed.refetch} />
      </Screen>
    );
  }
  return <GuidedTrip trip={trip} stored={stored} />;
}

export function DriveScreen() {
  const stored = useAppSelector(selectLatestTrip);
  if (!stored) return <Redirect href="/" />;
  if (stored.endedAt) return <Redirect href="/trip-summary" />;
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <RunningTrip stored={stored} />
    </>
  );
}
