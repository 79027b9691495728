import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';

import {expect, test} from '../support/test';

test.use({townContent: 'demo'});

test('AR view', async ({phone, page, capture}) => {
  await phone.open({headingDeg: 38});
  await phone.navigate('ArView');
  await capture('ar-camera-request');

  await phone.setPermission('camera', 'blocked');
  await capture('ar-camera-denied');

  await phone.setPermission('camera', 'granted');
  await phone.setPermission('location', 'blocked');
  await capture('ar-location-denied');

  await phone.setPermission('location', 'granted');
  await capture('ar-turn-hint');

  await phone.setPosition(offsetCoordinates(TOWN_CENTER, {northM: -250}));
  await phone.setHeading(352);
  await expect(page.locator('input[readonly]')).toHaveValue('N 356°');
  await capture('ar-view');

  await page.getByRole('button', {name: /places within/}).click();
  await capture('ar-list');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();

  await phone.setHeading(38, -55);
  await capture('ar-pointing-down');

  await phone.setHeading(38, 0);
  await phone.setPosition(offsetCoordinates(TOWN_CENTER, {northM: 9000}));
  await capture('ar-no-places');
});

test('AR view without a compass', async ({phone, capture}) => {
  await phone.open({hasCompass: false, permissions: {location: 'granted'}});
  await phone.navigate('ArView');
  await capture('ar-no-compass');
});

test('AR view without a position', async ({phone, capture}) => {
  await phone.open({
    position: null,
    permissions: {camera: 'granted', location: 'granted'},
  });
  await phone.navigate('ArView');
  await capture('ar-no-position');
});
