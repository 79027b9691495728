import {createHash} from 'node:crypto';

import type {ImageKind, UploadedImage} from '@townbell/domain/content/media';

import type {CoreContext} from '../../context';
import {createFieldError} from '../../http/ApiError';
import {encodeImage} from './encodeImage';
import {images} from './schema';

export const MEDIA_PATH_PREFIX = '/media/';

const THUMBNAIL_SIDE_PX = 480;
/** 4096 px is the largest texture that every phone's WebGL supports. */
const FULL_SIDE_PX = {photo: 2048, panorama: 4096};
const IMAGE_ID_LENGTH = 22;
const MAX_ASPECT_RATIO_DEVIATION = 0.1;

/** Stores both renditions of an image and returns its URL. Storing the same image again returns the same URL. */
export async function storeImage(
  {database, clock}: Pick<CoreContext, 'database' | 'clock'>,
  bytes: Buffer,
  kind: ImageKind = 'photo',
): Promise<UploadedImage> {
  const {
    bytes: full,
    width,
    height,
  } = await encodeImage(bytes, FULL_SIDE_PX[kind]);
  if (
    kind === 'panorama' &&
    Math.abs(width / height - 2) > MAX_ASPECT_RATIO_DEVIATION
  ) {
    throw createFieldError(
      'file',
      {code: 'invalid'},
      `A panorama (${width} × ${height}) must be twice as wide as it is high`,
    );
  }
  const {bytes: thumbnail} = await encodeImage(full, THUMBNAIL_SIDE_PX);
  const id = createHash('sha256')
    .update(full)
    .digest('base64url')
    .slice(0, IMAGE_ID_LENGTH);
  const uploadedAt = clock.getNow();

  await database
    .insert(images)
    .values({id, thumbnail, full, uploadedAt})
    .onConflictDoUpdate({target: images.id, set: {uploadedAt}});
  return {url: MEDIA_PATH_PREFIX + id, width, height};
}
