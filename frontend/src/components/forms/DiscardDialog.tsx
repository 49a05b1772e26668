import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';

export function DiscardDialog(props: { onKeep: () => void; onDiscard: () => void }) {
  const { t } = useTranslation('permit');
  return (
    <ConfirmDialog
      destructive
      title={t('unsaved.title')}
      text={t('unsaved.text')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onConfirm={props.onDiscard}
      onClose={props.onKeep}
    />
  );
}
