import * as z from 'zod';

import {mediaUrlSchema} from '../validation/fields';

export const MEDIA_SIZES = ['thumbnail', 'full'] as const;
/** A panorama is an equirectangular image, twice as wide as it is high. */
export const IMAGE_KINDS = ['photo', 'panorama'] as const;
export const MAX_IMAGE_BYTES = 25 * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = 80_000_000;

/** The response of `POST /media?kind=`, which takes one multipart file. */
export const uploadedImageSchema = z.object({
  url: mediaUrlSchema,
  width: z.int(),
  height: z.int(),
});

export type MediaSize = (typeof MEDIA_SIZES)[number];
export type ImageKind = (typeof IMAGE_KINDS)[number];
export type UploadedImage = z.output<typeof uploadedImageSchema>;

/** Returns the API path of one rendition of `mediaUrl`, as stored in a content item. */
export function getMediaPath(mediaUrl: string, size: MediaSize): string {
  return size === 'full' ? mediaUrl : `${mediaUrl}?size=${size}`;
}
