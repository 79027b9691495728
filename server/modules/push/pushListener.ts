import {once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';

import {MS_PER_SECOND} from '@townbell/domain/time/durations';
import pg from 'pg';

import type {CoreContext} from '../../context';
import {ALL_DEVICES, PUSH_CHANNEL} from './databasePushSender';
import type {LongPollHub} from './longPollHub';

const RECONNECT_DELAY_MS = MS_PER_SECOND;
/** The connection only receives, so TCP keep-alive is what detects a dead peer. */
const KEEP_ALIVE_DELAY_MS = 30 * MS_PER_SECOND;

/** Rejects when the connection fails or `signal` aborts. */
async function listenOnce(
  {database, logger}: CoreContext,
  hub: LongPollHub,
  signal: AbortSignal,
): Promise<void> {
  const client = new pg.Client({
    ...database.$client.options,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  client.on('error', error =>
    logger.debug({err: error}, 'Push listener connection error'),
  );
  client.on('notification', ({payload = ALL_DEVICES}) => {
    if (payload === ALL_DEVICES) hub.wakeAll();
    else hub.wakeDevice(payload);
  });

  try {
    await client.connect();
    await client.query(`listen ${PUSH_CHANNEL}`);
    // PostgreSQL does not keep the notifications that were sent while the connection was down.
    hub.wakeAll();
    await once(client, 'end', {signal});
  } finally {
    await client.end();
  }
}

/** Wakes the polls of `hub` when any instance stores a message. It reconnects until `signal` aborts, and then resolves. */
export async function listenForPushMessages(
  context: CoreContext,
  hub: LongPollHub,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await listenOnce(context, hub, signal).catch((error: unknown) => {
      if (!signal.aborted)
        context.logger.warn({err: error}, 'Push listener disconnected');
    });
    await delay(RECONNECT_DELAY_MS, undefined, {signal}).catch(() => undefined);
  }
}
