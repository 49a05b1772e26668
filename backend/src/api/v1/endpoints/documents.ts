import { DOCUMENT_KINDS, documentSchema, idSchema, permitSchema } from '@otn/domain';
import * as z from 'zod';
import { addDocument, deleteDocument, findDocument } from '../../../services/document.service';
import { createDraftFromPdf, readStoredPermit } from '../../../services/permit-reading.service';
import { idParams, type Endpoints } from '../../endpoints';
import { acceptRawBodies, documentBody, fileNameSchema } from '../../raw-body';
import { sendStoredFile } from '../../send-file';
import { withProgress } from '../../with-progress';

export const documentEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'member' } as const;
  const path = '/permits/:id/documents/:documentId';
  const params = idParams.extend({ documentId: idSchema });
  acceptRawBodies(api);

  api.post(
    '/permits/from-pdf',
    {
      config,
      schema: {
        querystring: z.object({ fileName: fileNameSchema.default('permit.pdf') }),
        response: { 200: permitSchema.extend({ hasText: z.boolean() }) },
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
        querystring: z.object({ kind: z.enum(DOCUMENT_KINDS), fileName: fileNameSchema }),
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
