import {
  buildEvent,
  buildNewsItem,
  buildPlace,
} from '@townbell/domain/testing/builders';

import {expect, test} from './support/test';

test('acceptance check 1: a fresh install without a connection asks to connect once', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItem('news', buildNewsItem({title: 'River path reopens'}));
  const prompt = page.getByRole('heading', {
    name: 'Connect once to download town data',
  });

  await phone.open({isConnected: false});
  await expect(prompt).toBeVisible();
  await page.getByRole('tab', {name: 'Events'}).click();
  await expect(prompt).toBeVisible();

  await page.getByRole('tab', {name: 'Home'}).click();
  await phone.goOnline();
  await expect(
    page.getByRole('button', {name: /River path reopens/}),
  ).toBeVisible();
});

test('acceptance check 9: a news link opens its event, and is no longer available after the deletion', async ({
  town,
  phone,
  page,
}) => {
  const event = await town.saveItem(
    'event',
    buildEvent({title: 'Evening concert'}),
  );
  await town.saveItem(
    'news',
    buildNewsItem({
      title: 'Summer programme',
      links: [{targetType: 'event', targetId: event.id}],
    }),
  );
  const linkButton = page.getByRole('button', {name: /^Event Evening concert/});
  await phone.open();

  await page.getByRole('button', {name: /Summer programme/}).click();
  await linkButton.click();
  await expect(
    page.getByRole('heading', {name: 'Evening concert'}),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();
  await town.deleteItem('event', event.id);
  await phone.sync();
  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(linkButton).toBeHidden();
});

test('finds places by category name and events by title with the network off', async ({
  town,
  phone,
  page,
}) => {
  await town.saveItems('place', [
    buildPlace({name: 'Pizzeria Roma', category: 'gastronomy'}),
    buildPlace({name: 'Bücherei', category: 'public_facility'}),
  ]);
  await town.saveItem('event', buildEvent({title: 'Street food night'}));
  await phone.open();
  await phone.goOffline();
  await phone.restart();

  await page.getByRole('button', {name: 'Search'}).click();
  await page.getByRole('searchbox').pressSequentially('food');
  await expect(page.getByRole('button', {name: /Pizzeria Roma/})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Street food night/}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: /Bücherei/})).toBeHidden();

  await page.getByRole('searchbox').fill('buecherei');
  await page.getByRole('button', {name: /Bücherei/}).click();
  await expect(page.getByRole('heading', {name: 'Bücherei'})).toBeVisible();
});
