import {randomInt, randomUUID, scrypt} from 'node:crypto';
import {promisify} from 'node:util';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
} from '@townbell/domain/auth/session';
import {MS_PER_MINUTE} from '@townbell/domain/time/durations';
import {and, eq, gt, lt, sql} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import type {QueuedJob} from '../../jobs/Job';
import {staffUsers} from '../auth/schema';
import {signInCodes} from './schema';
import {composeSignInMail} from './signInMail';

const MAX_CODE_ATTEMPT_COUNT = 5;
const HASH_BYTE_COUNT = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Uses scrypt, because all codes of this length can be tried against a fast hash within seconds. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, HASH_BYTE_COUNT)).toString('hex');
}

/**
 * Looks up the account and generates the code when it runs. The queue therefore never holds a code, and a request for
 * an unknown address takes as long as a known one.
 */
export const sendSignInCodeJob: QueuedJob<{email: string}> = {
  name: 'send-sign-in-code',
  async run({database, clock, mailer, municipality}, {email}) {
    const [staffUser] = await database
      .select()
      .from(staffUsers)
      .where(eq(staffUsers.email, email));
    if (!staffUser) return;

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
      SIGN_IN_CODE_LENGTH,
      '0',
    );
    const salt = randomUUID();
    const storedCode = {
      salt,
      codeHash: await hashCode(code, salt),
      attemptCount: 0,
      expiresAt: new Date(
        clock.getNow().getTime() +
          SIGN_IN_CODE_VALIDITY_MINUTES * MS_PER_MINUTE,
      ),
    };
    await database
      .insert(signInCodes)
      .values({staffUserId: staffUser.id, ...storedCode})
      .onConflictDoUpdate({target: signInCodes.staffUserId, set: storedCode});
    await mailer.send(composeSignInMail(email, code, municipality));
  },
};

/** Counts an attempt, and returns the account's id if `code` was valid. A valid code is deleted. */
export async function redeemSignInCode(
  {database, clock}: CoreContext,
  email: string,
  code: string,
): Promise<string | undefined> {
  const [storedCode] = await database
    .update(signInCodes)
    .set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
    .from(staffUsers)
    .where(
      and(
        eq(staffUsers.id, signInCodes.staffUserId),
        eq(staffUsers.email, email),
        lt(signInCodes.attemptCount, MAX_CODE_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, clock.getNow()),
      ),
    )
    .returning({salt: signInCodes.salt});

  // Without a stored code the hash matches no row, but the response takes the same time.
  const codeHash = await hashCode(code, storedCode?.salt ?? randomUUID());
  const [redeemedCode] = await database
    .delete(signInCodes)
    .where(eq(signInCodes.codeHash, codeHash))
    .returning();
  return redeemedCode?.staffUserId;
}
