import { once } from 'node:events';
import multipart from '@fastify/multipart';
import {
  conditionTableSchema,
  LIMITS,
  permitProposalSchema,
  registerImportSchema,
  routeFileSchema,
} from '@otn/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError, tooLarge } from '../../../errors';
import { importConditionTable, importRegister, importRouteFile } from '../../../importers';
import { proposalAnswer } from '../../../importers/permit/proposal-answer';
import { readPermit } from '../../../services/permit-reading.service';
import { replaceRegister } from '../../../services/structure.service';
import type { Endpoints } from '../../endpoints';
import { sendJson } from '../../send-json';

/** For a CSV file that is not Unicode. Excel saves in its region's code page. */
const encodingSchema = z
  .enum(['utf-8', 'windows-1250', 'windows-1251', 'windows-1252', 'windows-1257'])
  .default('windows-1252');

async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part) {
      // By itself the library reads a body to its end before it refuses it.
      const overflow = once(part.file, 'limit').then(() =>
        Promise.reject(tooLarge(LIMITS.routeFileBytes)),
      );
      return await Promise.race([part.toBuffer(), overflow]);
    }
  } catch (error) {
    if (error instanceof ApiError || (error as FastifyError).statusCode === 413)
      throw tooLarge(LIMITS.routeFileBytes);
  }
  throw new ApiError(400, 'invalid', 'Send the whole file as the multipart field "file".');
}

export const importsEndpoints: Endpoints = async (api, { context }) => {
  await api.register(multipart, { limits: { fileSize: LIMITS.routeFileBytes, fields: 10 } });
  const config = { access: 'dispatcher' } as const;
  const consumes = ['multipart/form-data'];

  api.post(
    '/route-files',
    { config, schema: { consumes, response: { 200: routeFileSchema } } },
    async (request, reply) => sendJson(reply, await importRouteFile(await uploadedFile(request))),
  );

  api.post(
    '/permit-files',
    { config, schema: { consumes, response: { 200: permitProposalSchema } } },
    async (request) => {
      const draft = await readPermit(context, request.caller, await uploadedFile(request));
      return proposalAnswer(draft);
    },
  );

  api.post(
    '/condition-tables',
    {
      config,
      schema: {
        consumes,
        querystring: z.object({ encoding: encodingSchema }),
        response: { 200: conditionTableSchema },
      },
    },
    async (request) => importConditionTable(await uploadedFile(request), request.query.encoding),
  );

  api.put(
    '/structures/register',
    {
      config,
      schema: {
        summary: "Put a table of structures in place of the company's register",
        consumes,
        querystring: z.object({ encoding: encodingSchema }),
        response: { 200: registerImportSchema },
      },
    },
    async (request) => {
      const { structures, skippedRows } = await importRegister({
        bytes: await uploadedFile(request),
        encoding: request.query.encoding,
        roadsFile: context.region.roadsFile,
      });
      return { imported: await replaceRegister(context, request.caller, structures), skippedRows };
    },
  );
};
