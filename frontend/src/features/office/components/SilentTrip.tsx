import type { TripOverview } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useNow } from '@/lib/use-now';
import { closeTrip } from '../api/office.api';
import { ChangeDialog } from './ChangeDialog';
import { isSilent } from './TripList';

/** A trip whose device has stopped reporting would stay on the road for ever. */
export function SilentTrip({ trip }: { trip: TripOverview }) {
  const { t } = useTranslation('office');
  const nowMs = useNow();
  const [isAsking, setAsking] = useState(false);
  if (!isSilent(trip, nowMs)) return null;
  return (
    <Notice tone="warning" title={t('trips.silent')} text={t('trips.silentText')}>
      <Button
        compact
        variant="secondary"
        label={t('trips.close')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ChangeDialog
          title={t('trips.closeTitle')}
          text={t('trips.closeText')}
          confirmLabel={t('trips.close')}
          change={() => closeTrip(trip.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
