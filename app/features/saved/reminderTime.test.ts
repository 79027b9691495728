import {getReminderTime} from './reminderTime';

it.each([
  [
    'one hour before a timed event',
    '2027-05-14T20:00+02:00',
    false,
    'shortlyBefore',
    '2027-05-14T19:00+02:00',
  ],
  [
    '08:00 on the first day of an all-day event',
    '2027-05-14T00:00+02:00',
    true,
    'shortlyBefore',
    '2027-05-14T08:00+02:00',
  ],
  [
    '18:00 before the town date of the start',
    '2027-05-14T00:30+02:00',
    false,
    'eveningBefore',
    '2027-05-13T18:00+02:00',
  ],
  [
    '18:00 in town time across a daylight-saving change',
    '2027-03-28T10:00+02:00',
    false,
    'eveningBefore',
    '2027-03-27T18:00+01:00',
  ],
])('returns %s', (_title, startsAt, isAllDay, timing, expectedTime) => {
  expect(
    getReminderTime({startsAt, isAllDay}, timing, 'Europe/Berlin'),
  ).toEqual(new Date(expectedTime));
});
