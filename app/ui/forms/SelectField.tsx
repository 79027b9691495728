import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import type {Option, OptionValue} from '../option';
import {ChoiceSheet} from '../sheets/ChoiceSheet';
import {Field} from './Field';
import {PickerButton} from './PickerButton';
import {type ControlledFieldProps, useField} from './useField';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: readonly Option<OptionValue>[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  options,
  placeholder,
  ...props
}: SelectFieldProps<Values, Output>) {
  const {value, onChange, hasError, fieldProps} = useField(props);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={props.label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={props.label}
        options={options}
        value={selectedOption?.value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
