import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {buildPlace} from '@townbell/domain/testing/builders';
import {beforeEach, describe, expect, it} from 'vitest';

import {writeMunicipalityFile} from '../testing/municipalityFile';
import {createReport} from '../testing/reportRequests';
import {seedItems} from '../testing/seedItems';
import {createDeviceClient, signInAsStaff} from '../testing/signIn';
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

  it('adds an account that staff list then prints', async () => {
    await runAdmin(
      'staff add --email Clerk@town.example --name Clerk --role editor',
    );

    expect(JSON.parse(await runAdmin('staff list --json'))).toMatchObject([
      {email: 'clerk@town.example', role: 'editor'},
    ]);
  });

  it('ends the session of a removed account', async () => {
    const editor = await signInAsStaff(server, 'editor');
    const {email} = (await editor.get('/auth/session')).json();

    await runAdmin(`staff remove --email ${email}`);

    expect((await editor.get('/auth/session')).statusCode).toBe(401);
  });

  it('prints the reports as CSV and nothing else', async () => {
    await createReport(createDeviceClient(server));

    expect(await runAdmin('export reports')).toMatch(
      /^\uFEFF"referenceNumber",.*\r\n"#2027-0001",.*\r\n$/,
    );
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
