import {creationShape} from '@townbell/domain/api/creation';
import {newsInputSchema, newsItemSchema} from '@townbell/domain/content/news';
import {newsPushSchema} from '@townbell/domain/push/pushMessage';

import {runTransaction} from '../../database/database';
import {CONTENT_ROLES} from '../auth/callers';
import {createItemOnce, saveEditedItem} from '../editing/editItems';
import {
  registerDeleteRoute,
  registerGetRoute,
  registerListRoute,
  registerPatchRoute,
} from '../editing/itemRoutes';
import {enqueueNewsPush} from '../push/enqueuePush';
import type {ServerModule} from '../ServerModule';

const newNewsItemSchema = newsInputSchema.extend({
  ...creationShape,
  push: newsPushSchema.nullish(),
});

export const newsModule: ServerModule = {
  registerRoutes(api, context) {
    registerListRoute(api, context, 'news', 'desc');
    registerGetRoute(api, context, 'news');
    registerPatchRoute(api, context, 'news', newsInputSchema);
    registerDeleteRoute(api, context, 'news');

    api.post(
      '/news',
      {
        config: {access: CONTENT_ROLES},
        schema: {
          summary: 'Publish a news item',
          body: newNewsItemSchema,
          response: {200: newsItemSchema, 201: newsItemSchema},
        },
      },
      async ({body: {push, ...input}}, reply) => {
        const {item, statusCode} = await createItemOnce(
          context,
          'news',
          input,
          async (transaction, id) => {
            const newsItem = await saveEditedItem(transaction, 'news', {
              ...input,
              id,
              publishedAt: transaction.now.toISOString(),
            });
            if (push)
              await enqueueNewsPush(
                context.jobQueue,
                transaction,
                newsItem,
                push.topic,
              );
            return newsItem;
          },
        );
        // The attempt that created the item may have had no `push`.
        if (push && statusCode === 200)
          await runTransaction(context.database, transaction =>
            enqueueNewsPush(context.jobQueue, transaction, item, push.topic),
          );
        return reply.code(statusCode).send(item);
      },
    );
  },
};
