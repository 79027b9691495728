import {SESSION_DURATION_DAYS} from '@townbell/domain/auth/session';
import {MS_PER_DAY} from '@townbell/domain/time/durations';

import {createReport} from '../server/testing/reportRequests';
import {pressButton} from './support/pressButton';
import {signInWithMailedCode} from './support/staffSignIn';
import {expect, test} from './support/test';

test('signs in with the mailed code and stays signed in after a restart', async ({
  town,
  phone,
  page,
}) => {
  const {id} = await town.signInAsStaff();
  await phone.open();
  await phone.navigate('StaffPortal');

  await signInWithMailedCode(page, town, `${id}@town.example`);
  await expect(page.getByRole('heading', {name: 'Staff portal'})).toBeVisible();
  await phone.restart();
  await phone.navigate('StaffPortal');

  await expect(page.getByRole('button', {name: /Report inbox/})).toBeVisible();
});

test('returns to sign-in on a 401 and then saves the typed note', async ({
  town,
  phone,
  page,
}) => {
  const staff = await town.signInAsStaff();
  const report = await createReport(town.createDeviceClient());
  await phone.open({staffToken: staff.token});
  await phone.navigate('StaffReportDetail', {reportId: report.id});
  await pressButton(page, 'Add a note');
  await page
    .getByRole('textbox', {name: 'Internal note'})
    .fill('Ask the electrician.');
  town.clock.advanceBy((SESSION_DURATION_DAYS + 1) * MS_PER_DAY);

  await pressButton(page, 'Save note');
  await expect(page.getByRole('alert')).toContainText('Sign in again');
  await signInWithMailedCode(page, town, `${staff.id}@town.example`);
  await pressButton(page, 'Save note');

  await expect(page.getByRole('listitem').last()).toContainText(
    'Ask the electrician.',
  );
});

test("shows an editor none of a removed account's reports", async ({
  town,
  phone,
  page,
}) => {
  const [staff, colleague, editor] = await Promise.all([
    town.signInAsStaff(),
    town.signInAsStaff(),
    town.signInAsStaff('editor'),
  ]);
  const report = await createReport(town.createDeviceClient());
  await phone.open({staffToken: staff.token});
  await phone.navigate('StaffInbox');
  await expect(page.getByText(report.description)).toBeVisible();
  await colleague.delete(`/staff/accounts/${staff.id}`);
  await page.getByRole('radio', {name: /^All/}).click();

  await signInWithMailedCode(page, town, `${editor.id}@town.example`);

  await expect(
    page.getByText('Your account is not allowed to do this.'),
  ).toBeVisible();
  await expect(page.getByText(report.description)).toHaveCount(0);
});
