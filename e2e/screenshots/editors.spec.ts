import {
  fillEventForm,
  fillTextField,
  selectTextFile,
  waitForPanorama,
} from '../support/editorForms';
import {pressButton} from '../support/pressButton';
import {expect, test} from '../support/test';

const PLACES_CSV =
  'Objekt;Art;Breite;Länge;Öffnungszeiten\nOld well;sight;48,401;9,201;\nTown farm shop;retail;48,402;9,203;mornings\nLost spring;sight;;;\nLake kiosk;gastronomy;47,1;9,2;\n';

test.use({townContent: 'demo'});

test.beforeEach(async ({town, phone}) => {
  await phone.open({staffToken: (await town.signInAsStaff()).token});
});

test('content lists', async ({phone, page, capture}) => {
  await phone.navigate('StaffEventList');
  await capture('staff-events');
  await phone.navigate('StaffRouteList');
  await capture('staff-routes');
  await phone.navigate('StaffTourList');
  await capture('staff-tours');
  await phone.navigate('StaffPlaceList');
  await capture('staff-places');
  await page.getByRole('searchbox').fill('zoo');
  await expect(page.getByText('Nothing found for “zoo”')).toBeVisible();
  await capture('staff-places-no-match');
  await phone.goOffline();
  await phone.navigate('PlaceEditor', {placeId: 'library'});
  await capture('place-editor-offline');
});

test('place editor', async ({town, phone, page, capture}) => {
  await phone.navigate('PlaceEditor');
  await pressButton(page, 'Save');
  await capture('place-editor-invalid');
  await phone.goBack();
  await phone.navigate('PlaceEditor', {placeId: 'library'});
  await pressButton(page, /^Tuesday/);
  await pressButton(page, 'Add holiday or closure');
  await capture('place-editor', {height: 3000});
  await (
    await town.signInAsStaff()
  ).patch('/places/library', {phone: '01234 555'});
  await fillTextField(page, 'Phone', '01234 777');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('place-editor-conflict');
});

test('place photos', async ({phone, capture}) => {
  await phone.navigate('PlaceEditor', {placeId: 'castle'});
  await capture('place-editor-photos', {height: 1200});
});

test('event editor', async ({phone, page, capture}) => {
  await phone.navigate('EventEditor', {eventId: 'farmers-market-2'});
  await pressButton(page, 'Delete');
  await capture('event-editor-delete-series');
  await pressButton(page, 'Close');
  await phone.goBack();
  await phone.navigate('EventEditor');
  await capture('event-editor-new');
  await fillEventForm(phone, 'Choir evening');
  await pressButton(page, /^Repeat:/);
  await page
    .getByRole('radio', {name: 'Monthly on the second Thursday'})
    .click();
  await pressButton(page, 'Venue: Choose a place');
  await capture('place-picker');
  await pressButton(page, /^Bücherei/);
  await capture('event-editor', {height: 1400});
});

test('route and tour editors', async ({phone, page, capture}) => {
  await phone.navigate('RouteEditor');
  await capture('route-editor-new');
  await phone.goBack();
  await phone.navigate('RouteEditor', {routeId: 'castle-loop'});
  await capture('route-editor');
  await phone.navigate('TourEditor', {tourId: 'old-town'});
  await capture('tour-editor', {height: 1600});
  await page
    .getByRole('button', {name: /^Hotspots of/})
    .first()
    .click();
  await waitForPanorama(page, 'Market square');
  await capture('tour-editor-hotspots');
  await page.getByRole('button', {name: /To /}).first().click();
  await capture('tour-editor-hotspot');
});

test('import', async ({phone, page, capture}) => {
  await phone.navigate('StaffImport');
  await capture('import-start');
  selectTextFile(phone, 'places.csv', PLACES_CSV);
  await pressButton(page, /Choose a file/);
  await pressButton(page, 'Show preview');
  await expect(page.getByText('Nothing was imported')).toBeVisible({
    timeout: 30_000,
  });
  await capture('import-columns', {height: 1400});
  await pressButton(page, /^Name:/);
  await page.getByRole('radio', {name: 'Objekt'}).click();
  await pressButton(page, 'Show preview');
  await expect(page.getByRole('button', {name: 'Import now'})).toBeVisible({
    timeout: 30_000,
  });
  await capture('import-preview');
  await pressButton(page, 'Import now');
  await expect(page.getByText('Import finished')).toBeVisible({
    timeout: 30_000,
  });
  await capture('import-finished');
});
