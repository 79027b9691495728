import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {inboxPageSchema} from '@townbell/domain/reports/staffReport';
import {MS_PER_DAY} from '@townbell/domain/time/durations';

import {pressButton} from '../support/pressButton';
import {
  addReportPhotos,
  fillReportForm,
  sendReport,
} from '../support/reportForm';
import {expect, test} from '../support/test';

test.use({townContent: 'demo'});

test('report form', async ({phone, page, capture}) => {
  await phone.open();
  await phone.openTab('Report');
  await capture('report-form-empty');
  await pressButton(page, 'Send report');
  await capture('report-form-errors', {height: 1400});

  await fillReportForm(phone);
  await addReportPhotos(phone, ['streetLamp']);
  await page.getByRole('radio', {name: 'Damage'}).scrollIntoViewIfNeeded();
  await capture('report-form-filled');
  await page.getByRole('radio', {name: 'Road or path'}).click();
  await expect(page.getByText('Already reported nearby')).toBeVisible();
  await capture('report-form-nearby', {height: 1600});

  await pressButton(page, 'This is the same problem');
  await pressButton(page, 'Follow report');
  await pressButton(page, /Following/);
  await capture('my-report-subscription');
});

test('pin picker', async ({town, phone, page, capture}) => {
  await phone.open({permissions: {location: 'blocked'}});
  await phone.openTab('Report');
  await pressButton(page, 'Use my location');
  await capture('report-form-location-denied', {height: 1400});
  await pressButton(page, 'Set pin on map');
  await capture('pin-picker-empty');
  await page.getByRole('searchbox', {name: 'Search for a place'}).fill('ca');
  await capture('pin-picker-search');
  await pressButton(page, /Café Brückner/);
  await pressButton(page, 'Move pin 10 metres north');
  await pressButton(page, 'Show satellite view');
  await capture('pin-picker-satellite');

  await phone.setPermission('location', 'granted');
  await phone.setPosition(
    offsetCoordinates(town.municipality.center, {northM: 20_000}),
  );
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Use my location'})
    .click();
  await capture('pin-picker-outside');
});

test('my reports', async ({town, phone, page, capture}) => {
  await phone.open();
  await phone.navigate('MyReports');
  await capture('my-reports-empty');

  await fillReportForm(phone);
  await addReportPhotos(phone, ['streetLamp', 'brokenBench']);
  await page
    .getByRole('textbox', {name: 'E-mail'})
    .fill('resident@example.org');
  await sendReport(phone);
  const staff = await town.signInAsStaff();
  const [report] = inboxPageSchema.parse(
    (await staff.get('/staff/reports')).json(),
  ).items;
  town.clock.advanceBy(MS_PER_DAY);
  await staff.patch(`/reports/${report.id}`, {status: 'in_progress'});
  town.clock.advanceBy(2 * MS_PER_DAY);
  await staff.patch(`/reports/${report.id}`, {
    status: 'resolved',
    staffReply: 'We replaced the lamp this morning. Thank you for telling us.',
  });
  await phone.setClock(town.clock.getNow());

  await phone.goOffline();
  await fillReportForm(phone, {
    category: 'Waste',
    description: 'Bags dumped beside the glass containers.',
  });
  await sendReport(phone);
  await phone.restart();
  await phone.navigate('MyReports');
  await capture('my-reports-offline');
  await pressButton(page, /Resolved/);
  await capture('my-report-detail', {height: 1300});
  await phone.goBack();

  await phone.network.drop('/reports');
  await phone.goOnline();
  await pressButton(page, /Queued/);
  await capture('my-report-queued');
  await phone.goBack();

  await phone.network.fail('/reports', {
    status: 429,
    code: 'daily_limit_reached',
  });
  await phone.sync();
  await capture('my-reports-draft');
  await pressButton(page, /Draft/);
  await capture('report-draft-editor');
});
