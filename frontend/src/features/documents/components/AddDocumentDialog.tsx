import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choice, Dialog, Notice, Stack } from '@/components/ui';
import { selectPermit } from '@/data/permits';
import { useErrorText } from '@/i18n';
import { useAppSelector } from '@/store';
import { useAddDocument } from '../hooks/use-documents';
import { DOCUMENT_TYPES, pickFile, pickPhoto } from '../services/pick';

const KINDS = ['own', 'exemption70'] as const;
const pickDocument = () => pickFile(DOCUMENT_TYPES);

export function AddDocumentDialog({
  permitId,
  onClose,
}: {
  permitId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation('documents');
  const errorText = useErrorText();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('own');
  const isReceived = useAppSelector((state) => selectPermit(state, permitId)?.shared);
  const add = useAddDocument(permitId, kind, onClose);
  const source = (pick: typeof pickPhoto) => ({
    disabled: add.isPending,
    busy: add.isPending && add.variables === pick,
    onPress: () => add.mutate(pick),
  });

  return (
    <Dialog title={t('add.title')} onClose={onClose}>
      <Choice
        label={t('add.kind')}
        options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'own' && <Notice icon="eye-off" text={t(isReceived ? 'personal' : 'add.own')} />}
      {kind === 'exemption70' && <Notice icon="lock-closed" text={t('add.protected')} />}
      {add.error && <Notice tone="danger" text={errorText(add.error)} />}
      <Stack>
        <Button icon="document-attach-outline" label={t('add.file')} {...source(pickDocument)} />
        <Button
          variant="soft"
          icon="images-outline"
          label={t('add.photo')}
          {...source(pickPhoto)}
        />
      </Stack>
    </Dialog>
  );
}
