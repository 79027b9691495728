import {addDaysToDate, getWeekday} from '@townbell/domain/time/calendarDate';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';
import {getTownInstant, getTownTime} from '@townbell/domain/time/townTime';

import {DEMO_TOWN} from '../demoTown';
import type {
  IllustrationName,
  PanoramaName,
} from '../illustrations/renderIllustration';

export interface ContentContext {
  now: Date;
  getImageUrl: (name: IllustrationName | PanoramaName) => string;
}

/** Returns the town date `dayOffset` days after `now`. */
export function getRelativeDate(now: Date, dayOffset: number): string {
  return addDaysToDate(getTownTime(now, DEMO_TOWN.timeZone).date, dayOffset);
}

export function getRelativeInstant(
  now: Date,
  dayOffset: number,
  time: string,
): string {
  return getTownInstant(
    {date: getRelativeDate(now, dayOffset), time},
    DEMO_TOWN.timeZone,
  ).toISOString();
}

export function addHours(now: Date, hourCount: number): Date {
  return new Date(now.getTime() + hourCount * MS_PER_HOUR);
}

/** Returns the number of days, 0 to 6, from `now` to `weekday`. */
export function getDaysUntilWeekday(now: Date, weekday: number): number {
  return (weekday - getWeekday(getRelativeDate(now, 0)) + 7) % 7;
}
