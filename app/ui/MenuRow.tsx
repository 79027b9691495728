import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../styles/colors';
import {spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface MenuRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  onPress?: () => void;
  color?: Extract<ColorName, 'text' | 'primary' | 'danger'>;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function MenuRow({
  label,
  description,
  icon,
  value,
  onPress,
  color = 'text',
  trailing = onPress && (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  ),
  isDisabled,
  ...roleProps
}: MenuRowProps) {
  const content = (
    <>
      {icon && (
        <Icon
          name={icon}
          size={22}
          color={color === 'text' ? 'textSecondary' : color}
        />
      )}
      <Stack gap="none" fill>
        <View style={styles.labelAndValue}>
          <Text color={color} style={styles.label}>
            {label}
          </Text>
          {value ? <Text color="textSecondary">{value}</Text> : null}
        </View>
        {description ? (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...roleProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  label: {maxWidth: '100%'},
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
