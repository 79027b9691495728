import type {
  HoursException,
  OpeningHours,
  OpeningSchedule,
} from '@townbell/domain/hours/openingHours';

export interface DayHours {
  date: string;
  weekday: number;
  intervals: Omit<OpeningHours, 'weekday'>[];
}

const DAYS_PER_WEEK = 7;
/** A shorter deviation is listed by its days, which reads better than a range that includes regular days. */
const MIN_SEASON_DAY_COUNT = 14;

function getDayKey({intervals}: DayHours): string {
  return intervals.map(({opens, closes}) => opens + closes).join();
}

/** Returns the weekly hours of days that repeat every seven days. */
function getWeeklyHours(days: DayHours[]): OpeningHours[] {
  return days
    .slice(0, DAYS_PER_WEEK)
    .sort((left, right) => left.weekday - right.weekday)
    .flatMap(({weekday, intervals}) =>
      intervals.map(interval => ({weekday, ...interval})),
    );
}

function findMostCommonWeek(days: DayHours[]): DayHours[] {
  const countsByKey = new Map<string, number>();
  let mostCommon = {week: days.slice(0, DAYS_PER_WEEK), count: 0};
  const firstMondayIndex = days.findIndex(day => day.weekday === 1);
  for (
    let index = firstMondayIndex;
    index >= 0 && index + DAYS_PER_WEEK <= days.length;
    index += DAYS_PER_WEEK
  ) {
    const week = days.slice(index, index + DAYS_PER_WEEK);
    const key = week.map(getDayKey).join(';');
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    if (count > mostCommon.count) mostCommon = {week, count};
  }
  return mostCommon.week;
}

/** Returns the exclusive end of the exception that starts on the irregular day `startIndex`. */
function findExceptionEnd(
  dayKeys: string[],
  isRegular: boolean[],
  startIndex: number,
): number {
  let repeatEnd = Math.min(startIndex + DAYS_PER_WEEK, dayKeys.length);
  while (
    repeatEnd < dayKeys.length &&
    dayKeys[repeatEnd] === dayKeys[repeatEnd - DAYS_PER_WEEK]
  ) {
    repeatEnd += 1;
  }
  const seasonEnd = isRegular.lastIndexOf(false, repeatEnd - 1) + 1;
  if (seasonEnd - startIndex >= MIN_SEASON_DAY_COUNT) return seasonEnd;
  const nextRegularIndex = isRegular.indexOf(true, startIndex);
  return nextRegularIndex === -1
    ? seasonEnd
    : Math.min(nextRegularIndex, seasonEnd);
}

/** Represents consecutive days as their most common week, plus one exception for each season or run of holidays. */
export function compactSchedule(days: DayHours[]): OpeningSchedule {
  const regularWeek = findMostCommonWeek(days);
  const regularKeys = new Map(
    regularWeek.map(day => [day.weekday, getDayKey(day)]),
  );
  const dayKeys = days.map(getDayKey);
  const isRegular = days.map(
    (day, index) => regularKeys.get(day.weekday) === dayKeys[index],
  );

  const hoursExceptions: HoursException[] = [];
  let endIndex = 0;
  days.forEach((day, index) => {
    if (index < endIndex || isRegular[index]) return;
    endIndex = findExceptionEnd(dayKeys, isRegular, index);
    hoursExceptions.push({
      startDate: day.date,
      endDate: (days[endIndex - 1] ?? day).date,
      hours: getWeeklyHours(days.slice(index, endIndex)),
    });
  });
  return {hours: getWeeklyHours(regularWeek), hoursExceptions};
}
