import {EventEmitter, once} from 'node:events';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {expect, it} from 'vitest';

import {createLogger} from '../logger';
import {awaitHandlersOnClose} from './awaitHandlersOnClose';
import {createApi} from './createApi';

it('closes only after the handler of a disconnected client has finished', async () => {
  const api = await createApi(createLogger('silent'), false);
  const handlerEvents = new EventEmitter();
  let hasFinished = false;
  awaitHandlersOnClose(api);
  api.get('/slow', async () => {
    handlerEvents.emit('start');
    await once(api.server, 'close');
    await yieldToEventLoop();
    hasFinished = true;
  });
  const url = await api.listen({host: '127.0.0.1', port: 0});
  const response = fetch(`${url}/slow`).catch(() => null);
  await once(handlerEvents, 'start');
  api.server.closeAllConnections();
  await response;

  await api.close();

  expect(hasFinished).toBe(true);
});
