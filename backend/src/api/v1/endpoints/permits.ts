import { Readable } from 'node:stream';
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
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { bundlePieces } from '../../../services/bundle.service';
import {
  applyEdit,
  contactField,
  notesField,
  vehicleEditField,
} from '../../../services/permit-edit.service';
import { listPermits } from '../../../services/permit-list.service';
import { findOwnPermit, permitDetails } from '../../../services/permit.service';
import { listRevisions, revisionFile } from '../../../services/revision.service';
import { idParams, type Endpoints } from '../../endpoints';
import { paged, pageQuery } from '../../paging';

const listQuery = pageQuery.extend({
  q: z.string().max(LIMITS.lineChars).optional(),
  status: z.enum(PERMIT_STATUSES).optional(),
  expiresWithinDays: z.coerce.number().int().min(0).max(3_650).optional(),
});

function sendPieces(reply: FastifyReply, pieces: Buffer[], gzip: boolean) {
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  if (gzip) reply.header('content-encoding', 'gzip');
  return reply
    .type('application/json; charset=utf-8')
    .header('content-length', length)
    .send(Readable.from(pieces));
}

export const permitEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'member' } as const;
  const office = { access: 'dispatcher' } as const;
  const details = { params: idParams, response: { 200: permitDetailsSchema } };

  api.get(
    '/permits',
    { config, schema: { querystring: listQuery, response: { 200: permitSchema.array() } } },
    async ({ caller, query }, reply) => paged(reply, await listPermits(context, caller, query)),
  );

  api.get('/permits/:id', { config, schema: details }, ({ caller, params }) =>
    permitDetails(context, caller, params.id),
  );

  api.get(
    '/permits/:id/bundle',
    { config, schema: { params: idParams, response: { 200: bundleSchema } } },
    async ({ caller, params, headers }, reply) => {
      const gzip = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(String(headers['accept-encoding']));
      return sendPieces(reply, await bundlePieces(context, caller, params.id, gzip), gzip);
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
      schema: { params: idParams.extend({ revision: z.coerce.number().pipe(z.int32().min(1)) }) },
    },
    async ({ caller, params }, reply) => {
      const permit = await findOwnPermit(context, caller, params.id);
      return reply
        .type('application/json')
        .send(await revisionFile(context, permit, params.revision));
    },
  );

  api.put(
    '/permits/:id/notes',
    { config, schema: { ...details, body: notesEditSchema } },
    ({ caller, params, body }) => applyEdit(context, caller, params.id, notesField(caller), body),
  );

  api.put(
    '/permits/:id/vehicle-edit',
    { config, schema: { ...details, body: vehicleEditSchema } },
    ({ caller, params, body }) => applyEdit(context, caller, params.id, vehicleEditField, body),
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
