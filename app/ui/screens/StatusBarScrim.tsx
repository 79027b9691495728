import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../styles/createThemedStyles';

/** Keeps the status bar legible over a map, whose tiles do not follow the theme. */
export function StatusBarScrim() {
  const styles = useStyles();
  return <View style={[styles.scrim, {height: useSafeAreaInsets().top}]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    opacity: 0.7,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
