import {buildEvent, buildPlace} from '@townbell/domain/testing/builders';

import {devices} from '../server/modules/devices/schema';
import {reportPhotos, reports} from '../server/modules/reports/schema';
import type {Phone} from './support/Phone';
import {pressButton} from './support/pressButton';
import {
  addReportPhotos,
  fillReportForm,
  sendReport,
} from './support/reportForm';
import {expect, test} from './support/test';
import {completeTownMap, SMALL_BOUNDING_BOX} from './support/townMap';

async function openFromMore(phone: Phone, name: string | RegExp) {
  await phone.openTab('More');
  await pressButton(phone.page, name);
  await phone.waitUntilIdle();
}

async function setReminder(phone: Phone, eventId: string) {
  await phone.navigate('EventDetail', {eventId});
  await pressButton(phone.page, /^Reminder/);
  await phone.page.getByRole('radio', {name: '1 hour before'}).click();
  await phone.waitUntilIdle();
}

function pollReminderTimes(phone: Phone) {
  return expect.poll(async () =>
    (await phone.getState()).notifications.scheduled.map(({displayAt}) =>
      displayAt.toISOString(),
    ),
  );
}

test('saved items and a reminder work offline, also after a restart', async ({
  town,
  phone,
  page,
}) => {
  const place = await town.saveItem('place', buildPlace({name: 'Library'}));
  const event = await town.saveItem('event', buildEvent());
  await phone.open();
  await phone.goOffline();
  await phone.navigate('PlaceDetail', {placeId: place.id});
  await pressButton(page, 'Save');
  await setReminder(phone, event.id);

  await phone.restart();
  await openFromMore(phone, 'Saved');
  await expect(page.getByRole('button', {name: /Library/})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Evening concert.*Reminder set/}),
  ).toBeVisible();

  await phone.lock();
  await phone.setClock('2027-05-12T17:00:00.000Z');
  await phone.tapNotification('Evening concert');
  await expect(
    page.getByRole('heading', {name: 'Evening concert'}),
  ).toBeVisible();
});

test('a background sync moves the reminder of a changed event and removes that of a deleted one', async ({
  town,
  phone,
}) => {
  const event = await town.saveItem('event', buildEvent());
  await phone.open();
  await setReminder(phone, event.id);
  await phone.lock();

  await town.saveItem('event', {
    ...event,
    startsAt: '2027-05-12T19:00:00.000Z',
  });
  await phone.runBackgroundTask();
  await pollReminderTimes(phone).toEqual(['2027-05-12T18:00:00.000Z']);

  await town.deleteItem('event', event.id);
  await phone.runBackgroundTask();
  await pollReminderTimes(phone).toEqual([]);
});

test.describe('small town', () => {
  test.use({municipalityOverrides: {boundingBox: SMALL_BOUNDING_BOX}});

  test('a resumed town map shows offline after a restart', async ({
    phone,
    page,
  }) => {
    await phone.open();
    await openFromMore(phone, 'Offline data');
    await phone.network.drop('/tiles/standard/15');
    await pressButton(page, 'Download town map');
    await expect(page.getByText(/^Part of the map/)).toBeVisible({
      timeout: 60_000,
    });
    await phone.network.restore();
    await phone.restart();
    await openFromMore(phone, 'Offline data');
    await completeTownMap(phone, 'Resume download');

    await phone.goOffline();
    await phone.restart();
    await phone.openTab('Map');

    await expect(
      page.locator('img.leaflet-tile-loaded[src^="blob:"]').first(),
    ).toBeVisible();
  });
});

test('the website keeps its own pages in the app and opens other origins outside', async ({
  phone,
  page,
}) => {
  const website = page.getByTitle('Website of Lindenbrück').contentFrame();
  await phone.open();
  await openFromMore(phone, /^Website/);

  await website.getByRole('link', {name: 'Tips for visitors'}).click();
  await website.getByRole('link', {name: /Regional Rail/}).click();
  await expect
    .poll(async () => (await phone.getState()).openedUrls)
    .toEqual(['https://regional-rail.example/timetable']);

  await pressButton(page, 'Back');
  await website.getByRole('link', {name: 'Collection days'}).click();
  await pressButton(page, 'Close website');
  await expect(page.getByRole('heading', {name: 'More'})).toBeVisible();
});

test('the website shows an offline notice until the connection returns', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.goOffline();
  await openFromMore(phone, /^Website/);
  await expect(
    page.getByRole('heading', {name: 'You are offline'}),
  ).toBeVisible();

  await phone.goOnline();

  const website = page.getByTitle('Website of Lindenbrück').contentFrame();
  await expect(
    website.getByRole('link', {name: 'Collection days'}),
  ).toBeVisible();
});

test('Delete my data removes contact details, photos and the push registration from the server', async ({
  town,
  phone,
  page,
}) => {
  const {database} = town.server.context;
  const readServerData = async () => ({
    contacts: await database
      .select({name: reports.contactName, email: reports.contactEmail})
      .from(reports),
    photoCount: await database.$count(reportPhotos),
    deviceCount: await database.$count(devices),
  });
  await phone.open({permissions: {location: 'granted'}});
  await fillReportForm(phone);
  await addReportPhotos(phone, ['streetLamp']);
  await page.getByRole('textbox', {name: 'Name'}).fill('Resident');
  await page
    .getByRole('textbox', {name: 'E-mail'})
    .fill('resident@town.example');
  await sendReport(phone);
  await pressButton(page, 'Turn on notifications');
  await expect.poll(readServerData).toEqual({
    contacts: [{name: 'Resident', email: 'resident@town.example'}],
    photoCount: 1,
    deviceCount: 1,
  });

  await openFromMore(phone, 'Delete my data');
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete permanently');
  await expect(
    page.getByRole('heading', {name: 'Your data has been deleted'}),
  ).toBeVisible();
  await phone.restart();

  expect(await readServerData()).toEqual({
    contacts: [{name: null, email: null}],
    photoCount: 0,
    deviceCount: 0,
  });
});
