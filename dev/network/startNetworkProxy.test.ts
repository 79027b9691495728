import {once} from 'node:events';
import {createServer} from 'node:http';

import {expect, it, onTestFinished} from 'vitest';

import {CONNECTIVITY_PATH} from './paths';
import {startListening} from './startListening';
import {startNetworkProxy} from './startNetworkProxy';

async function startNetwork() {
  const apiServer = createServer((request, response) => {
    if (request.url !== '/long-poll') request.pipe(response.writeHead(201));
  });
  const api = await startListening(apiServer, 0);
  const proxy = await startNetworkProxy({apiUrl: api.url, port: 0});
  onTestFinished(() => proxy.close().then(() => api.close()));
  const setConnectivity = (state: string) =>
    fetch(`${proxy.url}${CONNECTIVITY_PATH}/${state}`, {method: 'POST'});
  return {apiServer, url: proxy.url, setConnectivity};
}

it('forwards a request and its response', async () => {
  const {url} = await startNetwork();

  const response = await fetch(`${url}/echo`, {method: 'POST', body: 'text'});

  expect([response.status, await response.text()]).toEqual([201, 'text']);
});

it('drops a new request while offline', async () => {
  const {url, setConnectivity} = await startNetwork();

  await setConnectivity('offline');

  await expect(fetch(`${url}/echo`)).rejects.toThrow('fetch failed');
});

it('drops an open request when it goes offline', async () => {
  const {apiServer, url, setConnectivity} = await startNetwork();
  const result = fetch(`${url}/long-poll`).catch((error: unknown) => error);
  await once(apiServer, 'request');

  await setConnectivity('offline');

  expect(await result).toBeInstanceOf(TypeError);
});

it('forwards requests again after reconnection', async () => {
  const {url, setConnectivity} = await startNetwork();
  await setConnectivity('offline');

  await setConnectivity('online');

  expect((await fetch(`${url}/echo`)).status).toBe(201);
});
