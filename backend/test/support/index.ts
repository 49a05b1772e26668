import { afterAll } from 'vitest';
import { buildApp } from '../../src/app';
import { readConfig } from '../../src/config';
import { migrate } from '../../src/db/migrate';
import { STAND_IN_PASSWORD } from '../../src/seed/stand-in-accounts';
import { openStandIn } from '../../src/stand-in';
import { openStores } from '../../src/stores';
import { freshClusterSettings, hasCluster } from './cluster';

export const ACCOUNTS = {
  dispatcher: 'dispatcher@demo.example',
  driver: 'driver@demo.example',
  escort: 'escort@partner.example',
  lapsed: 'driver@expired.example',
  operator: 'operator@demo.example',
};

/**
 * The stand-in, without a socket, and on PostgreSQL and S3 under `npm run test:cluster`. Await it
 * at the top of a test file; it closes by itself.
 */
export async function startTestServer() {
  const config = readConfig(hasCluster ? await freshClusterSettings() : {});
  const onCluster = async () => {
    const stores = await openStores(config);
    await migrate(stores.db);
    return stores;
  };
  const { context, permitId, close } = await openStandIn(
    config,
    undefined,
    hasCluster ? onCluster : undefined,
  );
  const app = buildApp(context);
  const routes: string[] = [];
  app.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  afterAll(async () => {
    await app.close();
    await close();
  });

  function client(token?: string) {
    const call =
      (method) =>
      (path: string, payload?: any, headers = {}) =>
        app.inject({
          method,
          url: `/api/v1${path}`,
          payload,
          headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
        });
    return {
      token,
      get: (path: string, headers = {}) => call('GET')(path, undefined, headers),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  }

  async function signIn(who: string, password = STAND_IN_PASSWORD) {
    const answer = await client().post('/auth/login', { email: ACCOUNTS[who] ?? who, password });
    if (answer.statusCode !== 200) throw new Error(`${who} cannot sign in: ${answer.body}`);
    return client(answer.json().accessToken);
  }

  return { app, context, permitId, routes, client, anonymous: client(), signIn };
}
