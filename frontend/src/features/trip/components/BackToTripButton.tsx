import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

export function BackToTripButton() {
  const { t } = useTranslation('drive');
  return (
    <Button icon="navigate" label={t('backToTrip')} onPress={() => router.dismissTo('/drive')} />
  );
}
