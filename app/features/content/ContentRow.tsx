import type {ContentType} from '@townbell/domain/content/contentTypes';
import {getOfferPhase} from '@townbell/domain/offers/offerPhase';
import type {ReactNode} from 'react';

import {useContentItem} from '../../services/content/useContentItem';
import {useNow} from '../../services/device/useNow';
import {useTextContext} from '../../ui/format/useTextContext';
import {GlyphTile} from '../../ui/GlyphTile';
import {ContentImage} from '../../ui/images/ContentImage';
import {RowCard} from '../../ui/RowCard';
import {Text} from '../../ui/Text';
import {OpenStatusBadge} from '../places/OpenStatusBadge';
import {CONTENT_ICONS, describeContent} from './describeContent';

const IMAGE_SIZE = 56;

interface ContentRowProps {
  type: ContentType;
  id: string;
  /** Shows while the item loads. */
  title?: string;
  /** Names the type above the title, for a list of mixed types. */
  showsType?: boolean;
  /** Ignored when the item is no longer available. */
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A compact card for an item of any type, which it loads by `id`. */
export function ContentRow({
  type,
  id,
  title,
  showsType = false,
  onPress,
  trailing,
}: ContentRowProps) {
  const textContext = useTextContext();
  const {t} = textContext;
  const now = useNow();
  const {data: item, isPending, isError} = useContentItem(type, id);
  const typeName = t(`content.types.${type}`);
  const icon = CONTENT_ICONS[type];
  const isExpiredOffer =
    item && 'discountLabel' in item && getOfferPhase(item, now) === 'ended';

  if (!isPending && (isError || !item || isExpiredOffer)) {
    return (
      <RowCard
        tone="neutral"
        title={t('common.noLongerAvailable')}
        subtitle={typeName}
        leading={<GlyphTile icon={icon} tone="neutral" size={IMAGE_SIZE} />}
        trailing={trailing}
      />
    );
  }

  const description = item && describeContent(type, item, textContext);
  return (
    <RowCard
      title={description?.title ?? title ?? t('common.loading')}
      subtitle={description?.detail}
      overline={
        showsType && (
          <Text variant="captionStrong" color="primary">
            {typeName}
          </Text>
        )
      }
      leading={
        <ContentImage
          image={description?.imageUrl}
          fallback={description?.glyph ?? {icon}}
          size={IMAGE_SIZE}
        />
      }
      trailing={trailing}
      hasChevron={Boolean(onPress) && !trailing}
      onPress={onPress}>
      {item && 'hours' in item && item.hours.length > 0 && (
        <OpenStatusBadge place={item} />
      )}
    </RowCard>
  );
}
