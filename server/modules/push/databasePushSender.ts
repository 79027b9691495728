import type {OutgoingPush, PushSender} from '@townbell/domain/push/pushGateway';
import type {Clock} from '@townbell/domain/time/clock';
import {arrayContains, eq, type SQL, sql} from 'drizzle-orm';

import {acquireAdvisoryLock} from '../../database/advisoryLocks';
import {type Database, runTransaction} from '../../database/database';
import {devices} from '../devices/schema';

/** A notification's payload is the recipient's push token, or ALL_DEVICES. */
export const PUSH_CHANNEL = 'push_messages';
export const ALL_DEVICES = '*';

/** Returns the server's half of the built-in transport, which phones read through `GET /push/messages`. */
export function createDatabasePushSender(
  database: Database,
  clock: Clock,
): PushSender {
  async function storeMessage(
    {idempotencyKey, ...content}: OutgoingPush,
    recipientCondition: SQL,
    wakeTarget: string,
  ) {
    await runTransaction(database, async transaction => {
      // Messages must commit in the order of their ids, or a device's cursor could pass an uncommitted one.
      await acquireAdvisoryLock(transaction, PUSH_CHANNEL);
      // Ids follow the database's clock, so a restored database does not issue an id that a phone already holds.
      await transaction.execute(sql`
        with message as (
          insert into push_messages (id, idempotency_key, content, created_at)
          select greatest(max(id) + 1, (extract(epoch from clock_timestamp()) * 1000)::bigint),
            ${idempotencyKey}, ${JSON.stringify(content)}, ${clock.getNow()}
          from push_messages
          on conflict (idempotency_key) do nothing
          returning id
        )
        insert into push_deliveries (device_row_id, message_id)
        select devices.id, message.id from devices, message where ${recipientCondition}
      `);
      await transaction.execute(
        sql`select pg_notify(${PUSH_CHANNEL}, ${wakeTarget})`,
      );
    });
  }

  return {
    send: (deviceToken, message) =>
      storeMessage(message, eq(devices.pushToken, deviceToken), deviceToken),
    sendToTopic: (topic, message) =>
      storeMessage(
        message,
        arrayContains(devices.topics, [topic]),
        ALL_DEVICES,
      ),
  };
}
