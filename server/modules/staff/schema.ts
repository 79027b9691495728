import {integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../../database/columns';
import {staffUsers} from '../auth/schema';

/** The latest code of each account. */
export const signInCodes = pgTable('sign_in_codes', {
  staffUserId: uuid()
    .primaryKey()
    .references(() => staffUsers.id, {onDelete: 'cascade'}),
  salt: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
