import {addDaysToDate} from '../time/calendarDate';
import {MS_PER_MINUTE} from '../time/durations';
import {getTownInstant, getTownTime} from '../time/townTime';
import type {Period} from '../validation/period';

export const DEFAULT_OFFER_DAY_COUNT = 7;

/** Returns 23:59 on the last of `dayCount` town days, of which the day of `startsAt` is the first. */
export function getOfferEnd(
  startsAt: string,
  dayCount: number,
  timeZone: string,
): string {
  const date = addDaysToDate(
    getTownTime(startsAt, timeZone).date,
    dayCount - 1,
  );
  return getTownInstant({date, time: '23:59'}, timeZone).toISOString();
}

/** Starts at the current full minute, so that a published offer is visible at once. */
export function getDefaultOfferPeriod(now: Date, timeZone: string): Period {
  const startsAt = new Date(
    now.getTime() - (now.getTime() % MS_PER_MINUTE),
  ).toISOString();
  return {
    startsAt,
    endsAt: getOfferEnd(startsAt, DEFAULT_OFFER_DAY_COUNT, timeZone),
  };
}

/** Returns the last town date on which the offer is valid. An end at midnight belongs to the day before. */
export function getLastOfferDate(endsAt: string, timeZone: string): string {
  return getTownTime(new Date(Date.parse(endsAt) - 1), timeZone).date;
}
