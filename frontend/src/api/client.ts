import { tokensSchema, userSchema, type Tokens } from '@otn/domain';
import { CanceledError, create, isAxiosError } from 'axios';
import { shallowEqual } from 'react-redux';
import type { ZodType } from 'zod';
import { API_PATH, API_URL } from '@/config/env';
import { failureOf } from '@/lib/failure';
import { logged } from '@/lib/log';
import { sessionRefused, subscriptionRefused, userChanged } from '@/store/slices/account.slice';
import { store } from '@/store/store';
import { bodyOf, refuseLoginPages, type Answer, type Client } from './answers';
import { readTokens, saveTokens } from './tokens';

export { failureOf } from '@/lib/failure';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Who was signed in when the request was first made. */
    userId?: string | null;
    isRetry?: boolean;
  }
}

export const TIMEOUT_MS = 15_000;
const options = { baseURL: API_URL, allowAbsoluteUrls: false, timeout: TIMEOUT_MS };

const withoutSession = create(options);
const withSession = create(options);
[withoutSession, withSession].forEach(refuseLoginPages);

/** For the calls that come before a session, or keep one alive. */
export const openApi: Client = withoutSession;
export const api: Client = withSession;

/** A path that the server gave, such as a `remoteRef`, as `api` takes it. */
export const apiPathOf = (reference: string) =>
  reference.slice(reference.indexOf(API_PATH) + API_PATH.length);

const currentUserId = () => store.getState().account.user?.id ?? null;
const bearer = (tokens: Tokens | null) => (tokens ? `Bearer ${tokens.accessToken}` : undefined);

/** One user's request or answer must never reach the next user of the device. */
function assertSameUser(userId: string | null | undefined) {
  if (userId !== currentUserId()) throw new CanceledError();
}

async function renewTokens() {
  const userId = currentUserId();
  const refreshToken = (await readTokens())?.refreshToken;
  try {
    const answer = await openApi.post('/auth/refresh', {
      refreshToken: refreshToken ?? '',
    });
    assertSameUser(userId);
    await saveTokens(bodyOf(tokensSchema, answer));
  } catch (error) {
    assertSameUser(userId);
    // Only a refusal signs out. A network failure never does.
    if (failureOf(error).status === 401) store.dispatch(sessionRefused());
    throw error;
  }
}

/** A dispatcher may change a user's name or role while they are signed in. */
export async function refreshUser() {
  const user = bodyOf(userSchema, await api.get('/me'));
  if (!shallowEqual(user, store.getState().account.user)) store.dispatch(userChanged(user));
}

let renewal: Promise<void> | undefined;

/** Gets a new access token. Callers that come meanwhile share the one request. */
export const renewAccess = () => (renewal ??= renewTokens().finally(() => (renewal = undefined)));

withSession.interceptors.request.use(async (config) => {
  config.userId ??= currentUserId();
  config.headers.Authorization = bearer(await readTokens());
  assertSameUser(config.userId);
  return config;
});

withSession.interceptors.response.use(
  (response) => {
    assertSameUser(response.config.userId);
    return response;
  },
  async (error: unknown) => {
    if (!isAxiosError(error) || !error.config) throw error;
    const { config } = error;
    assertSameUser(config.userId);
    const { status, code } = failureOf(error);
    if (status === 403 && code === 'subscription') store.dispatch(subscriptionRefused());
    if (status === 403 && code === 'forbidden') refreshUser().catch(logged('check the role'));
    if (status !== 401 || config.isRetry) throw error;
    const isRenewedAlready = bearer(await readTokens()) !== config.headers.Authorization;
    if (!isRenewedAlready) await renewAccess();
    return api.request({ ...config, isRetry: true });
  },
);

/** The path of a list's next page, from its `Link` header. */
export function nextPageOf(response: Answer): string | undefined {
  const next = /<([^>]+)>;\s*rel="next"/.exec(String(response.headers.link))?.[1];
  return next && apiPathOf(next);
}

/** Each list's pages as they last came. The server sends one again only if it has changed. */
const knownPages = new Map<string, Map<string, Answer>>();

async function getPage<Item>(path: string, schema: ZodType<Item>, known?: Answer) {
  const response = await api.get(path, {
    headers: { 'If-None-Match': known?.headers.etag },
    validateStatus: (status) => status === 200 || (status === 304 && !!known),
  });
  const data = response.status === 304 ? (known!.data as Item[]) : bodyOf(schema.array(), response);
  return { ...response, data };
}

/** Follows a list's pages to its end, or until it holds `atMost` items. */
export async function getAllPages<Item>(
  path: string,
  schema: ZodType<Item>,
  atMost = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  const pages = new Map<string, Answer>();
  for (let next: string | undefined = path; next && items.length < atMost;) {
    const response = await getPage(next, schema, knownPages.get(path)?.get(next));
    pages.set(next, response);
    items.push(...response.data);
    next = nextPageOf(response);
  }
  knownPages.set(path, pages);
  return items;
}
