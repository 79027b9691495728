import {
  getEventDates,
  groupEventsByDay,
} from '@townbell/domain/events/eventDays';

import type {EventSummary} from './eventQueries';

/** A day's heading has no event. */
export interface AgendaItem {
  id: string;
  date: string;
  event: EventSummary | null;
}

export interface AgendaMonth {
  /** The month's first date. */
  month: string;
  events: EventSummary[];
}

function getMonth(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/**
 * Returns the current month and each later month in which an event starts or ends, with all events that overlap it.
 * `events` must be ordered by `startsAt` and contain no event that ended before `today`.
 */
export function groupEventsByMonth(
  events: readonly EventSummary[],
  today: string,
  timeZone: string,
): AgendaMonth[] {
  const currentMonth = getMonth(today);
  const getListedMonth = (date: string) =>
    date < today ? currentMonth : getMonth(date);
  const spans = events.map(event => {
    const {firstDate, lastDate} = getEventDates(event, timeZone);
    return {
      event,
      firstMonth: getListedMonth(firstDate),
      lastMonth: getListedMonth(lastDate),
    };
  });
  const months = new Set([currentMonth]);
  for (const {firstMonth, lastMonth} of spans)
    months.add(firstMonth).add(lastMonth);

  return [...months].sort().map(month => ({
    month,
    events: spans
      .filter(
        ({firstMonth, lastMonth}) => firstMonth <= month && month <= lastMonth,
      )
      .map(span => span.event),
  }));
}

/** Flattens a month into day headings and events. An ongoing event is listed under today, or the month's first day. */
export function getAgendaItems(
  {month, events}: AgendaMonth,
  today: string,
  timeZone: string,
): AgendaItem[] {
  const fromDate = month < today ? today : month;
  return groupEventsByDay(events, fromDate, timeZone).flatMap(
    ({date, events: dayEvents}) => [
      {id: `day:${date}`, date, event: null},
      ...dayEvents.map(event => ({id: `event:${event.id}`, date, event})),
    ],
  );
}

/** Returns the distinct categories, the most frequent first. */
export function getEventCategories(
  events: readonly Pick<EventSummary, 'category'>[],
): string[] {
  const eventCounts = new Map<string, number>();
  for (const {category} of events)
    eventCounts.set(category, (eventCounts.get(category) ?? 0) + 1);
  return [...eventCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([category]) => category);
}
