import { confirmsName, type PermitDocument } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, Text, TextField } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useRemoveDocument } from '../hooks/use-documents';

interface DeleteDocumentDialogProps {
  document: PermitDocument;
  onClose: () => void;
}

export function DeleteDocumentDialog({ document, onClose }: DeleteDocumentDialogProps) {
  const { t } = useTranslation(['documents', 'common']);
  const errorText = useErrorText();
  const [typed, setTyped] = useState('');
  const [wasRefused, setRefused] = useState(false);
  const isConfirmed = confirmsName(typed, document.fileName);
  const remove = useRemoveDocument(document, typed, onClose);
  const confirm = () => (isConfirmed ? remove.mutate() : setRefused(true));

  return (
    <ConfirmDialog
      destructive
      title={t('remove.title')}
      text={t('remove.text')}
      confirmLabel={t('common:delete')}
      busy={remove.isPending}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Text variant="strong" centred selectable>
        {document.fileName}
      </Text>
      <TextField
        label={t('remove.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
        error={wasRefused && !isConfirmed ? t('remove.mismatch') : undefined}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {remove.error && <Notice tone="danger" text={errorText(remove.error)} />}
    </ConfirmDialog>
  );
}
