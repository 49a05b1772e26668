// Installs the loader that is wrapped below.
import 'expo';
import { observable } from '@/lib/observable';
import { backoffMs } from '@/lib/backoff';
import { onChanceToConnect } from '@/lib/connection';

/** How many of the website's chunks could not be fetched, and wait for their next try. */
export const failedChunks = observable(0);

const nextTry = (failures: number) =>
  new Promise<void>((resolve) => {
    const go = () => {
      clearTimeout(timer);
      stopListening();
      resolve();
    };
    const timer = setTimeout(go, backoffMs(failures));
    const stopListening = onChanceToConnect(go);
  });

/** Metro calls this for every `import()` of a chunk. */
const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> };
const loadOnce = metro.__loadBundleAsync;

// React's `lazy` keeps a failure for good, so a chunk never fails: it is fetched until it arrives.
metro.__loadBundleAsync = async (path) => {
  let failures = 0;
  try {
    for (;;) {
      try {
        return await loadOnce(path);
      } catch (error) {
        if (!(error instanceof Error && error.name === 'AsyncRequireError')) throw error;
        if (++failures === 1) failedChunks.set(failedChunks.get() + 1);
        await nextTry(failures);
      }
    }
  } finally {
    if (failures > 0) failedChunks.set(failedChunks.get() - 1);
  }
};
