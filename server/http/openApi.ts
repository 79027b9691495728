import swagger from '@fastify/swagger';
import {errorResponseSchema} from '@townbell/domain/api/apiError';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

import packageJson from '../package.json' with {type: 'json'};
import type {Api} from './createApi';

/** Serves `/openapi.json` for the routes that are registered afterwards. `x-access` lists each route's callers. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Townbell API', version: packageJson.version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform(document) {
      const access = document.route.config?.access ?? [];
      const {response = {}, ...routeSchema} = (document.route.schema ?? {}) as {response?: object};
      const schema = {
        ...routeSchema,
        response: {...response, default: errorResponseSchema},
        security: access.includes('public') ? [] : [{bearer: []}],
        'x-access': access,
      };
      return jsonSchemaTransform({...document, schema});
    },
  });

  api.get('/openapi.json', {config: {access: ['public']}, schema: {summary: 'Get this document'}}, () => api.swagger());
}
