import {pickOfferEndDate} from '../support/offerForm';
import {test} from '../support/test';

test.use({townContent: 'demo'});

test.beforeEach(async ({town, phone}) => {
  await phone.open({businessToken: (await town.signInAsDemoBusiness()).token});
});

test('business portal', async ({town, phone, page, capture}) => {
  await phone.navigate('BusinessPortal');
  await capture('business-portal');
  await page.getByRole('radio', {name: 'Drafts'}).click();
  await capture('business-portal-drafts');

  const staff = await town.signInAsStaff();
  await staff.patch('/offers/coffee-and-cake', {status: 'ended'});
  await staff.patch('/offers/evening-bread', {status: 'ended'});
  await page.getByRole('radio', {name: 'Ended'}).click();
  await capture('business-portal-ended', {height: 1200});
});

test('business portal without offers', async ({town, phone, capture}) => {
  const owner = await town.signInAsDemoBusiness();
  await owner.delete('/offers/sunday-breakfast');
  await phone.navigate('BusinessPortal', {status: 'draft'});
  await capture('business-portal-empty');
});

test('offer editor', async ({phone, page, capture}) => {
  await phone.navigate('OfferEditor', {offerId: 'coffee-and-cake'});
  await capture('business-offer-edit', {height: 1400});
  await phone.goBack();
  await phone.navigate('OfferEditor');
  await capture('business-offer-new');
  await pickOfferEndDate(page, '2027-12-01');
  await page.getByRole('button', {name: 'Publish'}).click();
  await capture('business-offer-errors', {height: 1400});
});

test('own places', async ({phone, capture}) => {
  await phone.navigate('OwnPlaceList');
  await capture('business-places');
  await phone.navigate('OwnPlaceEditor', {placeId: 'cafe-brueckner'});
  await capture('business-place-editor', {height: 1200});
});
