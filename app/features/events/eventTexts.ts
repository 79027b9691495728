import type {TownEvent} from '@townbell/domain/content/event';
import {getEventDates} from '@townbell/domain/events/eventDays';
import {getDayDifference} from '@townbell/domain/time/calendarDate';

import type {TextContext} from '../../ui/format/useTextContext';

type EventPeriod = Pick<TownEvent, 'startsAt' | 'endsAt' | 'isAllDay'>;

/** Returns the venue's name. `venueText` can add to the place, as a room does. */
export function formatVenue(
  placeName: string | null | undefined,
  venueText: string | null,
): string {
  return [...new Set([placeName, venueText])].filter(Boolean).join(', ');
}

function formatDayTimes(
  event: EventPeriod,
  {t, formatter}: TextContext,
): string {
  if (event.isAllDay) return t('events.allDay');
  return `${formatter.formatTime(event.startsAt)} – ${formatter.formatTime(event.endsAt)}`;
}

/** Returns one line, such as "Today · 18:30 – 20:00" or "14 May – 16 May". */
export function formatEventSummary(
  event: EventPeriod,
  context: TextContext,
): string {
  const {formatter, timeZone} = context;
  const {firstDate, lastDate} = getEventDates(event, timeZone);
  if (firstDate !== lastDate)
    return formatter.formatDateRange(firstDate, lastDate);

  const dayText =
    formatter.getRelativeDayName(firstDate) ??
    formatter.formatWeekdayDate(firstDate);
  return `${dayText} · ${formatDayTimes(event, context)}`;
}

/** Returns the two lines of Event Detail. */
export function formatEventSchedule(
  event: EventPeriod,
  context: TextContext,
): {dateText: string; timeText: string} {
  const {t, formatter, timeZone} = context;
  const {firstDate, lastDate} = getEventDates(event, timeZone);
  if (firstDate === lastDate) {
    return {
      dateText: formatter.formatLongDate(firstDate),
      timeText: formatDayTimes(event, context),
    };
  }
  return {
    dateText: `${formatter.formatWeekdayDate(firstDate)} – ${formatter.formatWeekdayDate(lastDate)}`,
    timeText: event.isAllDay
      ? t('events.allDay')
      : t('events.fromUntil', {
          start: formatter.formatDateTime(event.startsAt),
          end: formatter.formatDateTime(event.endsAt),
        }),
  };
}

/** Returns the time column of a row that is listed under `listedDate`, and the last date of a longer event. */
export function formatAgendaTimes(
  event: EventPeriod,
  listedDate: string,
  {t, formatter, timeZone}: TextContext,
): {startText: string; endText: string | null; untilText: string | null} {
  const {firstDate, lastDate} = getEventDates(event, timeZone);
  const endsLater = lastDate > listedDate;
  const untilText = endsLater
    ? t('content.until', {date: formatter.formatDate(lastDate)})
    : null;
  if (event.isAllDay)
    return {startText: t('events.allDay'), endText: null, untilText};

  const endText = endsLater ? null : formatter.formatTime(event.endsAt);
  const dayNumber = getDayDifference(firstDate, listedDate) + 1;
  if (dayNumber === 1)
    return {
      startText: formatter.formatTime(event.startsAt),
      endText,
      untilText,
    };

  const startText = endsLater
    ? t('events.dayNumber', {number: dayNumber})
    : t('events.until');
  return {startText, endText, untilText};
}
