import {screen} from '@testing-library/react-native';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../../testing/renderScreen';
import {deleteReportData} from '../data/deleteReportData';
import {
  createEmptyReport,
  getComposingReport,
  saveReportValues,
} from '../data/reportDrafts';
import {REPORT_PHOTO_DIRECTORY} from '../data/reportPhotos';
import {DESCRIPTION, renderReportForm} from '../testing/renderReportForm';
import {
  buildReportValues,
  getListedStates,
  getUploadedReport,
} from '../testing/reportFixtures';

it('asks for the first download on a fresh install', async () => {
  await renderScreen('Report', undefined, {content: null, isConnected: false});

  expect(screen.getByText('Connect once to download town data')).toBeVisible();
});

it('sends the entered report and lists it with its reference number', async () => {
  const {server, fillForm, enterText, pressButton} = await renderReportForm();
  await fillForm();
  await enterText('E-mail', ' Resident@Example.org');

  await pressButton('Send report');

  expect(
    server.getRequests('POST /reports').map(getUploadedReport),
  ).toMatchObject([
    {
      ...TOWN_CENTER,
      category: 'street_lighting',
      description: DESCRIPTION,
      contactName: null,
      contactEmail: 'resident@example.org',
      locale: 'en',
    },
  ]);
  expect(screen.getByText('No. 2027-0142')).toBeVisible();
});

it('has an empty form after sending', async () => {
  const {fillForm, pressButton} = await renderReportForm();
  await fillForm();
  await pressButton('Send report');

  await pressButton('Back');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
});

it('shows an error under each missing field', async () => {
  const {services, pressButton} = await renderReportForm();

  await pressButton('Send report');

  expect(screen.getByText('Choose a category')).toBeVisible();
  expect(screen.getByText('Enter at least 10 characters')).toBeVisible();
  expect(screen.getByText('Use your location or set the pin')).toBeVisible();
  expect(getListedStates(services)).toEqual([]);
});

it('clears the errors as the fields are filled', async () => {
  const {fillForm, pressButton} = await renderReportForm();
  await pressButton('Send report');

  await fillForm();

  expect(screen.queryByText('Please check the marked fields.')).toBeNull();
});

it('saves each change on the phone', async () => {
  const {platform, fillForm, addPhotos} = await renderReportForm();

  await fillForm();
  await addPhotos(1);

  expect(getComposingReport(platform).values).toMatchObject({
    ...TOWN_CENTER,
    category: 'street_lighting',
    description: DESCRIPTION,
    photoPaths: [expect.stringContaining(REPORT_PHOTO_DIRECTORY)],
  });
});

it('restores the saved form at launch', async () => {
  await renderReportForm({
    setUp: ({services, platform}) =>
      saveReportValues(
        services,
        createEmptyReport(platform),
        buildReportValues({description: 'Half a senten'}),
      ),
  });

  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'Half a senten',
  );
  expect(screen.getByRole('radio', {name: 'Street lighting'})).toBeChecked();
});

it('shows a failed autosave', async () => {
  const {platform, enterText} = await renderReportForm();
  platform.database.failWrites();

  await enterText('Description', DESCRIPTION);

  expect(screen.getByText(/Your phone could not save this/)).toBeVisible();
});

it('keeps the form when the report cannot be queued', async () => {
  const {platform, fillForm, pressButton} = await renderReportForm();
  await fillForm();
  platform.database.failWrites();

  await pressButton('Send report');

  expect(screen.getByText(/Your phone could not save this/)).toBeVisible();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

it('accepts at most three photos', async () => {
  const {addPhotos} = await renderReportForm();

  await addPhotos(4);

  expect(screen.getAllByRole('button', {name: /Remove photo/})).toHaveLength(3);
  expect(screen.queryByRole('button', {name: 'Add photo'})).toBeNull();
});

it('deletes the file of a removed photo', async () => {
  const {platform, addPhotos, pressButton} = await renderReportForm();
  await addPhotos(2);

  await pressButton('Remove photo 1');

  expect(await platform.files.listFiles(REPORT_PHOTO_DIRECTORY)).toHaveLength(
    1,
  );
});

it('shows that a photo could not be stored', async () => {
  const {platform, addPhotos} = await renderReportForm();
  platform.files.failWrites();

  await addPhotos(1);

  expect(screen.getByText(/A photo could not be added/)).toBeVisible();
});

it('sends a gallery photo when the camera is denied', async () => {
  const {server, fillForm, addPhotos, pressButton} = await renderReportForm({
    permissions: {camera: 'blocked'},
  });
  await fillForm();
  await addPhotos(1);

  await pressButton('Send report');

  expect(
    server.getRequests('POST /reports')[0].body.getAll('photos'),
  ).toHaveLength(1);
});

it('discards the form and its photos after a confirmation', async () => {
  const {platform, fillForm, addPhotos, pressButton} = await renderReportForm();
  await fillForm();
  await addPhotos(1);

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  expect(await platform.files.listFiles(REPORT_PHOTO_DIRECTORY)).toEqual([]);
});

it('drops the entered contact details when the data is deleted', async () => {
  const {services, server, enterText, runAndSettle} = await renderReportForm();
  server.stubRoute('DELETE /devices/me', {});
  await enterText('Name', 'Private Name');

  await runAndSettle(() => deleteReportData(services));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(getComposingReport(services.platform).values.contactName).toBe('');
});

it("dials the town's emergency number", async () => {
  const {platform, pressButton} = await renderReportForm();

  await pressButton(/Call 112/);

  expect(platform.linking.openedUrls).toEqual(['tel:112']);
});
