import type {TextStyle} from 'react-native';

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 40,
  gutter: 16,
} as const;

export type SpacingName = keyof typeof spacing;

export const radius = {
  image: 8,
  card: 12,
  search: 14,
  panel: 16,
  pill: 999,
} as const;

/** Values of the `boxShadow` style. */
export const shadows = {
  card: '0 2px 6px rgba(0, 0, 0, 0.06)',
  floating: '0 2px 8px rgba(0, 0, 0, 0.12)',
} as const;

export const typography = {
  largeTitle: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  small: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  smallStrong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MIN_TOUCH_TARGET = 48;
export const MAX_FONT_SCALE = 2;
export const TRANSITION_DURATION_MS = 220;
