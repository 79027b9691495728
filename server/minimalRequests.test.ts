// The bodies are literals without optional fields, so that a new required field fails here as it would for a client.
import {randomBytes, randomUUID} from 'node:crypto';

import {buildPlace, TOWN_CENTER} from '@townbell/domain/testing/builders';
import {beforeEach, expect, it} from 'vitest';

import {buildJpeg} from './testing/fakes';
import {seedItem} from './testing/seedItems';
import {
  createDeviceClient,
  signInAsBusiness,
  signInAsStaff,
} from './testing/signIn';
import {createTestServer} from './testing/testServer';

const period = {
  startsAt: '2027-05-13T18:00:00+02:00',
  endsAt: '2027-05-13T20:00:00+02:00',
};
let server;

beforeEach(async () => {
  server = await createTestServer();
});

it.each([
  ['/news', {title: 'Road closed', body: 'Until Friday.'}],
  ['/places', {name: 'Library', category: 'public_facility', ...TOWN_CENTER}],
  ['/events', {title: 'Concert', category: 'Music', ...period}],
  [
    '/routes',
    {
      name: 'River walk',
      type: 'hiking',
      lengthKm: 1,
      ascentM: 0,
      geometry: [
        [48.4, 9.2],
        [48.41, 9.2],
      ],
    },
  ],
  ['/businesses', {name: 'Bakery'}],
])('accepts the required fields of POST %s', async (path, body) => {
  const staff = await signInAsStaff(server);

  expect((await staff.post(path, body)).statusCode).toBe(201);
});

it("accepts the required fields of POST /offers, with the business's own upload", async () => {
  const {id: placeId} = await seedItem(server, 'place', buildPlace());
  const business = await signInAsBusiness(server, [placeId]);
  const upload = new FormData();
  upload.append('file', new Blob([await buildJpeg()]));
  const {url: imageUrl} = (await business.post('/media', upload)).json();

  const response = await business.post('/offers', {
    placeId,
    title: 'Coffee',
    imageUrl,
    ...period,
  });

  expect(response.json()).toMatchObject({
    status: 'active',
    imageUrl: expect.stringContaining('/media/'),
  });
});

it('accepts the required fields of POST /reports', async () => {
  const body = new FormData();
  body.append(
    'report',
    JSON.stringify({
      localId: randomUUID(),
      deviceId: randomUUID(),
      category: 'waste',
      description: 'The bin is full.',
      ...TOWN_CENTER,
    }),
  );

  expect(
    (await createDeviceClient(server).post('/reports', body)).statusCode,
  ).toBe(201);
});

it('accepts the required fields of POST /devices', async () => {
  const response = await createDeviceClient(server).post('/devices', {
    deviceId: randomUUID(),
    pushToken: randomBytes(32).toString('hex'),
    topics: [],
  });

  expect(response.statusCode).toBe(204);
});
