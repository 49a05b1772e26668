// What was typed and not taken must not vanish with its form, as if it had been taken.

/** Puts the cursor back into a refused entry, and says whether there is one. */
export function returnToRefusedEntry(): boolean {
  const refused = document.querySelector<HTMLElement>('input[data-entry][aria-invalid=true]');
  refused?.focus();
  return !!refused;
}

const awaited = new Set<Promise<void>>();

/** @param answer ends once the server has judged an entry, and its field shows the outcome */
export function awaitEntry(answer: Promise<void>) {
  awaited.add(answer);
  void answer.finally(() => awaited.delete(answer));
}

/** An action that closes the form in hand. It waits for the entries, and a refused one stops it. */
export const leavingForm =
  <Args extends unknown[]>(leave: (...args: Args) => void) =>
  (...args: Args) => {
    const go = () => returnToRefusedEntry() || leave(...args);
    if (awaited.size > 0) void Promise.allSettled(awaited).then(go);
    else go();
  };
