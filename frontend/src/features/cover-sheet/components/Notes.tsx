import { notesEditSchema, type Permit } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsaved } from '@/components/forms/UnsavedGuard';
import { Button, Card, Notice, Section, TextField } from '@/components/ui';
import { useErrorText, useValidationText } from '@/i18n';
import { useSaveNotes } from '../hooks/use-save-notes';

export function Notes({ permit }: { permit: Permit }) {
  const { t } = useTranslation('permit');
  const errorText = useErrorText();
  const validationText = useValidationText();
  // `base` is what stood there when typing began, so that a colleague's change is noticed.
  const [edit, setEdit] = useState<{ value: string; base: string }>();
  const isUnsaved = edit !== undefined && edit.value !== permit.notes;
  const fault = edit && notesEditSchema.safeParse(edit).error?.issues[0]?.message;
  const save = useSaveNotes(permit, (value) =>
    setEdit((now) => (now && now.value !== value ? { ...now, base: value } : undefined)),
  );
  useUnsaved(isUnsaved);

  return (
    <Section title={t('cover.notes.label')}>
      <Card>
        <TextField
          multiline
          hideLabel
          label={t('cover.notes.label')}
          hint={t(permit.shared ? 'cover.notes.personal' : 'cover.notes.company')}
          error={validationText(fault)}
          value={edit?.value ?? permit.notes}
          onChangeText={(value) =>
            setEdit(
              value === permit.notes ? undefined : { value, base: edit?.base ?? permit.notes },
            )
          }
        />
        {isUnsaved && edit.base !== permit.notes && !save.isPending && (
          <Notice tone="warning" title={t('cover.notes.changed')} text={permit.notes || '–'} />
        )}
        {save.error && <Notice tone="danger" text={errorText(save.error)} />}
        {edit ? (
          <Button
            compact
            label={t('cover.notes.save')}
            disabled={!!fault}
            busy={save.isPending}
            onPress={() => save.mutate(edit.value)}
          />
        ) : (
          save.isSuccess && <Notice tone="success" text={t('cover.notes.saved')} />
        )}
      </Card>
    </Section>
  );
}
