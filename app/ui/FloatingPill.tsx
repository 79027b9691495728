import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface FloatingPillProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Without it, the pill is a label. */
  onPress?: () => void;
  /** `overlay` is dark in both themes, for use on a photo or the camera image. */
  variant?: 'surface' | 'overlay';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function FloatingPill({
  label,
  icon,
  trailingIcon,
  onPress,
  variant = 'surface',
  accessibilityLabel,
  style,
}: FloatingPillProps) {
  const styles = useStyles();
  const color = variant === 'overlay' ? 'onOverlay' : 'text';
  const pillStyle = [styles.pill, styles[variant], style];
  const content = (
    <>
      {icon && <Icon isInline name={icon} size={18} color={color} />}
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon isInline name={trailingIcon} size={16} color={color} />
      )}
    </>
  );

  if (!onPress) return <View style={pillStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={pillStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows, spacing}) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  surface: {backgroundColor: colors.surface},
  overlay: {backgroundColor: colors.overlay},
}));
