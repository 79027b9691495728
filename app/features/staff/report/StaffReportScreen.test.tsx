import {screen} from '@testing-library/react-native';
import {buildUuid} from '@townbell/domain/testing/reportBuilders';
import {buildStaffReport} from '@townbell/domain/testing/staffBuilders';

import {renderStaffScreen} from '../../../testing/renderStaffScreen';
import {TEST_API_URL} from '../../../testing/testPlatform';

const reportId = buildUuid();

function renderReport(overrides = {}, routes = {}) {
  const response = {body: buildStaffReport({id: reportId, ...overrides})};
  return renderStaffScreen(
    'StaffReportDetail',
    {reportId},
    {
      'GET /staff/reports/:id': response,
      'PATCH /reports/:id': response,
      'POST /reports/:id/forward': response,
      'DELETE /reports/:id/personal-data': response,
      ...routes,
    },
  );
}

it('opens a photo with the session token', async () => {
  const {pressButton} = await renderReport({
    photoUrls: ['/reports/a/photos/0'],
  });

  await pressButton('Open photo 1 of 1');

  expect(screen.getByTestId('ImageViewer').props.images).toEqual([
    {
      uri: `${TEST_API_URL}/reports/a/photos/0`,
      headers: {Authorization: 'Bearer staff-token'},
    },
  ]);
});

it('omits an unchanged status from a reply', async () => {
  const {pressButton, fillField, server} = await renderReport({
    status: 'in_progress',
  });

  await pressButton('Status and reply');
  await fillField('Reply to the reporter', 'The part is ordered.');
  await pressButton('Save and notify');

  await screen.findByText('Report updated');
  expect(server.getRequests(`PATCH /reports/${reportId}`)[0].body).toEqual({
    staffReply: 'The part is ordered.',
  });
});

it('keeps the reply when the server is unreachable', async () => {
  const {pressButton, fillField} = await renderReport(
    {},
    {'PATCH /reports/:id': 'unreachable'},
  );

  await pressButton('Status and reply');
  await fillField('Reply to the reporter', 'The part is ordered.');
  await pressButton('Save and notify');

  expect(await screen.findByText(/No connection/)).toBeVisible();
  expect(screen.getByDisplayValue('The part is ordered.')).toBeVisible();
});

it('forwards without contact details by default', async () => {
  const {pressButton, fillField, server} = await renderReport({
    contactName: 'Reporter',
  });

  await pressButton('Forward by e-mail');
  await fillField('Recipient’s e-mail address', 'yard@town.example');
  await pressButton('Forward');

  await screen.findByText('Report forwarded');
  expect(
    server.getRequests(`POST /reports/${reportId}/forward`)[0].body,
  ).toEqual({
    recipientEmail: 'yard@town.example',
    text: null,
    includesContact: false,
    idempotencyKey: expect.any(String),
  });
});

it('repeats the idempotencyKey when a forward is sent again', async () => {
  const {pressButton, fillField, server} = await renderReport(
    {},
    {'POST /reports/:id/forward': 'unreachable'},
  );
  await pressButton('Forward by e-mail');
  await fillField('Recipient’s e-mail address', 'yard@town.example');
  await pressButton('Forward');
  await screen.findByText(/No connection/);

  await pressButton('Forward');

  await screen.findByText(/No connection/);
  const [first, second] = server.getRequests(
    `POST /reports/${reportId}/forward`,
  );
  expect(second.body.idempotencyKey).toBe(first.body.idempotencyKey);
});

it('erases with the chosen scope after a confirmation', async () => {
  const {pressButton, server} = await renderReport();

  await pressButton('Erase personal data');
  await pressButton(/From all of this person/);
  await pressButton('Erase');

  await screen.findByText('Personal data erased');
  expect(
    server.getRequests(`DELETE /reports/${reportId}/personal-data`)[0].query,
  ).toEqual({scope: 'reporter'});
});

it('erases nothing when the confirmation is cancelled', async () => {
  const {pressButton, server} = await renderReport();

  await pressButton('Erase personal data');
  await pressButton('From this report');
  await pressButton('Cancel');

  expect(
    server.getRequests(`DELETE /reports/${reportId}/personal-data`),
  ).toHaveLength(0);
});

it('shows the date of an erasure in place of the contact details', async () => {
  await renderReport({erasedAt: '2027-05-10T10:00:00Z'});

  expect(
    await screen.findByText('Personal data erased on 10 May'),
  ).toBeVisible();
});
