import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

import {describe, expect, it, onTestFinished} from 'vitest';

import {startCalendarServer} from '../modules/imports/testing/calendarServer';
import {
  buildCalendar,
  buildVEvent,
} from '../modules/imports/testing/importFiles';
import {buildMunicipalityConfig} from '../testing/fakes';
import {createTestDatabase} from '../testing/testDatabase';

const CSV = 'Objekt;lat;lon\nWell;48,4;9,2\nTower;;';

async function writeTemporaryFile(content: string) {
  const directory = await mkdtemp(join(tmpdir(), 'townbell-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  await writeFile(join(directory, 'input'), content);
  return join(directory, 'input');
}

async function runImportCommand(...commandArguments: string[]) {
  const env = {
    ...process.env,
    DATABASE_URL: (await createTestDatabase()).url,
    MUNICIPALITY_FILE: await writeTemporaryFile(
      JSON.stringify(buildMunicipalityConfig()),
    ),
  };
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/cli/main.ts', 'import', ...commandArguments],
    {env},
  );
  return stdout;
}

describe('admin import', () => {
  it('prints the result of a place import as JSON', async () => {
    const output = await runImportCommand(
      'places',
      await writeTemporaryFile(CSV),
      '--category',
      'sight',
      '--column',
      'name=Objekt',
      '--json',
    );

    expect(JSON.parse(output)).toMatchObject({
      createdCount: 1,
      skippedRows: [
        {sourcePosition: 3, reason: 'The entry has no coordinates.'},
      ],
    });
  });

  it('fails with the cause and the option that resolves it', async () => {
    await expect(
      runImportCommand('places', await writeTemporaryFile(CSV)),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(
        'Objekt, lat, lon. Use --column name=HEADER.',
      ),
    });
  });

  it('previews the events at a URL', async () => {
    const url = await startCalendarServer((_request, response) =>
      response.end(buildCalendar(buildVEvent('DTSTART:29000101T100000Z'))),
    );

    expect(await runImportCommand('events', url, '--dry-run')).toMatch(
      /Created: 1,.*Dry run: nothing was saved/s,
    );
  });
});
