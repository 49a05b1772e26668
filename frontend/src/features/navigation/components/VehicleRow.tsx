import type { RouteOptions } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, ListRow, Notice } from '@/components/ui';
import { useSettings } from '@/features/settings/hooks/use-settings';
import { useFormat } from '@/i18n';
import { draftOf, optionsOf, type OptionsDraft } from '../services/route-options';
import { RouteOptionsForm } from './RouteOptionsForm';

interface VehicleRowProps {
  title: string;
  icon: 'car' | 'cube';
  vehicle: RouteOptions;
  onPress?: () => void;
}

export function VehicleRow({ vehicle, ...row }: VehicleRowProps) {
  const { number, metres, tonnes } = useFormat();
  const { lengthM, widthM, heightM, totalWeightT } = vehicle;
  const size = `${number(lengthM, 2)} × ${number(widthM, 2)} × ${metres(heightM, 2)}`;
  return <ListRow {...row} subtitle={`${size} · ${tonnes(totalWeightT)}`} />;
}

/** Shows the escort's own vehicle, and opens its form. */
export function EscortVehicleRow() {
  const { t } = useTranslation(['settings', 'common', 'navigation']);
  const [{ escortVehicle }, change] = useSettings();
  const [draft, setDraft] = useState<OptionsDraft>();
  const options = draft && optionsOf(draft);
  const close = () => setDraft(undefined);
  const save = () => {
    change({ escortVehicle: options });
    close();
  };
  return (
    <>
      <VehicleRow
        icon="car"
        title={t('escort.vehicle')}
        vehicle={escortVehicle}
        onPress={() => setDraft(draftOf(escortVehicle))}
      />
      {draft && (
        <Dialog
          title={t('escort.vehicle')}
          text={t('escort.vehicleHint')}
          onClose={close}
          actions={
            <>
              <Button variant="secondary" label={t('common:cancel')} onPress={close} />
              <Button label={t('common:save')} disabled={!options} onPress={save} />
            </>
          }
        >
          <RouteOptionsForm value={draft} onChange={setDraft} />
          {!options && <Notice tone="warning" text={t('navigation:incomplete')} />}
        </Dialog>
      )}
    </>
  );
}
