import {screen} from '@testing-library/react-native';
import {buildStaffReport} from '@townbell/domain/testing/staffBuilders';

import {renderScreen} from '../testing/renderScreen';
import {renderStaffScreen} from '../testing/renderStaffScreen';
import {buildErrorResponse} from '../testing/stubServer';

const report = buildStaffReport();

function buildToken(id, issuedAt = 0) {
  return `header.${Buffer.from(JSON.stringify({id, iat: issuedAt})).toString('base64url')}.signature`;
}

async function expireSessionWithTypedNote() {
  const context = await renderStaffScreen(
    'StaffReportNote',
    {reportId: report.id},
    {
      'GET /staff/reports/:id': {body: report},
      'POST /reports/:id/notes': buildErrorResponse('unauthorized'),
    },
  );
  await context.runAndSettle(() =>
    context.services.sessions.staff.signIn(buildToken('account-1')),
  );
  await context.fillField('Internal note', 'Call the works yard');
  await context.pressButton('Save note');
  await screen.findByText('Staff sign-in');
  return context;
}

it('shows sign-in and fetches nothing without a session', async () => {
  const {server} = await renderScreen('StaffInbox');

  expect(screen.getByText('Staff sign-in')).toBeVisible();
  expect(server.getRequests('GET /staff/reports')).toHaveLength(0);
});

it('hides the content and explains the sign-in after a 401', async () => {
  await expireSessionWithTypedNote();

  expect(screen.getByText('Your session has ended')).toBeVisible();
  expect(screen.queryByText(report.description)).toBeNull();
});

it('keeps the typed text when the same account signs in again', async () => {
  const {services, runAndSettle} = await expireSessionWithTypedNote();

  await runAndSettle(() =>
    services.sessions.staff.signIn(buildToken('account-1', 1)),
  );

  expect(screen.getByDisplayValue('Call the works yard')).toBeVisible();
});

it('discards the typed text when another account signs in', async () => {
  const {services, runAndSettle} = await expireSessionWithTypedNote();

  await runAndSettle(() =>
    services.sessions.staff.signIn(buildToken('account-2')),
  );

  expect(await screen.findByLabelText('Internal note')).toHaveDisplayValue('');
});

it("shows none of the previous account's responses to another account", async () => {
  const {services, server, runAndSettle} = await expireSessionWithTypedNote();
  server.stubRoute('GET /staff/reports/:id', buildErrorResponse('forbidden'));

  await runAndSettle(() =>
    services.sessions.staff.signIn(buildToken('account-2')),
  );

  expect(
    await screen.findByText('Your account is not allowed to do this.'),
  ).toBeVisible();
  expect(
    screen.queryByText(report.description, {includeHiddenElements: true}),
  ).toBeNull();
});

it('hides an open sheet when the session expires', async () => {
  const {pressButton, server, services, runAndSettle} = await renderStaffScreen(
    'BusinessEditor',
    undefined,
    {},
  );
  await pressButton(/^Places/);
  await screen.findByText('Choose a place');
  server.stubRoute('DELETE /news/a', buildErrorResponse('unauthorized'));

  await runAndSettle(() =>
    services.sessions.staff.api.delete('/news/a').catch(() => undefined),
  );

  expect(
    screen.queryByText('Choose a place', {includeHiddenElements: true}),
  ).toBeNull();
});
