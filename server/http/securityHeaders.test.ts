import {expect, it} from 'vitest';

import {createLogger} from '../logger';
import {createApi} from './createApi';
import {SECURITY_HEADERS} from './securityHeaders';

it.each([
  ['a successful response', '/'],
  ['an error', '/unknown'],
])('adds the security headers to %s', async (_description, url) => {
  const api = await createApi(createLogger('silent'), false);
  api.get('/', () => 'ok');

  const {headers} = await api.inject(url);

  expect(headers).toMatchObject(SECURITY_HEADERS);
});
