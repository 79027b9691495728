import {TEST_NOW} from '@townbell/domain/testing/builders';
import {buildOwnReport} from '@townbell/domain/testing/reportBuilders';

import {createTestServices} from '../../../testing/testPlatform';
import {
  buildReportValues,
  buildSentReport,
  buildSubscribedReport,
  getListedStates,
  stubReportList,
} from '../testing/reportFixtures';
import {refreshReports} from './refreshReports';
import {getPhotoDirectory, REPORT_PHOTO_DIRECTORY} from './reportPhotos';
import {getListedReports, writeReports} from './reportQueries';
import {getReportQueue} from './reportQueue';

it('stores the reports of every page', async () => {
  const {services, server} = await createTestServices();
  server.stubRoute('GET /reports', ({query}) => ({
    body: {
      items: [buildOwnReport()],
      nextCursor: query.cursor ? null : 'page-2',
    },
  }));

  await refreshReports(services);

  expect(getListedStates(services)).toEqual(['sent', 'sent']);
});

it('completes a queued report that the server already has', async () => {
  const {services, server} = await createTestServices();
  const report = buildOwnReport();
  getReportQueue(services).enqueue(report.localId, buildReportValues());
  stubReportList(server, [report]);

  await refreshReports(services);

  expect(getListedStates(services)).toEqual(['sent']);
});

it('keeps an own report that the server no longer lists', async () => {
  const {services, server} = await createTestServices();
  writeReports(services, {saved: [buildSentReport(buildOwnReport())]});
  stubReportList(server, []);

  await refreshReports(services);

  expect(getListedStates(services)).toEqual(['sent']);
});

it('removes a subscription that the server no longer lists', async () => {
  const {services, server} = await createTestServices();
  writeReports(services, {saved: [buildSentReport(buildSubscribedReport())]});
  stubReportList(server, []);

  await refreshReports(services);

  expect(getListedStates(services)).toEqual([]);
});

it('removes the photos of an erased report', async () => {
  const {services, server, platform} = await createTestServices();
  const report = buildOwnReport();
  const path = `${getPhotoDirectory(report.localId)}/photo.jpg`;
  platform.files.writeFile(path, new Uint8Array(1));
  writeReports(services, {saved: [buildSentReport(report, [path])]});
  stubReportList(server, [{...report, erasedAt: TEST_NOW.toISOString()}]);

  await refreshReports(services);

  expect(await platform.files.listFiles(REPORT_PHOTO_DIRECTORY)).toEqual([]);
  expect(getListedReports(platform.database)).toMatchObject([{photoPaths: []}]);
});

it('downloads the photos of a report from an earlier installation', async () => {
  const {services, server, platform} = await createTestServices();
  stubReportList(server, [
    buildOwnReport({photoUrls: ['/reports/1/photos/0']}),
  ]);

  await refreshReports(services);
  await services.jobs.waitUntilIdle();

  const [{photoPaths}] = getListedReports(platform.database);
  expect(photoPaths.map(platform.files.exists)).toEqual([true]);
});
