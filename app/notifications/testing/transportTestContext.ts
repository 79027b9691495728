import type {PushMessage} from '@townbell/domain/push/pushMessage';

import type {PushService} from '../../platform/push';
import {getAppServices} from '../../services/getAppServices';
import {
  createTestPlatform,
  type TestPlatformOptions,
} from '../../testing/testPlatform';
import {createLongPollTransport} from '../transport/longPollTransport';

export function buildPushMessage(id: number): PushMessage {
  return {
    id,
    channel: 'news',
    title: `Message ${id}`,
    body: 'Text',
    payload: {type: 'news', targetId: `news-${id}`},
  };
}

/** A registered phone on the real transport, and a stub server that holds each long poll until it has a message. */
export async function createTransportTestContext(
  options?: TestPlatformOptions,
) {
  const {platform: device, server} = await createTestPlatform({
    permissions: {notifications: 'granted'},
    settings: {
      isPushEnabled: true,
      pushToken: 'stored-token',
      pushRegistrationKey: 'en warnings news',
    },
    ...options,
  });
  const messages: PushMessage[] = [];
  const waitingPolls: (() => void)[] = [];

  server.stubRoute('POST /devices', {});
  server.stubRoute('GET /push/messages', async ({query}) => {
    const getItems = () =>
      messages.filter(({id}) => id > Number(query.afterMessageId));
    if (query.waitSeconds !== 0 && getItems().length === 0)
      await new Promise<void>(resolve => waitingPolls.push(resolve));
    return {body: {items: getItems()}};
  });

  /** Each call simulates a new process on the same device. */
  function startProcess() {
    const push: PushService = createLongPollTransport(() =>
      getAppServices(platform),
    );
    const platform = {...device, push};
    return {platform, services: getAppServices(platform)};
  }

  function publishMessages(...ids: number[]): void {
    messages.push(...ids.map(buildPushMessage));
    for (const answerPoll of waitingPolls.splice(0)) answerPoll();
  }

  return {...startProcess(), server, startProcess, publishMessages};
}
