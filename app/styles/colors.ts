import type {PlaceCategory} from '@townbell/domain/content/place';

export const lightColors = {
  /** Coral is too light for text on white, so it only fills badges, charts and illustrations. */
  brand: '#FF7F50',
  onBrand: '#222222',
  primary: '#C2410C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFF0E8',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  inverseSurface: '#222222',
  onInverseSurface: '#FFFFFF',
  divider: '#EEEEEE',
  inputBorder: '#8C8C8C',
  text: '#222222',
  textSecondary: '#666666',
  neutral: '#474747',
  neutralContainer: '#EAEAEA',
  success: '#166534',
  successContainer: '#E3F4E9',
  warning: '#854D0E',
  warningContainer: '#FEF3C7',
  info: '#1D4ED8',
  infoContainer: '#E3EDFD',
  danger: '#B91C1C',
  dangerContainer: '#FEE2E2',
  backdrop: '#00000066',
  /** Behind text that lies on a photo, a panorama or the camera image. */
  overlay: '#141414D1',
  onOverlay: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#FF9A73',
  onPrimary: '#2B1105',
  primaryContainer: '#3D2418',
  background: '#121212',
  surface: '#202020',
  inverseSurface: '#F2F2F2',
  onInverseSurface: '#1A1A1A',
  divider: '#323232',
  inputBorder: '#858585',
  text: '#F2F2F2',
  textSecondary: '#ABABAB',
  neutral: '#D4D4D4',
  neutralContainer: '#333333',
  success: '#7ADB9C',
  successContainer: '#17331F',
  warning: '#F5CC63',
  warningContainer: '#3A2E0E',
  info: '#9DBEFF',
  infoContainer: '#1A2A4A',
  danger: '#FF9C9C',
  dangerContainer: '#451C1C',
  backdrop: '#000000A6',
};

export const TONES = [
  'neutral',
  'primary',
  'success',
  'warning',
  'info',
  'danger',
] as const;

/** Names a pair of colours: `colors[tone]` on `colors[`${tone}Container`]`. */
export type Tone = (typeof TONES)[number];

export interface Tint {
  foreground: string;
  container: string;
}

export type CategoryTints = Record<PlaceCategory, Tint>;

export const lightCategoryTints: CategoryTints = {
  sight: {foreground: '#7C3AED', container: '#F1EAFE'},
  public_facility: {foreground: '#1D4ED8', container: '#E3EDFD'},
  infrastructure: {foreground: '#475569', container: '#E8ECF1'},
  retail: {foreground: '#BE185D', container: '#FCE7F1'},
  business: {foreground: '#0F766E', container: '#DFF4F1'},
  gastronomy: {foreground: '#B45309', container: '#FEF3E4'},
};

export const darkCategoryTints: CategoryTints = {
  sight: {foreground: '#C4A7FF', container: '#2F2248'},
  public_facility: {foreground: '#9DBEFF', container: '#1A2A4A'},
  infrastructure: {foreground: '#B6C2D2', container: '#29303A'},
  retail: {foreground: '#F9A0C6', container: '#431B2D'},
  business: {foreground: '#6FD8CB', container: '#14332F'},
  gastronomy: {foreground: '#F7B66F', container: '#3D2912'},
};
