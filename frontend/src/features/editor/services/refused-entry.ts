/**
 * An entry that was refused must not vanish with its form, as if it had been taken.
 * Puts the cursor back into it, and says whether there is one.
 */
export function returnToRefusedEntry(): boolean {
  const refused = document.querySelector<HTMLElement>('input[data-entry][aria-invalid=true]');
  refused?.focus();
  return !!refused;
}
