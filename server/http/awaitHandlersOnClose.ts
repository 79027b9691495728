import {PromiseTracker} from '../PromiseTracker';
import type {Api} from './createApi';

/** Fastify's `close` waits only for open connections, but a handler keeps running after its client has disconnected. */
export function awaitHandlersOnClose(api: Api): void {
  const handlers = new PromiseTracker();
  api.addHook('onRoute', route => {
    const {handler} = route;
    route.handler = function trackHandler(request, reply) {
      const result: unknown = handler.call(this, request, reply);
      return result instanceof Promise ? handlers.track(result) : result;
    };
  });
  api.addHook('onClose', () => handlers.waitUntilIdle());
}
