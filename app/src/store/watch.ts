import { store, type RootState } from './index';

/** Calls the listener now and whenever the selected value changes, until the returned function is called. */
export function watch<Value>(
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): () => void {
  let current = select(store.getState());
  listener(current);
  return store.subscribe(() => {
    const next = select(store.getState());
    if (next === current) return;
    current = next;
    listener(next);
  });
}
