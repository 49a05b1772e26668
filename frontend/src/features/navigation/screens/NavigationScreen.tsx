import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, goBack, Row, Screen } from '@/components/ui';
import { Banner } from '@/features/drive/components/Banner';
import { BrowserBanners } from '@/features/drive/components/BrowserBanners';
import { DriveLayout } from '@/features/drive/components/DriveLayout';
import { HoldButton } from '@/features/drive/components/HoldButton';
import { JoinBanner } from '@/features/drive/components/JoinBanner';
import { LocationBanner } from '@/features/drive/components/LocationBanner';
import { useErrorText } from '@/i18n';
import { useObservable } from '@/lib/use-observable';
import { activeNavigation, type Navigation } from '@/runtime/navigation/navigation';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { useVehicleSize } from '../components/VehicleRow';

function Guiding({ navigation }: { navigation: Navigation }) {
  const { t } = useTranslation(['navigation', 'drive', 'common', 'permit', 'errors']);
  const errorText = useErrorText();
  const sizeOf = useVehicleSize();
  const { guidance, goal } = navigation;
  const { vehicle, isUnfit, rerouteError, blocker, joinAtM } = useObservable(navigation.status);
  const { status, position } = useObservable(guidance.scene).view;
  const leave = () => {
    navigation.end();
    goBack();
  };
  const depart = () => {
    navigation.end();
    router.replace(`/permits/${goal.trip?.permitId}/depart?part=${goal.trip?.partId}`);
  };

  if (isUnfit) {
    return (
      <Screen narrow footer={<Button label={t('common:close')} onPress={goBack} />}>
        <EmptyState icon="warning" tone="danger" title={t('unfit')} text={sizeOf(vehicle)} />
      </Screen>
    );
  }

  const banners = (
    <>
      <LocationBanner />
      <BrowserBanners />
      {status === 'finished' ? (
        <Banner tone="accent" icon="flag" title={t('drive:status.finished')} text={goal.label} />
      ) : (
        <Banner
          flat
          tone="accent"
          icon="information-circle"
          title={t('notApproved')}
          text={`${goal.label}\n${sizeOf(vehicle)}`}
        />
      )}
      {status === 'toStart' && position && (
        <Banner tone="warning" icon="navigate" title={t('joinRoute')} />
      )}
      {joinAtM !== undefined && <JoinBanner atM={joinAtM} onJoin={() => navigation.joinHere()} />}
      {rerouteError !== undefined && (
        <Banner
          tone="warning"
          icon="refresh"
          title={t('oldRouteKept')}
          text={errorText(rerouteError)}
        />
      )}
      {blocker && (
        <Banner
          tone="danger"
          icon="warning"
          title={t('tripNotStarted')}
          text={blocker === 'failed' ? t('errors:unknown') : t(`drive:depart.blocked.${blocker}`)}
        >
          <Button variant="secondary" label={t('permit:actions.start')} onPress={depart} />
        </Banner>
      )}
    </>
  );
  const controls =
    status === 'finished' ? (
      <Button label={t('common:close')} onPress={leave} />
    ) : (
      <Row>
        <HoldButton label={t('end')} onHeld={leave} />
      </Row>
    );
  return (
    <DriveLayout scene={guidance.scene} approved={false} banners={banners} controls={controls} />
  );
}

/** The Drive screen on a routed way. It gives way to a permit's trip as soon as one runs. */
export function NavigationScreen() {
  // Held, so that ending it does not redirect a screen that is already closing.
  const [navigation] = useState(activeNavigation.get);
  const isOnTrip = useAppSelector((state) => selectRunningTrip(state) !== null);
  if (isOnTrip) return <Redirect href="/drive" />;
  return navigation ? <Guiding navigation={navigation} /> : <Redirect href="/navigate" />;
}
