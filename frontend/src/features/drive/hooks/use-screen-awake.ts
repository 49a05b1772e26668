import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';
import { logged } from '@/lib/log';
import { needsTap } from '@/runtime/speech/first-tap';

/** A browser may refuse the lock until it has been touched, and drops it whenever the page is hidden. */
export function useScreenAwake() {
  const tag = useId();
  useEffect(() => {
    const refused = logged('keep the screen awake');
    let isHeld = false;
    let asked = Promise.resolve();
    const keepAwake = () => {
      asked = activateKeepAwakeAsync(tag).then(() => void (isHeld = true), refused);
    };
    keepAwake();
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') keepAwake();
    });
    const stopAwaitingTap = needsTap.subscribe(keepAwake);
    return () => {
      stopAwaitingTap();
      returns.remove();
      asked.then(() => (isHeld ? deactivateKeepAwake(tag) : undefined)).catch(refused);
    };
  }, [tag]);
}
