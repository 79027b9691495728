import type {InjectOptions, LightMyRequestResponse} from 'fastify';

import type {Api} from '../http/createApi';

type Response = Promise<LightMyRequestResponse>;

/** Sends requests as one caller. A body is JSON, or multipart if it is a FormData. */
export interface TestClient {
  token: string | undefined;
  request(options: InjectOptions): Response;
  get(url: string): Response;
  post(url: string, body?: object): Response;
  patch(url: string, body: object): Response;
  delete(url: string): Response;
}

export function createTestClient(api: Api, token?: string): TestClient {
  const authorization =
    token === undefined ? {} : {authorization: `Bearer ${token}`};
  const request = (options: InjectOptions) =>
    api.inject({...options, headers: {...authorization, ...options.headers}});
  return {
    token,
    request,
    get: url => request({method: 'GET', url}),
    post: (url, body) => request({method: 'POST', url, body}),
    patch: (url, body) => request({method: 'PATCH', url, body}),
    delete: url => request({method: 'DELETE', url}),
  };
}
