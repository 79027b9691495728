import {
  buildOwnReport,
  buildUuid,
} from '@townbell/domain/testing/reportBuilders';

import {createTestServices} from '../../../testing/testPlatform';
import {
  buildDraftReport,
  buildReportValues,
  buildSentReport,
  buildSubscribedReport,
  getListedStates,
} from '../testing/reportFixtures';
import {deleteReportData} from './deleteReportData';
import {getPhotoDirectory} from './reportPhotos';
import {getListedReports, writeReports} from './reportQueries';
import {getReportQueue} from './reportQueue';

const CONTACT = {
  contactName: 'Private Name',
  contactEmail: 'private@example.org',
};
const PHOTO_PATH = `${getPhotoDirectory('report-1')}/private.jpg`;

async function createServicesWithPersonalData() {
  const context = await createTestServices();
  const values = buildReportValues({...CONTACT, photoPaths: [PHOTO_PATH]});
  context.platform.files.writeFile(PHOTO_PATH, new Uint8Array(1));
  context.server.stubRoute('DELETE /devices/me', {});
  writeReports(context.services, {
    saved: [
      buildSentReport(buildSubscribedReport()),
      buildSentReport(buildOwnReport(CONTACT), [PHOTO_PATH]),
      buildDraftReport({values}),
    ],
  });
  getReportQueue(context.services).enqueue(buildUuid(), values);
  return context;
}

it('removes the contact details and photos of reports in every state', async () => {
  const {services, platform} = await createServicesWithPersonalData();

  await deleteReportData(services);

  expect(JSON.stringify(getListedReports(platform.database))).not.toMatch(
    /private/i,
  );
  expect(platform.files.exists(PHOTO_PATH)).toBe(false);
});

it("keeps the device's own reports and removes its subscriptions", async () => {
  const {services} = await createServicesWithPersonalData();

  await deleteReportData(services);

  expect(getListedStates(services)).toEqual(['queued', 'draft', 'sent']);
});

it('changes nothing when the server is unreachable', async () => {
  const {services, server, platform} = await createServicesWithPersonalData();
  const reports = getListedReports(platform.database);
  server.stubRoute('DELETE /devices/me', 'unreachable');

  await expect(deleteReportData(services)).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(getListedReports(platform.database)).toEqual(reports);
  expect(platform.files.exists(PHOTO_PATH)).toBe(true);
});
