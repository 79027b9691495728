import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';

import {useTheme} from '../../styles/theme';
import {
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
  typography,
} from '../../styles/tokens';
import {Text} from '../Text';
import {Field} from './Field';
import {type ControlledFieldProps, useField} from './useField';
import {useInputStyles} from './useInputStyles';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;

const KEYPAD_PROPS = {
  text: {},
  name: {autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false},
  email: {...VERBATIM, inputMode: 'email', autoComplete: 'email'},
  phone: {...VERBATIM, inputMode: 'tel', autoComplete: 'tel'},
  url: {...VERBATIM, inputMode: 'url'},
  oneTimeCode: {
    ...VERBATIM,
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
  },
  accessCode: {...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off'},
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    ControlledFieldProps<Values, Output>,
    Pick<
      TextInputProps,
      'placeholder' | 'multiline' | 'autoFocus' | 'onSubmitEditing'
    > {
  keypad?: keyof typeof KEYPAD_PROPS;
  /** Shows a counter. Longer text is kept and fails validation, so that pasting loses nothing. */
  maxLength?: number;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const {keypad = 'text', maxLength, multiline} = props;
  const {colors} = useTheme();
  const inputStyles = useInputStyles();
  const {value, onChange, onBlur, registerInput, hasError, fieldProps} =
    useField(props);
  const [isFocused, setIsFocused] = useState(false);
  const text = typeof value === 'string' ? value : '';

  return (
    <Field {...fieldProps}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          hasError && inputStyles.invalid,
        ]}>
        <TextInput
          {...KEYPAD_PROPS[keypad]}
          ref={registerInput}
          aria-label={props.label}
          aria-invalid={hasError}
          accessibilityHint={fieldProps.errorMessage ?? props.hint}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          onSubmitEditing={props.onSubmitEditing}
          autoFocus={props.autoFocus}
          multiline={multiline}
          placeholder={props.placeholder}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            multiline && styles.multiline,
            {color: colors.text},
          ]}
        />
        {maxLength !== undefined && (
          <Text
            variant="caption"
            align="right"
            color={text.length > maxLength ? 'danger' : 'textSecondary'}
            style={[styles.counter, !multiline && styles.singleLineCounter]}>
            {`${text.length} / ${maxLength}`}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  // Multi-line text scrolls through the input's padding, so only this counter can overlap it.
  singleLineCounter: {marginTop: -spacing.sm},
  counter: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
});
