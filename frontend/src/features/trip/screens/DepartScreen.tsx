import type { TripMode } from '@otn/domain';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  goBack,
  ListCard,
  Loading,
  Notice,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { OfflineCard } from '@/features/offline/components/OfflineCard';
import { useApprovedRoute } from '@/features/permits';
import { useErrorText, useFormat } from '@/i18n';
import { useNow } from '@/lib/use-now';
import { allowsGuidance } from '@/runtime/positions/location-access';
import { selectStartBlocker } from '@/runtime/trip/trips';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { useLayout } from '@/theme';
import { BackToTripButton } from '../components/BackToTripButton';
import { Briefing } from '../components/Briefing';
import { Check } from '../components/Check';
import { CoDriverCheck } from '../components/CoDriverCheck';
import { BatteryCheck, LocationCheck, NoticesCheck } from '../components/DeviceChecks';
import { DrivingTimeCheck } from '../components/DrivingTimeCheck';
import { LocationDialog } from '../components/LocationDialog';
import { ModeChoice } from '../components/ModeChoice';
import { PartToDrive } from '../components/PartToDrive';
import { SoundCheck, VoicesCheck } from '../components/VoiceChecks';
import { useMayNotify } from '../hooks/use-device';
import { useLocationAccess } from '../hooks/use-location-access';
import { usePartToDrive } from '../hooks/use-part-to-drive';
import { useStartTrip } from '../hooks/use-start-trip';

export function DepartScreen({ permitId, part }: { permitId: string; part?: string }) {
  const { t } = useTranslation('drive');
  const { validity } = useFormat();
  const { fitsColumns } = useLayout();
  const errorText = useErrorText();
  const { details, error, retry, choosePart } = usePartToDrive(permitId, part);
  const route = useApprovedRoute(permitId, details?.partId).data;
  const conditions = route?.conditions ?? [];
  const nowMs = useNow();
  const blocker = useAppSelector((state) => selectStartBlocker(state, permitId, nowMs));
  const isRunning = useAppSelector((state) => selectRunningTrip(state)?.permitId === permitId);
  const escortByDefault = useAppSelector((state) => state.settings.escortByDefault);
  const [mode, setMode] = useState<TripMode>(escortByDefault ? 'escort' : 'transport');
  const [briefed, setBriefed] = useState<Record<string, string>>({});
  const { access, askAgain } = useLocationAccess();
  const { data: mayNotify } = useMayNotify();
  const start = useStartTrip(permitId, mode, { partId: details?.partId, briefed });

  if (isRunning) return <Redirect href="/drive" />;

  const frame = { narrow: true, title: t('depart.title'), onBack: goBack };
  if (!details) {
    return (
      <Screen {...frame}>
        {error ? <ErrorState error={error} onRetry={retry} /> : <Loading />}
      </Screen>
    );
  }

  const { permit } = details;
  const general = conditions.filter((condition) => condition.general);
  const hasColumns = fitsColumns && general.length > 0;
  const needsDownload = blocker === 'notOffline' || blocker === 'outdated';
  const isInvalid = blocker !== null && blocker !== 'otherTrip' && !needsDownload;
  const footer = (
    <>
      {blocker && <Notice tone="danger" text={t(`depart.blocked.${blocker}`)} />}
      {start.error && <Notice tone="danger" text={errorText(start.error)} />}
      {blocker === 'otherTrip' ? (
        <BackToTripButton />
      ) : (
        <Button
          icon="navigate"
          label={t('depart.go')}
          disabled={blocker !== null || !access || !allowsGuidance(access)}
          busy={start.isPending}
          onPress={() => start.mutate()}
        />
      )}
    </>
  );

  return (
    <Screen {...frame} narrow={!hasColumns} eyebrow={permit.title} footer={footer}>
      <Stack gap="xl" style={hasColumns && { flexDirection: 'row' }}>
        <Stack gap="lg" grow={hasColumns}>
          {needsDownload && <OfflineCard permitId={permitId} />}
          <PartToDrive details={details} onChange={choosePart} />
          <Section title={t('depart.mode')}>
            <ModeChoice value={mode} onChange={setMode} />
            {mode === 'escort' && (
              <Text variant="small" tone="neutral">
                {t('depart.escortHint')}
              </Text>
            )}
          </Section>
          <Section title={t('depart.checks')}>
            <ListCard>
              {route && !isInvalid && (
                <DrivingTimeCheck route={route} timeZone={permit.timeZone} nowMs={nowMs} />
              )}
              <CoDriverCheck details={details} conditions={conditions} />
              <SoundCheck conditions={conditions} />
              <VoicesCheck conditions={conditions} />
              <LocationCheck access={access} onChanged={askAgain} />
              {mayNotify === false && <NoticesCheck />}
              <BatteryCheck />
              <Check
                icon="calendar"
                title={t('depart.validity')}
                text={validity(permit)}
                result={isInvalid ? 'blocked' : 'ready'}
              />
              {!isInvalid && (
                <Check
                  icon="cloud-download"
                  title={t('depart.offline.title')}
                  text={t(needsDownload ? 'depart.offline.missing' : 'depart.offline.ready')}
                  result={needsDownload ? 'blocked' : 'ready'}
                />
              )}
            </ListCard>
          </Section>
        </Stack>
        {general.length > 0 && (
          <Stack grow={hasColumns}>
            <Briefing
              key={details.partId}
              conditions={general}
              heardIds={Object.keys(briefed)}
              onHeard={(id) =>
                setBriefed((heard) => ({ ...heard, [id]: new Date().toISOString() }))
              }
            />
          </Stack>
        )}
      </Stack>
      {(access === 'denied' || access === 'off') && (
        <LocationDialog access={access} onRetry={askAgain} onClose={goBack} />
      )}
    </Screen>
  );
}
