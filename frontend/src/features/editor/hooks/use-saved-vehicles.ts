import { savedVehicleSchema, type NewSavedVehicle } from '@otn/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { assertTaken, bodyOf } from '@/api/answers';
import { api } from '@/api/client';

const queryKey = ['saved-vehicles'];

export const useSavedVehicles = () =>
  useQuery({
    queryKey,
    queryFn: async () => bodyOf(savedVehicleSchema.array(), await api.get('/vehicles')),
    staleTime: 0,
  });

function useVehicleChange<Input>(change: (input: Input) => Promise<unknown>, onDone: () => void) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: onDone,
    onSettled: () => client.invalidateQueries({ queryKey }),
  });
}

export const useSaveVehicle = (onDone: () => void) =>
  useVehicleChange(
    async (fields: NewSavedVehicle) =>
      bodyOf(savedVehicleSchema, await api.post('/vehicles', fields)),
    onDone,
  );

export const useDeleteVehicle = (onDone: () => void) =>
  useVehicleChange(async (id: string) => assertTaken(await api.delete(`/vehicles/${id}`)), onDone);
