import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../platform/PlatformContext';
import {useSetting} from '../../services/settings/useSetting';
import {InfoRow} from '../../ui/InfoRow';
import {MenuSection} from '../../ui/MenuSection';
import {SwitchRow} from '../../ui/SwitchRow';

/** Offers instant delivery where the foreground service exists, and otherwise explains the delay. */
export function DeliverySection({isReceiving}: {isReceiving: boolean}) {
  const {t} = useTranslation();
  const {device, notifications} = usePlatform();
  const [isInstant, setIsInstant] = useSetting('isInstantDeliveryEnabled');
  const hasService = notifications.foregroundService !== null;

  return (
    <MenuSection
      title={t('notifications.delivery.title')}
      footer={t('notifications.delivery.footer')}>
      {hasService && (
        <SwitchRow
          icon="flash-outline"
          label={t('notifications.instantDelivery.label')}
          description={t('notifications.instantDelivery.description')}
          value={isReceiving && isInstant}
          isDisabled={!isReceiving}
          onChange={setIsInstant}
        />
      )}
      {!(hasService && isInstant) && (
        <InfoRow
          icon="time-outline"
          text={t('notifications.delivery.delayed')}
          description={t(`notifications.delivery.delayReasons.${device.os}`)}
        />
      )}
    </MenuSection>
  );
}
