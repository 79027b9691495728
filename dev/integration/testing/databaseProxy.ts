import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';

import {onTestFinished} from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;
/** The type byte `Z` and the length of ReadyForQuery, which ends each response. */
const READY_FOR_QUERY = Buffer.from([0x5a, 0, 0, 0, 5]);

/** Starts a TCP proxy on the loopback interface whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  let remainingResponseCount = Infinity;

  function cut(): void {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  function trackSocket(socket: Socket, peer: Socket): void {
    sockets.add(socket);
    socket
      .on('error', () => peer.destroy())
      .on('close', () => {
        sockets.delete(socket);
        peer.destroy();
      });
  }

  const proxy = createServer({noDelay: true}, client => {
    if (isCut) return void client.resetAndDestroy();
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port) || DEFAULT_POSTGRESQL_PORT,
      noDelay: true,
    });
    trackSocket(client, upstream);
    trackSocket(upstream, client);
    client.pipe(upstream).on('data', (chunk: Buffer) => {
      if (chunk.includes(READY_FOR_QUERY)) remainingResponseCount -= 1;
      if (remainingResponseCount < 0) cut();
      else client.write(chunk);
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    cut();
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** Drops the open connections and refuses new ones. */
    cut,
    /** Cuts at the response after `responseCount` others. PostgreSQL has then run a statement whose result is lost. */
    cutAfter(responseCount: number): void {
      remainingResponseCount = responseCount;
    },
    /** Returns whether the connections were cut. */
    restore(): boolean {
      const wasCut = isCut;
      isCut = false;
      remainingResponseCount = Infinity;
      return wasCut;
    },
  };
}
