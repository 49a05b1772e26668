import { LIMITS } from '@otn/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { tooLarge } from '../errors';

/** The last part of a path, without the characters that could disguise a name. */
export const fileNameSchema = z
  .string()
  .overwrite((name) =>
    name
      .replace(/^.*[\\/]/s, '')
      .replace(/[\p{Cc}\p{Cf}]/gu, '')
      .normalize()
      .trim(),
  )
  .min(1)
  .max(LIMITS.lineChars);

/** Leaves bodies in this group unread, whatever type they claim, for `documentBody`. */
export function acceptRawBodies(api: FastifyInstance) {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));
}

export async function* documentBody({ raw, headers }: FastifyRequest) {
  try {
    if (Number(headers['content-length']) > LIMITS.documentBytes) {
      throw tooLarge(LIMITS.documentBytes);
    }
    yield* raw.iterator({ destroyOnReturn: false });
  } finally {
    // The rest of a refused upload is dropped. Cutting it off would lose the answer too.
    raw.resume();
  }
}
