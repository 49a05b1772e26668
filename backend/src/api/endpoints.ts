import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '../context';

/** One group of routes under `/api/v1`. Each route declares `config: { access }`. */
export type Endpoints = FastifyPluginAsyncZod<{ context: Context }>;

export const idParams = z.object({ id: z.string() });

export const partQuery = z.object({
  part: z.string().max(64).optional().describe("A route part's ID or label"),
});
