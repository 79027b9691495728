import {MS_PER_MINUTE, MS_PER_SECOND} from '@townbell/domain/time/durations';
import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type * as z from 'zod';

import type {PlatformServices} from '../../platform/PlatformServices';
import {ApiError, hasErrorCode} from './ApiError';
import {
  getResponseBody,
  ignoredBodySchema,
  parseResponseBody,
} from './responseBody';

const DEFAULT_TIMEOUT_MS = 15 * MS_PER_SECOND;
const UPLOAD_TIMEOUT_MS = 3 * MS_PER_MINUTE;

export interface RequestOptions {
  /** An undefined value is omitted. */
  query?: Record<string, string | number | boolean | undefined>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** `body` is sent as JSON, or as multipart if it is a `FormData`. */
type WriteRequest = <Result>(
  path: string,
  body: object,
  schema: z.ZodType<Result>,
  options?: RequestOptions,
) => Promise<Result>;

/** Each method validates the response with `schema`. A failed or aborted request rejects with an `ApiError`. */
export interface ApiClient {
  get: <Result>(
    path: string,
    schema: z.ZodType<Result>,
    options?: RequestOptions,
  ) => Promise<Result>;
  post: WriteRequest;
  patch: WriteRequest;
  delete: (path: string, options?: RequestOptions) => Promise<void>;
}

export interface BearerAuthentication {
  getToken: () => Promise<string>;
  /** Receives the token that the server answered with 401. */
  onUnauthorized?: (token: string) => Promise<void>;
}

export function createApiClient(
  platform: Pick<PlatformServices, 'apiUrl' | 'connectivity' | 'httpAdapter'>,
  authentication?: BearerAuthentication,
): ApiClient {
  const http = axios.create({
    baseURL: platform.apiUrl,
    adapter: platform.httpAdapter,
    allowAbsoluteUrls: false,
    validateStatus: null,
  });

  async function sendRequest(
    config: AxiosRequestConfig,
    requestLine: string,
  ): Promise<AxiosResponse<unknown>> {
    if (!platform.connectivity.isConnected()) {
      throw new ApiError('unreachable', `${requestLine} failed: no network`);
    }
    try {
      return await http.request(config);
    } catch (error) {
      // An AxiosError is not kept as the cause, because it holds the Bearer token.
      if (!axios.isAxiosError(error)) throw error;
      throw new ApiError(
        'unreachable',
        `${requestLine} failed: ${error.message}`,
      );
    }
  }

  async function fetchResult<Result>(
    {method, path, body}: {method: string; path: string; body?: object},
    schema: z.ZodType<Result>,
    {query, signal, timeoutMs}: RequestOptions = {},
  ): Promise<Result> {
    const requestLine = `${method} ${path}`;
    const token = await authentication?.getToken();
    const isUpload = body instanceof FormData;
    const response = await sendRequest(
      {
        method,
        url: path,
        params: query,
        data: body,
        signal,
        timeout:
          timeoutMs ?? (isUpload ? UPLOAD_TIMEOUT_MS : DEFAULT_TIMEOUT_MS),
        headers: {
          ...(token && {Authorization: `Bearer ${token}`}),
          // Replaces axios's URL-encoded default. The transport adds the boundary.
          ...(isUpload && {'Content-Type': 'multipart/form-data'}),
        },
      },
      requestLine,
    );
    try {
      const responseBody = getResponseBody(response, requestLine);
      return parseResponseBody(schema, responseBody, requestLine);
    } catch (error) {
      if (token && hasErrorCode(error, 'unauthorized')) {
        await authentication?.onUnauthorized?.(token);
      }
      throw error;
    }
  }

  return {
    get: (path, schema, options) =>
      fetchResult({method: 'GET', path}, schema, options),
    post: (path, body, schema, options) =>
      fetchResult({method: 'POST', path, body}, schema, options),
    patch: (path, body, schema, options) =>
      fetchResult({method: 'PATCH', path, body}, schema, options),
    delete: (path, options) =>
      fetchResult({method: 'DELETE', path}, ignoredBodySchema, options),
  };
}
