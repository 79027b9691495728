import type {Page} from '@playwright/test';
import {buildPlace} from '@townbell/domain/testing/builders';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';

import {expect, test} from './support/test';

function getStoredPlaceNames(page: Page) {
  return page.evaluate(() =>
    window.phone.platform.database.values('select name from places').flat(),
  );
}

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

  expect(await getStoredPlaceNames(page)).toEqual(['Library']);
});

test('syncs again after six hours in the foreground', async ({phone}) => {
  await phone.open({hasFakeTimers: true});
  phone.network.requestLog.length = 0;

  await phone.advanceTime(6 * MS_PER_HOUR);

  expect(phone.network.requestLog).toContain('GET /sync');
});

test('stores a change that arrives after the first sync', async ({
  town,
  phone,
  page,
}) => {
  const place = await town.saveItem('place', buildPlace({name: 'Library'}));
  await phone.open();
  await town.saveItem('place', {...place, name: 'Town library'});

  await phone.sync();

  expect(await getStoredPlaceNames(page)).toEqual(['Town library']);
});

test('selects a tab through the navigator', async ({phone, page}) => {
  await phone.open();

  await phone.openTab('Events');

  await expect(
    page.getByRole('tab', {name: 'Events', selected: true}),
  ).toBeVisible();
});
