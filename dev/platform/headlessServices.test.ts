import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

import {SYNC_PAGE_SIZE} from '@townbell/domain/sync/syncPage';
import {buildPlace, buildSyncPage} from '@townbell/domain/testing/builders';
import initSqlJs from 'sql.js';
import {expect, it, onTestFinished} from 'vitest';

import {ignoredBodySchema} from '../../app/services/api/responseBody';
import {createAppServices} from '../../app/services/appServices';
import {getPlaceSummaries} from '../../app/services/content/contentQueries';
import {createFakeDatabase} from './fakeDatabase';
import {createFakePlatform} from './fakePlatform';

const sqlJs = await initSqlJs();

async function connectServices(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const platform = createFakePlatform(
    sqlJs,
    `http://127.0.0.1:${server.address().port}`,
  );
  return {platform, services: createAppServices(platform)};
}

it('syncs a full page over HTTP into a database that survives an export', async () => {
  const places = Array.from({length: SYNC_PAGE_SIZE}, () => buildPlace());
  const {platform, services} = await connectServices((_request, response) =>
    response.end(JSON.stringify(buildSyncPage({places}))),
  );

  await services.sync.run('launch');

  const image = platform.database.exportImage();
  expect(getPlaceSummaries(createFakeDatabase(sqlJs, {image}))).toHaveLength(
    SYNC_PAGE_SIZE,
  );
});

it('reports a connection that drops inside a page as unreachable', async () => {
  const {services} = await connectServices((_request, response) => {
    response.write('{"cursor":', () => response.destroy());
  });

  expect(await services.sync.run('launch')).toEqual({
    hasChanges: false,
    failure: 'unreachable',
  });
});

it('reports a timeout as unreachable', async () => {
  const {services} = await connectServices(() => undefined);

  await expect(
    services.api.get('/health', ignoredBodySchema, {timeoutMs: 1}),
  ).rejects.toMatchObject({code: 'unreachable'});
});

it('uploads a stored file as multipart', async () => {
  let upload;
  const {platform, services} = await connectServices(
    async (request, response) => {
      upload = {
        contentType: request.headers['content-type'],
        body: await text(request),
      };
      response.writeHead(204).end();
    },
  );
  platform.files.writeFile('photo.jpg', new TextEncoder().encode('pixels'));
  const body = new FormData();
  await platform.files.appendUpload(body, 'photos', {
    uri: platform.files.getUri('photo.jpg'),
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
  });

  await services.api.post('/reports', body, ignoredBodySchema);

  expect(upload).toEqual({
    contentType: expect.stringContaining('multipart/form-data; boundary='),
    body: expect.stringContaining('pixels'),
  });
});
