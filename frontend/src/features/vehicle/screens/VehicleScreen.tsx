import { vehicleProfileSchema, type DraftVehicle, type VehicleProfile } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsaved } from '@/components/forms/UnsavedGuard';
import { Button, EmptyState, Notice, Stack } from '@/components/ui';
import { OutboxNotice } from '@/features/outbox/components/OutboxNotice';
import { PermitTab } from '@/features/permit-detail/components/PermitTab';
import { ShownPart } from '@/features/permit-detail/components/ShownPart';
import { useShownPermit } from '@/features/permit-detail/hooks/use-shown-permit';
import { useErrorText } from '@/i18n';
import { VehicleForm } from '../components/VehicleForm';
import { useSaveVehicle } from '../hooks/use-save-vehicle';
import { faultsOf, isSameVehicle } from '../services/vehicle-check';

/** `base` is the edit that was stored when typing began, so that a colleague's is not overwritten. */
interface Typed {
  value: DraftVehicle;
  base: VehicleProfile | null;
}

export function VehicleScreen() {
  const { t } = useTranslation(['vehicle', 'permit']);
  const { parts, partId, vehicleProfile } = useShownPermit();
  // By part, so that a look at another part loses nothing.
  const [typed, setTyped] = useState<Record<string, Typed | undefined>>({});
  useUnsaved(
    parts.some((part) => {
      const [edit, stored] = [typed[part.id], part.vehicleEdit ?? part.vehicleProfile];
      return edit && stored && !isSameVehicle(edit.value, stored);
    }),
  );
  if (vehicleProfile) {
    return (
      <ApprovedVehicle
        key={partId}
        approved={vehicleProfile}
        edit={typed[partId]}
        setEdit={(edit) => setTyped((all) => ({ ...all, [partId]: edit }))}
      />
    );
  }
  return (
    <PermitTab>
      <EmptyState icon="bus" title={t('none')} text={t('permit:state.draft.text')} />
    </PermitTab>
  );
}

interface ApprovedVehicleProps {
  approved: VehicleProfile;
  edit: Typed | undefined;
  setEdit: (edit: Typed | undefined) => void;
}

function ApprovedVehicle({ approved, edit, setEdit }: ApprovedVehicleProps) {
  const { t } = useTranslation('vehicle');
  const errorText = useErrorText();
  const { permit, partId, vehicleEdit } = useShownPermit();
  const stored = vehicleEdit ?? approved;
  const [wasRefused, setRefused] = useState(false);
  const shown = edit?.value ?? stored;
  const isUnsaved = !isSameVehicle(shown, stored);

  const save = useSaveVehicle(permit.id, partId, () => setEdit(undefined));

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
      <ShownPart />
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
