import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {MIN_TOUCH_TARGET, radius, spacing} from '../styles/tokens';
import type {Action} from './action';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'text' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {content: ColorName; container?: ColorName}
> = {
  filled: {content: 'onPrimary', container: 'primary'},
  tinted: {content: 'primary', container: 'primaryContainer'},
  text: {content: 'primary'},
  danger: {content: 'danger', container: 'dangerContainer'},
};

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** Replaces the variant's colour of the label and icon. */
  color?: ColorName;
  isDisabled?: boolean;
  /** Grows to the remaining width of a row, such as the bottom bar. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  color = VARIANT_COLORS[variant].content,
  isPending = false,
  isDisabled = false,
  fill = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const {container} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        container && [styles.pill, {backgroundColor: colors[container]}],
        fill && styles.fill,
        style,
      ]}>
      {isPending && <Spinner color={color} />}
      {!isPending && icon && <Icon isInline name={icon} color={color} />}
      <Text
        variant={container ? 'bodyStrong' : 'smallStrong'}
        color={color}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  pill: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  fill: {flexGrow: 1},
});
