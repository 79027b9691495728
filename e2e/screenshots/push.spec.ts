import {renderIllustration} from '../../dev/demo/illustrations/renderIllustration';
import {fillNewsComposer} from '../support/newsComposer';
import {pressButton} from '../support/pressButton';
import {fillReportForm, sendReport} from '../support/reportForm';
import {expect, test} from '../support/test';

test.use({townContent: 'demo'});

test('notification settings on iOS', async ({phone, page, capture}) => {
  await phone.open();
  await capture('notifications-offer');
  await phone.navigate('NotificationSettings');
  await capture('notifications-off');
  await phone.network.drop('/devices');
  await pressButton(page, 'Turn on notifications');
  await expect(page.getByText('Notifications are unavailable')).toBeVisible();
  await capture('notifications-unavailable');
  await phone.network.restore();
  await phone.sync();
  await capture('notifications-ios');
  await phone.setPermission('notifications', 'blocked');
  await capture('notifications-denied');
});

test('notification settings on Android', async ({phone, page, capture}) => {
  await phone.open({os: 'android'});
  await phone.navigate('NotificationSettings');
  await pressButton(page, 'Turn on notifications');
  await capture('notifications-android');
  await phone.goOffline();
  await page.getByRole('switch', {name: 'Events'}).click();
  await capture('notifications-choice-not-sent');
});

test('notification offer after a first report', async ({phone, capture}) => {
  await phone.open({permissions: {location: 'granted'}});
  await fillReportForm(phone, {category: 'Waste'});
  await sendReport(phone);
  await capture('notifications-offer-report');
});

test('staff news list', async ({town, phone, page, capture}) => {
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await phone.navigate('StaffNewsList');
  await capture('staff-news-list');
  await phone.navigate('NewsEditor', {newsId: 'high-water'});
  await capture('news-editor-edit', {height: 1300});
  await phone.goBack();
  await pressButton(page, 'Write news');
  await pressButton(page, 'Publish');
  await capture('news-editor-errors');
});

test('news composer', async ({town, phone, page, capture}) => {
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await fillNewsComposer(phone);
  phone.selectFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderIllustration('pothole'),
  });
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Choose from gallery');
  await page.getByRole('switch', {name: 'Show as a warning'}).click();
  await pressButton(page, /Add a link/);
  await page.getByRole('dialog').getByRole('searchbox').fill('castle');
  await capture('news-editor-link-picker');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Castle/})
    .first()
    .click();
  await capture('news-editor', {height: 1300});
  await pressButton(page, 'Preview');
  await capture('news-editor-preview');
  await pressButton(page, 'Close');
  await pressButton(page, 'Publish');
  await capture('news-editor-confirmation');
});
