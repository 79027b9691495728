import {buildOutgoingPush} from '@townbell/domain/testing/pushBuilders';
import {beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';

import {FakePushGateway} from '../../../dev/push/fakePushGateway';
import {createReport, registerForPush} from '../../testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';
import {GATEWAY_TIMEOUT_MS, sendTopicPushJob} from './pushJobs';

let pushGateway;
let server;
let staff;
let report;

beforeEach(async () => {
  pushGateway = new FakePushGateway();
  server = await createTestServer({pushGateway});
  staff = await signInAsStaff(server);
  const device = createDeviceClient(server);
  await registerForPush(device, {
    pushToken: await pushGateway.register(['news']),
  });
  report = await createReport(device);
  pushGateway.callCount = 0;
});

describe.each([
  [
    'a report change',
    () => staff.patch(`/reports/${report.id}`, {status: 'resolved'}),
    200,
  ],
  [
    'publishing news',
    () =>
      staff.post('/news', {
        title: 'Flood',
        body: 'Avoid the river.',
        push: {topic: 'news'},
      }),
    201,
  ],
])('%s', (_title, performAction, successStatusCode) => {
  it('succeeds while the gateway is slow, and its message follows', async () => {
    pushGateway.setCondition('slow');
    await server.context.jobQueue.start(server.context);

    expect((await performAction()).statusCode).toBe(successStatusCode);

    await vi.waitUntil(() => pushGateway.callCount === 1, {timeout: 20_000});
    pushGateway.setCondition('available');
    await vi.waitFor(() => expect(pushGateway.sentPushes).toHaveLength(1));
  });

  it.each(['unreachable', 'refusing'])(
    'succeeds while the gateway is %s, and its message is dropped and logged after 3 retries',
    async condition => {
      pushGateway.setCondition(condition);

      const response = await performAction();
      await server.drainJobs();

      expect(response.statusCode).toBe(successStatusCode);
      expect(pushGateway.callCount).toBe(4);
      expect(
        server.logLines.filter(line => line.includes('Job dropped')),
      ).toEqual([expect.stringContaining(condition)]);
    },
  );
});

it('fails an attempt that the gateway does not answer in time', async () => {
  pushGateway.setCondition('slow');
  vi.useFakeTimers({toFake: ['setTimeout']});
  onTestFinished(() => void vi.useRealTimers());

  const attempt = sendTopicPushJob.run(server.context, {
    topic: 'news',
    message: buildOutgoingPush(),
  });
  vi.advanceTimersByTime(GATEWAY_TIMEOUT_MS);

  await expect(attempt).rejects.toThrow('did not answer');
});
