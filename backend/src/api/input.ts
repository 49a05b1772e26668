import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { ApiError } from '../errors';

/** Above what the largest draft holds. Parsed, a value takes up to forty times its text. */
const MAX_JSON_VALUES = 1_500_000;
const ISSUES_NAMED = 5;

function hasTooManyValues(text: string) {
  const separator = /[,{[]/g;
  for (let count = 0; separator.test(text); count++) if (count === MAX_JSON_VALUES) return true;
  return false;
}

/** Reads and checks input in bounded time and memory, however wrong it is. */
export function checkInput(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Some clients name the type on every request, with or without a body.
      if (text === '') return done(null, undefined);
      if (!hasTooManyValues(text)) return parseJson(request, text, done);
      done(new ApiError(413, 'tooLarge', 'This body holds more values than any limit allows.'));
    },
  );

  // Otherwise zod reports on every item of a list, and a long wrong one would take gigabytes.
  const stopAtFirstFault = { reportInput: false, abortEarly: true };
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input, stopAtFirstFault);
    if (!error) return { value: data };
    const faults = error.issues
      .slice(0, ISSUES_NAMED)
      .map(({ path, message }) => `${z.core.toDotPath([httpPart!, ...path])}: ${message}`);
    return { error: new ApiError(400, 'invalid', faults.join('; ')) };
  });
}
