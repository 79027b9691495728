import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {BottomBar} from './BottomBar';
import {BottomBarHeightContext} from './useBottomInset';

export interface ScreenProps {
  /** Without a header, the content starts under the status bar. */
  header?: ReactNode;
  children: ReactNode;
  /** Buttons; give the main one `fill`. */
  bottomBar?: ReactNode;
}

export function Screen({header, children, bottomBar}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);

  return (
    <View
      style={[
        styles.screen,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {header ? <View style={{paddingTop: insets.top}}>{header}</View> : null}
      <BottomBarHeightContext value={bottomBar ? bottomBarHeight : null}>
        <View style={styles.body}>{children}</View>
      </BottomBarHeightContext>
      {bottomBar ? (
        <BottomBar onHeightChange={setBottomBarHeight}>{bottomBar}</BottomBar>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
}));
