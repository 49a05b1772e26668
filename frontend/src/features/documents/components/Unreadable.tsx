import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

export function Unreadable() {
  const { t } = useTranslation('documents');
  return (
    <EmptyState
      icon="alert-circle"
      tone="warning"
      title={t('viewer.failed')}
      text={t('viewer.unreadable')}
    />
  );
}
