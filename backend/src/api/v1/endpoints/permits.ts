import etag from '@fastify/etag';
import {
  bundleSchema,
  contactEditSchema,
  idSchema,
  LIMITS,
  notesEditSchema,
  PERMIT_STATUSES,
  permitDetailsSchema,
  permitSchema,
  revisionInfoSchema,
  vehicleEditSchema,
} from '@otn/domain';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { setAssigned } from '../../../services/assignment.service';
import { bundleBytes } from '../../../services/bundle.service';
import {
  applyEdit,
  contactField,
  notesField,
  vehicleEditField,
} from '../../../services/permit-edit.service';
import { listPermits } from '../../../services/permit-list.service';
import { findOwnPermit, permitDetails } from '../../../services/permit.service';
import { listRevisions, routeJson } from '../../../services/revision.service';
import { idParams, partQuery, type Endpoints } from '../../endpoints';
import { paged, pageQuery } from '../../paging';
import { sendJson } from '../../send-json';

const listQuery = pageQuery.extend({
  q: z.string().max(LIMITS.lineChars).optional(),
  status: z.enum(PERMIT_STATUSES).optional(),
  archived: z.stringbool().optional(),
  assigned: z.stringbool().optional(),
  expiresWithinDays: z.coerce.number().int().min(0).max(3_650).optional(),
});

const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/;

export const permitEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'member' } as const;
  const office = { access: 'dispatcher' } as const;
  const details = { params: idParams, response: { 200: permitDetailsSchema } };

  // Every device asks every few minutes, and mostly nothing has changed.
  await api.register(async (list) => {
    await list.register(etag);
    list
      .withTypeProvider<ZodTypeProvider>()
      .get(
        '/permits',
        { config, schema: { querystring: listQuery, response: { 200: permitSchema.array() } } },
        async ({ caller, query }, reply) => paged(reply, await listPermits(context, caller, query)),
      );
  });

  api.get(
    '/permits/:id',
    { config, schema: { ...details, querystring: partQuery } },
    ({ caller, params, query }) => permitDetails(context, caller, params.id, query.part),
  );

  api.get(
    '/permits/:id/bundle',
    {
      config,
      schema: { params: idParams, querystring: partQuery, response: { 200: bundleSchema } },
    },
    async ({ caller, params, query, headers }, reply) => {
      const compressed = ACCEPTS_GZIP.test(String(headers['accept-encoding']));
      const bytes = await bundleBytes(context, caller, params.id, { ...query, compressed });
      if (compressed) reply.header('content-encoding', 'gzip');
      return sendJson(reply, bytes);
    },
  );

  api.get(
    '/permits/:id/revisions',
    { config: office, schema: { params: idParams, response: { 200: revisionInfoSchema.array() } } },
    async ({ caller, params }) =>
      listRevisions(context, (await findOwnPermit(context, caller, params.id)).id),
  );

  api.get(
    '/permits/:id/revisions/:revision',
    {
      config: office,
      schema: {
        params: idParams.extend({ revision: z.coerce.number().pipe(z.int32().min(1)) }),
        querystring: partQuery,
      },
    },
    async ({ caller, params: { id, revision }, query }, reply) => {
      const permit = await findOwnPermit(context, caller, id);
      return sendJson(reply, await routeJson(context, { id: permit.id, revision }, query.part));
    },
  );

  api.put(
    '/permits/:id/drivers/:userId',
    {
      config: office,
      schema: {
        params: idParams.extend({ userId: z.string() }),
        body: z.object({ assigned: z.boolean() }),
        response: { 200: permitSchema },
      },
    },
    ({ caller, params, body }) => setAssigned(context, caller, params, body.assigned),
  );

  api.put(
    '/permits/:id/notes',
    { config, schema: { ...details, body: notesEditSchema } },
    ({ caller, params, body }) => applyEdit(context, caller, params.id, notesField(caller), body),
  );

  api.put(
    '/permits/:id/vehicle-edit',
    { config, schema: { ...details, querystring: partQuery, body: vehicleEditSchema } },
    ({ caller, params, query, body }) =>
      applyEdit(context, caller, params.id, vehicleEditField(query.part), body),
  );

  api.put(
    '/permits/:id/contacts/:contactId',
    {
      config,
      schema: {
        ...details,
        params: idParams.extend({ contactId: idSchema }),
        body: contactEditSchema,
      },
    },
    ({ caller, params, body }) =>
      applyEdit(context, caller, params.id, contactField(params.contactId), body),
  );
};
