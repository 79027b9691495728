import {Image} from 'expo-image';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {ImageSource} from '../../platform/components';
import {useImageSource} from '../../services/media/useImageSource';
import {radius} from '../../styles/tokens';
import {type Glyph, GlyphTile} from '../GlyphTile';

const DEFAULT_GLYPH: Glyph = {icon: 'image-outline', tone: 'neutral'};

/** A content item's media URL, or the source of a local or private photo. */
export type ImageReference = string | ImageSource;

interface ContentImageProps {
  image: ImageReference | null | undefined;
  /** Shows until the image loads, and when there is none. */
  fallback?: Glyph;
  /** The side of a rounded square. Without it, `style` sets the dimensions. */
  size?: number;
  /** Loads the full size over the stored thumbnail, which stays when offline. */
  isFullSize?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text or the control around it carries the label. */
export function ContentImage({
  image,
  fallback = DEFAULT_GLYPH,
  size,
  isFullSize = false,
  style,
}: ContentImageProps) {
  const mediaUrl = typeof image === 'string' ? image : null;
  const thumbnail = useImageSource(mediaUrl, 'thumbnail');
  const fullSize = useImageSource(isFullSize ? mediaUrl : null, 'full');
  const layers = typeof image === 'string' ? [thumbnail, fullSize] : [image];

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size !== undefined && {
          width: size,
          height: size,
          borderRadius: radius.image,
        },
        style,
      ]}>
      <GlyphTile {...fallback} size={size} style={styles.fallback} />
      {layers.map((source, index) =>
        source ? (
          <Image
            key={index}
            source={source}
            // A report's photo, local or private, must not outlive its erasure or a sign-out on disk.
            cachePolicy={mediaUrl === null ? 'memory' : 'memory-disk'}
            recyclingKey={source.uri}
            accessibilityLabel=""
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  fallback: {flexGrow: 1, borderRadius: 0},
});
