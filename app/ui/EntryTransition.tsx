import type {ReactNode} from 'react';
import Animated, {FadeIn, FadeInDown} from 'react-native-reanimated';

import {TRANSITION_DURATION_MS} from '../styles/tokens';

const ANIMATIONS = {fade: FadeIn, slide: FadeInDown};

interface EntryTransitionProps {
  children: ReactNode;
  variant?: keyof typeof ANIMATIONS;
}

/** Animates `children` when it mounts. Reanimated skips this when the system asks for reduced motion. */
export function EntryTransition({
  children,
  variant = 'fade',
}: EntryTransitionProps) {
  return (
    <Animated.View
      entering={ANIMATIONS[variant].duration(TRANSITION_DURATION_MS)}>
      {children}
    </Animated.View>
  );
}
