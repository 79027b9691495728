import type {Page} from '@playwright/test';
import {buildTour} from '@townbell/domain/testing/builders';
import sharp from 'sharp';

import {expect, test as base} from './support/test';

/** Opens a tour whose first scene has a hotspot, straight ahead, to a scene titled `targetTitle`. */
const test = base.extend<{openTour: (targetTitle: string) => Promise<void>}>({
  async openTour({town, phone}, provide) {
    async function storePanorama(background: string) {
      const image = sharp({
        create: {width: 2048, height: 1024, channels: 3, background},
      });
      return town.storeImage(await image.jpeg().toBuffer(), 'panorama');
    }
    await provide(async targetTitle => {
      const scenes = [
        {
          id: 'first',
          title: 'Square',
          imageUrl: await storePanorama('blue'),
          hotspots: [{yaw: 0, pitch: 0, targetSceneId: 'second'}],
        },
        {
          id: 'second',
          title: targetTitle,
          imageUrl: await storePanorama('green'),
          hotspots: [{yaw: 0, pitch: 0, targetSceneId: 'first'}],
        },
      ];
      const tour = await town.saveItem('tour', buildTour({scenes}));
      await phone.open();
      await phone.navigate('TourView', {tourId: tour.id});
    });
  },
});

async function getHotspotX(page: Page) {
  const box = await page
    .frameLocator('iframe')
    .getByRole('button')
    .boundingBox();
  return box?.x ?? -Infinity;
}

for (const [inputName, turnRight] of Object.entries({
  async 'a drag'(page: Page) {
    await page.mouse.move(300, 200);
    await page.mouse.down();
    await page.mouse.move(200, 200, {steps: 4});
  },
  'a tap': (page: Page) => page.mouse.click(300, 200),
  'a button': (page: Page) =>
    page.getByRole('button', {name: 'Turn right'}).click(),
})) {
  test(`turns the view with ${inputName}`, async ({openTour, page}) => {
    await openTour('Garden');
    await page.frameLocator('iframe').getByRole('button').hover();
    const initialX = await getHotspotX(page);

    await turnRight(page);

    await expect.poll(() => getHotspotX(page)).toBeLessThan(initialX - 60);
  });
}

test('jumps to the scene of a hotspot', async ({openTour, page}) => {
  await openTour('Garden');
  const viewer = page.frameLocator('iframe');

  await viewer.getByRole('button', {name: 'Garden'}).click();

  await expect(page.getByRole('heading', {name: 'Garden'})).toBeVisible();
  await expect(viewer.getByRole('button')).toHaveText(['Square']);
});

test('shows markup in a scene title as text', async ({openTour, page}) => {
  const title = '</script><b>Garden</b> & "park"';
  await openTour(title);
  const hotspot = page.frameLocator('iframe').getByRole('button');

  await expect(hotspot).toHaveText(title);
  await hotspot.click();
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
});
