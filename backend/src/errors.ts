import type { ReleaseBlocker } from '@otn/domain/release';

/** A refusal that is sent as `{code, message, ...details}`. Apps word it by its code. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export const notFound = (thing: string) =>
  new ApiError(404, 'notFound', `There is no such ${thing}.`);

export const forbidden = (message: string) => new ApiError(403, 'forbidden', message);

export const tooLarge = (limitBytes: number) =>
  new ApiError(413, 'tooLarge', `This is larger than the limit of ${limitBytes / 2 ** 20} MB.`, {
    limitBytes,
  });

export const tooOften = (retryAfterS: number) =>
  new ApiError(429, 'tooOften', 'Too many requests. Try again shortly.', { retryAfterS });

export const unavailable = (part: string, cause: unknown) =>
  Object.assign(new ApiError(503, 'unavailable', `The ${part} cannot be reached. Try again.`), {
    cause,
  });

export const tooMany = (limit: number, things: string) =>
  new ApiError(422, 'tooMany', `A permit holds at most ${limit} ${things}.`, { limit });

export const blocked = (blockers: ReleaseBlocker[]) =>
  new ApiError(422, 'blocked', 'This draft cannot be released yet.', { blockers });
