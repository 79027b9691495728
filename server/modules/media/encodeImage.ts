import {MAX_IMAGE_PIXEL_COUNT} from '@townbell/domain/content/media';
import sharp from 'sharp';

import {ApiError} from '../../http/ApiError';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 80;
/** The file type box of HEIC and HEIF files, at byte 4. */
const HEIC_SIGNATURE = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/;

interface EncodedImage {
  bytes: Buffer;
  width: number;
  height: number;
}

function throwUnreadableImage(): never {
  throw new ApiError(
    'invalid_image',
    'The file is damaged, or is not a JPEG, PNG or WebP image',
  );
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function validateImageHeader(
  bytes: Buffer,
  maxBufferedPixelCount: number,
): Promise<void> {
  if (HEIC_SIGNATURE.test(bytes.toString('latin1', 4, 12))) {
    throw new ApiError(
      'unsupported_media_type',
      'HEIC images are not supported; export the photo as JPEG',
    );
  }
  if (bytes.length === 0) throwUnreadableImage();

  const {format, width, height, isProgressive} = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableImage();
  const isStreamed = format === 'jpeg' && !isProgressive;
  const maxPixelCount = isStreamed
    ? MAX_IMAGE_PIXEL_COUNT
    : maxBufferedPixelCount;
  if (width * height > maxPixelCount) {
    throw new ApiError(
      'payload_too_large',
      `The image (${width} × ${height}) must have at most ${maxPixelCount} pixels`,
    );
  }
}

/**
 * Returns an upright JPEG without metadata whose longest side is at most `maxSidePx`. `maxBufferedPixelCount` limits
 * every input but a baseline JPEG, which is scaled down while it is decoded.
 */
export async function encodeImage(
  bytes: Buffer,
  maxSidePx: number,
  maxBufferedPixelCount = MAX_IMAGE_PIXEL_COUNT,
): Promise<EncodedImage> {
  await validateImageHeader(bytes, maxBufferedPixelCount);
  const {data, info} = await sharp(bytes, {autoOrient: true, failOn: 'error'})
    .resize(maxSidePx, maxSidePx, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer({resolveWithObject: true})
    .catch(throwUnreadableImage);
  return {bytes: data, width: info.width, height: info.height};
}
