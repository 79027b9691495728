import {addDaysToDate} from '../time/calendarDate';
import {MS_PER_MINUTE} from '../time/durations';
import {getTownTime} from '../time/townTime';
import {findHoursException, getHoursOnDate, hasKnownHours} from './dailyHours';
import type {OpeningHours, OpeningSchedule} from './openingHours';
import {createTownDay, type TownDay} from './townDay';

const CLOSING_SOON_MINUTES = 30;

type OpenStatus =
  | {state: 'open'}
  | {state: 'closingSoon'; remainingMinutes: number}
  | {state: 'closed'}
  | {state: 'unknown'};

const OPEN_STATUS: OpenStatus = {state: 'open'};
const CLOSED_STATUS: OpenStatus = {state: 'closed'};

type OpenStatusEvaluator = (schedule: OpeningSchedule) => OpenStatus;

/** A date on which intervals begin, and the date on which those past midnight end. */
interface OpeningDay {
  day: TownDay;
  nextDay: TownDay;
}

/**
 * Returns the latest end of the intervals that contain `instantMs`, or `instantMs` when none does. The search stops at
 * the first end after `limitMs`.
 */
function getIntervalEndMs(
  intervals: OpeningHours[],
  openingDaysByWeekday: (OpeningDay | undefined)[],
  instantMs: number,
  limitMs: number,
): number {
  let latestEndMs = instantMs;
  // Without a JIT, for-of calls an iterator at each step, and this loop runs for every place within one frame.
  for (let index = 0, interval; (interval = intervals[index]); index += 1) {
    const openingDay = openingDaysByWeekday[interval.weekday];
    if (!openingDay) continue;
    const {opens, closes} = interval;
    const closingDay = closes > opens ? openingDay.day : openingDay.nextDay;
    if (closingDay.endMs <= instantMs) continue;
    const endMs = closingDay.getInstantMs(closes);
    if (endMs > latestEndMs && openingDay.day.getInstantMs(opens) <= instantMs)
      latestEndMs = endMs;
    if (latestEndMs > limitMs) break;
  }
  return latestEndMs;
}

/** Returns the weekly hours, or the intervals of `openingDays` when an exception covers one of them. */
function getIntervals(
  schedule: OpeningSchedule,
  openingDays: OpeningDay[],
): OpeningHours[] {
  if (!openingDays.some(({day}) => findHoursException(schedule, day.date)))
    return schedule.hours;
  return openingDays.flatMap(({day}) => getHoursOnDate(schedule, day.date));
}

/** Reads the town's calendar once. Use it in place of `getOpenStatus` for more than one place. */
export function createOpenStatusEvaluator(
  now: Date,
  timeZone: string,
): OpenStatusEvaluator {
  const nowMs = now.getTime();
  const closingSoonLimitMs = nowMs + CLOSING_SOON_MINUTES * MS_PER_MINUTE;
  const today = getTownTime(now, timeZone).date;
  const openingDays = [-1, 0, 1]
    .map(dayOffset => ({
      day: createTownDay(addDaysToDate(today, dayOffset), timeZone),
      nextDay: createTownDay(addDaysToDate(today, dayOffset + 1), timeZone),
    }))
    .filter(({day}) => day.getInstantMs('00:00') <= closingSoonLimitMs);
  const openingDaysByWeekday = Array.from({length: 8}, (_, weekday) =>
    openingDays.find(({day}) => day.weekday === weekday),
  );

  return schedule => {
    if (schedule.hours.length === 0 && !hasKnownHours(schedule)) {
      return {
        state: findHoursException(schedule, today) ? 'closed' : 'unknown',
      };
    }

    const intervals =
      schedule.hoursExceptions.length === 0
        ? schedule.hours
        : getIntervals(schedule, openingDays);
    // Adjacent and overlapping intervals merge: follow them until one ends without a successor.
    let closingMs = nowMs;
    while (closingMs <= closingSoonLimitMs) {
      const intervalEndMs = getIntervalEndMs(
        intervals,
        openingDaysByWeekday,
        closingMs,
        closingSoonLimitMs,
      );
      if (intervalEndMs === nowMs) return CLOSED_STATUS;
      if (intervalEndMs === closingMs) {
        return {
          state: 'closingSoon',
          remainingMinutes: Math.ceil((closingMs - nowMs) / MS_PER_MINUTE),
        };
      }
      closingMs = intervalEndMs;
    }
    return OPEN_STATUS;
  };
}

export function getOpenStatus(
  schedule: OpeningSchedule,
  now: Date,
  timeZone: string,
): OpenStatus {
  return createOpenStatusEvaluator(now, timeZone)(schedule);
}

export function isOpen({state}: OpenStatus): boolean {
  return state === 'open' || state === 'closingSoon';
}
