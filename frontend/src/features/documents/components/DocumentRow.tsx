import type { PermitDocument } from '@otn/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, ListRow, Row } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useAppSelector } from '@/store';
import { selectUpload } from '@/store/slices/outbox.slice';
import { PDF } from '../services/pick';

interface DocumentRowProps {
  document: PermitDocument;
  isLocked: boolean;
  /** The permit is another company's. */
  isReceived: boolean;
  onDelete: () => void;
}

export function DocumentRow({ document, isLocked, isReceived, onDelete }: DocumentRowProps) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { id, permitId, kind, fileName, mimeType, sizeBytes, superseded, personal } = document;
  const { revision, shared } = document;
  const upload = useAppSelector((state) => selectUpload(state, id));
  const isCompanys = kind === 'own' && !isReceived && !upload?.refusal;
  const edition = revision && t('revision', { revision });
  const type = mimeType.slice(mimeType.indexOf('/') + 1).toUpperCase();

  return (
    <ListRow
      icon={mimeType === PDF ? 'document-text' : 'image'}
      tone={superseded ? 'neutral' : 'accent'}
      title={fileName}
      subtitle={[t(`kind.${kind}`), edition, type, format.bytes(sizeBytes)]
        .filter(Boolean)
        .join(' · ')}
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
      {(isLocked || superseded || upload || personal || isCompanys) && (
        <Row wrap gap="xs">
          {superseded && <Badge tone="warning" icon="time" label={t('superseded')} />}
          {isLocked && <Badge tone="accent" icon="lock-closed" label={t('protected')} />}
          {upload && !upload.refusal && <Badge icon="cloud-upload-outline" label={t('waiting')} />}
          {upload?.refusal && <Badge tone="danger" icon="close" label={t('refused')} />}
          {isCompanys && <Badge icon="people" label={t(shared ? 'shared' : 'companyOnly')} />}
          {personal && <Badge icon="person" label={t('personal')} />}
        </Row>
      )}
    </ListRow>
  );
}
