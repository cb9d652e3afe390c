/** Adds a listener and returns the function that removes it. */
export type Subscribe<Event> = (listener: (event: Event) => void) => () => void;

interface EventEmitter<Event> {
  emit(event: Event): void;
  subscribe: Subscribe<Event>;
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
