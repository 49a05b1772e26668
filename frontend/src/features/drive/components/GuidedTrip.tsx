import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectOfflineCopy } from '@/data/offline';
import { useDrivenPart } from '@/features/trip/hooks/use-driven-part';
import type { PermitTrip } from '@/runtime/trip/permit-trip';
import { useAppSelector } from '@/store';
import type { StoredTrip } from '@/store/slices/trip.slice';
import { useCompanions } from '../hooks/use-companions';
import { BrowserBanners } from './BrowserBanners';
import { CallDispatcher } from './CallDispatcher';
import { ConvoyRows, NoTransport, TransportBanner } from './ConvoyRows';
import { CutOffBanner } from './CutOffBanner';
import { DriveLayout } from './DriveLayout';
import { ArrivalRow, TimeBanner } from './DrivingTimes';
import { LocationBanner } from './LocationBanner';
import { PermitBanners } from './PermitBanners';
import { TripControls } from './TripControls';

/** A permit's trip that this window guides. */
export function GuidedTrip({ trip, stored }: { trip: PermitTrip; stored: StoredTrip }) {
  const { t } = useTranslation('drive');
  const { permitId, revision, mode } = stored;
  const corridorPath = useAppSelector(
    (state) => selectOfflineCopy(state, permitId, revision)?.corridorPath,
  );
  const part = useDrivenPart(stored);
  const known = useCompanions(trip.convoy);
  const companions = known?.length ? known : undefined;
  const [isOverview, setOverview] = useState(false);
  if (isOverview && !companions) setOverview(false);

  return (
    <DriveLayout
      scene={trip.guidance.scene}
      corridorPath={corridorPath}
      companions={companions}
      follow={!isOverview}
      label={[mode === 'escort' && t('mode.escort'), part].filter(Boolean).join(' · ')}
      banners={
        <>
          <LocationBanner />
          <BrowserBanners />
          <PermitBanners trip={trip} stored={stored} />
          <CutOffBanner trip={trip} />
          <TimeBanner watch={trip.times} />
          {companions && <TransportBanner companions={companions} />}
        </>
      }
      help={<CallDispatcher permitId={permitId} />}
      controls={
        <>
          {companions && (
            <ConvoyRows companions={companions} isOverview={isOverview} onOverview={setOverview} />
          )}
          {mode === 'escort' && known?.length === 0 && <NoTransport />}
          <ArrivalRow watch={trip.times} />
          <TripControls guidance={trip.guidance} permitId={permitId} />
        </>
      }
    />
  );
}
