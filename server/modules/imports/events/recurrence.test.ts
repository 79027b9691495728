import {getTownTime} from '@townbell/domain/time/townTime';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  buildCalendar,
  buildParseContext,
  buildVEvent,
} from '../testing/importFiles';
import {parseEvents} from './parseEvents';

const THREE_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=3';
const SECOND_OCCURRENCE = 'RECURRENCE-ID:20270527T170000Z';

function parseComponents(...components: string[]) {
  return parseEvents(
    Buffer.from(buildCalendar(...components)),
    undefined,
    buildParseContext(),
  );
}

function listStarts(...components: string[]) {
  return parseComponents(...components).entries.map(({input}) =>
    getTownTime(input.startsAt, 'Europe/Berlin'),
  );
}

function listDates(...components: string[]) {
  return listStarts(...components).map(({date}) => date);
}

describe('recurrences', () => {
  it('expands an endless rule from now for 12 months', () => {
    const dates = listDates(
      buildVEvent('DTSTART:20100107T190000', 'RRULE:FREQ=WEEKLY'),
    );

    expect([dates[0], dates.at(-1), dates.length]).toEqual([
      '2027-05-13',
      '2028-05-11',
      53,
    ]);
  });

  it('includes the occurrence at UNTIL', () => {
    expect(
      listDates(buildVEvent('RRULE:FREQ=DAILY;UNTIL=20270521T170000Z')),
    ).toEqual(['2027-05-20', '2027-05-21']);
  });

  it('skips the months that lack the day of a monthly rule', () => {
    expect(
      listDates(
        buildVEvent('DTSTART:20270531T190000', 'RRULE:FREQ=MONTHLY;COUNT=3'),
      ),
    ).toEqual(['2027-05-31', '2027-07-31', '2027-08-31']);
  });

  it.each([
    'EXDATE;TZID=Europe/Berlin:20270527T190000',
    'EXDATE:20270527T170000Z',
    'EXDATE;VALUE=DATE:20270527',
  ])('omits %s', line => {
    expect(listDates(buildVEvent(THREE_WEEKS, line))).toEqual([
      '2027-05-20',
      '2027-06-03',
    ]);
  });

  it('adds an RDATE', () => {
    expect(listDates(buildVEvent('RDATE:20270701T170000Z'))).toEqual([
      '2027-05-20',
      '2027-07-01',
    ]);
  });

  it('moves an occurrence and keeps its id', () => {
    const {entries} = parseComponents(
      buildVEvent(SECOND_OCCURRENCE, 'DTSTART:20270528T100000Z'),
      buildVEvent(THREE_WEEKS),
    );

    expect(entries).toMatchObject([
      {},
      {
        id: parseComponents(buildVEvent(THREE_WEEKS)).entries[1]?.id,
        input: {startsAt: '2027-05-28T10:00:00.000Z'},
      },
      {},
    ]);
  });

  it('cancels one occurrence', () => {
    const {entries} = parseComponents(
      buildVEvent(THREE_WEEKS),
      buildVEvent(
        SECOND_OCCURRENCE,
        'DTSTART:20270527T170000Z',
        'STATUS:CANCELLED',
      ),
    );

    expect(entries.map(({input}) => input.isCancelled)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('moves an all-day occurrence that Exchange names by its midnight', () => {
    const dates = listDates(
      buildVEvent('DTSTART;VALUE=DATE:20270520', 'RRULE:FREQ=WEEKLY;COUNT=2'),
      buildVEvent(
        'RECURRENCE-ID;TZID=GMT Standard Time:20270527T000000',
        'DTSTART;VALUE=DATE:20270528',
      ),
    );

    expect(dates).toEqual(['2027-05-20', '2027-05-28']);
  });

  it.each([
    'FREQ=SECONDLY',
    'FREQ=MINUTELY;COUNT=999999999',
    'FREQ=DAILY;BYHOUR=1,2,3,4,5,6',
  ])('refuses %s', rule => {
    expect(
      parseComponents(buildVEvent(`RRULE:${rule}`)).skippedRows,
    ).toMatchObject([{code: 'recurrence_unsupported'}]);
  });

  it('refuses a calendar whose occurrences hold too much text', () => {
    const events = Array.from({length: 15}, (_, index) =>
      buildVEvent(
        `UID:${index}`,
        'RRULE:FREQ=DAILY',
        `DESCRIPTION:${'x'.repeat(10_000)}`,
      ),
    );

    expect(() => parseComponents(...events)).toThrow('too much time or memory');
  });

  it('ends a rule that never matches', () => {
    expect(
      listDates(buildVEvent('RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')),
    ).toEqual(['2027-05-20']);
  });

  it('keeps the wall-clock time across daylight saving', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY'),
        fc.integer({min: 3, max: 9}),
        fc.integer({min: 10, max: 23}),
        (frequency, interval, hour) => {
          const starts = listStarts(
            buildVEvent(
              `DTSTART;TZID=Europe/Berlin:20270520T${hour}3000`,
              `RRULE:FREQ=${frequency};INTERVAL=${interval}`,
            ),
          );

          expect(new Set(starts.map(({time}) => time))).toEqual(
            new Set([`${hour}:30`]),
          );
        },
      ),
      {numRuns: 30},
    );
  });
});
