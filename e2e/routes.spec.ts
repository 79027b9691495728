import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {buildRoute, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {expect, test} from './support/test';

function getCoordinates(eastM: number, northM: number) {
  return offsetCoordinates(TOWN_CENTER, {eastM, northM});
}

test('acceptance check 12: the marker follows the line, also offline', async ({
  town,
  phone,
  page,
}) => {
  const corners = [
    getCoordinates(0, 0),
    getCoordinates(0, 1000),
    getCoordinates(1000, 1000),
  ];
  await town.saveItem(
    'route',
    buildRoute({
      name: 'River walk',
      lengthKm: 2,
      geometry: corners.map(({lat, lon}) => [lat, lon]),
    }),
  );
  await phone.open({permissions: {location: 'granted'}});
  await phone.goOffline();
  await phone.restart();
  await phone.openTab('Map');
  await page.getByRole('button', {name: 'Routes'}).click();
  await page.getByRole('button', {name: /River walk/}).click();
  await page.getByRole('button', {name: 'Follow my position'}).click();
  const marker = page
    .getByRole('group', {name: 'Map of River walk'})
    .getByRole('img', {name: 'Your position'});
  const steps = [
    {
      position: getCoordinates(15, 400),
      expected: getCoordinates(0, 400),
      remaining: '1.6 km',
    },
    {
      position: getCoordinates(700, 980),
      expected: getCoordinates(700, 1000),
      remaining: '300 m',
    },
  ];

  for (const {position, expected, remaining} of steps) {
    await phone.setPosition(position);

    await expect(
      page.getByText(`On the route · ${remaining} to go`),
    ).toBeVisible();
    expect(Number(await marker.getAttribute('data-lat'))).toBeCloseTo(
      expected.lat,
      5,
    );
    expect(Number(await marker.getAttribute('data-lon'))).toBeCloseTo(
      expected.lon,
      5,
    );
    await expect(marker).toBeInViewport();
  }
});
