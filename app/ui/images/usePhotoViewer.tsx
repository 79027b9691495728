import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsConnected} from '../../services/device/useIsConnected';
import {showToast} from '../showToast';
import type {ImageReference} from './ContentImage';
import {PhotoViewer} from './PhotoViewer';

function isRemoteImage(image: ImageReference): boolean {
  return typeof image === 'string' || /^https?:/.test(image.uri);
}

/** Returns `photoViewer` to render and `openPhoto` to show it. The viewer has no error state, so it stays closed offline. */
export function usePhotoViewer(images: readonly ImageReference[]) {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isAvailable = isConnected || !images.some(isRemoteImage);

  function openPhoto(index: number) {
    if (isAvailable) setOpenIndex(index);
    else showToast(t('common.photos.needsConnection'), 'info');
  }

  const photoViewer = openIndex !== null && (
    <PhotoViewer
      images={images}
      initialIndex={openIndex}
      onClose={() => setOpenIndex(null)}
    />
  );
  return {isAvailable, openPhoto, photoViewer};
}
