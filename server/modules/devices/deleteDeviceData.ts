import {eq} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import {runTransaction} from '../../database/database';
import {pushDeliveries} from '../push/schema';
import {eraseReports} from '../reports/erasure';
import {reports, reportSubscriptions} from '../reports/schema';
import {devices} from './schema';

/** The reports themselves remain, because the town may still be working on them. */
export function deleteDeviceData(
  {database, clock}: CoreContext,
  deviceSecretHash: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await eraseReports(
      transaction,
      eq(reports.deviceSecretHash, deviceSecretHash),
      {authorName: null, now: clock.getNow()},
    );
    await transaction
      .delete(reportSubscriptions)
      .where(eq(reportSubscriptions.deviceSecretHash, deviceSecretHash));
    const [device] = await transaction
      .delete(devices)
      .where(eq(devices.deviceSecretHash, deviceSecretHash))
      .returning();
    if (device)
      await transaction
        .delete(pushDeliveries)
        .where(eq(pushDeliveries.deviceRowId, device.id));
  });
}
