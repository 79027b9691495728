import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {TEST_NOW, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {createTestServices} from '../../testing/testPlatform';
import {getNearestOfferListings} from './offerQueries';
import {buildOfferAt, CAFE} from './testing/offerFixtures';

async function getNearestTitle(offers, position) {
  const {platform} = await createTestServices({
    content: {places: [CAFE], offers},
  });
  const [offer] = getNearestOfferListings(platform.database, {
    now: TEST_NOW,
    position,
    limit: 1,
  });
  return offer.title;
}

it('compares distances in metres, not in degrees', async () => {
  const offers = [
    buildOfferAt(1000, {title: 'North'}),
    buildOfferAt(0, {
      title: 'East',
      ...offsetCoordinates(TOWN_CENTER, {eastM: 900}),
    }),
  ];

  expect(await getNearestTitle(offers, TOWN_CENTER)).toBe('East');
});

it('skips a nearer offer that has ended', async () => {
  const offers = [
    buildOfferAt(100, {title: 'Ended', endsAt: TEST_NOW.toISOString()}),
    buildOfferAt(200, {title: 'Current'}),
  ];

  expect(await getNearestTitle(offers, TOWN_CENTER)).toBe('Current');
});

it('selects the offer that ends first when there is no position', async () => {
  const offers = [
    buildOfferAt(100, {title: 'Later', endsAt: '2027-05-15T10:00:00.000Z'}),
    buildOfferAt(200, {title: 'Sooner', endsAt: '2027-05-14T10:00:00.000Z'}),
  ];

  expect(await getNearestTitle(offers, null)).toBe('Sooner');
});
