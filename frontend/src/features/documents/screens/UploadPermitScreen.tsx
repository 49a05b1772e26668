import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  goBack,
  Notice,
  ProgressBar,
  Screen,
  Text,
} from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useUploadPermit } from '../hooks/use-upload-permit';

export function UploadPermitScreen() {
  const { t } = useTranslation('documents');
  const errorText = useErrorText();
  const [progress, setProgress] = useState<{ name: string; share: number }>();
  const upload = useUploadPermit(setProgress);
  const choose = () =>
    upload.mutate(undefined, {
      onSuccess: (permit) => permit && router.replace(`/permits/${permit.id}`),
    });

  return (
    <Screen narrow title={t('upload.title')} onBack={goBack}>
      <Card>
        <EmptyState icon="cloud-upload" title={t('upload.heading')} text={t('upload.text')}>
          {upload.error && <Notice tone="danger" text={errorText(upload.error)} />}
          {progress ? (
            <>
              <Text variant="small" tone="neutral" centred>
                {t('upload.sending', progress)}
              </Text>
              <ProgressBar share={progress.share} label={t('upload.sending', progress)} />
            </>
          ) : (
            <Button icon="document-attach-outline" label={t('upload.choose')} onPress={choose} />
          )}
        </EmptyState>
      </Card>
    </Screen>
  );
}
