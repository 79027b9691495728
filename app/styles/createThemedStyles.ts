import {StyleSheet} from 'react-native';

import {darkTheme, lightTheme, type Theme, useTheme} from './theme';

/** Returns a hook that selects the stylesheet of the active theme. Call it at module scope. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(lightTheme)),
    dark: StyleSheet.create(createStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
