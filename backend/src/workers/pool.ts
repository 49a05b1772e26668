import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { ApiError } from '../errors';
import { threadExecArgv, threadFile } from './launch';
import { inCompanysTurn, THREADS } from './turns';

const TIME_LIMIT_MS = 120_000;
const HEAP_LIMIT_MB = 1024;

/** The heap's limit does not cover buffers, such as the unpacked streams of a PDF. */
const GROWTH_LIMIT_BYTES = 1.5 * 2 ** 30;
const WATCH_INTERVAL_MS = 100;

/** The input of a task that says how far it is. Each report starts its time limit anew. */
export interface Reporting {
  progress?: MessagePort;
}

let pool: Piscina | undefined;

/** Threads share one measure of memory, so tasks that run together share their allowances. */
function watchMemory(threads: Piscina, onExcess: () => void) {
  const before = process.memoryUsage.rss();
  let mostBusy = 1;
  return setInterval(() => {
    mostBusy = Math.max(mostBusy, threads.threads.length - threads.idleThreads);
    if (process.memoryUsage.rss() - before > mostBusy * GROWTH_LIMIT_BYTES) onExcess();
  }, WATCH_INTERVAL_MS);
}

/**
 * Runs the default export of a `*.task.ts` file off the event loop:
 * `runTask<typeof release>('services/release.task', draft)`. A thrown error arrives with its
 * message only, so a task returns its refusals as values.
 * @param sourcePath below `backend/src`, without the extension
 */
export const runTask = <Task extends (input: never) => unknown>(
  sourcePath: `${string}.task`,
  input: Parameters<Task>[0],
  onProgress?: (progress: never) => void,
): Promise<Awaited<ReturnType<Task>>> =>
  inCompanysTurn(() => runLimited(sourcePath, input, onProgress));

async function runLimited(
  sourcePath: string,
  input: unknown,
  onProgress?: (progress: never) => void,
) {
  pool ??= new Piscina({
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 300_000,
    execArgv: threadExecArgv,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });
  const stop = new AbortController();
  const { signal } = stop;
  const deadline = setTimeout(() => stop.abort(), TIME_LIMIT_MS);
  const watch = watchMemory(pool, () => stop.abort());
  const channel = onProgress && new MessageChannel();
  channel?.port1.on('message', (progress) => {
    deadline.refresh();
    onProgress!(progress as never);
  });
  try {
    return await pool.run(channel ? { ...(input as object), progress: channel.port2 } : input, {
      filename: threadFile(sourcePath),
      signal,
      transferList: channel && ([channel.port2] as never),
    });
  } catch (error) {
    const outOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    if (!signal.aborted && !outOfMemory) throw error;
    throw new ApiError(413, 'tooLarge', 'This takes more time or memory than the server allows.');
  } finally {
    channel?.port1.removeAllListeners('message').close();
    clearTimeout(deadline);
    clearInterval(watch);
  }
}

export async function stopTasks() {
  await pool?.destroy();
  pool = undefined;
}
