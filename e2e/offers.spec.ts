import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {buildOffer, buildPlace} from '@townbell/domain/testing/builders';
import {MS_PER_MINUTE} from '@townbell/domain/time/durations';

import {expect, test} from './support/test';

async function saveOfferAt(town, distanceM, overrides) {
  const coordinates = offsetCoordinates(town.municipality.center, {
    northM: distanceM,
  });
  const place = await town.saveItem('place', buildPlace(coordinates));
  return town.saveItem(
    'offer',
    buildOffer({...coordinates, placeId: place.id, ...overrides}),
  );
}

test('acceptance check 4: the radius selects the offers, nearest first', async ({
  town,
  phone,
  page,
}) => {
  await saveOfferAt(town, 3000, {title: 'Far offer'});
  await saveOfferAt(town, 1000, {title: 'Near offer'});
  await phone.open({permissions: {location: 'granted'}});
  await page.getByRole('button', {name: 'See all: Offers nearby'}).click();
  const offerCards = page.getByRole('button', {name: /(Near|Far) offer/});
  await expect(offerCards).toHaveText([/Near offer.*1\skm/]);

  // The slider runs from 0.5 to 10 km, so 5 km is at 47% of its track.
  const slider = page.getByRole('slider', {name: 'Search radius'});
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: width * 0.475, y: height / 2}});

  await expect(slider).toHaveAttribute('aria-valuetext', /^5\skm$/);
  await expect(offerCards).toHaveText([
    /Near offer.*1\skm/,
    /Far offer.*3\skm/,
  ]);
});

test('an offer disappears at endsAt on an offline phone', async ({
  town,
  phone,
  page,
}) => {
  await saveOfferAt(town, 100, {
    title: 'Lunch deal',
    endsAt: '2027-05-12T10:02:00.000Z',
  });
  await phone.open({hasFakeTimers: true, permissions: {location: 'granted'}});
  await phone.goOffline();
  await phone.navigate('OffersNearby');
  const offerCard = page.getByRole('button', {name: /Lunch deal/});

  await phone.advanceTime(MS_PER_MINUTE);
  await expect(offerCard).toBeVisible();

  await phone.advanceTime(MS_PER_MINUTE);
  await expect(page.getByText('No offers right now')).toBeVisible();
  await expect(offerCard).toBeHidden();
});

test('the alert waits 6 hours across restarts, and its tap opens the offer', async ({
  town,
  phone,
  page,
}) => {
  const getAlertTitles = async () =>
    (await phone.getNotifications()).map(({title}) => title);
  await saveOfferAt(town, 100, {title: 'Lunch deal'});
  await phone.open({
    permissions: {location: 'granted', notifications: 'granted'},
  });
  await phone.tapNotification('Lunch deal');
  await expect(page.getByRole('heading', {name: 'Lunch deal'})).toBeVisible();
  await saveOfferAt(town, 200, {title: 'Evening deal'});

  await phone.setClock('2027-05-12T15:59:00.000Z');
  await phone.restart();
  await expect(page.getByRole('button', {name: /Evening deal/})).toBeVisible();
  expect(await getAlertTitles()).toEqual([]);

  await phone.setClock('2027-05-12T16:00:00.000Z');
  await phone.restart();
  await expect.poll(getAlertTitles).toEqual(['New nearby: Evening deal']);
});
