import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

/** Lets a shutdown wait for work that a library starts but does not await. */
export class PromiseTracker {
  private readonly pendingPromises = new Set<Promise<unknown>>();

  track<Result>(promise: Promise<Result>): Promise<Result> {
    const removePromise = () => this.pendingPromises.delete(promise);
    this.pendingPromises.add(promise);
    promise.then(removePromise, removePromise);
    return promise;
  }

  /** Resolves when no promise is pending, including those that the result of an earlier one starts. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingPromises);
      await yieldToEventLoop();
    } while (this.pendingPromises.size > 0);
  }
}
