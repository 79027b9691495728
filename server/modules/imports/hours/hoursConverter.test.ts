import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {buildParseContext} from '../testing/importFiles';
import {createHoursConverter} from './hoursConverter';

const convertHours = createHoursConverter(buildParseContext());

describe('createHoursConverter', () => {
  it('converts a lunch break to two intervals', () => {
    expect(convertHours('Tu 08:00-12:00,13:00-18:00').schedule).toEqual({
      hours: [
        {weekday: 2, opens: '08:00', closes: '12:00'},
        {weekday: 2, opens: '13:00', closes: '18:00'},
      ],
      hoursExceptions: [],
    });
  });

  it('assigns an interval past midnight to its opening day', () => {
    expect(convertHours('Su 19:00-04:00').schedule.hours).toEqual([
      {weekday: 7, opens: '19:00', closes: '04:00'},
    ]);
  });

  it('converts 24/7 to seven whole days', () => {
    expect(convertHours('24/7').schedule.hours).toEqual(
      [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
        weekday,
        opens: '00:00',
        closes: '24:00',
      })),
    );
  });

  it('converts a season to one exception', () => {
    expect(
      convertHours('Mo-Su 10:00-16:00; Jul-Aug Mo-Su 09:00-20:00').schedule
        .hoursExceptions,
    ).toMatchObject([{startDate: '2027-07-01', endDate: '2027-08-31'}]);
  });

  it('closes on a regional public holiday', () => {
    const epiphany = {
      startDate: '2028-01-06',
      endDate: '2028-01-06',
      hours: [],
    };

    expect(
      convertHours('Mo-Fr 09:00-18:00; PH off').schedule.hoursExceptions,
    ).toContainEqual(epiphany);
  });

  it('gives the same schedule throughout a month', () => {
    const convertLater = createHoursConverter(
      buildParseContext({}, new Date('2027-05-31T12:00Z')),
    );

    expect(convertLater('Mo-Fr 09:00-18:00; PH off')).toEqual(
      convertHours('Mo-Fr 09:00-18:00; PH off'),
    );
  });

  it('gives unknown hours for a country without holiday data', () => {
    // The library also prints the error that it throws.
    const consoleSpy = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => consoleSpy.mockRestore());
    const convertInLiechtenstein = createHoursConverter(
      buildParseContext({countryCode: 'li', regionName: null}),
    );

    expect(convertInLiechtenstein('Mo-Fr 09:00-18:00; PH off')).toMatchObject({
      schedule: {hours: [], hoursExceptions: []},
      warning: {code: 'hours_holidays_unknown'},
    });
  });

  it.each([
    ['ask the owner', 'hours_unreadable'],
    ['Mo-Fr 9-5', 'hours_unreadable'],
    ['Fr 17:00+', 'hours_indefinite'],
    ['"by appointment"', 'hours_indefinite'],
    ['sunrise-sunset', 'hours_indefinite'],
  ])('gives unknown hours for %s', (expression, code) => {
    expect(convertHours(expression)).toMatchObject({
      schedule: {hours: [], hoursExceptions: []},
      warning: {code},
    });
  });
});
