import type { TripMode } from '@otn/domain';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choice, goBack, ListCard, Notice, Screen, Section, Text } from '@/components/ui';
import { OfflineCard } from '@/features/offline';
import { useApprovedRoute, usePermitDetails } from '@/features/permits';
import { useErrorText, useFormat } from '@/i18n';
import { useNow } from '@/lib/use-now';
import { useAppSelector } from '@/store';
import { Briefing } from '../components/Briefing';
import { Check } from '../components/Check';
import { BatteryCheck, LocationCheck, SoundCheck, VoicesCheck } from '../components/DeviceChecks';
import { LocationDialog } from '../components/LocationDialog';
import { useLocationAccess } from '../hooks/use-location-access';
import { allowsGuidance } from '../services/location-access';
import { selectStartBlocker, startTrip } from '../services/trips';
import { selectRunningTrip } from '../trip.slice';

export function DepartScreen({ permitId }: { permitId: string }) {
  const { t } = useTranslation('drive');
  const { day } = useFormat();
  const errorText = useErrorText();
  const permit = usePermitDetails(permitId).details?.permit;
  const conditions = useApprovedRoute(permitId).data?.conditions ?? [];
  const nowMs = useNow();
  const blocker = useAppSelector((state) => selectStartBlocker(state, permitId, nowMs));
  const isRunning = useAppSelector((state) => selectRunningTrip(state)?.permitId === permitId);
  const escortByDefault = useAppSelector((state) => state.settings.escortByDefault);
  const [mode, setMode] = useState<TripMode>(escortByDefault ? 'escort' : 'transport');
  const [briefed, setBriefed] = useState<Record<string, string>>({});
  const { access, askAgain } = useLocationAccess();
  const start = useMutation({
    mutationFn: () => startTrip(permitId, mode, briefed),
  });

  if (isRunning) return <Redirect href="/drive" />;

  const general = conditions.filter((condition) => condition.general);
  const needsDownload = blocker === 'notOffline' || blocker === 'outdated';
  const isInvalid = blocker !== null && blocker !== 'otherTrip' && !needsDownload;
  const footer = (
    <>
      {blocker && <Notice tone="danger" text={t(`depart.blocked.${blocker}`)} />}
      {start.error && <Notice tone="danger" text={errorText(start.error)} />}
      {blocker === 'otherTrip' ? (
        <Button label={t('backToTrip')} onPress={() => router.dismissTo('/drive')} />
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
    <Screen
      narrow
      title={t('depart.title')}
      eyebrow={permit?.title}
      onBack={goBack}
      footer={footer}
    >
      {needsDownload && <OfflineCard permitId={permitId} />}
      <Section title={t('depart.mode')}>
        <Choice
          label={t('depart.mode')}
          value={mode}
          onChange={setMode}
          options={[
            { value: 'transport', label: t('mode.transport'), icon: 'cube' },
            { value: 'escort', label: t('mode.escort'), icon: 'car' },
          ]}
        />
        {mode === 'escort' && (
          <Text variant="small" tone="neutral">
            {t('depart.escortHint')}
          </Text>
        )}
      </Section>
      <Section title={t('depart.checks')}>
        <ListCard>
          <SoundCheck />
          <VoicesCheck languages={conditions.map(({ language }) => language)} />
          <LocationCheck access={access} onChanged={askAgain} />
          <BatteryCheck />
          <Check
            icon="calendar"
            title={t('depart.validity')}
            text={[permit?.validFrom, permit?.validTo].map((d) => (d ? day(d) : '')).join(' – ')}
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
      {general.length > 0 && (
        <Briefing
          conditions={general}
          heardIds={Object.keys(briefed)}
          onHeard={(id) => setBriefed((heard) => ({ ...heard, [id]: new Date().toISOString() }))}
        />
      )}
      {(access === 'denied' || access === 'off') && (
        <LocationDialog access={access} onRetry={askAgain} onClose={goBack} />
      )}
    </Screen>
  );
}
