import {TEST_NOW} from '@townbell/domain/testing/builders';
import {expect, it} from 'vitest';

import {createTestServer} from '../../server/testing/testServer';
import {seedDemoTown} from './seedDemoTown';

it('publishes the town once, however often it runs', async () => {
  const {context, anonymous} = await createTestServer();
  await seedDemoTown({database: context.database, now: TEST_NOW});
  const firstPage = (await anonymous.get('/sync')).json();

  await seedDemoTown({
    database: context.database,
    now: new Date('2028-01-01T12:00Z'),
  });

  expect(firstPage.places.length).toBeGreaterThanOrEqual(60);
  expect((await anonymous.get('/sync')).json()).toEqual(firstPage);
});
