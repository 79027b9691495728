import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {
  buildEvent,
  buildMunicipality,
  buildNewsItem,
  buildOffer,
  buildPlace,
  buildRoute,
  buildSyncPage,
  buildTour,
  TEST_NOW,
} from '@townbell/domain/testing/builders';

import {buildErrorResponse} from '../../testing/stubServer';
import {createTestServices} from '../../testing/testPlatform';
import {createAppServices} from '../appServices';
import {getAllContentItems, getContentItem} from '../content/contentQueries';
import {getSyncCheckpoint} from './syncStorage';

const [bakery, library, museum] = ['bakery', 'library', 'museum'].map(id =>
  buildPlace({id}),
);

function getPlaceIds({database}) {
  return getAllContentItems(database, 'place').map(place => place.id);
}

function dropConnectionAtCursor(server, cursor) {
  server.stubRoute('GET /sync', request =>
    request.query.since === cursor
      ? 'unreachable'
      : server.answerSyncRequest(request),
  );
}

describe('download', () => {
  it.each([
    [
      'place',
      'places',
      buildPlace({name: 'Zum "Löwen" \\ 🦁', lat: 48.123456789012}),
    ],
    ['news', 'news', buildNewsItem()],
    ['event', 'events', buildEvent()],
    ['route', 'routes', buildRoute()],
    ['tour', 'tours', buildTour()],
    ['offer', 'offers', buildOffer()],
  ])('stores a %s unchanged', async (type, collection, item) => {
    const {platform} = await createTestServices({
      content: {[collection]: [item]},
    });

    expect(getContentItem(platform.database, type, item.id)).toEqual(item);
  });

  it('follows hasMore and reports the entry count', async () => {
    const {services, server, platform} = await createTestServices({
      content: null,
    });
    server.publish({places: [bakery, library]});
    server.publish({places: [museum]});

    await services.sync.run('launch');

    expect(getPlaceIds(platform)).toEqual(['bakery', 'library', 'museum']);
    expect(services.store.getState().sync.status).toEqual({
      isSyncing: false,
      failure: null,
      lastSyncAt: TEST_NOW.toISOString(),
      downloadedItemCount: 3,
    });
  });

  it('applies updates and deletions', async () => {
    const {services, server, platform} = await createTestServices({
      content: {places: [bakery, library]},
    });
    const renamedBakery = {...bakery, name: 'New bakery'};
    server.publish({
      places: [renamedBakery],
      deletedItems: [{type: 'place', id: 'library'}],
    });

    await services.sync.run('manual');

    expect(getAllContentItems(platform.database, 'place')).toEqual([
      renamedBakery,
    ]);
  });

  it('keeps the municipality when a page has none', async () => {
    const {services, server} = await createTestServices();
    server.publish({places: [bakery]});

    await services.sync.run('manual');

    expect(services.store.getState().sync.municipality).toEqual(
      buildMunicipality(),
    );
  });

  it.each([-MS_PER_DAY, MS_PER_DAY])(
    'downloads changes when the clock is off by %i ms',
    async offsetMs => {
      const {services, server, platform} = await createTestServices();
      platform.clock.advance(offsetMs);
      server.publish({places: [bakery]});

      await services.sync.run('manual');

      expect(getPlaceIds(platform)).toEqual(['bakery']);
    },
  );
});

describe('failure', () => {
  it('resumes after a restart when the connection dropped between pages', async () => {
    const {services, server, platform} = await createTestServices({
      content: null,
    });
    server.publish({places: [bakery]});
    server.publish({places: [library]});
    dropConnectionAtCursor(server, '1');
    const interruptedResult = await services.sync.run('launch');
    server.stubRoute('GET /sync', server.answerSyncRequest);

    await createAppServices(platform).sync.run('launch');

    expect(interruptedResult).toEqual({
      hasChanges: true,
      failure: 'unreachable',
    });
    expect(
      server.getRequests('GET /sync').map(({query}) => query.since),
    ).toEqual([undefined, '1', '1']);
    expect(getPlaceIds(platform)).toEqual(['bakery', 'library']);
  });

  it('records no sync time for an incomplete download', async () => {
    const {services, server} = await createTestServices({content: null});
    server.publish();
    server.publish();
    dropConnectionAtCursor(server, '1');

    await services.sync.run('launch');

    expect(services.store.getState().sync.status.lastSyncAt).toBeNull();
  });

  it.each([0, 1, 7, 8, 10, 25])(
    'rolls back the page and its cursor when a write fails after %i others',
    async successCount => {
      const {services, server, platform} = await createTestServices({
        content: {places: [bakery]},
      });
      server.publish({
        places: [library],
        deletedItems: [{type: 'place', id: 'bakery'}],
      });
      platform.database.failWrites(successCount);

      const result = await services.sync.run('manual');

      expect(result).toEqual({hasChanges: false, failure: 'storage'});
      expect(getPlaceIds(platform)).toEqual(['bakery']);
      expect(getSyncCheckpoint(platform.database).cursor).toBe('1');
    },
  );

  it.each([
    ['a captive portal', {body: '<html>Log in</html>'}, 'unreachable'],
    ['a server error', buildErrorResponse('internal_error'), 'server'],
    [
      'an item without an id',
      {body: buildSyncPage({places: [library, {name: 'Museum'}]})},
      'server',
    ],
    [
      'a cursor that does not advance',
      {body: buildSyncPage({cursor: '1', hasMore: true})},
      'server',
    ],
  ])(
    'keeps the content and reports %s',
    async (_title, response, expectedFailure) => {
      const {services, server, platform} = await createTestServices({
        content: {places: [bakery]},
      });
      server.stubRoute('GET /sync', response);

      await services.sync.run('manual');

      expect(services.store.getState().sync.status.failure).toBe(
        expectedFailure,
      );
      expect(getPlaceIds(platform)).toEqual(['bakery']);
    },
  );
});

describe('reset', () => {
  async function interruptReset() {
    const context = await createTestServices({
      content: {places: [bakery]},
      settings: {offerRadiusKm: 5},
    });
    context.server.publish({isReset: true, places: [library]});
    context.server.publish({places: [museum]});
    dropConnectionAtCursor(context.server, '2');
    await context.services.sync.run('manual');
    context.server.stubRoute('GET /sync', context.server.answerSyncRequest);
    return context;
  }

  it('keeps the old content until the last page', async () => {
    const {platform} = await interruptReset();

    expect(getPlaceIds(platform)).toEqual(['bakery', 'library']);
  });

  it('removes the old content when it completes after a restart', async () => {
    const {platform} = await interruptReset();

    await createAppServices(platform).sync.run('launch');

    expect(getPlaceIds(platform)).toEqual(['library', 'museum']);
  });

  it('keeps the settings', async () => {
    const {platform, services} = await interruptReset();

    await services.sync.run('manual');

    expect(createAppServices(platform).settings.get('offerRadiusKm')).toBe(5);
  });
});
