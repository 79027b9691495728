import type {NewsItem} from '@townbell/domain/content/news';
import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Card} from '../../ui/Card';
import {joinDetails} from '../../ui/format/joinDetails';
import {useFormatter} from '../../ui/format/useFormatter';
import {ContentImage} from '../../ui/images/ContentImage';
import {Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {CONTENT_ICONS} from '../content/describeContent';
import {useOpenContent} from '../content/useOpenContent';
import {WarningBadge} from './WarningBadge';

export function LeadNewsCard({newsItem}: {newsItem: NewsItem}) {
  const {formatRelativeDateTime} = useFormatter();
  const openContent = useOpenContent();
  const publishedText = formatRelativeDateTime(newsItem.publishedAt);
  const [firstParagraph] = newsItem.body.split('\n', 1);

  return (
    <Card
      padding="none"
      gap="none"
      accessibilityLabel={joinDetails(newsItem.title, publishedText)}
      onPress={() => openContent('news', newsItem.id)}>
      {newsItem.imageUrl ? (
        <ContentImage
          image={newsItem.imageUrl}
          fallback={{icon: CONTENT_ICONS.news}}
          isFullSize
          style={styles.image}
        />
      ) : null}
      <Stack gap="xs" style={styles.texts}>
        <WarningBadge expiresAt={newsItem.warningExpiresAt} />
        <Text variant="heading" headingLevel={null} numberOfLines={4}>
          {newsItem.title}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {firstParagraph}
        </Text>
        <Text variant="captionStrong" color="primary" style={styles.date}>
          {publishedText}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {width: '100%', aspectRatio: 2},
  texts: {padding: spacing.lg, paddingTop: spacing.md},
  date: {paddingTop: spacing.xs},
});
