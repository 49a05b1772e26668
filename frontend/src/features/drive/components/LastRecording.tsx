import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Section, Text } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useAppSelector } from '@/store';
import { selectLatestTrip, type StoredTrip } from '@/store/slices/trip.slice';
import { useExportRecording, useHasRecording } from '../hooks/use-recording';

function RecordingOf({ trip }: { trip: StoredTrip }) {
  const { t } = useTranslation('warnings');
  const errorText = useErrorText();
  const exporting = useExportRecording(trip);
  if (!useHasRecording(trip.id)) return null;
  return (
    <Section title={t('recording.title')}>
      <Card>
        <Text variant="small" tone="neutral">
          {t('recording.text')}
        </Text>
        {exporting.error && <Notice tone="danger" text={errorText(exporting.error)} />}
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('recording.export')}
          busy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </Card>
    </Section>
  );
}

/** The way to send in a drive on which guidance went wrong. */
export function LastRecording() {
  const trip = useAppSelector(selectLatestTrip);
  return trip && <RecordingOf trip={trip} />;
}
