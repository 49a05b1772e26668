import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, goBack, Loading, Screen } from '@/components/ui';
import { selectOfflineCopy } from '@/data/offline';
import { selectVehicleLengthM } from '@/data/permits';
import { useApprovedRoute, usePermitDetails } from '@/features/permits';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { Simulation } from '../components/Simulation';

export function SimulationScreen({ permitId, part }: { permitId: string; part?: string }) {
  const { t } = useTranslation('drive');
  const { details, error: detailsError, retry } = usePermitDetails(permitId, part);
  const { data: route, error, refetch } = useApprovedRoute(permitId, details?.partId);
  const corridorPath = useAppSelector((state) => selectOfflineCopy(state, permitId)?.corridorPath);
  const vehicleLengthM = useAppSelector((state) => selectVehicleLengthM(state, permitId, part));
  // A simulated announcement could be taken for a real one.
  const isDriving = useAppSelector((state) => selectRunningTrip(state) !== null);

  if (!isDriving && details && route && route.routePoints.length > 1) {
    return (
      <Simulation
        plan={route}
        vehicleLengthM={vehicleLengthM}
        corridorPath={corridorPath}
        onClose={goBack}
      />
    );
  }
  const failure = details ? error : detailsError;
  const obstacle = isDriving ? 'driving' : details?.permit.revision === 0 ? 'noRoute' : null;
  return (
    <Screen title={t('simulation.title')} onBack={goBack}>
      {obstacle && <EmptyState icon="map" title={t(`simulation.${obstacle}`)} />}
      {!obstacle &&
        (failure ? (
          <ErrorState error={failure} onRetry={details ? refetch : retry} />
        ) : (
          <Loading />
        ))}
    </Screen>
  );
}
