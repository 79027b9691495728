import {offsetCoordinates} from '@townbell/domain/geo/coordinates';

import {test} from '../support/test';

test.use({townContent: 'demo'});

test('offers nearby', async ({town, phone, capture}) => {
  await phone.open({permissions: {location: 'granted'}});
  await capture('offers-strip');
  await phone.navigate('OffersNearby');
  await capture('offers-nearby');
  await phone.setPosition(
    offsetCoordinates(town.municipality.center, {northM: 7000}),
  );
  await capture('offers-nearby-none-in-radius');
  await phone.setPermission('location', 'blocked');
  await capture('offers-nearby-location-denied');
});

test('offer detail', async ({phone, capture}) => {
  await phone.open({permissions: {location: 'granted'}});
  await phone.navigate('OfferDetail', {offerId: 'coffee-and-cake'});
  await capture('offer-detail');
  await phone.goBack();
  await phone.navigate('OfferDetail', {offerId: 'castle-supper'});
  await capture('offer-detail-without-image');
  await phone.goBack();
  await phone.navigate('OfferDetail', {offerId: 'evening-bread'});
  await capture('offer-detail-scheduled');
  await phone.goBack();
  await phone.navigate('OfferDetail', {offerId: 'deleted-offer'});
  await capture('offer-detail-unavailable');
});

test.describe('town without content', () => {
  test.use({townContent: 'empty'});

  test('no offers', async ({phone, capture}) => {
    await phone.open({permissions: {location: 'granted'}});
    await phone.navigate('OffersNearby');
    await capture('offers-nearby-empty');
  });
});
