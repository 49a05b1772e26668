import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@otn/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Dialog, FormField } from '@/components/ui';
import { changePassword } from '../api/office.api';
import { useChange } from '../hooks/use-office-data';
import { ErrorNotice } from './Loaded';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('office');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const saving = useChange(changePassword);
  const submit = handleSubmit((values) => saving.mutate(values));
  if (saving.isSuccess) {
    return (
      <Dialog title={t('password.changed')} text={t('password.changedText')} onClose={onClose} />
    );
  }
  const field = { control, secureTextEntry: true, onSubmitEditing: () => submit() };
  return (
    <ConfirmDialog
      title={t('password.change')}
      confirmLabel={t('save')}
      busy={saving.isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField
        {...field}
        autoFocus
        name="currentPassword"
        label={t('password.current')}
        autoComplete="current-password"
      />
      <FormField
        {...field}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint')}
        autoComplete="new-password"
      />
      <ErrorNotice error={saving.error} />
    </ConfirmDialog>
  );
}
