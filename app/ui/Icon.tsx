import Ionicons from '@expo/vector-icons/Ionicons';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';

const MAX_INLINE_SCALE = 1.6;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value that replaces `color`, such as that of a place category. */
  tintColor?: string;
  /** Grows with the system font size, for a glyph within a line of text. */
  isInline?: boolean;
}

/** A decorative glyph. Its meaning belongs in the text or label beside it. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  tintColor,
  isInline = false,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <Ionicons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={isInline ? MAX_INLINE_SCALE : 1}
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
    />
  );
}
