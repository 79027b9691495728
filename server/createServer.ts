import type {PushSender} from '@townbell/domain/push/pushGateway';

import type {CoreContext, ServerContext} from './context';
import {awaitHandlersOnClose} from './http/awaitHandlersOnClose';
import {type Api, createApi} from './http/createApi';
import {registerOpenApi} from './http/openApi';
import {JobQueue} from './jobs/JobQueue';
import {registerAccessControl} from './modules/auth/accessControl';
import {createSessionTokens} from './modules/auth/sessionTokens';
import type {Mailer} from './modules/mail/mailer';
import {createDatabasePushSender} from './modules/push/databasePushSender';
import {SERVER_MODULES} from './modules/serverModules';
import {publishMunicipality} from './modules/sync/publishMunicipality';

export interface ServerOptions extends CoreContext {
  mailer: Mailer;
  /** Defaults to the built-in transport. */
  pushGateway?: PushSender;
  sessionSecret: string;
  trustProxy: boolean | string;
}

export interface Server {
  api: Api;
  context: ServerContext;
}

/** Builds the server on a migrated database. It neither listens nor runs jobs yet; `startServer` does both. */
export async function createServer({
  sessionSecret,
  trustProxy,
  pushGateway,
  ...dependencies
}: ServerOptions): Promise<Server> {
  const api = await createApi(dependencies.logger, trustProxy);
  const jobs = SERVER_MODULES.flatMap(serverModule => serverModule.jobs ?? []);
  const context: ServerContext = {
    ...dependencies,
    pushGateway:
      pushGateway ??
      createDatabasePushSender(dependencies.database, dependencies.clock),
    jobQueue: new JobQueue(dependencies, jobs),
    sessionTokens: await createSessionTokens(
      api,
      sessionSecret,
      dependencies.clock,
    ),
  };

  await context.jobQueue.install();
  api.addHook('onClose', () => context.jobQueue.stop());
  await publishMunicipality(context);

  registerAccessControl(api, context);
  awaitHandlersOnClose(api);
  await registerOpenApi(api);
  for (const serverModule of SERVER_MODULES) {
    await api.register(async (scope: Api) =>
      serverModule.registerRoutes?.(scope, context),
    );
  }
  await api.ready();
  return {api, context};
}
