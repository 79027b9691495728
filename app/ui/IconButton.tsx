import type {StyleProp, ViewStyle} from 'react-native';

import type {ColorName} from '../styles/colors';
import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'floating';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'floating' && styles.floating, style]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows}) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: {backgroundColor: colors.surface, boxShadow: shadows.floating},
}));
