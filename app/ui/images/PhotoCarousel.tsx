import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Badge} from '../Badge';
import type {Glyph} from '../GlyphTile';
import {Row} from '../Stack';
import {Touchable} from '../Touchable';
import {ContentImage, type ImageReference} from './ContentImage';
import {usePhotoViewer} from './usePhotoViewer';

interface PhotoCarouselProps {
  images: readonly ImageReference[];
  fallback?: Glyph;
}

/** The hero of a detail screen: as wide as the window and as high as its parent. A tap opens the full-size viewer. */
export function PhotoCarousel({images, fallback}: PhotoCarouselProps) {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const {isAvailable, openPhoto, photoViewer} = usePhotoViewer(images);
  if (images.length === 0)
    return (
      <ContentImage image={null} fallback={fallback} style={styles.fill} />
    );

  return (
    <View style={styles.fill}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }>
        {images.map((image, index) => (
          <Touchable
            key={index}
            aria-label={t('common.photos.open', {
              number: index + 1,
              total: images.length,
            })}
            onPress={() => openPhoto(index)}
            style={{width, height: '100%'}}>
            <ContentImage
              image={image}
              fallback={fallback}
              isFullSize={index <= pageIndex + 1}
              style={styles.fill}
            />
          </Touchable>
        ))}
      </ScrollView>
      <Row style={styles.badges}>
        {!isAvailable && (
          <Badge
            tone="overlay"
            icon="cloud-offline-outline"
            label={t('common.availableOnline')}
          />
        )}
        {images.length > 1 && (
          <Badge tone="overlay" label={`${pageIndex + 1} / ${images.length}`} />
        )}
      </Row>
      {photoViewer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  badges: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    pointerEvents: 'none',
  },
});
