import type {ReactNode} from 'react';

import {DiscountBadge} from '../../ui/Badge';
import {useFormatter} from '../../ui/format/useFormatter';
import {ContentImage} from '../../ui/images/ContentImage';
import {RowCard} from '../../ui/RowCard';
import {Row} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {OFFER_GLYPH} from './offerGlyph';
import type {OfferListing} from './offerQueries';
import {useValidityLabel} from './useValidityLabel';

const IMAGE_SIZE = 96;

interface OfferCardProps {
  offer: Pick<
    OfferListing,
    'title' | 'imageUrl' | 'discountLabel' | 'placeName' | 'startsAt' | 'endsAt'
  >;
  distanceM?: number | null;
  /** Beside the discount badge. */
  statusBadge?: ReactNode;
  /** Below the row. Do not combine buttons in it with `onPress`. */
  footer?: ReactNode;
  onPress?: () => void;
}

export function OfferCard({
  offer,
  distanceM = null,
  statusBadge,
  footer,
  onPress,
}: OfferCardProps) {
  const {formatDistance} = useFormatter();
  const validityLabel = useValidityLabel(offer);

  return (
    <RowCard
      title={offer.title}
      subtitle={offer.placeName}
      leading={
        <ContentImage
          image={offer.imageUrl}
          fallback={OFFER_GLYPH}
          size={IMAGE_SIZE}
        />
      }
      overline={
        offer.discountLabel || statusBadge ? (
          <Row gap="xs" wrap>
            {offer.discountLabel ? (
              <DiscountBadge label={offer.discountLabel} />
            ) : null}
            {statusBadge}
          </Row>
        ) : null
      }
      footer={footer}
      onPress={onPress}>
      <Text variant="small" color="textSecondary">
        {distanceM !== null && (
          <>
            <Text variant="smallStrong">{formatDistance(distanceM)}</Text>
            {' · '}
          </>
        )}
        {validityLabel}
      </Text>
    </RowCard>
  );
}
