import { zodResolver } from '@hookform/resolvers/zod';
import { newUserSchema, type IssuedAccount, type NewUser, type User } from '@otn/domain';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choice, ConfirmDialog, FormField } from '@/components/ui';
import { changeUser, createUser } from '../api/office.api';
import { useChange } from '../hooks/use-office-data';
import { ErrorNotice } from './Loaded';

interface UserDialogProps {
  /** Without one, a user is added. */
  user?: User;
  onIssued: (account: IssuedAccount) => void;
  onClose: () => void;
}

export function UserDialog({ user, onIssued, onClose }: UserDialogProps) {
  const { t } = useTranslation('office');
  const { control, handleSubmit } = useForm<NewUser>({
    resolver: zodResolver(newUserSchema),
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      role: user?.role === 'dispatcher' ? 'dispatcher' : 'driver',
    },
  });
  const { field: role } = useController({ control, name: 'role' });
  const saving = useChange((values: NewUser) =>
    user ? changeUser(user.id, values).then(onClose) : createUser(values).then(onIssued),
  );
  const submit = handleSubmit((values) => saving.mutate(values));
  const field = { control, onSubmitEditing: () => submit() };
  return (
    <ConfirmDialog
      title={t(user ? 'users.edit' : 'users.add')}
      confirmLabel={t('save')}
      busy={saving.isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField {...field} autoFocus name="name" label={t('users.name')} />
      <FormField {...field} name="email" label={t('users.email')} inputMode="email" />
      <Choice
        label={t('users.role')}
        options={newUserSchema.shape.role.options.map((value) => ({
          value,
          label: t(`roles.${value}`),
        }))}
        value={role.value}
        onChange={role.onChange}
      />
      <ErrorNotice error={saving.error} />
    </ConfirmDialog>
  );
}
