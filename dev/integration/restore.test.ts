import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

import {buildPlace} from '@townbell/domain/testing/builders';
import {describe, expect, it, onTestFinished} from 'vitest';

import {deleteReportData} from '../../app/features/reports/data/deleteReportData';
import {getAllContentItems} from '../../app/services/content/contentQueries';
import {seedItem, seedItems} from '../../server/testing/seedItems';
import {signInAsStaff} from '../../server/testing/signIn';
import {createTemporaryDatabase} from '../../server/testing/temporaryDatabase';
import {createTestServer} from '../../server/testing/testServer';
import {Phone} from './testing/phone';
import {listenOnLoopback, selectStoredReports} from './testing/serverState';

const runProgram = promisify(execFile);

// These two functions run the commands of docs/deployment.md.

async function dumpDatabase({databaseUrl}) {
  const directory = await mkdtemp(join(tmpdir(), 'townbell-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const dumpPath = join(directory, 'townbell.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    databaseUrl,
  ]);
  return dumpPath;
}

async function restoreServer(dumpPath) {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  await runProgram('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${database.url}`,
    dumpPath,
  ]);
  return createTestServer({databaseUrl: database.url});
}

async function syncPhone(phone, server) {
  phone.restart(await listenOnLoopback(server));
  await phone.sync();
}

describe('a phone that synced between pg_dump and pg_restore', () => {
  it.each([0, 3, 10])(
    "ends with the server's content after %i writes to the restored database",
    async writeCount => {
      const phone = new Phone('');
      const server = await createTestServer();
      const staff = await signInAsStaff(server);
      const dumpedPlaces = await seedItems(server, 'place', [
        buildPlace(),
        buildPlace(),
      ]);
      const dumpPath = await dumpDatabase(server);
      await staff.delete(`/places/${dumpedPlaces[0].id}`);
      await staff.patch(`/places/${dumpedPlaces[1].id}`, {
        name: 'Renamed after the dump',
      });
      await seedItem(server, 'place', buildPlace());
      await syncPhone(phone, server);
      const restoredServer = await restoreServer(dumpPath);
      const newPlaces = await seedItems(
        restoredServer,
        'place',
        Array.from({length: writeCount}, () => buildPlace()),
      );

      await syncPhone(phone, restoredServer);

      expect(
        new Set(getAllContentItems(phone.platform.database, 'place')),
      ).toEqual(new Set([...dumpedPlaces, ...newPlaces]));
    },
  );
});

describe('a report that was sent between pg_dump and pg_restore', () => {
  async function sendReportAfterDump(overrides = {}) {
    const server = await createTestServer();
    const dumpPath = await dumpDatabase(server);
    const phone = new Phone('');
    const localId = phone.queueReport(overrides);
    await syncPhone(phone, server);
    return {phone, localId, restoredServer: await restoreServer(dumpPath)};
  }

  it('is sent again', async () => {
    const {phone, localId, restoredServer} = await sendReportAfterDump();

    await syncPhone(phone, restoredServer);

    expect(await selectStoredReports(restoredServer)).toMatchObject([
      {localId},
    ]);
    expect(phone.getReportStates()).toEqual(['sent']);
  });

  it('becomes a draft if it has personal data', async () => {
    const {phone, restoredServer} = await sendReportAfterDump({photoCount: 1});

    await syncPhone(phone, restoredServer);

    expect(await selectStoredReports(restoredServer)).toEqual([]);
    expect(phone.getReportStates()).toEqual(['draft']);
  });

  it('is not sent again after "Delete my data"', async () => {
    const {phone, restoredServer} = await sendReportAfterDump();
    await deleteReportData(phone.services);

    await syncPhone(phone, restoredServer);

    expect(await selectStoredReports(restoredServer)).toEqual([]);
  });
});
