import {buildPlace} from '@townbell/domain/testing/builders';

import {pressButton} from './support/pressButton';
import {expect, test} from './support/test';

test('creates a business whose access code signs in', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItem(
    'place',
    buildPlace({name: 'Corner bakery', address: 'Mill Lane 2'}),
  );
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await phone.navigate('StaffBusinessList');
  await pressButton(page, 'Add business');
  await page
    .getByRole('textbox', {name: 'Business name'})
    .fill('Miller & Sons');
  await pressButton(page, /^Places/);
  await pressButton(page, /Corner bakery/);
  await pressButton(page, 'Create and show code');
  const accessCode = await page.getByText(/^\w{4}(-\w{4}){3}$/).innerText();
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', {name: /Miller & Sons/})).toContainText(
    'Mill Lane 2',
  );

  await phone.openTab('More');
  await phone.navigate('BusinessPortal');
  await page.getByRole('textbox', {name: 'Access code'}).fill(accessCode);
  await pressButton(page, 'Sign in');

  await expect(
    page.getByText('Miller & Sons').filter({visible: true}),
  ).toBeVisible();
});

test('adds and removes an editor', async ({town, phone, page}) => {
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await phone.navigate('StaffAccountList');

  await pressButton(page, 'Add account');
  await page.getByRole('textbox', {name: 'Name'}).fill('Press office');
  await page
    .getByRole('textbox', {name: 'Work e-mail address'})
    .fill('press@town.example');
  await pressButton(page, 'Add account');
  await expect(page.getByText('press@town.example')).toBeVisible();

  await pressButton(page, 'Remove Press office');
  await pressButton(page, 'Remove');
  await expect(page.getByText('press@town.example')).toHaveCount(0);
});
