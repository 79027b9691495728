import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_NOW} from '@townbell/domain/testing/builders';
import {
  buildOwnReport,
  buildUuid,
} from '@townbell/domain/testing/reportBuilders';

import {renderScreen} from '../../../testing/renderScreen';
import {writeReports} from '../data/reportQueries';
import {
  buildDraftReport,
  buildReportValues,
  buildSentReport,
  buildSubscribedReport,
  getListedStates,
  getUploadedReport,
  stubAcceptedUploads,
  stubReportList,
} from '../testing/reportFixtures';

async function renderMyReports(saved, options = {}) {
  return renderScreen('MyReports', undefined, {
    ...options,
    setUp: ({services}) => writeReports(services, {saved}),
  });
}

function buildQueuedReport() {
  return {
    state: 'queued',
    localId: buildUuid(),
    listedAt: TEST_NOW.toISOString(),
    values: buildReportValues(),
  };
}

it('leads from the empty state to the form', async () => {
  const {pressButton} = await renderMyReports([]);

  await pressButton('Write a report');

  expect(screen.getByRole('heading', {name: 'New report'})).toBeVisible();
});

it('shows a reply after a sync', async () => {
  const report = buildOwnReport();
  const {services, server, runAndSettle} = await renderMyReports([
    buildSentReport(report),
  ]);
  stubReportList(server, [
    {...report, status: 'resolved', staffReply: 'We replaced the lamp.'},
  ]);

  await runAndSettle(() => services.sync.run('push'));

  expect(screen.getByText('We replaced the lamp.')).toBeVisible();
});

it('removes the refresh failure after a later successful sync', async () => {
  const report = buildOwnReport();
  const {services, server, runAndSettle} = await renderMyReports([
    buildSentReport(report),
  ]);
  await screen.findByText('The latest status could not be loaded.');
  stubReportList(server, [report]);

  await runAndSettle(() => services.sync.run('push'));

  expect(
    screen.queryByText('The latest status could not be loaded.'),
  ).toBeNull();
});

it('shows the history and photos of a report offline', async () => {
  const reply = {
    id: 2,
    type: 'reply',
    text: 'A crew is on its way.',
    createdAt: TEST_NOW.toISOString(),
  };
  const report = buildSentReport(buildOwnReport({history: [reply]}), [
    'photo.jpg',
  ]);
  const {pressButton} = await renderMyReports([report], {isConnected: false});

  await pressButton(/No. 2027-0142/);
  await pressButton('Open photo 1 of 1');

  expect(screen.getByText('A crew is on its way.')).toBeVisible();
  expect(screen.getByTestId('ImageViewer').props.images).toEqual([
    {uri: 'file:///documents/photo.jpg'},
  ]);
});

it('sends a queued report again on request', async () => {
  const {server, pressButton} = await renderMyReports([buildQueuedReport()]);
  await pressButton(/Queued/);
  stubAcceptedUploads(server);

  await pressButton('Try again');

  expect(screen.getByText('No. 2027-0142')).toBeVisible();
});

it('shows that the result of a send could not be stored', async () => {
  const {platform, server, runAndSettle} = await renderMyReports(
    [buildQueuedReport()],
    {isConnected: false},
  );
  stubAcceptedUploads(server);
  platform.database.failWrites();

  await runAndSettle(() => platform.connectivity.setConnected(true));

  expect(screen.getByText(/Your phone could not save this/)).toBeVisible();
});

it('stops following a report', async () => {
  const {server, pressButton, user} = await renderMyReports([
    buildSentReport(buildSubscribedReport()),
  ]);
  server.stubRoute('DELETE /reports/:id/subscription', {});
  await pressButton(/Following/);
  await pressButton('Stop following');

  await user.press(
    screen.getAllByRole('button', {name: 'Stop following'}).at(-1),
  );

  expect(await screen.findByText('No reports yet')).toBeVisible();
});

describe('draft', () => {
  it('is sent again with its edits and the same localId', async () => {
    const draft = buildDraftReport();
    const {server, pressButton, runAndSettle} = await renderMyReports([draft]);
    stubAcceptedUploads(server);
    await pressButton(/Daily limit reached/);
    await runAndSettle(() =>
      fireEvent.changeText(
        screen.getByLabelText('Description'),
        'Both lamps are out.',
      ),
    );

    await pressButton('Send again');

    expect(
      server.getRequests('POST /reports').map(getUploadedReport),
    ).toMatchObject([
      {localId: draft.localId, description: 'Both lamps are out.'},
    ]);
  });

  it("shows the server's error under its field", async () => {
    const refusal = {
      code: 'validation_failed',
      fieldErrors: {contactEmail: {code: 'invalid_email'}},
    };
    const {pressButton} = await renderMyReports([buildDraftReport({refusal})]);

    await pressButton(/Draft/);

    expect(screen.getByText('Enter a valid e-mail address')).toBeVisible();
  });

  it('is discarded after a confirmation', async () => {
    const {services, pressButton} = await renderMyReports([buildDraftReport()]);
    await pressButton(/Draft/);

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(getListedStates(services)).toEqual([]);
  });
});
