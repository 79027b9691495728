import {buildJpeg} from '../server/testing/fakes';
import {createReport} from '../server/testing/reportRequests';
import {pressButton} from './support/pressButton';
import {fillReportForm, sendReport} from './support/reportForm';
import {expect, test} from './support/test';

const REPLY = 'We replaced the lamp this morning.';
const NOTE = 'The third failure this year.';

test('acceptance check 7: the reporter sees the status and the reply, but no note', async ({
  town,
  phone,
  page,
  createPhone,
}) => {
  const reporterPhone = await createPhone();
  await reporterPhone.open({permissions: {location: 'granted'}});
  await fillReportForm(reporterPhone);
  await sendReport(reporterPhone);
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await phone.navigate('StaffPortal');
  await pressButton(page, /Report inbox/);
  await pressButton(page, /Street lighting/);

  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', {name: 'Internal note'}).fill(NOTE);
  await pressButton(page, 'Save note');
  await expect(page.getByRole('listitem').last()).toContainText(NOTE);
  await pressButton(page, 'Status and reply');
  await page.getByRole('radio', {name: 'Resolved'}).click();
  await page.getByRole('textbox', {name: 'Reply to the reporter'}).fill(REPLY);
  await pressButton(page, 'Save and notify');
  await expect(page.getByRole('listitem').last()).toContainText(REPLY);
  await reporterPhone.sync();

  const reportCard = reporterPhone.page.getByRole('button', {name: /Resolved/});
  await expect(reportCard).toContainText(REPLY);
  await reportCard.click();
  await expect(reporterPhone.page.getByRole('listitem').last()).toContainText(
    REPLY,
  );
  await expect(reporterPhone.page.getByText(NOTE)).toHaveCount(0);
});

test('finds a report by text, and a closed one by reference number', async ({
  town,
  phone,
  page,
}) => {
  const staff = await town.signInAsStaff();
  const device = town.createDeviceClient();
  const closedReport = await createReport(device, {category: 'waste'});
  await createReport(device, {
    category: 'damage',
    description: 'The bench at the Mühlweg is broken.',
  });
  await staff.patch(`/reports/${closedReport.id}`, {status: 'resolved'});
  await phone.open({staffToken: staff.token});
  await phone.navigate('StaffInbox');
  const reportCards = page.getByRole('button', {name: /No\. 2027/});

  await page.getByRole('searchbox').fill(closedReport.referenceNumber);
  await expect(reportCards).toHaveText([/Waste/]);

  await page.getByRole('searchbox').fill('muhlweg');
  await expect(reportCards).toHaveText([/Damage/]);
});

test('opens a report with its private photo from the inbox map', async ({
  town,
  phone,
  page,
}) => {
  const device = town.createDeviceClient();
  const report = await createReport(device, {lat: 48.402}, [await buildJpeg()]);
  await createReport(device, {category: 'waste'});
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await phone.navigate('StaffInbox');

  await pressButton(page, 'Show on the map');
  await pressButton(page, `${report.referenceNumber} · Street lighting · New`);
  await pressButton(page, /No\. 2027/);

  await expect(
    page.getByRole('heading', {name: `No. ${report.referenceNumber}`}),
  ).toBeVisible();
  const photo = page
    .getByRole('button', {name: 'Open photo 1 of 1'})
    .locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('counts the reporter and each subscriber as affected', async ({
  town,
  phone,
  page,
}) => {
  const report = await createReport(town.createDeviceClient());
  await town.createDeviceClient().post(`/reports/${report.id}/subscription`);
  await phone.open({staffToken: (await town.signInAsStaff()).token});

  await phone.navigate('StaffInbox');

  await expect(page.getByText('2 people affected')).toBeVisible();
});

test('forwards a report with its photo, then erases the personal data', async ({
  town,
  phone,
  page,
}) => {
  const report = await createReport(
    town.createDeviceClient(),
    {contactEmail: 'resident@mail.example'},
    [await buildJpeg()],
  );
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await phone.navigate('StaffReportDetail', {reportId: report.id});

  await pressButton(page, /Forward by e-mail/);
  await page
    .getByRole('textbox', {name: /^Recipient/})
    .fill('yard@town.example');
  await pressButton(page, 'Forward');
  const mail = await town.mailbox.waitForMessage(({recipients}) =>
    recipients.includes('yard@town.example'),
  );
  expect(mail.attachments).toHaveLength(1);

  await pressButton(page, /Erase personal data/);
  await pressButton(page, /From this report/);
  await pressButton(page, 'Erase');
  await expect(page.getByText('Personal data erased on 12 May')).toBeVisible();
  await expect(page.getByRole('button', {name: /Open photo/})).toHaveCount(0);
});
