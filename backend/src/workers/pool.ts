import { MessageChannel } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { ApiError } from '../errors';
import type { Helpers, Job } from './job';
import type { HelperCall } from './job.worker';
import { threadExecArgv, threadFile } from './launch';
import { outcomeOf, valueOf } from './outcome';
import { inCompanysTurn, THREADS, type Lane } from './turns';

const TIME_LIMIT_MS = 120_000;
const HEAP_LIMIT_MB = 1024;

/** The heap's limit does not cover buffers, such as the unpacked streams of a PDF. */
const GROWTH_LIMIT_BYTES = 1.5 * 2 ** 30;
const WATCH_INTERVAL_MS = 100;

const pools: Partial<Record<Lane, Piscina>> = {};
let runningCount = 0;

const poolOf = (lane: Lane) =>
  (pools[lane] ??= new Piscina({
    filename: threadFile('workers/job.worker'),
    // One stays warm: starting it takes longer than a usual release.
    minThreads: 1,
    maxThreads: THREADS,
    idleTimeout: 300_000,
    execArgv: threadExecArgv,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  }));

/** Threads share one measure of memory, so tasks that run together share their allowances. */
function watchMemory(onExcess: () => void) {
  const before = process.memoryUsage.rss();
  let mostBusy = 1;
  return setInterval(() => {
    mostBusy = Math.max(mostBusy, runningCount);
    if (process.memoryUsage.rss() - before > mostBusy * GROWTH_LIMIT_BYTES) onExcess();
  }, WATCH_INTERVAL_MS);
}

/** Each call of a helper starts the job's time limit anew. */
async function runLimited(lane: Lane, job: Job, helpers: Helpers = {}) {
  const stop = new AbortController();
  const { signal } = stop;
  const deadline = setTimeout(() => stop.abort(), TIME_LIMIT_MS);
  const watch = watchMemory(() => stop.abort());
  const { port1, port2 } = new MessageChannel();
  port1.on('message', async ({ name, question, reply }: HelperCall) => {
    deadline.refresh();
    reply.postMessage(await outcomeOf(() => helpers[name]!(...(question as never[]))));
  });
  runningCount++;
  try {
    const order = { job, helperNames: Object.keys(helpers), port: port2 };
    return valueOf(await poolOf(lane).run(order, { signal, transferList: [port2] as never }));
  } catch (error) {
    const outOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    if (!signal.aborted && !outOfMemory) throw error;
    throw new ApiError(413, 'tooLarge', 'This takes more time or memory than the server allows.');
  } finally {
    runningCount--;
    port1.removeAllListeners('message').close();
    clearTimeout(deadline);
    clearInterval(watch);
  }
}

export const runInThread = (lane: Lane, job: Job, helpers?: Helpers) =>
  inCompanysTurn(lane, () => runLimited(lane, job, helpers));

export async function stopTasks() {
  for (const lane of Object.keys(pools) as Lane[]) {
    await pools[lane]!.destroy();
    delete pools[lane];
  }
}
