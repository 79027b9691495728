import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {buildEvent} from '../testing/builders';
import {getFieldErrors} from '../validation/fieldErrors';
import {
  createNewEventSchema,
  getOccurrenceDates,
  shiftPeriod,
} from './eventSeries';

const TIME_ZONE = 'Europe/Berlin';

describe('getOccurrenceDates', () => {
  it.each([
    ['weekly', '2027-01-05', '2027-01-19', ['2027-01-12', '2027-01-19']],
    ['fortnightly', '2027-01-05', '2027-02-01', ['2027-01-19']],
    ['monthly', '2027-01-31', '2027-04-30', ['2027-03-31']],
    [
      'monthlyByWeekday',
      '2027-01-12',
      '2027-03-31',
      ['2027-02-09', '2027-03-09'],
    ],
    [
      'monthlyByWeekday',
      '2027-01-29',
      '2027-03-31',
      ['2027-02-26', '2027-03-26'],
    ],
  ] as const)(
    'repeats %s from %s until %s',
    (frequency, firstDate, untilDate, expectedLaterDates) => {
      expect(getOccurrenceDates(firstDate, {frequency, untilDate})).toEqual([
        firstDate,
        ...expectedLaterDates,
      ]);
    },
  );
});

describe('shiftPeriod', () => {
  it('gives an all-day event 23 hours on the day that daylight saving time begins', () => {
    const period = {
      startsAt: '2027-03-20T23:00:00.000Z',
      endsAt: '2027-03-21T23:00:00.000Z',
    };

    expect(shiftPeriod(period, 7, TIME_ZONE)).toEqual({
      startsAt: '2027-03-27T23:00:00.000Z',
      endsAt: '2027-03-28T22:00:00.000Z',
    });
  });

  it('ends after it starts, also in the skipped hour', () => {
    fc.assert(
      fc.property(
        fc.nat(180),
        fc.integer({min: 1, max: 90}),
        (startMinute, durationMinutes) => {
          const getInstant = (minute: number) =>
            new Date(Date.UTC(2027, 2, 21, 0, minute)).toISOString();

          const {startsAt, endsAt} = shiftPeriod(
            {
              startsAt: getInstant(startMinute),
              endsAt: getInstant(startMinute + durationMinutes),
            },
            7,
            TIME_ZONE,
          );

          expect(Date.parse(endsAt)).toBeGreaterThan(Date.parse(startsAt));
        },
      ),
    );
  });
});

describe('createNewEventSchema', () => {
  function getErrors(overrides: object) {
    return getFieldErrors(
      createNewEventSchema(TIME_ZONE).safeParse({...buildEvent(), ...overrides})
        .error?.issues ?? [],
    );
  }

  it.each([
    ['2027-05-11', 'end_before_start'],
    ['2999-01-01', 'period_too_long'],
  ])('refuses a repetition until %s as %s', (untilDate, code) => {
    expect(
      getErrors({repetition: {frequency: 'weekly', untilDate}}),
    ).toMatchObject({'repetition.untilDate': {code}});
  });

  it('refuses an all-day event that does not start at a town midnight', () => {
    expect(getErrors({isAllDay: true, endsAt: '2027-05-12T22:00:00Z'})).toEqual(
      {startsAt: {code: 'invalid'}},
    );
  });

  it('reports a malformed start as a field error', () => {
    expect(getErrors({isAllDay: true, startsAt: '2027-13-45'})).toHaveProperty(
      'startsAt',
    );
  });
});
