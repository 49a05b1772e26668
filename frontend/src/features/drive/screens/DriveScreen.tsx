import { Redirect, Stack, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Button, EmptyState, ErrorState, Loading, Row, Screen } from '@/components/ui';
import { selectOfflineCopy } from '@/data/offline';
import { useDrivenPart } from '@/features/trip/hooks/use-driven-part';
import { useObservable } from '@/lib/use-observable';
import { abandonTrip, activeTrip } from '@/runtime/trip/trips';
import { useAppSelector } from '@/store';
import { selectLatestTrip, type StoredTrip } from '@/store/slices/trip.slice';
import { BrowserBanners } from '../components/BrowserBanners';
import { CallDispatcher } from '../components/CallDispatcher';
import { CutOffBanner } from '../components/CutOffBanner';
import { DriveLayout } from '../components/DriveLayout';
import { ArrivalRow, TimeBanner } from '../components/DrivingTimes';
import { HoldButton } from '../components/HoldButton';
import { LocationBanner } from '../components/LocationBanner';
import { PermitBanners } from '../components/PermitBanners';
import { TripControls } from '../components/TripControls';
import { useResumedTrip } from '../hooks/use-resumed-trip';

function RunningTrip({ stored }: { stored: StoredTrip }) {
  const { t } = useTranslation('drive');
  const { id, permitId, revision, mode } = stored;
  const trip = useObservable(activeTrip);
  const corridorPath = useAppSelector(
    (state) => selectOfflineCopy(state, permitId, revision)?.corridorPath,
  );
  const part = useDrivenPart(stored);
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
  return (
    <DriveLayout
      scene={trip.guidance.scene}
      corridorPath={corridorPath}
      label={[mode === 'escort' && t('mode.escort'), part].filter(Boolean).join(' · ')}
      banners={
        <>
          <LocationBanner />
          <BrowserBanners />
          <PermitBanners trip={trip} stored={stored} />
          <CutOffBanner trip={trip} />
          <TimeBanner watch={trip.times} />
        </>
      }
      help={<CallDispatcher permitId={permitId} />}
      controls={
        <>
          <ArrivalRow watch={trip.times} />
          <TripControls guidance={trip.guidance} permitId={permitId} />
        </>
      }
    />
  );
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
