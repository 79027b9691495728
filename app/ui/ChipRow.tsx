import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../styles/tokens';

interface ChipRowProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** Scrolls from edge to edge and brings its own gutter. */
export function ChipRow({accessibilityLabel, children}: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxs,
  },
});
