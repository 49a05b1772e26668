import { PassThrough } from 'node:stream';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalOf } from './error-handler';

const LINES = 'application/x-ndjson';
const REPORT_EVERY_MS = 100;

/**
 * Answers with the result of long work. A caller that accepts `application/x-ndjson` gets lines:
 * any number of `{progress}`, and then `{result}` or `{error}`. It needs no state on the server,
 * and keeps a proxy from closing a silent connection.
 */
export async function withProgress<Progress, Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  work: (report: (progress: Progress) => void) => Promise<Result>,
): Promise<Result> {
  if (!request.headers.accept?.includes(LINES)) return work(() => undefined);
  let stream: PassThrough | undefined;
  let reportedAt = -Infinity;
  function write(line: object) {
    if (!stream)
      void reply
        .type(LINES)
        .header('x-accel-buffering', 'no')
        .send((stream = new PassThrough()));
    stream.write(`${JSON.stringify(line)}\n`);
  }
  try {
    const result = await work((progress) => {
      if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
      reportedAt = performance.now();
      write({ progress });
    });
    write({ result });
  } catch (error) {
    if (!stream) throw error;
    const { code, message } = refusalOf(error as FastifyError, request);
    write({ error: { code, message } });
  }
  stream!.end();
  return reply as never;
}
