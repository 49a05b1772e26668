import { zodResolver } from '@hookform/resolvers/zod';
import { newSavedVehicleSchema, type VehicleProfile } from '@otn/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, Notice } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useSaveVehicle } from '../hooks/use-saved-vehicles';

const formSchema = newSavedVehicleSchema.pick({ name: true });

interface SaveVehicleDialogProps {
  vehicle: VehicleProfile;
  onSaved: () => void;
  onClose: () => void;
}

export function SaveVehicleDialog({ vehicle, onSaved, onClose }: SaveVehicleDialogProps) {
  const { t } = useTranslation('vehicle');
  const errorText = useErrorText();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const saving = useSaveVehicle(onSaved);
  const submit = handleSubmit(({ name }) => saving.mutate({ name, vehicle }));
  return (
    <FormDialog
      title={t('fleet.save')}
      text={t('fleet.saveText')}
      isUnsaved={formState.isDirty}
      busy={saving.isPending}
      onSave={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('fleet.name')}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      {saving.error && <Notice tone="danger" text={errorText(saving.error)} />}
    </FormDialog>
  );
}
