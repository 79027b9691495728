import {addDaysToDate, formatTimeOfDay, getWeekday} from '../time/calendarDate';
import {MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE} from '../time/durations';
import {getTownInstant, getTownMidnight, getTownTime} from '../time/townTime';

/** One date of the town's calendar, prepared for converting many wall-clock times to instants. */
export interface TownDay {
  date: string;
  weekday: number;
  /** Returns the first instant at which the clocks show `minuteOfDay` (0 to 1440) or a later time. */
  getInstantMs(minuteOfDay: number): number;
}

/** A time that daylight saving skips is reached at the moment of the transition. */
function findFirstInstantMs(
  date: string,
  minuteOfDay: number,
  timeZone: string,
): number {
  for (let minute = minuteOfDay; minute < MINUTES_PER_DAY; minute += 1) {
    const time = formatTimeOfDay(minute);
    const instant = getTownInstant({date, time}, timeZone);
    if (getTownTime(instant, timeZone).time === time) return instant.getTime();
  }
  return getTownMidnight(addDaysToDate(date, 1), timeZone).getTime();
}

export function createTownDay(date: string, timeZone: string): TownDay {
  const weekday = getWeekday(date);
  const startMs = getTownMidnight(date, timeZone).getTime();
  const endMs = getTownMidnight(addDaysToDate(date, 1), timeZone).getTime();
  if (endMs - startMs === MS_PER_DAY) {
    return {
      date,
      weekday,
      getInstantMs: minuteOfDay => startMs + minuteOfDay * MS_PER_MINUTE,
    };
  }

  const instantsMsByMinute: Record<number, number> = {};
  return {
    date,
    weekday,
    getInstantMs: minuteOfDay =>
      (instantsMsByMinute[minuteOfDay] ??= findFirstInstantMs(
        date,
        minuteOfDay,
        timeZone,
      )),
  };
}
