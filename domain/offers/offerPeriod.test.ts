import fc from 'fast-check';
import {expect, it} from 'vitest';

import {createOfferInputSchema, isOfferCurrent} from '../content/offer';
import {buildOffer} from '../testing/builders';
import {
  getDefaultOfferPeriod,
  getLastOfferDate,
  getOfferEnd,
} from './offerPeriod';

const TIME_ZONE = 'Europe/Berlin';

it('ends a one-day offer on the town date of its start', () => {
  expect(getOfferEnd('2027-05-11T22:30:00.000Z', 1, TIME_ZONE)).toBe(
    '2027-05-12T21:59:00.000Z',
  );
});

it('ends at 23:59 town time across a daylight-saving transition', () => {
  expect(getOfferEnd('2027-03-25T09:00:00.000Z', 7, TIME_ZONE)).toBe(
    '2027-03-31T21:59:00.000Z',
  );
});

it('returns a default period that is valid and current at any time', () => {
  const nowArbitrary = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(nowArbitrary, now => {
      const offer = buildOffer(getDefaultOfferPeriod(now, TIME_ZONE));

      expect(
        createOfferInputSchema(now).safeParse(offer).error,
      ).toBeUndefined();
      expect(isOfferCurrent(offer, now)).toBe(true);
    }),
  );
});

it('counts an end at midnight toward the day before', () => {
  expect(getLastOfferDate('2027-05-18T22:00:00.000Z', TIME_ZONE)).toBe(
    '2027-05-18',
  );
});
