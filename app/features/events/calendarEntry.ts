import type {TownEvent} from '@townbell/domain/content/event';
import type {Place} from '@townbell/domain/content/place';
import {getEventDates} from '@townbell/domain/events/eventDays';

import type {CalendarEntry} from '../../platform/integrations';
import {formatVenue} from './eventTexts';

export function createCalendarEntry(
  event: TownEvent,
  place: Place | null,
  timeZone: string,
): CalendarEntry {
  return {
    title: event.title,
    notes: event.description,
    location: [formatVenue(place?.name, event.venueText), place?.address]
      .filter(Boolean)
      .join(', '),
    period: event.isAllDay
      ? {isAllDay: true, ...getEventDates(event, timeZone)}
      : {
          isAllDay: false,
          startsAt: new Date(event.startsAt),
          endsAt: new Date(event.endsAt),
          timeZone,
        },
  };
}
