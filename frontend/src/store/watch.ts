import { store, type RootState } from './store';

/** Calls back now and whenever the selected value changes. */
export function watch<Value>(
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
) {
  let last = select(store.getState());
  const stop = store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    listener(value);
  });
  listener(last);
  return stop;
}
