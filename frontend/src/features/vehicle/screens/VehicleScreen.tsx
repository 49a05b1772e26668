import { vehicleProfileSchema, type DraftVehicle, type VehicleProfile } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsaved } from '@/components/forms/UnsavedGuard';
import { Button, EmptyState, Notice, Stack } from '@/components/ui';
import { OutboxNotice } from '@/features/outbox/components/OutboxNotice';
import { PermitTab } from '@/features/permit-detail/components/PermitTab';
import { useShownPermit } from '@/features/permit-detail/hooks/use-shown-permit';
import { useErrorText } from '@/i18n';
import { VehicleForm } from '../components/VehicleForm';
import { useSaveVehicle } from '../hooks/use-save-vehicle';
import { faultsOf, isSameVehicle } from '../services/vehicle-check';

export function VehicleScreen() {
  const { t } = useTranslation(['vehicle', 'permit']);
  const { vehicleProfile } = useShownPermit();
  if (vehicleProfile) return <ApprovedVehicle approved={vehicleProfile} />;
  return (
    <PermitTab>
      <EmptyState icon="bus" title={t('none')} text={t('permit:state.draft.text')} />
    </PermitTab>
  );
}

function ApprovedVehicle({ approved }: { approved: VehicleProfile }) {
  const { t } = useTranslation('vehicle');
  const errorText = useErrorText();
  const { permit, vehicleEdit } = useShownPermit();
  const stored = vehicleEdit ?? approved;
  // `base` is the edit that was stored when typing began, so that a colleague's is not overwritten.
  const [edit, setEdit] = useState<{ value: DraftVehicle; base: VehicleProfile | null }>();
  const [wasRefused, setRefused] = useState(false);
  const shown = edit?.value ?? stored;
  const isUnsaved = !isSameVehicle(shown, stored);
  useUnsaved(isUnsaved);

  const save = useSaveVehicle(permit.id, () => setEdit(undefined));

  function change(value: DraftVehicle) {
    save.reset();
    setEdit({ value, base: edit && isUnsaved ? edit.base : vehicleEdit });
  }

  function submit() {
    const { data } = vehicleProfileSchema.safeParse(shown);
    setRefused(!data);
    if (data) save.mutate({ value: isSameVehicle(data, approved) ? null : data, base: edit!.base });
  }

  const faults = faultsOf(shown);
  const footer = isUnsaved ? (
    <Stack gap="sm">
      {wasRefused && Object.keys(faults).length > 0 && (
        <Notice tone="danger" text={t(faults.axles === 'axleSum' ? 'notSavedSum' : 'notSaved')} />
      )}
      {save.error && <Notice tone="danger" text={errorText(save.error)} />}
      <Button label={t('save')} busy={save.isPending} onPress={submit} />
    </Stack>
  ) : (
    save.isSuccess && <Notice tone="success" text={t('saved')} />
  );

  return (
    <PermitTab footer={footer}>
      <OutboxNotice permitId={permit.id} />
      {permit.shared && <Notice tone="neutral" text={t('readOnly')} />}
      {!isSameVehicle(stored, approved) && (
        <Notice tone="warning" title={t('edited.title')} text={t('edited.text')} />
      )}
      <VehicleForm
        value={shown}
        onChange={change}
        approved={approved}
        strict={wasRefused}
        readOnly={permit.shared}
      />
      {!permit.shared && !isSameVehicle(shown, approved) && (
        <Button
          variant="plain"
          icon="arrow-undo"
          label={t('reset')}
          onPress={() => change(approved)}
        />
      )}
    </PermitTab>
  );
}
