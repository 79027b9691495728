import {REPORT_PHOTO_MAX_BYTES} from '@townbell/domain/reports/reportInput';
import {buildReportInput} from '@townbell/domain/testing/reportBuilders';
import {beforeEach, expect, it} from 'vitest';

import {buildJpeg} from '../../testing/fakes';
import {postReport} from '../../testing/reportRequests';
import {createDeviceClient} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';
import {reports} from './schema';

const jpeg = await buildJpeg();
let server;
let device;

beforeEach(async () => {
  server = await createTestServer();
  device = createDeviceClient(server);
});

function postPart(name, value) {
  const body = new FormData();
  body.append(name, value);
  return device.post('/reports', body);
}

it('accepts three photos', async () => {
  expect(
    (await postReport(device, {}, [jpeg, jpeg, jpeg])).json().photoUrls,
  ).toHaveLength(3);
});

it('accepts the report as a JSON file part', async () => {
  const response = await postPart(
    'report',
    new Blob([JSON.stringify(buildReportInput())], {type: 'application/json'}),
  );

  expect(response.statusCode).toBe(201);
});

it.each([
  [
    'a fourth photo',
    'too_many_photos',
    () => postReport(device, {}, Array(4).fill(jpeg)),
  ],
  [
    'eight photos',
    'too_many_photos',
    () => postReport(device, {}, Array(8).fill(jpeg)),
  ],
  [
    'a photo over 2 MB',
    'payload_too_large',
    () =>
      postReport(device, {}, [
        Buffer.concat([jpeg], REPORT_PHOTO_MAX_BYTES + 1),
      ]),
  ],
  [
    'a file that is no image',
    'invalid_image',
    () => postReport(device, {}, [jpeg, Buffer.from('plain text')]),
  ],
  [
    'an oversized report part',
    'payload_too_large',
    () => postReport(device, {description: 'a'.repeat(100_000)}),
  ],
  [
    'a short description',
    'validation_failed',
    () => postReport(device, {description: 'Broken'}),
  ],
  [
    'a report part that is not JSON',
    'validation_failed',
    () => postPart('report', '{'),
  ],
  [
    'a missing report part',
    'validation_failed',
    () => postPart('photos', new Blob([jpeg])),
  ],
  [
    'an unknown part',
    'validation_failed',
    () => postPart('attachment', 'text'),
  ],
  [
    'a JSON body',
    'unsupported_media_type',
    () => device.post('/reports', buildReportInput()),
  ],
  [
    'a truncated multipart body',
    'validation_failed',
    () =>
      device.request({
        method: 'POST',
        url: '/reports',
        headers: {'content-type': 'multipart/form-data; boundary=b'},
        body: '--b\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\nabc',
      }),
  ],
])(
  'rejects %s with %s and stores nothing',
  async (_title, expectedCode, sendRequest) => {
    expect((await sendRequest()).json().code).toBe(expectedCode);
    expect(await server.context.database.$count(reports)).toBe(0);
  },
);
