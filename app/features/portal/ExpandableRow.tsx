import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {MenuRow, type MenuRowProps} from '../../ui/MenuRow';
import {Stack} from '../../ui/Stack';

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
      {isExpanded && <Stack style={styles.content}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({content: {paddingBottom: spacing.md}});
