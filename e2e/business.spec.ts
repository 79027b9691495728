import {buildOffer, buildPlace} from '@townbell/domain/testing/builders';
import {MS_PER_DAY} from '@townbell/domain/time/durations';

import {renderIllustration} from '../dev/demo/illustrations/renderIllustration';
import {pickOfferEndDate} from './support/offerForm';
import {expect, test} from './support/test';

async function signInWithCode(page, accessCode) {
  await page.getByRole('textbox', {name: 'Access code'}).fill(accessCode);
  await page.getByRole('button', {name: 'Sign in'}).click();
}

/** Creates a business with one place as an operator does, and signs in to its portal. */
async function openPortal(town, phone) {
  const place = await town.saveItem('place', buildPlace({name: 'Café Linde'}));
  const business = JSON.parse(
    await town.runAdminCommand(
      'business',
      'add',
      '--name',
      'Linde',
      '--place',
      place.id,
      '--json',
    ),
  );
  await phone.open();
  await phone.navigate('BusinessPortal');
  await signInWithCode(phone.page, business.accessCode);
  return business;
}

test('acceptance check 5: an offer ending yesterday is refused, and a valid one reaches residents', async ({
  town,
  phone,
  page,
  createPhone,
}) => {
  await openPortal(town, phone);
  const resident = await createPhone();
  await resident.open();
  await page.getByRole('button', {name: 'New offer'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Lunch deal');

  await pickOfferEndDate(page, '2027-05-11');
  await page.getByRole('button', {name: 'Publish'}).click();
  await expect(page.getByText('The end must be after the start')).toBeVisible();

  await pickOfferEndDate(page, '2027-05-20');
  await page.getByRole('button', {name: 'Publish'}).click();
  await expect(
    page.getByRole('button', {name: 'Edit: Lunch deal'}),
  ).toBeVisible();
  await resident.sync();
  await expect(
    resident.page.getByRole('button', {name: /Lunch deal/}),
  ).toBeVisible();
});

test('an image from the gallery is published with the offer', async ({
  town,
  phone,
  page,
}) => {
  const place = await town.saveItem('place', buildPlace());
  const owner = await town.signInAsBusiness([place.id]);
  await phone.open({businessToken: owner.token});
  await phone.navigate('OfferEditor');
  await page.getByRole('textbox', {name: 'Title'}).fill('Lunch deal');
  phone.selectFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderIllustration('pothole'),
  });

  await page.getByRole('button', {name: 'Add photo'}).click();
  await page.getByRole('button', {name: 'Choose from gallery'}).click();
  await expect(
    page.getByRole('button', {name: 'Remove photo 1'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Publish'}).click();

  await expect(page.getByText('Your offer is online')).toBeVisible();
  expect((await owner.get('/offers')).json().items).toMatchObject([
    {title: 'Lunch deal', imageUrl: expect.stringMatching(/^\/media\//)},
  ]);
});

test('an offer taken back to draft leaves the phones', async ({
  town,
  phone,
  page,
  createPhone,
}) => {
  const place = await town.saveItem('place', buildPlace());
  const owner = await town.signInAsBusiness([place.id]);
  await town.saveItem(
    'offer',
    buildOffer({title: 'Lunch deal', placeId: place.id, businessId: owner.id}),
  );
  const resident = await createPhone();
  await resident.open();
  const offerTile = resident.page.getByRole('button', {name: /Lunch deal/});
  await expect(offerTile).toBeVisible();
  await phone.open({businessToken: owner.token});
  await phone.navigate('BusinessPortal');

  await page.getByRole('button', {name: 'Edit: Lunch deal'}).click();
  await page.getByRole('button', {name: 'Back to draft'}).click();

  await expect(page.getByRole('radio', {name: 'Drafts'})).toBeChecked();
  await resident.sync();
  await expect(offerTile).toBeHidden();
});

test('an expired session returns to sign-in and keeps the form', async ({
  town,
  phone,
  page,
}) => {
  const {accessCode} = await openPortal(town, phone);
  await page.getByRole('button', {name: 'New offer'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Summer deal');
  await pickOfferEndDate(page, '2027-07-01');
  town.clock.advanceBy(31 * MS_PER_DAY);

  await page.getByRole('button', {name: 'Publish'}).click();
  await signInWithCode(page, accessCode);

  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
    'Summer deal',
  );
  await page.getByRole('button', {name: 'Publish'}).click();
  await expect(
    page.getByRole('button', {name: 'Edit: Summer deal'}),
  ).toBeVisible();
});

test('an owner changes the phone number that residents see', async ({
  town,
  phone,
  page,
}) => {
  const place = await town.saveItem('place', buildPlace());
  await phone.open({
    businessToken: (await town.signInAsBusiness([place.id])).token,
  });
  await phone.navigate('OwnPlaceEditor', {placeId: place.id});

  await page.getByRole('textbox', {name: 'Phone'}).fill('01234 555 099');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();

  await phone.navigate('PlaceDetail', {placeId: place.id});
  await expect(page.getByRole('link', {name: /01234 555 099/})).toBeVisible();
});
