import { documentMarkSchema, documentSchema, idSchema, permitSchema } from '@otn/domain';
import * as z from 'zod';
import {
  addDocument,
  deleteDocument,
  findDocument,
  markDocument,
} from '../../../services/document.service';
import { createDraftFromPdf, readStoredPermit } from '../../../services/permit-reading.service';
import { idParams, type Endpoints } from '../../endpoints';
import { acceptRawBodies, documentBody, fileNameSchema } from '../../raw-body';
import { sendStoredFile } from '../../send-file';
import { withProgress } from '../../with-progress';

const newDocumentSchema = z
  .object({
    kind: documentSchema.shape.kind.exclude(['transferRecord']),
    fileName: fileNameSchema,
    revision: z.coerce.number().pipe(z.int32().positive()).optional(),
  })
  .refine(({ kind, revision }) => (kind === 'certificate') === (revision !== undefined), {
    path: ['revision'],
    error: 'A certificate names its revision, and no other kind does.',
  });

const config = { access: 'member' } as const;
const path = '/permits/:id/documents/:documentId';
const params = idParams.extend({ documentId: idSchema });

const fileEndpoints: Endpoints = async (api, { context }) => {
  acceptRawBodies(api);

  api.post(
    '/permits/from-pdf',
    {
      config,
      schema: {
        querystring: z.object({ fileName: fileNameSchema.default('permit.pdf') }),
        response: { 200: permitSchema },
      },
    },
    (request, reply) =>
      withProgress(request, reply, (report) =>
        createDraftFromPdf(
          context,
          request.caller,
          request.query.fileName,
          documentBody(request),
          report,
        ),
      ),
  );

  api.post(
    `${path}/reading`,
    { config: { access: 'dispatcher' }, schema: { params } },
    (request, reply) =>
      withProgress(request, reply, (report) =>
        readStoredPermit(context, request.caller, request.params, report),
      ),
  );

  api.put(
    path,
    {
      config,
      schema: {
        params,
        querystring: newDocumentSchema,
        response: { 200: documentSchema },
      },
    },
    (request) =>
      addDocument(context, request.caller, request.params, request.query, documentBody(request)),
  );

  api.get(path, { config, schema: { params } }, async ({ caller, params }, reply) =>
    sendStoredFile(reply, context.files, await findDocument(context, caller, params)),
  );

  api.delete(
    path,
    { config, schema: { params, querystring: z.object({ confirmName: z.string().default('') }) } },
    async ({ caller, params, query }, reply) => {
      await deleteDocument(context, caller, params, query.confirmName);
      return reply.status(204).send();
    },
  );
};

export const documentEndpoints: Endpoints = async (api, { context }) => {
  await api.register(fileEndpoints, { context });

  api.patch(
    path,
    { config, schema: { params, body: documentMarkSchema, response: { 200: documentSchema } } },
    ({ caller, params, body }) => markDocument(context, caller, params, body),
  );
};
