import {buildPlace} from '@townbell/domain/testing/builders';

import {navigationRef} from '../../navigation/navigationRef';
import {
  expectCameraAt,
  getMarkerLabels,
  getPoint,
  renderMap,
} from './testing/renderMap';

const museum = buildPlace({name: 'Museum', ...getPoint(800)});

async function syncMuseumWhileHidden() {
  const context = await renderMap();
  await context.runAndSettle(() => navigationRef.navigate('Home'));
  context.server.publish({places: [museum]});
  await context.runAndSettle(() => context.services.sync.run('manual'));
  return context;
}

it('does not read the places again while the tab is hidden', async () => {
  await syncMuseumWhileHidden();

  expect(getMarkerLabels()).not.toContain('Museum');
});

it('shows a place that was synced while the tab was hidden', async () => {
  const {runAndSettle} = await syncMuseumWhileHidden();

  await runAndSettle(() => navigationRef.navigate('Map'));

  expect(getMarkerLabels()).toContain('Museum');
});

it('moves to a requested place that was synced while the tab was hidden', async () => {
  const {runAndSettle, mapHandle} = await syncMuseumWhileHidden();

  await runAndSettle(() => navigationRef.navigate('Map', {placeId: museum.id}));

  expectCameraAt(mapHandle, museum);
});
