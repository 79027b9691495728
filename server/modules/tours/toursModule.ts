import {tourInputSchema} from '@townbell/domain/content/tour';

import {
  registerCreateRoute,
  registerDeleteRoute,
  registerGetRoute,
  registerListRoute,
  registerPatchRoute,
} from '../editing/itemRoutes';
import type {ServerModule} from '../ServerModule';

export const toursModule: ServerModule = {
  registerRoutes(api, context) {
    registerListRoute(api, context, 'tour');
    registerGetRoute(api, context, 'tour');
    registerCreateRoute(api, context, 'tour', tourInputSchema);
    registerPatchRoute(api, context, 'tour', tourInputSchema);
    registerDeleteRoute(api, context, 'tour');
  },
};
