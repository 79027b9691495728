import type {DeviceRegistration} from '@townbell/domain/push/deviceRegistration';
import {and, eq, ne} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import {acquireAdvisoryLock} from '../../database/advisoryLocks';
import {runTransaction} from '../../database/database';
import {ApiError} from '../../http/ApiError';
import {devices} from './schema';

/** Stores no `deviceId`: it grants nothing, and push does not need it. */
export function registerDevice(
  {database, clock, municipality}: CoreContext,
  deviceSecretHash: string,
  {pushToken, topics, locale = municipality.locale}: DeviceRegistration,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await acquireAdvisoryLock(transaction, `device:${deviceSecretHash}`);
    const isOwnRow = eq(devices.deviceSecretHash, deviceSecretHash);
    await transaction
      .delete(devices)
      .where(and(isOwnRow, ne(devices.pushToken, pushToken)));

    const settings = {topics, locale, lastSeenAt: clock.getNow()};
    const savedRows = await transaction
      .insert(devices)
      .values({deviceSecretHash, pushToken, ...settings})
      .onConflictDoUpdate({
        target: devices.pushToken,
        set: settings,
        setWhere: isOwnRow,
      })
      .returning({id: devices.id});
    if (savedRows.length === 0)
      throw new ApiError(
        'already_exists',
        'pushToken is registered to another device',
      );
  });
}
