import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, ErrorState, Fact, Loading, Notice } from '@/components/ui';
import { selectOfflineCopy } from '@/data/offline';
import { selectPermit } from '@/data/permits';
import { CertificateButton } from '@/features/documents/components/CertificateButton';
import { OfflineCard } from '@/features/offline/components/OfflineCard';
import { useApprovedRoute } from '@/features/permits';
import { RevisionChanges } from '@/features/trip/components/RevisionChanges';
import { VehicleChanges } from '@/features/trip/components/VehicleChanges';
import { useRevisedVehicle } from '@/features/trip/hooks/use-revised-vehicle';
import { useFormat } from '@/i18n';
import { useObservable } from '@/lib/use-observable';
import type { PermitTrip } from '@/runtime/trip/permit-trip';
import { useAppSelector } from '@/store';
import type { StoredTrip } from '@/store/slices/trip.slice';
import { alarmOf } from '../alarm';
import { usePermitTrouble } from '../hooks/use-permit-trouble';
import { isStanding } from '../standstill';
import { Banner } from './Banner';
import { CallDispatcher } from './CallDispatcher';
import { JoinBanner } from './JoinBanner';
import { MissedBanner } from './MissedBanner';

interface Props {
  trip: PermitTrip;
  stored: StoredTrip;
}

function RevisionDialog({ trip, stored, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation(['drive', 'permit']);
  const { validity } = useFormat();
  const permit = useAppSelector((s) => selectPermit(s, stored.permitId))!;
  const { revision } = permit;
  const isStored = useAppSelector(
    (s) => selectOfflineCopy(s, stored.permitId)?.revision === revision,
  );
  const isGone = useAppSelector(
    (s) => !s.permits.details[stored.permitId]?.parts.some(({ id }) => id === stored.partId),
  );
  const {
    data: route,
    error,
    refetch,
  } = useApprovedRoute(stored.permitId, isGone ? undefined : stored.partId, revision);
  const vehicles = useRevisedVehicle(stored.permitId, stored.partId, stored.revision);
  return (
    <ConfirmDialog
      title={t('changes.title', { revision })}
      confirmLabel={t('changes.take')}
      disabled={!route || !isStored}
      onConfirm={() => {
        trip.takeRevision(revision, route!);
        onClose();
      }}
      onClose={onClose}
    >
      {!isStored && <OfflineCard permitId={stored.permitId} />}
      {route && <VehicleChanges {...vehicles} />}
      {route && <RevisionChanges before={trip.route} after={route} />}
      {isGone && <Notice tone="danger" text={t('permit:parts.gone')} />}
      {!route && !isGone && (error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />)}
      <Fact label={t('depart.validity')} value={validity(permit)} />
    </ConfirmDialog>
  );
}

/** What a permit trip asks of its driver: a changed permit, a place to join, the briefing. */
export function PermitBanners({ trip, stored }: Props) {
  const { t } = useTranslation('drive');
  const { view } = useObservable(trip.guidance.scene);
  const { joinAtM, paused, chainageM } = view;
  const trouble = usePermitTrouble(stored);
  const [showsChanges, setShowsChanges] = useState(false);
  // Driving on takes the dialog off the screen without a touch.
  if (showsChanges && !isStanding(view)) setShowsChanges(false);
  const offersBriefing =
    (paused || chainageM < (stored.briefingUntilM ?? -1)) &&
    trip.route.conditions.some(({ general }) => general);

  return (
    <>
      {trouble && (
        <Banner tone="danger" icon="document-text" title={t(trouble)} text={t('stopSafely')}>
          {trouble === 'permitChanged' && isStanding(view) && (
            <Button
              variant="secondary"
              label={t('changes.see')}
              onPress={() => setShowsChanges(true)}
            />
          )}
          {!alarmOf(view) && <CallDispatcher permitId={stored.permitId} />}
        </Banner>
      )}
      {joinAtM !== null && (
        <JoinBanner atM={joinAtM} onJoin={() => trip.guidance.command('joinHere')} />
      )}
      <MissedBanner
        events={stored.events}
        conditions={trip.route.conditions}
        chainageM={chainageM}
      />
      {offersBriefing && (
        <Button
          variant="secondary"
          icon="play"
          label={t('briefing.play')}
          onPress={() => trip.brief()}
        />
      )}
      {isStanding(view) && <CertificateButton permitId={stored.permitId} />}
      {showsChanges && (
        <RevisionDialog trip={trip} stored={stored} onClose={() => setShowsChanges(false)} />
      )}
    </>
  );
}
