import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {buildPlace, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {expect, test} from '../support/test';

test.use({townContent: 'demo'});

test('map with the location', async ({phone, page, capture}) => {
  await phone.open({
    permissions: {location: 'granted'},
    stoppedAt: '2027-05-12T15:45:00Z',
  });
  await phone.openTab('Map');
  await capture('map');

  await page.getByRole('searchbox').fill('br');
  await expect(
    page.getByRole('button', {name: 'Upper Gate', exact: true}),
  ).toHaveCount(0);
  await capture('map-search');

  await page.getByRole('searchbox').fill('zzz');
  await expect(
    page.getByRole('button', {name: 'Old Bridge', exact: true}),
  ).toHaveCount(0);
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

test('places on the same coordinates', async ({town, phone, page, capture}) => {
  const building = offsetCoordinates(TOWN_CENTER, {northM: -1500});
  const [dentist] = await town.saveItems('place', [
    buildPlace({
      name: 'Dental practice Vogel',
      category: 'business',
      ...building,
    }),
    buildPlace({
      name: 'Youth advice centre',
      category: 'public_facility',
      ...building,
    }),
  ]);
  await phone.open();
  await phone.openTab('Map', {placeId: dentist.id});
  await page
    .getByRole('group', {name: /^Map of /})
    .click({position: {x: 30, y: 300}});
  await page.getByRole('button', {name: '2 places'}).click();

  await capture('map-overlapping-places');
});
