import { backoffMs } from '@/lib/backoff';
import type { Failure } from '@/lib/failure';
import { setAlarm } from '@/lib/scheduler';

/** Failures that say nothing against the item itself. */
export const isPassing = ({ code, status }: Failure) =>
  ['offline', 'cancelled', 'subscription'].includes(code) ||
  (status !== undefined && (status >= 500 || [401, 408, 429].includes(status)));

/** @param sendAll sends what can be sent, and says whether anything has to be tried again */
export function createLane(sendAll: () => Promise<boolean>) {
  let running: Promise<void> | undefined;
  let isAskedAgain = false;
  let failures = 0;
  let cancelRetry: (() => void) | undefined;

  async function run() {
    cancelRetry?.();
    let mustRetry;
    do {
      isAskedAgain = false;
      mustRetry = await sendAll();
    } while (isAskedAgain);
    running = undefined;
    failures = mustRetry ? failures + 1 : 0;
    if (mustRetry) cancelRetry = setAlarm(backoffMs(failures), send);
  }

  function send() {
    isAskedAgain = true;
    return (running ??= run());
  }
  return send;
}
