import {TEST_LOGINS} from '../../dev/demo/testLogins';
import {pressButton} from '../support/pressButton';
import {signInWithMailedCode} from '../support/staffSignIn';
import {expect, test} from '../support/test';

test.describe('demo town', () => {
  test.use({townContent: 'demo'});

  test('sign-in and portal', async ({town, phone, page, capture}) => {
    await phone.open();
    await phone.navigate('BusinessPortal');
    await capture('business-sign-in');
    await phone.goBack();
    await phone.navigate('StaffPortal');
    await capture('staff-sign-in');
    await signInWithMailedCode(page, town, TEST_LOGINS.staffEmail);
    await expect(page.getByText('3 new')).toBeVisible();
    await capture('staff-portal');

    await phone.network.fail('/staff/reports', {
      status: 401,
      code: 'unauthorized',
    });
    await phone.navigate('StaffInbox');
    await capture('staff-session-expired');
    await page
      .getByRole('textbox', {name: 'Work e-mail address'})
      .fill(TEST_LOGINS.staffEmail);
    await pressButton(page, 'Send code');
    await capture('staff-sign-in-code');
  });

  test('inbox and report', async ({town, phone, page, capture}) => {
    await phone.open({staffToken: (await town.signInAsStaff()).token});
    await phone.navigate('StaffInbox');
    await capture('staff-inbox');
    await pressButton(page, 'Show on the map');
    await page
      .getByRole('button', {name: /· In progress$/})
      .first()
      .click();
    await capture('staff-inbox-map');

    await pressButton(page, /No\. 2027/);
    await capture('staff-report', {height: 1700});
    await pressButton(page, /Erase personal data/);
    await capture('staff-report-erasure');
    await pressButton(page, 'Close');
    await pressButton(page, 'Status and reply');
    await capture('staff-report-reply');
    await phone.goBack();
    await pressButton(page, 'Add a note');
    await capture('staff-report-note');
    await phone.goBack();
    await pressButton(page, /Forward by e-mail/);
    await capture('staff-report-forward');
  });

  test('administration', async ({town, phone, page, capture}) => {
    await phone.open({staffToken: (await town.signInAsStaff()).token});
    await phone.navigate('StaffBusinessList');
    await capture('staff-businesses');
    await phone.navigate('BusinessEditor', {businessId: 'brueckner'});
    await capture('staff-business-editor');
    await pressButton(page, /Issue a new access code/);
    await pressButton(page, 'Replace code');
    await capture('staff-access-code');
    await phone.navigate('StaffOfferList');
    await capture('staff-offers');
    await phone.navigate('StaffAccountList');
    await capture('staff-accounts');
    await phone.navigate('StaffAccountEditor');
    await capture('staff-account-editor');
  });
});

test('empty and offline inbox', async ({town, phone, page, capture}) => {
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await phone.navigate('StaffInbox');
  await capture('staff-inbox-empty');
  await phone.goOffline();
  await pressButton(page, 'Show all reports');
  await capture('staff-inbox-offline');
});
