import {
  createPlaceInputSchema,
  placeInputSchema,
  placeSchema,
} from '@townbell/domain/content/place';
import {createPatchSchema} from '@townbell/domain/validation/patchSchema';

import {idParamsSchema} from '../../http/routeSchemas';
import {getCaller, SESSION_ROLES} from '../auth/callers';
import {
  registerCreateRoute,
  registerDeleteRoute,
  registerGetRoute,
  registerListRoute,
} from '../editing/itemRoutes';
import type {ServerModule} from '../ServerModule';
import {updatePlace} from './updatePlace';

export const placesModule: ServerModule = {
  registerRoutes(api, context) {
    registerListRoute(api, context, 'place');
    // Places are public, and a business loads its own to edit their hours.
    registerGetRoute(api, context, 'place', SESSION_ROLES);
    registerCreateRoute(
      api,
      context,
      'place',
      createPlaceInputSchema(context.municipality.boundingBox),
    );
    registerDeleteRoute(api, context, 'place');

    api.patch(
      '/places/:id',
      {
        config: {access: SESSION_ROLES},
        schema: {
          summary:
            'Change fields of a place; a business only the hours and contact fields of its own',
          params: idParamsSchema,
          body: createPatchSchema(placeInputSchema),
          response: {200: placeSchema},
        },
      },
      request =>
        updatePlace(
          context,
          getCaller(request, SESSION_ROLES),
          request.params.id,
          request.body,
        ),
    );
  },
};
