import {
  getOccurrenceDates,
  type Repetition,
  REPETITION_FREQUENCIES,
} from '@townbell/domain/content/eventSeries';
import {addDaysToDate, getWeekday} from '@townbell/domain/time/calendarDate';
import {getTownTime} from '@townbell/domain/time/townTime';
import {useMemo, useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useTimeZone} from '../../../services/content/useMunicipality';
import {useFormatter} from '../../../ui/format/useFormatter';
import {DateTimeButton} from '../../../ui/forms/DateTimeButton';
import {Field} from '../../../ui/forms/Field';
import {PickerButton} from '../../../ui/forms/PickerButton';
import {ChoiceSheet} from '../../../ui/sheets/ChoiceSheet';
import type {EventForm} from './eventForm';

const DEFAULT_SERIES_DAYS = 91;
const PREVIEW_DATE_COUNT = 4;
const WEEKDAY_POSITIONS = ['first', 'second', 'third', 'fourth'] as const;

export function RepetitionFields({form}: {form: EventForm}) {
  const {t} = useTranslation();
  const {formatDate, formatWeekday} = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [startsAt, repetition] = useWatch({
    control: form.control,
    name: ['startsAt', 'repetition'],
  });
  const errorMessage = useFormState({control: form.control}).errors.repetition
    ?.untilDate?.message;
  const firstDate = getTownTime(startsAt, useTimeZone()).date;
  const dates = useMemo(
    () => (repetition ? getOccurrenceDates(firstDate, repetition) : []),
    [firstDate, repetition],
  );

  const day = Number(firstDate.slice(8));
  const labelValues = {
    day,
    weekday: formatWeekday(getWeekday(firstDate)),
    position: t(
      `editors.events.positions.${WEEKDAY_POSITIONS[Math.ceil(day / 7) - 1] ?? 'last'}`,
    ),
  };
  const options = [
    {value: null, label: t('editors.events.noRepetition')},
    ...REPETITION_FREQUENCIES.map(value => ({
      value,
      label: t(`editors.events.frequencies.${value}`, labelValues),
    })),
  ];
  const frequency = repetition?.frequency ?? null;
  const label = t('editors.events.repetition');
  const previewDates = dates
    .slice(0, PREVIEW_DATE_COUNT)
    .map(date => formatDate(date));
  if (dates.length > PREVIEW_DATE_COUNT) previewDates.push('…');

  function setRepetition(nextRepetition: Repetition | null) {
    form.setValue('repetition', nextRepetition, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <Field label={label}>
        <PickerButton
          label={label}
          valueText={options.find(option => option.value === frequency)?.label}
          onPress={() => setIsSheetOpen(true)}
        />
        <ChoiceSheet
          isVisible={isSheetOpen}
          title={label}
          options={options}
          value={frequency}
          onChange={value =>
            setRepetition(
              value && {
                frequency: value,
                untilDate:
                  repetition?.untilDate ??
                  addDaysToDate(firstDate, DEFAULT_SERIES_DAYS),
              },
            )
          }
          onClose={() => setIsSheetOpen(false)}
        />
      </Field>
      {repetition && (
        <Field
          label={t('editors.events.until')}
          errorMessage={errorMessage}
          hint={t('editors.events.dateCount', {
            count: dates.length,
            dates: previewDates.join(', '),
          })}>
          <DateTimeButton
            mode="date"
            label={t('editors.events.until')}
            value={repetition.untilDate}
            hasError={errorMessage !== undefined}
            onChange={untilDate => setRepetition({...repetition, untilDate})}
          />
        </Field>
      )}
    </>
  );
}
