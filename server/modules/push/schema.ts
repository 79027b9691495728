import type {PushContent} from '@townbell/domain/push/pushMessage';
import {
  bigint,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import {instant} from '../../database/columns';

export const pushMessages = pgTable('push_messages', {
  id: bigint({mode: 'number'}).primaryKey(),
  idempotencyKey: text().notNull().unique(),
  content: jsonb().$type<PushContent>().notNull(),
  createdAt: instant().notNull(),
});

/**
 * One row for each message and recipient. Foreign keys would add two lookups to each row of a broadcast. The rows of
 * a deleted device are unreachable, because device ids are never reused, and expire with their message.
 */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    deviceRowId: integer().notNull(),
    messageId: bigint({mode: 'number'}).notNull(),
  },
  table => [primaryKey({columns: [table.deviceRowId, table.messageId]})],
);
