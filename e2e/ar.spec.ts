import type {Locator} from '@playwright/test';
import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {buildPlace, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {expect, test} from './support/test';

const VIEW_CENTER_X = 195;

test.use({municipalityOverrides: {magneticDeclinationDeg: 0}});

async function getOffsetFromCenter(label: Locator): Promise<number> {
  const {x, width} = (await label.boundingBox())!;
  return x + width / 2 - VIEW_CENTER_X;
}

test('acceptance check 10: explains a denied camera, and the map still works', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItem('place', buildPlace({name: 'Library'}));
  await phone.open({permissions: {camera: 'blocked'}});
  await phone.openTab('Map');

  await page.getByRole('button', {name: 'AR view'}).click();

  await expect(
    page.getByRole('heading', {name: 'AR view needs your camera'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Open settings'}).click();
  expect((await phone.getState()).settingsOpenCount).toBe(1);

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: 'Library'}).click();
  await expect(
    page.getByRole('button', {name: /Library.*Hours unknown/}),
  ).toBeVisible();
});

test('moves a label across north and opens its place', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItem(
    'place',
    buildPlace({
      name: 'Library',
      ...offsetCoordinates(TOWN_CENTER, {northM: 200}),
    }),
  );
  await phone.open({
    headingDeg: 358,
    permissions: {camera: 'granted', location: 'granted'},
  });
  await phone.navigate('ArView');
  const label = page.getByTestId(/^ArLabel-/);
  // 0.75 × 844 points × tan 2°
  await expect.poll(() => getOffsetFromCenter(label)).toBeCloseTo(22, 0);

  await phone.setHeading(2);

  await expect.poll(() => getOffsetFromCenter(label)).toBeCloseTo(-22, 0);
  await expect(page.locator('input[readonly]')).toHaveValue('N 2°');
  await label.getByText('200 m').click();
  await expect(page.getByRole('heading', {name: 'Library'})).toBeVisible();
});
