import type {Photo, PhotoService} from '../../app/platform/integrations';

export interface FakePhotos extends PhotoService {
  /** Sets the result of the next picker. Without it the user cancels. The default is a 12-megapixel JPEG of 4 MB. */
  selectPhotos(...photos: Partial<Photo>[]): void;
}

/** Works on metadata alone: an encoded file's size is proportional to its pixel count and quality. */
export function createFakePhotos(): FakePhotos {
  const photosByUri = new Map<string, Photo>();
  let selectedPhotos: Photo[] = [];

  function createPhoto(overrides: Partial<Photo>): Photo {
    const name = `photo-${photosByUri.size + 1}.jpg`;
    const photo = {
      uri: `file:///cache/${name}`,
      name,
      mimeType: 'image/jpeg',
      width: 4000,
      height: 3000,
      sizeBytes: 4_000_000,
      ...overrides,
    };
    photosByUri.set(photo.uri, photo);
    return photo;
  }

  return {
    pickPhotos: (_source, maxCount) =>
      Promise.resolve(selectedPhotos.splice(0).slice(0, maxCount)),
    encodeJpeg(uri, {maxSidePx, quality}) {
      const source = photosByUri.get(uri);
      if (!source) {
        return Promise.reject(new Error(`no photo exists at uri (${uri})`));
      }
      const longestSidePx = Math.max(source.width, source.height);
      const scale = Math.min(1, maxSidePx / longestSidePx);
      return Promise.resolve(
        createPhoto({
          width: Math.round(source.width * scale),
          height: Math.round(source.height * scale),
          sizeBytes: Math.round(source.sizeBytes * scale * scale * quality),
        }),
      );
    },
    selectPhotos(...photos) {
      selectedPhotos = photos.map(createPhoto);
    },
  };
}
