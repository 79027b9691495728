import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type {FieldTexts} from './Field';

export interface ControlledFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldTexts {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a control to one form value. Spread `fieldProps` on its Field. */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  labelDetail,
  isOptional,
  hint,
}: ControlledFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const value: unknown = field.value;
  const onChange: (value: unknown) => void = field.onChange;

  return {
    value,
    onChange,
    onBlur: field.onBlur,
    registerInput: field.ref,
    hasError: fieldState.invalid,
    fieldProps: {
      label,
      labelDetail,
      isOptional,
      hint,
      errorMessage: fieldState.error?.message,
    },
  };
}
