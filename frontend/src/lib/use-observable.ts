import { useMemo, useSyncExternalStore } from 'react';
import { whileInView } from './in-view';
import type { Observable } from './observable';

export function useObservable<Value>({ subscribe, get }: Observable<Value>): Value {
  const subscribeInView = useMemo(() => whileInView(subscribe), [subscribe]);
  return useSyncExternalStore(subscribeInView, get);
}
