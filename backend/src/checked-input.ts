import * as z from 'zod';
import { ApiError } from './errors';
import { textOf } from './json-bytes';

/** Above what the largest draft holds. Parsed, a value takes up to forty times its text. */
const MAX_JSON_VALUES = 1_500_000;
const ISSUES_NAMED = 5;
/** Otherwise zod reports on every item of a list, and a long wrong one would take gigabytes. */
const STOP_AT_FIRST_FAULT = { reportInput: false, abortEarly: true };

export function refuseTooManyValues(json: string) {
  const separator = /[,{[]/g;
  for (let count = 0; separator.test(json); count++) {
    if (count < MAX_JSON_VALUES) continue;
    throw new ApiError(413, 'tooLarge', 'This body holds more values than any limit allows.');
  }
}

/** The input as its schema reads it, or a 400 that names its first faults. */
export function checked<Schema extends z.ZodType>(schema: Schema, input: unknown, name: string) {
  const { data, error } = schema.safeParse(input, STOP_AT_FIRST_FAULT);
  if (!error) return data;
  const faults = error.issues
    .slice(0, ISSUES_NAMED)
    .map(({ path, message }) => `${z.core.toDotPath([name, ...path])}: ${message}`);
  throw new ApiError(400, 'invalid', faults.join('; '));
}

/** A request's body that the route has left as bytes. */
export function checkedBody<Schema extends z.ZodType>(schema: Schema, sent: Uint8Array) {
  // Some clients begin their JSON with a byte order mark.
  const text = textOf(sent).replace(/^\uFEFF/, '');
  refuseTooManyValues(text);
  try {
    return checked(schema, JSON.parse(text), 'body');
  } catch (error) {
    throw error instanceof SyntaxError
      ? new ApiError(400, 'invalid', 'The body is not JSON.')
      : error;
  }
}
