import {test} from '../support/test';

test.use({townContent: 'demo'});

test('place detail', async ({phone, page, capture}) => {
  await phone.open({
    permissions: {location: 'granted'},
    stoppedAt: '2027-05-12T15:45:00Z',
  });

  await phone.navigate('PlaceDetail', {placeId: 'cafe-brueckner'});
  await capture('place', {height: 1500});

  await page.getByRole('button', {name: 'Open photo 1 of 3'}).click();
  await capture('place-photo-viewer');
  await page.getByRole('button', {name: 'Close', exact: true}).click();

  await phone.navigate('PlaceDetail', {placeId: 'castle'});
  await capture('place-special-hours', {height: 1800});

  await phone.navigate('PlaceDetail', {placeId: 'boat-hire'});
  await capture('place-closed', {height: 1500});

  await phone.navigate('PlaceDetail', {placeId: 'upper-gate'});
  await capture('place-without-details');

  await phone.navigate('PlaceDetail', {placeId: 'community-centre'});
  await capture('place-long-name');

  await phone.goOffline();
  await phone.navigate('PlaceDetail', {placeId: 'library'});
  await capture('place-offline');
});
