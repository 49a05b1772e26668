import { lazy, type ComponentType } from 'react';
import { onChanceToConnect } from './connection';

const nextChanceToConnect = () =>
  new Promise<void>((resolve) => {
    const stop = onChanceToConnect(() => {
      stop();
      resolve();
    });
  });

/** React's `lazy` keeps a failure for good. This fetches a chunk again when the network returns. */
export function lazyScreen<Props>(load: () => Promise<{ default: ComponentType<Props> }>) {
  const persist = (): ReturnType<typeof load> =>
    load().catch((error: unknown) => {
      if (!(error instanceof Error && error.name === 'AsyncRequireError')) throw error;
      return nextChanceToConnect().then(persist);
    });
  return lazy(persist);
}
