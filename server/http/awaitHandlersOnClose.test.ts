import {EventEmitter, once} from 'node:events';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {expect, it} from 'vitest';

import {createLogger} from '../logger';
import {awaitHandlersOnClose} from './awaitHandlersOnClose';
import {createApi} from './createApi';

it.each(['onRequest', 'handler'])(
  'closes only after the %s of a disconnected client has finished',
  async stepName => {
    const api = await createApi(createLogger('silent'), false);
    const stepEvents = new EventEmitter();
    let hasFinished = false;
    async function runSlowStep() {
      stepEvents.emit('start');
      await once(api.server, 'close');
      await yieldToEventLoop();
      await yieldToEventLoop();
      hasFinished = true;
    }
    awaitHandlersOnClose(api);
    api.route({
      method: 'GET',
      url: '/slow',
      handler: () => 'done',
      [stepName]: runSlowStep,
    });
    const url = await api.listen({host: '127.0.0.1', port: 0});
    const response = fetch(`${url}/slow`).catch(() => null);
    await once(stepEvents, 'start');
    api.server.closeAllConnections();
    await response;

    await api.close();

    expect(hasFinished).toBe(true);
  },
);
