import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import type {SpacingName} from '../../styles/tokens';
import {useContentStyle} from './useContentStyle';
import {type RefreshProps, useRefreshControl} from './useRefreshControl';

interface ScrollContentProps extends RefreshProps {
  children: ReactNode;
  gap?: SpacingName;
}

/** The scrolling body of a screen, with gutter and bottom inset. */
export function ScrollContent({
  children,
  gap = 'md',
  ...refreshProps
}: ScrollContentProps) {
  const contentStyle = useContentStyle(gap);
  const refreshControl = useRefreshControl(refreshProps);
  return (
    <ScrollView
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
