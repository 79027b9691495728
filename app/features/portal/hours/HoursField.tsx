import type {OpeningHours} from '@townbell/domain/hours/openingHours';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Field} from '../../../ui/forms/Field';
import {type ControlledFieldProps, useField} from '../../../ui/forms/useField';
import {MenuSection} from '../../../ui/MenuSection';
import {WeeklyHoursRows} from './WeeklyHoursRows';

/** Edits an `OpeningHours[]` value. */
export function HoursField<Values extends FieldValues, Output>(
  props: Pick<ControlledFieldProps<Values, Output>, 'control' | 'name'>,
) {
  const {t} = useTranslation();
  const {value, onChange, fieldProps} = useField({
    ...props,
    label: t('portal.fields.hours'),
  });
  const hours = value as OpeningHours[];

  return (
    <Field
      {...fieldProps}
      hint={hours.length === 0 ? t('portal.hours.unknownHint') : undefined}>
      <MenuSection>
        <WeeklyHoursRows hours={hours} onChange={onChange} />
      </MenuSection>
    </Field>
  );
}
