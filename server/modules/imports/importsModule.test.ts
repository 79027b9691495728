import {MAX_IMPORT_FILE_BYTES} from '@townbell/domain/imports/importRequest';
import {beforeEach, describe, expect, it} from 'vitest';

import {
  type AccountClient,
  signInAsBusiness,
  signInAsStaff,
} from '../../testing/signIn';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {deleteOldImportRunsJob} from './runs/importRuns';
import {
  buildGeoJson,
  buildGpx,
  buildOsmNode,
  buildTrack,
} from './testing/importFiles';
import {listStoredItems} from './testing/runImport';

const PLACES = buildGeoJson(buildOsmNode(1));

let server: TestServer;
let editor: AccountClient;

beforeEach(async () => {
  server = await createTestServer();
  editor = await signInAsStaff(server, 'editor');
});

function buildUpload(content: string, options = '{"kind":"places"}') {
  const form = new FormData();
  form.set('options', options);
  form.set('file', new Blob([content]), 'upload.txt');
  return form;
}

async function finishImport(upload: FormData) {
  const {id} = (await editor.post('/imports', upload)).json();
  await server.drainJobs();
  return (await editor.get(`/imports/${id}`)).json();
}

describe('POST /imports', () => {
  it('answers before the import runs', async () => {
    const response = await editor.post('/imports', buildUpload(PLACES));

    expect(response.statusCode).toBe(202);
    expect(response.json().state).toMatchObject({
      status: 'running',
      progress: {phase: 'waiting'},
    });
  });

  it('imports the file and reports the result', async () => {
    const {state} = await finishImport(buildUpload(PLACES));

    expect(state).toMatchObject({
      status: 'succeeded',
      result: {createdCount: 1},
    });
    expect(await listStoredItems(server, 'place')).toMatchObject([
      {id: 'osm-n1'},
    ]);
  });

  it('reports an unreadable file with a code and its parameters', async () => {
    const {state} = await finishImport(
      buildUpload(PLACES, '{"kind":"events"}'),
    );

    expect(state).toEqual({
      status: 'failed',
      error: {
        code: 'wrong_format',
        params: {expectedFormat: 'iCalendar'},
        reason: 'The file is not in iCalendar format.',
      },
    });
  });

  it.each(['{"kind":"routes"}', '{kind'])(
    'refuses the options %s',
    async options => {
      expect(
        (await editor.post('/imports', buildUpload(PLACES, options))).json()
          .code,
      ).toBe('validation_failed');
    },
  );

  it('refuses a file above the size limit', async () => {
    expect(
      (
        await editor.post(
          '/imports',
          buildUpload('x'.repeat(MAX_IMPORT_FILE_BYTES + 1)),
        )
      ).statusCode,
    ).toBe(413);
  });

  it('refuses a business', async () => {
    const business = await signInAsBusiness(server);

    expect(
      (await business.post('/imports', buildUpload(PLACES))).statusCode,
    ).toBe(403);
  });

  it('deletes a run after a day', async () => {
    const {id} = (await editor.post('/imports', buildUpload(PLACES))).json();
    server.clock.setNow('2027-05-13T10:01Z');

    await deleteOldImportRunsJob.run(server.context);

    expect((await editor.get(`/imports/${id}`)).statusCode).toBe(404);
  });
});

describe('POST /imports/gpx', () => {
  it('returns the route without storing it', async () => {
    const response = await editor.post(
      '/imports/gpx',
      buildUpload(buildGpx(buildTrack([{northM: 0}, {northM: 1200}]))),
    );

    expect(response.json()).toMatchObject({
      status: 'succeeded',
      route: {name: 'Ridge walk', lengthKm: 1.2},
      warnings: [{code: 'elevation_missing'}],
    });
    expect(await listStoredItems(server, 'route')).toEqual([]);
  });

  it('reports a file without a track', async () => {
    expect(
      (await editor.post('/imports/gpx', buildUpload(buildGpx()))).json(),
    ).toMatchObject({status: 'failed', error: {code: 'no_track'}});
  });
});
