import {buildPlace, TEST_NOW} from '@townbell/domain/testing/builders';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {describe, expect, it} from 'vitest';

import {getAllContentItems} from '../../app/services/content/contentQueries';
import {seedItem} from '../../server/testing/seedItems';
import {signInAsStaff} from '../../server/testing/signIn';
import {createTestServer} from '../../server/testing/testServer';
import {Phone} from './testing/phone';
import {listenOnLoopback} from './testing/serverState';

describe.each([-1, 1])('a phone clock that is wrong by %i days', offsetDays => {
  async function createSyncedPhone() {
    const server = await createTestServer();
    const phone = new Phone(await listenOnLoopback(server));
    phone.platform.clock.setNow(
      new Date(TEST_NOW.getTime() + offsetDays * MS_PER_DAY),
    );
    await phone.sync();
    return {server, phone};
  }

  it('misses no change before or after it is corrected', async () => {
    const {server, phone} = await createSyncedPhone();
    const firstPlace = await seedItem(
      server,
      'place',
      buildPlace({id: 'first'}),
    );
    await phone.sync();
    phone.platform.clock.setNow(TEST_NOW);
    const secondPlace = await seedItem(
      server,
      'place',
      buildPlace({id: 'second'}),
    );

    await phone.sync();

    expect(getAllContentItems(phone.platform.database, 'place')).toEqual([
      firstPlace,
      secondPlace,
    ]);
  });

  it('does not change the time of a report', async () => {
    const {server, phone} = await createSyncedPhone();
    const staff = await signInAsStaff(server);

    phone.queueReport();
    await phone.sync();

    expect((await staff.get('/staff/reports')).json().items).toMatchObject([
      {createdAt: TEST_NOW.toISOString()},
    ]);
  });
});
