import * as z from 'zod';

import {buildErrorResponse} from '../../testing/stubServer';
import {createTestServices} from '../../testing/testPlatform';

const itemSchema = z.object({id: z.string()});

async function postItem(response, options) {
  const {services, server} = await createTestServices({
    content: null,
    ...options,
  });
  server.stubRoute('POST /items', response);
  return services.api.post('/items', {}, itemSchema);
}

it('returns the validated body without unknown fields', async () => {
  expect(await postItem({status: 201, body: {id: 'a', extra: 1}})).toEqual({
    id: 'a',
  });
});

it('rejects a refusal with its code and field errors', async () => {
  const fieldErrors = {title: {code: 'required'}};

  await expect(
    postItem(buildErrorResponse('validation_failed', fieldErrors)),
  ).rejects.toMatchObject({code: 'validation_failed', fieldErrors});
});

it.each([
  ['a network error', 'unreachable', 'unreachable', true],
  ['an HTML 200', {body: '<html></html>'}, 'unreachable', true],
  ['an HTML 401', {status: 401, body: '<html></html>'}, 'unreachable', true],
  ['an empty 502', {status: 502}, 'unreachable', true],
  [
    'an HTML 413',
    {status: 413, body: '<html></html>'},
    'payload_too_large',
    false,
  ],
  ['an invalid body', {body: {id: 1}}, 'internal_error', true],
  [
    'the daily limit',
    buildErrorResponse('daily_limit_reached'),
    'daily_limit_reached',
    false,
  ],
])(
  'classifies %s',
  async (_title, response, expectedCode, expectedIsTransient) => {
    const error = await postItem(response).catch(reason => reason);

    expect([error.code, error.isTransient]).toEqual([
      expectedCode,
      expectedIsTransient,
    ]);
  },
);

it('rejects as unreachable without a network', async () => {
  await expect(
    postItem({body: {id: 'a'}}, {isConnected: false}),
  ).rejects.toMatchObject({code: 'unreachable'});
});

it('does not take a captive portal for a successful deletion', async () => {
  const {services, server} = await createTestServices();
  server.stubRoute('DELETE /items/:id', {body: '<html></html>'});

  await expect(services.api.delete('/items/a')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('sends a FormData body as it is', async () => {
  const {services, server} = await createTestServices();
  server.stubRoute('POST /items', {body: {id: 'a'}});
  const body = new FormData();

  await services.api.post('/items', body, itemSchema);

  expect(server.getRequests('POST /items')[0].body).toBe(body);
});
