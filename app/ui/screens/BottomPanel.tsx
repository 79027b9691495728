import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {radius, spacing} from '../../styles/tokens';
import {useBottomInset} from './useBottomInset';

/** How far the panel's rounded corners lie over the view above it. */
export const BOTTOM_PANEL_OVERLAP = radius.panel;

/** A panel below a full-bleed map or panorama. It scrolls when its content is taller than about half the screen. */
export function BottomPanel({children}: {children: ReactNode}) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  return (
    <View style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  panel: {
    maxHeight: '52%',
    marginTop: -BOTTOM_PANEL_OVERLAP,
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {gap: spacing.md, paddingTop: spacing.lg},
}));
