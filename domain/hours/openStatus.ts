import {addDaysToDate, parseTimeOfDay} from '../time/calendarDate';
import {MS_PER_MINUTE} from '../time/durations';
import {getTownTime} from '../time/townTime';
import {
  findHoursException,
  getEffectiveHours,
  hasKnownHours,
} from './dailyHours';
import type {OpeningSchedule} from './openingHours';
import {createTownDay, type TownDay} from './townDay';

const CLOSING_SOON_MINUTES = 30;

export type OpenStatus =
  | {state: 'open'}
  | {state: 'closingSoon'; remainingMinutes: number}
  | {state: 'closed'}
  | {state: 'unknown'};

export type OpenStatusEvaluator = (schedule: OpeningSchedule) => OpenStatus;

/** A date on which intervals begin, and the date on which those past midnight end. */
interface OpeningDay {
  day: TownDay;
  nextDay: TownDay;
}

/** Returns the latest end of the intervals that contain `instantMs`, or `instantMs` when none does. */
function getIntervalEndMs(
  schedule: OpeningSchedule,
  openingDays: OpeningDay[],
  instantMs: number,
): number {
  let latestEndMs = instantMs;
  for (const {day, nextDay} of openingDays) {
    if (day.getInstantMs(0) > instantMs) break;
    for (const interval of getEffectiveHours(schedule, day.date)) {
      if (interval.weekday !== day.weekday) continue;
      const closingDay = interval.closes > interval.opens ? day : nextDay;
      const endMs = closingDay.getInstantMs(parseTimeOfDay(interval.closes));
      if (
        endMs > latestEndMs &&
        day.getInstantMs(parseTimeOfDay(interval.opens)) <= instantMs
      ) {
        latestEndMs = endMs;
      }
    }
  }
  return latestEndMs;
}

/** Reads the town's calendar once. Use it in place of `getOpenStatus` for more than one place. */
export function createOpenStatusEvaluator(
  now: Date,
  timeZone: string,
): OpenStatusEvaluator {
  const nowMs = now.getTime();
  const closingSoonLimitMs = nowMs + CLOSING_SOON_MINUTES * MS_PER_MINUTE;
  const today = getTownTime(now, timeZone).date;
  const openingDays = [-1, 0, 1].map(dayOffset => ({
    day: createTownDay(addDaysToDate(today, dayOffset), timeZone),
    nextDay: createTownDay(addDaysToDate(today, dayOffset + 1), timeZone),
  }));

  return schedule => {
    if (!hasKnownHours(schedule)) {
      return {
        state: findHoursException(schedule, today) ? 'closed' : 'unknown',
      };
    }

    // Adjacent and overlapping intervals merge: follow them until one ends without a successor.
    let closingMs = nowMs;
    while (closingMs <= closingSoonLimitMs) {
      const intervalEndMs = getIntervalEndMs(schedule, openingDays, closingMs);
      if (intervalEndMs === nowMs) return {state: 'closed'};
      if (intervalEndMs === closingMs) {
        return {
          state: 'closingSoon',
          remainingMinutes: Math.ceil((closingMs - nowMs) / MS_PER_MINUTE),
        };
      }
      closingMs = intervalEndMs;
    }
    return {state: 'open'};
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
