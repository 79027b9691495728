import cors from '@fastify/cors';
import {MS_PER_MINUTE} from '@townbell/domain/time/durations';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type * as z from 'zod';

import {ApiError, createValidationError} from './ApiError';
import {handleError} from './handleError';
import {SECURITY_HEADERS} from './securityHeaders';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 5 * MS_PER_MINUTE;
const CORS_MAX_AGE_SECONDS = 7200;

/** A Fastify instance whose routes take their types from zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

function useZodSchemas(api: Api): void {
  api.setValidatorCompiler<z.ZodType>(({schema}) => input => {
    const result = schema.safeParse(input);
    return result.success
      ? {value: result.data}
      : {error: createValidationError(result.error)};
  });
  // Parsing removes every field that the response schema does not name.
  api.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      body =>
        JSON.stringify(schema.parse(body)),
  );
}

/** Many HTTP clients send a JSON content type with every request, which Fastify refuses for a request without a body. */
function acceptEmptyJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => {
      if (body === '') done(null);
      else void parseJson(request, body, done);
    },
  );
}

function addSecurityHeaders(api: Api): void {
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
}

/** Logs the route pattern only: a URL can hold a position or a search text, and an address identifies a person. */
function logResponses(api: Api): void {
  api.addHook('onResponse', (request, reply, done) => {
    const level =
      request.method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
    request.log[level](
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
}

/** Returns the HTTP layer without routes: validation, errors, logging, CORS and security headers. */
export async function createApi(
  logger: FastifyBaseLogger,
  trustProxy: boolean | string,
): Promise<Api> {
  const api = fastify({
    loggerInstance: logger,
    logController: new LogController({disableRequestLogging: true}),
    trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // During shutdown, a request on an open connection is still answered, and the connection then closes.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  useZodSchemas(api);
  acceptEmptyJsonBodies(api);
  addSecurityHeaders(api);
  logResponses(api);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(request => {
    throw new ApiError(
      'not_found',
      `No ${request.method} route matches this path`,
    );
  });

  // Callers authenticate with Bearer tokens and never with cookies, so every origin may call the API.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    maxAge: CORS_MAX_AGE_SECONDS,
  });
  return api;
}
