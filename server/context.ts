import type {PushSender} from '@townbell/domain/push/pushGateway';
import type {Clock} from '@townbell/domain/time/clock';
import type {Logger} from 'pino';

import type {Database} from './database/database';
import type {JobQueue} from './jobs/JobQueue';
import type {SessionTokens} from './modules/auth/sessionTokens';
import type {Mailer} from './modules/mail/mailer';
import type {MunicipalityConfig} from './municipalityConfig';

/** The dependencies that both the server and the CLI have. */
export interface CoreContext {
  database: Database;
  clock: Clock;
  logger: Logger;
  municipality: MunicipalityConfig;
}

/** The dependencies of routes and jobs. */
export interface ServerContext extends CoreContext {
  jobQueue: JobQueue;
  mailer: Mailer;
  pushGateway: PushSender;
  sessionTokens: SessionTokens;
}
