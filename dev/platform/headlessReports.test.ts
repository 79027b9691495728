import {buildUuid} from '@townbell/domain/testing/reportBuilders';
import axios, {AxiosError} from 'axios';
import initSqlJs from 'sql.js';
import {expect, it} from 'vitest';

import {deleteReportData} from '../../app/features/reports/data/deleteReportData';
import {refreshReports} from '../../app/features/reports/data/refreshReports';
import {getListedReports} from '../../app/features/reports/data/reportQueries';
import {getReportQueue} from '../../app/features/reports/data/reportQueue';
import {
  buildReportValues,
  getListedStates,
} from '../../app/features/reports/testing/reportFixtures';
import {createAppServices} from '../../app/services/appServices';
import {buildJpeg} from '../../server/testing/fakes';
import {signInAsStaff} from '../../server/testing/signIn';
import {createTestServer} from '../../server/testing/testServer';
import {createFakePlatform} from './fakePlatform';

const sqlJs = await initSqlJs();

/** Queues a report with a photo on a phone that talks to the real server. */
async function createPhoneWithQueuedReport() {
  const server = await createTestServer();
  const staff = await signInAsStaff(server);
  const platform = createFakePlatform(
    sqlJs,
    await server.api.listen({host: '127.0.0.1', port: 0}),
  );
  const services = createAppServices(platform);
  platform.files.writeFile('photo.jpg', new Uint8Array(await buildJpeg()));
  getReportQueue(services).enqueue(
    buildUuid(),
    buildReportValues({contactName: 'Resident', photoPaths: ['photo.jpg']}),
  );
  const fetchInbox = async () =>
    (await staff.get('/staff/reports')).json().items;
  return {platform, services, fetchInbox};
}

async function dropResponse(config) {
  await axios.getAdapter('http')(config);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

it('stores a report once when its first response is lost', async () => {
  const {platform, services, fetchInbox} = await createPhoneWithQueuedReport();
  await getReportQueue(
    createAppServices({...platform, httpAdapter: dropResponse}),
  ).send();
  expect(getListedStates(services)).toEqual(['queued']);
  expect(await fetchInbox()).toHaveLength(1);

  await getReportQueue(services).send();

  expect(getListedStates(services)).toEqual(['sent']);
  expect(await fetchInbox()).toHaveLength(1);
});

it('restores reports and photos after a reinstall that kept the keychain', async () => {
  const {platform, services} = await createPhoneWithQueuedReport();
  await getReportQueue(services).send();
  const reinstalled = {
    ...createFakePlatform(sqlJs, platform.apiUrl),
    secureStorage: platform.secureStorage,
  };
  const nextServices = createAppServices(reinstalled);

  await refreshReports(nextServices);
  await nextServices.jobs.waitUntilIdle();

  const [{photoPaths}] = getListedReports(reinstalled.database);
  expect(photoPaths.map(reinstalled.files.exists)).toEqual([true]);
});

it('deletes the data of an upload that is in progress', async () => {
  const {services, fetchInbox} = await createPhoneWithQueuedReport();

  await Promise.all([
    getReportQueue(services).send(),
    deleteReportData(services),
  ]);

  expect(await fetchInbox()).toMatchObject([
    {contactName: null, photoUrls: []},
  ]);
});
