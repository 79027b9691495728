import type {
  NewEvent,
  newEventSchema,
} from '@townbell/domain/content/eventSeries';
import {getEventDates} from '@townbell/domain/events/eventDays';
import {addDaysToDate} from '@townbell/domain/time/calendarDate';
import {
  getTownInstant,
  getTownMidnight,
  getTownTime,
} from '@townbell/domain/time/townTime';
import type {Period} from '@townbell/domain/validation/period';
import type {UseFormReturn} from 'react-hook-form';
import type * as z from 'zod';

export type EventForm = UseFormReturn<
  z.input<typeof newEventSchema>,
  unknown,
  NewEvent
>;

const DEFAULT_START_TIME = '18:00';
const DEFAULT_END_TIME = '20:00';

function createTimedPeriod(
  firstDate: string,
  lastDate: string,
  timeZone: string,
): Period {
  return {
    startsAt: getTownInstant(
      {date: firstDate, time: DEFAULT_START_TIME},
      timeZone,
    ).toISOString(),
    endsAt: getTownInstant(
      {date: lastDate, time: DEFAULT_END_TIME},
      timeZone,
    ).toISOString(),
  };
}

/** A new event is proposed for tomorrow evening. */
export function createEventDefaults(now: Date, timeZone: string) {
  const date = addDaysToDate(getTownTime(now, timeZone).date, 1);
  return {
    title: '',
    description: '',
    ...createTimedPeriod(date, date, timeZone),
    isAllDay: false,
    isCancelled: false,
    category: '',
    placeId: null,
    venueText: null,
    repetition: null,
  };
}

/** `lastDate` is inclusive, as the user enters it; `endsAt` is the following midnight. */
export function createAllDayPeriod(
  firstDate: string,
  lastDate: string,
  timeZone: string,
): Period {
  return {
    startsAt: getTownMidnight(firstDate, timeZone).toISOString(),
    endsAt: getTownMidnight(addDaysToDate(lastDate, 1), timeZone).toISOString(),
  };
}

/** Converts `period` to or from whole days, on the same dates. */
export function convertPeriod(
  period: Period,
  isAllDay: boolean,
  timeZone: string,
): Period {
  const {firstDate, lastDate} = getEventDates(
    {...period, isAllDay: !isAllDay},
    timeZone,
  );
  return (isAllDay ? createAllDayPeriod : createTimedPeriod)(
    firstDate,
    lastDate,
    timeZone,
  );
}

/** Moves the start of `period` and keeps its duration. */
export function movePeriod(period: Period, startsAt: string): Period {
  const durationMs = Date.parse(period.endsAt) - Date.parse(period.startsAt);
  // An end before the start is kept, because the user may be correcting the start.
  return {
    startsAt,
    endsAt:
      durationMs > 0
        ? new Date(Date.parse(startsAt) + durationMs).toISOString()
        : period.endsAt,
  };
}
