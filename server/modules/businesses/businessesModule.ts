import {
  createListPageSchema,
  listQuerySchema,
} from '@townbell/domain/api/listPage';
import {
  businessPatchSchema,
  businessSchema,
  businessWithAccessCodeSchema,
  newBusinessSchema,
} from '@townbell/domain/businesses/business';

import {idParamsSchema, noContentResponse} from '../../http/routeSchemas';
import type {ServerModule} from '../ServerModule';
import {getBusiness, listBusinesses} from './businessQueries';
import {registerBusinessSignInRoute} from './businessSignInRoute';
import {
  createBusiness,
  deleteBusiness,
  rotateAccessCode,
  updateBusiness,
} from './businessWrites';

export const businessesModule: ServerModule = {
  registerRoutes(api, context) {
    registerBusinessSignInRoute(api, context);

    api.get(
      '/businesses',
      {
        config: {access: ['staff']},
        schema: {
          summary: 'List businesses',
          querystring: listQuerySchema,
          response: {200: createListPageSchema(businessSchema)},
        },
      },
      request => listBusinesses(context.database, request.query),
    );

    api.get(
      '/businesses/:id',
      {
        config: {access: ['staff']},
        schema: {
          summary: 'Get a business',
          params: idParamsSchema,
          response: {200: businessSchema},
        },
      },
      request => getBusiness(context.database, request.params.id),
    );

    api.post(
      '/businesses',
      {
        config: {access: ['staff']},
        schema: {
          summary: 'Create a business and its access code',
          body: newBusinessSchema,
          response: {201: businessWithAccessCodeSchema},
        },
      },
      async (request, reply) =>
        reply.code(201).send(await createBusiness(context, request.body)),
    );

    api.patch(
      '/businesses/:id',
      {
        config: {access: ['staff']},
        schema: {
          summary: 'Rename or suspend a business, or assign its places',
          params: idParamsSchema,
          body: businessPatchSchema,
          response: {200: businessSchema},
        },
      },
      request => updateBusiness(context, request.params.id, request.body),
    );

    api.post(
      '/businesses/:id/access-code',
      {
        config: {access: ['staff']},
        schema: {
          summary: "Replace a business's access code and end its sessions",
          params: idParamsSchema,
          response: {200: businessWithAccessCodeSchema},
        },
      },
      request => rotateAccessCode(context, request.params.id),
    );

    api.delete(
      '/businesses/:id',
      {
        config: {access: ['staff']},
        schema: {
          summary: 'Delete a business and its offers',
          params: idParamsSchema,
          response: noContentResponse,
        },
      },
      async (request, reply) => {
        await deleteBusiness(context, request.params.id);
        return reply.code(204).send();
      },
    );
  },
};
