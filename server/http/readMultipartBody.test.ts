import {once} from 'node:events';
import {request as sendRequest} from 'node:http';

import multipart from '@fastify/multipart';
import {beforeEach, expect, it, onTestFinished} from 'vitest';

import {createLogger} from '../logger';
import {ApiError} from './ApiError';
import {createApi} from './createApi';
import {readMultipartBody} from './readMultipartBody';

/** More than the socket buffers hold. */
const MAX_FILE_BYTES = 16 * 1024 * 1024;
let url;

beforeEach(async () => {
  const api = await createApi(createLogger('silent'), false);
  await api.register(multipart);
  api.post('/', request =>
    readMultipartBody(request, MAX_FILE_BYTES, async () => {
      await request.file({limits: {fileSize: MAX_FILE_BYTES}});
      throw new ApiError('too_many_photos', 'Refused without reading the file');
    }),
  );
  url = await api.listen({host: '127.0.0.1', port: 0});
  onTestFinished(() => api.close());
});

function startUpload(headers = {}) {
  const upload = sendRequest(url, {
    method: 'POST',
    headers: {'content-type': 'multipart/form-data; boundary=b', ...headers},
  });
  upload.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncontent',
  );
  onTestFinished(() => void upload.destroy());
  return upload;
}

it('refuses an oversized body before it has arrived', async () => {
  const [response] = await once(
    startUpload({'content-length': 2 * MAX_FILE_BYTES}),
    'response',
  );

  expect(response.statusCode).toBe(413);
});

it('lets the client finish sending a refused body', async () => {
  const upload = startUpload();
  upload.end(Buffer.alloc(MAX_FILE_BYTES));

  const [[response]] = await Promise.all([
    once(upload, 'response'),
    once(upload, 'finish'),
  ]);

  expect(response.statusCode).toBe(400);
});
