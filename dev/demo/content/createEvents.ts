import {eventInputSchema} from '@townbell/domain/content/event';

import {getDaysUntilWeekday, getRelativeInstant} from './ContentContext';
import type {DemoEvent} from './DemoEvent';
import {EVENTS} from './events';

function getEventPeriod(
  now: Date,
  day: number,
  {time, dayCount = 1}: DemoEvent,
) {
  const [startTime = '00:00', endTime = '00:00'] = time?.split('-') ?? [];
  const endDay = endTime > startTime ? day : day + dayCount;
  return {
    startsAt: getRelativeInstant(now, day, startTime),
    endsAt: getRelativeInstant(now, endDay, endTime),
    isAllDay: time === undefined,
  };
}

export function createEvents(now: Date) {
  return EVENTS.flatMap(event => {
    const firstDay =
      event.day + (event.weekday ? getDaysUntilWeekday(now, event.weekday) : 0);
    return Array.from({length: event.weekCount ?? 1}, (_, weekIndex) => ({
      ...eventInputSchema.parse({
        ...event,
        ...getEventPeriod(now, firstDay + weekIndex * 7, event),
      }),
      id: event.weekCount ? `${event.id}-${weekIndex + 1}` : event.id,
      seriesId: event.weekCount ? event.id : null,
    }));
  });
}
