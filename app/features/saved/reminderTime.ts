import type {TownEvent} from '@townbell/domain/content/event';
import {addDaysToDate} from '@townbell/domain/time/calendarDate';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';
import {getTownInstant, getTownTime} from '@townbell/domain/time/townTime';

import type {ReminderTiming} from '../../services/settings/savedItem';

const MORNING_TIME = '08:00';
const EVENING_TIME = '18:00';

/** `shortlyBefore` is one hour before the start, or the first morning of an all-day event. */
export function getReminderTime(
  event: Pick<TownEvent, 'startsAt' | 'isAllDay'>,
  timing: ReminderTiming,
  timeZone: string,
): Date {
  const startsAt = new Date(event.startsAt);
  const {date} = getTownTime(startsAt, timeZone);
  if (timing === 'eveningBefore')
    return getTownInstant(
      {date: addDaysToDate(date, -1), time: EVENING_TIME},
      timeZone,
    );
  if (event.isAllDay)
    return getTownInstant({date, time: MORNING_TIME}, timeZone);
  return new Date(startsAt.getTime() - MS_PER_HOUR);
}
