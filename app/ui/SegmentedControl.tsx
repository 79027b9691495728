import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_TARGET} from '../styles/tokens';
import {Icon} from './Icon';
import type {ChoiceProps, OptionValue} from './option';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SegmentedControl<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & {accessibilityLabel: string}) {
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onInverseSurface' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon isInline name={option.icon} size={16} color={color} />
              )}
              <Text variant="smallStrong" color={color} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows, spacing}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: MIN_TOUCH_TARGET / 2 - spacing.xs,
  },
  selected: {backgroundColor: colors.inverseSurface},
}));
