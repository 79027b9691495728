import {File} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import type {PhotoService} from '../integrations';

export const encodeJpeg: PhotoService['encodeJpeg'] = async (
  uri,
  {maxSidePx, quality},
) => {
  const context = ImageManipulator.manipulate(uri);
  // Each image holds a decoded bitmap, which the garbage collector would free too late for a series of photos.
  const nativeObjects: {release(): void}[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    // `resize` also scales up. The rendered size is upright, unlike the size that a picker reports.
    if (Math.max(image.width, image.height) > maxSidePx) {
      const size =
        image.width >= image.height ? {width: maxSidePx} : {height: maxSidePx};
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }

    const result = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    const file = new File(result.uri);
    return {
      uri: result.uri,
      name: file.name,
      mimeType: 'image/jpeg',
      sizeBytes: file.size,
      width: result.width,
      height: result.height,
    };
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
};
