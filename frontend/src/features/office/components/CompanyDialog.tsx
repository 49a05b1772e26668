import { zodResolver } from '@hookform/resolvers/zod';
import {
  companyChangeSchema,
  companySchema,
  DEFAULT_STORAGE_GB,
  newCompanySchema,
  parseDay,
  parseDecimal,
  type Company,
  type IssuedAccount,
} from '@otn/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ConfirmDialog, FormField } from '@/components/ui';
import { DayPicker } from '@/components/ui/DayPicker';
import { changeCompany, createCompany } from '../api/office.api';
import { useChange } from '../hooks/use-office-data';
import { ErrorNotice } from './Loaded';

/** Only an empty field means no subscription: a mistyped day must never end one. */
const typedEnd = z
  .string()
  .trim()
  .refine((typed) => !typed || parseDay(typed), 'day')
  .transform(parseDay);
const TYPED = {
  subscriptionEnd: typedEnd,
  storageGb: z
    .string()
    .transform((typed) => parseDecimal(typed))
    .pipe(companySchema.shape.storageGb),
};
const NEW = newCompanySchema.extend(TYPED);
const CHANGED = companyChangeSchema.extend({
  ...TYPED,
  dispatcherEmail: z.string(),
});

interface CompanyDialogProps {
  /** Without one, a company is added with its first dispatcher. */
  company?: Company;
  onIssued: (account: IssuedAccount) => void;
  onClose: () => void;
}

export function CompanyDialog({ company, onIssued, onClose }: CompanyDialogProps) {
  const { t } = useTranslation('office');
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(company ? CHANGED : NEW),
    defaultValues: {
      name: company?.name ?? '',
      subscriptionEnd: company?.subscriptionEnd ?? '',
      storageGb: String(company?.storageGb ?? DEFAULT_STORAGE_GB),
      dispatcherEmail: '',
    },
  });
  const lastDay = parseDay(useWatch({ control, name: 'subscriptionEnd' }));
  const saving = useChange(({ dispatcherEmail, ...change }: z.infer<typeof NEW>) =>
    company
      ? changeCompany(company.id, change).then(onClose)
      : createCompany({ ...change, dispatcherEmail }).then(({ account }) => onIssued(account)),
  );
  const submit = handleSubmit((values) => saving.mutate(values));
  const field = { control, onSubmitEditing: () => submit() };
  return (
    <ConfirmDialog
      title={t(company ? 'companies.edit' : 'companies.add')}
      confirmLabel={t('save')}
      busy={saving.isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField {...field} autoFocus name="name" label={t('users.name')} />
      <FormField
        {...field}
        name="subscriptionEnd"
        trailing={
          <DayPicker value={lastDay} onChange={(day) => setValue('subscriptionEnd', day)} />
        }
        label={t('subscription.lastDay')}
        hint={t('subscription.lastDayHint')}
      />
      <FormField {...field} name="storageGb" inputMode="decimal" label={t('companies.storage')} />
      {!company && (
        <FormField
          {...field}
          name="dispatcherEmail"
          label={t('companies.dispatcherEmail')}
          inputMode="email"
        />
      )}
      <ErrorNotice error={saving.error} />
    </ConfirmDialog>
  );
}
