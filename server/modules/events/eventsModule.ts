import {createListPageSchema} from '@townbell/domain/api/listPage';
import {eventInputSchema, eventSchema} from '@townbell/domain/content/event';
import {
  createNewEventSchema,
  eventListQuerySchema,
  seriesScopeQuerySchema,
} from '@townbell/domain/content/eventSeries';
import {createPatchSchema} from '@townbell/domain/validation/patchSchema';
import {gt, lte} from 'drizzle-orm';

import {idParamsSchema, noContentResponse} from '../../http/routeSchemas';
import {CONTENT_ROLES} from '../auth/callers';
import {listItems} from '../content/contentQueries';
import {contentItems} from '../content/schema';
import {registerGetRoute} from '../editing/itemRoutes';
import type {ServerModule} from '../ServerModule';
import {createEvent, deleteEvent, updateEvent} from './eventWrites';

export const eventsModule: ServerModule = {
  registerRoutes(api, context) {
    registerGetRoute(api, context, 'event');

    api.get(
      '/events',
      {
        config: {access: CONTENT_ROLES},
        schema: {
          summary: 'List events',
          querystring: eventListQuerySchema,
          response: {200: createListPageSchema(eventSchema)},
        },
      },
      ({query: {period, ...query}}) => {
        const now = context.clock.getNow().toISOString();
        const conditions = {
          upcoming: gt(contentItems.endsAt, now),
          past: lte(contentItems.endsAt, now),
        };
        return listItems(context.database, 'event', {
          ...query,
          condition: period && conditions[period],
          direction: period === 'past' ? 'desc' : 'asc',
        });
      },
    );

    api.post(
      '/events',
      {
        config: {access: CONTENT_ROLES},
        schema: {
          summary: 'Create an event or a series',
          body: createNewEventSchema(context.municipality.timeZone),
          response: {200: eventSchema, 201: eventSchema},
        },
      },
      async (request, reply) => {
        const {item, statusCode} = await createEvent(context, request.body);
        return reply.code(statusCode).send(item);
      },
    );

    api.patch(
      '/events/:id',
      {
        config: {access: CONTENT_ROLES},
        schema: {
          summary: 'Change one occurrence, or also the following ones',
          params: idParamsSchema,
          querystring: seriesScopeQuerySchema,
          body: createPatchSchema(eventInputSchema),
          response: {200: eventSchema},
        },
      },
      ({params, query, body}) =>
        updateEvent(context, {...params, ...query}, body),
    );

    api.delete(
      '/events/:id',
      {
        config: {access: CONTENT_ROLES},
        schema: {
          summary: 'Delete one occurrence, or also the following ones',
          params: idParamsSchema,
          querystring: seriesScopeQuerySchema,
          response: noContentResponse,
        },
      },
      async ({params, query}, reply) => {
        await deleteEvent(context, {...params, ...query});
        return reply.code(204).send();
      },
    );
  },
};
