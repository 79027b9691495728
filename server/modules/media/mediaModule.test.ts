import {MAX_IMAGE_BYTES} from '@townbell/domain/content/media';
import {buildPlace} from '@townbell/domain/testing/builders';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import sharp from 'sharp';
import {beforeEach, describe, expect, it} from 'vitest';

import {buildJpeg} from '../../testing/fakes';
import {seedItem} from '../../testing/seedItems';
import {type AccountClient, signInAsBusiness} from '../../testing/signIn';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {deleteUnusedImagesJob} from './deleteUnusedImagesJob';

let server: TestServer;
let business: AccountClient;

beforeEach(async () => {
  server = await createTestServer();
  business = await signInAsBusiness(server);
});

function uploadImage(bytes: Buffer, kind = 'photo') {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return business.post(`/media?kind=${kind}`, form);
}

async function getMetadata(url: string) {
  return sharp((await server.anonymous.get(url)).rawPayload).metadata();
}

describe('POST /media', () => {
  it.each([
    ['photo', 'thumbnail', 480],
    ['photo', 'full', 2048],
    ['panorama', 'full', 4096],
  ])('reduces a %s in size %s to %i px', async (kind, size, expectedWidth) => {
    const {url} = (
      await uploadImage(await buildJpeg({width: 4200, height: 2100}), kind)
    ).json();

    expect(await getMetadata(`${url}?size=${size}`)).toMatchObject({
      width: expectedWidth,
    });
  });

  it('applies the EXIF orientation of a photo and removes its metadata', async () => {
    const photo = await sharp(await buildJpeg({width: 64, height: 32}))
      .withMetadata({orientation: 6})
      .toBuffer();

    const {width, exif} = await getMetadata(
      (await uploadImage(photo)).json().url,
    );

    expect({width, exif}).toEqual({width: 32, exif: undefined});
  });

  it('names HEIC as the cause', async () => {
    expect(
      (await uploadImage(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'))).json()
        .message,
    ).toContain('HEIC');
  });

  it.each([
    ['an empty file', ''],
    ['text', 'hello'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s', async (_name, content) => {
    expect((await uploadImage(Buffer.from(content))).json().code).toBe(
      'invalid_image',
    );
  });

  it('refuses too many pixels by the header', async () => {
    const jpeg = await buildJpeg();
    const dimensionsOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    jpeg.writeUInt16BE(30_000, dimensionsOffset);
    jpeg.writeUInt16BE(30_000, dimensionsOffset + 2);

    expect((await uploadImage(jpeg)).json().code).toBe('payload_too_large');
  });

  it('refuses too many bytes', async () => {
    expect(
      (await uploadImage(Buffer.alloc(MAX_IMAGE_BYTES + 1))).json().code,
    ).toBe('payload_too_large');
  });

  it('refuses a square panorama', async () => {
    expect(
      (
        await uploadImage(await buildJpeg({width: 64, height: 64}), 'panorama')
      ).json().fieldErrors,
    ).toEqual({file: {code: 'invalid'}});
  });

  it('refuses a multipart body without a boundary', async () => {
    const response = await business.request({
      method: 'POST',
      url: '/media',
      body: 'x',
      headers: {'content-type': 'multipart/form-data'},
    });

    expect(response.statusCode).toBe(400);
  });
});

describe('deleteUnusedImagesJob', () => {
  it.each([
    {ageDays: 8, isUsed: false, expectedStatus: 404},
    {ageDays: 8, isUsed: true, expectedStatus: 200},
    {ageDays: 1, isUsed: false, expectedStatus: 200},
  ])(
    'leaves status $expectedStatus after $ageDays days when isUsed is $isUsed',
    async ({ageDays, isUsed, expectedStatus}) => {
      const {url} = (await uploadImage(await buildJpeg())).json();
      await seedItem(
        server,
        'place',
        buildPlace({photoUrls: isUsed ? [url] : []}),
      );

      server.clock.advanceBy(ageDays * MS_PER_DAY);
      await deleteUnusedImagesJob.run(server.context);

      expect((await server.anonymous.get(url)).statusCode).toBe(expectedStatus);
    },
  );
});
