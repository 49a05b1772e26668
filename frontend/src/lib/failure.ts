import { apiErrorSchema } from '@otn/domain';
import { isAxiosError, isCancel } from 'axios';

export interface Failure {
  /** The server's code, `offline` where it could not be reached, or one of `AppError`. */
  code: string;
  status?: number;
  retryAfterS?: number;
  [detail: string]: unknown;
}

/** A failure on the device, with a code from the `errors` namespace. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

const CODES_BY_STATUS: Record<number, string> = {
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
};

export function failureOf(error: unknown): Failure {
  if (error instanceof AppError) return { code: error.code };
  if (isCancel(error)) return { code: 'cancelled' };
  if (!isAxiosError(error)) return { code: 'unknown' };
  if (!error.response) return { code: 'offline' };
  const { status, data } = error.response;
  const body = apiErrorSchema.safeParse(data);
  if (body.success) return { ...body.data, status };
  return { code: CODES_BY_STATUS[status] ?? (status >= 500 ? 'unavailable' : 'unknown'), status };
}
