import type {Page} from '@playwright/test';
import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {buildPlace, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {expect, test} from './support/test';

const WEDNESDAY_HOURS = [{weekday: 3, opens: '08:00', closes: '18:00'}];

function getPoint(northM: number) {
  return offsetCoordinates(TOWN_CENTER, {northM});
}

function getMap(page: Page) {
  return page.getByRole('group', {name: /^Map of /});
}

function getMarker(page: Page, name: string) {
  return getMap(page).getByRole('button', {name, exact: true});
}

test('acceptance check 2: shows markers, address, hours and the last sync time offline', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItem(
    'place',
    buildPlace({
      name: 'Corner café',
      address: 'Marktplatz 4',
      hours: WEDNESDAY_HOURS,
    }),
  );
  await phone.open();
  await phone.goOffline();
  await phone.restart();

  await phone.openTab('Map');
  await expect(
    page
      .getByText('Offline – data from 12 May, 12:00')
      .filter({visible: true})
      .last(),
  ).toBeVisible();
  await getMarker(page, 'Corner café').click();
  await page.getByRole('button', {name: /Corner café.*Open/}).click();

  await expect(page.getByText('Marktplatz 4')).toBeVisible();
  await expect(page.getByText('08:00 – 18:00')).toBeVisible();
});

test('acceptance check 3: reads "Closes in 15 min" at 17:45 and "Closed" at 18:00', async ({
  town,
  phone,
  page,
}) => {
  const place = await town.saveItem(
    'place',
    buildPlace({hours: WEDNESDAY_HOURS}),
  );
  await phone.open({stoppedAt: '2027-05-12T15:45:00Z', hasFakeTimers: true});
  await phone.navigate('PlaceDetail', {placeId: place.id});
  await expect(page.getByText('Closes in 15 min')).toBeVisible();

  await phone.advanceTime(15 * 60_000);

  // The weekdays without hours also read "Closed", so the badge is found through its neighbour.
  const status = page.getByText('Opens 19 May, 08:00').locator('..');
  await expect(status.getByText('Closed', {exact: true})).toBeVisible();
  await expect(page.getByText(/Closes in/)).toHaveCount(0);
});

test('lists the places that are open now, nearest first, offline', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItems('place', [
    buildPlace({name: 'Bakery', hours: WEDNESDAY_HOURS, ...getPoint(400)}),
    buildPlace({name: 'Pharmacy', hours: WEDNESDAY_HOURS, ...getPoint(200)}),
    buildPlace({
      name: 'Bar',
      hours: [{weekday: 3, opens: '19:00', closes: '02:00'}],
      ...getPoint(-200),
    }),
  ]);
  await phone.open({permissions: {location: 'granted'}});
  await phone.goOffline();
  await phone.openTab('Map');
  const rows = page.getByRole('button', {name: /Food & drink/});

  await page.getByRole('button', {name: 'Show as list'}).click();
  await expect(rows.filter({hasText: 'Bar'})).toContainText('Opens 19:00');
  await page.getByRole('checkbox', {name: 'Open now'}).click();

  await expect(rows).toHaveText([/Pharmacy.*200\sm/, /Bakery.*400\sm/]);
});

test('expands a cluster, and then lists the places that share their coordinates', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItems('place', [
    buildPlace({name: 'Dentist'}),
    buildPlace({name: 'Notary'}),
    buildPlace({name: 'Kiosk', ...getPoint(60)}),
  ]);
  await phone.open();
  await phone.openTab('Map');

  await getMarker(page, '3 places').click();
  await expect(getMarker(page, 'Kiosk')).toBeVisible();
  await getMarker(page, '2 places').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Notary/})
    .click();

  await expect(page.getByRole('heading', {name: 'Notary'})).toBeVisible();
});

test('keeps the viewed tiles and all markers after an offline restart, and leaves other areas grey', async ({
  town,
  phone,
  page,
}) => {
  const [, mill] = await town.saveItems('place', [
    buildPlace({name: 'Town hall'}),
    buildPlace({name: 'Mill', ...getPoint(2000)}),
  ]);
  const loadedTiles = getMap(page).locator('img.leaflet-tile-loaded');
  await phone.open();
  await phone.openTab('Map');
  await expect(loadedTiles.first()).toBeVisible();
  await expect(
    getMap(page).locator('img.leaflet-tile:not(.leaflet-tile-loaded)'),
  ).toHaveCount(0);
  const viewedTileCount = await loadedTiles.count();

  await phone.goOffline();
  await phone.restart();
  await phone.openTab('Map');
  await expect(loadedTiles).toHaveCount(viewedTileCount);
  await expect(getMarker(page, 'Town hall')).toBeVisible();

  await phone.openTab('Map', {placeId: mill.id});
  await expect(getMarker(page, 'Mill')).toBeInViewport();
  await expect(loadedTiles).toHaveCount(0);
  await expect(getMap(page)).toHaveCSS(
    'background-color',
    'rgb(234, 234, 234)',
  );
});
