import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {appendFile, cp, readFile, stat, utimes} from 'node:fs/promises';
import path from 'node:path';
import {text} from 'node:stream/consumers';

import {PROJECT_DIRECTORY, spawnExpo} from '../../dev/expoCli';
import {listSourceFiles} from './listSourceFiles';

export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'e2e/dist');
const BUNDLE_PATH = path.join(BUILD_DIRECTORY, 'dev/phone.bundle');
const SOURCE_DIRECTORIES = ['app', 'dev', 'domain'];

async function isBundleCurrent(): Promise<boolean> {
  if (!existsSync(BUNDLE_PATH)) return false;
  if (process.env.REUSE_BUILD) return true;
  const sourcePaths = [
    path.join(PROJECT_DIRECTORY, 'package-lock.json'),
    ...(await listSourceFiles(SOURCE_DIRECTORIES)),
  ];
  const {mtimeMs: builtAtMs} = await stat(BUNDLE_PATH);
  const sources = await Promise.all(
    sourcePaths.map(sourcePath => stat(sourcePath)),
  );
  return sources.every(source => source.mtimeMs < builtAtMs);
}

async function runMetro() {
  const startedAt = new Date();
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
  // A source file that was saved during the build must be newer than the bundle.
  await utimes(BUNDLE_PATH, startedAt, startedAt);
}

/** Writes the phone page to BUILD_DIRECTORY. Metro runs only when a source file is newer than the bundle. */
export async function buildPhonePage(): Promise<void> {
  if (!(await isBundleCurrent())) await runMetro();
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
