import { LIMITS, latSchema, lonSchema, placeSchema } from '@otn/domain';
import * as z from 'zod';
import { search } from '../../../services/search.service';
import type { Endpoints } from '../../endpoints';

export const searchEndpoints: Endpoints = async (api, { context }) => {
  api.get(
    '/geo/search',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Find places, streets, houses and junctions. Those near lat and lon come first',
        querystring: z.object({
          q: z.string().max(LIMITS.lineChars),
          lat: z.coerce.number().pipe(latSchema).optional(),
          lon: z.coerce.number().pipe(lonSchema).optional(),
        }),
        response: { 200: z.array(placeSchema) },
      },
    },
    ({ query: { q, lat, lon } }) =>
      search(context.region, q, lat === undefined || lon === undefined ? undefined : { lat, lon }),
  );
};
