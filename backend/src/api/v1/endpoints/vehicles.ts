import { newSavedVehicleSchema, savedVehicleSchema } from '@otn/domain';
import { deleteVehicle, listVehicles, saveVehicle } from '../../../services/saved-vehicle.service';
import { idParams, type Endpoints } from '../../endpoints';

export const vehicleEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'dispatcher' } as const;

  api.get(
    '/vehicles',
    { config, schema: { response: { 200: savedVehicleSchema.array() } } },
    ({ caller }) => listVehicles(context, caller),
  );

  api.post(
    '/vehicles',
    { config, schema: { body: newSavedVehicleSchema, response: { 200: savedVehicleSchema } } },
    ({ caller, body }) => saveVehicle(context, caller, body),
  );

  api.delete(
    '/vehicles/:id',
    { config, schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await deleteVehicle(context, caller, params.id);
      return reply.status(204).send();
    },
  );
};
