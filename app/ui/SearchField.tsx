import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps, View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {useTheme} from '../styles/theme';
import {MAX_FONT_SCALE, MIN_TOUCH_TARGET} from '../styles/tokens';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

/** The API refuses a longer `search` parameter. */
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isFloating?: boolean;
  trailing?: ReactNode;
}

export function SearchField({
  isFloating = false,
  trailing,
  ...inputProps
}: SearchFieldProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.field, isFloating && styles.floating]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({colors, radius, shadows, spacing, typography}) => ({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 14,
      borderRadius: radius.search,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    floating: {boxShadow: shadows.floating},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.md,
      fontSize: typography.body.fontSize,
      color: colors.text,
      // The caret shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
