import type {PanoramaTour} from '@townbell/domain/content/tour';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {useIsConnected} from '../../services/device/useIsConnected';
import {spacing} from '../../styles/tokens';
import {Badge} from '../../ui/Badge';
import {Card} from '../../ui/Card';
import {joinDetails} from '../../ui/format/joinDetails';
import {ContentImage} from '../../ui/images/ContentImage';
import {Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';

export function TourCard({tour: {id, name, scenes}}: {tour: PanoramaTour}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isConnected = useIsConnected();
  const sceneTitles = scenes.map(scene => scene.title).filter(Boolean);

  return (
    <Card
      padding="none"
      gap="none"
      onPress={() => navigation.navigate('TourView', {tourId: id})}>
      <ContentImage
        image={scenes[0]?.imageUrl}
        fallback={{icon: 'globe-outline'}}
        style={styles.image}
      />
      <Stack gap="xxs" style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {joinDetails(
            t('tours.sceneCount', {count: scenes.length}),
            sceneTitles.join(', '),
          )}
        </Text>
      </Stack>
      <View style={styles.badge}>
        {isConnected ? (
          <Badge tone="overlay" icon="globe-outline" label="360°" />
        ) : (
          <Badge
            tone="overlay"
            icon="cloud-offline-outline"
            label={t('common.availableOnline')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {aspectRatio: 2},
  text: {padding: spacing.md},
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
  },
});
