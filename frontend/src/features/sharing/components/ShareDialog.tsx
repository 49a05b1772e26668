import { useTranslation } from 'react-i18next';
import { Button, Dialog, ErrorState, Loading, Row, Text } from '@/components/ui';
import { useCopyShareCode, useNewShareCode } from '../hooks/use-share-code';
import { ShareCodeFacts } from './ShareCodeFacts';

export function ShareDialog({ permitId, onClose }: { permitId: string; onClose: () => void }) {
  const { t } = useTranslation(['sharing', 'common']);
  // One code for each opening: it must not change while it is being read out.
  const { data, error, refetch } = useNewShareCode(permitId);
  const copy = useCopyShareCode(permitId);

  const actions = (
    <Row wrap>
      <Button
        variant="secondary"
        label={t('common:close')}
        onPress={onClose}
        style={{ flexGrow: 1 }}
      />
      <Button
        variant="soft"
        icon={copy.data ? 'checkmark' : 'copy-outline'}
        label={t(copy.data ? 'share.copied' : 'share.copy')}
        disabled={!data}
        onPress={() => copy.mutate(data!)}
        style={{ flexGrow: 1 }}
      />
    </Row>
  );
  return (
    <Dialog title={t('share.title')} onClose={onClose} actions={actions}>
      {data ? (
        <>
          <ShareCodeFacts permitId={permitId} share={data} />
          <Text variant="small" tone="neutral">
            {t('share.text')}
          </Text>
        </>
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Loading />
      )}
    </Dialog>
  );
}
