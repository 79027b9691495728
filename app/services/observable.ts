import type {Unsubscribe} from '../platform/subscription';
import {createEmitter} from './emitter';

/** A value that React reads with `useSyncExternalStore(observable.subscribe, observable.get)`. */
export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** `start` runs when the first listener subscribes, and its result when the last one unsubscribes. */
export function createObservable<Value>(
  initialValue: Value,
  start?: () => Unsubscribe,
): Observable<Value> {
  const changes = createEmitter();
  let value = initialValue;
  let stop: Unsubscribe | undefined;

  return {
    get: () => value,
    set(nextValue) {
      if (Object.is(nextValue, value)) return;
      value = nextValue;
      changes.emit();
    },
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      if (changes.getListenerCount() === 1) stop = start?.();
      return () => {
        unsubscribe();
        if (changes.getListenerCount() > 0) return;
        stop?.();
        stop = undefined;
      };
    },
  };
}
