import {
  createEventInCalendarAsync,
  type Event,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import {Platform} from 'react-native';

import type {CalendarEditor, CalendarEntry} from '../integrations';

function getEventPeriod(period: CalendarEntry['period']): Partial<Event> {
  if (!period.isAllDay) {
    return {
      allDay: false,
      startDate: period.startsAt,
      endDate: period.endsAt,
      timeZone: period.timeZone,
    };
  }
  // Calendar apps differ on whether midnight is local or UTC, and whether it ends a day or begins the next.
  // The device's midday falls on the intended date for all of them.
  return {
    allDay: true,
    startDate: new Date(`${period.firstDate}T12:00:00`),
    endDate: new Date(`${period.lastDate}T12:30:00`),
  };
}

export const calendar: CalendarEditor = {
  async openEntry({period, ...text}) {
    const needsPermission =
      Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted)
      return 'denied';

    await createEventInCalendarAsync({...text, ...getEventPeriod(period)});
    return 'opened';
  },
};
