import {useTranslation} from 'react-i18next';

import {Banner} from '../Banner';
import {usePermissionAction} from '../states/PermissionState';
import type {LocatorFailure} from './usePinLocator';

export function LocatorFailureBanner({failure}: {failure: LocatorFailure}) {
  const {t} = useTranslation();
  const permissionAction = usePermissionAction('location');
  return (
    <Banner
      isAlert
      tone="warning"
      icon="location-outline"
      message={t(`pin.failures.${failure}`)}
      action={failure === 'denied' ? permissionAction : undefined}
    />
  );
}
