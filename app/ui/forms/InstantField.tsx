import {
  getTownInstant,
  getTownTime,
  type TownTime,
} from '@townbell/domain/time/townTime';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../platform/PlatformContext';
import {useTimeZone} from '../../services/content/useMunicipality';
import {Row} from '../Stack';
import {DateTimeButton} from './DateTimeButton';
import {Field} from './Field';
import {type ControlledFieldProps, useField} from './useField';

/** Edits an ISO instant as a date and a time on the town's clock. */
export function InstantField<Values extends FieldValues, Output>(
  props: ControlledFieldProps<Values, Output> & {
    /** Runs after the user has set the value, for instance to move an end with its start. */
    onPicked?: (instant: string) => void;
  },
) {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const timeZone = useTimeZone();
  const {value, onChange, hasError, fieldProps} = useField(props);
  const townTime =
    typeof value === 'string' && value !== ''
      ? getTownTime(value, timeZone)
      : null;

  function updateInstant(part: Partial<TownTime>) {
    const currentTime = townTime ?? getTownTime(clock.getNow(), timeZone);
    const instant = getTownInstant(
      {...currentTime, ...part},
      timeZone,
    ).toISOString();
    onChange(instant);
    props.onPicked?.(instant);
  }

  return (
    <Field {...fieldProps}>
      <Row wrap>
        {(['date', 'time'] as const).map(mode => (
          <DateTimeButton
            key={mode}
            mode={mode}
            label={`${props.label}, ${t(`common.picker.${mode}`)}`}
            value={townTime?.[mode]}
            hasError={hasError}
            onChange={pickedValue => updateInstant({[mode]: pickedValue})}
          />
        ))}
      </Row>
    </Field>
  );
}
