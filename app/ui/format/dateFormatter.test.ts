import type {Locale} from '@townbell/domain/municipality/locale';

import {createI18n} from '../../locales/createI18n';
import {createDateFormatter} from './dateFormatter';

function buildFormatter(locale: Locale) {
  return createDateFormatter({
    locale,
    timeZone: 'Europe/Berlin',
    today: '2027-05-12',
    t: createI18n(locale).t,
  });
}

const english = buildFormatter('en');
const german = buildFormatter('de');

it('formats an instant on the date and clock of the town', () => {
  expect(english.formatDateTime('2027-05-11T22:14:00Z')).toBe('12 May, 00:14');
});

it('formats a calendar date with its weekday', () => {
  expect(english.formatLongDate('2027-05-12')).toBe('Wednesday, 12 May');
});

it('formats a German date with an ordinal day', () => {
  expect(german.formatLongDate('2027-03-28')).toBe('Sonntag, 28. März');
});

it('adds the year to a date outside the current year', () => {
  expect(english.formatDate('2026-12-31')).toBe('31 Dec 2026');
});

it.each([
  ['2027-05-10T05:30:00Z', '10 May, 07:30'],
  ['2027-05-11T05:30:00Z', 'Yesterday, 07:30'],
  ['2027-05-12T05:30:00Z', 'Today, 07:30'],
  ['2027-05-13T05:30:00Z', 'Tomorrow, 07:30'],
])('formats %s relative to today as %s', (instant, expected) => {
  expect(english.formatRelativeDateTime(instant)).toBe(expected);
});

it('numbers weekdays from Monday', () => {
  expect([1, 7].map(weekday => english.formatWeekday(weekday))).toEqual([
    'Monday',
    'Sunday',
  ]);
});

it('formats a range of one day as that day', () => {
  expect(english.formatDateRange('2027-05-12', '2027-05-12T10:00:00Z')).toBe(
    '12 May',
  );
});

it('names the date once for a period within one day', () => {
  const period = {
    startsAt: '2027-05-12T16:30:00Z',
    endsAt: '2027-05-12T18:00:00Z',
  };

  expect(english.formatPeriod(period)).toBe('Wed, 12 May, 18:30 – 20:00');
});

it('names both dates for a period past midnight', () => {
  const period = {
    startsAt: '2027-05-12T16:30:00Z',
    endsAt: '2027-05-12T23:00:00Z',
  };

  expect(english.formatPeriod(period)).toBe('12 May, 18:30 – 13 May, 01:00');
});
