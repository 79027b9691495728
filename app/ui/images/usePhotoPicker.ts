import {useTranslation} from 'react-i18next';

import type {Photo} from '../../platform/integrations';
import {usePlatform} from '../../platform/PlatformContext';
import {usePermission} from '../../services/device/usePermission';
import {useActionSheet} from '../sheets/useActionSheet';
import {useConfirm} from '../sheets/useConfirm';

/** Returns a function that asks for camera or gallery and resolves to the unprocessed photos, or none on cancel. */
export function usePhotoPicker() {
  const {t} = useTranslation();
  const {photos} = usePlatform();
  const camera = usePermission('camera');
  const chooseAction = useActionSheet();
  const confirm = useConfirm();

  async function requestCamera(): Promise<boolean> {
    if ((await camera.request()) === 'granted') return true;
    const shouldOpenSettings = await confirm({
      title: t('common.photos.cameraDeniedTitle'),
      message: t('common.photos.cameraDeniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await camera.openSettings();
    return false;
  }

  return async function pickPhotos(maxCount: number): Promise<Photo[]> {
    const source = await chooseAction({
      title: t('common.photos.add'),
      options: [
        {
          value: 'camera',
          label: t('common.photos.camera'),
          icon: 'camera-outline',
        },
        {
          value: 'gallery',
          label: t('common.photos.gallery'),
          icon: 'images-outline',
        },
      ],
    });
    if (!source || (source === 'camera' && !(await requestCamera()))) return [];
    return photos.pickPhotos(source, maxCount);
  };
}
