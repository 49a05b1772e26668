import type { Permit } from '@otn/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack } from '@/components/ui';
import { selectIsOfflineReady } from '@/data/offline';
import { BackToTripButton } from '@/features/trip/components/BackToTripButton';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';

/** Start trip is never disabled: the departure screen says what stands in its way. */
export function TripActions({ permit }: { permit: Permit }) {
  const { t } = useTranslation('permit');
  const isDriving = useAppSelector((state) => selectRunningTrip(state)?.permitId === permit.id);
  const isOfflineReady = useAppSelector((state) => selectIsOfflineReady(state, permit.id));

  if (isDriving) return <BackToTripButton />;
  return (
    <Stack>
      <Button
        variant={isOfflineReady ? 'primary' : 'soft'}
        icon="navigate"
        label={t('actions.start')}
        onPress={() => router.push(`/permits/${permit.id}/depart`)}
      />
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="play-outline"
          label={t('actions.simulate')}
          onPress={() => router.push(`/permits/${permit.id}/simulate`)}
          style={styles.half}
        />
        <Button
          compact
          variant="secondary"
          icon="flag-outline"
          label={t('actions.toStart')}
          onPress={() => router.push(`/permits/${permit.id}/to-start`)}
          style={styles.half}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
