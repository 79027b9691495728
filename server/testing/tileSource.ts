import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {onTestFinished} from 'vitest';

import {buildJpeg} from './fakes';

export const TOWN_TILE_PATH = '/tiles/standard/14/8610/5667';

/** Serves one image for every tile on the loopback interface, until the current test finishes. */
export async function startTileSource() {
  const tileBytes = await buildJpeg();
  const server = createServer((_request, response) => response.end(tileBytes));
  const listenOnPort = (port: number) =>
    once(server.listen(port, '127.0.0.1'), 'listening');
  async function stop(): Promise<void> {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await closed;
  }

  await listenOnPort(0);
  onTestFinished(stop);
  const {port} = server.address() as AddressInfo;
  const source = {
    attribution: 'Map',
    maxZoom: 18,
    urlTemplate: `http://127.0.0.1:${port}/{z}/{x}/{y}`,
  };
  return {
    tileSources: {standard: source, satellite: source},
    stop,
    restart: () => listenOnPort(port),
  };
}
