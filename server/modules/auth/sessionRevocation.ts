import {SESSION_DURATION_DAYS} from '@townbell/domain/auth/session';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {eq, lt} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import type {Queryable} from '../../database/database';
import type {ScheduledJob} from '../../jobs/Job';
import {revokedSessions} from './schema';

export async function revokeSession(
  {database, clock}: CoreContext,
  sessionId: string,
): Promise<void> {
  await database
    .insert(revokedSessions)
    .values({sessionId, revokedAt: clock.getNow()})
    .onConflictDoNothing();
}

export async function isSessionRevoked(
  database: Queryable,
  sessionId: string,
): Promise<boolean> {
  return (
    (await database.$count(
      revokedSessions,
      eq(revokedSessions.sessionId, sessionId),
    )) > 0
  );
}

export const deleteExpiredRevocationsJob: ScheduledJob = {
  name: 'delete-expired-revocations',
  cron: '50 4 * * *',
  async run({database, clock}) {
    const cutoff = new Date(
      clock.getNow().getTime() - SESSION_DURATION_DAYS * MS_PER_DAY,
    );
    await database
      .delete(revokedSessions)
      .where(lt(revokedSessions.revokedAt, cutoff));
  },
};
