import {
  pushMessagesSchema,
  pushPollQuerySchema,
} from '@townbell/domain/push/pushMessage';
import {MS_PER_SECOND} from '@townbell/domain/time/durations';

import type {ServerContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import type {Api} from '../../http/createApi';
import {getCaller} from '../auth/callers';
import type {ServerModule} from '../ServerModule';
import {expirePushDataJob} from './expirePushDataJob';
import {LongPollHub} from './longPollHub';
import {sendDevicePushJob, sendTopicPushJob} from './pushJobs';
import {listenForPushMessages} from './pushListener';
import {readPushMessages} from './readPushMessages';

/** Returns a hub that listens for messages while `api` is running. */
function createConnectedHub(api: Api, context: ServerContext): LongPollHub {
  const hub = new LongPollHub(positions =>
    readPushMessages(context.database, positions, context.clock.getNow()),
  );
  const shutdown = new AbortController();
  let listener: Promise<void> | undefined;

  api.addHook('onReady', done => {
    listener = listenForPushMessages(context, hub, shutdown.signal);
    done();
  });
  api.addHook('preClose', async () => {
    hub.close();
    shutdown.abort();
    await listener;
  });
  return hub;
}

export const pushModule: ServerModule = {
  jobs: [sendDevicePushJob, sendTopicPushJob, expirePushDataJob],
  registerRoutes(api, context) {
    const hub = createConnectedHub(api, context);

    api.get(
      '/push/messages',
      {
        config: {access: ['pushToken']},
        schema: {
          summary: "Get the device's messages, or wait for one",
          querystring: pushPollQuerySchema,
          response: {200: pushMessagesSchema},
        },
      },
      async (request, reply) => {
        const {pushToken} = getCaller(request, ['pushToken']);
        const {afterMessageId, waitSeconds} = request.query;
        const disconnection = new AbortController();
        reply.raw.once('close', () => disconnection.abort());

        const items = await hub.waitForMessages(
          {pushToken, afterMessageId},
          waitSeconds * MS_PER_SECOND,
          disconnection.signal,
        );
        // A connection that stayed open would delay the shutdown by its keep-alive timeout.
        if (hub.isClosed) reply.header('connection', 'close');
        if (!items)
          throw new ApiError(
            'unauthorized',
            'The push token is not registered',
          );
        return {items};
      },
    );
  },
};
