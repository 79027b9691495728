import {creationShape} from '@townbell/domain/api/creation';
import {createListPageSchema} from '@townbell/domain/api/listPage';
import {
  managedOfferSchema,
  offerListQuerySchema,
} from '@townbell/domain/content/managedOffer';
import {offerInputSchema} from '@townbell/domain/content/offer';
import {createPatchSchema} from '@townbell/domain/validation/patchSchema';

import {idParamsSchema, noContentResponse} from '../../http/routeSchemas';
import {getCaller} from '../auth/callers';
import type {ServerModule} from '../ServerModule';
import {endExpiredOffersJob} from './endOffers';
import {getOffer, listOffers} from './offerQueries';
import {createOffer, deleteOffer, updateOffer} from './offerWrites';

const OFFER_ROLES = ['staff', 'business'] as const;

export const offersModule: ServerModule = {
  jobs: [endExpiredOffersJob],
  registerRoutes(api, context) {
    api.get(
      '/offers',
      {
        config: {access: OFFER_ROLES},
        schema: {
          summary: "List the caller's offers; for staff, all offers",
          querystring: offerListQuerySchema,
          response: {200: createListPageSchema(managedOfferSchema)},
        },
      },
      request =>
        listOffers(
          context.database,
          getCaller(request, OFFER_ROLES),
          request.query,
        ),
    );

    api.get(
      '/offers/:id',
      {
        config: {access: OFFER_ROLES},
        schema: {
          summary: 'Get an offer',
          params: idParamsSchema,
          response: {200: managedOfferSchema},
        },
      },
      request =>
        getOffer(
          context.database,
          getCaller(request, OFFER_ROLES),
          request.params.id,
        ),
    );

    api.post(
      '/offers',
      {
        config: {access: ['business']},
        schema: {
          summary: "Create an offer at one of the caller's places",
          body: offerInputSchema.safeExtend(creationShape),
          response: {200: managedOfferSchema, 201: managedOfferSchema},
        },
      },
      async (request, reply) => {
        const {item, statusCode} = await createOffer(
          context,
          getCaller(request, ['business']),
          request.body,
        );
        return reply.code(statusCode).send(item);
      },
    );

    api.patch(
      '/offers/:id',
      {
        config: {access: OFFER_ROLES},
        schema: {
          summary: 'Change an offer; staff take it down with status ended',
          params: idParamsSchema,
          body: createPatchSchema(offerInputSchema),
          response: {200: managedOfferSchema},
        },
      },
      request =>
        updateOffer(
          context,
          getCaller(request, OFFER_ROLES),
          request.params.id,
          request.body,
        ),
    );

    api.delete(
      '/offers/:id',
      {
        config: {access: OFFER_ROLES},
        schema: {
          summary: 'Delete an offer',
          params: idParamsSchema,
          response: noContentResponse,
        },
      },
      async (request, reply) => {
        await deleteOffer(
          context,
          getCaller(request, OFFER_ROLES),
          request.params.id,
        );
        return reply.code(204).send();
      },
    );
  },
};
