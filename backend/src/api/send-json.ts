import type { FastifyReply } from 'fastify';

/** Sends JSON that a task has written. The route's response schema only describes it. */
export const sendJson = (reply: FastifyReply, bytes: Uint8Array) =>
  reply.type('application/json; charset=utf-8').send(bytes);
