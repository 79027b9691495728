import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useInputStyles} from './useInputStyles';

interface PickerButtonProps {
  /** Names the field for screen readers. */
  label: string;
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  hasError = false,
  onPress,
}: PickerButtonProps) {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const text = valueText ?? placeholder ?? t('common.choose');

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[inputStyles.box, styles.button, hasError && inputStyles.invalid]}>
      <Text color={valueText ? 'text' : 'textSecondary'}>{text}</Text>
      <Icon name={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
