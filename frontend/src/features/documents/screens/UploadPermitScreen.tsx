import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, goBack, Notice, Screen } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { ReadingStatus } from '../components/ReadingStatus';
import { useUploadPermit } from '../hooks/use-upload-permit';

export function UploadPermitScreen() {
  const { t } = useTranslation('documents');
  const errorText = useErrorText();
  const { upload, status } = useUploadPermit();
  const choose = () =>
    upload.mutate(undefined, {
      onSuccess: (permit) => permit && router.replace(`/permits/${permit.id}`),
    });

  return (
    <Screen narrow title={t('upload.title')} onBack={goBack}>
      <Card>
        <EmptyState icon="cloud-upload" title={t('upload.heading')} text={t('upload.text')}>
          {upload.error && <Notice tone="danger" text={errorText(upload.error)} />}
          {status ? (
            <ReadingStatus {...status} />
          ) : (
            <Button icon="document-attach-outline" label={t('upload.choose')} onPress={choose} />
          )}
        </EmptyState>
      </Card>
    </Screen>
  );
}
