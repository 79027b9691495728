import {
  ERROR_STATUS_CODES,
  type ErrorCode,
} from '@townbell/domain/api/apiError';
import type {SyncPage} from '@townbell/domain/sync/syncPage';
import {buildSyncPage} from '@townbell/domain/testing/builders';
import type {FieldErrors} from '@townbell/domain/validation/fieldErrors';
import {type AxiosAdapter, AxiosError} from 'axios';

export interface StubRequest {
  /** The method and path, such as `GET /sync`. */
  route: string;
  query: Record<string, unknown>;
  /** Parsed JSON, or a `FormData`. */
  body: unknown;
  token: string | undefined;
  signal: AbortSignal | undefined;
}

/** The status defaults to 200, or to 204 without a body. */
export type StubResponse = {status?: number; body?: unknown} | 'unreachable';
type StubHandler = (
  request: StubRequest,
) => StubResponse | Promise<StubResponse>;

export function buildErrorResponse(
  code: ErrorCode,
  fieldErrors?: FieldErrors,
): StubResponse {
  const body = {code, message: code, fieldErrors};
  return {status: ERROR_STATUS_CODES[code], body};
}

/**
 * Answers the app's HTTP requests in memory. By default `GET /sync` serves what `publish` received, `/content`
 * answers 404, and every other route is unreachable.
 */
export function createStubServer() {
  const requests: StubRequest[] = [];
  const handlers: {pattern: RegExp; handler: StubHandler}[] = [];
  const syncPages: SyncPage[] = [];

  /** `route` can have parameters, as in `PATCH /offers/:id`. The latest matching stub answers. */
  function stubRoute(route: string, response: StubResponse | StubHandler) {
    handlers.unshift({
      pattern: new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`),
      handler: typeof response === 'function' ? response : () => response,
    });
  }

  function answerSyncRequest({query}: StubRequest): StubResponse {
    const pageIndex = Number(query.since ?? 0);
    const page = syncPages[pageIndex] ?? buildSyncPage({municipality: null});
    const nextIndex = Math.min(pageIndex + 1, syncPages.length);
    const hasMore = nextIndex < syncPages.length;
    return {body: {...page, cursor: String(nextIndex), hasMore}};
  }

  const adapter: AxiosAdapter = async config => {
    const data: unknown = config.data;
    const request: StubRequest = {
      route: `${String(config.method).toUpperCase()} ${String(config.url)}`,
      query: (config.params ?? {}) as StubRequest['query'],
      body: typeof data === 'string' ? JSON.parse(data) : data,
      token: config.headers.get('Authorization', /^Bearer (.+)$/)?.[1],
      signal: config.signal as AbortSignal | undefined,
    };
    requests.push(request);
    const stub = handlers.find(({pattern}) => pattern.test(request.route));
    const response = (await stub?.handler(request)) ?? 'unreachable';
    if (response === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {body = '', status = body === '' ? 204 : 200} = response;
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    return {status, statusText: '', headers: {}, config, data: text};
  };

  stubRoute('GET /sync', answerSyncRequest);
  stubRoute('GET /content/:type/:id', buildErrorResponse('not_found'));

  return {
    adapter,
    stubRoute,
    answerSyncRequest,
    /** Appends a page, which the app receives at its next sync. The first page has a municipality by default. */
    publish(changes: Partial<SyncPage> = {}): void {
      const defaults = syncPages.length > 0 && {municipality: null};
      syncPages.push(buildSyncPage({...defaults, ...changes}));
    },
    /** `route` is exact, such as `PATCH /offers/offer-1`. */
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
  };
}

export type StubServer = ReturnType<typeof createStubServer>;
