import {buildOutgoingPush} from '@townbell/domain/testing/pushBuilders';
import {expect, it, vi} from 'vitest';

import {FakePushGateway} from './fakePushGateway';

const push = buildOutgoingPush();

it('sends a topic message to its subscribers only', async () => {
  const gateway = new FakePushGateway();
  const subscriberToken = await gateway.register(['news']);
  await gateway.register(['events']);

  await gateway.sendToTopic('news', push);

  expect(gateway.sentPushes).toMatchObject([{deviceToken: subscriberToken}]);
});

it('delivers a repeated message once', async () => {
  const gateway = new FakePushGateway();
  const handler = vi.fn();
  gateway.onMessage(handler);
  await gateway.send('token', push);
  gateway.deliverMessages('token');

  await gateway.send('token', push);
  gateway.deliverMessages('token');

  expect(handler).toHaveBeenCalledOnce();
});

it('reports the payload of a tapped message', () => {
  const gateway = new FakePushGateway();
  const handler = vi.fn();
  gateway.onTap(handler);

  gateway.tapMessage({id: 1, ...push});

  expect(handler).toHaveBeenCalledWith(push.payload);
});

it.each(['unreachable', 'refusing'] as const)(
  'rejects a registration while %s',
  async condition => {
    const gateway = new FakePushGateway();
    gateway.setCondition(condition);

    await expect(gateway.register([])).rejects.toThrow(condition);
  },
);
