import { zodResolver } from '@hookform/resolvers/zod';
import { contactSchema, LIMITS, typedPhoneSchema, type Contact } from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/forms/FormDialog';
import { Button, ConfirmDialog, FormField, Notice } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useChangeContact } from '../hooks/use-change-contact';

const typedContactSchema = contactSchema.extend({
  phone: typedPhoneSchema,
});

interface ContactDialogProps {
  permitId: string;
  /** Null for a new one. */
  contact: Contact | null;
  onClose: () => void;
}

export function ContactDialog({ permitId, contact, onClose }: ContactDialogProps) {
  const { t } = useTranslation(['contacts', 'common']);
  const errorText = useErrorText();
  const [isDeleting, setDeleting] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedContactSchema),
    defaultValues: contact ?? { id: randomUUID(), label: '', role: '', phone: '' },
  });
  const change = useChangeContact(permitId, contact, {
    onSuccess: onClose,
    onError: () => setDeleting(false),
  });
  const submit = handleSubmit((value) => change.mutate(value));
  const field = { control, maxLength: LIMITS.lineChars, onSubmitEditing: () => submit() };

  return (
    <FormDialog
      title={t(contact ? 'editTitle' : 'add')}
      isUnsaved={formState.isDirty}
      busy={change.isPending}
      onSave={submit}
      onClose={onClose}
    >
      <FormField
        {...field}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
      <FormField
        {...field}
        name="label"
        label={t('label')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField {...field} name="role" label={t('role')} hint={t('roleHint')} />
      {change.error && <Notice tone="danger" text={errorText(change.error)} />}
      {contact && (
        <Button
          compact
          variant="dangerOutline"
          label={t('delete')}
          onPress={() => setDeleting(true)}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          destructive
          title={t('deleteTitle')}
          text={t('deleteText')}
          confirmLabel={t('common:delete')}
          onConfirm={() => change.mutate(null)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormDialog>
  );
}
