import { AppState } from 'react-native';

type Subscribe = (listener: () => void) => () => void;

/** The listeners that are owed word of a change. */
const owed = new Set<() => void>();

AppState.addEventListener('change', (state) => {
  if (state === 'background') return;
  for (const listener of [...owed]) if (owed.delete(listener)) listener();
});

/**
 * Passes changes on to a screen only while the app is in view, and once when it comes back. A locked
 * Android phone draws nothing, and keeps every change of the views until it is unlocked.
 */
export const whileInView =
  (subscribe: Subscribe): Subscribe =>
  (listener) => {
    const stop = subscribe(() => {
      if (AppState.currentState === 'background') owed.add(listener);
      else listener();
    });
    return () => {
      owed.delete(listener);
      stop();
    };
  };
