import {TEST_NOW} from '@townbell/domain/testing/builders';
import {buildOwnReport} from '@townbell/domain/testing/reportBuilders';

import {buildSentReport} from '../testing/reportFixtures';
import {recoverLostReports} from './lostReports';

const ownerKey = 'owner';

function buildStoredReport(overrides = {}, photoPaths = []) {
  return {...buildSentReport(buildOwnReport(overrides), photoPaths), ownerKey};
}

it('queues a lost report under its localId', () => {
  const storedReport = buildStoredReport();

  expect(recoverLostReports([storedReport], [], ownerKey)).toMatchObject([
    {state: 'queued', localId: storedReport.localId},
  ]);
});

it.each([
  ['a name', {contactName: 'Resident'}, []],
  ['an e-mail address', {contactEmail: 'resident@town.example'}, []],
  ['a photo', {}, ['photo.jpg']],
])('makes a lost report with %s a draft', (_title, contact, photoPaths) => {
  expect(
    recoverLostReports([buildStoredReport(contact, photoPaths)], [], ownerKey),
  ).toMatchObject([
    {
      state: 'draft',
      values: {...contact, photoPaths},
      refusal: {code: 'lost_by_server'},
    },
  ]);
});

it.each([
  ['erased', {erasedAt: TEST_NOW.toISOString()}],
  ['closed', {status: 'resolved'}],
])('ignores a lost report that was %s', (_title, overrides) => {
  expect(
    recoverLostReports([buildStoredReport(overrides)], [], ownerKey),
  ).toEqual([]);
});

it('ignores a report that the server lists', () => {
  const storedReport = buildStoredReport();

  expect(
    recoverLostReports([storedReport], [storedReport.report], ownerKey),
  ).toEqual([]);
});

it('ignores the reports of an earlier device secret', () => {
  expect(recoverLostReports([buildStoredReport()], [], 'new owner')).toEqual(
    [],
  );
});
