import type {Unsubscribe} from '../platform/subscription';

export interface Emitter<Value> {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  getListenerCount: () => number;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const subscriptions = new Set<{listener: (value: Value) => void}>();
  return {
    emit(value) {
      for (const {listener} of [...subscriptions]) listener(value);
    },
    subscribe(listener) {
      const subscription = {listener};
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    getListenerCount: () => subscriptions.size,
  };
}
