import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Listens on the loopback interface. A `port` of 0 selects a free port. */
export async function startListening(
  server: Server,
  port: number,
): Promise<RunningServer> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
