import { permitSchema, redemptionSchema, shareCodeSchema, sharingSchema } from '@otn/domain';
import * as z from 'zod';
import {
  createCode,
  redeemCode,
  revokeCode,
  revokeHolder,
  sharingOf,
} from '../../../services/share.service';
import { idParams, type Endpoints } from '../../endpoints';

export const shareEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'member' } as const;

  api.post(
    '/permits/:id/share',
    {
      config,
      schema: {
        params: idParams,
        querystring: z.object({ reuse: z.stringbool().optional() }),
        response: { 200: shareCodeSchema },
      },
    },
    ({ caller, params, query }) => createCode(context, caller, params.id, query.reuse),
  );

  api.post(
    '/permits/redeem',
    { config, schema: { body: redemptionSchema, response: { 200: permitSchema } } },
    ({ caller, body }) => redeemCode(context, caller, body),
  );

  api.get(
    '/permits/:id/sharing',
    { config, schema: { params: idParams, response: { 200: sharingSchema } } },
    ({ caller, params }) => sharingOf(context, caller, params.id),
  );

  api.delete(
    '/permits/:id/sharing/codes/:code',
    { config, schema: { params: idParams.extend({ code: z.string() }) } },
    async ({ caller, params }, reply) => {
      await revokeCode(context, caller, params.id, params.code);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/permits/:id/sharing/holders/:userId',
    { config, schema: { params: idParams.extend({ userId: z.string() }) } },
    async ({ caller, params }, reply) => {
      await revokeHolder(context, caller, params.id, params.userId);
      return reply.status(204).send();
    },
  );
};
