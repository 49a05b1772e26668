import { languageTagSchema, normalisePermitId } from '@otn/domain';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { shareQrSvg } from '../../../papers/qr';
import { gpxOf, handoutOf, reportOf, type PaperFile } from '../../../services/papers.service';
import { liveCode } from '../../../services/share.service';
import { idParams, partQuery, type Endpoints } from '../../endpoints';

const languageQuery = z.object({ language: languageTagSchema.default('en') });
const CONTENT_TYPES = {
  pdf: 'application/pdf',
  csv: 'text/csv; charset=utf-8',
  gpx: 'application/gpx+xml',
};

const send = (reply: FastifyReply, { name, extension, content }: PaperFile) =>
  reply
    .type(CONTENT_TYPES[extension])
    .header('content-disposition', contentDisposition(`${name}.${extension}`))
    .send(content);

export const papersEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'member' } as const;

  api.get(
    '/permits/:id/route.gpx',
    { config, schema: { params: idParams, querystring: partQuery } },
    async ({ caller, params, query }, reply) =>
      send(reply, await gpxOf(context, caller, params.id, query.part)),
  );

  api.get(
    '/permits/:id/share/:code/qr.svg',
    { config, schema: { params: idParams.extend({ code: z.string() }) } },
    async ({ caller, params }, reply) => {
      const { code } = await liveCode(context, caller, params.id, params.code);
      return reply.type('image/svg+xml').send(await shareQrSvg(normalisePermitId(params.id), code));
    },
  );

  api.get(
    '/permits/:id/handout.pdf',
    {
      config,
      schema: {
        params: idParams,
        querystring: languageQuery.extend({ ...partQuery.shape, code: z.string().optional() }),
      },
    },
    async ({ caller, params, query }, reply) =>
      send(reply, await handoutOf(context, caller, params.id, query)),
  );

  for (const extension of ['pdf', 'csv'] as const) {
    api.get(
      `/trips/:id/report.${extension}`,
      {
        config: { access: 'dispatcher' },
        schema: { params: idParams, querystring: languageQuery },
      },
      async ({ caller, params, query }, reply) =>
        send(reply, await reportOf(context, caller, params.id, { extension, ...query })),
    );
  }
};
