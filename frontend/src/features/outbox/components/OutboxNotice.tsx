import { useTranslation } from 'react-i18next';
import { Notice, Stack } from '@/components/ui';
import { useAppSelector } from '@/store';
import { RefusedItem } from './RefusedItem';

/** What is still to be sent, and what the server refused: for one permit, or for all. */
export function OutboxNotice({ permitId }: { permitId?: string }) {
  const { t } = useTranslation('offline');
  const { records, edits } = useAppSelector((state) => state.outbox);
  const items = [...records, ...edits].filter((item) => !permitId || item.permitId === permitId);
  const refused = items.filter((item) => item.refusal);
  const count = items.length - refused.length;
  if (items.length === 0) return null;
  return (
    <Stack>
      {refused.map((item) => (
        <RefusedItem key={item.id} item={item} />
      ))}
      {count > 0 && (
        <Notice tone="neutral" icon="cloud-upload-outline" text={t('outbox.waiting', { count })} />
      )}
    </Stack>
  );
}
