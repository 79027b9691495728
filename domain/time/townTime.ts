import {parseTimeOfDay} from './calendarDate';
import {MS_PER_DAY, MS_PER_MINUTE} from './durations';

// date-fns-tz converts through the device's time zone and is an hour off inside that zone's daylight-saving gap.
// These functions read the town's wall clock from Intl alone.

export interface TownTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:MM` */
  time: string;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

function readUtcOffsetMs(minuteStartMs: number, timeZone: string): number {
  const digitGroups = getFormatter(timeZone)
    .format(minuteStartMs)
    .match(/\d+/g);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = (
    digitGroups ?? []
  ).map(Number);
  // With `hour12: false`, some engines print midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
}

const dayStartOffsetsMs = new Map<string, number>();

function getDayStartOffsetMs(dayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${dayIndex}`;
  let offsetMs = dayStartOffsetsMs.get(key);
  if (offsetMs === undefined) {
    offsetMs = readUtcOffsetMs(dayIndex * MS_PER_DAY, timeZone);
    dayStartOffsetsMs.set(key, offsetMs);
  }
  return offsetMs;
}

/** Intl is slow on Hermes, so offsets are cached for each UTC day and read exactly only on the day of a transition. */
function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const dayIndex = Math.floor(instantMs / MS_PER_DAY);
  const offsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  if (offsetMs === getDayStartOffsetMs(dayIndex + 1, timeZone)) return offsetMs;
  return readUtcOffsetMs(
    Math.floor(instantMs / MS_PER_MINUTE) * MS_PER_MINUTE,
    timeZone,
  );
}

export function getTownTime(
  instant: Date | string,
  timeZone: string,
): TownTime {
  const instantMs = new Date(instant).getTime();
  const wallClock = new Date(
    instantMs + getUtcOffsetMs(instantMs, timeZone),
  ).toISOString();
  return {date: wallClock.slice(0, 10), time: wallClock.slice(11, 16)};
}

/**
 * Returns the instant at which the town's clocks show `townTime`; the time `24:00` is the following midnight.
 * As in RFC 5545, a repeated time means its first occurrence, and a skipped time uses the offset before the gap.
 */
export function getTownInstant({date, time}: TownTime, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + parseTimeOfDay(time) * MS_PER_MINUTE;
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const laterOffsetMs = getUtcOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    offsetMs => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? earlierOffsetMs));
}

export function getTownMidnight(date: string, timeZone: string): Date {
  return getTownInstant({date, time: '00:00'}, timeZone);
}
