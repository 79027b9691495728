import {
  addDaysToDate,
  formatTimeOfDay,
  getWeekday,
  parseTimeOfDay,
} from '../time/calendarDate';
import {MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE} from '../time/durations';
import {getTownInstant, getTownMidnight, getTownTime} from '../time/townTime';

/** One date of the town's calendar, prepared for converting many wall-clock times to instants. */
export interface TownDay {
  date: string;
  weekday: number;
  /** The following midnight. */
  endMs: number;
  /** Returns the first instant at which the clocks show `time` (00:00 to 24:00) or a later time. */
  getInstantMs(time: string): number;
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
  const startMs = getTownMidnight(date, timeZone).getTime();
  const endMs = getTownMidnight(addDaysToDate(date, 1), timeZone).getTime();
  const hasTransition = endMs - startMs !== MS_PER_DAY;
  const instantsMsByTime: Record<string, number> = {};

  function convertTime(time: string): number {
    const minuteOfDay = parseTimeOfDay(time);
    return hasTransition
      ? findFirstInstantMs(date, minuteOfDay, timeZone)
      : startMs + minuteOfDay * MS_PER_MINUTE;
  }

  return {
    date,
    weekday: getWeekday(date),
    endMs,
    getInstantMs: time => (instantsMsByTime[time] ??= convertTime(time)),
  };
}
