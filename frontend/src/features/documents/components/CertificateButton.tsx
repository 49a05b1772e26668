import { certificateOf } from '@otn/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAppSelector } from '@/store';

/** Nothing where the permit has no certificate. */
export function CertificateButton({ permitId }: { permitId: string }) {
  const { t } = useTranslation('documents');
  const id = useAppSelector(
    ({ permits }) => certificateOf(permits.details[permitId]?.documents ?? [])?.id,
  );
  if (!id) return null;
  return (
    <Button
      variant="secondary"
      icon="ribbon-outline"
      label={t('certificate.show')}
      onPress={() => router.push(`/permits/${permitId}/document/${id}`)}
    />
  );
}
