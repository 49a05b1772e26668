import {
  DOCUMENT_KINDS,
  DOCUMENT_MARKS,
  isProtected,
  type PermitDetails,
  type PermitDocument,
} from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, EmptyState, ListCard, Notice, Stack } from '@/components/ui';
import { OutboxNotice } from '@/features/outbox/components/OutboxNotice';
import { useErrorText } from '@/i18n';
import { useNow } from '@/lib/use-now';
import { useSaveCopy } from '../hooks/use-documents';
import { AddDocumentDialog } from './AddDocumentDialog';
import { DeleteDocumentDialog } from './DeleteDocumentDialog';
import { DocumentRow } from './DocumentRow';

/** What the police ask for comes first, and what no longer counts comes last. */
const rankOf = ({ kind, superseded }: PermitDocument) =>
  superseded ? DOCUMENT_KINDS.length : DOCUMENT_KINDS.indexOf(kind);

export function DocumentList({ details: { permit, documents } }: { details: PermitDetails }) {
  const { t } = useTranslation('documents');
  const errorText = useErrorText();
  const nowMs = useNow();
  const [isAdding, setAdding] = useState(false);
  const [deleting, setDeleting] = useState<PermitDocument>();
  // A dispatcher who drives must not show a permit at a check that is still being prepared.
  const sorted = documents
    .filter(({ unreleased }) => !unreleased)
    .filter(({ kind, superseded }) => !(kind === 'transferRecord' && superseded))
    .sort((a, b) => rankOf(a) - rankOf(b) || b.addedAt.localeCompare(a.addedAt));
  const permitPdf = sorted.find(({ kind, superseded }) => kind === 'permit' && !superseded);
  const download = useSaveCopy();
  const stopDeleting = () => setDeleting(undefined);

  function refusalOf(document: PermitDocument) {
    // What has not been sent can still be taken back.
    if (document.remoteRef === '') return undefined;
    if (isProtected(document, permit, nowMs)) {
      const hint = DOCUMENT_MARKS[document.kind] ? ` ${t('remove.mistake')}` : '';
      return t('remove.refused') + hint;
    }
    return permit.shared && !document.personal ? t('remove.notYours') : undefined;
  }
  const refusal = deleting && refusalOf(deleting);

  return (
    <Stack gap="lg">
      <OutboxNotice permitId={permit.id} />
      {sorted.length === 0 ? (
        <EmptyState icon="folder" title={t('empty.title')} text={t('empty.text')} />
      ) : (
        <ListCard>
          {sorted.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              isReceived={permit.shared}
              isLocked={isProtected(document, permit, nowMs)}
              onDelete={() => setDeleting(document)}
            />
          ))}
        </ListCard>
      )}
      <Button variant="soft" icon="add" label={t('add.title')} onPress={() => setAdding(true)} />
      {permitPdf && (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('downloadPermit')}
          busy={download.isPending}
          onPress={() => download.mutate(permitPdf)}
        />
      )}
      {download.error && <Notice tone="danger" text={errorText(download.error)} />}
      {download.data && <Notice tone="success" text={t('downloaded')} />}
      {isAdding && <AddDocumentDialog permitId={permit.id} onClose={() => setAdding(false)} />}
      {refusal ? (
        <Dialog title={t('remove.refusedTitle')} text={refusal} onClose={stopDeleting} />
      ) : (
        deleting && <DeleteDocumentDialog document={deleting} onClose={stopDeleting} />
      )}
    </Stack>
  );
}
