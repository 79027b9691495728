import {test} from '../support/test';

test.use({townContent: 'demo'});

test('map with the location', async ({phone, page, capture}) => {
  await phone.open({
    permissions: {location: 'granted'},
    stoppedAt: '2027-05-12T15:45:00Z',
  });
  await phone.openTab('Map');
  await capture('map');

  await page.getByRole('searchbox').fill('b');
  await capture('map-search');

  await page.getByRole('searchbox').fill('zzz');
  await capture('map-no-match');

  await phone.openTab('Map', {placeId: 'cafe-brueckner'});
  await capture('map-place-card');

  await page.getByRole('button', {name: 'Show satellite view'}).click();
  await capture('map-satellite');

  await page.getByRole('button', {name: 'Show as list'}).click();
  await capture('map-list');
});

test('map without the location or a connection', async ({
  phone,
  page,
  capture,
}) => {
  await phone.open({permissions: {location: 'blocked'}});
  await phone.goOffline();
  await phone.openTab('Map');
  await capture('map-offline');

  await page.getByRole('button', {name: 'Show as list'}).click();
  await capture('map-list-no-location');

  await page.getByRole('searchbox').fill('zzz');
  await capture('map-list-no-match');
});
