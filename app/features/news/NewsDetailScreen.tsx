import type {RootScreenProps} from '../../navigation/routes';
import {useContentItem} from '../../services/content/useContentItem';
import {useFormatter} from '../../ui/format/useFormatter';
import {IconText} from '../../ui/IconText';
import {PhotoCarousel} from '../../ui/images/PhotoCarousel';
import {DetailScreen} from '../../ui/screens/DetailScreen';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {useOpenContent} from '../content/useOpenContent';
import {NewsBody} from './NewsBody';

export function NewsDetailScreen({route}: RootScreenProps<'NewsDetail'>) {
  const newsQuery = useContentItem('news', route.params.newsId);
  const {formatRelativeDateTime} = useFormatter();
  const openContent = useOpenContent();

  if (newsQuery.isError || !newsQuery.data)
    return <FallbackScreen query={newsQuery} />;
  const {title, imageUrl, publishedAt} = newsQuery.data;
  return (
    <DetailScreen
      title={title}
      hero={imageUrl ? <PhotoCarousel images={[imageUrl]} /> : null}
      subtitle={
        <IconText
          icon="time-outline"
          text={formatRelativeDateTime(publishedAt)}
        />
      }>
      <NewsBody
        article={newsQuery.data}
        onLinkPress={link => openContent(link.targetType, link.targetId)}
      />
    </DetailScreen>
  );
}
