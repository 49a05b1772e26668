// React's `lazy` keeps a failure for good, so a chunk of the website never fails here: it is
// fetched until it arrives. `expo` installs the loader that is wrapped below.
import 'expo';
import { backoffMs } from '@/lib/backoff';
import { onChanceToConnect } from '@/lib/connection';
import { observable } from '@/lib/observable';
import { setAlarm } from '@/lib/scheduler';

type LoadChunk = (path: string) => Promise<void>;

/** How many chunks could not be fetched, and wait for their next try. */
export const failedChunks = observable(0);

const countFailed = (change: number) => failedChunks.set(failedChunks.get() + change);

/** False if the network failed. A chunk that arrives and throws is a fault, and is passed on. */
const arrives = (loading: Promise<void>) =>
  loading.then(
    () => true,
    (error: unknown) => {
      if (error instanceof Error && error.name === 'AsyncRequireError') return false;
      throw error;
    },
  );

/** Resolves when the wait is over, or sooner if the network comes back. */
async function nextTry(failures: number) {
  let stops: (() => void)[] = [];
  await new Promise<void>((resolve) => {
    stops = [setAlarm(backoffMs(failures), resolve), onChanceToConnect(resolve)];
  });
  stops.forEach((stop) => stop());
}

const untilLoaded =
  (load: LoadChunk): LoadChunk =>
  async (path) => {
    if (await arrives(load(path))) return;
    countFailed(1);
    try {
      let failures = 0;
      do await nextTry(++failures);
      while (!(await arrives(load(path))));
    } finally {
      countFailed(-1);
    }
  };

/** Metro calls this for every `import()` of a chunk. */
const metro = globalThis as unknown as { __loadBundleAsync: LoadChunk };
metro.__loadBundleAsync = untilLoaded(metro.__loadBundleAsync);
