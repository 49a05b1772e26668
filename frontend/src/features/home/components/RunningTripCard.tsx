import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { selectRunningTrip } from '@/features/trip/trip.slice';
import { useAppSelector } from '@/store';

export function RunningTripCard() {
  const { t } = useTranslation('home');
  const isOnTrip = useAppSelector((state) => !!selectRunningTrip(state));
  if (!isOnTrip) return null;
  return (
    <Button icon="navigate" label={t('backToTrip')} onPress={() => router.navigate('/drive')} />
  );
}
