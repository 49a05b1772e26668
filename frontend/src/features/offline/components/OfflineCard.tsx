import { useTranslation } from 'react-i18next';
import { Button, Card, IconChip, Notice, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { downloadForOffline } from '@/data/offline/download.service';
import { bytesOf, selectIsOfflineReady, selectOfflineCopy } from '@/data/offline/selectors';
import { useErrorText, useFormat } from '@/i18n';
import { AppError } from '@/lib/failure';
import { useAppSelector } from '@/store';
import { useMayBeCleared } from '../hooks/use-may-be-cleared';

/** Download for offline, for a released permit: its button, its progress and its result. */
export function OfflineCard({ permitId }: { permitId: string }) {
  const { t } = useTranslation(['offline', 'browser']);
  const format = useFormat();
  const errorText = useErrorText();
  const copy = useAppSelector((state) => selectOfflineCopy(state, permitId));
  const isReady = useAppSelector((state) => selectIsOfflineReady(state, permitId));
  const transfer = useAppSelector((state) => state.transfers[permitId]);
  const mayBeCleared = useMayBeCleared(isReady);
  const isBusy = !isReady && transfer !== undefined && transfer.phase !== 'failed';
  const state = isReady ? 'ready' : isBusy ? 'loading' : copy ? 'outdated' : 'missing';
  const progress = transfer?.phase === 'loading' ? transfer : undefined;

  const detail = progress
    ? t('progress', {
        done: format.bytes(progress.doneBytes),
        total: format.bytes(progress.totalBytes),
      })
    : t(`${state}.text`, { size: format.bytes(bytesOf(copy ? [copy] : [])) });
  const uncovered = copy?.uncovered.map(({ partId, fromM, toM }) => {
    const stretch = `${format.distance(fromM)} – ${format.distance(toM)}`;
    const label = copy.parts.find(({ id }) => id === partId)?.label;
    return copy.parts.length > 1 ? `${stretch} (${label})` : stretch;
  });

  return (
    <Card>
      <Row>
        <IconChip
          name={isReady ? 'checkmark-circle' : 'cloud-download-outline'}
          tone={isReady ? 'success' : copy ? 'warning' : 'accent'}
        />
        <Stack grow gap="xs">
          <Text variant="strong">{t(`${state}.title`)}</Text>
          <Text variant="small" tone="neutral">
            {detail}
          </Text>
        </Stack>
      </Row>
      {isBusy && (
        <ProgressBar
          label={t('loading.title')}
          share={progress ? progress.doneBytes / progress.totalBytes : 0}
        />
      )}
      {!isReady && transfer?.phase === 'failed' && (
        <Notice tone="danger" title={t('failed')} text={errorText(new AppError(transfer.code))} />
      )}
      {uncovered?.length ? (
        <Notice tone="warning" text={t('uncovered', { parts: uncovered.join('; ') })} />
      ) : null}
      {isReady && mayBeCleared && <Notice tone="neutral" text={t('browser:mayBeCleared')} />}
      {!isReady && !isBusy && (
        <Button
          icon="download-outline"
          label={t('download')}
          onPress={() => void downloadForOffline(permitId)}
        />
      )}
    </Card>
  );
}
