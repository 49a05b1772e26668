import { AsyncLocalStorage } from 'node:async_hooks';
import pLimit, { type LimitFunction } from 'p-limit';
import { tooOften } from '../errors';

export const THREADS = 4;
/** Half of them, so that whatever one company asks for, another's task starts at once. */
const RUNNING_PER_COMPANY = THREADS / 2;
const TASKS_PER_COMPANY = 200;
const RETRY_AFTER_S = 10;

/** The company whose request is being served. */
export const servedCompany = new AsyncLocalStorage<string | null>();

const queues = new Map<string | null | undefined, LimitFunction>();

export function inCompanysTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const company = servedCompany.getStore();
  const queue = queues.get(company) ?? pLimit(RUNNING_PER_COMPANY);
  queues.set(company, queue);
  if (queue.activeCount + queue.pendingCount >= TASKS_PER_COMPANY)
    return Promise.reject(tooOften(RETRY_AFTER_S));
  return queue(work);
}
