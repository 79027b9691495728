import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {buildPlace} from '@townbell/domain/testing/builders';
import {beforeEach, describe, expect, it} from 'vitest';

import {writeMunicipalityFile} from '../testing/municipalityFile';
import {seedItems} from '../testing/seedItems';
import {createTestServer, type TestServer} from '../testing/testServer';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
  await seedItems(server, 'place', [
    buildPlace({id: 'library', name: 'Bücherei'}),
    buildPlace({id: 'cafe'}),
  ]);
});

async function runAdmin(commandLine: string): Promise<string> {
  const env = {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
    MUNICIPALITY_FILE: writeMunicipalityFile(),
  };
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'server/cli/main.ts', ...commandLine.split(' ')],
    {env},
  );
  return stdout;
}

describe('admin', () => {
  it('lists the places that match a search', async () => {
    expect(
      JSON.parse(await runAdmin('places list --search buecherei --json')),
    ).toMatchObject([{id: 'library'}]);
  });

  it('adds a business whose printed access code signs in', async () => {
    const {accessCode} = JSON.parse(
      await runAdmin(
        'business add --name Bakery --place cafe --place library --json',
      ),
    );

    expect(
      (await server.anonymous.post('/auth/business', {accessCode})).statusCode,
    ).toBe(200);
  });

  it('names an unknown place and exits with 1', async () => {
    await expect(
      runAdmin('business add --name Bakery --place unknown'),
    ).rejects.toMatchObject({
      code: 1,
      stderr: 'placeIds: place (unknown) does not exist\n',
    });
  });
});
