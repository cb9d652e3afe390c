import type { StoreApi } from 'zustand/vanilla';

/**
 * Calls `listener` now, and whenever the selected value changes. Its `signal` aborts at the next
 * change, so that asynchronous work for an outdated value can stop.
 */
export function observeStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value, signal: AbortSignal) => void,
): void {
  let value = selectValue(store.getState());
  let controller = new AbortController();

  store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (Object.is(nextValue, value)) return;
    value = nextValue;
    controller.abort();
    controller = new AbortController();
    listener(value, controller.signal);
  });
  listener(value, controller.signal);
}
