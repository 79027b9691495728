import type {TownEvent} from '../content/event';
import {MS_PER_HOUR} from '../time/durations';
import {getTownTime} from '../time/townTime';

// An event of at most 12 hours that ends by 06:00 belongs to its evening, and is not an event of two days.
const OVERNIGHT_MAX_DURATION_MS = 12 * MS_PER_HOUR;
const OVERNIGHT_GRACE_MS = 6 * MS_PER_HOUR;

type EventPeriod = Pick<TownEvent, 'startsAt' | 'endsAt' | 'isAllDay'>;

/** Inclusive town dates. */
interface EventDates {
  firstDate: string;
  lastDate: string;
}

interface EventDay<Event> {
  date: string;
  events: Event[];
}

export function getEventDates(
  {startsAt, endsAt, isAllDay}: EventPeriod,
  timeZone: string,
): EventDates {
  const startMs = Date.parse(startsAt);
  const lastInstantMs = Date.parse(endsAt) - 1;
  const isOvernight =
    !isAllDay && lastInstantMs - startMs < OVERNIGHT_MAX_DURATION_MS;
  const countedEndMs = Math.max(
    startMs,
    lastInstantMs - (isOvernight ? OVERNIGHT_GRACE_MS : 0),
  );
  return {
    firstDate: getTownTime(startsAt, timeZone).date,
    lastDate: getTownTime(new Date(countedEndMs), timeZone).date,
  };
}

/**
 * Lists each event once, under its first town date that is not before `fromDate`, so that an ongoing event appears
 * under `fromDate`. `events` must be ordered by `startsAt` and contain no event that ended before `fromDate`.
 */
export function groupEventsByDay<Event extends EventPeriod>(
  events: readonly Event[],
  fromDate: string,
  timeZone: string,
): EventDay<Event>[] {
  const days: EventDay<Event>[] = [];
  for (const event of events) {
    const startDate = getTownTime(event.startsAt, timeZone).date;
    const date = startDate < fromDate ? fromDate : startDate;
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.events.push(event);
    else days.push({date, events: [event]});
  }
  return days;
}
