import {sql} from 'drizzle-orm';
import * as z from 'zod';

import type {ServerModule} from '../ServerModule';

export const healthModule: ServerModule = {
  registerRoutes(api, {database}) {
    api.get(
      '/health',
      {
        config: {access: ['public']},
        schema: {
          summary: 'Check that the server reaches its database',
          response: {200: z.object({status: z.literal('ok')})},
        },
      },
      async () => {
        await database.execute(sql`select 1`);
        return {status: 'ok' as const};
      },
    );
  },
};
