import type {PlaceCategory} from '@townbell/domain/content/place';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {Tone} from '../styles/colors';
import {getToneTint, useTheme} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {PLACE_CATEGORY_ICONS} from './placeCategoryIcons';

export type Glyph = {category: PlaceCategory} | {icon: IconName; tone?: Tone};

type GlyphTileProps = Glyph & {
  /** The side of a square tile. Without it, `style` sets the dimensions. */
  size?: number;
  isRound?: boolean;
  style?: StyleProp<ViewStyle>;
};

const MAX_GLYPH_SIZE = 48;

export function GlyphTile({
  size,
  isRound = false,
  style,
  ...glyph
}: GlyphTileProps) {
  const theme = useTheme();
  const [icon, tint] =
    'category' in glyph
      ? [
          PLACE_CATEGORY_ICONS[glyph.category],
          theme.categoryTints[glyph.category],
        ]
      : [glyph.icon, getToneTint(theme, glyph.tone ?? 'primary')];
  const glyphSize = Math.min(
    MAX_GLYPH_SIZE,
    Math.round(8 + (size ?? Infinity) * 0.3),
  );

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? theme.radius.pill : theme.radius.image,
          backgroundColor: tint.container,
        },
        style,
      ]}>
      <Icon name={icon} size={glyphSize} tintColor={tint.foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
