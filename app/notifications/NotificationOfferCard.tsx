import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useMunicipality} from '../services/content/useMunicipality';
import {useSetting} from '../services/settings/useSetting';
import {spacing} from '../styles/tokens';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Chip} from '../ui/Chip';
import {ChipGroup} from '../ui/ChipGroup';
import {GlyphTile} from '../ui/GlyphTile';
import {IconButton} from '../ui/IconButton';
import {Row, Stack} from '../ui/Stack';
import {Text} from '../ui/Text';
import {toggleTopic, TOPICS} from './pushTopics';
import {usePushSubscription} from './usePushSubscription';

/** Offers push messages after the first sync, until the user decides. Each `placement` is dismissed separately. */
export function NotificationOfferCard({
  placement = 'home',
}: {
  placement?: 'home' | 'report';
}) {
  const {t} = useTranslation();
  const municipality = useMunicipality();
  const {
    status,
    topics: defaultTopics,
    subscribeWithToast,
  } = usePushSubscription();
  const [dismissedOffers, setDismissedOffers] = useSetting(
    'dismissedNotificationOffers',
  );
  const [topics, setTopics] = useState(defaultTopics);

  if (!municipality || status !== 'off' || dismissedOffers.includes(placement))
    return null;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <GlyphTile icon="notifications" tone="primary" size={40} isRound />
        <Stack gap="xxs" fill>
          <Text variant="bodyStrong" headingLevel={2}>
            {t(`notifications.offer.${placement}.title`)}
          </Text>
          <Text variant="small" color="textSecondary">
            {t(`notifications.offer.${placement}.message`)}
          </Text>
        </Stack>
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={t('notifications.offer.dismiss')}
          onPress={() => setDismissedOffers([...dismissedOffers, placement])}
          style={styles.dismiss}
        />
      </Row>
      <ChipGroup accessibilityLabel={t('notifications.topics.title')}>
        {TOPICS.map(({topic}) => (
          <Chip
            key={topic}
            role="checkbox"
            variant="input"
            label={t(`notifications.channels.${topic}`)}
            icon={topics.includes(topic) ? 'checkmark' : 'add'}
            isSelected={topics.includes(topic)}
            onPress={() => setTopics(toggleTopic(topics, topic))}
          />
        ))}
      </ChipGroup>
      <Button
        variant="tinted"
        label={t('notifications.enable')}
        onPress={() => subscribeWithToast(topics)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  dismiss: {margin: -spacing.md},
});
