export type Unsubscribe = () => void;

export type Subscribe<Event> = (listener: (event: Event) => void) => Unsubscribe;

export interface Emitter<Event> {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
  getListenerCount: () => number;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
    getListenerCount: () => listeners.size,
  };
}
