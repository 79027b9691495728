import {type ReactNode, type Ref, useContext} from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import {spacing} from '../../styles/tokens';
import {BottomBarHeightContext} from './useBottomInset';
import {useContentStyle} from './useContentStyle';

interface FormContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The scrolling body of a form. It keeps the focused field and its error above the keyboard and the bottom bar. */
export function FormContent({ref, children}: FormContentProps) {
  const contentStyle = useContentStyle('lg');
  const bottomBarHeight = useContext(BottomBarHeightContext) ?? 0;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={bottomBarHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}>
      {children}
    </KeyboardAwareScrollView>
  );
}
