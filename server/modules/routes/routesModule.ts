import {routeInputSchema} from '@townbell/domain/content/route';

import {
  registerCreateRoute,
  registerDeleteRoute,
  registerGetRoute,
  registerListRoute,
  registerPatchRoute,
} from '../editing/itemRoutes';
import type {ServerModule} from '../ServerModule';

/** Cycling and hiking routes. */
export const routesModule: ServerModule = {
  registerRoutes(api, context) {
    registerListRoute(api, context, 'route');
    registerGetRoute(api, context, 'route');
    registerCreateRoute(api, context, 'route', routeInputSchema);
    registerPatchRoute(api, context, 'route', routeInputSchema);
    registerDeleteRoute(api, context, 'route');
  },
};
