import axios from 'axios';
import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {
  pollMessages,
  registerForPush,
} from '../../server/testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../server/testing/signIn';
import {Phone} from './testing/phone';
import {createObserver, startServerProcess} from './testing/serverProcess';
import {
  blockWrites,
  connectToQueue,
  selectStoredReports,
} from './testing/serverState';

let observer;
let serverProcess;

beforeEach(async () => {
  observer = await createObserver();
  serverProcess = await startServerProcess(observer.databaseUrl);
});

/** Does now what the queue's maintenance does 2 to 3 minutes after a kill. */
async function retryAbandonedJobs() {
  await observer.context.database.execute(
    sql`update pgboss.job set started_on = started_on - interval '3 minutes' where state = 'active'`,
  );
  await connectToQueue(observer).expire();
  await observer.drainJobs();
}

describe('SIGKILL', {timeout: 60_000}, () => {
  it('during report uploads leaves each report stored once, with its photos', async () => {
    const phone = new Phone(serverProcess.url);
    const localIds = [
      phone.queueReport({photoCount: 1}),
      phone.queueReport({photoCount: 2}),
    ];
    phone.networkFaults = [null, 'dropResponse'];
    await phone.sendReports();
    localIds.push(phone.queueReport({photoCount: 3}));
    phone.networkFaults = ['dropRequest'];
    const blocker = await blockWrites(observer, 'report_photos');
    const upload = phone.sendReports();
    await blocker.waitForBlockedWrite();

    await serverProcess.kill();
    await Promise.all([blocker.release(), upload]);
    expect(phone.getReportStates()).toEqual(['sent', 'queued', 'queued']);
    phone.restart((await startServerProcess(observer.databaseUrl)).url);
    await phone.sendReports();

    expect(phone.getReportStates()).toEqual(['sent', 'sent', 'sent']);
    expect(await selectStoredReports(observer)).toEqual(
      localIds.map((localId, index) => ({localId, photoCount: index + 1})),
    );
  });

  it('during a broadcast leaves one message for each device', async () => {
    const staff = await signInAsStaff(observer);
    const pushTokens = await Promise.all(
      Array.from({length: 20}, () =>
        registerForPush(createDeviceClient(observer)),
      ),
    );
    const pollAllDevices = () =>
      Promise.all(pushTokens.map(token => pollMessages(observer, token)));
    const news = {
      title: 'Flood',
      body: 'Avoid the river.',
      push: {topic: 'news'},
    };
    const blocker = await blockWrites(observer, 'push_deliveries');
    await axios.post(`${serverProcess.url}/news`, news, {
      headers: {authorization: `Bearer ${staff.token}`},
    });
    await blocker.waitForBlockedWrite();

    await serverProcess.kill();
    await blocker.release();
    expect((await pollAllDevices()).flat()).toEqual([]);
    await retryAbandonedJobs();

    expect(await pollAllDevices()).toMatchObject(
      pushTokens.map(() => [{title: 'Flood'}]),
    );
  });
});
