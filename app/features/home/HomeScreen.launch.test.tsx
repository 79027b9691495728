import {screen} from '@testing-library/react-native';
import {
  buildEvent,
  buildNewsItem,
  buildOffer,
  buildPlace,
} from '@townbell/domain/testing/builders';

import {renderApp} from '../../testing/renderScreen';

async function countLaunchRows(itemCount: number) {
  const places = Array.from({length: itemCount}, () => buildPlace());
  let initialRowCount = 0;
  const {platform} = await renderApp({
    isConnected: false,
    content: {
      places,
      news: places.map(() => buildNewsItem()),
      events: places.map(() => buildEvent()),
      offers: places.map(place => buildOffer({placeId: place.id})),
    },
    setUp({platform: {database}}) {
      initialRowCount = database.getReadRowCount();
    },
  });
  screen.unmount();
  return platform.database.getReadRowCount() - initialRowCount;
}

it('reads no more rows at launch in a larger town', async () => {
  const smallRowCount = await countLaunchRows(15);

  const largeRowCount = await countLaunchRows(60);

  expect(smallRowCount).toBeGreaterThan(0);
  expect(largeRowCount).toBe(smallRowCount);
});
