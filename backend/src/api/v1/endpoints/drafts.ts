import { LIMITS, permitSchema, releaseRequestSchema, versionedDraftSchema } from '@otn/domain';
import * as z from 'zod';
import { setArchived } from '../../../services/archive.service';
import {
  createDraft,
  deleteDraft,
  draftJson,
  duplicatePermit,
  saveDraft,
} from '../../../services/draft.service';
import { releaseDraft, withdrawPermit } from '../../../services/release.service';
import { idParams, type Endpoints } from '../../endpoints';
import { largeBody, sentBytes } from '../../input';
import { sendJson } from '../../send-json';

export const draftEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'dispatcher' } as const;
  const response = { 200: permitSchema };
  const params = idParams;

  api.post('/permits', { config, schema: { response } }, ({ caller }) =>
    createDraft(context, caller),
  );

  api.get('/permits/:id/draft', { config, schema: { params } }, async ({ caller, params }, reply) =>
    sendJson(reply, await draftJson(context, caller, params.id)),
  );

  api.put(
    '/permits/:id/draft',
    {
      ...largeBody(LIMITS.routeFileBytes),
      schema: {
        params,
        body: versionedDraftSchema,
        response: { 200: versionedDraftSchema.pick({ version: true }) },
      },
    },
    (request) => saveDraft(context, request.caller, request.params.id, sentBytes(request)),
  );

  api.post(
    '/permits/:id/release',
    { config, schema: { params, body: releaseRequestSchema, response } },
    ({ caller, params, body }) => releaseDraft(context, caller, params.id, body.version),
  );

  api.post(
    '/permits/:id/duplicate',
    { config, schema: { params, response } },
    ({ caller, params }) => duplicatePermit(context, caller, params.id),
  );

  api.post(
    '/permits/:id/withdraw',
    { config, schema: { params, response } },
    ({ caller, params }) => withdrawPermit(context, caller, params.id),
  );

  api.put(
    '/permits/:id/archived',
    { config, schema: { params, body: z.object({ archived: z.boolean() }), response } },
    ({ caller, params, body }) => setArchived(context, caller, params.id, body.archived),
  );

  api.delete('/permits/:id', { config, schema: { params } }, async ({ caller, params }, reply) => {
    await deleteDraft(context, caller, params.id);
    return reply.status(204).send();
  });
};
