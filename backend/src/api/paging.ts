import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Page } from '../services/paging';

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(500).default(100),
  after: z
    .string()
    .regex(/^\d{1,14}\.[\w-]+$/)
    .transform((cursor) => {
      const [ms, id] = cursor.split('.');
      return { at: new Date(Number(ms)), id: id! };
    })
    .optional(),
});

/** Sets the `Link` header if the list goes on, and returns the body. */
export function paged<Item>(reply: FastifyReply, { items, next }: Page<Item>) {
  if (next) {
    const { pathname, searchParams } = new URL(reply.request.url, 'http://server');
    searchParams.set('after', `${next.at.getTime()}.${next.id}`);
    reply.header('link', `<${pathname}?${searchParams}>; rel="next"`);
  }
  return items;
}
