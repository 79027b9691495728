import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';

import type {Theme} from '../styles/theme';

export function getNavigationTheme({scheme, colors}: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.primary,
    },
  };
}
