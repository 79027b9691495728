import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {MAX_FONT_SCALE, type TextVariant} from '../styles/tokens';

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = {
  largeTitle: 1,
  title: 2,
  heading: 2,
};

/** As in the systems' own type scales, large headings grow less, so that long words still fit a line. */
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.45,
  title: 1.65,
  heading: 1.85,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row and wraps within it. */
  fill?: boolean;
  /** Defaults to the level of `variant`. Null removes the heading role, as for a large figure. */
  headingLevel?: number | null;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill = false,
  headingLevel = HEADING_LEVELS[variant],
  style,
  ...textProps
}: TextProps) {
  const {colors, typography} = useTheme();
  const headingProps = headingLevel
    ? ({role: 'heading', 'aria-level': headingLevel} as const)
    : null;

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
      {...headingProps}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align, flexShrink: 1},
        fill && {flex: 1},
        style,
      ]}
    />
  );
}
