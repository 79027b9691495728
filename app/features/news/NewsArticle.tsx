import type {NewsItem} from '@townbell/domain/content/news';
import {StyleSheet} from 'react-native';

import {radius} from '../../styles/tokens';
import {useFormatter} from '../../ui/format/useFormatter';
import {IconText} from '../../ui/IconText';
import {ContentImage} from '../../ui/images/ContentImage';
import {Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {NewsBody} from './NewsBody';

interface NewsArticleProps {
  article: Omit<NewsItem, 'id' | 'updatedAt'>;
}

/** The content of News Detail without its frame, for a preview. Its link buttons are not pressable. */
export function NewsArticle({article}: NewsArticleProps) {
  const {formatRelativeDateTime} = useFormatter();

  return (
    <Stack>
      {article.imageUrl ? (
        <ContentImage
          image={article.imageUrl}
          isFullSize
          style={styles.image}
        />
      ) : null}
      <Stack gap="sm">
        <Text variant="largeTitle" headingLevel={2}>
          {article.title}
        </Text>
        <IconText
          icon="time-outline"
          text={formatRelativeDateTime(article.publishedAt)}
        />
      </Stack>
      <NewsBody article={article} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  image: {width: '100%', aspectRatio: 1.6, borderRadius: radius.panel},
});
