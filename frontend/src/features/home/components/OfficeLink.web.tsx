import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAppSelector } from '@/store';

export function OfficeLink() {
  const { t } = useTranslation('home');
  const role = useAppSelector((state) => state.account.user?.role);
  // An operator has no permits.
  if (role === 'operator') return <Redirect href="/office" />;
  if (role !== 'dispatcher') return null;
  return (
    <Button
      compact
      icon="briefcase"
      label={t('office')}
      onPress={() => router.navigate('/office')}
    />
  );
}
