import type {ServerContext} from '../context';
import type {Api} from '../http/createApi';
import type {Job} from '../jobs/Job';

export interface ServerModule {
  /** Runs in a Fastify scope of its own, so its hooks and plugins affect no other module. */
  registerRoutes?(api: Api, context: ServerContext): void | Promise<void>;
  jobs?: readonly Job[];
}
