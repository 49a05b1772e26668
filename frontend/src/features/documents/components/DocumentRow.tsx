import type { PermitDocument } from '@otn/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, ListRow, Row } from '@/components/ui';
import { useFormat } from '@/i18n';
import { PDF } from '../services/pick';

interface DocumentRowProps {
  document: PermitDocument;
  isLocked: boolean;
  onDelete: () => void;
}

export function DocumentRow({ document, isLocked, onDelete }: DocumentRowProps) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { id, permitId, kind, fileName, mimeType, sizeBytes, superseded, personal } = document;
  const isWaiting = document.remoteRef === '';
  const type = mimeType.slice(mimeType.indexOf('/') + 1).toUpperCase();

  return (
    <ListRow
      icon={mimeType === PDF ? 'document-text' : 'image'}
      tone={superseded ? 'neutral' : 'accent'}
      title={fileName}
      subtitle={[t(`kind.${kind}`), type, format.bytes(sizeBytes)].join(' · ')}
      onPress={() => router.push(`/permits/${permitId}/document/${id}`)}
      trailing={
        <IconButton
          icon="trash-outline"
          tone="neutral"
          label={t('remove.action', { name: fileName })}
          onPress={onDelete}
        />
      }
    >
      {(isLocked || superseded || isWaiting || personal) && (
        <Row wrap gap="xs">
          {superseded && <Badge tone="warning" icon="time" label={t('superseded')} />}
          {isLocked && <Badge tone="accent" icon="lock-closed" label={t('protected')} />}
          {isWaiting && <Badge icon="cloud-upload-outline" label={t('waiting')} />}
          {personal && <Badge icon="person" label={t('personal')} />}
        </Row>
      )}
    </ListRow>
  );
}
