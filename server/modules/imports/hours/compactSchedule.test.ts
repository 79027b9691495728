import fc from 'fast-check';
import {expect, it} from 'vitest';

import {compactSchedule} from './compactSchedule';
import {listDays} from './evaluateDays';

const period = listDays('2027-04-30', 120);
const intervalsArbitrary = fc.constantFrom(
  [],
  [{opens: '08:00', closes: '18:00'}],
  [
    {opens: '08:00', closes: '12:00'},
    {opens: '18:00', closes: '02:00'},
  ],
);
const seasonArbitrary = fc.record({
  week: fc.array(intervalsArbitrary, {minLength: 7, maxLength: 7}),
  startIndex: fc.nat(period.length),
  dayCount: fc.integer({min: 1, max: 90}),
});

it('preserves the hours of every day', () => {
  fc.assert(
    fc.property(fc.array(seasonArbitrary, {maxLength: 8}), seasons => {
      const days = period.map((day, index) => {
        const season = seasons.findLast(
          ({startIndex, dayCount}) =>
            index >= startIndex && index < startIndex + dayCount,
        );
        return {...day, intervals: season?.week[day.weekday - 1] ?? []};
      });

      const schedule = compactSchedule(days);

      const restoredDays = period.map(({date, weekday}) => {
        const {hours} =
          schedule.hoursExceptions.findLast(
            ({startDate, endDate}) => startDate <= date && date <= endDate,
          ) ?? schedule;
        const intervals = hours
          .filter(row => row.weekday === weekday)
          .map(({opens, closes}) => ({opens, closes}));
        return {date, weekday, intervals};
      });
      expect(restoredDays).toEqual(days);
    }),
  );
});
