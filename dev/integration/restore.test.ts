import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

import {buildPlace} from '@townbell/domain/testing/builders';
import initSqlJs from 'sql.js';
import {describe, expect, it, onTestFinished} from 'vitest';

import {createAppServices} from '../../app/services/appServices';
import {getAllContentItems} from '../../app/services/content/contentQueries';
import {seedItem, seedItems} from '../../server/testing/seedItems';
import {signInAsStaff} from '../../server/testing/signIn';
import {createTemporaryDatabase} from '../../server/testing/temporaryDatabase';
import {createTestServer} from '../../server/testing/testServer';
import {createFakePlatform} from '../platform/fakePlatform';

const runProgram = promisify(execFile);
const sqlJs = await initSqlJs();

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

async function syncPhone(platform, server) {
  const apiUrl = await server.api.listen({host: '127.0.0.1', port: 0});
  await createAppServices({...platform, apiUrl}, []).sync.run('launch');
}

describe('a phone that synced between pg_dump and pg_restore', () => {
  it.each([0, 3, 10])(
    "ends with the server's content after %i writes to the restored database",
    async writeCount => {
      const platform = createFakePlatform(sqlJs, '');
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
      await syncPhone(platform, server);
      const restoredServer = await restoreServer(dumpPath);
      const newPlaces = await seedItems(
        restoredServer,
        'place',
        Array.from({length: writeCount}, () => buildPlace()),
      );

      await syncPhone(platform, restoredServer);

      expect(new Set(getAllContentItems(platform.database, 'place'))).toEqual(
        new Set([...dumpedPlaces, ...newPlaces]),
      );
    },
  );
});
