import { observable } from '@/lib/observable';

const TAPS = ['click', 'keyup'];

/** A browser keeps a page silent until it has been touched, as after a reload in mid-trip. */
export const needsTap = observable(true);

/** Runs `unlock` inside that first tap. */
export function onFirstTap(unlock: () => void) {
  const tapped = new AbortController();
  function onTap({ isTrusted }: Event) {
    if (!isTrusted) return;
    tapped.abort();
    needsTap.set(false);
    unlock();
  }
  for (const type of TAPS) addEventListener(type, onTap, { capture: true, signal: tapped.signal });
}
