import {expect, test} from '../support/test';

test('no tours', async ({phone, capture}) => {
  await phone.open();
  await phone.navigate('TourList');
  await capture('tour-list-empty');
});

test.describe('demo town', () => {
  test.use({townContent: 'demo'});

  test('tours', async ({phone, page, capture}) => {
    const viewer = page.getByTitle('360° panorama').contentFrame();
    await phone.open();
    await phone.navigate('TourList');
    await capture('tour-list');

    await phone.navigate('TourView', {tourId: 'castle'});
    await expect(viewer.getByRole('button', {name: 'Courtyard'})).toBeVisible();
    await capture('tour-view');

    phone.network.fail('/media', {status: 500, code: 'internal_error'});
    await page.getByRole('radio', {name: 'Courtyard'}).click();
    await expect(page.getByText('The panorama did not load')).toBeVisible();
    await capture('tour-view-error');

    await phone.goOffline();
    await capture('tour-view-offline');
    await phone.goBack();
    await capture('tour-list-offline');
  });

  test('loading', async ({phone, capture}) => {
    await phone.open();
    phone.network.stall('/media');
    await phone.navigate('TourView', {tourId: 'old-town'});
    await capture('tour-view-loading');
  });
});
