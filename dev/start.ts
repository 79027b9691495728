import {once} from 'node:events';

import {systemClock} from '@townbell/domain/time/clock';

import {
  describeUnreachableDatabase,
  isConnectionError,
} from '../server/database/connectionErrors';
import {reportFatalError} from '../server/reportFatalError';
import {getDevelopmentDatabaseUrl} from '../server/testing/temporaryDatabase';
import {createDemoMunicipality} from './demo/demoMunicipality';
import {seedDemoTown} from './demo/seedDemoTown';
import {startDemoServer} from './demo/startDemoServer';
import {TEST_LOGINS} from './demo/testLogins';
import {type DevSettings, readDevSettings} from './devSettings';
import {ensureDatabase} from './ensureDatabase';
import {startNetworkProxy} from './network/startNetworkProxy';
import {startStatusServer} from './network/startStatusServer';
import {startMetro} from './startMetro';
import {startTownServer, type TownServer} from './startTownServer';

const TEST_LOGIN_TEXT = `Test logins (under More; staff codes appear here and in the preview's mailbox)
  Staff     ${TEST_LOGINS.staffEmail}
  Editor    ${TEST_LOGINS.editorEmail}
  Business  ${TEST_LOGINS.businessAccessCode}
`;

const cleanupTasks: (() => Promise<void>)[] = [];

function closeOnExit<Service extends {close(): Promise<void>}>(
  service: Service,
): Service {
  cleanupTasks.unshift(() => service.close());
  return service;
}

async function startTown(settings: DevSettings): Promise<TownServer> {
  const {databaseUrl, ownMunicipality} = settings;
  await ensureDatabase(databaseUrl);
  const server = await startTownServer({
    databaseUrl,
    municipality:
      ownMunicipality ??
      createDemoMunicipality(
        closeOnExit(await startDemoServer({port: settings.DEMO_PORT})).url,
      ),
    clock: systemClock,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    onMail: ({recipients, subject, signInCode}) =>
      console.log(`Mail to ${recipients.join(', ')}: ${signInCode ?? subject}`),
  });
  closeOnExit({close: () => server.stop()});
  if (!ownMunicipality)
    await seedDemoTown({
      database: server.context.database,
      now: systemClock.getNow(),
    });
  return server;
}

async function runUntilStopped(settings: DevSettings): Promise<void> {
  const stopSignal = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  const isDemo = !settings.ownMunicipality;
  const previewOrigin = `http://localhost:${settings.PREVIEW_PORT}`;

  console.log('Starting Townbell…');
  const server = await startTown(settings);
  const proxy = closeOnExit(
    await startNetworkProxy({apiUrl: server.url, port: 0}),
  );
  const statusServer = closeOnExit(
    await startStatusServer(server, {isDemo, previewOrigin}),
  );
  const metro = closeOnExit(
    await startMetro(settings.PREVIEW_PORT, {
      EXPO_PUBLIC_PREVIEW_API_URL: proxy.url,
      EXPO_PUBLIC_PREVIEW_STATUS_URL: statusServer.url,
    }),
  );

  console.log(`
${server.context.municipality.name} is running. Press Ctrl+C to stop.
  Preview   ${previewOrigin}/preview.html
  API       ${server.url}/openapi.json

${isDemo ? TEST_LOGIN_TEXT : ''}`);
  await Promise.race([stopSignal, metro.closed]);
}

function reportStartError(error: unknown): void {
  process.exitCode = 1;
  if (isConnectionError(error)) {
    console.error(describeUnreachableDatabase(getDevelopmentDatabaseUrl()));
  } else if (
    error instanceof Error &&
    'code' in error &&
    error.code === 'EADDRINUSE'
  ) {
    console.error(
      `${error.message}. Stop what uses that port, or set PORT, DEMO_PORT or PREVIEW_PORT.`,
    );
  } else {
    reportFatalError(error);
  }
}

try {
  await runUntilStopped(readDevSettings());
} catch (error) {
  reportStartError(error);
} finally {
  for (const runCleanupTask of cleanupTasks) await runCleanupTask();
}
