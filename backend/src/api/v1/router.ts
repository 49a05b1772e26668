import { guardRoutes } from '../access';
import type { Endpoints } from '../endpoints';
import { limitRate } from '../rate-limit';
import { authEndpoints } from './endpoints/auth';
import { companyEndpoints } from './endpoints/company';
import { convoyEndpoints } from './endpoints/convoy';
import { importsEndpoints } from './endpoints/imports';
import { mapEndpoints } from './endpoints/map';
import { operatorEndpoints } from './endpoints/operator';
import { papersEndpoints } from './endpoints/papers';
import { documentEndpoints } from './endpoints/documents';
import { draftEndpoints } from './endpoints/drafts';
import { permitEndpoints } from './endpoints/permits';
import { pushEndpoints } from './endpoints/push';
import { shareEndpoints } from './endpoints/sharing';
import { tripEndpoints } from './endpoints/trips';
import { routingEndpoints } from './endpoints/routing';
import { searchEndpoints } from './endpoints/search';
import { systemEndpoints } from './endpoints/system';
import { vehicleEndpoints } from './endpoints/vehicles';
import { wordsEndpoints } from './endpoints/words';

const GROUPS = [
  authEndpoints,
  companyEndpoints,
  operatorEndpoints,
  systemEndpoints,
  permitEndpoints,
  draftEndpoints,
  documentEndpoints,
  shareEndpoints,
  tripEndpoints,
  convoyEndpoints,
  vehicleEndpoints,
  pushEndpoints,
  routingEndpoints,
  wordsEndpoints,
  mapEndpoints,
  searchEndpoints,
  importsEndpoints,
  papersEndpoints,
];

export const apiV1: Endpoints = async (api, { context }) => {
  guardRoutes(api, context);
  await limitRate(api, context.config.requestsPerMinute);
  // The next user of a shared browser must not find the last one's permits in its cache.
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  for (const group of GROUPS) api.register(group, { context });
};
