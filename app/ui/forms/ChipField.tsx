import type {FieldValues} from 'react-hook-form';

import {Chip} from '../Chip';
import {ChipGroup} from '../ChipGroup';
import type {Option, OptionValue} from '../option';
import {Field} from './Field';
import {type ControlledFieldProps, useField} from './useField';

interface ChipFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: readonly (Option<OptionValue> & {iconTintColor?: string})[];
}

/** Selects one option, or toggles several when the form's value is an array. */
export function ChipField<Values extends FieldValues, Output>({
  options,
  ...props
}: ChipFieldProps<Values, Output>) {
  const {value, onChange, fieldProps} = useField(props);
  const isMultiple = Array.isArray(value);
  const selectedValues: unknown[] = isMultiple ? value : [value];

  function selectOption(optionValue: OptionValue) {
    if (!isMultiple) onChange(optionValue);
    else if (selectedValues.includes(optionValue))
      onChange(selectedValues.filter(selected => selected !== optionValue));
    else onChange([...selectedValues, optionValue]);
  }

  return (
    <Field {...fieldProps}>
      <ChipGroup
        role={isMultiple ? 'group' : 'radiogroup'}
        accessibilityLabel={props.label}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            variant="input"
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            iconTintColor={option.iconTintColor}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
