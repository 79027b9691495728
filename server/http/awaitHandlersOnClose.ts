import {PromiseTracker} from '../PromiseTracker';
import type {Api} from './createApi';

/**
 * Fastify's `close` waits only for open connections, but a route's `onRequest` hooks and handler keep running after
 * its client has disconnected. Call this after everything that adds such hooks to routes.
 */
export function awaitHandlersOnClose(api: Api): void {
  const calls = new PromiseTracker();

  function trackCalls<This, Args extends unknown[], Result>(
    callback: (this: This, ...args: Args) => Result,
  ) {
    return function runTracked(this: This, ...args: Args): Result {
      const result = callback.apply(this, args);
      if (result instanceof Promise) void calls.track(result);
      return result;
    };
  }

  api.addHook('onRoute', route => {
    route.onRequest = [route.onRequest ?? []].flat().map(trackCalls);
    route.handler = trackCalls(route.handler);
  });
  api.addHook('onClose', () => calls.waitUntilIdle());
}
