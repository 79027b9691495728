import {STAFF_ROLES} from '@townbell/domain/auth/session';
import {integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../../database/columns';

export const staffUsers = pgTable('staff_users', {
  id: uuid().primaryKey().defaultRandom(),
  /** In lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  role: text({enum: STAFF_ROLES}).notNull(),
});

export const throttleCounters = pgTable('throttle_counters', {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The sessions that were ended by a sign-out, until their tokens have expired. */
export const revokedSessions = pgTable('revoked_sessions', {
  sessionId: uuid().primaryKey(),
  revokedAt: instant().notNull(),
});
