import {syncPageSchema} from '@townbell/domain/sync/syncPage';
import * as z from 'zod';

import {sendBytes} from '../../http/sendBytes';
import type {ServerModule} from '../ServerModule';
import {SyncPageCache} from './SyncPageCache';
import {updateSyncWindowsJob} from './updateSyncWindowsJob';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export const syncModule: ServerModule = {
  jobs: [updateSyncWindowsJob],
  registerRoutes(api, {database}) {
    const pageCache = new SyncPageCache(database);

    api.get(
      '/sync',
      {
        config: {access: ['public']},
        schema: {
          summary:
            'Get the next page of changes after a cursor, or start a full download',
          querystring: z.object({since: z.string().default('')}),
          response: {200: syncPageSchema},
        },
      },
      async (request, reply) => {
        const {json, gzip} = await pageCache.getPage(request.query.since);
        const bytes =
          gzip && ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')
            ? gzip
            : json;
        if (bytes === gzip) reply.header('content-encoding', 'gzip');
        reply.header('vary', 'accept-encoding');
        sendBytes(reply, {
          bytes,
          contentType: 'application/json; charset=utf-8',
          cacheControl: 'no-store',
        });
      },
    );
  },
};
