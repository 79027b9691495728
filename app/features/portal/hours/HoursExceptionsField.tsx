import {
  type HoursException,
  MAX_HOURS_EXCEPTION_COUNT,
} from '@townbell/domain/hours/openingHours';
import {getTownTime} from '@townbell/domain/time/townTime';
import {useState} from 'react';
import {type FieldPath, type FieldValues, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../../platform/PlatformContext';
import {useTimeZone} from '../../../services/content/useMunicipality';
import {Button} from '../../../ui/Button';
import {useFormatter} from '../../../ui/format/useFormatter';
import {Field} from '../../../ui/forms/Field';
import {TextField} from '../../../ui/forms/TextField';
import {type ControlledFieldProps, useField} from '../../../ui/forms/useField';
import {MenuRow} from '../../../ui/MenuRow';
import {MenuSection} from '../../../ui/MenuSection';
import {ExpandableRow} from '../ExpandableRow';
import {ExceptionControls} from './ExceptionControls';

/** An imported place can have dozens of exceptions, one for each public holiday. */
const COLLAPSED_ROW_COUNT = 6;

/** Edits a `HoursException[]` value. */
export function HoursExceptionsField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<ControlledFieldProps<Values, Output>, 'control' | 'name'>) {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const timeZone = useTimeZone();
  const {formatDateRange} = useFormatter();
  const {onChange, hasError, fieldProps} = useField({
    control,
    name,
    label: t('portal.fields.hoursExceptions'),
    hint: t('portal.exceptions.hint'),
  });
  // The controller's own value misses the changes of the nested note fields.
  const exceptions = useWatch({control, name}) as HoursException[];
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [areAllVisible, setAreAllVisible] = useState(false);
  const visibleExceptions = areAllVisible
    ? exceptions
    : exceptions.slice(0, COLLAPSED_ROW_COUNT);

  function addException() {
    const {date} = getTownTime(clock.getNow(), timeZone);
    onChange([
      ...exceptions,
      {startDate: date, endDate: date, hours: [], note: ''},
    ]);
    setExpandedIndex(exceptions.length);
    setAreAllVisible(true);
  }

  function removeException(removedIndex: number) {
    setExpandedIndex(null);
    onChange(exceptions.filter((_exception, index) => index !== removedIndex));
  }

  function renderException(exception: HoursException, index: number) {
    return (
      <ExpandableRow
        key={index}
        label={formatDateRange(exception.startDate, exception.endDate)}
        value={t(
          exception.hours.length === 0
            ? 'portal.hours.closed'
            : 'portal.exceptions.otherHours',
        )}
        description={exception.note}
        isExpanded={index === expandedIndex}
        onToggle={() =>
          setExpandedIndex(index === expandedIndex ? null : index)
        }>
        <ExceptionControls
          exception={exception}
          onChange={changed =>
            onChange(
              exceptions.map(other => (other === exception ? changed : other)),
            )
          }
        />
        <TextField
          isOptional
          control={control}
          name={`${name}.${index}.note` as FieldPath<Values>}
          label={t('portal.exceptions.note')}
          placeholder={t('portal.exceptions.notePlaceholder')}
        />
        <Button
          variant="text"
          color="danger"
          icon="trash-outline"
          label={t('portal.exceptions.remove')}
          onPress={() => removeException(index)}
        />
      </ExpandableRow>
    );
  }

  return (
    <Field
      {...fieldProps}
      errorMessage={
        hasError
          ? (fieldProps.errorMessage ?? t('portal.exceptions.invalid'))
          : undefined
      }>
      <MenuSection>
        {visibleExceptions.map(renderException)}
        {visibleExceptions.length < exceptions.length && (
          <MenuRow
            color="primary"
            label={t('portal.exceptions.showMore')}
            trailing={null}
            onPress={() => setAreAllVisible(true)}
          />
        )}
        {exceptions.length < MAX_HOURS_EXCEPTION_COUNT && (
          <MenuRow
            color="primary"
            icon="add"
            label={t('portal.exceptions.add')}
            trailing={null}
            onPress={addException}
          />
        )}
      </MenuSection>
    </Field>
  );
}
