import {REPORT_PHOTO_MAX_BYTES} from '@townbell/domain/reports/reportInput';

import {createFakePhotos} from '../../../dev/platform/fakePhotos';
import {reducePhoto} from './reducePhoto';

async function reduceSelectedPhoto(overrides) {
  const photos = createFakePhotos();
  photos.selectPhotos(overrides);
  const [photo] = await photos.pickPhotos('gallery', 1);
  return reducePhoto(photos, photo.uri);
}

it('scales the longest side to 1600 px', async () => {
  const photo = await reduceSelectedPhoto({width: 3000, height: 4000});

  expect(photo).toMatchObject({width: 1200, height: 1600});
});

it('lowers the quality until the file has at most 2 MB', async () => {
  const photo = await reduceSelectedPhoto({
    width: 1600,
    height: 1600,
    sizeBytes: 4_000_000,
  });

  expect(photo.sizeBytes).toBeLessThanOrEqual(REPORT_PHOTO_MAX_BYTES);
});

it('rejects a photo that is too large at the lowest quality', async () => {
  await expect(
    reduceSelectedPhoto({width: 1600, height: 1600, sizeBytes: 50_000_000}),
  ).rejects.toThrow('exceeds maxBytes (2097152)');
});
