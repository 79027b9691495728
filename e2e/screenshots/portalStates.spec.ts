import {buildOffer, buildPlace} from '@townbell/domain/testing/builders';

import {fillTextField, selectTextFile} from '../support/editorForms';
import {pressButton} from '../support/pressButton';
import {expect, test} from '../support/test';

const LONG_NAME =
  'Landwirtschaftsgenossenschaft Oberlindenbrück-Mühlenvorstadt eG, Hofladen';

test('sign-in with a wrong code', async ({phone, page, capture}) => {
  await phone.open();
  await phone.navigate('BusinessPortal');
  await fillTextField(page, 'Access code', 'AAAA-AAAA-AAAA-AAAA');
  await pressButton(page, 'Sign in');
  await capture('business-sign-in-error');
});

test('long names in the business portal', async ({
  town,
  phone,
  page,
  capture,
}) => {
  const place = await town.saveItem('place', buildPlace({name: LONG_NAME}));
  const owner = await town.signInAsBusiness([place.id]);
  await town.saveItem(
    'offer',
    buildOffer({
      title: 'Frühlingsgemüsekiste mit Spargel, Erdbeeren und Bauernbrot',
      discountLabel: 'Zweite Kiste gratis!',
      placeId: place.id,
      businessId: owner.id,
    }),
  );
  await phone.open({businessToken: owner.token});
  await phone.navigate('BusinessPortal');
  await capture('business-portal-long-text');
  await pressButton(page, /^Edit: /);
  await capture('business-offer-long-text');
  await phone.navigate('OwnPlaceEditor', {placeId: place.id});
  await capture('business-place-long-text');
});

test('business without a place, then offline', async ({
  town,
  phone,
  capture,
}) => {
  await phone.open({businessToken: (await town.signInAsBusiness([])).token});
  await phone.navigate('OfferEditor');
  await capture('business-no-places');
  await phone.goOffline();
  await phone.navigate('BusinessPortal');
  await capture('business-portal-offline');
});

test.describe('staff', () => {
  test.beforeEach(async ({town, phone}) => {
    await phone.open({staffToken: (await town.signInAsStaff()).token});
  });

  test('loading and failed requests', async ({phone, page, capture}) => {
    await phone.network.stall('/staff/reports');
    await phone.navigate('StaffInbox');
    await capture('staff-inbox-loading');
    await phone.network.stall('/places');
    await phone.navigate('PlaceEditor', {placeId: 'library'});
    await capture('place-editor-loading');
    await phone.network.fail('/events');
    await phone.navigate('StaffEventList');
    await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
    await capture('staff-events-error');
  });

  test('empty lists', async ({phone, capture}) => {
    await phone.navigate('StaffPlaceList');
    await capture('staff-places-empty');
    await phone.navigate('StaffNewsList');
    await capture('staff-news-empty');
    await phone.navigate('StaffBusinessList');
    await capture('staff-businesses-empty');
  });

  test('failed save', async ({phone, page, capture}) => {
    await phone.navigate('BusinessEditor');
    await fillTextField(page, 'Business name', LONG_NAME);
    await phone.goOffline();
    await pressButton(page, 'Create and show code');
    await capture('staff-business-save-failed');
  });

  test('import progress', async ({phone, page, capture}) => {
    const progress = {
      phase: 'saving',
      completedCount: 12_500,
      totalCount: 31_200,
    };
    await page.route('**/imports/*', route =>
      route.fulfill({
        headers: {'access-control-allow-origin': '*'},
        json: {
          id: route.request().url().split('/').at(-1),
          state: {status: 'running', progress},
        },
      }),
    );
    await phone.navigate('StaffImport');
    selectTextFile(phone, 'places.csv', 'name,lat,lon\nOld well,48.4,9.2\n');
    await pressButton(page, /Choose a file/);
    await pressButton(page, 'Show preview');
    await expect(page.getByText('12,500 of 31,200')).toBeVisible();
    await capture('import-progress');
  });
});
