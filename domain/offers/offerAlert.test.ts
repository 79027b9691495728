import {expect, it} from 'vitest';

import {TEST_NOW} from '../testing/builders';
import {MS_PER_DAY, MS_PER_HOUR} from '../time/durations';
import {addSeenOffers, isOfferAlertDue} from './offerAlert';

const NOW_MS = TEST_NOW.getTime();

it.each([
  [true, 'no earlier alert', null],
  [false, 'an alert just under 6 hours ago', NOW_MS - 6 * MS_PER_HOUR + 1],
  [true, 'an alert 6 hours ago', NOW_MS - 6 * MS_PER_HOUR],
  [
    true,
    'an alert under a clock that was a year ahead',
    NOW_MS + 365 * MS_PER_DAY,
  ],
])('returns %s for %s', (isDue, _description, lastAlertAtMs) => {
  expect(isOfferAlertDue(lastAlertAtMs, TEST_NOW)).toBe(isDue);
});

it('drops seen offers after 90 days', () => {
  const seenOffers = {
    kept: NOW_MS - 90 * MS_PER_DAY,
    dropped: NOW_MS - 91 * MS_PER_DAY,
  };

  expect(addSeenOffers(seenOffers, ['added'], TEST_NOW)).toEqual({
    kept: seenOffers.kept,
    added: NOW_MS,
  });
});
