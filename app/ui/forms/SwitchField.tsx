import type {FieldValues} from 'react-hook-form';

import {MenuSection} from '../MenuSection';
import {SwitchRow} from '../SwitchRow';
import {type ControlledFieldProps, useField} from './useField';

export function SwitchField<Values extends FieldValues, Output>(
  props: ControlledFieldProps<Values, Output>,
) {
  const {value, onChange} = useField(props);
  return (
    <MenuSection>
      <SwitchRow
        label={props.label}
        description={props.hint}
        value={value === true}
        onChange={onChange}
      />
    </MenuSection>
  );
}
