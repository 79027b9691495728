import {
  REPORT_PHOTO_MAX_BYTES,
  REPORT_PHOTO_MAX_SIDE_PX,
} from '@townbell/domain/reports/reportInput';

import type {Photo, PhotoService} from '../../platform/integrations';

const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.3];

interface PhotoLimits {
  maxSidePx?: number;
  maxBytes?: number;
}

/** Returns a temporary, upright JPEG without metadata, at the highest quality that fits. The default limits are a report's. */
export async function reducePhoto(
  photos: PhotoService,
  uri: string,
  {
    maxSidePx = REPORT_PHOTO_MAX_SIDE_PX,
    maxBytes = REPORT_PHOTO_MAX_BYTES,
  }: PhotoLimits = {},
): Promise<Photo> {
  for (const quality of JPEG_QUALITIES) {
    const photo = await photos.encodeJpeg(uri, {maxSidePx, quality});
    if (photo.sizeBytes <= maxBytes) return photo;
  }
  throw new Error(
    `photo at uri (${uri}) exceeds maxBytes (${maxBytes}) at every quality`,
  );
}
