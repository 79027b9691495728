import type {OutgoingPush} from '@townbell/domain/push/pushGateway';
import type {PushTopic} from '@townbell/domain/push/pushMessage';
import {MS_PER_SECOND} from '@townbell/domain/time/durations';
import {eq} from 'drizzle-orm';

import type {QueuedJob} from '../../jobs/Job';
import {devices} from '../devices/schema';

export const GATEWAY_TIMEOUT_MS = 15 * MS_PER_SECOND;

/** A call that times out may still succeed. The message's idempotency key makes the retry harmless. */
function applyGatewayTimeout(call: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(
            `The push gateway did not answer within ${GATEWAY_TIMEOUT_MS} ms`,
          ),
        ),
      GATEWAY_TIMEOUT_MS,
    );
    call.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Reads the token when it runs, so that the queue holds no secret and a deleted registration gets nothing. */
export const sendDevicePushJob: QueuedJob<{
  deviceRowId: number;
  message: OutgoingPush;
}> = {
  name: 'send-device-push',
  async run({database, pushGateway}, {deviceRowId, message}) {
    const [device] = await database
      .select()
      .from(devices)
      .where(eq(devices.id, deviceRowId));
    if (device)
      await applyGatewayTimeout(pushGateway.send(device.pushToken, message));
  },
};

export const sendTopicPushJob: QueuedJob<{
  topic: PushTopic;
  message: OutgoingPush;
}> = {
  name: 'send-topic-push',
  run: ({pushGateway}, {topic, message}) =>
    applyGatewayTimeout(pushGateway.sendToTopic(topic, message)),
};
