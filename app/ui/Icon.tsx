import Ionicons from '@expo/vector-icons/Ionicons';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value that replaces `color`, such as that of a place category. */
  tintColor?: string;
}

/** A decorative glyph. Its meaning belongs in the text or label beside it. */
export function Icon({name, size = 20, color = 'text', tintColor}: IconProps) {
  const {colors} = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
    />
  );
}
