import {expect, it} from 'vitest';

import {createTestServer} from '../testing/testServer';

it('documents the parts of each multipart body', async () => {
  const server = await createTestServer();

  const {paths} = (await server.anonymous.get('/openapi.json')).json();

  const getParts = path =>
    paths[path].post.requestBody.content['multipart/form-data'].schema
      .properties;
  const file = {type: 'string', format: 'binary'};
  expect(
    ['/media', '/imports/gpx', '/imports', '/reports'].map(getParts),
  ).toMatchObject([
    {file},
    {file},
    {file, options: {oneOf: expect.any(Array)}},
    {
      photos: {items: file, maxItems: 3},
      report: {required: expect.arrayContaining(['localId'])},
    },
  ]);
});
