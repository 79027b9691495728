import type {NearbyOffer} from '@townbell/domain/offers/nearbyOffers';
import {StyleSheet, View} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {spacing} from '../../styles/tokens';
import {DiscountBadge} from '../../ui/Badge';
import {Card} from '../../ui/Card';
import {useFormatter} from '../../ui/format/useFormatter';
import {ContentImage} from '../../ui/images/ContentImage';
import {Row, Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {OFFER_GLYPH} from './offerGlyph';
import type {OfferListing} from './offerQueries';

interface OfferTileProps extends NearbyOffer<OfferListing> {
  width: number;
}

export function OfferTile({offer, distanceM, width}: OfferTileProps) {
  const navigation = useRootNavigation();
  const {formatDistance} = useFormatter();

  return (
    <Card
      padding="none"
      gap="none"
      style={{width}}
      onPress={() => navigation.navigate('OfferDetail', {offerId: offer.id})}>
      <ContentImage
        image={offer.imageUrl}
        fallback={OFFER_GLYPH}
        style={styles.image}
      />
      <Stack gap="xxs" justify="space-between" style={styles.texts}>
        <Text variant="smallStrong" numberOfLines={2}>
          {offer.title}
        </Text>
        <Row gap="none">
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {offer.placeName}
          </Text>
          {distanceM !== null && (
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.distance}>
              {`\u00A0· ${formatDistance(distanceM)}`}
            </Text>
          )}
        </Row>
      </Stack>
      {offer.discountLabel !== null && (
        <View style={styles.discount}>
          <DiscountBadge label={offer.discountLabel} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {aspectRatio: 16 / 9},
  texts: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  distance: {flexShrink: 0},
  discount: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
  },
});
