import {buildEvent} from '@townbell/domain/testing/builders';

import {buildJpeg} from '../server/testing/fakes';
import {fillNewsComposer, NEWS_BODY, NEWS_TITLE} from './support/newsComposer';
import type {Phone} from './support/Phone';
import {pressButton} from './support/pressButton';
import {fillReportForm, sendReport} from './support/reportForm';
import {expect, test} from './support/test';
import type {Town} from './support/Town';

async function turnOnNotifications({page}: Phone) {
  await pressButton(page, 'Turn on notifications');
  await expect(
    page.getByText('Notifications are on', {exact: true}),
  ).toBeVisible();
}

async function publishWithPush({page}: Phone) {
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish and send');
}

async function postNews(town: Town, title: string, topic = 'news') {
  const staff = await town.signInAsStaff();
  await staff.post('/news', {title, body: NEWS_BODY, push: {topic}});
}

function pollTitles(phone: Phone) {
  return expect.poll(async () =>
    (await phone.getNotifications()).map(({title}) => title),
  );
}

test('acceptance check 7: a resolved report sends a push whose tap shows the reply', async ({
  town,
  phone,
  page,
  createPhone,
}) => {
  const reply = 'We replaced the lamp this morning.';
  await phone.open({os: 'android', permissions: {location: 'granted'}});
  await fillReportForm(phone);
  await sendReport(phone);
  await page.getByRole('checkbox', {name: 'Warnings'}).click();
  await page.getByRole('checkbox', {name: 'News'}).click();
  await turnOnNotifications(phone);
  await phone.openTab('Home');
  await phone.lock();

  const staffPhone = await createPhone();
  await staffPhone.open({staffToken: (await town.signInAsStaff()).token});
  await staffPhone.navigate('StaffInbox');
  await pressButton(staffPhone.page, /Street lighting/);
  await pressButton(staffPhone.page, 'Status and reply');
  await staffPhone.page.getByRole('radio', {name: 'Resolved'}).click();
  await staffPhone.page
    .getByRole('textbox', {name: 'Reply to the reporter'})
    .fill(reply);
  await pressButton(staffPhone.page, 'Save and notify');
  await phone.tapNotification('Update on your report');

  await expect(page.getByRole('heading', {name: 'My reports'})).toBeVisible();
  await expect(page.getByRole('button', {name: /Resolved/})).toContainText(
    reply,
  );
});

test('acceptance check 8: published news reaches a locked phone, and a tap opens it', async ({
  town,
  phone,
  page,
  createPhone,
}) => {
  await town.saveItem('event', buildEvent({title: 'Bridge inspection'}));
  await phone.open({os: 'android'});
  await turnOnNotifications(phone);
  await phone.lock();

  const staffPhone = await createPhone();
  await staffPhone.open({
    staffToken: (await town.signInAsStaff('editor')).token,
  });
  await fillNewsComposer(staffPhone);
  staffPhone.selectFiles({
    name: 'bridge.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildJpeg(),
  });
  await pressButton(staffPhone.page, 'Add photo');
  await pressButton(staffPhone.page, 'Choose from gallery');
  await expect(
    staffPhone.page.getByRole('button', {name: 'Remove photo 1'}),
  ).toBeVisible();
  await pressButton(staffPhone.page, /Add a link/);
  await staffPhone.page
    .getByRole('dialog')
    .getByRole('button', {name: /Bridge inspection/})
    .click();
  await publishWithPush(staffPhone);
  await pollTitles(phone).toEqual([NEWS_TITLE]);
  await phone.tapNotification(NEWS_TITLE);

  await expect(page.getByRole('heading', {name: NEWS_TITLE})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Bridge inspection/}),
  ).toBeVisible();
  await phone.goBack();
  await expect(
    page.getByRole('heading', {name: town.municipality.name}),
  ).toBeVisible();
});

test('a locked iPhone gets the message in the background task', async ({
  town,
  phone,
}) => {
  await phone.open({os: 'ios'});
  await turnOnNotifications(phone);
  await phone.lock();

  await postNews(town, NEWS_TITLE);

  await expect(async () => {
    await phone.runBackgroundTask();
    expect(await phone.getNotifications()).toMatchObject([{title: NEWS_TITLE}]);
  }).toPass();
});

test('a phone that was offline gets each message of its topics once', async ({
  town,
  phone,
}) => {
  await phone.open();
  await turnOnNotifications(phone);
  await phone.goOffline();
  await postNews(town, 'While offline');
  await postNews(town, 'Other topic', 'events');

  await phone.goOnline();
  // The tap dismisses the notification, so a repeated message would show again.
  await phone.tapNotification('While offline');
  await phone.restart();
  await postNews(town, 'After the restart');

  await pollTitles(phone).toEqual(['After the restart']);
});

async function dropNextPublishResponse(page) {
  await page.route(
    '**/news',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
}

test('a publish whose response was lost is not published twice', async ({
  town,
  phone,
  page,
}) => {
  const staff = await town.signInAsStaff();
  await phone.open({staffToken: staff.token});
  await turnOnNotifications(phone);
  await fillNewsComposer(phone);
  await dropNextPublishResponse(page);
  await publishWithPush(phone);
  await pollTitles(phone).toEqual([NEWS_TITLE]);

  await publishWithPush(phone);

  await expect(page.getByText('Published', {exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: NEWS_TITLE})).toHaveCount(1);
  await postNews(town, 'Next item');
  await pollTitles(phone).toEqual([NEWS_TITLE, 'Next item']);
});

test('push that is switched on after a lost response is sent with the corrected title', async ({
  town,
  phone,
  page,
}) => {
  await phone.open({staffToken: (await town.signInAsStaff()).token});
  await turnOnNotifications(phone);
  await fillNewsComposer(phone);
  const pushSwitch = page.getByRole('switch', {
    name: 'Send a push notification',
  });
  await pushSwitch.click();
  await dropNextPublishResponse(page);
  await page.getByRole('button', {name: 'Publish'}).click();
  await expect(page.getByText(/^No connection/)).toBeVisible();

  await page.getByRole('textbox', {name: 'Title'}).fill('Corrected title');
  await pushSwitch.click();
  await publishWithPush(phone);

  await pollTitles(phone).toEqual(['Corrected title']);
});
