import type {
  StaffAccount,
  StaffAccountInput,
} from '@townbell/domain/staff/staffAccount';
import {eq, sql} from 'drizzle-orm';

import {acquireAdvisoryLock} from '../../database/advisoryLocks';
import {
  type Database,
  type Queryable,
  runTransaction,
} from '../../database/database';
import {ApiError, createNotFoundError} from '../../http/ApiError';
import {staffUsers} from '../auth/schema';

export function listStaffAccounts(
  database: Queryable,
): Promise<StaffAccount[]> {
  return database
    .select()
    .from(staffUsers)
    .orderBy(sql`lower(${staffUsers.displayName})`, staffUsers.email);
}

export async function addStaffAccount(
  database: Queryable,
  input: StaffAccountInput,
): Promise<StaffAccount> {
  const [account] = await database
    .insert(staffUsers)
    .values(input)
    .onConflictDoNothing()
    .returning();
  if (account) return account;
  throw new ApiError(
    'already_exists',
    `email (${input.email}) already has an account`,
    {email: {code: 'already_exists'}},
  );
}

/** Ends the account's sessions at once. The last account with the role `staff` cannot be removed. */
export function removeStaffAccount(
  database: Database,
  keyName: 'id' | 'email',
  key: string,
): Promise<StaffAccount> {
  return runTransaction(database, async transaction => {
    // Without the lock, two staff members could remove each other at the same moment.
    await acquireAdvisoryLock(transaction, 'staff-accounts');
    const [account] = await transaction
      .delete(staffUsers)
      .where(eq(staffUsers[keyName], key))
      .returning();
    if (!account) throw createNotFoundError('account', key);

    const staffCount = await transaction.$count(
      staffUsers,
      eq(staffUsers.role, 'staff'),
    );
    if (account.role === 'staff' && staffCount === 0) {
      throw new ApiError(
        'last_staff_account',
        `account (${account.email}) is the last with the role staff; add another first`,
      );
    }
    return account;
  });
}
