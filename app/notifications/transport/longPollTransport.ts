import type {DeviceRegistration} from '@townbell/domain/push/deviceRegistration';
import type {PushMessageHandler} from '@townbell/domain/push/pushGateway';
import {
  pushMessageSchema,
  type PushTopic,
} from '@townbell/domain/push/pushMessage';
import {MS_PER_SECOND} from '@townbell/domain/time/durations';
import * as z from 'zod';

import {createSecret} from '../../auth/deviceIdentity';
import {resolveLocale} from '../../locales/resolveLocale';
import type {PushService} from '../../platform/push';
import {createApiClient} from '../../services/api/apiClient';
import {ignoredBodySchema} from '../../services/api/responseBody';
import type {CoreServices} from '../../services/appServices';
import {createEmitter} from '../../services/emitter';
import {createMutex} from '../../services/mutex';
import {startPollLoop} from './pollLoop';

/** Below the 60-second read timeout that reverse proxies commonly have. */
const LONG_POLL_WAIT_SECONDS = 50;
const RESPONSE_TIMEOUT_SECONDS = 15;

/** Of a message with a channel or target that only a newer app knows, the id remains, so that the cursor can pass it. */
const messagePageSchema = z.object({
  items: z.array(
    z.union([pushMessageSchema, pushMessageSchema.pick({id: true})]),
  ),
});

/**
 * Receives messages from the town's own server. `getServices` is first called after the app has started, because
 * the services are created from the platform that holds this transport.
 */
export function createLongPollTransport(
  getServices: () => CoreServices,
): PushService {
  const messageHandlers = new Set<PushMessageHandler>();
  const tokenExpirations = createEmitter();
  const runExclusively = createMutex();
  /** Runs ahead of the stored cursor when the disk is full, so that a retry does not repeat a message. */
  let latestCursor: number | undefined;

  function getCursor(): number {
    return latestCursor ?? getServices().settings.get('pushCursor');
  }

  function setCursor(pushCursor: number): void {
    latestCursor = pushCursor;
    getServices().settings.update({pushCursor});
  }

  async function postRegistration(pushToken: string, topics: PushTopic[]) {
    const {deviceApi, getDeviceIdentity, i18n} = getServices();
    const {deviceId} = await getDeviceIdentity();
    const registration: DeviceRegistration = {
      deviceId,
      pushToken,
      topics,
      locale: resolveLocale([i18n.language]),
    };
    await deviceApi.post('/devices', registration, ignoredBodySchema);
  }

  async function fetchMessages(
    token: string,
    query: {afterMessageId: number; waitSeconds: number},
    signal?: AbortSignal,
  ) {
    const api = createApiClient(getServices().platform, {
      getToken: () => Promise.resolve(token),
      onUnauthorized() {
        tokenExpirations.emit();
        return Promise.resolve();
      },
    });
    const timeoutMs =
      (query.waitSeconds + RESPONSE_TIMEOUT_SECONDS) * MS_PER_SECOND;
    const page = await api.get('/push/messages', messagePageSchema, {
      query,
      signal,
      timeoutMs,
    });
    return page.items;
  }

  async function pollMessages(
    token: string,
    waitSeconds: number,
    signal?: AbortSignal,
  ): Promise<void> {
    const afterMessageId = getCursor();
    const messages = await fetchMessages(
      token,
      {afterMessageId, waitSeconds},
      signal,
    );
    await runExclusively(async () => {
      // The long poll and the background task can receive the same messages.
      if (getCursor() !== afterMessageId) return;
      for (const message of messages) {
        if ('payload' in message) {
          for (const handler of messageHandlers) await handler(message);
        }
        // The cursor moves after the handlers, so a crash cannot lose a message.
        setCursor(message.id);
      }
    });
  }

  return {
    async register(topics) {
      const token = createSecret(getServices().platform.device);
      await postRegistration(token, topics);
      setCursor(0);
      return token;
    },
    updateTopics: postRegistration,
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },
    onTokenExpired: tokenExpirations.subscribe,
    connect: token =>
      startPollLoop(getServices().platform.connectivity, signal =>
        pollMessages(token, LONG_POLL_WAIT_SECONDS, signal),
      ),
    receivePendingMessages: token => pollMessages(token, 0),
  };
}
