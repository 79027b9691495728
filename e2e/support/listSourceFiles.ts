import {readdir} from 'node:fs/promises';
import path from 'node:path';

import {PROJECT_DIRECTORY} from '../../dev/expoCli';

/** Returns the sorted absolute paths of the files below the project's `directories`, without tests. */
export async function listSourceFiles(
  directories: string[],
): Promise<string[]> {
  const entryLists = await Promise.all(
    directories.map(directory =>
      readdir(path.join(PROJECT_DIRECTORY, directory), {
        recursive: true,
        withFileTypes: true,
      }),
    ),
  );
  return entryLists
    .flat()
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}
