import {buildPlace} from '@townbell/domain/testing/builders';

import {
  buildGpx,
  buildTrack,
} from '../server/modules/imports/testing/importFiles';
import {
  addScenes,
  fillEventForm,
  fillPlaceForm,
  fillTextField,
  saveEditor,
  selectTextFile,
  waitForPanorama,
} from './support/editorForms';
import {pressButton} from './support/pressButton';
import {addReportPhotos} from './support/reportForm';
import {expect, test} from './support/test';

test.beforeEach(async ({town, phone}) => {
  await phone.open({staffToken: (await town.signInAsStaff('editor')).token});
});

test('a resident receives a new place with its photo and hours', async ({
  phone,
  page,
  createPhone,
}) => {
  await phone.navigate('StaffPlaceList');
  await pressButton(page, 'Add place');
  await fillPlaceForm(phone, 'Mill café');
  await addReportPhotos(phone, ['cupAndCake']);
  await pressButton(page, /^Monday/);
  await pressButton(page, 'Add hours');
  await pressButton(page, 'Mon–Fri');
  await saveEditor(phone);
  await expect(page.getByRole('button', {name: /Mill café/})).toBeVisible();

  const resident = await createPhone();
  await resident.open();
  await resident.openTab('Map');
  await pressButton(resident.page, /Mill café/);
  await pressButton(resident.page, /Mill café.*Food & drink.*Open/);

  await expect(resident.page.getByText(/09:00\s?–\s?17:00/)).toHaveCount(5);
  await expect(
    resident.page.getByRole('button', {name: 'Open photo 1 of 1'}),
  ).toBeVisible();
});

test('a resident receives each date of a new weekly event', async ({
  phone,
  page,
  createPhone,
}) => {
  await phone.navigate('EventEditor');
  await fillEventForm(phone, 'Choir evening');
  await pressButton(page, 'Repeat: Does not repeat');
  await page.getByRole('radio', {name: 'Every Thursday'}).click();
  await pressButton(page, /^Repeat until/);
  await page.getByRole('dialog').locator('input').fill('2027-05-27');
  await pressButton(page, 'Done');
  await saveEditor(phone);

  const resident = await createPhone();
  await resident.open();
  await resident.openTab('Events');

  await expect(
    resident.page.getByRole('button', {name: /Choir evening/}),
  ).toHaveCount(3);
});

test('a resident receives a route made from a GPX file', async ({
  phone,
  page,
  createPhone,
}) => {
  await phone.navigate('RouteEditor');
  selectTextFile(
    phone,
    'ridge.gpx',
    buildGpx(
      buildTrack([
        {northM: 0, elevationM: 400},
        {northM: 1500, elevationM: 480},
      ]),
    ),
  );
  await pressButton(page, /Choose a GPX file/);
  await expect(page.getByRole('group', {name: 'Map of the track'})).toBeVisible(
    {timeout: 30_000},
  );
  await page.getByRole('radio', {name: 'Hiking'}).click();
  await saveEditor(phone);

  const resident = await createPhone();
  await resident.open();
  await resident.navigate('RouteList');

  await expect(
    resident.page.getByRole('button', {name: /Ridge walk.*1\.5\skm/}),
  ).toBeVisible();
});

test('a resident receives a tour with a hotspot that was placed by a tap', async ({
  phone,
  page,
  createPhone,
}) => {
  await phone.navigate('TourEditor');
  await fillTextField(page, 'Name', 'Old town');
  await addScenes(phone, ['marketSquarePanorama', 'riversidePanorama']);
  await fillTextField(page, 'Title of scene 1', 'Square');
  await fillTextField(page, 'Title of scene 2', 'River');
  await pressButton(page, 'Hotspots of Square (0)');
  const editorFrame = await waitForPanorama(page, 'Square');
  await editorFrame.locator('body').click();
  await pressButton(page, 'Keep hotspot');
  await pressButton(page, 'Done');
  await saveEditor(phone);

  const resident = await createPhone();
  await resident.open();
  await resident.navigate('TourList');
  await pressButton(resident.page, /Old town/);

  await expect(
    resident.page
      .locator('iframe')
      .contentFrame()
      .getByRole('button', {name: 'River'}),
  ).toBeVisible({timeout: 30_000});
});

test('an edit conflict is explained and keeps the changes of both editors', async ({
  town,
  phone,
  page,
}) => {
  const place = await town.saveItem('place', buildPlace());
  const colleague = await town.signInAsStaff();
  await phone.navigate('PlaceEditor', {placeId: place.id});
  await fillTextField(page, 'Address', 'Mühlweg 2');
  await colleague.patch(`/places/${place.id}`, {phone: '01234 555'});

  await pressButton(page, 'Save');
  await expect(
    page.getByText(/Changed while you were editing: Phone/),
  ).toBeVisible();
  await pressButton(page, 'Save my changes');
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  await phone.waitUntilIdle();
  await phone.navigate('PlaceDetail', {placeId: place.id});

  await expect(page.getByText('Mühlweg 2')).toBeVisible();
  await expect(page.getByText('01234 555')).toBeVisible();
});

test('an import changes nothing until its preview is confirmed', async ({
  town,
  phone,
  page,
}) => {
  await phone.navigate('StaffPlaceList');
  await page.getByRole('button', {name: 'Import from a file'}).first().click();
  selectTextFile(
    phone,
    'wells.csv',
    'Objekt;Breite;Länge\nOld well;48,4;9,2\nLost well;;\n',
  );
  await pressButton(page, /Choose a file/);
  await pressButton(page, /^Category/);
  await page.getByRole('radio', {name: 'Sights'}).click();
  await pressButton(page, 'Show preview');
  await expect(page.getByText(/No column holds the name/)).toBeVisible({
    timeout: 30_000,
  });
  await pressButton(page, /^Name:/);
  await page.getByRole('radio', {name: 'Objekt'}).click();

  await pressButton(page, 'Show preview');
  await expect(page.getByText('The entry has no coordinates.')).toBeVisible({
    timeout: 30_000,
  });
  const staff = await town.signInAsStaff();
  expect((await staff.get('/places')).json()).toMatchObject({items: []});
  await pressButton(page, 'Import now');
  await expect(page.getByText('Import finished')).toBeVisible({
    timeout: 30_000,
  });
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', {name: /Old well/})).toBeVisible();
});
