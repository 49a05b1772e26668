import { promisify } from 'node:util';
import type { FastifyInstance, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';
import { checked, refuseTooManyValues } from '../checked-input';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The handler takes the body as text, and has it checked off the event loop. */
    checksBodyItself?: boolean;
  }
}

/** Reads and checks input in bounded time and memory, however wrong it is. */
export function checkInput(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (request: FastifyRequest, text: string) => {
      if (request.routeOptions.config.checksBodyItself) return text;
      // Some clients name the type on every request, with or without a body.
      if (text === '') return undefined;
      refuseTooManyValues(text);
      return promisify(parseJson)(request, text);
    },
  );
  app.setValidatorCompiler(checkPart);
}

export const checkPart: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      return { value: checked(schema, input, httpPart!) };
    } catch (error) {
      return { error: error as Error };
    }
  };
