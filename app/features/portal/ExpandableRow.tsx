import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {spacing, TRANSITION_DURATION_MS} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {MenuRow, type MenuRowProps} from '../../ui/MenuRow';

interface ExpandableRowProps extends Pick<
  MenuRowProps,
  'label' | 'value' | 'description'
> {
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A row of a MenuSection that shows its controls in place. */
export function ExpandableRow({
  isExpanded,
  onToggle,
  children,
  ...rowProps
}: ExpandableRowProps) {
  return (
    <View>
      <MenuRow
        {...rowProps}
        aria-expanded={isExpanded}
        color={isExpanded ? 'primary' : 'text'}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textSecondary"
          />
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          style={styles.content}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingBottom: spacing.md},
});
