import type {FieldValues} from 'react-hook-form';

import {DateTimeButton} from './DateTimeButton';
import {Field} from './Field';
import {type ControlledFieldProps, useField} from './useField';

/** Edits a `YYYY-MM-DD` date or an `HH:MM` time, by `mode`. */
export function DateTimeField<Values extends FieldValues, Output>({
  mode,
  ...props
}: ControlledFieldProps<Values, Output> & {mode: 'date' | 'time'}) {
  const {value, onChange, hasError, fieldProps} = useField(props);
  return (
    <Field {...fieldProps}>
      <DateTimeButton
        mode={mode}
        label={props.label}
        value={typeof value === 'string' ? value : null}
        hasError={hasError}
        onChange={onChange}
      />
    </Field>
  );
}
