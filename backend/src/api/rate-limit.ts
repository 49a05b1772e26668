import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { tooOften } from '../errors';

/** Counts each user's requests, and each address's where nobody is signed in, in this process. */
export const limitRate = (api: FastifyInstance, perMinute: number) =>
  api.register(rateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    cache: 50_000,
    // Trip records have an allowance of their own, which nothing else that a device asks can use up.
    keyGenerator: ({ caller, ip, method, routeOptions }) =>
      `${caller?.id ?? ip} ${method === 'POST' && routeOptions.url?.endsWith('/trips')}`,
    allowList: ({ routeOptions }) => routeOptions.url?.endsWith('/health') === true,
    errorResponseBuilder: (_request, { ttl }) => tooOften(Math.ceil(ttl / 1000)),
  });
