import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {createThemedStyles} from '../styles/createThemedStyles';
import {spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import type {ToastType} from './showToast';
import {Row} from './Stack';
import {Text} from './Text';

const BOTTOM_BAR_CLEARANCE = 88;

function ToastCard({icon, message}: {icon: IconName; message: string}) {
  const styles = useStyles();
  return (
    <Row role="status" style={styles.toast}>
      <Icon name={icon} color="onInverseSurface" />
      <Text variant="smallStrong" color="onInverseSurface">
        {message}
      </Text>
    </Row>
  );
}

function createToastRenderer(icon: IconName): ToastConfig[string] {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  return ({isVisible, text1}) =>
    isVisible && text1 ? <ToastCard icon={icon} message={text1} /> : null;
}

const TOAST_CONFIG = {
  success: createToastRenderer('checkmark-circle'),
  error: createToastRenderer('alert-circle'),
  info: createToastRenderer('information-circle'),
} satisfies Record<ToastType, unknown>;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The toast library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={
        Math.max(insets.bottom, keyboardHeight) + BOTTOM_BAR_CLEARANCE
      }
    />
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows}) => ({
  toast: {
    marginHorizontal: spacing.gutter,
    pointerEvents: 'none',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
}));
