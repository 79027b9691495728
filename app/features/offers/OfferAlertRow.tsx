import {useTranslation} from 'react-i18next';

import {usePermission} from '../../services/device/usePermission';
import {useSetting} from '../../services/settings/useSetting';
import {useFormatter} from '../../ui/format/useFormatter';
import {SwitchRow} from '../../ui/SwitchRow';

/** The switch of the nearby-offer alert, for a MenuSection. It is disabled without the notification permission. */
export function OfferAlertRow() {
  const {t} = useTranslation();
  const {formatKilometers} = useFormatter();
  const [isEnabled, setIsEnabled] = useSetting('isOfferAlertEnabled');
  const [radiusKm] = useSetting('offerRadiusKm');
  const notificationPermission = usePermission('notifications');
  const locationPermission = usePermission('location');

  return (
    <SwitchRow
      icon="pricetag-outline"
      label={t('offers.nearbyTitle')}
      description={
        locationPermission.isGranted
          ? t('offers.alert.description', {radius: formatKilometers(radiusKm)})
          : t('offers.alert.needsLocation')
      }
      value={isEnabled && notificationPermission.isGranted}
      isDisabled={!notificationPermission.isGranted}
      onChange={setIsEnabled}
    />
  );
}
