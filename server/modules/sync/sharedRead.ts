import {setImmediate} from 'node:timers/promises';

/**
 * Returns a function whose calls within one turn of the event loop share one call of `read`. That call starts after
 * all of them, so no caller receives a value that is older than its own call.
 */
export function createSharedRead<Value>(
  read: () => Promise<Value>,
): () => Promise<Value> {
  let nextRead: Promise<Value> | undefined;
  return () =>
    (nextRead ??= setImmediate().then(() => {
      nextRead = undefined;
      return read();
    }));
}
