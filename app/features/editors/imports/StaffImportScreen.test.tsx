import {screen} from '@testing-library/react-native';
import {MAX_IMPORT_FILE_BYTES} from '@townbell/domain/imports/importRequest';

import {pressButton} from '../../../testing/formActions';
import {renderScreen} from '../../../testing/renderScreen';

const RUN_ID = '7d5f3c1e-8a52-4c0b-9f6e-2b1d4a7c9e30';

function buildSuccess(overrides = {}) {
  const counts = {
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    removedCount: 0,
  };
  return {
    status: 'succeeded',
    result: {
      ...counts,
      positionUnit: 'row',
      skippedRows: [],
      warnings: [],
      ...overrides,
    },
  };
}

function buildRowIssue(code: string, params = {}, sourcePosition = 3) {
  return {code, params, reason: '', sourcePosition, label: 'Well'};
}

async function startPreview(
  state: object,
  {sizeBytes = 900, language = 'en'} = {},
) {
  const result = await renderScreen('StaffImport', undefined, {
    signedInAs: 'staff',
    languageTags: [language],
  });
  result.server.stubRoute('POST /imports', {
    status: 202,
    body: {id: RUN_ID, state},
  });
  jest.spyOn(result.platform.files, 'appendUpload').mockResolvedValue();
  result.platform.documents.selectDocument({
    uri: 'file:///wells.csv',
    name: 'wells.csv',
    mimeType: 'text/csv',
    sizeBytes,
  });
  await pressButton(result.user, /Choose a file|Datei auswählen/);
  await screen.findByText('wells.csv');
  await pressButton(result.user, /Show preview|Vorschau anzeigen/);
  const getSentOptions = () =>
    result.server
      .getRequests('POST /imports')
      .map(
        ({body}) =>
          JSON.parse((body as FormData).get('options') as string) as unknown,
      );
  return {...result, getSentOptions};
}

it('stores the import only after the preview is confirmed', async () => {
  const {user, getSentOptions} = await startPreview(buildSuccess());

  await pressButton(user, 'Import now');

  await screen.findByText('Import finished');
  expect(getSentOptions()).toMatchObject([{isDryRun: true}, {isDryRun: false}]);
});

it('shows the progress of a running import', async () => {
  const {server} = await startPreview({
    status: 'running',
    progress: {phase: 'reading', completedCount: 500, totalCount: 2000},
  });
  server.stubRoute('GET /imports/:id', {
    body: {id: RUN_ID, state: buildSuccess()},
  });

  expect(await screen.findByText('500 of 2,000')).toBeOnTheScreen();
  await screen.findByText('Import now', {}, {timeout: 5000});
});

it('offers no import when the file would change nothing', async () => {
  await startPreview(buildSuccess({createdCount: 0, unchangedCount: 1}));

  await screen.findByText(/nothing to import/);
  expect(screen.queryByText('Import now')).toBeNull();
});

it('translates a reason and the field names in it', async () => {
  await startPreview(
    buildSuccess({
      warnings: [buildRowIssue('edits_kept', {fields: 'lat, lon, hours'})],
    }),
    {language: 'de'},
  );

  expect(
    await screen.findByText(/behalten ihre Werte: Position, Öffnungszeiten\./),
  ).toBeOnTheScreen();
});

it('renders only the first of 5,000 skipped rows', async () => {
  await startPreview(
    buildSuccess({
      skippedRows: Array.from({length: 5000}, (_value, index) =>
        buildRowIssue('name_missing', {}, index + 1),
      ),
    }),
  );

  expect(
    (await screen.findAllByText('The entry has no name.')).length,
  ).toBeLessThan(100);
});

it('sends the column that the user maps after a refusal', async () => {
  const table = {
    headers: ['Objekt', 'lat', 'lon'],
    recognizedHeaders: {lat: 'lat', lon: 'lon'},
  };
  const {user, getSentOptions} = await startPreview({
    status: 'failed',
    error: {
      code: 'name_column_missing',
      params: {headers: ''},
      reason: '',
      table,
    },
  });

  await pressButton(user, 'Name: No column recognised');
  await user.press(screen.getByRole('radio', {name: /Objekt/}));
  await pressButton(user, 'Show preview');

  await screen.findByText('Nothing was imported');
  expect(getSentOptions().at(-1)).toEqual({
    kind: 'places',
    isDryRun: true,
    columns: {name: 'Objekt'},
  });
});

it('refuses a file over the size limit without uploading it', async () => {
  const {getSentOptions} = await startPreview(buildSuccess(), {
    sizeBytes: MAX_IMPORT_FILE_BYTES + 1,
  });

  await screen.findByText('The file is larger than 25 MB.');
  expect(getSentOptions()).toEqual([]);
});

it('does not claim that nothing was imported after a lost connection', async () => {
  const {user, server} = await startPreview(buildSuccess());
  await screen.findByText('Import now');
  server.stubRoute('POST /imports', 'unreachable');

  await pressButton(user, 'Import now');

  expect(
    await screen.findByText(/may have finished all the same/),
  ).toBeOnTheScreen();
});

it('returns from the preview to the chosen file on Back', async () => {
  const {platform, runAndSettle} = await startPreview(buildSuccess());
  await screen.findByRole('button', {name: 'Import now'});

  await runAndSettle(() => platform.lifecycle.pressBack());

  expect(
    await screen.findByRole('button', {name: /wells\.csv/}),
  ).toBeOnTheScreen();
});
