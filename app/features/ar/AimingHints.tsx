import {
  AIMING_HINTS,
  type AimingHint,
  getAimingHint,
} from '@townbell/domain/ar/aimingHint';
import type {CameraDirection} from '@townbell/domain/ar/cameraDirection';
import {getFocalLength} from '@townbell/domain/ar/projection';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import {spacing} from '../../styles/tokens';
import {FloatingPill} from '../../ui/FloatingPill';
import type {NearbyPlace} from './useSurroundings';

const HINT_ICONS = {
  holdUpright: {icon: 'phone-portrait-outline'},
  turnLeft: {icon: 'arrow-back'},
  turnRight: {trailingIcon: 'arrow-forward'},
} as const;

function HintPill({
  hint,
  currentHint,
}: {
  hint: AimingHint;
  currentHint: DerivedValue<AimingHint | null>;
}) {
  const {t} = useTranslation();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: currentHint.get() === hint ? 1 : 0,
  }));

  return (
    <Animated.View style={[styles.hint, visibilityStyle]}>
      <FloatingPill
        variant="overlay"
        label={t(`ar.hints.${hint}`)}
        {...HINT_ICONS[hint]}
      />
    </Animated.View>
  );
}

/** Says how to move the phone while no place is in view. All hints stay mounted, so that a change needs no render. */
export function AimingHints({
  places,
  direction,
}: {
  places: NearbyPlace[];
  direction: DerivedValue<CameraDirection>;
}) {
  const {width, height} = useWindowDimensions();
  const focalLength = getFocalLength(height);
  const bearingsDeg = useMemo(
    () => places.map(place => place.bearingDeg),
    [places],
  );
  const currentHint = useDerivedValue(() =>
    getAimingHint(bearingsDeg, direction.get(), {width, focalLength}),
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {AIMING_HINTS.map(hint => (
        <HintPill key={hint} hint={hint} currentHint={currentHint} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
  hint: {
    position: 'absolute',
    top: '40%',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
  },
});
