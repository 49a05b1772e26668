import type { VehicleProfile } from '@otn/domain';
import { useMutation } from '@tanstack/react-query';
import { saveVehicleEdit } from '@/data/permits';

/** Null stands for the approved vehicle. */
type Edit = Record<'value' | 'base', VehicleProfile | null>;

export const useSaveVehicle = (permitId: string, partId: string, onSuccess: () => void) =>
  useMutation({
    mutationFn: (edit: Edit) => saveVehicleEdit(permitId, partId, edit),
    onSuccess,
  });
