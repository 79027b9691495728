import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {useBottomInset} from './useBottomInset';

interface BottomBarProps {
  children: ReactNode;
  onHeightChange: (height: number) => void;
}

/** A wrapping row of actions that rises with the keyboard. */
export function BottomBar({children, onHeightChange}: BottomBarProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(TabBarLayoutContext)?.height ?? 0;

  // The keyboard covers the tab bar and the inset, so the bar rises by that much less than the keyboard's height.
  return (
    <KeyboardStickyView offset={{opened: tabBarHeight + bottomInset}}>
      <View style={[styles.bar, {paddingBottom: bottomInset}]}>
        <View
          style={styles.actions}
          onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({colors, spacing}) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
