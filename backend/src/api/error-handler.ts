import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, tooLarge, unavailable } from '../errors';

/** SQLSTATE classes for a lost connection or a shutdown, and the socket's own errors. */
const DATABASE_AWAY = /^(08...|57P0.|53300|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH))$/;
/** node-postgres gives these no code. */
const CONNECTION_LOST = /Connection terminated|timeout exceeded|not queryable|read timeout/;
/** SQLSTATE class for a value that cannot be stored, such as text with a NUL character. */
const BAD_VALUE = /^22...$/;

function explain(error: FastifyError, request: FastifyRequest): ApiError {
  // Drizzle wraps what the database throws.
  const refusal = [error, error.cause].find((thrown) => thrown instanceof ApiError);
  if (refusal) return refusal;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge(request.routeOptions.bodyLimit);
  if (error.statusCode && error.statusCode < 500) {
    const code = { 404: 'notFound', 413: 'tooLarge' }[error.statusCode] ?? 'invalid';
    return new ApiError(error.statusCode, code, error.message.slice(0, 500));
  }

  const { code = '', message } = (error.cause ?? error) as NodeJS.ErrnoException;
  if (request.raw.readableAborted) return new ApiError(400, 'invalid', 'The upload broke off.');
  if (BAD_VALUE.test(code)) return new ApiError(400, 'invalid', `A value is refused: ${message}`);
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    return unavailable('database', error);
  }
  if (code === 'ENOSPC' || code === '53100') {
    return new ApiError(503, 'unavailable', "The server's disk is full.");
  }
  return new ApiError(500, 'internal', 'The server failed. Its log has the details.');
}

/** What the caller is told of an error. The server's own failures are logged. */
export function refusalOf(error: FastifyError, request: FastifyRequest): ApiError {
  const refusal = explain(error, request);
  // Drizzle's wrapper quotes the query's values, which do not belong in a log.
  if (refusal.status >= 500)
    request.log.error({ err: error.cause ?? error, url: request.routeOptions.url });
  return refusal;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, details } = refusalOf(error, request);
  // Fastify would hang up on a client that is still sending, which then never sees this answer.
  if (status === 413) reply.removeHeader('connection');
  if (details.retryAfterS) reply.header('retry-after', details.retryAfterS);
  return reply
    .status(status)
    .type('application/json')
    .send({ code, message, ...details });
}
