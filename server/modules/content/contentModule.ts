import {
  CONTENT_SCHEMAS,
  CONTENT_TYPES,
} from '@townbell/domain/content/contentTypes';
import * as z from 'zod';

import {createNotFoundError} from '../../http/ApiError';
import {idParamsSchema} from '../../http/routeSchemas';
import type {ServerModule} from '../ServerModule';
import {getItem} from './contentQueries';

export const contentModule: ServerModule = {
  registerRoutes(api, {database}) {
    api.get(
      '/content/:type/:id',
      {
        config: {access: ['public']},
        schema: {
          summary: 'Get one public item, also if it has left its sync window',
          params: idParamsSchema.extend({type: z.enum(CONTENT_TYPES)}),
          response: {200: z.union(Object.values(CONTENT_SCHEMAS))},
        },
      },
      async ({params: {type, id}}, reply) => {
        const item = await getItem(database, type, id);
        if ('status' in item && item.status !== 'active')
          throw createNotFoundError(type, id);
        reply.header('cache-control', 'no-store');
        return item;
      },
    );
  },
};
