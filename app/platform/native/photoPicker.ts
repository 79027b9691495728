import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import type {Photo} from '../integrations';

export async function pickPhotos(
  source: 'camera' | 'gallery',
  maxCount: number,
): Promise<Photo[]> {
  // A `selectionLimit` of 0 would mean no limit.
  if (maxCount < 1) return [];

  const {
    assets = [],
    errorCode,
    errorMessage = '',
  } = source === 'camera'
    ? await launchCamera({mediaType: 'photo', saveToPhotos: false})
    : await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        assetRepresentationMode: 'compatible',
      });
  if (errorCode)
    throw new Error(
      `Picking a photo from the ${source} failed: ${errorCode} ${errorMessage}`,
    );

  // The picker of older Android versions ignores `selectionLimit`.
  return assets.slice(0, maxCount).map(asset => {
    if (!asset.uri)
      throw new Error(`The ${source} returned a photo without a uri`);
    return {
      uri: asset.uri,
      name: asset.fileName ?? 'photo.jpg',
      mimeType: asset.type ?? 'image/jpeg',
      sizeBytes: asset.fileSize ?? 0,
      width: asset.width ?? 0,
      height: asset.height ?? 0,
    };
  });
}
