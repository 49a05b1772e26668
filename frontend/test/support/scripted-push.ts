import type { PushMessage } from '@otn/domain';

/** A `PushChannel` whose messages come from the test. */
export function createScriptedPush() {
  const handlers = new Set<(message: PushMessage) => void>();
  const channel = {
    isRegistered: false,
    register: async () => void (channel.isRegistered = true),
    unregister: () => void (channel.isRegistered = false),
    onMessage(handler: (message: PushMessage) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (message: PushMessage) =>
      channel.isRegistered && handlers.forEach((handler) => handler(message)),
  };
  return channel;
}
