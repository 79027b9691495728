import {expect, it} from 'vitest';

import {buildOffer, TEST_NOW} from '../testing/builders';
import {getOfferPhase} from './offerPhase';

it.each([
  ['draft', {status: 'draft'}],
  ['ended', {status: 'ended'}],
  ['scheduled', {startsAt: '2027-05-12T10:00:00.001Z'}],
  ['current', {startsAt: TEST_NOW.toISOString()}],
  ['ended', {endsAt: TEST_NOW.toISOString()}],
])('returns %s for %j', (expectedPhase, overrides) => {
  expect(getOfferPhase(buildOffer(overrides), TEST_NOW)).toBe(expectedPhase);
});
