import {shiftPeriod} from '@townbell/domain/content/eventSeries';
import {
  addDaysToDate,
  getDayDifference,
} from '@townbell/domain/time/calendarDate';
import {getTownTime} from '@townbell/domain/time/townTime';
import type {Period} from '@townbell/domain/validation/period';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useTimeZone} from '../../../services/content/useMunicipality';
import {DateTimeButton} from '../../../ui/forms/DateTimeButton';
import {Field} from '../../../ui/forms/Field';
import {InstantField} from '../../../ui/forms/InstantField';
import {MenuSection} from '../../../ui/MenuSection';
import {SwitchRow} from '../../../ui/SwitchRow';
import {
  convertPeriod,
  createAllDayPeriod,
  type EventForm,
  movePeriod,
} from './eventForm';

export function EventPeriodFields({form}: {form: EventForm}) {
  const {t} = useTranslation();
  const timeZone = useTimeZone();
  const {control} = form;
  const [startsAt, endsAt, isAllDay = false] = useWatch({
    control,
    name: ['startsAt', 'endsAt', 'isAllDay'],
  });
  // Switching "All day" on and off again restores the times.
  const [periodBeforeSwitch, setPeriodBeforeSwitch] = useState<Period | null>(
    null,
  );
  const period = {startsAt, endsAt};
  const firstDate = getTownTime(startsAt, timeZone).date;
  const lastDate = addDaysToDate(getTownTime(endsAt, timeZone).date, -1);

  function setPeriod(nextPeriod: Period) {
    form.setValue('startsAt', nextPeriod.startsAt, {shouldDirty: true});
    form.setValue('endsAt', nextPeriod.endsAt, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setPeriodBeforeSwitch(null);
  }

  function setIsAllDay(nextIsAllDay: boolean) {
    form.setValue('isAllDay', nextIsAllDay, {shouldDirty: true});
    setPeriod(
      periodBeforeSwitch ?? convertPeriod(period, nextIsAllDay, timeZone),
    );
    if (nextIsAllDay) setPeriodBeforeSwitch(period);
  }

  return (
    <>
      <MenuSection>
        <SwitchRow
          label={t('portal.fields.isAllDay')}
          value={isAllDay}
          onChange={setIsAllDay}
        />
      </MenuSection>
      {isAllDay ? (
        <>
          <Field label={t('portal.exceptions.firstDay')}>
            <DateTimeButton
              mode="date"
              label={t('portal.exceptions.firstDay')}
              value={firstDate}
              onChange={date =>
                setPeriod(
                  shiftPeriod(
                    period,
                    getDayDifference(firstDate, date),
                    timeZone,
                  ),
                )
              }
            />
          </Field>
          <Field
            label={t('portal.exceptions.lastDay')}
            errorMessage={
              lastDate < firstDate
                ? t('errors.field.end_before_start')
                : undefined
            }>
            <DateTimeButton
              mode="date"
              label={t('portal.exceptions.lastDay')}
              value={lastDate}
              hasError={lastDate < firstDate}
              onChange={date =>
                setPeriod(createAllDayPeriod(firstDate, date, timeZone))
              }
            />
          </Field>
        </>
      ) : (
        <>
          <InstantField
            control={control}
            name="startsAt"
            label={t('portal.fields.startsAt')}
            onPicked={instant => setPeriod(movePeriod(period, instant))}
          />
          <InstantField
            control={control}
            name="endsAt"
            label={t('portal.fields.endsAt')}
          />
        </>
      )}
    </>
  );
}
