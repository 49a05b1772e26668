import { pushMessageSchema } from '@otn/domain';
import * as z from 'zod';
import { openChangeFeed } from '../../../services/change.service';
import type { Endpoints } from '../../endpoints';

export const pushEndpoints: Endpoints = async (api, { context }) => {
  const feed = openChangeFeed(context);
  api.addHook('preClose', async () => feed.close());

  api.get(
    '/push',
    {
      config: { access: 'member' },
      schema: {
        querystring: z.object({ cursor: z.coerce.number().int().min(0).optional() }),
        response: { 200: z.object({ cursor: z.string(), messages: pushMessageSchema.array() }) },
      },
    },
    ({ caller, query }) => feed.poll(caller, query.cursor),
  );
};
