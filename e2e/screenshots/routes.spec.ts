import {buildRoute} from '@townbell/domain/testing/builders';

import {createDemoContent} from '../../dev/demo/content/createDemoContent';
import {test} from '../support/test';

test('routes without elevations or location', async ({
  town,
  phone,
  page,
  capture,
}) => {
  await phone.open({permissions: {location: 'blocked'}});
  await phone.navigate('RouteList');
  await capture('route-list-empty');

  const name =
    'Long-distance trail from the old town through the upper valley to the border stone';
  await town.saveItem('route', buildRoute({name}));
  await phone.sync();
  await page.getByRole('button', {name}).click();
  await page.getByRole('button', {name: 'Follow my position'}).click();
  await capture('route-detail-location-denied');
});

test.describe('demo town', () => {
  test.use({townContent: 'demo'});

  test('routes', async ({phone, page, capture}) => {
    const routes = createDemoContent({
      now: new Date(),
      getImageUrl: name => `/media/${name}`,
    }).route;
    const {geometry} = routes.find(route => route.id === 'castle-loop')!;
    const [lat, lon] = geometry[Math.floor(geometry.length * 0.4)];
    await phone.open();
    await phone.navigate('RouteList');
    await capture('route-list');

    await phone.navigate('RouteDetail', {routeId: 'castle-loop'});
    await capture('route-detail');

    await phone.setPosition({lat, lon});
    await phone.setPermission('location', 'granted');
    await capture('route-detail-on-route');

    await page.getByRole('button', {name: 'Follow my position'}).click();
    await capture('route-detail-following');

    await phone.setPosition({lat: lat + 0.001, lon: lon + 0.001});
    await capture('route-detail-off-route');

    await phone.goBack();
    await phone.goOffline();
    await phone.navigate('RouteDetail', {routeId: 'valley-ride'});
    await capture('route-detail-offline');
  });
});
