import {useTranslation} from 'react-i18next';

import {Banner} from '../../ui/Banner';
import {usePermissionAction} from '../../ui/states/PermissionState';

interface LocationBannerProps {
  isGranted: boolean;
  isUnavailable: boolean;
}

/** Explains why the list has neither distances nor a radius. */
export function LocationBanner({
  isGranted,
  isUnavailable,
}: LocationBannerProps) {
  const {t} = useTranslation();
  const permissionAction = usePermissionAction('location');

  if (!isGranted) {
    return (
      <Banner
        tone="primary"
        icon="location-outline"
        title={t('offers.location.promptTitle')}
        message={t('offers.location.promptMessage')}
        action={permissionAction}
      />
    );
  }
  return (
    <Banner
      icon="locate-outline"
      message={
        isUnavailable
          ? t('offers.location.unavailable')
          : t('offers.location.searching')
      }
    />
  );
}
