import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { FormDialog } from '@/components/forms/FormDialog';
import { Notice } from '@/components/ui';
import { useSettings } from '@/store/use-settings';
import { draftOf, optionsOf, type OptionsDraft } from '../services/route-options';
import { RouteOptionsForm } from './RouteOptionsForm';
import { VehicleRow } from './VehicleRow';

/** Shows the escort's own vehicle, and opens its form. */
export function EscortVehicleRow() {
  const { t } = useTranslation(['settings', 'navigation']);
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
        <FormDialog
          title={t('escort.vehicle')}
          text={t('escort.vehicleHint')}
          isUnsaved={!shallowEqual(draft, draftOf(escortVehicle))}
          disabled={!options}
          onSave={save}
          onClose={close}
        >
          <RouteOptionsForm value={draft} onChange={setDraft} />
          {!options && <Notice tone="warning" text={t('navigation:incomplete')} />}
        </FormDialog>
      )}
    </>
  );
}
