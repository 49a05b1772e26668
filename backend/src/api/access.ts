import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { ApiError, forbidden } from '../errors';
import { callerOf, type Caller } from '../services/session.service';
import { servedCompany } from '../workers/turns';

/**
 * Who may call a route:
 * - `signedIn`: any account
 * - `employee`: a driver or dispatcher, even of a company whose subscription has lapsed
 * - `member`: a driver or dispatcher with an active subscription
 * - `dispatcher`: a dispatcher with an active subscription
 */
export type Access = 'public' | 'signedIn' | 'employee' | 'member' | 'dispatcher' | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

function authorise({ role, subscription }: Caller, access: Access) {
  if (access === 'signedIn') return;
  if ((access === 'operator') !== (role === 'operator')) {
    throw forbidden('Your role may not do this.');
  }
  if (access === 'operator' || access === 'employee') return;
  if (subscription.status !== 'active') {
    throw new ApiError(403, 'subscription', 'Your company needs an active subscription.');
  }
  if (access === 'dispatcher' && role !== 'dispatcher') {
    throw forbidden('Only a dispatcher may do this.');
  }
}

/** Checks callers before a body is read, and refuses to start with a route that names none. */
export function guardRoutes(api: FastifyInstance, context: Context) {
  api.decorateRequest('caller');
  api.addHook('onRoute', ({ url, config }) => {
    if (!config?.access) throw new Error(`The route ${url} must declare config.access.`);
  });
  api.addHook('onRequest', async (request) => {
    const access = request.routeOptions.config.access!;
    if (access === 'public') return;
    const token = request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';
    request.caller = await callerOf(context, token, request.ip);
    authorise(request.caller, access);
  });
  api.addHook('preHandler', ({ caller }, _reply, done) =>
    servedCompany.run(caller?.companyId ?? null, done),
  );
}
