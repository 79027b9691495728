import {
  buildEvent,
  buildNewsItem,
  buildPlace,
  buildRoute,
  buildTour,
} from '@townbell/domain/testing/builders';
import {beforeEach, describe, expect, it} from 'vitest';

import {buildJpeg} from '../../testing/fakes';
import {seedItem, seedItems} from '../../testing/seedItems';
import {
  type AccountClient,
  signInAsBusiness,
  signInAsStaff,
} from '../../testing/signIn';
import {downloadItems} from '../../testing/SyncReplica';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {storeImage} from '../media/storeImage';

let server: TestServer;
let editor: AccountClient;

beforeEach(async () => {
  server = await createTestServer();
  editor = await signInAsStaff(server, 'editor');
});

async function buildTourWithImage() {
  const {url} = await storeImage(server.context, await buildJpeg(), 'panorama');
  return buildTour({
    scenes: [{id: 'square', title: '', imageUrl: url, hotspots: []}],
  });
}

describe.each([
  {
    type: 'place',
    path: '/places',
    field: 'name',
    buildItem: () => buildPlace({phone: '123'}),
  },
  {
    type: 'event',
    path: '/events',
    field: 'title',
    buildItem: () => buildEvent({venueText: 'Park'}),
  },
  {type: 'news', path: '/news', field: 'title', buildItem: buildNewsItem},
  {
    type: 'route',
    path: '/routes',
    field: 'name',
    buildItem: () => buildRoute({elevationsM: [1, 2]}),
  },
  {type: 'tour', path: '/tours', field: 'name', buildItem: buildTourWithImage},
] as const)('$path', ({type, path, field, buildItem}) => {
  it('publishes one item for a retried POST', async () => {
    const input = await buildItem();

    const response = await editor.post(path, input);
    const retryResponse = await editor.post(path, input);

    expect([response.statusCode, retryResponse.statusCode]).toEqual([201, 200]);
    expect(await downloadItems(server, type)).toEqual([response.json()]);
  });

  it('keeps the fields that a PATCH omits', async () => {
    const item = await seedItem(server, type, await buildItem());

    await editor.patch(`${path}/${item.id}`, {[field]: 'Changed'});

    expect((await editor.get(`${path}/${item.id}`)).json()).toEqual({
      ...item,
      [field]: 'Changed',
      updatedAt: expect.any(String),
    });
  });

  it('answers 409 to the second of two concurrent edits', async () => {
    const {id, updatedAt} = await seedItem(server, type, await buildItem());

    const responses = await Promise.all(
      ['First', 'Second'].map(text =>
        editor.patch(`${path}/${id}`, {
          [field]: text,
          expectedUpdatedAt: updatedAt,
        }),
      ),
    );

    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 409,
    ]);
  });

  it('removes a deleted item from sync', async () => {
    const {id} = await seedItem(server, type, await buildItem());

    const response = await editor.delete(`${path}/${id}`);

    expect(response.statusCode).toBe(204);
    expect(await downloadItems(server, type)).toEqual([]);
  });
});

describe('editing', () => {
  it('accepts a retried PATCH', async () => {
    const {id, updatedAt} = await seedItem(server, 'route', buildRoute());
    const patch = {name: 'Changed', expectedUpdatedAt: updatedAt};
    const response = await editor.patch(`/routes/${id}`, patch);

    expect((await editor.patch(`/routes/${id}`, patch)).json()).toEqual(
      response.json(),
    );
  });

  it('refuses a POST that reuses an id with other values', async () => {
    const route = await seedItem(server, 'route', buildRoute());

    expect(
      (await editor.post('/routes', {...route, name: 'Other'})).json().code,
    ).toBe('already_exists');
  });

  it('applies cross-field rules to the patched item', async () => {
    const {id, startsAt} = await seedItem(server, 'event', buildEvent());

    expect(
      (await editor.patch(`/events/${id}`, {endsAt: startsAt})).json()
        .fieldErrors,
    ).toEqual({endsAt: {code: 'end_before_start'}});
  });

  it('refuses an image that was never uploaded', async () => {
    expect(
      (await editor.post('/tours', buildTour())).json().fieldErrors,
    ).toEqual({'scenes.0.imageUrl': {code: 'not_found'}});
  });

  it('accepts an edit of news whose link target was deleted', async () => {
    const {id} = await seedItem(
      server,
      'news',
      buildNewsItem({links: [{targetType: 'event', targetId: 'deleted'}]}),
    );

    expect(
      (await editor.patch(`/news/${id}`, {title: 'Changed'})).statusCode,
    ).toBe(200);
  });

  it('refuses a business before parsing its body', async () => {
    const business = await signInAsBusiness(server);

    const response = await business.request({
      method: 'POST',
      url: '/news',
      body: '{',
      headers: {'content-type': 'application/json'},
    });

    expect(response.json().code).toBe('forbidden');
  });
});

describe('lists', () => {
  it('page through items with equal names', async () => {
    await seedItems(
      server,
      'place',
      ['c', 'a', 'b'].map(id => buildPlace({id})),
    );

    const firstPage = (await editor.get('/places?limit=2')).json();
    const secondPage = (
      await editor.get(`/places?limit=2&cursor=${firstPage.nextCursor}`)
    ).json();

    expect(firstPage.items).toMatchObject([{id: 'a'}, {id: 'b'}]);
    expect(secondPage).toMatchObject({items: [{id: 'c'}], nextCursor: null});
  });

  it.each(['bucherei', 'BUECHEREI'])('find Bücherei by %s', async search => {
    const [library] = await seedItems(server, 'place', [
      buildPlace({name: 'Bücherei'}),
      buildPlace(),
    ]);

    expect((await editor.get(`/places?search=${search}`)).json().items).toEqual(
      [library],
    );
  });

  it('refuse a malformed cursor', async () => {
    expect((await editor.get('/places?cursor=abc')).json().fieldErrors).toEqual(
      {cursor: {code: 'invalid'}},
    );
  });
});
