import fc from 'fast-check';
import {expect, it} from 'vitest';

import {getDistanceM, offsetCoordinates} from '../geo/coordinates';
import {buildOffer, TEST_NOW, TOWN_CENTER} from '../testing/builders';
import {getNearbyOffers} from './nearbyOffers';

function buildOfferAt(northM, overrides = {}) {
  return buildOffer({
    ...offsetCoordinates(TOWN_CENTER, {northM}),
    ...overrides,
  });
}

function getNearbyIds(offers, criteria = {}) {
  return getNearbyOffers(offers, {
    now: TEST_NOW,
    position: TOWN_CENTER,
    radiusKm: 2,
    ...criteria,
  }).map(({offer}) => offer.id);
}

it('includes an offer exactly at the radius', () => {
  const offer = buildOfferAt(2000);

  expect(
    getNearbyIds([offer], {radiusKm: getDistanceM(TOWN_CENTER, offer) / 1000}),
  ).toEqual([offer.id]);
});

it.each([
  ['a draft', {status: 'draft'}],
  ['an ended offer', {status: 'ended'}],
  ['an offer before startsAt', {startsAt: '2027-05-12T10:01:00.000Z'}],
  ['an offer at endsAt', {endsAt: TEST_NOW.toISOString()}],
])('excludes %s', (_description, overrides) => {
  expect(getNearbyIds([buildOffer(overrides)])).toEqual([]);
});

it('returns all current offers without a position, the earliest end first', () => {
  const laterOffer = buildOfferAt(0, {endsAt: '2027-05-20T10:00:00.000Z'});
  const earlierOffer = buildOfferAt(50_000, {
    endsAt: '2027-05-13T10:00:00.000Z',
  });

  const nearbyOffers = getNearbyOffers([laterOffer, earlierOffer], {
    now: TEST_NOW,
    position: null,
    radiusKm: 2,
  });

  expect(nearbyOffers).toEqual([
    {offer: earlierOffer, distanceM: null},
    {offer: laterOffer, distanceM: null},
  ]);
});

it('returns exactly the offers within the radius, nearest first', () => {
  const distancesArbitrary = fc.uniqueArray(
    fc.integer({min: 0, max: 120}).map(step => step * 100 + 50),
  );
  const radiusArbitrary = fc.integer({min: 1, max: 20}).map(step => step / 2);

  fc.assert(
    fc.property(distancesArbitrary, radiusArbitrary, (distancesM, radiusKm) => {
      const offers = distancesM.map(distanceM =>
        buildOfferAt(distanceM, {id: String(distanceM)}),
      );
      const expectedDistancesM = distancesM
        .filter(distanceM => distanceM <= radiusKm * 1000)
        .sort((first, second) => first - second);

      expect(getNearbyIds(offers, {radiusKm})).toEqual(
        expectedDistancesM.map(String),
      );
    }),
  );
});
