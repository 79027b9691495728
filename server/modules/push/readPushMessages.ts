import type {PushMessage} from '@townbell/domain/push/pushMessage';
import {inArray, sql} from 'drizzle-orm';

import type {Database} from '../../database/database';
import type {PollPosition} from './longPollHub';
import {pushMessages} from './schema';

const MAX_MESSAGES_PER_POLL = 100;

/**
 * A cursor counts only if it names one of the device's messages. Any other, as after a restore of the database, is
 * replaced by the last one that did, so that it cannot hide new messages.
 */
async function readPendingMessageIds(
  database: Database,
  positions: PollPosition[],
  now: Date,
) {
  const pushTokens = sql.param(positions.map(({pushToken}) => pushToken));
  const cursors = sql.param(
    positions.map(({afterMessageId}) => afterMessageId),
  );
  const {rows} = await database.execute<{
    positionIndex: number;
    messageIds: number[];
  }>(sql`
    with polls as (
      select (ordinal - 1)::int as position_index, devices.id as device_row_id,
        coalesce(
          (select message_id from push_deliveries where device_row_id = devices.id and message_id = after_id),
          case when after_id = 0 then 0 else devices.acknowledged_message_id end
        ) as after_id
      from unnest(${pushTokens}::text[], ${cursors}::bigint[]) with ordinality as requests (push_token, after_id, ordinal)
      join devices using (push_token)
    ), changed_devices as (
      select id, after_id from devices join polls on id = device_row_id
      where after_id > acknowledged_message_id or last_seen_at < ${now}::timestamptz - interval '1 day'
      for update of devices skip locked
    ), updated_devices as (
      update devices
      set acknowledged_message_id = greatest(acknowledged_message_id, after_id), last_seen_at = ${now}
      from changed_devices where devices.id = changed_devices.id
    )
    select position_index as "positionIndex", to_json(array(
      select message_id from push_deliveries
      where push_deliveries.device_row_id = polls.device_row_id and message_id > after_id
      order by message_id limit ${MAX_MESSAGES_PER_POLL}
    )) as "messageIds"
    from polls
  `);
  return rows;
}

async function readMessagesById(
  database: Database,
  messageIds: number[],
): Promise<Map<number, PushMessage>> {
  if (messageIds.length === 0) return new Map();
  const rows = await database
    .select()
    .from(pushMessages)
    .where(inArray(pushMessages.id, messageIds));
  return new Map(rows.map(({id, content}) => [id, {id, ...content}]));
}

/** Answers any number of polls with at most two queries. The result is keyed by position index, without unknown tokens. */
export async function readPushMessages(
  database: Database,
  positions: PollPosition[],
  now: Date,
): Promise<Map<number, PushMessage[]>> {
  const rows = await readPendingMessageIds(database, positions, now);
  const messagesById = await readMessagesById(database, [
    ...new Set(rows.flatMap(row => row.messageIds)),
  ]);
  return new Map(
    rows.map(({positionIndex, messageIds}) => [
      positionIndex,
      messageIds.flatMap(id => messagesById.get(id) ?? []),
    ]),
  );
}
