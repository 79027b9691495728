import {randomUUID} from 'node:crypto';

import {createReportInputSchema} from '@townbell/domain/reports/reportInput';

import type {Transaction} from '../../server/database/database';
import {hashSecret} from '../../server/modules/auth/secrets';
import {applyReportChange} from '../../server/modules/reports/applyReportChange';
import {
  encodeReportPhoto,
  insertReport,
} from '../../server/modules/reports/insertReport';
import {reportHistory} from '../../server/modules/reports/schema';
import {addHours} from './content/ContentContext';
import {type DemoReport, REPORTS} from './content/reports';
import {DEMO_TOWN} from './demoTown';
import {renderIllustration} from './illustrations/renderIllustration';
import {getPointCoordinates} from './map/planGeometry';

const HOURS_BETWEEN_ACTIONS = 23;

async function seedReport(
  transaction: Transaction,
  report: DemoReport,
  now: Date,
  authorName: string,
): Promise<void> {
  const {ageHours, position, photos = [], actions = [], ...fields} = report;
  const input = createReportInputSchema(DEMO_TOWN.boundingBox).parse({
    ...fields,
    ...getPointCoordinates(position),
    localId: randomUUID(),
    deviceId: randomUUID(),
  });
  const newReport = {
    input,
    deviceSecretHash: hashSecret(randomUUID()),
    photos: await Promise.all(
      photos.map(async name =>
        encodeReportPhoto(await renderIllustration(name)),
      ),
    ),
    now: addHours(now, -ageHours),
  };
  const {id: reportId} = await insertReport(transaction, newReport, DEMO_TOWN);

  for (const [actionIndex, {status, reply = null, note}] of actions.entries()) {
    const createdAt = addHours(
      newReport.now,
      (actionIndex + 1) * HOURS_BETWEEN_ACTIONS,
    );
    await applyReportChange(
      transaction,
      reportId,
      {status, staffReply: reply},
      {authorName, now: createdAt},
    );
    if (note)
      await transaction
        .insert(reportHistory)
        .values({reportId, type: 'note', text: note, authorName, createdAt});
  }
}

/** Stores the reports and their history without sending mail or push messages. Each is from a device of its own. */
export async function seedReports(
  transaction: Transaction,
  now: Date,
  authorName: string,
): Promise<void> {
  for (const report of REPORTS)
    await seedReport(transaction, report, now, authorName);
}
