import { AsyncLocalStorage } from 'node:async_hooks';
import pLimit, { type LimitFunction } from 'p-limit';
import { tooOften } from '../errors';

/** Each has threads of its own, so that a driver's route waits for no scan or hand-out. */
export type Lane = 'brief' | 'long';

/** Of one lane. */
export const THREADS = 4;
/** Half of them, so that whatever one company asks for, another's task starts at once. */
const RUNNING_PER_COMPANY = THREADS / 2;
const TASKS_PER_COMPANY = 200;
const RETRY_AFTER_S = 10;

/** The company whose request is being served. */
export const servedCompany = new AsyncLocalStorage<string | null>();

const queues = new Map<string, LimitFunction>();

export function inCompanysTurn<Result>(lane: Lane, work: () => Promise<Result>): Promise<Result> {
  const key = `${lane} ${servedCompany.getStore()}`;
  const queue = queues.get(key) ?? pLimit(RUNNING_PER_COMPANY);
  queues.set(key, queue);
  if (queue.activeCount + queue.pendingCount >= TASKS_PER_COMPANY)
    return Promise.reject(tooOften(RETRY_AFTER_S));
  return queue(work);
}
