import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {Tone} from '../styles/colors';
import {getToneTint, useTheme} from '../styles/theme';
import type {SpacingName} from '../styles/tokens';
import {Touchable} from './Touchable';

export interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the card's text as the name of a pressable card. */
  accessibilityLabel?: string;
  padding?: SpacingName;
  gap?: SpacingName;
  /** Fills the card with the tone's container colour, without a shadow. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  padding = 'md',
  gap = 'sm',
  tone,
  style,
}: CardProps) {
  const theme = useTheme();
  const cardStyle = StyleSheet.flatten<ViewStyle>([
    {
      gap: theme.spacing[gap],
      padding: theme.spacing[padding],
      borderRadius: theme.radius.card,
    },
    tone
      ? {backgroundColor: getToneTint(theme, tone).container}
      : {backgroundColor: theme.colors.surface, boxShadow: theme.shadows.card},
    padding === 'none' && ({overflow: 'hidden'} as const),
    style,
  ]);

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}>
      {children}
    </Touchable>
  );
}
