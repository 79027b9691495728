import type {Locale} from '@townbell/domain/municipality/locale';
import type {PushTopic} from '@townbell/domain/push/pushMessage';
import {bigint, integer, pgTable, text} from 'drizzle-orm/pg-core';

import {instant} from '../../database/columns';

/** One row for each push registration. A new push token is a new row, which has no earlier messages. */
export const devices = pgTable('devices', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  deviceSecretHash: text().notNull().unique(),
  pushToken: text().notNull().unique(),
  topics: text().array().$type<PushTopic[]>().notNull(),
  locale: text().$type<Locale>().notNull(),
  /** The highest valid `afterMessageId` that the device has sent. */
  acknowledgedMessageId: bigint({mode: 'number'}).notNull().default(0),
  lastSeenAt: instant().notNull(),
});
