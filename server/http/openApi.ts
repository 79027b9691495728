import swagger from '@fastify/swagger';
import {errorResponseSchema} from '@townbell/domain/api/apiError';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type * as z from 'zod';

import packageJson from '../package.json' with {type: 'json'};
import type {Api} from './createApi';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The parts of a multipart body, for the OpenAPI document. The handler streams and validates them itself. */
    multipartBody?: z.ZodObject;
  }
}

/** Serves `/openapi.json` for the routes that are registered afterwards. `x-access` lists each route's callers. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Townbell API', version: packageJson.version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform(document) {
      const {access = [], multipartBody} = document.route.config ?? {};
      const {response = {}, ...routeSchema} = (document.route.schema ?? {}) as {
        response?: object;
      };
      const schema = {
        ...routeSchema,
        ...(multipartBody && {
          body: multipartBody,
          consumes: ['multipart/form-data'],
        }),
        response: {...response, default: errorResponseSchema},
        security: access.includes('public') ? [] : [{bearer: []}],
        'x-access': access,
      };
      return jsonSchemaTransform({...document, schema});
    },
  });

  api.get(
    '/openapi.json',
    {config: {access: ['public']}, schema: {summary: 'Get this document'}},
    () => api.swagger(),
  );
}
