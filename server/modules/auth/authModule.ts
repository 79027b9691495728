import {sessionSchema} from '@townbell/domain/auth/session';

import {noContentResponse} from '../../http/routeSchemas';
import {findItems} from '../content/contentQueries';
import type {ServerModule} from '../ServerModule';
import {getCaller, SESSION_ROLES} from './callers';
import {deleteExpiredRevocationsJob, revokeSession} from './sessionRevocation';
import {deleteExpiredCountersJob} from './throttle';

export const authModule: ServerModule = {
  jobs: [deleteExpiredCountersJob, deleteExpiredRevocationsJob],
  registerRoutes(api, context) {
    api.get(
      '/auth/session',
      {
        config: {access: SESSION_ROLES},
        schema: {
          summary: "Get the caller's role, and a business's own places",
          response: {200: sessionSchema},
        },
      },
      async request => {
        const caller = getCaller(request, SESSION_ROLES);
        if (caller.role !== 'business') return caller;
        return {
          ...caller,
          places: await findItems(context.database, 'place', caller.placeIds),
        };
      },
    );

    api.delete(
      '/auth/session',
      {
        config: {access: SESSION_ROLES},
        schema: {
          summary: "Sign out: revoke the caller's token",
          response: noContentResponse,
        },
      },
      async (request, reply) => {
        await revokeSession(
          context,
          getCaller(request, SESSION_ROLES).sessionId,
        );
        return reply.code(204).send();
      },
    );
  },
};
