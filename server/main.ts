import {systemClock} from '@townbell/domain/time/clock';
import {MS_PER_SECOND} from '@townbell/domain/time/durations';

import {loadEnvironment, readServerConfig} from './config';
import {isConnectionError} from './database/connectionErrors';
import {createSmtpMailer} from './modules/mail/mailer';
import {reportFatalError} from './reportFatalError';
import {type RunningServer, startServer} from './startServer';

/** Shorter than the 30 seconds after which service managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * MS_PER_SECOND;

async function shutDown(server: RunningServer, signal: string): Promise<void> {
  const {logger} = server.context;
  logger.info({signal}, 'Shutting down');
  setTimeout(() => {
    logger.error({timeoutMs: SHUTDOWN_TIMEOUT_MS}, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
}

/** pg-boss's scheduler does not await its completion query, so a lost connection would end the process. */
function ignoreConnectionRejections({context}: RunningServer): void {
  process.on('unhandledRejection', error => {
    if (!isConnectionError(error)) throw error;
    context.logger.warn({err: error}, 'Background query lost its connection');
  });
}

async function runServer(): Promise<void> {
  const {smtpUrl, mailFrom, ...config} = readServerConfig(loadEnvironment());
  const server = await startServer({
    ...config,
    mailer: createSmtpMailer({smtpUrl, mailFrom}),
    clock: systemClock,
  });

  ignoreConnectionRejections(server);

  // npm forwards a signal that the terminal has also sent, so only the first one counts.
  const signal = await new Promise<string>(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await shutDown(server, signal);
}

await runServer().catch(reportFatalError);
