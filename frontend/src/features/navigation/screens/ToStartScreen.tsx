import { defaultPart, MAX_ROUTED_WEIGHT_T, placeAt, type TripMode } from '@otn/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorState,
  goBack,
  ListCard,
  ListRow,
  Loading,
  Notice,
  Screen,
  Section,
} from '@/components/ui';
import { OfflineCard } from '@/features/offline/components/OfflineCard';
import { useApprovedRoute } from '@/features/permits';
import { LocationDialog } from '@/features/trip/components/LocationDialog';
import { ModeChoice } from '@/features/trip/components/ModeChoice';
import { PartToDrive } from '@/features/trip/components/PartToDrive';
import { useLocationAccess } from '@/features/trip/hooks/use-location-access';
import { usePartToDrive } from '@/features/trip/hooks/use-part-to-drive';
import { useStartTrip } from '@/features/trip/hooks/use-start-trip';
import { useErrorText } from '@/i18n';
import { useNow } from '@/lib/use-now';
import { transportOptions } from '@/runtime/navigation/routed-vehicle';
import { allowsGuidance } from '@/runtime/positions/location-access';
import { selectStartBlocker } from '@/runtime/trip/trips';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { useSettings } from '@/store/use-settings';
import { EscortVehicleRow } from '../components/EscortVehicleRow';
import { ResumeButton } from '../components/ResumeButton';
import { AvoidToggles } from '../components/RouteOptionsForm';
import { StartPointer } from '../components/StartPointer';
import { VehicleRow } from '../components/VehicleRow';
import { useNavigateToStart } from '../hooks/use-start-navigation';

/** The way to a permit's start: routed up to 40 t, and above that by distance and direction. */
export function ToStartScreen() {
  const { id: permitId } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation(['navigation', 'drive', 'permit']);
  const errorText = useErrorText();
  const { details, error, retry, choosePart } = usePartToDrive(permitId);
  const approved = useApprovedRoute(permitId, details?.partId);
  const [{ truck, escortVehicle, escortByDefault }, change] = useSettings();
  const [mode, setMode] = useState<TripMode>(escortByDefault ? 'escort' : 'transport');
  const nowMs = useNow();
  const blocker = useAppSelector((state) => selectStartBlocker(state, permitId, nowMs));
  const isRunning = useAppSelector((state) => selectRunningTrip(state)?.permitId === permitId);
  const { access, askAgain } = useLocationAccess();
  const navigate = useNavigateToStart();
  const point = useStartTrip(permitId, mode, { partId: details?.partId, joining: 'offered' });

  const frame = { narrow: true, title: t('permit:actions.toStart'), onBack: goBack };
  if (isRunning) return <Redirect href="/drive" />;
  if (!details?.vehicleProfile || !approved.data) {
    const failure = details ? approved.error : error;
    const waiting = failure ? (
      <ErrorState error={failure} onRetry={details ? approved.refetch : retry} />
    ) : (
      <Loading />
    );
    return (
      <Screen {...frame}>
        {details && !details.vehicleProfile ? (
          <Notice text={t('drive:depart.blocked.draft')} />
        ) : (
          waiting
        )}
      </Screen>
    );
  }

  const { permit, parts, partId, vehicleProfile, vehicleEdit } = details;
  const to = placeAt(approved.data.routePoints, 0);
  const transport = transportOptions([vehicleProfile, vehicleEdit ?? vehicleProfile], truck);
  const options = mode === 'escort' ? escortVehicle : transport;
  const isRouted = options.totalWeightT <= MAX_ROUTED_WEIGHT_T;
  const isLocated = access !== null && allowsGuidance(access);
  const failure = point.error ?? navigate.error;
  // The cover's start is where the load is taken up.
  const label = (partId === defaultPart(parts).id && permit.startAddress) || t('startOfRoute');

  const footer = (
    <>
      {blocker && <Notice tone="warning" text={t(`drive:depart.blocked.${blocker}`)} />}
      {failure && <Notice tone="danger" text={errorText(failure)} />}
      <ResumeButton />
      {isRouted && (
        <Button
          icon="navigate"
          label={t('start')}
          disabled={!isLocated || blocker === 'otherTrip'}
          busy={navigate.isPending}
          onPress={() => navigate.mutate({ label, to, trip: { permitId, partId, mode } })}
        />
      )}
      {(!isRouted || navigate.error) && (
        <Button
          icon="compass"
          variant={isRouted ? 'secondary' : 'primary'}
          label={t('goByDirection')}
          disabled={!isLocated || blocker !== null}
          busy={point.isPending}
          onPress={() => point.mutate()}
        />
      )}
    </>
  );

  return (
    <Screen {...frame} eyebrow={permit.title} footer={footer}>
      <PartToDrive
        details={details}
        onChange={(chosen) => {
          navigate.reset();
          choosePart(chosen);
        }}
      />
      <ListCard>
        <ListRow icon="flag" title={label} subtitle={t('handover')} />
        {isLocated && <StartPointer start={to} />}
      </ListCard>
      {isRouted ? (
        <Notice tone="neutral" title={t('notApproved')} text={t('signsFirst')} />
      ) : (
        <Notice tone="warning" title={t('overWeight.title')} text={t('overWeight.toStart')} />
      )}
      <Section title={t('drive:depart.mode')}>
        <ModeChoice
          value={mode}
          onChange={(chosen) => {
            navigate.reset();
            setMode(chosen);
          }}
        />
        <ListCard>
          {mode === 'escort' ? (
            <EscortVehicleRow />
          ) : (
            <VehicleRow icon="cube" title={t('transportVehicle')} vehicle={transport} />
          )}
        </ListCard>
        {isRouted && mode === 'transport' && (
          <Card>
            <AvoidToggles value={truck} onChange={(avoiding) => change({ truck: avoiding })} />
          </Card>
        )}
      </Section>
      {(blocker === 'notOffline' || blocker === 'outdated') && <OfflineCard permitId={permitId} />}
      {(access === 'denied' || access === 'off') && (
        <LocationDialog access={access} onRetry={askAgain} onClose={goBack} />
      )}
    </Screen>
  );
}
