import { pushMessageSchema, type PushMessage } from '@otn/domain';
import * as z from 'zod';
import { bodyOf } from '@/api/answers';
import { api, TIMEOUT_MS } from '@/api/client';
import { backoffMs } from '@/lib/backoff';
import { logFailure } from '@/lib/log';
import { setAlarm } from '@/lib/scheduler';
import type { PushChannel } from './push-channel';

/** The server holds a question open this long before it answers "nothing". */
const HOLD_MS = 25_000;

const batchSchema = z.object({
  cursor: z.union([z.string(), z.number()]),
  messages: pushMessageSchema.array(),
});

/** Push with no vendor: one request to our own server is always waiting for news. */
export function createLongPollChannel(): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let registration: AbortController | undefined;
  let cursor: string | number | undefined;

  async function poll(signal: AbortSignal, failures = 0): Promise<void> {
    try {
      const timeout = HOLD_MS + TIMEOUT_MS;
      const answer = await api.get('/push', { params: { cursor }, signal, timeout });
      const data = bodyOf(batchSchema, answer);
      cursor = data.cursor;
      for (const message of data.messages) handlers.forEach((handler) => handler(message));
      void poll(signal);
    } catch (error) {
      if (signal.aborted) return;
      logFailure('wait for news', error);
      setAlarm(backoffMs(failures + 1), () => void poll(signal, failures + 1));
    }
  }

  return {
    register() {
      registration?.abort();
      registration = new AbortController();
      cursor = undefined;
      return poll(registration.signal);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister: () => registration?.abort(),
  };
}
