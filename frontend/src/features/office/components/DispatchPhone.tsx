import { zodResolver } from '@hookform/resolvers/zod';
import { typedPhoneSchema, type Company } from '@otn/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, Card, FormField, Notice, Row, Text } from '@/components/ui';
import { setDispatchPhone } from '../api/office.api';
import { useChange } from '../hooks/use-office-data';
import { ErrorNotice } from './Loaded';

const formSchema = z.object({
  phone: z
    .string()
    .trim()
    .transform((typed) => typed || null)
    .pipe(typedPhoneSchema.nullable()),
});

/** The number behind Drive's call button. */
export function DispatchPhone({ company }: { company: Company }) {
  const { t } = useTranslation(['contacts', 'office']);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phone: company.dispatchPhone ?? '' },
  });
  const saving = useChange(setDispatchPhone, (saved) =>
    reset({ phone: saved.dispatchPhone ?? '' }),
  );
  const submit = handleSubmit(({ phone }) => saving.mutate(phone));
  return (
    <Card>
      <Text variant="small" tone="neutral">
        {t('dispatch.text')}
      </Text>
      <FormField
        control={control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={saving.error} />
      {saving.isSuccess && !formState.isDirty && (
        <Notice tone="success" text={t('dispatch.saved')} />
      )}
      <Row>
        <Button
          compact
          variant="secondary"
          label={t('dispatch.save')}
          disabled={!formState.isDirty}
          busy={saving.isPending}
          onPress={submit}
        />
      </Row>
    </Card>
  );
}
