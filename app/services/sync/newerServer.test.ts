import {buildMunicipality, buildPlace} from '@townbell/domain/testing/builders';

import {createTestServices} from '../../testing/testPlatform';
import {createAppServices} from '../appServices';
import {getAllContentItems} from '../content/contentQueries';
import {getMunicipality} from './syncStorage';

const bakery = buildPlace({id: 'bakery'});
const campsite = buildPlace({id: 'campsite'});
const unreadableCampsite = {...campsite, category: 'accommodation'};
const unreadableMunicipality = {...buildMunicipality(), locale: 'fr'};

function getPlaces({database}) {
  return getAllContentItems(database, 'place');
}

function launchUpdatedApp(platform) {
  const device = {...platform.device, appVersion: '2.0.0'};
  return createAppServices({...platform, device}).sync.run('launch');
}

it('ignores unknown fields and content types', async () => {
  const {platform} = await createTestServices({
    content: {
      places: [{...bakery, rating: 5}],
      polls: [{id: 'poll'}],
      deletedItems: [{type: 'poll', id: 'bakery'}],
    },
  });

  expect(getPlaces(platform)).toEqual([bakery]);
});

it('stores the other items of a page with an unreadable item', async () => {
  const {platform} = await createTestServices({
    content: {places: [unreadableCampsite, bakery]},
  });

  expect(getPlaces(platform)).toEqual([bakery]);
});

it('removes the outdated copy of an item that became unreadable', async () => {
  const {platform, server, services} = await createTestServices({
    content: {places: [campsite]},
  });
  server.publish({places: [unreadableCampsite]});

  await services.sync.run('manual');

  expect(getPlaces(platform)).toEqual([]);
});

it('keeps the stored municipality when the new one is unreadable', async () => {
  const {platform, server, services} = await createTestServices();
  server.publish({municipality: unreadableMunicipality, places: [bakery]});

  await services.sync.run('manual');

  expect(getMunicipality(platform.database)).toEqual(buildMunicipality());
  expect(getPlaces(platform)).toEqual([bakery]);
});

it('fails the first download when the municipality is unreadable', async () => {
  const {server, services} = await createTestServices({content: null});
  server.publish({municipality: unreadableMunicipality});

  const {failure} = await services.sync.run('launch');

  expect(failure).toBe('server');
});

describe('after an update of the app', () => {
  it('replaces the content with a full download', async () => {
    const {platform, server} = await createTestServices({
      content: {places: [unreadableCampsite, bakery]},
    });
    server.stubRoute('GET /sync', request => ({
      body: {...server.answerSyncRequest(request).body, places: [campsite]},
    }));

    await launchUpdatedApp(platform);

    expect(getPlaces(platform)).toEqual([campsite]);
  });

  it('repeats the full download only once', async () => {
    const {platform, server} = await createTestServices();

    await launchUpdatedApp(platform);
    await launchUpdatedApp(platform);

    const cursors = server
      .getRequests('GET /sync')
      .map(({query}) => query.since);
    expect(cursors).toEqual([undefined, undefined, '1']);
  });
});
