import {type ReactNode, useContext} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {spacing} from '../../styles/tokens';
import {BottomBarHeightContext} from './useBottomInset';
import {useContentStyle} from './useContentStyle';

/** The scrolling body of a form. It keeps the focused field and its error above the keyboard and the bottom bar. */
export function FormContent({children}: {children: ReactNode}) {
  const contentStyle = useContentStyle('lg');
  const bottomBarHeight = useContext(BottomBarHeightContext) ?? 0;
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomBarHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}>
      {children}
    </KeyboardAwareScrollView>
  );
}
