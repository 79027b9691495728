import {once} from 'node:events';
import {appendFile, cp, readFile} from 'node:fs/promises';
import path from 'node:path';
import {text} from 'node:stream/consumers';

import {PROJECT_DIRECTORY, spawnExpo} from '../../dev/expoCli';

export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'e2e/dist');
const BUNDLE_PATH = path.join(BUILD_DIRECTORY, 'dev/phone.bundle');

async function runMetro() {
  const metro = spawnExpo(
    [
      'export:embed',
      '--platform=web',
      '--entry-file=dev/phone.tsx',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${BUNDLE_PATH}`,
      `--assets-dest=${BUILD_DIRECTORY}`,
    ],
    {stdio: ['ignore', 'ignore', 'pipe']},
  );
  const [errorOutput] = await Promise.all([
    metro.stderr && text(metro.stderr),
    once(metro, 'close'),
  ]);
  if (metro.exitCode !== 0)
    throw new Error(
      `Metro could not bundle dev/phone.tsx:\n${errorOutput ?? ''}`,
    );
}

/** Writes the phone page to BUILD_DIRECTORY. */
export async function buildPhonePage(): Promise<void> {
  await runMetro();
  await cp(path.join(PROJECT_DIRECTORY, 'dev/public'), BUILD_DIRECTORY, {
    recursive: true,
  });
  // Metro's dev server injects imported stylesheets, but an embedded bundle omits them.
  await appendFile(
    path.join(BUILD_DIRECTORY, 'phone.css'),
    await readFile(
      path.join(PROJECT_DIRECTORY, 'node_modules/leaflet/dist/leaflet.css'),
    ),
  );
}
