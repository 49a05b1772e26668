import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

export function BackToTripButton({ variant }: { variant?: 'secondary' }) {
  const { t } = useTranslation('drive');
  return (
    <Button
      variant={variant}
      icon="navigate"
      label={t('backToTrip')}
      onPress={() => router.dismissTo('/drive')}
    />
  );
}
