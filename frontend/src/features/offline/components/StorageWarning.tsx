import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui';
import { useAppSelector } from '@/store';

/** Under every screen for as long as the device cannot write the app's state. */
export function StorageWarning() {
  const { t } = useTranslation('offline');
  const isFailing = useAppSelector((state) => state.storage.isFailing);
  if (!isFailing) return null;
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']}>
      <Notice tone="danger" text={t('notSaving')} />
    </SafeAreaView>
  );
}
