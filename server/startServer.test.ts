import {describe, expect, it, onTestFinished} from 'vitest';

import {startServer} from './startServer';
import {
  buildMunicipalityConfig,
  FakeClock,
  RecordingMailer,
} from './testing/fakes';
import {createTemporaryDatabase} from './testing/temporaryDatabase';

async function startInstance(databaseUrl: string) {
  const server = await startServer({
    databaseUrl,
    municipality: buildMunicipalityConfig(),
    sessionSecret: 'secret',
    host: '127.0.0.1',
    port: 0,
    trustProxy: false,
    logLevel: 'silent',
    mailer: new RecordingMailer(),
    clock: new FakeClock(),
  });
  onTestFinished(() => server.stop());
  return server;
}

describe('startServer', () => {
  it('starts two instances at once on an empty database', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(() => database.drop());

    const servers = await Promise.all([
      startInstance(database.url),
      startInstance(database.url),
    ]);

    const responses = await Promise.all(
      servers.map(server => fetch(`${server.url}/sync`)),
    );
    expect(responses.map(response => response.status)).toEqual([200, 200]);
  });
});
