import type {CameraDirection} from '@townbell/domain/ar/cameraDirection';
import {
  COMPASS_POINTS,
  getCompassPoint,
} from '@townbell/domain/ar/compassPoints';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {Icon} from '../../ui/Icon';

/** Unlike a Text, a TextInput has its content in a prop, which the UI thread can set without a React render. */
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export function CompassPill({
  direction,
}: {
  direction: DerivedValue<CameraDirection>;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const abbreviations = Object.fromEntries(
    COMPASS_POINTS.map(point => [point, t(`ar.compass.${point}`)]),
  );
  const text = useDerivedValue(() => {
    const headingDeg = Math.round(direction.get().headingDeg) % 360;
    return `${abbreviations[getCompassPoint(headingDeg)] ?? ''} ${headingDeg}°`;
  });
  const animatedProps = useAnimatedProps(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));

  return (
    <View aria-hidden style={styles.pill}>
      <Icon name="compass" size={18} color="onOverlay" />
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={1.2}
        animatedProps={animatedProps}
        style={styles.text}
      />
    </View>
  );
}

const useStyles = createThemedStyles(
  ({colors, radius, spacing, typography}) => ({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      height: 40,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.overlay,
      pointerEvents: 'none',
    },
    text: {
      ...typography.smallStrong,
      width: 76,
      padding: 0,
      textAlign: 'center',
      fontVariant: ['tabular-nums'],
      color: colors.onOverlay,
    },
  }),
);
