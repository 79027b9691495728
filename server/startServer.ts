import type {ServerConfig} from './config';
import {createServer, type Server, type ServerOptions} from './createServer';
import {closeDatabase, openDatabase} from './database/database';
import {migrateDatabase} from './database/migrateDatabase';
import {createLogger} from './logger';

export type StartOptions = Omit<ServerConfig, 'smtpUrl' | 'mailFrom'> &
  Pick<ServerOptions, 'mailer' | 'pushGateway' | 'clock'>;

export interface RunningServer extends Server {
  /** Such as `http://127.0.0.1:3000`. */
  url: string;
  /** Stops accepting requests, waits for running requests and jobs, and closes the database. */
  stop(): Promise<void>;
}

/** Migrates the database, starts the jobs and listens. Port 0 selects a free port. */
export async function startServer({
  databaseUrl,
  host,
  port,
  logLevel,
  ...options
}: StartOptions): Promise<RunningServer> {
  const logger = createLogger(logLevel);
  const database = openDatabase(databaseUrl, logger);
  let server: Server | undefined;

  async function stop(): Promise<void> {
    await server?.api.close();
    await closeDatabase(database);
  }

  try {
    await migrateDatabase(database);
    server = await createServer({...options, database, logger});
    await server.context.jobQueue.start(server.context);
    return {...server, url: await server.api.listen({host, port}), stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
