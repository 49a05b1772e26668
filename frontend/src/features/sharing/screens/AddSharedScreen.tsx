import { zodResolver } from '@hookform/resolvers/zod';
import { formatPermitId, normalisePermitId, redemptionSchema, SHARE_CODE } from '@otn/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormField, goBack, Notice, Screen, Text } from '@/components/ui';
import { useErrorText, useValidationText } from '@/i18n';
import { failureOf } from '@/lib/failure';
import { CodeField } from '../components/CodeField';
import { useRedemption } from '../hooks/use-redemption';
import { pastedShare } from '../pasted-share';

type Params = {
  permitId?: string;
  code?: string;
  /** How the scanner ended. A link from elsewhere only fills in the form. */
  scan?: 'read' | 'noCamera';
};

export function AddSharedScreen() {
  const params = useLocalSearchParams<Params>();
  return <RedemptionForm key={`${params.permitId} ${params.code}`} {...params} />;
}

function RedemptionForm({ permitId = '', code = '', scan }: Params) {
  const { t } = useTranslation('sharing');
  const errorText = useErrorText();
  const validationText = useValidationText();
  const { redemption, lockedMinutes } = useRedemption();
  const isLocked = lockedMinutes > 0;
  const { control, formState, handleSubmit, clearErrors, reset, setError, setValue } = useForm({
    resolver: zodResolver(redemptionSchema),
    defaultValues: { permitId: formatPermitId(String(permitId)), code: String(code) },
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  function fillBoth(text: string) {
    const share = pastedShare(text);
    if (share) reset({ ...share, permitId: formatPermitId(normalisePermitId(share.permitId)) });
    return share !== null;
  }
  function typeCode(text: string) {
    if (fillBoth(text)) return;
    const digits = text.replace(/\D/g, '');
    // A longer one is not cut short, since a wrong guess counts towards the lock.
    if (digits.length > SHARE_CODE.digits) return setError('code', { message: 'shareCode' });
    clearErrors('code');
    setValue('code', digits);
  }

  const submit = handleSubmit((values) => {
    if (isLocked || redemption.isPending) return;
    redemption.mutate(values, { onSuccess: () => router.dismissTo('/') });
  });
  const isScanUnsent = useRef(scan === 'read');
  useEffect(() => {
    if (isScanUnsent.current) void submit();
    isScanUnsent.current = false;
  }, [submit]);

  const failure = redemption.error && failureOf(redemption.error).code;

  return (
    <Screen narrow title={t('add.title')} onBack={goBack}>
      {scan === 'noCamera' && <Notice icon="camera-outline" text={t('add.noCamera')} />}
      <Text tone="neutral">{t('add.text')}</Text>
      <Card>
        <FormField
          control={control}
          name="permitId"
          label={t('permitId')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          readOnly={isLocked}
          onChangeText={(text) =>
            fillBoth(text) || setValue('permitId', text, { shouldValidate: formState.isSubmitted })
          }
          onSubmitEditing={() => submit()}
        />
        <CodeField
          value={field.value}
          onChange={typeCode}
          onSubmit={() => submit()}
          error={validationText(fieldState.error?.message)}
          disabled={isLocked}
        />
      </Card>
      {isLocked ? (
        <Notice
          tone="danger"
          icon="lock-closed"
          title={t('locked.title')}
          text={t('locked.text', { count: lockedMinutes })}
        />
      ) : (
        failure &&
        failure !== 'locked' && <Notice tone="danger" text={errorText(redemption.error)} />
      )}
      <Button
        label={t('add.submit')}
        disabled={isLocked}
        busy={redemption.isPending}
        onPress={() => submit()}
      />
    </Screen>
  );
}
