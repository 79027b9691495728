import {buildPlace} from '@townbell/domain/testing/builders';

import {expect, test} from './support/test';

test('launches on the Home tab', async ({phone, page}) => {
  await phone.open();

  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});

test('follows a change of the phone’s language', async ({phone, page}) => {
  await phone.open();

  await phone.updateSettings({languageTag: 'de-DE'});

  await expect(page.getByRole('tab', {name: 'Karte'})).toBeVisible();
});

test('keeps synced content across an offline restart', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItem('place', buildPlace({name: 'Library'}));
  await phone.open();

  await phone.goOffline();
  await phone.restart();

  const placeNames = await page.evaluate(() =>
    window.phone.platform.database.values('select name from places'),
  );
  expect(placeNames).toEqual([['Library']]);
});
