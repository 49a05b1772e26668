import type { DraftVehicle, SavedVehicle } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  Dialog,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  Loading,
  Notice,
} from '@/components/ui';
import { VehicleChanges } from '@/features/trip/components/VehicleChanges';
import { useErrorText, useFormat } from '@/i18n';
import { useDeleteVehicle, useSavedVehicles } from '../hooks/use-saved-vehicles';

const isBlank = ({ axles, ...sizes }: DraftVehicle) =>
  axles.length === 0 && !Object.values(sizes).some(Boolean);

function DeleteDialog({ saved, onClose }: { saved: SavedVehicle; onClose: () => void }) {
  const { t } = useTranslation(['vehicle', 'common']);
  const errorText = useErrorText();
  const { mutate, isPending, error } = useDeleteVehicle(onClose);
  return (
    <ConfirmDialog
      destructive
      title={t('fleet.deleteTitle', { name: saved.name })}
      text={t('fleet.deleteText')}
      confirmLabel={t('common:delete')}
      busy={isPending}
      onConfirm={() => mutate(saved.id)}
      onClose={onClose}
    >
      {error && <Notice tone="danger" text={errorText(error)} />}
    </ConfirmDialog>
  );
}

interface SavedVehiclesDialogProps {
  /** What the step holds now. */
  entered: DraftVehicle;
  onUse: (saved: SavedVehicle) => void;
  onClose: () => void;
}

export function SavedVehiclesDialog({ entered, onUse, onClose }: SavedVehiclesDialogProps) {
  const { t } = useTranslation('vehicle');
  const { number, tonnes } = useFormat();
  const { data, error, refetch } = useSavedVehicles();
  const [asking, ask] = useState<{ to: 'replace' | 'delete'; saved: SavedVehicle }>();
  const close = () => ask(undefined);

  if (asking?.to === 'delete') return <DeleteDialog saved={asking.saved} onClose={close} />;
  if (asking) {
    return (
      <ConfirmDialog
        title={t('fleet.replaceTitle', { name: asking.saved.name })}
        confirmLabel={t('fleet.replace')}
        onConfirm={() => onUse(asking.saved)}
        onClose={close}
      >
        <VehicleChanges before={entered} after={asking.saved.vehicle} />
      </ConfirmDialog>
    );
  }
  return (
    <Dialog title={t('fleet.title')} onClose={onClose}>
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />)}
      {data?.length === 0 && (
        <EmptyState icon="bookmark-outline" title={t('fleet.none')} text={t('fleet.noneText')} />
      )}
      {data?.map((saved) => {
        const { lengthM, widthM, heightM, totalWeightT } = saved.vehicle;
        const sizes = [lengthM, widthM, heightM].map((metres) => number(metres, 2)).join(' × ');
        return (
          <ListRow
            key={saved.id}
            title={saved.name}
            subtitle={`${sizes} m · ${tonnes(totalWeightT)}`}
            onPress={() => (isBlank(entered) ? onUse(saved) : ask({ to: 'replace', saved }))}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('fleet.deleteNamed', { name: saved.name })}
                onPress={() => ask({ to: 'delete', saved })}
              />
            }
          />
        );
      })}
    </Dialog>
  );
}
