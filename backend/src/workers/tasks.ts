import { AsyncLocalStorage } from 'node:async_hooks';
import { doJob, type Helpers, type Job } from './job';
import { runInThread } from './pool';

/** About 100 km of route. It holds the event loop for some 20 ms, which is not worth a thread. */
const SMALL_BYTES = 400_000;

const KINDS = {
  /** Reads or writes JSON, in seconds at the most. */
  json: { lane: 'brief', inlineBelowBytes: SMALL_BYTES },
  /** Works along a line in short steps, and waits for the router between them. */
  matching: { lane: 'long', inlineBelowBytes: SMALL_BYTES },
  /** Is slow however small its input is. */
  slow: { lane: 'long', inlineBelowBytes: 0 },
} as const;

const starting = new AsyncLocalStorage<true>();

/** For the server's own work before it listens: there is nobody to hold up, so it starts no thread. */
export const withoutThreads = <Result>(work: () => Result) => starting.run(true, work);

type Task = (input: never, helpers: never) => unknown;

/** The texts and bytes in an input, which is how all that can be large is handed to a task. */
function sizeOf(input: unknown): number {
  if (typeof input === 'string' || input instanceof Uint8Array) return input.length;
  const values = input instanceof Object ? Object.values(input) : [];
  return values.reduce<number>((sum, value) => sum + sizeOf(value), 0);
}

/**
 * The exports of a `*.task.ts` file, run where they hold up no other request:
 * `tasksOf<typeof tasks>('services/draft.task', 'json')('open', stored)`.
 * Routes and drafts go in and out as JSON text, since copying their objects to a thread takes
 * longer than parsing them. An `ApiError` arrives whole.
 */
export const tasksOf =
  <Tasks extends Record<keyof Tasks, Task>>(
    sourcePath: Job['sourcePath'],
    kind: keyof typeof KINDS,
  ) =>
  <Name extends keyof Tasks & string>(name: Name, ...[input, helpers]: Parameters<Tasks[Name]>) => {
    const { lane, inlineBelowBytes } = KINDS[kind];
    const job = { sourcePath, name, input };
    const isInline = starting.getStore() || sizeOf(input) < inlineBelowBytes;
    const running = isInline ? doJob(job, helpers) : runInThread(lane, job, helpers as Helpers);
    return running as Promise<Awaited<ReturnType<Tasks[Name]>>>;
  };
