/** A value that lives outside React, in the shape that `useSyncExternalStore` reads. */
export function observable<Value>(value: Value) {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    isWatched: () => listeners.size > 0,
    set(next: Value) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Observable<Value> = ReturnType<typeof observable<Value>>;
