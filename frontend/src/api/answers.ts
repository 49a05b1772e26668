import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import * as z from 'zod';
import { AppError } from '@/lib/failure';

// A Wi-Fi's login page answers in the server's place, with any status. The server is then as far
// out of reach as with no network, and nothing that came may be stored or taken for a refusal.

export type Answer = AxiosResponse<unknown>;

/** Axios without its type arguments, so that the only way to an answer's body is `bodyOf`. */
export type Client = { request(config: AxiosRequestConfig): Promise<Answer> } & Record<
  'get' | 'delete',
  (url: string, config?: AxiosRequestConfig) => Promise<Answer>
> &
  Record<
    'post' | 'put' | 'patch',
    (url: string, body?: unknown, config?: AxiosRequestConfig) => Promise<Answer>
  >;

const NETWORK_LOGIN = 511;
const TOO_LARGE = 413;

/** The API never answers with a page. A proxy before it does, for its own faults and limits. */
function isLoginPage({ status, headers }: AxiosResponse) {
  const isFromProxy = status === TOO_LARGE || (status >= 500 && status !== NETWORK_LOGIN);
  return !isFromProxy && String(headers['content-type']).includes('html');
}

export function refuseLoginPages(client: AxiosInstance) {
  client.interceptors.response.use(
    (response) => (isLoginPage(response) ? Promise.reject(new AppError('offline')) : response),
    (error: unknown) => {
      const isForeign = isAxiosError(error) && error.response && isLoginPage(error.response);
      throw isForeign ? new AppError('offline', { cause: error }) : error;
    },
  );
}

/** The body of an answer, if it is what the server gives. */
export function bodyOf<Body>(schema: z.ZodType<Body>, { data }: { data: unknown }): Body {
  const result = schema.safeParse(data);
  if (!result.success) throw new AppError('offline', { cause: result.error });
  return result.data;
}

export const bytesOf = (answer: Answer) => bodyOf(z.instanceof(ArrayBuffer), answer);

/** For an answer with no body. */
export function assertTaken({ status }: Answer) {
  if (status !== 204) throw new AppError('offline');
}
