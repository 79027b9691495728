import type {ErrorResponse} from '@townbell/domain/api/apiError';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {isConnectionError} from '../database/connectionErrors';
import {ApiError} from './ApiError';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  // Fastify and its plugins mark the faults of a request with a 4xx status.
  const {statusCode = 500, message} = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode === 406 || statusCode === 415)
    return new ApiError('unsupported_media_type', message);
  if (statusCode === 429) return new ApiError('too_many_requests', message);
  if (statusCode < 500) return new ApiError('validation_failed', message);

  if (isConnectionError(error))
    return new ApiError('service_unavailable', 'The database is unreachable');
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message, fieldErrors} = convertToApiError(error);
  if (statusCode >= 500) request.log.error({err: error}, 'Request failed');

  const body: ErrorResponse = {code, message, fieldErrors};
  void reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
}
