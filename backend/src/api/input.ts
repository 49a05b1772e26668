import { promisify } from 'node:util';
import type { FastifyInstance, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';
import { checked, refuseTooManyValues } from '../checked-input';

declare module 'fastify' {
  interface FastifyContextConfig {
    checksBodyItself?: boolean;
  }
}

/** Reads and checks input in bounded time and memory, however wrong it is. */
export function checkInput(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, bytes: Buffer) => {
      if (request.routeOptions.config.checksBodyItself) return bytes;
      // Some clients name the type on every request, with or without a body.
      if (bytes.length === 0) return undefined;
      const text = String(bytes);
      refuseTooManyValues(text);
      return promisify(parseJson)(request, text);
    },
  );
  app.setValidatorCompiler(checkPart);
}

const checkPart: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      return { value: checked(schema, input, httpPart!) };
    } catch (error) {
      return { error: error as Error };
    }
  };

const checkAllButBody: typeof checkPart = (part) =>
  part.httpPart === 'body' ? () => true : checkPart(part);

/** The options of a dispatcher's route whose body is left for a task to check: see `sentBytes`. */
export const largeBody = (bodyLimit: number) =>
  ({
    config: { access: 'dispatcher', checksBodyItself: true },
    validatorCompiler: checkAllButBody as FastifySchemaCompiler<unknown>,
    bodyLimit,
  }) as const;

/** A large body as it came. One of another type than JSON counts as empty. */
export const sentBytes = ({ body }: FastifyRequest) =>
  body instanceof Uint8Array ? body : new Uint8Array();
