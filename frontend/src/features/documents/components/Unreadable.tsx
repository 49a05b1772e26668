import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';

export function Unreadable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['documents', 'common']);
  return (
    <EmptyState
      icon="alert-circle"
      tone="warning"
      title={t('viewer.failed')}
      text={t('viewer.unreadable')}
    >
      <Button variant="secondary" label={t('common:retry')} onPress={onRetry} />
    </EmptyState>
  );
}
