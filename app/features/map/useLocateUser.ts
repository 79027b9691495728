import {isWithinMunicipality} from '@townbell/domain/geo/boundingBox';
import type {Municipality} from '@townbell/domain/municipality/municipality';
import {useTranslation} from 'react-i18next';

import type {MapCamera} from '../../platform/map';
import {usePermission} from '../../services/device/usePermission';
import {useServices} from '../../services/ServicesContext';
import {getInitialCamera, getStreetCamera} from '../../ui/map/mapCameras';
import {useConfirm} from '../../ui/sheets/useConfirm';
import {showToast} from '../../ui/showToast';

const POSITION_TIMEOUT_MS = 10_000;

/** Returns the locate button's handler, which asks for the permission first. */
export function useLocateUser(
  municipality: Municipality,
  moveCamera: (camera: MapCamera) => void,
): () => void {
  const {t} = useTranslation();
  const services = useServices();
  const permission = usePermission('location');
  const confirm = useConfirm();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('map.location.blockedTitle'),
      message: t('map.location.blockedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await permission.openSettings();
  }

  async function locateUser(): Promise<void> {
    if (permission.status === 'blocked') return offerSettings();
    if ((await permission.request()) !== 'granted') {
      showToast(t('map.location.blockedTitle'), 'info');
      return;
    }

    const position =
      await services.position.waitForPosition(POSITION_TIMEOUT_MS);
    if (!position) {
      showToast(t('map.location.unavailable'), 'error');
    } else if (isWithinMunicipality(position, municipality.boundingBox)) {
      moveCamera(getStreetCamera(position));
    } else {
      showToast(t('map.location.outside', {town: municipality.name}), 'info');
      moveCamera(getInitialCamera(municipality, null));
    }
  }

  return () => void locateUser();
}
