import sharp from 'sharp';
import {beforeEach, describe, expect, it} from 'vitest';

import {buildJpeg} from '../../testing/fakes';
import {createReport, postReport} from '../../testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';

let server;
let device;

beforeEach(async () => {
  server = await createTestServer();
  device = createDeviceClient(server);
});

async function readStoredMetadata(photo, query = '') {
  const {photoUrls} = await createReport(device, {}, [photo]);
  return sharp((await device.get(photoUrls[0] + query)).rawPayload).metadata();
}

it('stores a photo with EXIF orientation 6 and GPS tags upright and without metadata', async () => {
  const photo = await sharp(await buildJpeg({width: 64, height: 32}))
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '48/1 24/1 0/1'}})
    .toBuffer();

  const {width, height, orientation, exif} = await readStoredMetadata(photo);

  expect({width, height, orientation, exif}).toEqual({
    width: 32,
    height: 64,
    orientation: undefined,
    exif: undefined,
  });
});

it.each([
  ['full', 1600],
  ['thumbnail', 400],
])('reduces the %s size to %i px', async (size, expectedWidth) => {
  const {width} = await readStoredMetadata(
    await buildJpeg({width: 2000, height: 100}),
    `?size=${size}`,
  );

  expect(width).toBe(expectedWidth);
});

it('reduces a baseline JPEG of 12 megapixels', async () => {
  const photo = await buildJpeg({width: 4000, height: 3000});

  expect((await readStoredMetadata(photo)).width).toBe(1600);
});

it('refuses a progressive JPEG of 12 megapixels', async () => {
  const photo = await sharp(await buildJpeg({width: 4000, height: 3000}))
    .jpeg({progressive: true})
    .toBuffer();

  expect((await postReport(device, {}, [photo])).statusCode).toBe(413);
});

describe('privacy', () => {
  let report;

  beforeEach(async () => {
    report = await createReport(device, {}, [await buildJpeg()]);
  });

  it('serves a photo to staff and forbids caching', async () => {
    const response = await (
      await signInAsStaff(server)
    ).get(report.photoUrls[0]);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, no-store',
    });
  });

  it('shows nothing to another device that knows the deviceId', async () => {
    const otherDevice = createDeviceClient(server);

    expect(
      (await otherDevice.get(`/reports?deviceId=${device.id}`)).json().items,
    ).toEqual([]);
    expect((await otherDevice.get(report.photoUrls[0])).statusCode).toBe(404);
  });

  it('does not return the report to another device that repeats its localId', async () => {
    const otherReport = await createReport(createDeviceClient(server), {
      deviceId: device.id,
      localId: report.localId,
    });

    expect(otherReport.id).not.toBe(report.id);
  });

  it.each([
    ['an editor', 403, () => signInAsStaff(server, 'editor')],
    ['an anonymous caller', 401, () => server.anonymous],
  ])('answers %s with %i', async (_title, expectedStatusCode, createClient) => {
    const client = await createClient();
    const urls = [
      `/reports?deviceId=${device.id}`,
      report.photoUrls[0],
      '/staff/reports',
      '/staff/reports/map',
      `/staff/reports/${report.id}`,
    ];

    const responses = await Promise.all(urls.map(url => client.get(url)));

    expect(responses.map(response => response.statusCode)).toEqual(
      urls.map(() => expectedStatusCode),
    );
  });
});
