import type {ViewStyle} from 'react-native';

import {spacing, type SpacingName} from '../../styles/tokens';
import {useBottomInset} from './useBottomInset';

/** Returns the content container style of a screen's scroll view or list. */
export function useContentStyle(gap: SpacingName): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing[gap],
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl + useBottomInset(),
  };
}
