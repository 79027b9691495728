import type {Page} from '@playwright/test';
import {DAILY_REPORT_LIMIT} from '@townbell/domain/reports/reportInput';
import {inboxPageSchema} from '@townbell/domain/reports/staffReport';
import {MS_PER_DAY} from '@townbell/domain/time/durations';

import {createReport} from '../server/testing/reportRequests';
import {pressButton} from './support/pressButton';
import {
  addReportPhotos,
  fillReportForm,
  REPORT_DESCRIPTION,
  sendReport,
} from './support/reportForm';
import {expect, test} from './support/test';
import type {Town} from './support/Town';

async function fetchInbox(town: Town) {
  const staff = await town.signInAsStaff();
  return inboxPageSchema.parse((await staff.get('/staff/reports')).json())
    .items;
}

function getReportCards(page: Page, status: string) {
  return page
    .getByRole('button')
    .filter({has: page.getByText(status, {exact: true})});
}

test('acceptance check 6: an offline report with two photos is queued, and submitted on reconnection', async ({
  town,
  phone,
  page,
}) => {
  await phone.open();
  await phone.goOffline();
  await fillReportForm(phone);
  await addReportPhotos(phone, ['streetLamp', 'pothole']);

  await sendReport(phone);
  await expect(getReportCards(page, 'Queued')).toContainText(
    REPORT_DESCRIPTION,
  );
  await phone.goOnline();

  await expect(getReportCards(page, 'Submitted')).toContainText(
    'No. 2027-0001',
  );
  expect(await fetchInbox(town)).toMatchObject([
    {
      description: REPORT_DESCRIPTION,
      photoUrls: [expect.any(String), expect.any(String)],
    },
  ]);
});

test('acceptance check 11: the sixth report of a day stays a draft, which can be sent the next day', async ({
  town,
  phone,
  page,
}) => {
  await phone.open();
  for (let sentCount = 0; sentCount <= DAILY_REPORT_LIMIT; sentCount += 1) {
    await fillReportForm(phone);
    await sendReport(phone);
  }

  await expect(getReportCards(page, 'Draft')).toContainText(
    'Daily limit reached',
  );
  expect(await fetchInbox(town)).toHaveLength(5);

  town.clock.advanceBy(MS_PER_DAY);
  await getReportCards(page, 'Draft').click();
  await pressButton(page, 'Send again');
  await expect(getReportCards(page, 'Submitted')).toHaveCount(6);
});

// A restart of the browser phone revokes each temporary file, as emptying the cache directory does.
test('a queued report and its photo survive a restart and an emptied cache directory', async ({
  town,
  phone,
}) => {
  await phone.open();
  await phone.goOffline();
  await fillReportForm(phone);
  await addReportPhotos(phone, ['streetLamp']);
  await sendReport(phone);

  await phone.restart();
  await phone.goOnline();

  await expect
    .poll(() => fetchInbox(town))
    .toMatchObject([{photoUrls: [expect.any(String)]}]);
});

test('Send scrolls to a missing location', async ({phone, page}) => {
  await phone.open();
  await phone.openTab('Report');
  await page.getByRole('radio', {name: 'Waste'}).click();
  await page
    .getByRole('textbox', {name: 'Description'})
    .fill(REPORT_DESCRIPTION);

  await pressButton(page, 'Send report');

  await expect(
    page.getByText('Use your location or set the pin'),
  ).toBeInViewport();
});

test('a double tap on Send stores one report', async ({town, phone, page}) => {
  await phone.open();
  await fillReportForm(phone);

  await page.getByRole('button', {name: 'Send report'}).dblclick();

  await expect(getReportCards(page, 'Submitted')).toHaveCount(1);
  expect(await fetchInbox(town)).toHaveLength(1);
});

test('"This is the same problem" follows the status of a nearby report in place of a duplicate', async ({
  town,
  phone,
  page,
}) => {
  const report = await createReport(
    town.createDeviceClient(),
    town.municipality.center,
  );
  await phone.open();
  await fillReportForm(phone);

  await pressButton(page, 'This is the same problem');
  await pressButton(page, 'Follow report');
  await expect(getReportCards(page, 'Submitted')).toContainText('Following');
  expect(await fetchInbox(town)).toMatchObject([{affectedCount: 2}]);

  const staff = await town.signInAsStaff();
  await staff.patch(`/reports/${report.id}`, {
    status: 'resolved',
    staffReply: 'We replaced the bulb.',
  });
  await phone.sync();
  await getReportCards(page, 'Resolved').click();
  await expect(
    page.getByRole('heading', {name: 'Approximate location'}),
  ).toBeVisible();
  await expect(page.getByText('We replaced the bulb.')).toHaveCount(0);
  await expect(page.getByText(report.description)).toHaveCount(0);
});
