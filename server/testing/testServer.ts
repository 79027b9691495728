import {onTestFinished} from 'vitest';

import {createServer, type Server, type ServerOptions} from '../createServer';
import {closeDatabase, openDatabase} from '../database/database';
import {createLogger} from '../logger';
import {buildMunicipalityConfig, FakeClock, RecordingMailer} from './fakes';
import {createTestClient, type TestClient} from './testClient';
import {createTestDatabase} from './testDatabase';

const TEST_SESSION_SECRET = 'test-session-secret-of-sufficient-length';

interface TestServerOptions extends Partial<
  Omit<ServerOptions, 'database' | 'clock' | 'logger'>
> {
  /** Another test server's `databaseUrl`, for a second instance on its database. */
  databaseUrl?: string;
  clock?: FakeClock;
}

export interface TestServer extends Server {
  databaseUrl: string;
  clock: FakeClock;
  /** What the default mailer has sent. */
  sentMails: RecordingMailer['messages'];
  /** One JSON text for each log entry. */
  logLines: string[];
  anonymous: TestClient;
  /** Runs the enqueued jobs and their retries. No worker or schedule runs unless the test starts the queue. */
  drainJobs(): Promise<void>;
}

/** Returns a server on a database of its own. Both are removed when the current test finishes. */
export async function createTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const {
    databaseUrl = (await createTestDatabase()).url,
    clock = new FakeClock(),
    ...overrides
  } = options;
  const logLines: string[] = [];
  const logger = createLogger('debug', {
    write: line => void logLines.push(line),
  });
  const database = openDatabase(databaseUrl, logger);
  onTestFinished(() => closeDatabase(database));

  const mailer = new RecordingMailer();
  const {api, context} = await createServer({
    database,
    clock,
    logger,
    mailer,
    municipality: buildMunicipalityConfig(),
    sessionSecret: TEST_SESSION_SECRET,
    trustProxy: false,
    ...overrides,
  });
  onTestFinished(() => api.close());

  return {
    api,
    context,
    databaseUrl,
    clock,
    logLines,
    sentMails: mailer.messages,
    anonymous: createTestClient(api),
    drainJobs: () => context.jobQueue.drain(context),
  };
}
