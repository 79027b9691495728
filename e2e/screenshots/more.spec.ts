import {pressButton} from '../support/pressButton';
import {expect, test} from '../support/test';
import {completeTownMap, SMALL_BOUNDING_BOX} from '../support/townMap';

test('menu and legal pages', async ({phone, page, capture}) => {
  await phone.open({os: 'android'});
  await phone.openTab('More');
  await capture('more', {height: 1300});
  await pressButton(page, /^Language/);
  await capture('more-language');
  await page.getByRole('radio', {name: 'Same as phone'}).click();

  await phone.navigate('LegalText', {document: 'imprint'});
  await capture('legal-imprint');
  await phone.navigate('LegalText', {document: 'privacyNotice'});
  await capture('legal-privacy-notice', {height: 1300});
  await phone.navigate('DataCredits');
  await capture('data-credits');
});

test('delete my data', async ({phone, page, capture}) => {
  async function confirmDeletion() {
    await pressButton(page, 'Delete my data');
    await pressButton(page, 'Delete permanently');
  }
  await phone.open();
  await phone.navigate('DeleteMyData');
  await capture('delete-my-data');
  await phone.network.drop('/devices');
  await confirmDeletion();
  await capture('delete-my-data-error');
  await phone.network.restore();
  await confirmDeletion();
  await capture('delete-my-data-done');
});

test('website', async ({phone, page, capture}) => {
  await phone.open();
  await phone.goOffline();
  await phone.navigate('Website');
  await capture('website-offline');
  await phone.goOnline();
  const website = page.getByTitle('Website of Lindenbrück').contentFrame();
  await website.getByRole('link', {name: 'Tips for visitors'}).click();
  await expect(website.getByRole('link', {name: /Rail/})).toBeVisible();
  await capture('website');

  await page.route('**/visit', route => route.abort());
  await pressButton(page, 'Reload page');
  await expect(page.getByText('The website did not load')).toBeVisible();
  await capture('website-error');
});

test.describe('small town', () => {
  test.use({municipalityOverrides: {boundingBox: SMALL_BOUNDING_BOX}});

  test('offline data', async ({phone, page, capture}) => {
    await phone.open();
    await phone.navigate('OfflineData');
    await capture('offline-data');
    await phone.network.stall('/tiles/standard/17');
    await pressButton(page, 'Download town map');
    await capture('offline-data-downloading');
    await pressButton(page, 'Cancel download');
    await phone.network.restore();
    await phone.network.drop('/tiles/standard/17');
    await pressButton(page, 'Resume download');
    await expect(page.getByText(/^Part of the map/)).toBeVisible({
      timeout: 60_000,
    });
    await capture('offline-data-interrupted');
    await phone.network.restore();
    await completeTownMap(phone, 'Resume download');
    await phone.goOffline();
    await capture('offline-data-complete');
  });
});

test.describe('demo town', () => {
  test.use({townContent: 'demo'});

  test('saved', async ({phone, page, capture}) => {
    await phone.open({permissions: {notifications: 'blocked'}});
    await phone.navigate('Saved');
    await capture('saved-empty');
    for (const placeId of ['castle', 'cafe-brueckner']) {
      await phone.navigate('PlaceDetail', {placeId});
      await pressButton(page, 'Save');
      await phone.goBack();
    }
    await phone.navigate('EventDetail', {eventId: 'bridge-festival'});
    await pressButton(page, /^Reminder/);
    await capture('event-reminder-sheet');
    await page.getByRole('radio', {name: 'The evening before'}).click();
    await capture('event-reminder-denied');
    await phone.setPermission('notifications', 'granted');
    await phone.goBack();
    await capture('saved');
  });
});
