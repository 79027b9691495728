import {sessionSchema} from '@townbell/domain/auth/session';

import {findItems} from '../content/contentQueries';
import type {ServerModule} from '../ServerModule';
import {getCaller, SESSION_ROLES} from './callers';
import {deleteExpiredCountersJob} from './throttle';

export const authModule: ServerModule = {
  jobs: [deleteExpiredCountersJob],
  registerRoutes(api, {database}) {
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
          places: await findItems(database, 'place', caller.placeIds),
        };
      },
    );
  },
};
