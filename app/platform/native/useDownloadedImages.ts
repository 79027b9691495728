import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';
import {useEffect, useEffectEvent, useState} from 'react';

import type {ImageSource} from '../components';

const DIRECTORY_NAME = 'image-viewer';

/** Also removes the files of a viewer that was open when the process ended. */
function removeDownloads(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

async function downloadImage({uri, headers}: ImageSource): Promise<string> {
  const file = new File(Paths.cache, DIRECTORY_NAME, `${randomUUID()}.jpg`);
  file.parentDirectory.create({idempotent: true});
  return (await File.downloadFileAsync(uri, file, {headers})).uri;
}

/**
 * Replaces each of the first render's `images` that has headers with a temporary file, which the unmount removes.
 * On Android, React Native's Image drops the headers of a single source, and keeps what it loads in a disk cache.
 */
export function useDownloadedImages(
  images: ImageSource[],
  onError: () => void,
): ImageSource[] {
  const [initialImages] = useState(images);
  const [fileUris, setFileUris] = useState<Record<number, string>>({});
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    initialImages.forEach((image, index) => {
      if (!image.headers) return;
      downloadImage(image).then(
        fileUri => {
          if (isMounted) setFileUris(uris => ({...uris, [index]: fileUri}));
          else new File(fileUri).delete();
        },
        () => {
          if (isMounted) reportError();
        },
      );
    });
    return () => {
      isMounted = false;
      removeDownloads();
    };
  }, [initialImages]);

  // The viewer shows its spinner for a file that does not exist.
  return initialImages.map((image, index) =>
    image.headers
      ? {
          uri:
            fileUris[index] ??
            Paths.join(Paths.cache, DIRECTORY_NAME, `pending-${index}`),
        }
      : image,
  );
}
