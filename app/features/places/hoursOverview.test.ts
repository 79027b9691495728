import {buildPlace} from '@townbell/domain/testing/builders';

import {getUpcomingExceptions, getWeekHours} from './hoursOverview';

const WEDNESDAY = '2027-05-12';

function buildClosure(startDate: string, endDate = startDate) {
  return {startDate, endDate, hours: []};
}

it('replaces the weekly hours on the date of an exception', () => {
  const hours = [3, 4].map(weekday => ({
    weekday,
    opens: '08:00',
    closes: '18:00',
  }));
  const place = buildPlace({
    hours,
    hoursExceptions: [buildClosure('2027-05-13')],
  });

  expect(getWeekHours(place, WEDNESDAY).slice(0, 2)).toEqual([
    {date: WEDNESDAY, intervals: [hours[0]], isException: false},
    {date: '2027-05-13', intervals: [], isException: true},
  ]);
});

it('lists the exceptions of the next 30 days in date order', () => {
  const hoursExceptions = [
    '2027-06-10',
    '2027-05-11',
    '2027-05-20',
    '2027-06-11',
  ].map(date => buildClosure(date));

  const exceptions = getUpcomingExceptions(
    buildPlace({hoursExceptions}),
    WEDNESDAY,
  );

  expect(exceptions.map(({startDate}) => startDate)).toEqual([
    '2027-05-20',
    '2027-06-10',
  ]);
});

it('leaves out an exception that a later one replaces completely', () => {
  const hoursExceptions = [
    buildClosure('2027-05-14'),
    buildClosure('2027-05-13', '2027-05-16'),
  ];

  expect(
    getUpcomingExceptions(buildPlace({hoursExceptions}), WEDNESDAY),
  ).toEqual([hoursExceptions[1]]);
});
