import fc from 'fast-check';
import {afterEach, describe, expect, it, vi} from 'vitest';

import {buildPlace} from '../testing/builders';
import {formatTimeOfDay, parseTimeOfDay} from '../time/calendarDate';
import {getOpenStatus} from './openStatus';

const WEDNESDAY_HOURS = [{weekday: 3, opens: '08:00', closes: '18:00'}];

function getStatusAt(instant, hours, hoursExceptions = []) {
  return getOpenStatus(
    buildPlace({hours, hoursExceptions}),
    new Date(instant),
    'Europe/Berlin',
  );
}

function buildClosingSoon(remainingMinutes) {
  return {state: 'closingSoon', remainingMinutes};
}

afterEach(() => vi.unstubAllEnvs());

describe('weekly hours', () => {
  it.each([
    ['07:59:59', {state: 'closed'}],
    ['08:00:00', {state: 'open'}],
    ['17:29:59', {state: 'open'}],
    ['17:30:00', buildClosingSoon(30)],
    ['17:45:00', buildClosingSoon(15)],
    ['17:59:30', buildClosingSoon(1)],
    ['18:00:00', {state: 'closed'}],
  ])('evaluates 08:00–18:00 at %s as %j', (time, expectedStatus) => {
    expect(getStatusAt(`2027-05-12T${time}+02:00`, WEDNESDAY_HOURS)).toEqual(
      expectedStatus,
    );
  });

  it('returns unknown without hours', () => {
    expect(getStatusAt('2027-05-12T12:00+02:00', [])).toEqual({
      state: 'unknown',
    });
  });

  it('returns closed on a weekday without an interval', () => {
    expect(getStatusAt('2027-05-13T12:00+02:00', WEDNESDAY_HOURS)).toEqual({
      state: 'closed',
    });
  });

  it('returns closed between two intervals of one day', () => {
    const hours = [
      {weekday: 3, opens: '08:00', closes: '12:00'},
      {weekday: 3, opens: '14:00', closes: '18:00'},
    ];

    expect(getStatusAt('2027-05-12T13:00+02:00', hours)).toEqual({
      state: 'closed',
    });
  });

  it("continues Sunday's interval into Monday", () => {
    const hours = [{weekday: 7, opens: '19:00', closes: '04:00'}];

    expect(getStatusAt('2027-05-10T03:45+02:00', hours)).toEqual(
      buildClosingSoon(15),
    );
  });

  it('merges intervals that are adjacent at midnight', () => {
    const hours = [
      {weekday: 1, opens: '09:00', closes: '24:00'},
      {weekday: 2, opens: '00:00', closes: '03:00'},
    ];

    expect(getStatusAt('2027-05-10T23:45+02:00', hours)).toEqual({
      state: 'open',
    });
  });

  it('agrees with a minute-by-minute table of the week', () => {
    const minutesPerWeek = 7 * 1440;
    const weekStartMs = Date.parse('2027-05-10T00:00+02:00');
    const createTimeArbitrary = max =>
      fc.integer({min: 0, max}).map(index => formatTimeOfDay(index * 15));
    const hoursArbitrary = fc.array(
      fc.record({
        weekday: fc.integer({min: 1, max: 7}),
        opens: createTimeArbitrary(95),
        closes: createTimeArbitrary(96),
      }),
      {minLength: 1, maxLength: 20},
    );

    fc.assert(
      fc.property(
        hoursArbitrary,
        fc.nat(minutesPerWeek - 1),
        (hours, minuteOfWeek) => {
          const openMinutes = new Uint8Array(minutesPerWeek);
          for (const {weekday, opens, closes} of hours) {
            const dayStart = (weekday - 1) * 1440;
            const end = parseTimeOfDay(closes) + (closes > opens ? 0 : 1440);
            for (
              let minute = parseTimeOfDay(opens);
              minute < end;
              minute += 1
            ) {
              openMinutes[(dayStart + minute) % minutesPerWeek] = 1;
            }
          }
          const remainingMinutes = Array.from(
            {length: 31},
            (_, offset) =>
              openMinutes[(minuteOfWeek + offset) % minutesPerWeek],
          ).indexOf(0);
          const expectedStatus =
            {'-1': {state: 'open'}, 0: {state: 'closed'}}[remainingMinutes] ??
            buildClosingSoon(remainingMinutes);

          expect(
            getStatusAt(weekStartMs + minuteOfWeek * 60_000, hours),
          ).toEqual(expectedStatus);
        },
      ),
      {numRuns: 2000},
    );
  });
});

describe('time zones', () => {
  it('returns the same status on a device in New York, inside its daylight-saving gap', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const hours = [{weekday: 6, opens: '20:00', closes: '02:45'}];

    expect(getStatusAt('2027-03-14T01:30Z', hours)).toEqual(
      buildClosingSoon(15),
    );
  });

  it.each([
    [
      'clocks skip an hour before closing',
      '2027-03-28T01:45+01:00',
      '03:00',
      buildClosingSoon(15),
    ],
    [
      'clocks skip the closing time',
      '2027-03-28T01:45+01:00',
      '02:30',
      buildClosingSoon(15),
    ],
    [
      'clocks repeat an hour before closing',
      '2027-10-31T02:45+02:00',
      '03:00',
      {state: 'open'},
    ],
    [
      'the repeated hour is about to end',
      '2027-10-31T02:45+01:00',
      '03:00',
      buildClosingSoon(15),
    ],
  ])('counts elapsed minutes when %s', (_, instant, closes, expectedStatus) => {
    expect(
      getStatusAt(instant, [{weekday: 6, opens: '20:00', closes}]),
    ).toEqual(expectedStatus);
  });
});

describe('exceptions', () => {
  const NOON = '2027-05-12T12:00+02:00';
  const closure = {startDate: '2027-05-10', endDate: '2027-05-12', hours: []};

  it('applies an exception on its end date', () => {
    expect(getStatusAt(NOON, WEDNESDAY_HOURS, [closure])).toEqual({
      state: 'closed',
    });
  });

  it('applies the last matching exception', () => {
    const opening = {...closure, hours: WEDNESDAY_HOURS};

    expect(getStatusAt(NOON, [], [closure, opening])).toEqual({state: 'open'});
  });

  it('keeps an interval that began on the day before a closure', () => {
    const hours = [{weekday: 7, opens: '19:00', closes: '04:00'}];

    expect(getStatusAt('2027-05-10T01:00+02:00', hours, [closure])).toEqual({
      state: 'open',
    });
  });

  it('returns unknown after the closure of a place without hours', () => {
    expect(getStatusAt('2027-05-13T12:00+02:00', [], [closure])).toEqual({
      state: 'unknown',
    });
  });
});
