import { corridorInfoSchema, mapInfoSchema } from '@otn/domain';
import { Compression } from 'pmtiles';
import * as z from 'zod';
import { corridorOf } from '../../../services/corridor.service';
import { idParams, type Endpoints } from '../../endpoints';
import { sendStoredFile } from '../../send-file';

const index = z.coerce.number().int().min(0);
const tileParams = z
  .object({ z: index.max(24), x: index, y: index })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile.');
const corridorRequest = {
  params: idParams,
  querystring: z.object({ revision: index.max(1e9).optional() }),
};

export const mapEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'member' } as const;

  api.get(
    '/map',
    { config, schema: { summary: 'What the map covers', response: { 200: mapInfoSchema } } },
    async () => context.region.tiles.info,
  );

  api.get(
    '/map/tiles/:z/:x/:y',
    { config, schema: { summary: 'A Shortbread vector tile, or 204', params: tileParams } },
    async ({ params }, reply) => {
      const { tiles } = context.region;
      const tile = await tiles.read(params.z, params.x, params.y);
      reply.header('cache-control', 'private, max-age=600');
      if (!tile) return reply.status(204).send();
      if (tiles.tileCompression === Compression.Gzip) reply.header('content-encoding', 'gzip');
      return reply.type('application/vnd.mapbox-vector-tile').send(tile);
    },
  );

  api.get(
    '/permits/:id/corridor',
    {
      config,
      schema: { summary: 'The map along the route, as one PMTiles file', ...corridorRequest },
    },
    async ({ caller, params, query }, reply) => {
      const corridor = await corridorOf(context, caller, params.id, query.revision);
      return sendStoredFile(reply, context.files, {
        ...corridor,
        mimeType: 'application/vnd.pmtiles',
      });
    },
  );

  api.get(
    '/permits/:id/corridor/info',
    {
      config,
      schema: {
        summary: "The corridor's size and checksum, and what the map does not cover",
        ...corridorRequest,
        response: { 200: corridorInfoSchema },
      },
    },
    async ({ caller, params, query }) =>
      corridorInfoSchema.parse(await corridorOf(context, caller, params.id, query.revision)),
  );
};
