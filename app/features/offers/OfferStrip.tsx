import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {spacing} from '../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {useFormatter} from '../../ui/format/useFormatter';
import {SectionHeader} from '../../ui/SectionHeader';
import {Stack} from '../../ui/Stack';
import {OfferTile} from './OfferTile';
import {useOfferStrip} from './useOfferStrip';

const TILE_WIDTH = 164;
const MAX_TILE_SCALE = 1.6;

/** The offers section of Home, for content with a gutter. It renders nothing while the town has no current offer. */
export function OfferStrip() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {formatKilometers} = useFormatter();
  const {fontScale} = useWindowDimensions();
  const {nearbyOffers, hasCurrentOffers, hasPosition, radiusKm} =
    useOfferStrip();
  if (!hasCurrentOffers) return null;

  const tileWidth =
    TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_TILE_SCALE);
  return (
    <Stack>
      <SectionHeader
        title={hasPosition ? t('offers.nearbyTitle') : t('offers.currentTitle')}
        action={{
          label: t('offers.seeAll'),
          onPress: () => navigation.navigate('OffersNearby'),
        }}
      />
      {nearbyOffers.length === 0 ? (
        <Banner
          icon="pricetag-outline"
          message={t('offers.noneInRadius.title', {
            radius: formatKilometers(radiusKm),
          })}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={tileWidth + spacing.md}
          decelerationRate="fast"
          style={styles.strip}
          contentContainerStyle={styles.tiles}>
          {nearbyOffers.map(nearbyOffer => (
            <OfferTile
              key={nearbyOffer.offer.id}
              {...nearbyOffer}
              width={tileWidth}
            />
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}

// The strip extends over the gutter and the adjacent gaps, so that neither tiles nor their shadows are clipped.
const styles = StyleSheet.create({
  strip: {marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm},
  tiles: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
