import {useColorScheme} from 'react-native';

import {
  type CategoryTints,
  type Colors,
  darkCategoryTints,
  darkColors,
  lightCategoryTints,
  lightColors,
  type Tint,
  type Tone,
} from './colors';
import {radius, shadows, spacing, typography} from './tokens';

function createTheme(
  scheme: 'light' | 'dark',
  colors: Colors,
  categoryTints: CategoryTints,
) {
  return {scheme, colors, categoryTints, spacing, radius, shadows, typography};
}

export type Theme = ReturnType<typeof createTheme>;

export const lightTheme = createTheme('light', lightColors, lightCategoryTints);
export const darkTheme = createTheme('dark', darkColors, darkCategoryTints);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function getToneTint({colors}: Theme, tone: Tone): Tint {
  return {foreground: colors[tone], container: colors[`${tone}Container`]};
}
