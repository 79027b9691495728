import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getTownInstant, getTownTime} from './townTime';

const timeZoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
);
const instantArbitrary = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2035-01-01'),
  noInvalidDate: true,
});

describe('getTownTime', () => {
  it('agrees with uncached Intl formatting', () => {
    fc.assert(
      fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
        const {date, time} = getTownTime(instant, timeZone);

        expect(`${date} ${time}`).toBe(
          instant.toLocaleString('sv-SE', {timeZone}).slice(0, 16),
        );
      }),
    );
  });
});

describe('getTownInstant', () => {
  it('inverts getTownTime', () => {
    fc.assert(
      fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
        const townTime = getTownTime(instant, timeZone);

        expect(
          getTownTime(getTownInstant(townTime, timeZone), timeZone),
        ).toEqual(townTime);
      }),
    );
  });

  it.each([
    [
      'a repeated time to its first occurrence',
      '2027-10-31',
      '02:30',
      '2027-10-31T00:30Z',
    ],
    [
      'a skipped time with the offset before the gap',
      '2027-03-28',
      '02:30',
      '2027-03-28T01:30Z',
    ],
    [
      '24:00 to the following midnight',
      '2027-03-28',
      '24:00',
      '2027-03-28T22:00Z',
    ],
  ])('resolves %s', (_, date, time, expectedInstant) => {
    expect(getTownInstant({date, time}, 'Europe/Berlin')).toEqual(
      new Date(expectedInstant),
    );
  });
});
