import { documentSchema, type PermitDetails } from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { bodyOf } from '@/api/answers';
import { apiPathOf } from '@/api/client';
import { permitPath } from '@/api/permits.api';
import { upload } from '@/api/transfer';
import { Button, Row, Stack } from '@/components/ui';
import { DOCUMENT_TYPES, pickFile } from '@/features/documents/services/pick';
import { useChange } from '../hooks/use-office-data';
import { DownloadButton } from './DownloadButton';
import { ErrorNotice } from './Loaded';

async function addCertificate(permitId: string, revision: number) {
  const file = await pickFile(DOCUMENT_TYPES);
  if (!file) return;
  const { uri, mimeType, fileName } = file;
  const url = `${permitPath(permitId)}/documents/${randomUUID()}`;
  const params = { kind: 'certificate', revision, fileName };
  bodyOf(documentSchema, await upload({ method: 'put', url, params, uri, mimeType }));
}

/** A revision's transfer record and certificates. Only the newest revision takes another. */
export function Evidence({ details, revision }: { details: PermitDetails; revision: number }) {
  const { t } = useTranslation('documents');
  const { permit, documents } = details;
  const add = useChange(() => addCertificate(permit.id, revision));
  const isNewest = revision === permit.revision;
  const papers = documents.filter(
    (document) => document.revision === revision && !(isNewest && document.superseded),
  );
  return (
    <Stack gap="sm">
      <Row wrap gap="sm">
        {papers.map(({ id, kind, remoteRef, fileName }) => (
          <DownloadButton
            key={id}
            label={t(`kind.${kind}`)}
            path={apiPathOf(remoteRef)}
            fileName={fileName}
          />
        ))}
        {isNewest && (
          <Button
            compact
            variant="soft"
            icon="add"
            label={t('certificate.add')}
            busy={add.isPending}
            onPress={() => add.mutate()}
          />
        )}
      </Row>
      <ErrorNotice error={add.error} />
    </Stack>
  );
}
