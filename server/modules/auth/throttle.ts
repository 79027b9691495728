import {eq, lte, sql} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import type {ScheduledJob} from '../../jobs/Job';
import {throttleCounters} from './schema';
import {hashSecret} from './secrets';

export interface ThrottleRule {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

function getKeyHash(rule: ThrottleRule, subject: string): string {
  return hashSecret(`${rule.name}:${subject}`);
}

/** Counts an attempt by `subject` across all instances, and throws `too_many_requests` past the limit of `rule`. */
export async function countAttempt(
  {database, clock}: CoreContext,
  rule: ThrottleRule,
  subject: string,
): Promise<void> {
  const now = clock.getNow();
  const isExpired = lte(throttleCounters.expiresAt, now);
  const [counter] = await database
    .insert(throttleCounters)
    .values({
      keyHash: getKeyHash(rule, subject),
      attemptCount: 1,
      expiresAt: new Date(now.getTime() + rule.windowMs),
    })
    .onConflictDoUpdate({
      target: throttleCounters.keyHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${throttleCounters.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${throttleCounters.expiresAt} end`,
      },
    })
    .returning();

  if (counter && counter.attemptCount > rule.maxAttemptCount) {
    throw new ApiError(
      'too_many_requests',
      `More than ${rule.maxAttemptCount} attempts; retry after ${counter.expiresAt.toISOString()}`,
    );
  }
}

export async function resetAttempts(
  {database}: CoreContext,
  rule: ThrottleRule,
  subject: string,
): Promise<void> {
  await database
    .delete(throttleCounters)
    .where(eq(throttleCounters.keyHash, getKeyHash(rule, subject)));
}

export const deleteExpiredCountersJob: ScheduledJob = {
  name: 'delete-expired-throttle-counters',
  cron: '7 * * * *',
  async run({database, clock}) {
    await database
      .delete(throttleCounters)
      .where(lte(throttleCounters.expiresAt, clock.getNow()));
  },
};
