import type {CameraDirection} from '@townbell/domain/ar/cameraDirection';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {spacing} from '../../styles/tokens';
import {FloatingPill} from '../../ui/FloatingPill';

/** At this pitch the horizon has left the view. */
const HINT_PITCH_DEG = 40;

/** Shows while the camera points at the ground or the sky. */
export function UprightHint({
  direction,
}: {
  direction: DerivedValue<CameraDirection>;
}) {
  const {t} = useTranslation();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(direction.get().pitchDeg) > HINT_PITCH_DEG ? 1 : 0,
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Animated.View style={visibilityStyle}>
        <FloatingPill
          variant="overlay"
          icon="phone-portrait-outline"
          label={t('ar.holdUpright')}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    pointerEvents: 'none',
  },
});
