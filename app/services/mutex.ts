export type Mutex = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. It is not reentrant. */
export function createMutex(): Mutex {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
