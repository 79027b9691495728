import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';

interface ChipGroupProps {
  accessibilityLabel: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Lays chips out in as many lines as they need. */
export function ChipGroup({
  accessibilityLabel,
  role = 'group',
  children,
}: ChipGroupProps) {
  return (
    <View role={role} aria-label={accessibilityLabel} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
