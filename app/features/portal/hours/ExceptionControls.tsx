import type {HoursException} from '@townbell/domain/hours/openingHours';
import {getWeekday} from '@townbell/domain/time/calendarDate';
import {useTranslation} from 'react-i18next';

import {DateTimeButton} from '../../../ui/forms/DateTimeButton';
import {Field} from '../../../ui/forms/Field';
import {SwitchRow} from '../../../ui/SwitchRow';
import {
  DEFAULT_INTERVAL,
  getIntervals,
  setExceptionStart,
  setIntervals,
  WEEKDAYS,
} from './hoursEditing';
import {IntervalList} from './IntervalList';
import {WeeklyHoursRows} from './WeeklyHoursRows';

/** Edits the dates and the hours of one exception. */
export function ExceptionControls({
  exception,
  onChange,
}: {
  exception: HoursException;
  onChange: (exception: HoursException) => void;
}) {
  const {t} = useTranslation();
  const {startDate, endDate, hours} = exception;
  const isClosed = hours.length === 0;
  const isReversed = endDate < startDate;

  function setHours(nextHours: HoursException['hours']) {
    onChange({...exception, hours: nextHours});
  }

  return (
    <>
      <Field label={t('portal.exceptions.firstDay')}>
        <DateTimeButton
          mode="date"
          label={t('portal.exceptions.firstDay')}
          value={startDate}
          onChange={date => onChange(setExceptionStart(exception, date))}
        />
      </Field>
      <Field
        label={t('portal.exceptions.lastDay')}
        errorMessage={
          isReversed ? t('errors.field.end_before_start') : undefined
        }>
        <DateTimeButton
          mode="date"
          label={t('portal.exceptions.lastDay')}
          value={endDate}
          hasError={isReversed}
          onChange={date => onChange({...exception, endDate: date})}
        />
      </Field>
      <SwitchRow
        label={t('portal.hours.closed')}
        value={isClosed}
        onChange={shouldClose =>
          setHours(
            setIntervals([], WEEKDAYS, shouldClose ? [] : [DEFAULT_INTERVAL]),
          )
        }
      />
      {!isClosed && startDate === endDate && (
        <IntervalList
          intervals={getIntervals(hours, getWeekday(startDate))}
          onChange={intervals =>
            setHours(setIntervals([], WEEKDAYS, intervals))
          }
        />
      )}
      {!isClosed && startDate !== endDate && (
        <WeeklyHoursRows hours={hours} onChange={setHours} />
      )}
    </>
  );
}
