import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` is one of a set, `checkbox` toggles, and `button` has no state. */
  role?: 'radio' | 'checkbox' | 'button';
  /** A selected `filter` chip is inverted; a selected `input` chip is tinted. */
  variant?: 'filter' | 'input';
  icon?: IconName;
  iconTintColor?: string;
  isFloating?: boolean;
}

const SELECTED_COLORS = {filter: 'onInverseSurface', input: 'primary'} as const;

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  variant = 'filter',
  icon,
  iconTintColor,
  isFloating = false,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? SELECTED_COLORS[variant] : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          variant === 'input' && styles.outlined,
          isFloating && styles.floating,
          isSelected && styles[variant],
        ]}>
        {icon && (
          <Icon
            isInline
            name={icon}
            size={16}
            color={color}
            tintColor={isSelected ? undefined : iconTintColor}
          />
        )}
        <Text variant="smallStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows}) => ({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 6,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  outlined: {borderColor: colors.neutralContainer},
  floating: {boxShadow: shadows.floating},
  filter: {backgroundColor: colors.inverseSurface},
  input: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  },
}));
