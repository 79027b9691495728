import {
  addScenes,
  fillEventForm,
  fillPlaceForm,
  fillTextField,
  saveEditor,
} from './support/editorForms';
import type {Phone} from './support/Phone';
import {pressButton} from './support/pressButton';
import {signInWithMailedCode} from './support/staffSignIn';
import {expect, test} from './support/test';

const STAFF_EMAIL = 'clerk@town.example';

/** Goes from the portal's menu through a list to its editor, saves the filled form and returns to the menu. */
async function createContent(
  phone: Phone,
  labels: {menu: RegExp; add: string},
  fillForm: () => Promise<void>,
) {
  await pressButton(phone.page, labels.menu);
  await pressButton(phone.page, labels.add);
  await fillForm();
  await saveEditor(phone);
  await phone.goBack();
}

async function createBusiness({page}: Phone): Promise<string> {
  await pressButton(page, /Businesses/);
  await pressButton(page, 'Add business');
  await fillTextField(page, 'Business name', 'Miller & Sons');
  await pressButton(page, /^Places/);
  await pressButton(page, /Mill café/);
  await pressButton(page, 'Create and show code');
  return page.getByText(/^\w{4}(-\w{4}){3}$/).innerText();
}

async function publishOffer(owner: Phone, accessCode: string) {
  const {page} = owner;
  await owner.open();
  await owner.navigate('BusinessPortal');
  await fillTextField(page, 'Access code', accessCode);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'New offer');
  await fillTextField(page, 'Title', 'Lunch deal');
  await pressButton(page, 'Publish');
  await expect(page.getByText('Your offer is online')).toBeVisible();
}

test('a town hall fills an empty database, and a resident sees all of it', async ({
  town,
  phone,
  page,
  createPhone,
}) => {
  test.slow();
  await town.runAdminCommand(
    'staff',
    'add',
    '--email',
    STAFF_EMAIL,
    '--name',
    'Clerk',
    '--role',
    'staff',
  );
  await phone.open();
  await phone.navigate('StaffPortal');
  await signInWithMailedCode(page, town, STAFF_EMAIL);

  await createContent(
    phone,
    {menu: /360° tours/, add: 'Add tour'},
    async () => {
      await fillTextField(page, 'Name', 'Inside the mill');
      await addScenes(phone, ['riversidePanorama']);
    },
  );
  await createContent(phone, {menu: /Places/, add: 'Add place'}, async () => {
    await fillPlaceForm(phone, 'Mill café');
    await pressButton(page, '360° tour: No tour');
    await page.getByRole('radio', {name: 'Inside the mill'}).click();
  });
  await createContent(phone, {menu: /Events/, add: 'Add event'}, async () => {
    await fillEventForm(phone, 'Choir evening');
    await pressButton(page, 'Venue: Choose a place');
    await pressButton(page, /Mill café/);
  });
  await publishOffer(await createPhone(), await createBusiness(phone));

  const resident = await createPhone();
  await resident.open();
  await resident.openTab('Events');
  await pressButton(resident.page, /Choir evening/);
  await resident.page
    .getByRole('link', {name: /Mill café/})
    .or(resident.page.getByRole('button', {name: /Mill café/}))
    .click();
  await expect(
    resident.page.getByRole('heading', {name: 'Mill café'}),
  ).toBeVisible();
  await expect(
    resident.page.getByRole('button', {name: /Lunch deal/}),
  ).toBeVisible();
  await pressButton(resident.page, /360° tour/);
  await expect(
    resident.page.locator('iframe').contentFrame().locator('canvas'),
  ).toBeVisible({timeout: 30_000});
});
