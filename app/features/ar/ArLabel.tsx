import type {CameraDirection} from '@townbell/domain/ar/cameraDirection';
import {OFFSCREEN_OFFSET, projectBearing} from '@townbell/domain/ar/projection';
import {memo} from 'react';
import {View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type {PlaceSummary} from '../../services/content/contentQueries';
import {lightCategoryTints} from '../../styles/colors';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {MIN_TOUCH_TARGET} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {PLACE_CATEGORY_ICONS} from '../../ui/placeCategoryIcons';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';

/** The cell that a label stays within, at any text size. */
export const LABEL_WIDTH = 200;
export const LABEL_HEIGHT = 68;
const MAX_LABEL_FONT_SCALE = 1.3;
const GLYPH_SIZE = 36;

interface ArLabelProps {
  place: PlaceSummary;
  distanceLabel: string;
  bearingsDegById: DerivedValue<Record<string, number>>;
  top: number;
  focalLength: number;
  direction: DerivedValue<CameraDirection>;
  onPress: (placeId: string) => void;
}

/** Memoized: a step changes every bearing, but only a few of the rounded distances. */
export const ArLabel = memo(function ArLabel({
  place,
  distanceLabel,
  bearingsDegById,
  top,
  focalLength,
  direction,
  onPress,
}: ArLabelProps) {
  const styles = useStyles();
  const placeId = place.id;
  // The offset is constant while the label is out of view, so its style is then not updated.
  const offsetX = useDerivedValue(() => {
    // A new label mounts one frame before its bearing arrives.
    const bearingDeg = bearingsDegById.get()[placeId];
    return bearingDeg === undefined
      ? OFFSCREEN_OFFSET
      : projectBearing(bearingDeg, direction.get(), focalLength);
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));

  return (
    <Animated.View
      testID={`ArLabel-${placeId}`}
      style={[styles.cell, {top}, positionStyle]}>
      <Touchable
        tabIndex={-1}
        onPress={() => onPress(placeId)}
        style={styles.pill}>
        <View
          style={[
            styles.glyph,
            {backgroundColor: lightCategoryTints[place.category].foreground},
          ]}>
          <Icon
            name={PLACE_CATEGORY_ICONS[place.category]}
            size={18}
            color="onOverlay"
          />
        </View>
        <View style={styles.text}>
          <Text
            variant="smallStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {place.name}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {distanceLabel}
          </Text>
        </View>
      </Touchable>
      <View style={styles.stem} />
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({colors, radius, shadows, spacing}) => ({
  cell: {
    position: 'absolute',
    left: '50%',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: (MIN_TOUCH_TARGET - GLYPH_SIZE) / 2,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  glyph: {
    width: GLYPH_SIZE,
    height: GLYPH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: {flexShrink: 1},
  stem: {flex: 1, width: 2, backgroundColor: colors.surface},
}));
