import {describe, expect, it} from 'vitest';

import {buildPlace} from '../testing/builders';
import {getNextOpening} from './dailyHours';

const hours = [
  {weekday: 3, opens: '14:00', closes: '18:00'},
  {weekday: 3, opens: '08:00', closes: '12:00'},
];

function getNextOpeningAt(instant, overrides) {
  return getNextOpening(
    buildPlace(overrides),
    new Date(instant),
    'Europe/Berlin',
  );
}

describe('getNextOpening', () => {
  it('returns a later interval of the same day', () => {
    expect(getNextOpeningAt('2027-05-12T13:00+02:00', {hours})).toEqual({
      date: '2027-05-12',
      time: '14:00',
    });
  });

  it('returns the earliest interval of the next opening day', () => {
    expect(getNextOpeningAt('2027-05-12T19:00+02:00', {hours})).toEqual({
      date: '2027-05-19',
      time: '08:00',
    });
  });

  it('skips a closure', () => {
    const hoursExceptions = [
      {startDate: '2027-05-01', endDate: '2027-08-31', hours: []},
    ];

    expect(
      getNextOpeningAt('2027-05-12T07:00+02:00', {hours, hoursExceptions}),
    ).toEqual({date: '2027-09-01', time: '08:00'});
  });

  it('returns null without hours', () => {
    expect(getNextOpeningAt('2027-05-12T07:00+02:00', {hours: []})).toBeNull();
  });
});
