import type { PushMessage } from '@otn/domain';

/** Word from the server that something changed. It carries no data, which is fetched as usual. */
export interface PushChannel {
  /** Resolves once no later change can go unnoticed. */
  register(): Promise<void>;
  /** Gives a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): void;
}
