import {useTranslation} from 'react-i18next';

import {toggleTopic, TOPICS} from '../../notifications/pushTopics';
import {usePushSubscription} from '../../notifications/usePushSubscription';
import {Button} from '../../ui/Button';
import {MenuSection} from '../../ui/MenuSection';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {StackScreen} from '../../ui/screens/StackScreen';
import {SwitchRow} from '../../ui/SwitchRow';
import {OfferAlertRow} from '../offers/OfferAlertRow';
import {DeliverySection} from './DeliverySection';
import {PushStatusBanner} from './PushStatusBanner';

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const {status, topics, subscribe, retry} = usePushSubscription();
  const isReceiving = status === 'on' || status === 'outdated';
  const activeTopics = isReceiving ? topics : [];

  return (
    <StackScreen
      title={t('notifications.title')}
      bottomBar={
        status === 'off' ? (
          <Button
            fill
            label={t('notifications.enable')}
            onPress={() => subscribe(topics)}
          />
        ) : undefined
      }>
      <ScrollContent>
        <PushStatusBanner status={status} onRetry={retry} />
        <MenuSection
          title={t('notifications.topics.title')}
          footer={t('notifications.topics.footer')}>
          {TOPICS.map(({topic, icon}) => (
            <SwitchRow
              key={topic}
              icon={icon}
              label={t(`notifications.channels.${topic}`)}
              description={
                status === 'unavailable'
                  ? t('notifications.topics.unavailable')
                  : t(`notifications.topics.descriptions.${topic}`)
              }
              value={activeTopics.includes(topic)}
              isDisabled={status === 'denied' || status === 'unavailable'}
              onChange={() => subscribe(toggleTopic(activeTopics, topic))}
            />
          ))}
        </MenuSection>
        <DeliverySection isReceiving={isReceiving} />
        <MenuSection title={t('notifications.localAlerts')}>
          <OfferAlertRow />
        </MenuSection>
      </ScrollContent>
    </StackScreen>
  );
}
