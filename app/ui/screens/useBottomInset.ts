import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The height of the screen's bottom bar, or null when it has none. */
export const BottomBarHeightContext = createContext<number | null>(null);

/** Returns the part of the bottom safe-area inset that neither the tab bar nor a bottom bar covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarLayout = useContext(TabBarLayoutContext);
  const bottomBarHeight = useContext(BottomBarHeightContext);
  return tabBarLayout === undefined && bottomBarHeight === null
    ? insets.bottom
    : 0;
}
