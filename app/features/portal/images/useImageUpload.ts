import {useMutation} from '@tanstack/react-query';
import {
  type ImageKind,
  MAX_IMAGE_BYTES,
  uploadedImageSchema,
} from '@townbell/domain/content/media';
import {useTranslation} from 'react-i18next';

import type {SessionKind} from '../../../auth/sessionSlice';
import type {Photo} from '../../../platform/integrations';
import {ApiError} from '../../../services/api/ApiError';
import {reducePhoto} from '../../../services/media/reducePhoto';
import {useServices} from '../../../services/ServicesContext';
import {getErrorMessage} from '../../../ui/format/getErrorMessage';
import {UPLOAD_MUTATION_KEY} from '../useIsUploading';

const MAX_SIDES_PX: Record<ImageKind, number> = {photo: 1600, panorama: 4096};

interface ImageUploadOptions {
  kind: SessionKind;
  imageKind: ImageKind;
  pickPhotos: () => Promise<Photo[]>;
  /** Receives each image as soon as it is stored, so that a later failure keeps the earlier ones. */
  onUploaded: (mediaUrl: string) => void;
}

/** Picks images, reduces them and stores them with `POST /media`, one at a time. */
export function useImageUpload({
  kind,
  imageKind,
  pickPhotos,
  onUploaded,
}: ImageUploadOptions) {
  const {t} = useTranslation();
  const {platform, sessions} = useServices();

  async function uploadPhoto(photo: Photo): Promise<string> {
    const jpeg = await reducePhoto(platform.photos, photo.uri, {
      maxSidePx: MAX_SIDES_PX[imageKind],
      maxBytes: MAX_IMAGE_BYTES,
    });
    const body = new FormData();
    await platform.files.appendUpload(body, 'file', jpeg);
    const {url} = await sessions[kind].api.post(
      '/media',
      body,
      uploadedImageSchema,
      {query: {kind: imageKind}},
    );
    return url;
  }

  function getFailureMessage(error: Error): string {
    if (!(error instanceof ApiError)) return t('errors.api.invalid_image');
    return 'file' in error.fieldErrors && imageKind === 'panorama'
      ? t('portal.images.notPanorama')
      : getErrorMessage(error, t);
  }

  const {mutate, isPending, error} = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    async mutationFn() {
      for (const photo of await pickPhotos())
        onUploaded(await uploadPhoto(photo));
    },
  });

  return {
    addImages: () => mutate(),
    isUploading: isPending,
    errorMessage: error ? getFailureMessage(error) : undefined,
  };
}
