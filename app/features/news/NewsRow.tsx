import type {NewsItem} from '@townbell/domain/content/news';

import {useFormatter} from '../../ui/format/useFormatter';
import {ContentImage} from '../../ui/images/ContentImage';
import {RowCard} from '../../ui/RowCard';
import {CONTENT_ICONS} from '../content/describeContent';
import {useOpenContent} from '../content/useOpenContent';
import {WarningBadge} from './WarningBadge';

interface NewsRowProps {
  newsItem: Pick<
    NewsItem,
    'id' | 'title' | 'imageUrl' | 'publishedAt' | 'warningExpiresAt'
  >;
  /** Defaults to opening News Detail. */
  onPress?: () => void;
}

export function NewsRow({newsItem, onPress}: NewsRowProps) {
  const {formatRelativeDate} = useFormatter();
  const openContent = useOpenContent();

  return (
    <RowCard
      title={newsItem.title}
      subtitle={formatRelativeDate(newsItem.publishedAt)}
      overline={<WarningBadge expiresAt={newsItem.warningExpiresAt} />}
      leading={
        <ContentImage
          image={newsItem.imageUrl}
          fallback={{icon: CONTENT_ICONS.news}}
          size={80}
        />
      }
      onPress={onPress ?? (() => openContent('news', newsItem.id))}
    />
  );
}
