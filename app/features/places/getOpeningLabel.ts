import {getDayDifference, getWeekday} from '@townbell/domain/time/calendarDate';
import type {TownTime} from '@townbell/domain/time/townTime';
import type {TFunction} from 'i18next';

import type {Formatter} from '../../ui/format/useFormatter';

const DAYS_PER_WEEK = 7;

/** Names the weekday only while it cannot be mistaken for today's. */
export function getOpeningLabel(
  {date, time}: TownTime,
  today: string,
  {formatWeekday, formatDate}: Pick<Formatter, 'formatWeekday' | 'formatDate'>,
  t: TFunction,
): string {
  const dayDifference = getDayDifference(today, date);
  if (dayDifference === 0) return t('places.opens.today', {time});
  if (dayDifference === 1) return t('places.opens.tomorrow', {time});
  const day =
    dayDifference < DAYS_PER_WEEK
      ? formatWeekday(getWeekday(date), 'short')
      : formatDate(date);
  return t('places.opens.later', {day, time});
}
