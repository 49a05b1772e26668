import { join } from 'node:path';
import { spawnStandIn } from './stand-in-process';

export const PASSWORD = 'demo-password';
export const DRIVER = 'driver@demo.example';
export const DISPATCHER = 'dispatcher@demo.example';
export const ESCORT = 'escort@partner.example';
export const EXPIRED = 'driver@expired.example';

/** The real backend, in memory, on a free port of this machine. */
export async function startStandIn(env: Record<string, string> = {}) {
  const { url, stop } = await spawnStandIn(join(import.meta.dirname, '../..'), env);

  async function request(method: string, path: string, body?: unknown, token?: string) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(`${url}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        }),
      },
      body: isBytes ? Buffer.from(body) : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
  }

  /** Calls the API as one of the accounts: `(await server.as(DRIVER))('GET', '/permits')`. */
  async function as(email: string, password = PASSWORD) {
    const { accessToken } = await request('POST', '/auth/login', { email, password });
    return (method: string, path: string, body?: unknown) =>
      request(method, path, body, accessToken);
  }

  return {
    url,
    as,
    advanceClock: (advanceMs: number) => request('POST', '/stand-in/clock', { advanceMs }),
    /** The bundle of the permit that the stand-in starts with. */
    async demoBundle() {
      const call = await as(DRIVER);
      const permits = await call('GET', '/permits');
      return call('GET', `/permits/${permits.at(-1).id}/bundle`);
    },
    stop,
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
