import type {Locale} from '@townbell/domain/municipality/locale';
import {
  addDaysToDate,
  getDayDifference,
} from '@townbell/domain/time/calendarDate';
import {getTownTime} from '@townbell/domain/time/townTime';
import type {Period} from '@townbell/domain/validation/period';
import {format} from 'date-fns/format';
import {de} from 'date-fns/locale/de';
import {enGB} from 'date-fns/locale/en-GB';
import type {TFunction} from 'i18next';

const DATE_CONVENTIONS = {
  en: {locale: enGB, day: 'd'},
  de: {locale: de, day: 'd.'},
};
const REFERENCE_SUNDAY = '2023-12-31';

/** An instant, or a `YYYY-MM-DD` calendar date. */
type DateValue = Date | string;

interface DateFormatterOptions {
  locale: Locale;
  timeZone: string;
  /** The town's current calendar date. */
  today: string;
  t: TFunction;
}

/** Every instant is shown in `timeZone`. A date shows its year only outside the current one. */
export function createDateFormatter({
  locale,
  timeZone,
  today,
  t,
}: DateFormatterOptions) {
  const convention = DATE_CONVENTIONS[locale];

  function getDate(value: DateValue): string {
    const isCalendarDate = typeof value === 'string' && !value.includes('T');
    return isCalendarDate ? value : getTownTime(value, timeZone).date;
  }

  function formatPattern(value: DateValue, pattern: string): string {
    // date-fns formats in the device's time zone, where noon is on the same date whatever the offset.
    return format(new Date(`${getDate(value)}T12:00:00`), pattern, {
      locale: convention.locale,
    });
  }

  function formatDay(value: DateValue, weekday: string, month: string): string {
    const year = getDate(value).startsWith(today.slice(0, 4)) ? '' : ' y';
    return formatPattern(value, `${weekday}${convention.day} ${month}${year}`);
  }

  const formatDate = (value: DateValue) => formatDay(value, '', 'MMM');
  const formatWeekdayDate = (value: DateValue) =>
    formatDay(value, 'EEE, ', 'MMM');
  const formatTime = (instant: DateValue) =>
    getTownTime(instant, timeZone).time;
  const formatDateTime = (instant: DateValue) =>
    `${formatDate(instant)}, ${formatTime(instant)}`;

  /** Returns "Today", "Yesterday" or "Tomorrow", and null for any other day. */
  function getRelativeDayName(value: DateValue): string | null {
    const dayDifference = getDayDifference(today, getDate(value));
    if (dayDifference === 0) return t('common.today');
    if (dayDifference === 1) return t('common.tomorrow');
    return dayDifference === -1 ? t('common.yesterday') : null;
  }

  const formatRelativeDate = (value: DateValue) =>
    getRelativeDayName(value) ?? formatDate(value);

  return {
    formatDate,
    formatWeekdayDate,
    formatTime,
    formatDateTime,
    getRelativeDayName,
    formatRelativeDate,
    formatLongDate: (value: DateValue) => formatDay(value, 'EEEE, ', 'MMMM'),
    formatMonth: (value: DateValue) => formatPattern(value, 'LLLL y'),
    formatShortMonth: (value: DateValue) => formatPattern(value, 'LLL y'),
    /** `weekday` is 1 for Monday to 7 for Sunday. */
    formatWeekday: (weekday: number, width: 'long' | 'short' = 'long') =>
      formatPattern(
        addDaysToDate(REFERENCE_SUNDAY, weekday),
        width === 'long' ? 'cccc' : 'ccc',
      ),
    formatRelativeDateTime: (instant: DateValue) =>
      `${formatRelativeDate(instant)}, ${formatTime(instant)}`,
    /** Both days are inclusive. */
    formatDateRange: (first: DateValue, last: DateValue) =>
      getDate(first) === getDate(last)
        ? formatDate(first)
        : `${formatDate(first)} – ${formatDate(last)}`,
    formatPeriod: ({startsAt, endsAt}: Period) =>
      getDate(startsAt) === getDate(endsAt)
        ? `${formatWeekdayDate(startsAt)}, ${formatTime(startsAt)} – ${formatTime(endsAt)}`
        : `${formatDateTime(startsAt)} – ${formatDateTime(endsAt)}`,
  };
}
