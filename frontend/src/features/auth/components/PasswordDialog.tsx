import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@otn/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Dialog, FormField, Notice } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useChangePassword } from '../hooks/use-session';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const errorText = useErrorText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const saving = useChangePassword();
  const submit = handleSubmit((values) => saving.mutate(values));
  if (saving.isSuccess) {
    return (
      <Dialog
        title={t('passwordChange.changed')}
        text={t('passwordChange.changedText')}
        onClose={onClose}
      />
    );
  }
  const field = { control, secureTextEntry: true, onSubmitEditing: () => submit() };
  return (
    <ConfirmDialog
      title={t('passwordChange.change')}
      confirmLabel={t('common:save')}
      busy={saving.isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField
        {...field}
        autoFocus
        name="currentPassword"
        label={t('passwordChange.current')}
        autoComplete="current-password"
      />
      <FormField
        {...field}
        name="newPassword"
        label={t('passwordChange.new')}
        hint={t('passwordChange.hint')}
        autoComplete="new-password"
      />
      {saving.error && <Notice tone="danger" text={errorText(saving.error)} />}
    </ConfirmDialog>
  );
}
