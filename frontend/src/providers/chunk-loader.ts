// React's `lazy` keeps a failure for good, so a chunk of the website never fails here: it is
// fetched until it arrives. `expo` installs the loader that is wrapped below.
import 'expo';
import { backoffMs } from '@/lib/backoff';
import { onChanceToConnect } from '@/lib/connection';
import { observable } from '@/lib/observable';
import { setAlarm } from '@/lib/scheduler';
import { store } from '@/store';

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

const isSignedIn = () => !!store.getState().account.user;

const nextSignIn = () =>
  new Promise<void>((resolve) => {
    const stop = store.subscribe(() => {
      if (!isSignedIn()) return;
      stop();
      resolve();
    });
  });

/** Any screen may need what the screens share. Signed out, only texts are loaded, which do not. */
const withSharedChunk =
  (load: LoadChunk): LoadChunk =>
  async (path) => {
    // The router asks for every layout as it starts, long before it shows one.
    if (path.includes('/_layout-') && !isSignedIn()) await nextSignIn();
    const shared = isSignedIn() && document.body.dataset.sharedChunk;
    await Promise.all([load(path), shared && load(shared)]);
  };

/** Metro calls this for every `import()` of a chunk. */
const metro = globalThis as unknown as { __loadBundleAsync: LoadChunk };
metro.__loadBundleAsync = untilLoaded(withSharedChunk(metro.__loadBundleAsync));
