import {createEventInCalendarAsync} from 'expo-calendar/legacy';
import {Platform} from 'react-native';

import type {CalendarEntry} from '../integrations';
import {calendar} from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({granted: false}),
}));

const ENTRY: CalendarEntry = {
  title: 'Spring fair',
  notes: '',
  location: 'Market square',
  period: {isAllDay: true, firstDate: '2027-03-27', lastDate: '2027-03-28'},
};

const setIosVersion = (version: string) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

it('returns denied on iOS 16 without the permission', async () => {
  setIosVersion('16.7');

  expect(await calendar.openEntry(ENTRY)).toBe('denied');
});

it('needs no permission on iOS 17', async () => {
  setIosVersion('17.0');

  expect(await calendar.openEntry(ENTRY)).toBe('opened');
});

it("keeps an all-day entry's dates in the device's time zone", async () => {
  setIosVersion('17.0');

  await calendar.openEntry(ENTRY);

  expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      allDay: true,
      startDate: new Date(2027, 2, 27, 12),
      endDate: new Date(2027, 2, 28, 12, 30),
    }),
  );
});
